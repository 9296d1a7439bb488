import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useRemoveDownloads } from '@/hooks/downloads/useRemoveDownloads';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useVideoList } from '@/hooks/videos/useVideoList';
import type { Download } from '@/types/download';
import { isActive } from '@/utils/downloads';

interface DownloadsMenuProps {
    unfinishedDownloads: readonly Download[];
    completedDownloads: readonly Download[];
}

export function DownloadsMenu({
    unfinishedDownloads,
    completedDownloads,
}: DownloadsMenuProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { downloads } = useServices();
    const { cancelDownloads, deleteDownloads } = useRemoveDownloads();
    const { startSelection } = useVideoList();
    const [isVisible, setIsVisible] = useState(false);
    const unfinishedIds = unfinishedDownloads.map(({ id }) => id);
    const hasCompleted = completedDownloads.length > 0;

    return (
        <>
            <IconButton
                icon="ellipsis-horizontal"
                label={t('common.more')}
                onPress={() => setIsVisible(true)}
                style={tw`-me-3`}
            />
            <ActionSheet
                title={t('common.tabs.downloads')}
                isVisible={isVisible}
                onClose={() => setIsVisible(false)}
                actions={[
                    unfinishedDownloads.some(isActive) && {
                        label: t('downloads.actions.pauseAll'),
                        leading: 'pause-outline',
                        onPress: () => downloads.pauseDownloads(unfinishedIds),
                    },
                    unfinishedDownloads.some(({ state }) => state !== 'running') && {
                        label: t('downloads.actions.resumeAll'),
                        leading: 'play-outline',
                        onPress: () => downloads.resumeDownloads(unfinishedIds),
                    },
                    hasCompleted && {
                        label: t('common.selectVideos'),
                        leading: 'checkmark-circle-outline',
                        onPress: () => startSelection(),
                    },
                    unfinishedIds.length > 0 && {
                        label: t('downloads.actions.cancelAll'),
                        leading: 'close-circle-outline',
                        isDestructive: true,
                        onPress: () => void cancelDownloads(unfinishedDownloads),
                    },
                    hasCompleted && {
                        label: t('downloads.actions.deleteAll'),
                        leading: 'trash-outline',
                        isDestructive: true,
                        onPress: () => void deleteDownloads(completedDownloads),
                    },
                ]}
            />
        </>
    );
}
