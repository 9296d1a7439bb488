import { compact } from 'es-toolkit';

/** The Hebrew and Arabic blocks. */
const RTL_LETTER_PATTERN = /[\u0590-\u08ff]/;
const RTL_MARK = '\u200f';

export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

/** Cuts between code points, so that no surrogate pair is split. */
export function truncateCodePoints(text: string, maxLength: number): string {
    return Array.from(text).slice(0, maxLength).join('');
}

/**
 * Joins the parts of a metadata line, skipping the absent ones. A line with any right-to-left
 * letter runs right to left as a whole, and each part keeps its own direction.
 */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
    const presentParts = compact(parts);
    const line = presentParts.join(' · ');
    if (presentParts.length === 1 || !RTL_LETTER_PATTERN.test(line)) return line;
    return RTL_MARK + presentParts.map(isolateText).join(' · ');
}

/**
 * Wraps `text` in Unicode FSI and PDI, so that it keeps its own direction inside a line of the
 * other direction and does not reorder its neighbors.
 */
export function isolateText(text: string): string {
    return `\u2068${text}\u2069`;
}
