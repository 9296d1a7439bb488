import { compact } from 'es-toolkit';
import { z } from 'zod';

import {
    AuthorizedClient,
    getSpecToken,
    type OAuthContext,
} from '@/services/sources/oauth/AuthorizedClient';
import { idSchema } from '@/services/sources/oauth/fieldSchemas';
import { classifyLinkFailure, createLinkSpec, authorizeLink } from '@/services/sources/oauth/links';
import { listDescendantsRecursively, selectFiles } from '@/services/sources/oauth/listDescendants';
import { forEachPage, skipRepeatedEntries, type Page } from '@/services/sources/oauth/paging';
import { isItemError } from '@/services/sources/oauth/responseErrors';
import { getOrigin } from '@/services/sources/oauth/urls';
import { SourceError } from '@/services/sources/SourceError';
import {
    ROOT_DIRECTORY_KEY,
    type ListOptions,
    type RequestOptions,
    type SourceProvider,
    type StreamOptions,
} from '@/services/sources/SourceProvider';
import type { StreamSpec } from '@/types/source';

import {
    driveItemSchema,
    formatItemKey,
    getItemPath,
    ITEM_FIELDS,
    toItemEntry,
    type DriveItem,
} from './driveItems';
import { ONEDRIVE } from './oneDriveDefinition';

/** A root that is refused or missing means that the user has no OneDrive licence. */
const ROOT_KIND_OVERRIDES = {
    fileUnavailable: 'accountBlocked',
    notFound: 'accountBlocked',
} as const;

const itemPageSchema = z.object({
    value: z.array(driveItemSchema),
    '@odata.nextLink': z.string().nullish(),
});
const rootSchema = z.object({ id: idSchema });
const locationSchema = z.object({
    parentReference: z.object({ driveId: idSchema.nullish(), id: idSchema.nullish() }).nullish(),
});
const downloadSchema = z.object({
    '@microsoft.graph.downloadUrl': z.string().nullish(),
    malware: z.object({}).nullish(),
});
const thumbnailsSchema = z.object({
    value: z.array(z.object({ large: z.object({ url: z.string() }).nullish() })),
});

export function createOneDriveProvider(context: OAuthContext): SourceProvider {
    const client = new AuthorizedClient(ONEDRIVE, context);
    let rootId: string | undefined;

    async function fetchItemPage(
        directoryKey: string,
        collection: 'children' | 'delta',
        nextLink: string | undefined,
        { signal }: RequestOptions,
    ): Promise<Page<DriveItem>> {
        const page = await client.requestJson(itemPageSchema, {
            path: nextLink ?? `${getItemPath(directoryKey)}/${collection}`,
            params: nextLink ? undefined : { $top: '1000', $select: ITEM_FIELDS },
            kindOverrides: directoryKey === ROOT_DIRECTORY_KEY ? ROOT_KIND_OVERRIDES : {},
            signal,
        });
        return { items: page.value, nextCursor: page['@odata.nextLink'] };
    }

    function listDirectory(directoryKey: string, options: ListOptions): Promise<void> {
        const onPage = skipRepeatedEntries(options.onPage);
        return forEachPage(
            (nextLink) => fetchItemPage(directoryKey, 'children', nextLink, options),
            (items) => onPage(compact(items.map(toItemEntry))),
        );
    }

    /** A delta can repeat an item, and its last state wins, so nothing is reported before the end. */
    async function listWholeDrive(options: ListOptions): Promise<void> {
        const itemsById = new Map<string, DriveItem>();
        await forEachPage(
            (nextLink) => fetchItemPage(ROOT_DIRECTORY_KEY, 'delta', nextLink, options),
            (items) => items.forEach((item) => itemsById.set(item.id, item)),
        );
        const items = [...itemsById.values()].filter((item) => !item.folder || item.remoteItem);
        const entries = compact(items.map(toItemEntry));
        options.onPage(selectFiles(entries));

        // The remaining directories are in other users' drives, which the delta does not enter.
        for (const { fileKey } of entries.filter((entry) => entry.isDirectory)) {
            await listDescendantsRecursively(listDirectory, fileKey, options).catch(
                (error: unknown) => {
                    if (!isItemError(error)) throw error;
                },
            );
        }
    }

    async function fetchRootId(options?: RequestOptions): Promise<string> {
        const root = await client.requestJson(rootSchema, {
            path: getItemPath(ROOT_DIRECTORY_KEY),
            params: { $select: 'id' },
            kindOverrides: ROOT_KIND_OVERRIDES,
            signal: options?.signal,
        });
        return root.id;
    }

    /** Chooses no token, the Graph token or a SharePoint token by the URL that Graph returned. */
    async function authorizeFileUrl(url: string, options?: StreamOptions): Promise<StreamSpec> {
        if (/[?&]tempauth=/.test(url)) return createLinkSpec(client, url);
        if (client.isApiUrl(url)) return authorizeLink(client, url, options);
        return authorizeLink(client, url, {
            resourceScope: `${getOrigin(url)}/.default`,
            rejectedToken: getSpecToken(options?.rejectedSpec),
            signal: options?.signal,
        });
    }

    return {
        listDirectory,

        /** A business drive has a delta only at its root. */
        listDescendants(directoryKey, { onPage, signal }) {
            const options = { onPage: skipRepeatedEntries(onPage), signal };
            return directoryKey === ROOT_DIRECTORY_KEY
                ? listWholeDrive(options)
                : listDescendantsRecursively(listDirectory, directoryKey, options);
        },

        async getParentKey(fileKey, options) {
            const { parentReference: parent } = await client.requestJson(locationSchema, {
                path: getItemPath(fileKey),
                params: { $select: 'parentReference' },
                signal: options?.signal,
            });
            if (!parent?.driveId || !parent.id) return null;
            rootId ??= await fetchRootId(options);
            if (parent.id === rootId) return ROOT_DIRECTORY_KEY;
            return formatItemKey(parent.driveId, parent.id);
        },

        async getStreamSpec(fileKey, options) {
            // With `$select`, Graph omits the download URL.
            const item = await client.requestJson(downloadSchema, {
                path: getItemPath(fileKey),
                signal: options?.signal,
            });
            const url = item['@microsoft.graph.downloadUrl'];
            if (item.malware) throw new SourceError('fileBlocked', 'Item has the malware facet');
            if (!url) throw new SourceError('fileUnavailable', 'Item has no download URL');
            return authorizeFileUrl(url, options);
        },

        async getThumbnailSpec(fileKey, options) {
            const thumbnails = await client.requestJson(thumbnailsSchema, {
                path: `${getItemPath(fileKey)}/thumbnails`,
                signal: options?.signal,
            });
            const url = thumbnails.value[0]?.large?.url;
            return url ? authorizeFileUrl(url, options) : null;
        },

        classifyStreamFailure: (response) => classifyLinkFailure(client, response),

        async testConnection(options) {
            rootId = await fetchRootId(options);
        },
    };
}
