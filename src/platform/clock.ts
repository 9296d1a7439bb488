export interface Clock {
    /** Epoch milliseconds. */
    now(): number;
    /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
    setTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
    now: () => Date.now(),
    setTimer(callback, delayMs) {
        const timerId = setTimeout(callback, delayMs);
        return () => clearTimeout(timerId);
    },
};

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
        if (signal?.aborted) return resolve();
        const cancelTimer = clock.setTimer(finishDelay, delayMs);
        signal?.addEventListener('abort', finishDelay);
        function finishDelay(): void {
            cancelTimer();
            signal?.removeEventListener('abort', finishDelay);
            resolve();
        }
    });
}
