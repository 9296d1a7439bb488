import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useDirectoryName } from '@/hooks/browser/useDirectoryName';
import { useOpenVideos } from '@/hooks/videos/useOpenVideos';
import { useVideoList } from '@/hooks/videos/useVideoList';
import type { DirectoryLocation } from '@/types/directory';
import type { ProviderId } from '@/types/source';
import type { VideoFile } from '@/types/video';
import { DirectoryMenu } from './DirectoryMenu';

interface BrowserHeaderProps {
    provider: ProviderId;
    location: DirectoryLocation;
    videos: readonly VideoFile[];
    onRefresh: () => void;
}

export function BrowserHeader({
    provider,
    location,
    videos,
    onRefresh,
}: BrowserHeaderProps): ReactElement {
    const { t } = useTranslation();
    const title = useDirectoryName()(location);
    const openVideos = useOpenVideos();
    const { startSelection } = useVideoList();
    const [isMenuVisible, setIsMenuVisible] = useState(false);

    const videoActions: SheetAction[] = [
        {
            label: t('common.playAll'),
            leading: 'play-outline',
            onPress: () => openVideos(videos, { title }),
        },
        {
            label: t('common.shuffle'),
            leading: 'shuffle',
            onPress: () => openVideos(videos, { title, shuffle: true }),
        },
        {
            label: t('common.selectVideos'),
            leading: 'checkmark-circle-outline',
            onPress: () => startSelection(),
        },
    ];
    return (
        <>
            <StackHeader title={title}>
                <IconButton
                    icon="ellipsis-horizontal"
                    label={t('browser.menu.open')}
                    onPress={() => setIsMenuVisible(true)}
                />
            </StackHeader>
            <DirectoryMenu
                isVisible={isMenuVisible}
                provider={provider}
                location={location}
                leadingActions={[
                    ...(videos.length > 0 ? videoActions : []),
                    { label: t('browser.refresh'), leading: 'refresh', onPress: onRefresh },
                ]}
                onClose={() => setIsMenuVisible(false)}
            />
        </>
    );
}
