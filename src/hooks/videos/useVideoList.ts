import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { VideoListState } from '@/stores/videoListStore';
import type { VideoFile } from '@/types/video';
import { getFileAddress } from '@/utils/videos';

interface VideoListContextValue {
    store: StoreApi<VideoListState>;
    videos: readonly VideoFile[];
    /** Names the queue in the player. */
    title: string;
}

export const VideoListContext = createContext<VideoListContextValue | null>(null);

export interface VideoList extends VideoListContextValue {
    openMenu(videos: readonly VideoFile[]): void;
    openPlaylistPicker(videos: readonly VideoFile[]): void;
    /** Enters multi-select, or replaces the selection. */
    startSelection(videos?: readonly VideoFile[]): void;
    toggleSelection(video: VideoFile): void;
    endSelection(): void;
}

export function useVideoList(): VideoList {
    const context = use(VideoListContext);
    if (context === null) throw new Error('useVideoList was called outside VideoListProvider');
    const { store } = context;
    return {
        ...context,
        openMenu: (menuVideos) => store.setState({ menuVideos }),
        openPlaylistPicker: (pickerVideos) => store.setState({ pickerVideos }),
        startSelection: (videos = []) =>
            store.setState({
                selection: new Map(videos.map((video) => [getFileAddress(video), video])),
            }),
        toggleSelection(video) {
            const selection = new Map(store.getState().selection);
            const address = getFileAddress(video);
            if (!selection.delete(address)) selection.set(address, video);
            store.setState({ selection });
        },
        endSelection: () => store.setState({ selection: null }),
    };
}

/** Returns null outside multi-select. */
export function useIsSelected(video: VideoFile): boolean | null {
    const address = getFileAddress(video);
    return useStore(useVideoList().store, ({ selection }) => selection?.has(address) ?? null);
}
