import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { chunk, range, sum } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { KeyValueStore } from '@/platform/storage';
import type { Breadcrumb, DirectoryListing } from '@/types/directory';
import type { DirectoryEntry } from '@/types/source';
import { parseJson } from '@/utils/json';

const KEY_PREFIX = 'listings/';
const HEADER_KEY_SUFFIX = '/header';
const DIRECTORY_HASH_LENGTH_BYTES = 16;
const ENTRIES_PER_ROW = 200;
/** Half of the size at which Android can no longer read a row. */
export const MAX_ROW_BYTES = 1024 * 1024;

const headerSchema = z.object({
    accountId: z.string(),
    directoryKey: z.string(),
    breadcrumbs: z.custom<Breadcrumb[]>(Array.isArray),
    fetchedAt: z.string(),
    lastUsedAtMs: z.number(),
    /** Part of each entry row's key, so a new version never overwrites the committed one. */
    versionId: z.string(),
    rowCount: z.number().int().nonnegative(),
    sizeBytes: z.number(),
});

export type ListingHeader = z.infer<typeof headerSchema>;

export interface SerializedListing {
    header: ListingHeader;
    entryRows: string[];
}

function getAccountPrefix(accountId: string): string {
    return `${KEY_PREFIX}${encodeURIComponent(accountId)}/`;
}

function getListingPrefix({ accountId, directoryKey }: ListingHeader): string {
    const digest = sha256(utf8ToBytes(directoryKey)).subarray(0, DIRECTORY_HASH_LENGTH_BYTES);
    return `${getAccountPrefix(accountId)}${bytesToHex(digest)}`;
}

function getHeaderKey(header: ListingHeader): string {
    return `${getListingPrefix(header)}${HEADER_KEY_SUFFIX}`;
}

function getEntryRowKeys(header: ListingHeader, prefix = getListingPrefix(header)): string[] {
    return range(header.rowCount).map((rowIndex) => `${prefix}/${header.versionId}/${rowIndex}`);
}

/** Returns null when a row would exceed `MAX_ROW_BYTES`. */
export function serializeListing(
    { entries, ...location }: DirectoryListing,
    nowMs: number,
): SerializedListing | null {
    const entryRows = chunk(entries, ENTRIES_PER_ROW).map((row) => JSON.stringify(row));
    const rowSizes = [JSON.stringify(location), ...entryRows].map((row) => utf8ToBytes(row).length);
    if (rowSizes.some((sizeBytes) => sizeBytes > MAX_ROW_BYTES)) return null;
    const header = {
        ...location,
        lastUsedAtMs: nowMs,
        versionId: createUuid(),
        rowCount: entryRows.length,
        sizeBytes: sum(rowSizes),
    };
    return { header, entryRows };
}

/**
 * Stores a listing as entry rows and one small header. The header is written last and commits the
 * listing, so an interrupted write leaves the previous version readable.
 */
export class ListingRows {
    constructor(private readonly keyValueStore: KeyValueStore) {}

    /** Returns the committed headers, and deletes every row that belongs to none of them. */
    async loadHeaders(): Promise<ListingHeader[]> {
        const keys = await this.listKeys(KEY_PREFIX);
        const headerKeys = keys.filter((key) => key.endsWith(HEADER_KEY_SUFFIX));
        const texts = await this.keyValueStore.getMany(headerKeys);
        const orphanKeys = new Set(keys);
        const headers = headerKeys.flatMap((headerKey, index) => {
            const header = headerSchema.safeParse(parseJson(texts[index] ?? '')).data;
            if (!header) return [];
            const prefix = headerKey.slice(0, -HEADER_KEY_SUFFIX.length);
            for (const key of [headerKey, ...getEntryRowKeys(header, prefix)]) {
                orphanKeys.delete(key);
            }
            return header;
        });
        await this.removeKeys([...orphanKeys]);
        return headers;
    }

    /** Returns null when a row is absent or unreadable. */
    async readEntries(header: ListingHeader): Promise<DirectoryEntry[] | null> {
        const texts = await this.keyValueStore.getMany(getEntryRowKeys(header));
        const rows = texts.map((text) => parseJson(text ?? ''));
        return rows.every(Array.isArray) ? rows.flat() : null;
    }

    async writeListing(
        { header, entryRows }: SerializedListing,
        previousHeader: ListingHeader | undefined,
    ): Promise<void> {
        const keys = getEntryRowKeys(header);
        // AsyncStorage rejects an empty batch.
        if (keys.length > 0) {
            await this.keyValueStore.setMany(keys.map((key, index) => [key, entryRows[index]!]));
        }
        await this.writeHeader(header);
        if (previousHeader) await this.removeKeys(getEntryRowKeys(previousHeader));
    }

    writeHeader(header: ListingHeader): Promise<void> {
        return this.keyValueStore.setMany([[getHeaderKey(header), JSON.stringify(header)]]);
    }

    removeListing(header: ListingHeader): Promise<void> {
        return this.removeKeys([getHeaderKey(header), ...getEntryRowKeys(header)]);
    }

    /** Removes the rows of `accountId`, or of every account when it is undefined. */
    async removeListings(accountId?: string): Promise<void> {
        const prefix = accountId === undefined ? KEY_PREFIX : getAccountPrefix(accountId);
        await this.removeKeys(await this.listKeys(prefix));
    }

    private async listKeys(prefix: string): Promise<string[]> {
        return (await this.keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
    }

    private async removeKeys(keys: readonly string[]): Promise<void> {
        if (keys.length > 0) await this.keyValueStore.removeMany(keys);
    }
}
