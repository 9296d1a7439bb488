import type { Clock } from '@/platform/clock';

const { setImmediate: setRealImmediate } = globalThis;

/** Resolves after every pending promise callback has run. */
export function flushPromises(): Promise<void> {
    return new Promise((resolve) => setRealImmediate(resolve));
}

export class FakeClock implements Clock {
    private readonly timers = new Set<{ dueTime: number; callback: () => void }>();

    constructor(private currentTime = Date.parse('2027-01-11T12:00:00Z')) {}

    now(): number {
        return this.currentTime;
    }

    setTimer(callback: () => void, delayMs: number): () => void {
        const timer = { dueTime: this.currentTime + delayMs, callback };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
    }

    /** Runs the timers that fall due within `durationMs`, in order. */
    async advance(durationMs: number): Promise<void> {
        const endTime = this.currentTime + durationMs;
        for (;;) {
            await flushPromises();
            const [timer] = [...this.timers].sort(
                (first, second) => first.dueTime - second.dueTime,
            );
            if (!timer || timer.dueTime > endTime) break;
            this.timers.delete(timer);
            this.currentTime = Math.max(this.currentTime, timer.dueTime);
            timer.callback();
        }
        this.currentTime = endTime;
    }
}
