import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import { getDirectoryKey } from '@/services/directories/directoryEntries';
import { getSourceAvailability, type Availability } from '@/stores/selectors';
import type { DirectoryListing, DirectoryLocation } from '@/types/directory';
import type { DirectoryEntry, SourceAccount } from '@/types/source';

/** Returning to a directory within this time sends no request. */
const REFRESH_INTERVAL_MS = 60_000;
const AVAILABILITY_STORES = ['accounts', 'connections', 'network'] as const;

export interface DirectoryListingState {
    /** The newest complete listing, from the source or the cache. */
    listing: DirectoryListing | null;
    /** The listing's entries, or else those of the pages so far. Null when there is neither. */
    entries: DirectoryEntry[] | null;
    availability: Availability;
    /** False for an http source that the user has not opened on the current network. */
    isNetworkTrusted: boolean;
    isLoading: boolean;
    error: unknown;
    refresh(): Promise<void>;
}

/** Shows the cached listing at once, and refreshes it in place while the screen is focused. */
export function useDirectoryListing(
    account: SourceAccount,
    location: DirectoryLocation,
): DirectoryListingState {
    const { directories, sources, platform } = useServices();
    const { id: accountId, provider, config } = account;
    const directoryKey = getDirectoryKey(location);
    const [partialEntries, setPartialEntries] = useState<DirectoryEntry[] | null>(null);
    const isFocused = useIsFocused();
    const availability = useStoreSelection(AVAILABILITY_STORES, (stores) =>
        getSourceAvailability(stores, accountId),
    );
    const isNetworkTrusted = useStoreSelection(AVAILABILITY_STORES, () =>
        sources.canRequestInBackground(accountId),
    );
    useEffect(() => {
        if (isFocused) sources.trustCurrentNetwork(accountId);
    }, [accountId, isFocused, sources]);

    // The listing cache is the only long-lived copy, so neither query outlives the screen.
    const options = { gcTime: 0, structuralSharing: false, staleTime: REFRESH_INTERVAL_MS };
    const cacheQuery = useQuery({
        ...options,
        queryKey: ['cachedListing', accountId, directoryKey, config],
        queryFn: () => directories.getCachedListing(accountId, directoryKey),
    });
    const sourceQuery = useQuery({
        ...options,
        queryKey: ['listing', accountId, directoryKey, config],
        queryFn: ({ signal }) =>
            directories.refreshListing(location, { signal, onPartialEntries: setPartialEntries }),
        enabled: isFocused && isNetworkTrusted && availability === 'available',
    });

    const { refetch } = sourceQuery;
    useEffect(() => {
        if (provider === 'local') return platform.mediaLibrary.subscribe(() => void refetch());
    }, [platform, provider, refetch]);

    const listing = sourceQuery.data ?? cacheQuery.data ?? null;
    return {
        listing,
        entries: listing?.entries ?? partialEntries,
        availability,
        isNetworkTrusted,
        isLoading: cacheQuery.isPending || sourceQuery.isFetching,
        error: sourceQuery.isFetching ? null : sourceQuery.error,
        async refresh() {
            sources.trustCurrentNetwork(accountId);
            await refetch();
        },
    };
}
