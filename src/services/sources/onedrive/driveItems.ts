import { z } from 'zod';

import {
    countSchema,
    durationSchema,
    idSchema,
    timestampSchema,
} from '@/services/sources/oauth/fieldSchemas';
import { SourceError } from '@/services/sources/SourceError';
import { ROOT_DIRECTORY_KEY } from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

export const ITEM_FIELDS =
    'id,name,size,lastModifiedDateTime,file,folder,package,video,remoteItem,parentReference,deleted';

/** A facet is an object whose presence gives the kind of an item. */
const facetSchema = z.object({}).nullish();

const targetSchema = z.object({
    id: idSchema,
    size: countSchema,
    lastModifiedDateTime: timestampSchema,
    file: facetSchema,
    folder: facetSchema,
    package: facetSchema,
    video: z.object({ duration: durationSchema }).nullish().catch(null),
    parentReference: z.object({ driveId: idSchema.nullish() }).nullish(),
});

export const driveItemSchema = targetSchema.extend({
    /** A business drive omits the name of a deleted item. */
    name: z.string().nullish(),
    deleted: facetSchema,
    remoteItem: targetSchema.nullish(),
});

export type DriveItem = z.infer<typeof driveItemSchema>;

/** Formats `driveId/itemId`. A remote item is in another user's drive, so both are needed. */
export function formatItemKey(driveId: string, itemId: string): string {
    // A personal drive's id is hexadecimal, and Graph varies its letter case between endpoints.
    return `${/^[0-9a-f]+$/i.test(driveId) ? driveId.toLowerCase() : driveId}/${itemId}`;
}

export function getItemPath(key: string): string {
    if (key === ROOT_DIRECTORY_KEY) return '/me/drive/root';
    const [driveId, itemId] = key.split('/').map(encodeURIComponent);
    return `/drives/${driveId}/items/${itemId}`;
}

/** Returns null for a deleted item and for one that is neither a file nor a directory. */
export function toItemEntry(item: DriveItem): DirectoryEntry | null {
    const target = item.remoteItem ?? item;
    const isDirectory = Boolean(target.folder ?? item.folder);
    const isFile = Boolean(target.file ?? item.file);
    if (item.deleted || target.package || !(isDirectory || isFile)) return null;

    const driveId = target.parentReference?.driveId;
    // A shortcut that does not name its drive cannot be opened, and must not fail its siblings.
    if (item.remoteItem && !driveId) return null;
    if (!item.name || !driveId) {
        throw new SourceError('invalidResponse', `Item has no name or driveId: id=${item.id}`);
    }
    return {
        name: item.name,
        fileKey: formatItemKey(driveId, target.id),
        isDirectory,
        sizeBytes: isDirectory ? null : target.size,
        modifiedAt: target.lastModifiedDateTime ?? item.lastModifiedDateTime,
        durationMs: target.video?.duration ?? null,
    };
}
