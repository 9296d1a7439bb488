import { useNavigation, useRouter } from 'expo-router';
import { getChildLocation, getDirectoryKey } from '@/services/directories/directoryEntries';
import type { DirectoryLocation } from '@/types/directory';
import type { DirectoryEntry } from '@/types/source';
import { parseRouteParams, toRouteParams } from './directoryRoute';
import { useOpenDirectory } from './useOpenDirectory';

interface DirectoryNavigation {
    openChild(entry: DirectoryEntry): void;
    openAncestor(ancestor: DirectoryLocation): void;
}

export function useDirectoryNavigation(location: DirectoryLocation): DirectoryNavigation {
    const router = useRouter();
    const navigation = useNavigation();
    const openDirectory = useOpenDirectory();
    return {
        openChild(entry) {
            // The second tap of a double tap arrives while the screen slides out.
            if (navigation.isFocused()) openDirectory(getChildLocation(location, entry));
        },
        openAncestor(ancestor) {
            const routes = navigation.getState()?.routes ?? [];
            const ancestorIndex = routes.findLastIndex(({ params }) => {
                const { location: routeLocation } = parseRouteParams(params ?? {});
                return (
                    routeLocation.accountId === ancestor.accountId &&
                    getDirectoryKey(routeLocation) === getDirectoryKey(ancestor)
                );
            });
            if (ancestorIndex !== -1) return router.dismiss(routes.length - 1 - ancestorIndex);
            // A directory opened from a search result has no ancestor on the stack.
            router.replace({
                pathname: '/sources/browse',
                params: toRouteParams({ location: ancestor }),
            });
        },
    };
}
