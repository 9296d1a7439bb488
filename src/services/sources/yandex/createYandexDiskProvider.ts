import { z } from 'zod';

import { AuthorizedClient, type OAuthContext } from '@/services/sources/oauth/AuthorizedClient';
import { countSchema, timestampSchema } from '@/services/sources/oauth/fieldSchemas';
import { authorizeLink, classifyLinkFailure, createLinkSpec } from '@/services/sources/oauth/links';
import { listDescendantsRecursively } from '@/services/sources/oauth/listDescendants';
import { forEachPage, skipRepeatedEntries, type Page } from '@/services/sources/oauth/paging';
import { SourceError } from '@/services/sources/SourceError';
import {
    ROOT_DIRECTORY_KEY,
    type ListOptions,
    type RequestOptions,
    type SourceProvider,
} from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

import { ROOT_KIND_OVERRIDES, YANDEX_DISK } from './yandexDiskDefinition';

const ROOT_PATH = 'disk:/';
const PAGE_SIZE = '1000';
const PAGE_FIELDS = ['limit', 'total'].concat(
    ['name', 'path', 'type', 'size', 'modified'].map((field) => `items.${field}`),
);

const entrySchema = z
    .object({
        type: z.string(),
        name: z.string(),
        path: z.string().startsWith(ROOT_PATH),
        size: countSchema,
        modified: timestampSchema,
    })
    .transform(({ type, name, path, size, modified }): DirectoryEntry => ({
        name,
        fileKey: path,
        isDirectory: type === 'dir',
        sizeBytes: size,
        modifiedAt: modified,
        durationMs: null,
    }));
const fileListSchema = z.object({ items: z.array(entrySchema), limit: z.int().positive() });
const directorySchema = z.object({
    type: z.string(),
    _embedded: fileListSchema.extend({ total: z.int() }).optional(),
});
const linkSchema = z.object({ href: z.string() });
const previewSchema = z.object({ preview: z.string().nullish() });

export function createYandexDiskProvider(context: OAuthContext): SourceProvider {
    const client = new AuthorizedClient(YANDEX_DISK, context);

    async function fetchDirectoryPage(
        directoryKey: string,
        offset: number,
        { signal }: RequestOptions,
    ): Promise<Page<DirectoryEntry>> {
        const { _embedded: page } = await client.requestJson(directorySchema, {
            path: '/resources',
            params: {
                path: directoryKey || ROOT_PATH,
                fields: ['type', ...PAGE_FIELDS.map((field) => `_embedded.${field}`)].join(','),
                sort: 'name',
                limit: PAGE_SIZE,
                offset: String(offset),
            },
            kindOverrides: directoryKey === ROOT_DIRECTORY_KEY ? ROOT_KIND_OVERRIDES : {},
            signal,
        });
        if (!page) throw new SourceError('notFound', 'Resource is not a directory');
        const nextOffset = offset + page.limit;
        return { items: page.items, nextCursor: nextOffset < page.total ? `${nextOffset}` : null };
    }

    /** It omits `media_type=video`, because Yandex may not count MKV, TS or FLV as video. */
    async function fetchFilePage(
        offset: number,
        { signal }: RequestOptions,
    ): Promise<Page<DirectoryEntry>> {
        const { items, limit } = await client.requestJson(fileListSchema, {
            path: '/resources/files',
            params: { fields: PAGE_FIELDS.join(','), limit: PAGE_SIZE, offset: String(offset) },
            kindOverrides: ROOT_KIND_OVERRIDES,
            signal,
        });
        return { items, nextCursor: items.length < limit ? null : `${offset + limit}` };
    }

    function listDirectory(directoryKey: string, options: ListOptions): Promise<void> {
        return forEachPage(
            (offset) => fetchDirectoryPage(directoryKey, Number(offset ?? 0), options),
            skipRepeatedEntries(options.onPage),
        );
    }

    return {
        listDirectory,

        /** The flat listing covers only the whole disk. */
        listDescendants(directoryKey, options) {
            if (directoryKey !== ROOT_DIRECTORY_KEY) {
                return listDescendantsRecursively(listDirectory, directoryKey, options);
            }
            return forEachPage(
                (offset) => fetchFilePage(Number(offset ?? 0), options),
                skipRepeatedEntries(options.onPage),
            );
        },

        async getParentKey(fileKey) {
            const slashIndex = fileKey.lastIndexOf('/');
            return slashIndex < ROOT_PATH.length
                ? ROOT_DIRECTORY_KEY
                : fileKey.slice(0, slashIndex);
        },

        async getStreamSpec(fileKey, options) {
            const { href } = await client.requestJson(linkSchema, {
                path: '/resources/download',
                params: { path: fileKey },
                signal: options?.signal,
            });
            // Yandex documents the token for this link, but serves it without one.
            if (!options?.rejectedSpec) return createLinkSpec(client, href);
            return authorizeLink(client, href, options);
        },

        async getThumbnailSpec(fileKey, options) {
            const { preview } = await client.requestJson(previewSchema, {
                path: '/resources',
                params: { path: fileKey, fields: 'preview', preview_size: 'L' },
                signal: options?.signal,
            });
            return preview ? authorizeLink(client, preview, options) : null;
        },

        classifyStreamFailure: (response) => classifyLinkFailure(client, response),

        async testConnection(options) {
            await YANDEX_DISK.fetchUser(client, options);
        },
    };
}
