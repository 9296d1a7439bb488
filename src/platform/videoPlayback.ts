import type { ComponentType, Ref } from 'react';

export interface EngineSource {
    url: string;
    headers: Record<string, string>;
    /** Shown by the lock-screen controls. */
    title: string;
}

export interface MediaTrack {
    id: string;
    label: string;
    language: string;
}

export interface MediaTracks {
    audio: readonly MediaTrack[];
    subtitles: readonly MediaTrack[];
    /** The audio track that plays, chosen by the user or by the system. */
    activeAudioId: string | null;
    /** The video track's width divided by its height. */
    aspectRatio: number | null;
}

export interface OutputSettings {
    rate: number;
    /** From 0 to 1, relative to the system volume. */
    volume: number;
    /** Continues the audio in the background, with lock-screen controls. */
    isBackgroundAudioEnabled: boolean;
}

export interface TrackSelection {
    /** Null leaves the choice to the system. */
    audioId: string | null;
    /** Null turns embedded subtitles off. */
    subtitleId: string | null;
}

export type EngineEvent =
    | { type: 'ready'; durationMs: number | null }
    | { type: 'buffering' }
    | { type: 'position'; positionMs: number; bufferedMs: number }
    | { type: 'tracks'; tracks: MediaTracks }
    /** Also reports the lock-screen controls and interruptions, but never buffering. */
    | { type: 'playing'; isPlaying: boolean }
    | { type: 'ended' }
    /** The system gives no usable cause. */
    | { type: 'failed' };

/** Decodes one source. It starts loading at once, paused, with or without a surface. */
export interface VideoEngine {
    play(): void;
    pause(): void;
    seekTo(positionMs: number): void;
    setOutput(settings: OutputSettings): void;
    selectTracks(selection: TrackSelection): void;
    /** Ends playback, the transfer and all events. */
    release(): void;
}

export type ContentFit = 'contain' | 'cover';

export interface VideoSurfaceHandle {
    /** Rejects when the window does not open. */
    startPictureInPicture(): Promise<void>;
}

export interface VideoSurfaceProps {
    engine: VideoEngine | null;
    contentFit: ContentFit;
    /** Supplying it allows picture in picture. */
    onPictureInPictureChange?: (isActive: boolean) => void;
    ref?: Ref<VideoSurfaceHandle>;
}

export interface Display {
    /** True locks to landscape and hides the navigation bar. False restores portrait. */
    setFullscreen(isFullscreen: boolean): Promise<void>;
    setKeepAwake(shouldKeepAwake: boolean): Promise<void>;
    /** From 0 to 1. */
    getBrightness(): Promise<number>;
    /** Overrides the brightness until `restoreBrightness`. */
    setBrightness(brightness: number): Promise<void>;
    restoreBrightness(): Promise<void>;
    isScreenReaderEnabled(): Promise<boolean>;
}

export interface VideoPlayback {
    /** During picture in picture on Android, the new engine replaces the one in the window. */
    createEngine(source: EngineSource, onEvent: (event: EngineEvent) => void): VideoEngine;
    /** Fills its parent. Android draws an engine on one surface at a time. */
    VideoSurface: ComponentType<VideoSurfaceProps>;
    /** The system's route picker, or null where there is no AirPlay. */
    AirPlayButton: ComponentType<{ color: string; activeColor: string }> | null;
    isPictureInPictureSupported(): boolean;
    display: Display;
}
