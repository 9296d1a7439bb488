import { clamp } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { SKIP_DISTANCE_MS } from '@/constants/playback';
import type { Clock } from '@/platform/clock';
import type { ContentFit } from '@/platform/videoPlayback';
import type { PlaybackStores } from '@/stores/playbackStore';
import type { PresentationController } from './PresentationController';
import type { TransportController } from './TransportController';

/** A drag across the whole width seeks this far, or through all of a shorter video. */
const FULL_WIDTH_SEEK_MS = 120_000;
/** The share of the height that covers the whole range of brightness or volume. */
const FULL_RANGE_HEIGHT_FRACTION = 0.66;
const FEEDBACK_DURATION_MS = 800;

interface Playback {
    stores: PlaybackStores;
    transport: TransportController;
    presentation: PresentationController;
}

type Level = 'brightness' | 'volume';

export type GestureFeedback =
    | { type: 'skip'; distanceMs: number }
    | { type: 'seek'; positionMs: number; distanceMs: number }
    | { type: Level; level: number }
    | { type: 'fastForward' }
    | { type: 'fit'; contentFit: ContentFit };

/** Turns gestures on the video into commands. Distances are fractions of the video's size. */
export class GestureController {
    readonly feedback = createStore<GestureFeedback | null>(() => null);
    private dragTarget: 'seek' | Level = 'seek';
    private dragStartValue = 0;
    private cancelFeedbackTimer: (() => void) | null = null;

    constructor(
        private readonly playback: Playback,
        private readonly clock: Clock,
    ) {}

    /** Consecutive skips in one direction add up in the feedback. */
    skip(direction: 1 | -1): void {
        const shown = this.feedback.getState();
        const isRepeated = shown?.type === 'skip' && Math.sign(shown.distanceMs) === direction;
        const distanceMs = direction * SKIP_DISTANCE_MS;
        this.playback.transport.seekBy(distanceMs);
        this.showFeedback({
            type: 'skip',
            distanceMs: distanceMs + (isRepeated ? shown.distanceMs : 0),
        });
        this.hideFeedbackAfterDelay();
    }

    startDrag(target: 'seek' | Level): void {
        this.showFeedback(null);
        const { position, presentation, state } = this.playback.stores;
        this.dragTarget = target;
        this.dragStartValue = {
            seek: position.getState().positionMs,
            brightness: presentation.getState().brightness,
            volume: state.getState().volume,
        }[target];
    }

    /** Only previews the position, because each seek of a remote file costs a request. */
    dragPosition(widthFraction: number): void {
        const durationMs = this.playback.stores.state.getState().session?.durationMs;
        if (!durationMs) return;
        const offsetMs = Math.round(widthFraction * Math.min(FULL_WIDTH_SEEK_MS, durationMs));
        const positionMs = clamp(this.dragStartValue + offsetMs, 0, durationMs);
        this.showFeedback({
            type: 'seek',
            positionMs,
            distanceMs: positionMs - this.dragStartValue,
        });
    }

    /** `heightFraction` is negative for an upward drag, which raises the level. */
    dragLevel(heightFraction: number): void {
        const type = this.dragTarget === 'volume' ? 'volume' : 'brightness';
        const level = clamp(
            this.dragStartValue - heightFraction / FULL_RANGE_HEIGHT_FRACTION,
            0,
            1,
        );
        if (type === 'volume') this.playback.transport.setVolume(level);
        else this.playback.presentation.setBrightness(level);
        this.showFeedback({ type, level });
    }

    endDrag(isCompleted: boolean): void {
        const shown = this.feedback.getState();
        if (shown?.type === 'seek' && isCompleted) this.playback.transport.seekTo(shown.positionMs);
        this.hideFeedbackAfterDelay();
    }

    setFastForwarding(isPressed: boolean): void {
        const isPlaying = this.playback.stores.state.getState().session?.isPlaying ?? false;
        const isFastForwarding = isPressed && isPlaying;
        this.playback.transport.setFastForwarding(isFastForwarding);
        this.showFeedback(isFastForwarding ? { type: 'fastForward' } : null);
    }

    endPinch(scale: number): void {
        const contentFit = scale > 1 ? 'cover' : 'contain';
        this.playback.presentation.setContentFit(contentFit);
        this.showFeedback({ type: 'fit', contentFit });
        this.hideFeedbackAfterDelay();
    }

    private showFeedback(feedback: GestureFeedback | null): void {
        this.cancelFeedbackTimer?.();
        this.feedback.setState(feedback, true);
    }

    private hideFeedbackAfterDelay(): void {
        this.cancelFeedbackTimer?.();
        this.cancelFeedbackTimer = this.clock.setTimer(
            () => this.showFeedback(null),
            FEEDBACK_DURATION_MS,
        );
    }
}
