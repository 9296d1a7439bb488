import pLimit from 'p-limit';

import type { ListOptions, SourceProvider } from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

import { isItemError } from './responseErrors';

export const MAX_CONCURRENT_REQUEST_COUNT = 4;

export function selectFiles(entries: DirectoryEntry[]): DirectoryEntry[] {
    return entries.filter((entry) => !entry.isDirectory);
}

/** Lists a subtree that a provider's flat listing does not cover. Skips locked subdirectories. */
export async function listDescendantsRecursively(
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
