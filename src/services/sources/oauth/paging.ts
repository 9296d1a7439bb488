import { isEqual } from 'es-toolkit';

import { SourceError } from '@/services/sources/SourceError';
import type { ListOptions } from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

const MAX_PAGE_COUNT = 10_000;
/** The most consecutive pages that are empty or end with the same item as the one before. */
const MAX_STALLED_PAGE_COUNT = 100;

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
