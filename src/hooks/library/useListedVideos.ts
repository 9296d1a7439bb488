import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import type { ListedVideos } from '@/services/search/SearchService';

const NO_VIDEOS: ListedVideos = new Map();

export interface ListedVideosResult {
    listedVideos: ListedVideos;
    isLoading: boolean;
    hasFailed: boolean;
    reload(): void;
}

/** The videos of every cached listing. They are read from storage only while `isEnabled`. */
export function useListedVideos(isEnabled: boolean): ListedVideosResult {
    const { search, directories } = useServices();
    const { data, isLoading, isError, refetch } = useQuery({
        queryKey: ['listedVideos'],
        queryFn: () => search.loadListedVideos(),
        enabled: isEnabled,
    });
    useEffect(() => {
        if (isEnabled) return directories.subscribeToCache(() => void refetch());
    }, [directories, isEnabled, refetch]);
    return {
        listedVideos: isEnabled && data ? data : NO_VIDEOS,
        isLoading,
        hasFailed: isError,
        reload: () => void refetch(),
    };
}
