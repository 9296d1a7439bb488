const SIZE_PATTERN = /^\s*\d{1,15}\s*$/;
/** The last instant that ISO 8601 writes with a four-digit year, as the sync server requires. */
const MAX_TIME_MS = Date.UTC(10_000, 0) - 1;

/** Returns null unless `text` is a byte count. */
export function parseSize(text: string): number | null {
    return SIZE_PATTERN.test(text) ? Number(text) : null;
}

/** Converts an HTTP or ISO 8601 date to ISO 8601 in UTC. Returns null for any other text. */
export function parseDate(text: string): string | null {
    return toTimestamp(Date.parse(text.trim()));
}

/** Converts epoch milliseconds to ISO 8601 in UTC. Returns null outside the years 1970 to 9999. */
export function toTimestamp(timeMs: number): string | null {
    return timeMs >= 0 && timeMs <= MAX_TIME_MS ? new Date(timeMs).toISOString() : null;
}
