import { partition } from 'es-toolkit';
import { ROOT_DIRECTORY_KEY } from '@/services/sources/SourceProvider';
import type { DirectoryListing, DirectoryLocation } from '@/types/directory';
import type { DirectoryEntry } from '@/types/source';
import { getVideoExtension, isSubtitleFileName } from '@/utils/fileNames';
import { sortNaturally } from '@/utils/naturalOrder';

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;

export function isListingStale({ fetchedAt }: DirectoryListing, nowMs: number): boolean {
    return nowMs - Date.parse(fetchedAt) > STALE_AFTER_MS;
}

export function getDirectoryKey({ breadcrumbs }: DirectoryLocation): string {
    return breadcrumbs.at(-1)?.directoryKey ?? ROOT_DIRECTORY_KEY;
}

export function getChildLocation(
    { accountId, breadcrumbs }: DirectoryLocation,
    { fileKey, name, virtualDirectory }: DirectoryEntry,
): DirectoryLocation {
    return {
        accountId,
        breadcrumbs: [...breadcrumbs, { directoryKey: fileKey, name, virtualDirectory }],
    };
}

/** True for directories, videos and subtitle files. */
export function isRelevantEntry({ isDirectory, name }: DirectoryEntry): boolean {
    return isDirectory || getVideoExtension(name) !== null || isSubtitleFileName(name);
}

/** Orders virtual directories, then directories, then files, the last two by natural name order. */
export function sortEntries(entries: readonly DirectoryEntry[]): DirectoryEntry[] {
    const [virtualDirectories, namedEntries] = partition(
        entries,
        (entry) => entry.virtualDirectory !== undefined,
    );
    const [directories, files] = partition(
        sortNaturally(namedEntries, (entry) => entry.name),
        (entry) => entry.isDirectory,
    );
    return virtualDirectories.concat(directories, files);
}
