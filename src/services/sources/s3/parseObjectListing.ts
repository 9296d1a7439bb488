import { parseDate, parseSize } from '@/services/sources/serverConnection/listingValues';
import { isDotSegment, percentDecode } from '@/services/sources/serverConnection/percentEncoding';
import {
    findChild,
    getLocalName,
    getText,
    readRootChildren,
    type XmlElement,
} from '@/services/sources/serverConnection/xml';
import { SourceError } from '@/services/sources/SourceError';
import type { DirectoryEntry } from '@/types/source';

export interface ObjectListingPage {
    entries: DirectoryEntry[];
    /** Null on the last page. */
    continuationToken: string | null;
}

function toEntry(
    element: XmlElement,
    accountPrefix: string,
    isUrlEncoded: boolean,
): DirectoryEntry | null {
    const localName = getLocalName(element);
    const isDirectory = localName === 'CommonPrefixes';
    if (!isDirectory && localName !== 'Contents') return null;
    const text = getText(findChild(element, isDirectory ? 'Prefix' : 'Key'));
    const key = isUrlEncoded ? percentDecode(text.replaceAll('+', ' ')) : text;
    if (!key?.startsWith(accountPrefix)) return null;
    const fileKey = key.slice(accountPrefix.length);
    // An object whose key ends with a slash only marks a directory.
    if (fileKey === '' || fileKey.endsWith('/') !== isDirectory) return null;
    const segments = fileKey.split('/');
    if (segments.some(isDotSegment)) return null;
    return {
        name: segments.at(isDirectory ? -2 : -1) || '/',
        fileKey,
        isDirectory,
        sizeBytes: parseSize(getText(findChild(element, 'Size'))),
        modifiedAt: parseDate(getText(findChild(element, 'LastModified'))),
        durationMs: null,
    };
}

/** Parses a ListObjectsV2 response. Its file keys are relative to `accountPrefix`. */
export function parseObjectListing(xml: string, accountPrefix: string): ObjectListingPage {
    const elements = readRootChildren(xml, 'ListBucketResult');
    if (elements === null) throw new SourceError('wrongEndpoint', 'Body is not a ListBucketResult');
    const root = { children: Array.from(elements) };
    const getField = (localName: string): string => getText(findChild(root, localName)).trim();
    const isUrlEncoded = getField('EncodingType') === 'url';
    const isTruncated = getField('IsTruncated').toLowerCase() === 'true';
    return {
        entries: root.children.flatMap(
            (element) => toEntry(element, accountPrefix, isUrlEncoded) ?? [],
        ),
        continuationToken: isTruncated ? getText(findChild(root, 'NextContinuationToken')) : null,
    };
}
