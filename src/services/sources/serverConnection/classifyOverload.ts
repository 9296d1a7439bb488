import { getRetryAfterMs, type TextResponse } from '@/services/sources/sendRequest';
import { SourceError } from '@/services/sources/SourceError';

const NOT_IMPLEMENTED_STATUS = 501;

/** Returns the error for a rate limit or a server fault, or null for any other status. */
export function classifyOverload(
    { status, headers }: TextResponse,
    message: string,
    nowMs: number,
): SourceError | null {
    if (status !== 429 && (status < 500 || status === NOT_IMPLEMENTED_STATUS)) return null;
    const kind = status === 429 ? 'rateLimited' : 'transientFailure';
    return new SourceError(kind, message, getRetryAfterMs(headers, nowMs));
}
