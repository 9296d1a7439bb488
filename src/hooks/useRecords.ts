import { useSyncExternalStore } from 'react';
import type { Identified, RecordStore } from '@/stores/RecordStore';

/** Re-renders when any record of `store` changes. */
export function useRecords<Item extends Identified>(store: RecordStore<Item>): readonly Item[] {
    return useSyncExternalStore(store.subscribe, store.getAll);
}

/** Re-renders only when the record with `id` changes. */
export function useRecord<Item extends Identified>(
    store: RecordStore<Item>,
    id: string,
): Item | undefined {
    return useSyncExternalStore(store.subscribe, () => store.get(id));
}
