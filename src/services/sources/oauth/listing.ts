import { isEqual } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';

import { parseDate, parseSize } from '@/services/sources/serverConnection/listingValues';
import { SourceError } from '@/services/sources/SourceError';
import type { ListOptions, SourceProvider } from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

import { isItemError } from './responseErrors';

const MAX_PAGE_COUNT = 10_000;
/** The most consecutive pages that are empty or end with the same item as the one before. */
const MAX_STALLED_PAGE_COUNT = 100;
export const MAX_CONCURRENT_REQUEST_COUNT = 4;

/** Providers' ids are printable ASCII. Keys join them with a slash, so an id has none. */
export const idSchema = z.string().regex(/^[!-.0-~]{1,512}$/);

/** A size or a duration, as a number or in decimal digits. Null when absent or malformed. */
export const countSchema = z.coerce.string().transform(parseSize).catch(null);

/** Zero means that the provider has not processed the video yet. */
export const durationSchema = countSchema.transform((durationMs) => durationMs || null);

/** Normalized to UTC, so that timestamps compare as text. Null when absent or malformed. */
export const timestampSchema = z.string().transform(parseDate).catch(null);

export interface Page<Item> {
    items: Item[];
    /** Absent on the last page. An empty page can have one. */
    nextCursor?: string | null;
}

/** Fetches every page in order. Rejects with kind `listingIncomplete` if paging never ends. */
export async function forEachPage<Item>(
    fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
    onItems: (items: Item[]) => void,
): Promise<void> {
    const seenCursors = new Set<string>();
    let stalledPageCount = 0;
    let previousLastItem: Item | undefined;
    let cursor: string | undefined;
    for (;;) {
        const { items, nextCursor } = await fetchPage(cursor);
        onItems(items);
        if (!nextCursor) return;

        const lastItem = items.at(-1) ?? previousLastItem;
        stalledPageCount = isEqual(lastItem, previousLastItem) ? stalledPageCount + 1 : 0;
        previousLastItem = lastItem;
        if (
            seenCursors.has(nextCursor) ||
            seenCursors.size >= MAX_PAGE_COUNT ||
            stalledPageCount > MAX_STALLED_PAGE_COUNT
        ) {
            const message = `Paging does not end: pageCount=${seenCursors.size + 1}`;
            throw new SourceError('listingIncomplete', message);
        }
        seenCursors.add(nextCursor);
        cursor = nextCursor;
    }
}

/** Wraps `onPage` so that it gets each `fileKey` once. A change during paging can repeat one. */
export function skipRepeatedEntries(onPage: ListOptions['onPage']): ListOptions['onPage'] {
    const seenKeys = new Set<string>();
    return (entries) => {
        const newEntries: DirectoryEntry[] = [];
        for (const entry of entries) {
            if (!seenKeys.has(entry.fileKey)) newEntries.push(entry);
            seenKeys.add(entry.fileKey);
        }
        if (newEntries.length > 0) onPage(newEntries);
    };
}

export function selectFiles(entries: DirectoryEntry[]): DirectoryEntry[] {
    return entries.filter((entry) => !entry.isDirectory);
}

/** Lists a subtree that a provider's flat listing does not cover. Skips locked subdirectories. */
export async function walkDirectory(
    listDirectory: SourceProvider['listDirectory'],
    startKey: string,
    { onPage, signal }: ListOptions,
): Promise<void> {
    const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
    const visitedKeys = new Set<string>();

    async function visitDirectory(directoryKey: string): Promise<void> {
        if (visitedKeys.has(directoryKey)) return;
        visitedKeys.add(directoryKey);
        const childKeys: string[] = [];
        const collectPage = (entries: DirectoryEntry[]): void => {
            for (const entry of entries) if (entry.isDirectory) childKeys.push(entry.fileKey);
            onPage(selectFiles(entries));
        };
        try {
            await limitConcurrency(listDirectory, directoryKey, { onPage: collectPage, signal });
        } catch (error) {
            if (directoryKey !== startKey && isItemError(error)) return;
            limitConcurrency.clearQueue();
            throw error;
        }
        await Promise.all(childKeys.map(visitDirectory));
    }

    await visitDirectory(startKey);
}
