import { useServices } from '@/hooks/useServices';
import { useDeviceSetting } from '@/hooks/useSettings';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import type { LibraryItem } from '@/services/library/LibraryIndex';

const LIBRARY_STORES = ['libraryEntries', 'playbackProgress'] as const;

/** The whole library, in the chosen sort order. */
export function useLibraryItems(): readonly LibraryItem[] {
    const { library } = useServices();
    const sort = useDeviceSetting('librarySort');
    return useStoreSelection(LIBRARY_STORES, () => library.getItems(sort));
}
