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
