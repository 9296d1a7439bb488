import { useCallback, useSyncExternalStore } from 'react';
import type { Stores } from '@/stores/createStores';
import { useServices } from './useServices';

/**
 * Re-renders when the result of `select` changes after a change in one of `storeNames`.
 * `storeNames` must be a module constant, and `select` must return a primitive or a stored object.
 */
export function useStoreSelection<Selection>(
    storeNames: readonly (keyof Stores)[],
    select: (stores: Stores) => Selection,
): Selection {
    const { stores } = useServices();
    const subscribe = useCallback(
        (listener: () => void) => {
            const unsubscribers = storeNames.map((name) => stores[name].subscribe(listener));
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        },
        [stores, storeNames],
    );
    return useSyncExternalStore(subscribe, () => select(stores));
}
