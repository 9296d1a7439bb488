import { clamp, noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { ContentFit, Display } from '@/platform/videoPlayback';
import type { PresentationState } from '@/stores/playbackStore';

/**
 * How the video is shown. The system can refuse any display request, as Android does without a
 * current activity; playback does not depend on one, so a refusal is ignored.
 */
export class PresentationController {
    constructor(
        private readonly store: StoreApi<PresentationState>,
        private readonly display: Display,
    ) {}

    openScreen(): void {
        this.store.setState({ isScreenOpen: true });
        this.display
            .getBrightness()
            .then((brightness) => this.store.setState({ brightness }), noop);
    }

    /** Restores the orientation and the brightness. */
    closeScreen(): void {
        this.setFullscreen(false);
        this.store.setState({ isScreenOpen: false, isLocked: false, isPictureInPicture: false });
        this.display.restoreBrightness().catch(noop);
    }

    setFullscreen(isFullscreen: boolean): void {
        if (isFullscreen === this.store.getState().isFullscreen) return;
        this.store.setState({ isFullscreen, isLocked: false });
        this.display.setFullscreen(isFullscreen).catch(noop);
    }

    setLocked(isLocked: boolean): void {
        this.store.setState({ isLocked });
    }

    setContentFit(contentFit: ContentFit): void {
        this.store.setState({ contentFit });
    }

    setPictureInPicture(isPictureInPicture: boolean): void {
        this.store.setState({ isPictureInPicture });
    }

    setBrightness(level: number): void {
        const brightness = clamp(level, 0, 1);
        this.store.setState({ brightness });
        this.display.setBrightness(brightness).catch(noop);
    }

    setKeepAwake(shouldKeepAwake: boolean): void {
        this.display.setKeepAwake(shouldKeepAwake).catch(noop);
    }
}
