import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { VideoRow } from '@/components/videos/VideoRow';
import { usePreferences } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { Download } from '@/types/download';
import type { Video } from '@/types/video';
import { buildListItems, type DownloadListItem } from './buildListItems';
import { StorageCard } from './StorageCard';
import { UnfinishedDownloadRow } from './UnfinishedDownloadRow';

interface DownloadListProps {
    unfinishedDownloads: readonly Download[];
    completedVideos: readonly Video[];
}

export function DownloadList({
    unfinishedDownloads,
    completedVideos,
}: DownloadListProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { wifiOnly } = usePreferences();
    const [isQueueExpanded, setIsQueueExpanded] = useState(false);

    function renderItem({ item }: { item: DownloadListItem }): ReactElement {
        switch (item.type) {
            case 'unfinishedHeader':
                return (
                    <SectionHeader title={t('downloads.inProgress')}>
                        {wifiOnly && <WifiOnlyBadge />}
                    </SectionHeader>
                );
            case 'unfinished':
                return <UnfinishedDownloadRow download={item.download} />;
            case 'queueToggle':
                return (
                    <Button
                        variant="fill"
                        size="small"
                        label={
                            isQueueExpanded
                                ? t('downloads.showFewer')
                                : t('downloads.showAll', { total: unfinishedDownloads.length })
                        }
                        aria-expanded={isQueueExpanded}
                        onPress={() => setIsQueueExpanded(!isQueueExpanded)}
                        style={tw`mx-4 my-2`}
                    />
                );
            case 'backgroundNote':
                return (
                    <Text variant="metadata" color="textSecondary" style={tw`px-4 pt-1.5`}>
                        {t('downloads.backgroundNote')}
                    </Text>
                );
            case 'completedHeader':
                return <SectionHeader title={t('downloads.onThisPhone')} />;
            case 'completed':
                return <VideoRow video={item.video} />;
        }
    }

    return (
        <FlashList
            data={buildListItems(unfinishedDownloads, completedVideos, isQueueExpanded)}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            ListHeaderComponent={StorageCard}
            // Anchoring would scroll a section that appears at the top out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={tw`pb-4`}
        />
    );
}

function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2 px-4 pb-2 pt-5`}>
            <Text role="heading" variant="section">
                {title}
            </Text>
            {children}
        </View>
    );
}

function WifiOnlyBadge(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <View style={tw`flex-row items-center gap-1.5 rounded-full bg-fill px-3 py-1.5`}>
            <Icon name="wifi" size={14} />
            <Text variant="secondary" weight="medium">
                {t('downloads.wifiOnly')}
            </Text>
        </View>
    );
}
