import pLimit from 'p-limit';
import { getChildLocation, getDirectoryKey } from '@/services/directories/directoryEntries';
import { describeSourceError, type SourceErrorKind } from '@/services/sources/SourceError';
import type { DirectoryLocation } from '@/types/directory';
import type { DirectoryEntry } from '@/types/source';

/** More than a phone's 5 connections per host, so that none idles while a response is parsed. */
export const SCAN_CONCURRENCY = 8;
const MAX_DEPTH = 64;
const CYCLE_PROOF_REPETITION_COUNT = 8;

/** Failures that concern one directory. Any other failure ends the walk. */
const DIRECTORY_ERROR_KINDS: ReadonlySet<SourceErrorKind> = new Set([
    'notFound',
    'fileUnavailable',
    'fileBlocked',
    'listingIncomplete',
    'tooLarge',
]);

export interface WalkOptions {
    listEntries(location: DirectoryLocation): Promise<DirectoryEntry[]>;
    onDirectory(entries: DirectoryEntry[]): void;
    onSkippedDirectory(): void;
}

function hasSameNames(first: DirectoryEntry[], second: DirectoryEntry[]): boolean {
    return (
        first.length === second.length &&
        first.every((entry, index) => entry.name === second[index]?.name)
    );
}

/**
 * Visits `root` and each directory below it once. It does not enter virtual directories such as
 * "Shared with me". After a rejection, the caller aborts the requests that remain.
 */
export async function walkDirectories(
    root: DirectoryLocation,
    { listEntries, onDirectory, onSkippedDirectory }: WalkOptions,
): Promise<void> {
    const limitRequests = pLimit(SCAN_CONCURRENCY);
    const visitedKeys = new Set([getDirectoryKey(root)]);

    /**
     * A symbolic link to an ancestor has a new key at every depth. It lists the ancestor's names,
     * and unlike a copy of the ancestor, the path that led to it can be followed again and again.
     */
    async function isLinkToAncestor(
        location: DirectoryLocation,
        entries: DirectoryEntry[],
        ancestors: DirectoryEntry[][],
    ): Promise<boolean> {
        const ancestorIndex = ancestors.findIndex((ancestor) => hasSameNames(ancestor, entries));
        if (ancestorIndex === -1) return false;
        const cyclePath = location.breadcrumbs.slice(ancestorIndex - ancestors.length);
        for (let repetition = 0; repetition < CYCLE_PROOF_REPETITION_COUNT; repetition += 1) {
            for (const { name } of cyclePath) {
                const child = entries.find((entry) => entry.isDirectory && entry.name === name);
                if (!child) return false;
                location = getChildLocation(location, child);
                entries = await limitRequests(listEntries, location);
            }
        }
        return true;
    }

    async function visitDirectory(
        location: DirectoryLocation,
        ancestors: DirectoryEntry[][],
    ): Promise<void> {
        const entries = await limitRequests(listEntries, location);
        if (await isLinkToAncestor(location, entries, ancestors)) return;
        onDirectory(entries);
        const children = entries.filter((entry) => entry.isDirectory && !entry.virtualDirectory);
        const path = [...ancestors, entries];
        await Promise.all(
            children.map((child) => visitChild(getChildLocation(location, child), path)),
        );
    }

    async function visitChild(
        location: DirectoryLocation,
        ancestors: DirectoryEntry[][],
    ): Promise<void> {
        const directoryKey = getDirectoryKey(location);
        if (visitedKeys.has(directoryKey)) return;
        visitedKeys.add(directoryKey);
        if (ancestors.length > MAX_DEPTH) return onSkippedDirectory();
        try {
            await visitDirectory(location, ancestors);
        } catch (error) {
            if (!DIRECTORY_ERROR_KINDS.has(describeSourceError(error).kind)) throw error;
            onSkippedDirectory();
        }
    }

    await visitDirectory(root, []);
}
