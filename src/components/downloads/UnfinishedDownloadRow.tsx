import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VideoThumbnail } from '@/components/thumbnails/VideoThumbnail';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDownloadStatus, type DownloadAction } from '@/hooks/downloads/useDownloadStatus';
import { useRemoveDownloads } from '@/hooks/downloads/useRemoveDownloads';
import { useReconnectAccount } from '@/hooks/sources/useReconnectAccount';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';
import type { Download } from '@/types/download';
import { getBaseName } from '@/utils/fileNames';

const ACTION_ICONS: Record<DownloadAction, IconName> = {
    pause: 'pause',
    resume: 'play',
    resumeOnCellular: 'play',
    retry: 'refresh',
    connect: 'link',
};

export function UnfinishedDownloadRow({ download }: { download: Download }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { downloads, settings } = useServices();
    const { askConfirmation } = useFeedback();
    const { cancelDownloads } = useRemoveDownloads();
    const reconnectAccount = useReconnectAccount();
    const { isNarrow } = useTextLayout();
    const { text, action, fraction, sourceLabel } = useDownloadStatus(download);
    const { id, video, state } = download;
    const name = getBaseName(video.name);

    async function offerCellular(): Promise<void> {
        const isConfirmed = await askConfirmation({
            title: t('downloads.cellular.title'),
            message: t('downloads.cellular.message'),
            confirmLabel: t('downloads.cellular.confirm'),
        });
        if (!isConfirmed) return;
        settings.updatePreferences({ wifiOnly: false });
        downloads.resumeDownloads([id]);
    }

    function performAction(): void {
        if (action === 'pause') downloads.pauseDownloads([id]);
        else if (action === 'connect') reconnectAccount(video.accountId);
        else if (action === 'resumeOnCellular') void offerCellular();
        else downloads.resumeDownloads([id]);
    }

    return (
        <View style={tw`flex-row items-center py-2 pe-1 ps-4`}>
            <VideoThumbnail
                video={video}
                width={isNarrow ? 64 : 96}
                showsDuration={false}
                showsProgress={false}
            />
            <View style={tw`flex-1 gap-1.5 pe-2 ps-3`}>
                <Text variant="rowTitle" numberOfLines={2}>
                    {name}
                </Text>
                <ProgressBar
                    label={name}
                    fraction={fraction}
                    color={state === 'running' ? 'accent' : 'textSecondary'}
                />
                <Text
                    variant="metadata"
                    color={state === 'failed' ? 'danger' : 'textSecondary'}
                    isTabular={state === 'running'}>
                    {text}
                </Text>
            </View>
            <Pressable
                aria-label={t(`downloads.actions.${action}`, { name, source: sourceLabel })}
                onPress={performAction}
                style={tw`h-11 w-11 items-center justify-center`}>
                <View style={tw`h-9 w-9 items-center justify-center rounded-full bg-fill`}>
                    <Icon name={ACTION_ICONS[action]} size={18} />
                </View>
            </Pressable>
            <IconButton
                icon="close"
                color="textSecondary"
                label={t('downloads.actions.cancel', { name })}
                onPress={() => void cancelDownloads([download])}
            />
        </View>
    );
}
