export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

/** Cuts between code points, so that no surrogate pair is split. */
export function truncateCodePoints(text: string, maxLength: number): string {
    return Array.from(text).slice(0, maxLength).join('');
}

/** Joins the parts of a metadata line, skipping the absent ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(' · ');
}

/**
 * Wraps `text` in Unicode FSI and PDI, so that it keeps its own direction inside a line of the
 * other direction and does not reorder its neighbors.
 */
export function isolateText(text: string): string {
    return `\u2068${text}\u2069`;
}
