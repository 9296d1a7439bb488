import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import {
    getUnsavedVideos,
    type ListedVideo,
    type ListedVideos,
} from '@/services/search/SearchService';
import { useLibraryItems } from './useLibraryItems';

const NO_VIDEOS: ListedVideos = new Map();

export interface ListedVideosResult {
    listedVideos: ListedVideos;
    /** Those that are not in the library. */
    unsavedVideos: readonly ListedVideo[];
    isLoading: boolean;
    hasFailed: boolean;
    reload(): void;
}

/** The videos of every cached listing. They are read from storage only while `isEnabled`. */
export function useListedVideos(isEnabled: boolean): ListedVideosResult {
    const { search, directories } = useServices();
    const savedItems = useLibraryItems();
    const { data, isLoading, isError, refetch } = useQuery({
        queryKey: ['listedVideos'],
        queryFn: () => search.loadListedVideos(),
        enabled: isEnabled,
    });
    useEffect(() => {
        if (isEnabled) return directories.subscribeToCache(() => void refetch());
    }, [directories, isEnabled, refetch]);
    const listedVideos = isEnabled && data ? data : NO_VIDEOS;
    return {
        listedVideos,
        unsavedVideos: getUnsavedVideos(listedVideos, savedItems),
        isLoading,
        hasFailed: isError,
        reload: () => void refetch(),
    };
}
