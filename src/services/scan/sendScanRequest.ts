import { waitForDelay } from '@/platform/clock';
import type { CoreServices } from '@/services/createCoreServices';
import { isRetryable, SourceError } from '@/services/sources/SourceError';
import type { SourceService } from '@/services/sources/SourceService';

const RETRY_DELAYS_MS = [1000, 4000, 16_000];
const MAX_RETRY_AFTER_MS = 60_000;

export interface ScanContext extends Pick<CoreServices, 'platform'> {
    sources: SourceService;
    accountId: string;
    signal: AbortSignal;
}

/** A network change also stops the scan of an http source. */
export function throwIfCancelled({ sources, accountId, signal }: ScanContext): void {
    if (signal.aborted || !sources.canRequestInBackground(accountId)) {
        throw new SourceError('cancelled', `Scan was stopped: accountId=${accountId}`);
    }
}

/** Runs one request of a scan. It waits and retries while the source is busy. */
export async function sendScanRequest<Result>(
    context: ScanContext,
    request: () => Promise<Result>,
): Promise<Result> {
    for (let retryCount = 0; ; retryCount += 1) {
        throwIfCancelled(context);
        try {
            return await request();
        } catch (error) {
            if (!(error instanceof SourceError) || !isRetryable(error.kind)) throw error;
            const delayMs = Math.max(
                RETRY_DELAYS_MS[retryCount] ?? Infinity,
                error.retryAfterMs ?? 0,
            );
            if (delayMs > MAX_RETRY_AFTER_MS) throw error;
            await waitForDelay(context.platform.clock, delayMs, context.signal);
        }
    }
}
