interface BackoffPolicy {
    initialDelayMs: number;
    maxDelayMs: number;
}

/** Doubles the delay for each earlier failure. A longer `retryAfterMs` overrides the maximum. */
export function getBackoffDelayMs(
    { initialDelayMs, maxDelayMs }: BackoffPolicy,
    failureCount: number,
    retryAfterMs?: number | null,
): number {
    const backoffMs = Math.min(initialDelayMs * 2 ** failureCount, maxDelayMs);
    return Math.max(backoffMs, retryAfterMs ?? 0);
}
