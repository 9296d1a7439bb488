import type { Clock } from '@/platform/clock';
import type { RecordStore } from '@/stores/RecordStore';
import type { TransferProgress } from '@/types/download';

const TICK_INTERVAL_MS = 500;
const MIN_RATE_WINDOW_MS = 2000;
const MAX_RATE_WINDOW_MS = 15_000;

/** Publishes one transfer's progress at a limited rate, with its recent average speed. */
export class ProgressMeter {
    private samples: { time: number; bytesDone: number }[] = [];

    constructor(
        private readonly clock: Clock,
        private readonly store: RecordStore<TransferProgress>,
        private readonly videoId: string,
    ) {}

    reportBytes(bytesDone: number): void {
        const time = this.clock.now();
        if (time - (this.samples.at(-1)?.time ?? -Infinity) < TICK_INTERVAL_MS) return;
        this.samples = this.samples.filter(
            (sample) => time - sample.time <= MAX_RATE_WINDOW_MS && sample.bytesDone < bytesDone,
        );
        const [oldest] = this.samples;
        const bytesPerSecond =
            oldest && time - oldest.time >= MIN_RATE_WINDOW_MS
                ? ((bytesDone - oldest.bytesDone) * 1000) / (time - oldest.time)
                : null;
        this.samples.push({ time, bytesDone });
        this.store.put({ id: this.videoId, bytesDone, bytesPerSecond });
    }
}
