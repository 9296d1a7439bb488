import { percentDecode, percentEncode } from '@/services/sources/serverConnection/percentEncoding';

/** Starts a key segment that stays percent-encoded, because no text encodes to its bytes. */
const ENCODED_SEGMENT_MARK = '\ufffd';
const UNREPRESENTABLE_NAME_PATTERN = /^\ufffd|[/\0]/;
const ESCAPE_OR_TEXT_PATTERN = /%([0-9a-f]{2})|%|[^%]+/gi;

function normalizeEscapes(urlSegment: string): string {
    return urlSegment.replace(ESCAPE_OR_TEXT_PATTERN, (match, hex?: string) =>
        hex ? match.toUpperCase() : percentEncode(match),
    );
}

/** Converts one segment of an href to its form in a `fileKey`: normally the decoded name. */
export function toKeySegment(urlSegment: string): string {
    const name = percentDecode(urlSegment);
    return name === null || UNREPRESENTABLE_NAME_PATTERN.test(name)
        ? ENCODED_SEGMENT_MARK + normalizeEscapes(urlSegment)
        : name;
}

export function toUrlSegment(keySegment: string): string {
    return keySegment.startsWith(ENCODED_SEGMENT_MARK)
        ? normalizeEscapes(keySegment.slice(1))
        : percentEncode(keySegment);
}

/** Returns the name that the user reads. Bytes that are not UTF-8 are shown as Latin-1. */
export function toDisplayName(keySegment: string): string {
    if (!keySegment.startsWith(ENCODED_SEGMENT_MARK)) return keySegment;
    const urlSegment = keySegment.slice(1).replaceAll('%00', '');
    return (
        percentDecode(urlSegment) ??
        urlSegment.replace(/%(..)/g, (_escape, hex: string) =>
            String.fromCharCode(parseInt(hex, 16)),
        )
    );
}
