import { delay } from 'es-toolkit';
import { parseDate, parseSize } from '@/services/sources/serverConnection/listingValues';
import { isDotSegment } from '@/services/sources/serverConnection/percentEncoding';
import {
    findChild,
    getLocalName,
    getText,
    readRootChildren,
    type XmlElement,
} from '@/services/sources/serverConnection/xml';
import { SourceError } from '@/services/sources/SourceError';
import { ROOT_DIRECTORY_KEY, type ListOptions } from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';
import { toDisplayName, toKeySegment } from './pathSegments';

/** The entries parsed between two yields to the event loop. */
const PAGE_ENTRY_COUNT = 500;
const ORIGIN_PATTERN = /^https?:\/\/[^/]*/i;
const FAILURE_STATUS_PATTERN = /\s[3-5]\d\d\b/;

type Properties = Partial<Record<string, XmlElement>>;

/** Returns the segments of a URL's path, still encoded. The host that an href names is ignored. */
function splitPath(href: string): string[] {
    return href.replace(ORIGIN_PATTERN, '').split('/').filter(Boolean);
}

function hasFailureStatus(element: XmlElement): boolean {
    return FAILURE_STATUS_PATTERN.test(getText(findChild(element, 'status')));
}

/** Merges the successful propstat blocks. Returns null when the resource itself failed. */
function readProperties(response: XmlElement): Properties | null {
    const properties: Properties = {};
    for (const child of response.children) {
        if (typeof child === 'string') continue;
        const localName = getLocalName(child);
        if (localName === 'status' && FAILURE_STATUS_PATTERN.test(getText(child))) return null;
        if (localName !== 'propstat' || hasFailureStatus(child)) continue;
        for (const property of findChild(child, 'prop')?.children ?? []) {
            if (typeof property !== 'string') properties[getLocalName(property)] = property;
        }
    }
    return properties;
}

function toEntry(
    response: XmlElement,
    urlSegment: string,
    keyPrefix: string,
): DirectoryEntry | null {
    const keySegment = toKeySegment(urlSegment);
    const properties = readProperties(response);
    if (properties === null || isDotSegment(keySegment)) return null;
    const isDirectory = findChild(properties.resourcetype, 'collection') !== undefined;
    return {
        name: toDisplayName(keySegment),
        fileKey: keyPrefix + keySegment,
        isDirectory,
        sizeBytes: isDirectory ? null : parseSize(getText(properties.getcontentlength)),
        modifiedAt: parseDate(getText(properties.getlastmodified)),
        durationMs: null,
    };
}

/**
 * Returns how many segments a child's href has. The first response is a child or the directory
 * itself, whose path differs from the requested one when a reverse proxy rewrites it.
 */
function getChildSegmentCount(firstSegments: string[], requestedSegments: string[]): number {
    const toKey = (segments: string[]): string => segments.map(toKeySegment).join('/');
    const isChild =
        firstSegments.length === requestedSegments.length + 1 &&
        toKey(firstSegments.slice(0, -1)) === toKey(requestedSegments);
    return isChild ? firstSegments.length : firstSegments.length + 1;
}

/** Delivers the children in a PROPFIND response in pages, and lets the UI run between them. */
export async function readMultistatus(
    xml: string,
    directory: { url: string; key: string },
    { onPage, signal }: ListOptions,
): Promise<void> {
    const responses = readRootChildren(xml, 'multistatus');
    if (responses === null) {
        throw new SourceError('notWebDav', `Body is not a multistatus: key=${directory.key}`);
    }
    const keyPrefix = directory.key === ROOT_DIRECTORY_KEY ? '' : `${directory.key}/`;
    let childSegmentCount: number | undefined;
    let page: DirectoryEntry[] = [];
    for (const response of responses) {
        const href = getText(findChild(response, 'href')).trim();
        if (href === '') continue;
        const segments = splitPath(href);
        childSegmentCount ??= getChildSegmentCount(segments, splitPath(directory.url));
        const urlSegment = segments.length === childSegmentCount && segments.at(-1);
        const entry = urlSegment && toEntry(response, urlSegment, keyPrefix);
        if (entry) page.push(entry);
        if (page.length === PAGE_ENTRY_COUNT) {
            onPage(page);
            page = [];
            await delay(0);
            if (signal?.aborted) throw new SourceError('cancelled', 'Listing was aborted');
        }
    }
    onPage(page);
}
