import { useRouter } from 'expo-router';
import type { DirectoryLocation } from '@/types/directory';
import { toRouteParams } from './directoryRoute';

type OpenDirectory = (
    location: DirectoryLocation,
    options?: { highlightedFileKey?: string },
) => void;

/** Opens the directory browser in the Sources tab, from any tab. */
export function useOpenDirectory(): OpenDirectory {
    const router = useRouter();
    return (location, options) =>
        router.push(
            { pathname: '/sources/browse', params: toRouteParams({ location, ...options }) },
            { withAnchor: true },
        );
}
