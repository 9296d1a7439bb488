import { compact } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';

import { createDirectoryEntry } from '@/services/sources/createDirectoryEntry';
import type { AuthorizedClient } from '@/services/sources/oauth/AuthorizedClient';
import { MAX_CONCURRENT_REQUEST_COUNT } from '@/services/sources/oauth/listDescendants';
import { forEachPage, skipRepeatedEntries, type Page } from '@/services/sources/oauth/paging';
import { isItemError } from '@/services/sources/oauth/responseErrors';
import { SourceError } from '@/services/sources/SourceError';
import {
    ROOT_DIRECTORY_KEY,
    type ListOptions,
    type RequestOptions,
} from '@/services/sources/SourceProvider';
import type { DirectoryEntry, VirtualDirectory } from '@/types/source';
import { getVideoExtension, isSubtitleFileName } from '@/utils/fileNames';

import {
    DIRECTORY_MIME_TYPE,
    driveFileSchema,
    driveIdSchema,
    fetchFileFields,
    FILE_FIELDS,
    formatDriveKey,
    getResourceKeyHeaders,
    parseDriveKey,
    toDriveEntry,
    type DriveFile,
} from './driveFiles';

/** No Drive id contains a colon. */
export const SHARED_WITH_ME_KEY = ':sharedWithMe';
const SHARED_DRIVES_KEY = ':sharedDrives';

const fileListSchema = z.object({
    files: z.array(driveFileSchema),
    nextPageToken: z.string().optional(),
    incompleteSearch: z.boolean().optional(),
});

const driveListSchema = z.object({
    drives: z.array(z.object({ id: driveIdSchema, name: z.string() })),
    nextPageToken: z.string().optional(),
});

function createVirtualEntry(virtualDirectory: VirtualDirectory, fileKey: string): DirectoryEntry {
    return { ...createDirectoryEntry(virtualDirectory, fileKey), virtualDirectory };
}

async function fetchSharedDrivePage(
    client: AuthorizedClient,
    pageToken: string | undefined,
    { signal }: RequestOptions,
): Promise<Page<DirectoryEntry>> {
    const { drives, nextPageToken } = await client.requestJson(driveListSchema, {
        path: '/drives',
        params: { pageSize: '100', fields: 'nextPageToken,drives(id,name)', pageToken },
        signal,
    });
    return {
        items: drives.map(({ id, name }) =>
            createDirectoryEntry(name, formatDriveKey({ id, driveId: id })),
        ),
        nextCursor: nextPageToken,
    };
}

async function hasSharedDrives(client: AuthorizedClient, options: ListOptions): Promise<boolean> {
    try {
        const { items, nextCursor } = await fetchSharedDrivePage(client, undefined, options);
        return items.length > 0 || Boolean(nextCursor);
    } catch (error) {
        if (isItemError(error)) return false;
        throw error;
    }
}

async function fetchFilePage(
    client: AuthorizedClient,
    directoryKey: string,
    pageToken: string | undefined,
    { signal }: RequestOptions,
): Promise<Page<DriveFile>> {
    const directory = parseDriveKey(directoryKey || 'root');
    const condition =
        directoryKey === SHARED_WITH_ME_KEY ? 'sharedWithMe=true' : `'${directory.id}' in parents`;
    const page = await client.requestJson(fileListSchema, {
        path: '/files',
        params: {
            q: `${condition} and trashed=false`,
            fields: `nextPageToken,incompleteSearch,files(${FILE_FIELDS})`,
            pageSize: '1000',
            supportsAllDrives: 'true',
            includeItemsFromAllDrives: 'true',
            corpora: directory.driveId && 'drive',
            driveId: directory.driveId,
            pageToken,
        },
        headers: getResourceKeyHeaders(directory),
        signal,
    });
    if (page.incompleteSearch) {
        throw new SourceError('listingIncomplete', 'Listing has incompleteSearch=true');
    }
    return { items: page.files, nextCursor: page.nextPageToken };
}

function isMediaName(name: string): boolean {
    return getVideoExtension(name) !== null || isSubtitleFileName(name);
}

/** Returns the target's entry, or null when it is gone or of no use to a video player. */
async function resolveShortcut(
    client: AuthorizedClient,
    { name, shortcutDetails }: DriveFile,
    options: RequestOptions,
): Promise<DirectoryEntry | null> {
    if (!shortcutDetails) return null;
    const { targetId, targetMimeType, targetResourceKey } = shortcutDetails;
    const keepsName = targetMimeType === DIRECTORY_MIME_TYPE || isMediaName(name);
    if (!keepsName && !targetMimeType.startsWith('video/')) return null;
    try {
        const reference = { id: targetId, resourceKey: targetResourceKey };
        const file = await fetchFileFields(
            client,
            reference,
            FILE_FIELDS,
            driveFileSchema,
            options,
        );
        return toDriveEntry({ ...file, name: keepsName ? name : file.name });
    } catch (error) {
        if (isItemError(error)) return null;
        throw error;
    }
}

async function listFiles(
    client: AuthorizedClient,
    directoryKey: string,
    options: ListOptions,
): Promise<void> {
    const onPage = skipRepeatedEntries(options.onPage);
    const shortcuts: DriveFile[] = [];
    await forEachPage(
        (pageToken) => fetchFilePage(client, directoryKey, pageToken, options),
        (files) => {
            shortcuts.push(...files.filter((file) => file.shortcutDetails && !file.trashed));
            onPage(compact(files.map(toDriveEntry)));
        },
    );
    // Shortcuts come last, so that a target in the same directory keeps its own name.
    const targets = await pLimit(MAX_CONCURRENT_REQUEST_COUNT).map(shortcuts, (shortcut) =>
        resolveShortcut(client, shortcut, options),
    );
    onPage(compact(targets));
}

export async function listDriveDirectory(
    client: AuthorizedClient,
    directoryKey: string,
    options: ListOptions,
): Promise<void> {
    if (directoryKey === SHARED_DRIVES_KEY) {
        return forEachPage(
            (pageToken) => fetchSharedDrivePage(client, pageToken, options),
            skipRepeatedEntries(options.onPage),
        );
    }
    if (directoryKey !== ROOT_DIRECTORY_KEY) return listFiles(client, directoryKey, options);

    const [showsSharedDrives] = await Promise.all([
        hasSharedDrives(client, options),
        listFiles(client, directoryKey, options),
    ]);
    options.onPage([
        createVirtualEntry('sharedWithMe', SHARED_WITH_ME_KEY),
        ...(showsSharedDrives ? [createVirtualEntry('sharedDrives', SHARED_DRIVES_KEY)] : []),
    ]);
}
