import { compact } from 'es-toolkit';
import { z } from 'zod';

import { AuthorizedClient, type OAuthContext } from '@/services/sources/oauth/AuthorizedClient';
import { countSchema, idSchema, timestampSchema } from '@/services/sources/oauth/fieldSchemas';
import { classifyLinkFailure, createLinkSpec } from '@/services/sources/oauth/links';
import { selectFiles } from '@/services/sources/oauth/listDescendants';
import { forEachPage, skipRepeatedEntries } from '@/services/sources/oauth/paging';
import { ResponseError } from '@/services/sources/oauth/responseErrors';
import {
    ROOT_DIRECTORY_KEY,
    type ListOptions,
    type RequestOptions,
    type SourceProvider,
} from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

import { DropboxApi } from './DropboxApi';
import { DROPBOX } from './dropboxDefinition';

const LINK_LIFETIME_MS = 4 * 3_600_000;
/** Dropbox refuses a temporary link with these tags but still allows a download. */
const LINK_REFUSAL_TAGS = ['email_not_verified', 'not_allowed'];

const metadataSchema = z.object({
    '.tag': z.string(),
    /** A deleted entry has none. */
    id: idSchema.optional(),
    name: z.string(),
    size: countSchema,
    server_modified: timestampSchema,
});
const metadataPageSchema = z.object({
    entries: z.array(metadataSchema),
    cursor: z.string().min(1),
    has_more: z.boolean(),
});
const locationSchema = z.object({ id: idSchema, path_lower: z.string().nullish() });
const linkSchema = z.object({ link: z.string() });

function toEntry(metadata: z.infer<typeof metadataSchema>): DirectoryEntry | null {
    const tag = metadata['.tag'];
    if (!metadata.id || (tag !== 'file' && tag !== 'folder')) return null;
    return {
        name: metadata.name,
        fileKey: metadata.id,
        isDirectory: tag === 'folder',
        sizeBytes: metadata.size,
        modifiedAt: metadata.server_modified,
        durationMs: null,
    };
}

export function createDropboxProvider(context: OAuthContext): SourceProvider {
    const client = new AuthorizedClient(DROPBOX, context);
    const api = new DropboxApi(client);

    function listEntries(path: string, recursive: boolean, options: ListOptions): Promise<void> {
        const onPage = skipRepeatedEntries(options.onPage);
        const argument = { path, recursive, limit: 2000, include_non_downloadable_files: false };
        return forEachPage(
            async (cursor) => {
                const route = cursor ? '/files/list_folder/continue' : '/files/list_folder';
                const body = cursor ? { cursor } : argument;
                const page = await api.callRoute(metadataPageSchema, route, body, options);
                // The last page has a cursor too.
                return { items: page.entries, nextCursor: page.has_more ? page.cursor : null };
            },
            (items) => onPage(compact(items.map(toEntry))),
        );
    }

    function fetchLocation(
        path: string,
        options?: RequestOptions,
    ): Promise<z.infer<typeof locationSchema>> {
        return api.callRoute(locationSchema, '/files/get_metadata', { path }, options);
    }

    return {
        listDirectory: (directoryKey, options) => listEntries(directoryKey, false, options),

        listDescendants: (directoryKey, { onPage, signal }) =>
            listEntries(directoryKey, true, {
                onPage: (entries) => onPage(selectFiles(entries)),
                signal,
            }),

        async getParentKey(fileKey, options) {
            const { path_lower: path } = await fetchLocation(fileKey, options);
            if (!path) return null;
            const parentPath = path.slice(0, path.lastIndexOf('/'));
            return parentPath ? (await fetchLocation(parentPath, options)).id : ROOT_DIRECTORY_KEY;
        },

        async getStreamSpec(fileKey, options) {
            const argument = { path: fileKey };
            try {
                const route = '/files/get_temporary_link';
                const { link } = await api.callRoute(linkSchema, route, argument, options);
                return createLinkSpec(client, link, LINK_LIFETIME_MS);
            } catch (error) {
                if (error instanceof ResponseError && LINK_REFUSAL_TAGS.includes(error.errorCode)) {
                    return api.createContentSpec('/files/download', argument);
                }
                throw error;
            }
        },

        /** Dropbox reveals only in the answer, with a 409, that a file has no thumbnail. */
        getThumbnailSpec: (fileKey) =>
            api.createContentSpec('/files/get_thumbnail_v2', {
                resource: { '.tag': 'path', path: fileKey },
                size: 'w480h320',
            }),

        classifyStreamFailure: (response) => classifyLinkFailure(client, response),

        testConnection: (options) => api.updateRootNamespace(options),
    };
}
