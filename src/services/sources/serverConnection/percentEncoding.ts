const RESERVED_MARKS_PATTERN = /[!'()*]/g;

/** Encodes everything but the unreserved characters of RFC 3986. */
export function percentEncode(text: string): string {
    return encodeURIComponent(text).replace(
        RESERVED_MARKS_PATTERN,
        (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
    );
}

/** Returns null when `text` has a malformed escape, or bytes that are not UTF-8. */
export function percentDecode(text: string): string | null {
    try {
        return decodeURIComponent(text);
    } catch {
        return null;
    }
}

/** A URL parser removes these segments, so no request can address a path that has one. */
export function isDotSegment(segment: string): boolean {
    return segment === '.' || segment === '..';
}
