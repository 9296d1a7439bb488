import type { Stores } from '@/stores/createStores';
import { PREFERENCES_ID } from '@/stores/selectors';
import type { SyncedRecord } from '@/types/records';
import { DELETABLE_RECORD_TYPES, getSyncedStore, RECORD_TYPES } from './syncedStores';

const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Returns the records that it removed. */
function removeRecords(
    stores: Stores,
    shouldRemove: (record: SyncedRecord<unknown>) => boolean,
): SyncedRecord<unknown>[] {
    return DELETABLE_RECORD_TYPES.flatMap((type) => {
        const store = getSyncedStore(stores, type);
        const records = store.getAll().filter(shouldRemove);
        store.removeMany(records.map(({ id }) => id));
        return records;
    });
}

/** Queues every record for a backup that may lack it, except preferences that were never edited. */
export function markRecordsPending(stores: Stores): void {
    for (const type of RECORD_TYPES) {
        const store = getSyncedStore(stores, type);
        store.putMany(
            store
                .getAll()
                .filter((record) => !record.isPending && Date.parse(record.updatedAt) > 0)
                .map((record) => ({ ...record, isPending: true })),
        );
    }
}

export function removeTombstones(stores: Stores): void {
    removeRecords(stores, (record) => record.data === null);
}

/** Keeps the preferences' values, as never edited, so that a backup's preferences replace them. */
export function removeAllRecords(stores: Stores): void {
    removeRecords(stores, () => true);
    stores.preferences.update(PREFERENCES_ID, {
        updatedAt: new Date(0).toISOString(),
        isPending: false,
    });
}

/** Bounds the tombstones by age. A signed-in device keeps those that it has yet to push. */
export function removeExpiredTombstones(stores: Stores, nowMs: number): void {
    const { userId, serverClockOffsetMs } = stores.syncMeta.getState();
    const expiryTime = nowMs + serverClockOffsetMs - TOMBSTONE_RETENTION_MS;
    const removedTombstones = removeRecords(
        stores,
        ({ data, isPending, updatedAt }) =>
            data === null && !(isPending && userId !== null) && Date.parse(updatedAt) < expiryTime,
    );
    // The backup still holds a record whose deletion was never pushed, so it is pulled again.
    if (removedTombstones.some(({ isPending }) => isPending)) {
        stores.syncMeta.setState({ cursor: null });
    }
}

/** A quarantined row took records with it, and only a full pull brings them back. */
export function resetCursorAfterQuarantine({ storageStatus, syncMeta }: Stores): void {
    const { quarantinedRowCount } = storageStatus.getState();
    if (quarantinedRowCount > syncMeta.getState().quarantinedRowCount) {
        syncMeta.setState({ cursor: null, quarantinedRowCount });
    }
}
