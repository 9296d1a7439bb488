import pLimit from 'p-limit';
import type { Clock } from '@/platform/clock';
import { getBackoffDelayMs } from '@/utils/backoff';
import { SyncError } from './SyncError';

const EDIT_DEBOUNCE_MS = 250;
const BACKOFF_POLICY = { initialDelayMs: 2000, maxDelayMs: 300_000 };

/** Decides when a sync runs: one at a time, debounced after an edit, with backoff on failure. */
export class SyncScheduler {
    private readonly runInOrder = pLimit(1);
    private queuedSync: Promise<void> | null = null;
    private abortController = new AbortController();
    private cancelTimer: (() => void) | null = null;
    private failureCount = 0;

    constructor(
        private readonly clock: Clock,
        private readonly runSync: (signal: AbortSignal) => Promise<void>,
    ) {}

    /** Resolves when a sync that started after this call has ended, even in failure. */
    requestSync(): Promise<void> {
        this.queuedSync ??= this.runInOrder(() => this.runQueuedSync());
        return this.queuedSync;
    }

    /** Joins the timer that is set, so neither a stream of edits nor one edit moves a sync. */
    requestSyncAfterEdit(): void {
        if (this.cancelTimer === null) this.setTimer(EDIT_DEBOUNCE_MS);
    }

    /** Aborts the running sync and cancels the timer. */
    cancelSync(): void {
        this.abortController.abort();
        this.clearTimer();
        this.failureCount = 0;
    }

    /** Runs `task` while no sync runs. */
    runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
        return this.runInOrder(task);
    }

    private async runQueuedSync(): Promise<void> {
        this.queuedSync = null;
        this.clearTimer();
        this.abortController = new AbortController();
        const { signal } = this.abortController;
        try {
            await this.runSync(signal);
            this.failureCount = 0;
        } catch (error) {
            if (!signal.aborted) this.scheduleRetry(error);
        }
    }

    private scheduleRetry(error: unknown): void {
        const retryAfterMs = error instanceof SyncError ? error.details.retryAfterMs : null;
        this.setTimer(getBackoffDelayMs(BACKOFF_POLICY, this.failureCount, retryAfterMs));
        this.failureCount += 1;
    }

    private setTimer(delayMs: number): void {
        this.clearTimer();
        this.cancelTimer = this.clock.setTimer(() => void this.requestSync(), delayMs);
    }

    private clearTimer(): void {
        this.cancelTimer?.();
        this.cancelTimer = null;
    }
}
