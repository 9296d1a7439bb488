import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useDeviceSetting } from '@/hooks/useSettings';
import type { LibraryItem } from '@/services/library/LibraryIndex';
import { filterVideos, toSearchTerms } from '@/services/search/matching';
import type { ListedVideo } from '@/services/search/SearchService';
import { useLibraryItems } from './useLibraryItems';
import { useListedVideos, type ListedVideosResult } from './useListedVideos';

export interface LibrarySearch {
    isSearching: boolean;
    /** The library's matches, in the chosen sort order. */
    savedMatches: readonly LibraryItem[];
    /** The matches in cached listings that are not in the library. Empty without a query. */
    listedMatches: readonly ListedVideo[];
    listings: ListedVideosResult;
}

/** `accountId` is null for every account. */
export function useLibrarySearch(query: string, accountId: string | null): LibrarySearch {
    const { search } = useServices();
    const sort = useDeviceSetting('librarySort');
    const items = useLibraryItems();
    const isSearching = toSearchTerms(query).length > 0;
    const listings = useListedVideos(isSearching);

    useEffect(() => {
        const controller = new AbortController();
        void search.prepareLibrary(sort, controller.signal);
        return () => controller.abort();
    }, [search, sort, items]);

    const filter = { terms: toSearchTerms(query), accountId };
    return {
        isSearching,
        savedMatches: filterVideos(items, filter),
        listedMatches: filterVideos(listings.unsavedVideos, filter),
        listings,
    };
}
