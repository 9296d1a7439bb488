import { waitForDelay } from '@/platform/clock';
import { SourceError } from '@/services/sources/SourceError';
import type { DownloadFailure } from '@/types/download';
import type { DownloadContext } from './DownloadContext';
import { getDownloadFailure } from './DownloadError';
import { Transfer } from './Transfer';

const RETRY_DELAYS_MS = [2000, 4000, 8000];

export type DownloadOutcome =
    | { type: 'done' | 'aborted' }
    | { type: 'failed'; failure: DownloadFailure }
    | { type: 'deferred'; reason: 'unreachable' | 'rateLimited'; retryAfterMs: number | null };

interface RunOptions {
    signal: AbortSignal;
    /** Whether the app has been in the background since `time`, where the system can suspend it. */
    wasInBackgroundSince(time: number): boolean;
}

/** Returns null unless `error` concerns the whole source, which then uses no retry. */
function toDeferral(error: unknown): DownloadOutcome | null {
    if (!(error instanceof SourceError)) return null;
    const { kind, retryAfterMs } = error;
    if (kind === 'rateLimited') return { type: 'deferred', reason: kind, retryAfterMs };
    const isUnreachable = kind === 'hostUnreachable' || kind === 'timeout' || kind === 'offline';
    return isUnreachable ? { type: 'deferred', reason: 'unreachable', retryAfterMs } : null;
}

/** Runs transfers until the download is complete or has no retry left. Never rejects. */
export async function runDownload(
    context: DownloadContext,
    videoId: string,
    { signal, wasInBackgroundSince }: RunOptions,
): Promise<DownloadOutcome> {
    const { platform, stores, activity } = context;
    let retryCount = 0;
    for (;;) {
        const download = stores.downloads.get(videoId);
        if (!download || signal.aborted) return { type: 'aborted' };
        const startTime = platform.clock.now();
        const transfer = new Transfer(context, download, signal);
        try {
            await transfer.completeDownload();
            return { type: 'done' };
        } catch (error) {
            if (signal.aborted) return { type: 'aborted' };
            const deferral = toDeferral(error);
            if (deferral) return deferral;

            const failure = getDownloadFailure(error);
            const isConnectionFailure = failure === 'stalled' || failure === 'interrupted';
            const wasSuspended = isConnectionFailure && wasInBackgroundSince(startTime);
            if (transfer.hasProgressed || wasSuspended) retryCount = 0;
            const delayMs = RETRY_DELAYS_MS[retryCount];
            if (delayMs === undefined || failure === 'notEnoughSpace') {
                return { type: 'failed', failure };
            }
            retryCount += 1;
            const bytesDone = stores.downloads.get(videoId)?.bytesDone ?? 0;
            activity.progress.put({ id: videoId, bytesDone, bytesPerSecond: null, failure });
            await waitForDelay(platform.clock, delayMs, signal);
        }
    }
}
