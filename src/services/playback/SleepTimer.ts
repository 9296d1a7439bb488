import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/platform/clock';
import type { PlaybackState } from '@/stores/playbackStore';

export class SleepTimer {
    private cancelTimeout: (() => void) | null = null;

    constructor(
        private readonly state: StoreApi<PlaybackState>,
        private readonly clock: Clock,
        private readonly onExpiry: () => void,
    ) {}

    startTimer(durationMs: number): void {
        this.cancelTimer();
        const endsAt = this.clock.now() + durationMs;
        this.state.setState({ sleepTimer: { type: 'duration', durationMs, endsAt } });
        this.cancelTimeout = this.clock.setTimer(() => this.expireTimer(), durationMs);
    }

    stopAtEndOfVideo(): void {
        this.cancelTimer();
        this.state.setState({ sleepTimer: { type: 'endOfVideo' } });
    }

    cancelTimer(): void {
        this.cancelTimeout?.();
        this.state.setState({ sleepTimer: null });
    }

    /** Call on position events, because Android suspends timers in the background. */
    expireIfDue(): void {
        const { sleepTimer } = this.state.getState();
        if (sleepTimer?.type === 'duration' && this.clock.now() >= sleepTimer.endsAt) {
            this.expireTimer();
        }
    }

    private expireTimer(): void {
        this.cancelTimer();
        this.onExpiry();
    }
}
