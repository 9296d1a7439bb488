import { isEqual } from 'es-toolkit';
import type { Stores } from '@/stores/createStores';
import { isLive } from '@/stores/selectors';
import type { SyncedRecord } from '@/types/records';
import { DELETABLE_RECORD_TYPES, getSyncedStore, RECORD_TYPES } from './syncedStores';
import { getRecordKey, type WireRecord } from './wireRecords';

function isPendingAndNewer(local: SyncedRecord<unknown> | undefined, updatedAt: string): boolean {
    return local?.isPending === true && Date.parse(local.updatedAt) > Date.parse(updatedAt);
}

/** Stores each of the server's records, unless the local one is pending and newer. */
export function mergeServerRecords(stores: Stores, records: readonly WireRecord[]): void {
    for (const type of RECORD_TYPES) {
        const store = getSyncedStore(stores, type);
        store.putMany(
            records
                .filter((record) => record.type === type)
                .map(({ id, updatedAt, data }) => ({ id, updatedAt, isPending: false, data }))
                .filter((record) => {
                    const local = store.get(record.id);
                    // A device pulls back what it pushed. Storing that again would re-render it.
                    return !isPendingAndNewer(local, record.updatedAt) && !isEqual(local, record);
                }),
        );
    }
}

/** Clears the pending flag of each pushed record that was not edited during the push. */
export function acknowledgeRecords(stores: Stores, pushedRecords: readonly WireRecord[]): void {
    for (const type of RECORD_TYPES) {
        const store = getSyncedStore(stores, type);
        store.putMany(
            pushedRecords.flatMap((pushed) => {
                const local = pushed.type === type ? store.get(pushed.id) : undefined;
                return local?.updatedAt === pushed.updatedAt ? { ...local, isPending: false } : [];
            }),
        );
    }
}

/** Deletes the acknowledged records that a full pull lacks: their tombstones were purged. */
export function deleteAbsentRecords(stores: Stores, pulledKeys: ReadonlySet<string>): void {
    for (const type of DELETABLE_RECORD_TYPES) {
        const store = getSyncedStore(stores, type);
        store.putMany(
            store
                .getAll()
                .filter((record) => isLive(record) && !record.isPending)
                .filter(({ id }) => !pulledKeys.has(getRecordKey(type, id)))
                .map((record) => ({ ...record, data: null })),
        );
    }
}
