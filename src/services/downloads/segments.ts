import type { ByteStream } from '@/services/sources/openStream';
import type { RemoteVersion } from '@/types/download';
import { DownloadError } from './DownloadError';

/**
 * Each segment costs a round trip, and a suspended app can finish the segment in flight after it
 * has left Wi-Fi. This size keeps both costs small.
 */
export const SEGMENT_SIZE_BYTES = 32 * 1024 * 1024;

const CONTENT_RANGE_PATTERN = /^bytes[ =](\d+)-(\d+)\/(\d+|\*)$/i;
/** The types with which captive portals and gateways send an error under status 200. */
const DOCUMENT_TYPE_PATTERN = /^(text\/(html|plain|xml)|application\/(json|xml|xhtml))/i;

/** The part of the remote file that a response carries. */
export interface Segment {
    startOffset: number;
    /** Exclusive. Null when the response states no length. */
    endOffset: number | null;
    isLast: boolean;
    version: RemoteVersion;
}

export function getSegmentHeaders(startOffset: number): Record<string, string> {
    return {
        Range: `bytes=${startOffset}-${startOffset + SEGMENT_SIZE_BYTES - 1}`,
        // Offsets into a compressed body would not be offsets into the file.
        'Accept-Encoding': 'identity',
    };
}

function parseByteCount(text: string | undefined): number | null {
    return text !== undefined && /^\d+$/.test(text) ? Number(text) : null;
}

/**
 * Reads a response's position in the file. `Content-Range` outranks the status, because some
 * servers send a range under status 200. Throws when the body is not part of the video.
 */
export function parseSegment(
    { status, headers }: Pick<ByteStream, 'status' | 'headers'>,
    listedSizeBytes: number | null,
): Segment {
    const range = CONTENT_RANGE_PATTERN.exec(headers['content-range']?.trim() ?? '');
    const isWholeFile = status === 200 && headers['content-range'] === undefined;
    const sizeBytes = parseByteCount(range ? range[3] : headers['content-length']);
    const contentType = headers['content-type'] ?? '';
    const isDocument =
        DOCUMENT_TYPE_PATTERN.test(contentType) &&
        (sizeBytes === null || sizeBytes !== listedSizeBytes);
    const startOffset = range ? Number(range[1]) : 0;
    const endOffset = range ? Number(range[2]) + 1 : sizeBytes;
    const isEmpty = endOffset !== null && endOffset <= startOffset;
    if (!(range || isWholeFile) || isDocument || isEmpty) {
        throw new DownloadError(
            'notVideo',
            `Response is not video data: status=${status}, contentType=${contentType}`,
        );
    }
    // Apache marks an ETag as weak only during the second after a change.
    const validator = headers.etag?.replace(/^W\//, '') ?? headers['last-modified'] ?? null;
    const isShort = endOffset === null || endOffset - startOffset < SEGMENT_SIZE_BYTES;
    return {
        startOffset,
        endOffset,
        isLast: sizeBytes === null ? isShort : endOffset === sizeBytes,
        version: { validator, sizeBytes },
    };
}
