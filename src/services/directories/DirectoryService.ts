import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { DirectoryListing } from '@/types/directory';
import type { DirectoryEntry } from '@/types/source';

interface Dependencies extends CoreServices {
    sources: SourceService;
}

export class DirectoryService {
    constructor(private readonly dependencies: Dependencies) {}

    async start(): Promise<void> {}

    stop(): void {}

    /** Returns a complete listing (directories, videos and subtitle files), from the cache when fresh. */
    async getEntries(
        _accountId: string,
        _directoryKey: string,
        _options: { signal?: AbortSignal } = {},
    ): Promise<DirectoryEntry[]> {
        return [];
    }

    /** Returns every cached listing. A listing keeps its identity until it is replaced. */
    async getCachedListings(): Promise<DirectoryListing[]> {
        return [];
    }

    /** Calls `listener` after a listing is cached or evicted. */
    subscribeToCache(_listener: () => void): () => void {
        return () => undefined;
    }

    getCacheSizeBytes(): number {
        return 0;
    }

    async clearCache(): Promise<void> {}

    async removeAccountListings(_accountId: string): Promise<void> {}
}
