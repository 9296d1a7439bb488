import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { VideoListContext } from '@/hooks/videos/useVideoList';
import { createVideoListStore } from '@/stores/videoListStore';
import type { VideoFile } from '@/types/video';
import { PlaylistPicker } from './PlaylistPicker';
import { SelectionBar } from './SelectionBar';
import { VideoActionsSheet, type GetExtraActions } from './VideoActionsSheet';

interface VideoListProviderProps {
    /** In the order shown. A tap on a row plays them as the queue. */
    videos: readonly VideoFile[];
    /** Names the queue in the player. */
    title: string;
    getExtraActions?: GetExtraActions;
    children: ReactNode;
}

/** Gives the `VideoRow`s inside it their queue, actions sheet, playlist picker and multi-select. */
export function VideoListProvider({
    videos,
    title,
    getExtraActions,
    children,
}: VideoListProviderProps): ReactElement {
    const { tw } = useTheme();
    const [store] = useState(createVideoListStore);
    return (
        <VideoListContext value={{ store, videos, title }}>
            <View style={tw`flex-1`}>{children}</View>
            <SelectionBar />
            <VideoActionsSheet getExtraActions={getExtraActions} />
            <PlaylistPicker />
        </VideoListContext>
    );
}
