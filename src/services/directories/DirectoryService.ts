import { isEqual } from 'es-toolkit';
import type { CoreServices } from '@/services/createCoreServices';
import { describeSourceError } from '@/services/sources/SourceError';
import { ROOT_DIRECTORY_KEY, type RequestOptions } from '@/services/sources/SourceProvider';
import type { SourceService } from '@/services/sources/SourceService';
import { getAccount } from '@/stores/selectors';
import type { DirectoryListing, DirectoryLocation } from '@/types/directory';
import type { DirectoryEntry } from '@/types/source';
import { getDirectoryKey, isListingStale, isRelevantEntry, sortEntries } from './directoryEntries';
import { ListingCache } from './ListingCache';

interface Dependencies extends Pick<CoreServices, 'platform' | 'stores'> {
    sources: SourceService;
}

export interface RefreshOptions extends RequestOptions {
    /** Receives the sorted entries so far, from the first page on. */
    onPartialEntries?: (entries: DirectoryEntry[]) => void;
}

/** Lists directories through their source, and keeps each complete listing for offline use. */
export class DirectoryService {
    private readonly cache: ListingCache;

    constructor(private readonly dependencies: Dependencies) {
        this.cache = new ListingCache(dependencies.platform);
    }

    /** Sends no request. */
    getCachedListing(accountId: string, directoryKey: string): Promise<DirectoryListing | null> {
        return this.cache.getListing(accountId, directoryKey);
    }

    /** Requests every page. A rejection leaves the cached listing unchanged. */
    async refreshListing(
        location: DirectoryLocation,
        { signal, onPartialEntries }: RefreshOptions = {},
    ): Promise<DirectoryListing> {
        const { sources, stores, platform } = this.dependencies;
        const { accountId, breadcrumbs } = location;
        const directoryKey = getDirectoryKey(location);
        // Offset paging can repeat an entry when the directory changes between two pages.
        const entriesByKey = new Map<string, DirectoryEntry>();
        let publishedCount = 0;

        function addPage(page: DirectoryEntry[]): void {
            for (const entry of page) {
                if (isRelevantEntry(entry)) entriesByKey.set(entry.fileKey, entry);
            }
            // Publishing only when the count has doubled bounds all partial sorts to two full ones.
            if (onPartialEntries && entriesByKey.size > 2 * publishedCount) {
                publishedCount = entriesByKey.size;
                onPartialEntries(sortEntries([...entriesByKey.values()]));
            }
        }

        const config = getAccount(stores, accountId)?.config;
        await sources.callProvider(accountId, (provider) =>
            provider.listDirectory(directoryKey, { signal, onPage: addPage }),
        );
        const listing = {
            accountId,
            directoryKey,
            breadcrumbs,
            entries: sortEntries([...entriesByKey.values()]),
            fetchedAt: new Date(platform.clock.now()).toISOString(),
        };
        // The account can be removed, or edited to name another server, during the request.
        const isSameConnection = config && isEqual(config, getAccount(stores, accountId)?.config);
        if (isSameConnection && !stores.accountRemovals.get(accountId)) {
            await this.cache.putListing(listing);
        }
        return listing;
    }

    /**
     * Returns a complete listing (directories, videos and subtitle files), from the cache when it
     * is fresh or when the request fails.
     */
    async getEntries(
        accountId: string,
        directoryKey: string,
        options: RequestOptions = {},
    ): Promise<DirectoryEntry[]> {
        const cachedListing = await this.getCachedListing(accountId, directoryKey);
        const nowMs = this.dependencies.platform.clock.now();
        if (cachedListing && !isListingStale(cachedListing, nowMs)) return cachedListing.entries;
        // A key alone does not reveal the directory's name or its ancestors.
        const breadcrumbs =
            cachedListing?.breadcrumbs ??
            (directoryKey === ROOT_DIRECTORY_KEY ? [] : [{ directoryKey, name: '' }]);
        try {
            return (await this.refreshListing({ accountId, breadcrumbs }, options)).entries;
        } catch (error) {
            if (!cachedListing || describeSourceError(error).kind === 'cancelled') throw error;
            return cachedListing.entries;
        }
    }

    /** Returns every cached listing. A listing keeps its identity until it is replaced. */
    getCachedListings(): Promise<DirectoryListing[]> {
        return this.cache.getAllListings();
    }

    /** Calls `listener` after a listing is cached or evicted, and once the cache size is known. */
    subscribeToCache(listener: () => void): () => void {
        return this.cache.subscribe(listener);
    }

    /** Returns 0 until the first subscription or lookup has read the cache's index. */
    getCacheSizeBytes(): number {
        return this.cache.getSizeBytes();
    }

    clearCache(): Promise<void> {
        return this.cache.removeListings();
    }

    removeAccountListings(accountId: string): Promise<void> {
        return this.cache.removeListings(accountId);
    }
}
