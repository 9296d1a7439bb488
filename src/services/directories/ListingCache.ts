import { compact, noop, once } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '@/platform';
import type { DirectoryListing } from '@/types/directory';
import { ListingRows, serializeListing, type ListingHeader } from './ListingRows';

export interface CacheLimits {
    maxSizeBytes: number;
    maxListingCount: number;
}

const DEFAULT_LIMITS: CacheLimits = { maxSizeBytes: 20 * 1024 * 1024, maxListingCount: 2000 };

interface CacheItem {
    header: ListingHeader;
    /** Set on first use. Resolves with null when the stored rows are unreadable. */
    listing?: Promise<DirectoryListing | null>;
    /** False until the rows are stored: writing the header earlier would commit absent rows. */
    isStored: boolean;
}

function getItemId(accountId: string, directoryKey: string): string {
    return `${accountId}\n${directoryKey}`;
}

/**
 * The bounded cache of complete listings. It reads headers on first use and entries on demand.
 * A failed write is not reported: the listing stays in memory, and the source can send it again.
 */
export class ListingCache {
    /** Ordered from the least to the most recently used. */
    private readonly itemsById = new Map<string, CacheItem>();
    private readonly summary = createStore(() => ({ sizeBytes: 0 }));
    private readonly runStorageTask = pLimit(1);
    private readonly rows: ListingRows;
    private sizeBytes = 0;

    constructor(
        private readonly platform: Pick<Platform, 'keyValueStore' | 'clock'>,
        private readonly limits: CacheLimits = DEFAULT_LIMITS,
    ) {
        this.rows = new ListingRows(platform.keyValueStore);
    }

    getSizeBytes(): number {
        return this.summary.getState().sizeBytes;
    }

    subscribe(listener: () => void): () => void {
        void this.loadIndex();
        return this.summary.subscribe(listener);
    }

    /** Marks the listing as the most recently used. */
    async getListing(accountId: string, directoryKey: string): Promise<DirectoryListing | null> {
        await this.loadIndex();
        const id = getItemId(accountId, directoryKey);
        const item = this.itemsById.get(id);
        if (!item) return null;
        this.itemsById.delete(id);
        this.itemsById.set(id, item);
        item.header.lastUsedAtMs = this.platform.clock.now();
        this.writeInBackground(async () => {
            const isCurrent = this.itemsById.get(id) === item;
            if (isCurrent && item.isStored) await this.rows.writeHeader(item.header);
        });
        return this.readItem(item);
    }

    async getAllListings(): Promise<DirectoryListing[]> {
        await this.loadIndex();
        const items = Array.from(this.itemsById.values());
        return compact(await Promise.all(items.map((item) => this.readItem(item))));
    }

    /** Resolves once the listing is readable from memory. Its rows are written afterwards. */
    async putListing(listing: DirectoryListing): Promise<void> {
        await this.loadIndex();
        const id = getItemId(listing.accountId, listing.directoryKey);
        const serialized = serializeListing(listing, this.platform.clock.now());
        if (!serialized || serialized.header.sizeBytes > this.limits.maxSizeBytes) return;
        const previousHeader = this.deleteItem(id)?.header;
        const { header } = serialized;
        const item = { header, listing: Promise.resolve(listing), isStored: false };
        this.addItem(item);
        this.evictOverLimit();
        this.writeInBackground(async () => {
            await this.rows.writeListing(serialized, previousHeader);
            item.isStored = true;
        });
        this.publishChange();
    }

    /** Removes the listings of `accountId`, or all. Rejects when their rows cannot be deleted. */
    async removeListings(accountId?: string): Promise<void> {
        await this.loadIndex();
        for (const [id, { header }] of this.itemsById) {
            if (accountId === undefined || header.accountId === accountId) this.deleteItem(id);
        }
        this.publishChange();
        await this.runStorageTask(() => this.rows.removeListings(accountId));
    }

    private readonly loadIndex = once(async (): Promise<void> => {
        const headers = await this.runStorageTask(() => this.rows.loadHeaders()).catch(() => []);
        headers.sort((first, second) => first.lastUsedAtMs - second.lastUsedAtMs);
        for (const header of headers) this.addItem({ header, isStored: true });
        this.publishChange();
    });

    private readItem(item: CacheItem): Promise<DirectoryListing | null> {
        const { accountId, directoryKey, breadcrumbs, fetchedAt } = item.header;
        item.listing ??= this.rows.readEntries(item.header).then(
            (entries) => entries && { accountId, directoryKey, breadcrumbs, fetchedAt, entries },
            () => null,
        );
        return item.listing;
    }

    private evictOverLimit(): void {
        const { maxSizeBytes, maxListingCount } = this.limits;
        for (const [id, { header }] of this.itemsById) {
            if (this.sizeBytes <= maxSizeBytes && this.itemsById.size <= maxListingCount) return;
            this.deleteItem(id);
            this.writeInBackground(() => this.rows.removeListing(header));
        }
    }

    private addItem(item: CacheItem): void {
        this.itemsById.set(getItemId(item.header.accountId, item.header.directoryKey), item);
        this.sizeBytes += item.header.sizeBytes;
    }

    private deleteItem(id: string): CacheItem | undefined {
        const item = this.itemsById.get(id);
        this.itemsById.delete(id);
        this.sizeBytes -= item?.header.sizeBytes ?? 0;
        return item;
    }

    private writeInBackground(write: () => Promise<void>): void {
        this.runStorageTask(write).catch(noop);
    }

    private publishChange(): void {
        this.summary.setState({ sizeBytes: this.sizeBytes });
    }
}
