import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useStartDownloads } from '@/hooks/downloads/useStartDownloads';
import { useBackButton } from '@/hooks/useBackButton';
import { useTheme } from '@/hooks/useTheme';
import { useOpenVideos } from '@/hooks/videos/useOpenVideos';
import { useVideoEdits } from '@/hooks/videos/useVideoEdits';
import { useVideoList } from '@/hooks/videos/useVideoList';
import { useVideoTraits } from '@/hooks/videos/useVideoTraits';
import type { VideoFile } from '@/types/video';
import { getFileAddress } from '@/utils/videos';

/** The count and the actions of multi-select, below the list. */
export function SelectionBar(): ReactElement | null {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { store, videos, startSelection, endSelection } = useVideoList();
    const selection = useStore(store, (state) => state.selection);
    useBackButton(useIsFocused() && selection !== null, endSelection);
    if (selection === null) return null;

    const isAllSelected = videos.every((video) => selection.has(getFileAddress(video)));
    return (
        <BottomBar role="toolbar" style={tw`rounded-t-[20px] bg-fill px-1 pt-1`}>
            <View style={tw`flex-row flex-wrap items-center justify-end gap-x-1`}>
                <IconButton
                    icon="close"
                    label={t('videos.selection.close')}
                    onPress={endSelection}
                />
                <Text aria-live="polite" weight="semibold" isTabular style={tw`grow`}>
                    {t('videos.selection.count', { count: selection.size })}
                </Text>
                <Button
                    variant="plain"
                    size="small"
                    label={t(`videos.selection.${isAllSelected ? 'deselectAll' : 'selectAll'}`)}
                    onPress={() => startSelection(isAllSelected ? [] : videos)}
                    style={tw`max-w-full`}
                />
            </View>
            <SelectionActions files={Array.from(selection.values())} />
        </BottomBar>
    );
}

function SelectionActions({ files }: { files: readonly VideoFile[] }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { title, openMenu, openPlaylistPicker, endSelection } = useVideoList();
    const traits = useVideoTraits(files);
    const edits = useVideoEdits();
    const openVideos = useOpenVideos();
    const startDownloads = useStartDownloads();
    const isEmpty = files.length === 0;

    function finishSelection(runAction: (files: readonly VideoFile[]) => void): void {
        endSelection();
        runAction(files);
    }

    return (
        <View style={tw`flex-row`}>
            {traits.isOutsideLibrary ? (
                <BarButton
                    icon="add-circle-outline"
                    caption={t('common.tabs.library')}
                    aria-label={t('videos.actions.addToLibrary')}
                    onPress={() => finishSelection(edits.addToLibrary)}
                />
            ) : (
                <BarButton
                    icon="play-outline"
                    caption={t('videos.selection.play')}
                    disabled={isEmpty}
                    onPress={() => finishSelection(() => openVideos(files, { title }))}
                />
            )}
            <BarButton
                icon="playlist-plus"
                caption={t('videos.selection.playlist')}
                aria-label={t('videos.actions.addToPlaylist')}
                disabled={isEmpty}
                onPress={() => openPlaylistPicker(files)}
            />
            <BarButton
                icon="download-outline"
                caption={t('videos.actions.download')}
                disabled={!traits.isDownloadable}
                onPress={() => finishSelection(startDownloads)}
            />
            <BarButton
                icon="ellipsis-horizontal"
                caption={t('videos.selection.more')}
                disabled={isEmpty}
                onPress={() => openMenu(files)}
            />
        </View>
    );
}

interface BarButtonProps extends Omit<PressableProps, 'children'> {
    icon: IconName;
    caption: string;
}

function BarButton({ icon, caption, ...props }: BarButtonProps): ReactElement {
    const { tw } = useTheme();
    return (
        <Pressable
            aria-label={caption}
            style={tw`min-h-14 flex-1 items-center gap-0.5 pb-2 pt-1`}
            {...props}>
            <View style={tw`h-6 justify-center`}>
                <Icon name={icon} size={22} />
            </View>
            <Text variant="badge" weight="medium" isCentered numberOfLines={2}>
                {caption}
            </Text>
        </Pressable>
    );
}
