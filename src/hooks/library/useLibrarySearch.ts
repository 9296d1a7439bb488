import { useDeferredValue, useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useDeviceSetting } from '@/hooks/useSettings';
import type { LibraryItem } from '@/services/library/LibraryIndex';
import { filterVideos, toSearchTerms } from '@/services/search/matching';
import { getUnsavedVideos, type ListedVideo } from '@/services/search/SearchService';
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
    const terms = toSearchTerms(useDeferredValue(query));
    const isSearching = terms.length > 0;
    const listings = useListedVideos(isSearching);
    const unsavedVideos = getUnsavedVideos(listings.listedVideos, items);

    useEffect(() => {
        const controller = new AbortController();
        void search.prepareLibrary(sort, controller.signal);
        return () => controller.abort();
    }, [search, sort, items]);

    return {
        isSearching,
        savedMatches: filterVideos(items, { terms, accountId }),
        listedMatches: filterVideos(unsavedVideos, { terms, accountId }),
        listings,
    };
}
