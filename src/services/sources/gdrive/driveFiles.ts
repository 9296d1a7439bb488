import { z } from 'zod';

import type { AuthorizedClient } from '@/services/sources/oauth/AuthorizedClient';
import {
    countSchema,
    durationSchema,
    timestampSchema,
} from '@/services/sources/oauth/fieldSchemas';
import type { RequestOptions } from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

export const DIRECTORY_MIME_TYPE = 'application/vnd.google-apps.folder';
/** Documents, shortcuts and the other Google types have no bytes to play. */
const GOOGLE_MIME_TYPE_PREFIX = 'application/vnd.google-apps.';

export const FILE_FIELDS =
    'id,name,mimeType,size,modifiedTime,trashed,driveId,resourceKey,' +
    'videoMediaMetadata/durationMillis,shortcutDetails';

/** The alphabet has no quote, so an id is safe inside a `q` expression. */
export const driveIdSchema = z.string().regex(/^[\w-]{1,512}$/);

export const driveFileSchema = z.object({
    id: driveIdSchema,
    name: z.string(),
    mimeType: z.string().catch(''),
    size: countSchema,
    modifiedTime: timestampSchema,
    trashed: z.boolean().catch(false),
    driveId: driveIdSchema.optional(),
    resourceKey: driveIdSchema.optional(),
    videoMediaMetadata: z.object({ durationMillis: durationSchema }).optional().catch(undefined),
    shortcutDetails: z
        .object({
            targetId: driveIdSchema,
            targetMimeType: z.string().catch(''),
            targetResourceKey: driveIdSchema.optional(),
        })
        .optional()
        .catch(undefined),
});

export type DriveFile = z.infer<typeof driveFileSchema>;

export interface DriveReference {
    id: string;
    /** Required for some items that were shared by link. */
    resourceKey?: string;
    /** Set for a directory in a shared drive. */
    driveId?: string;
}

/** Formats `id/resourceKey/driveId`, without trailing empty parts. */
export function formatDriveKey({ id, resourceKey = '', driveId = '' }: DriveReference): string {
    return `${id}/${resourceKey}/${driveId}`.replace(/\/+$/, '');
}

export function parseDriveKey(key: string): DriveReference {
    const [id = '', resourceKey, driveId] = key.split('/').map(encodeURIComponent);
    return { id, resourceKey: resourceKey || undefined, driveId };
}

export function getResourceKeyHeaders({ id, resourceKey }: DriveReference): Record<string, string> {
    return resourceKey ? { 'X-Goog-Drive-Resource-Keys': `${id}/${resourceKey}` } : {};
}

export function fetchFileFields<Output>(
    client: AuthorizedClient,
    reference: DriveReference,
    fields: string,
    schema: z.ZodType<Output>,
    options?: RequestOptions,
): Promise<Output> {
    return client.requestJson(schema, {
        path: `/files/${reference.id}`,
        params: { fields, supportsAllDrives: 'true' },
        headers: getResourceKeyHeaders(reference),
        signal: options?.signal,
    });
}

/** Returns null for a trashed file and for a Google type other than a directory. */
export function toDriveEntry(file: DriveFile): DirectoryEntry | null {
    const { id, resourceKey, driveId, mimeType } = file;
    const isDirectory = mimeType === DIRECTORY_MIME_TYPE;
    if (file.trashed || (!isDirectory && mimeType.startsWith(GOOGLE_MIME_TYPE_PREFIX))) return null;
    return {
        name: file.name,
        // A file's key omits the drive, so that it survives a move into a shared drive.
        fileKey: formatDriveKey({ id, resourceKey, driveId: isDirectory ? driveId : undefined }),
        isDirectory,
        sizeBytes: file.size,
        modifiedAt: file.modifiedTime,
        durationMs: file.videoMediaMetadata?.durationMillis ?? null,
    };
}
