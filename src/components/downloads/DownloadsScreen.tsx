import { partition } from 'es-toolkit';
import { useKeepAwake } from 'expo-keep-awake';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { GetExtraActions } from '@/components/videos/VideoActionsSheet';
import { VideoListProvider } from '@/components/videos/VideoListProvider';
import { useRemoveDownloads } from '@/hooks/downloads/useRemoveDownloads';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { compareQueueOrder } from '@/utils/downloads';
import { toVideo } from '@/utils/videos';
import { DownloadList } from './DownloadList';
import { DownloadsMenu } from './DownloadsMenu';

export function DownloadsScreen(): ReactElement {
    const { t } = useTranslation();
    const { stores } = useServices();
    const { deleteDownloads } = useRemoveDownloads();
    const downloads = useRecords(stores.downloads);
    const [completedDownloads, unfinishedDownloads] = partition(
        [...downloads].sort(compareQueueOrder),
        ({ state }) => state === 'done',
    );
    const completedVideos = completedDownloads.map(({ video }) => video);
    const isFocused = useIsFocused();
    const isAnyRunning = unfinishedDownloads.some(({ state }) => state === 'running');
    const title = t('common.tabs.downloads');

    const getExtraActions: GetExtraActions = (files) => [
        {
            label: t('downloads.actions.delete', { count: files.length }),
            leading: 'trash-outline',
            isDestructive: true,
            onPress: () =>
                void deleteDownloads(
                    files.flatMap((file) => stores.downloads.get(toVideo(file).id) ?? []),
                ),
        },
    ];

    return (
        <Screen>
            {isFocused && isAnyRunning && <KeepAwake />}
            <VideoListProvider
                videos={completedVideos}
                title={title}
                getExtraActions={getExtraActions}>
                <PageHeader title={title}>
                    {downloads.length > 0 && (
                        <DownloadsMenu
                            unfinishedDownloads={unfinishedDownloads}
                            completedDownloads={completedDownloads}
                        />
                    )}
                </PageHeader>
                {downloads.length > 0 ? (
                    <DownloadList
                        unfinishedDownloads={unfinishedDownloads}
                        completedVideos={completedVideos}
                    />
                ) : (
                    <EmptyState
                        illustration="download-outline"
                        title={t('downloads.emptyTitle')}
                        message={t('downloads.emptyMessage')}
                        action={{
                            label: t('common.goToLibrary'),
                            onPress: () => router.navigate('/'),
                        }}
                    />
                )}
            </VideoListProvider>
        </Screen>
    );
}

/** An automatic screen lock would suspend the transfers. */
function KeepAwake(): null {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    return null;
}
