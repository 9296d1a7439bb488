import type { Clock } from '@/platform/clock';
import type { KeyValueStore } from '@/platform/storage';

const WRITE_RETRY_DELAY_MS = 3000;

/** Writes changed rows one batch at a time, and retries a failed batch until it is stored. */
export class WriteQueue {
    private serializersByKey = new Map<string, () => string>();
    private lastBatch: Promise<unknown> = Promise.resolve();
    private nextBatch: Promise<void> | null = null;
    private cancelRetry: (() => void) | null = null;
    private isStopped = false;

    constructor(
        private readonly keyValueStore: KeyValueStore,
        private readonly clock: Clock,
        private readonly onWriteResult: (hasFailed: boolean) => void,
    ) {}

    /** `serializeRow` runs when the batch starts, so many changes to a row cost one write. */
    scheduleWrite(key: string, serializeRow: () => string): void {
        this.serializersByKey.set(key, serializeRow);
        void this.flush();
    }

    /** Resolves once every change made so far is stored. Rejects when the write fails. */
    flush(): Promise<void> {
        if (this.nextBatch === null) {
            this.nextBatch = this.lastBatch.then(() => this.writeBatch());
            // A failure is reported through onWriteResult and retried.
            this.lastBatch = this.nextBatch.catch(() => undefined);
        }
        return this.nextBatch;
    }

    /** Ends retries. A batch that has started still completes. */
    stop(): void {
        this.isStopped = true;
        this.cancelRetry?.();
    }

    private async writeBatch(): Promise<void> {
        this.nextBatch = null;
        const batch = this.serializersByKey;
        if (batch.size === 0) return;
        this.serializersByKey = new Map();
        this.cancelRetry?.();
        try {
            await this.keyValueStore.setMany(
                Array.from(batch, ([key, serializeRow]) => [key, serializeRow()]),
            );
            this.onWriteResult(false);
        } catch (error) {
            this.serializersByKey = new Map([...batch, ...this.serializersByKey]);
            this.onWriteResult(true);
            if (!this.isStopped) {
                this.cancelRetry = this.clock.setTimer(
                    () => void this.flush(),
                    WRITE_RETRY_DELAY_MS,
                );
            }
            throw error;
        }
    }
}
