import type { StoreApi } from 'zustand';
import type { PresentationState } from '@/stores/playbackStore';
import type { PlaybackDependencies } from './StreamResolver';
import type { TransportController } from './TransportController';

/** When the user expands the window, picture in picture ends shortly before the app returns. */
const FOREGROUND_RETURN_TIMEOUT_MS = 1000;

/** Pauses a video that nobody sees, unless background audio is on. */
export class BackgroundPolicy {
    private isForeground = true;
    private hiddenSinceTime: number | null = null;

    constructor(
        private readonly dependencies: PlaybackDependencies,
        private readonly presentation: StoreApi<PresentationState>,
        private readonly transport: TransportController,
    ) {}

    setForeground(isForeground: boolean): void {
        this.isForeground = isForeground;
        this.hiddenSinceTime = null;
        if (isForeground) return;
        this.transport.saveProgress();
        if (!this.canPlay()) this.transport.pause();
    }

    /**
     * Android keeps playing after the user closes the picture-in-picture window. Call this on
     * position events, because Android suspends timers in the background.
     */
    pauseIfHidden(): void {
        if (this.canPlay()) return;
        const nowMs = this.dependencies.platform.clock.now();
        this.hiddenSinceTime ??= nowMs;
        if (nowMs - this.hiddenSinceTime >= FOREGROUND_RETURN_TIMEOUT_MS) this.transport.pause();
    }

    private canPlay(): boolean {
        return (
            this.isForeground ||
            this.presentation.getState().isPictureInPicture ||
            this.dependencies.stores.deviceSettings.getState().isBackgroundAudioEnabled
        );
    }
}
