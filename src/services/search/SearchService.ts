import { chunk } from 'es-toolkit';
import { waitForDelay } from '@/platform/clock';
import type { CoreServices } from '@/services/createCoreServices';
import type { DirectoryService } from '@/services/directories/DirectoryService';
import type { LibraryService } from '@/services/library/LibraryService';
import type { LibrarySort } from '@/types/deviceSettings';
import type { DirectoryListing, DirectoryLocation } from '@/types/directory';
import { getFileAddress, toVideoFile } from '@/utils/videos';
import { getSearchText, type SearchableVideo } from './matching';

/** Small enough to normalize within one frame. */
const PREPARATION_BATCH_SIZE = 2000;

interface Dependencies extends Pick<CoreServices, 'platform'> {
    library: Pick<LibraryService, 'getItems'>;
    directories: Pick<DirectoryService, 'getCachedListings'>;
}

export interface ListedVideo extends SearchableVideo {
    location: DirectoryLocation;
}

/** The videos of the cached listings, by `getFileAddress`. */
export type ListedVideos = ReadonlyMap<string, ListedVideo>;

/** Returns the listed videos that are not among `savedItems`. */
export function getUnsavedVideos(
    listedVideos: ListedVideos,
    savedItems: readonly SearchableVideo[],
): ListedVideo[] {
    if (listedVideos.size === 0) return [];
    const unsavedVideos = new Map(listedVideos);
    for (const { video } of savedItems) unsavedVideos.delete(getFileAddress(video));
    return Array.from(unsavedVideos.values());
}

/** Makes the library and the cached listings searchable. It sends no request. */
export class SearchService {
    private readonly videosByListing = new WeakMap<DirectoryListing, ListedVideo[]>();

    constructor(private readonly dependencies: Dependencies) {}

    /** A file that several listings hold gets the location of the deepest, its own directory. */
    async loadListedVideos(): Promise<ListedVideos> {
        const listings = [...(await this.dependencies.directories.getCachedListings())].sort(
            (first, second) => first.breadcrumbs.length - second.breadcrumbs.length,
        );
        const videosByAddress = new Map<string, ListedVideo>();
        for (const listing of listings) {
            for (const item of this.getListingVideos(listing)) {
                videosByAddress.set(getFileAddress(item.video), item);
            }
        }
        await this.normalizeNames(Array.from(videosByAddress.values()));
        return videosByAddress;
    }

    /** Normalizes the library's names ahead of a search, so that the first keystroke need not. */
    prepareLibrary(sort: LibrarySort, signal?: AbortSignal): Promise<void> {
        return this.normalizeNames(this.dependencies.library.getItems(sort), signal);
    }

    /** Yields to the event loop between batches. */
    private async normalizeNames(
        items: readonly SearchableVideo[],
        signal?: AbortSignal,
    ): Promise<void> {
        const pendingItems = items.filter(({ searchText }) => searchText === null);
        for (const [index, batch] of chunk(pendingItems, PREPARATION_BATCH_SIZE).entries()) {
            if (index > 0) await waitForDelay(this.dependencies.platform.clock, 0, signal);
            if (signal?.aborted) return;
            batch.forEach(getSearchText);
        }
    }

    private getListingVideos(listing: DirectoryListing): ListedVideo[] {
        let items = this.videosByListing.get(listing);
        if (!items) {
            const { accountId, breadcrumbs, entries } = listing;
            const location = { accountId, breadcrumbs };
            const videos = entries.flatMap((entry) => toVideoFile(accountId, entry) ?? []);
            items = videos.map((video) => ({ video, location, searchText: null }));
            this.videosByListing.set(listing, items);
        }
        return items;
    }
}
