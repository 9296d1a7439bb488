import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VideoFile } from '@/types/video';

/** The interaction state of one list of videos on screen. */
export interface VideoListState {
    /** By `getFileAddress`. Null outside multi-select. */
    selection: ReadonlyMap<string, VideoFile> | null;
    /** The videos of the open actions sheet. */
    menuVideos: readonly VideoFile[] | null;
    /** The videos of the open playlist picker. */
    pickerVideos: readonly VideoFile[] | null;
}

export function createVideoListStore(): StoreApi<VideoListState> {
    return createStore<VideoListState>(() => ({
        selection: null,
        menuVideos: null,
        pickerVideos: null,
    }));
}
