import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ContentFit, MediaTracks, VideoEngine } from '@/platform/videoPlayback';
import type { PlaybackFailure, Queue, SleepTimerSetting, StreamOrigin } from '@/types/playback';
import type { Video } from '@/types/video';

export interface SessionState {
    video: Video;
    engine: VideoEngine | null;
    origin: StreamOrigin;
    /** `loading` also covers buffering and recovery. */
    status: 'loading' | 'ready' | 'ended' | 'failed';
    /** The user's intent, which stays true while the video buffers. */
    isPlaying: boolean;
    failure: PlaybackFailure | null;
    durationMs: number | null;
    tracks: MediaTracks;
    subtitleTrackId: string | null;
}

export interface PlaybackState {
    /** The name of the directory, playlist or screen that the queue came from. */
    title: string | null;
    queue: Queue | null;
    session: SessionState | null;
    /** The index that Next goes to, or null at the end of the queue. */
    nextIndex: number | null;
    isAutoNextCancelled: boolean;
    sleepTimer: SleepTimerSetting | null;
    speed: number;
    /** True during a long press. */
    isFastForwarding: boolean;
    volume: number;
}

export interface PlaybackPosition {
    positionMs: number;
    bufferedMs: number;
}

export interface PresentationState {
    isScreenOpen: boolean;
    isFullscreen: boolean;
    isLocked: boolean;
    isPictureInPicture: boolean;
    contentFit: ContentFit;
    brightness: number;
}

export interface PlaybackStores {
    state: StoreApi<PlaybackState>;
    /** Changes four times a second, so it is apart from `state`. */
    position: StoreApi<PlaybackPosition>;
    presentation: StoreApi<PresentationState>;
}

export function createPlaybackStores(): PlaybackStores {
    return {
        state: createStore<PlaybackState>(() => ({
            title: null,
            queue: null,
            session: null,
            nextIndex: null,
            isAutoNextCancelled: false,
            sleepTimer: null,
            speed: 1,
            isFastForwarding: false,
            volume: 1,
        })),
        position: createStore<PlaybackPosition>(() => ({ positionMs: 0, bufferedMs: 0 })),
        presentation: createStore<PresentationState>(() => ({
            isScreenOpen: false,
            isFullscreen: false,
            isLocked: false,
            isPictureInPicture: false,
            contentFit: 'contain',
            brightness: 0.5,
        })),
    };
}
