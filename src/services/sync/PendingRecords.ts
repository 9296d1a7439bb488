import type { StoreApi } from 'zustand/vanilla';
import type { Stores } from '@/stores/createStores';
import type { SyncActivity } from '@/stores/syncActivityStore';
import type { SyncedRecord } from '@/types/records';
import { getSyncedStore, RECORD_TYPES } from './syncedStores';
import type { RecordType } from './wireRecords';

type LocalRecord = SyncedRecord<unknown>;

/**
 * The push queue: an index of the records whose `isPending` is set, updated from each change, so
 * an edit costs the same at any record count.
 */
export class PendingRecords {
    private readonly queues = RECORD_TYPES.map((type) => ({
        type,
        pendingById: new Map<string, LocalRecord>(),
        refusedIds: new Set<string>(),
    }));

    constructor(
        private readonly stores: Stores,
        private readonly activity: StoreApi<SyncActivity>,
    ) {}

    /** Calls `onEdit` when a record becomes pending. Returns a function that ends the tracking. */
    trackChanges(onEdit: () => void): () => void {
        const unsubscribers = this.queues.map(({ type, pendingById, refusedIds }) => {
            const store = getSyncedStore(this.stores, type);
            for (const record of store.getAll()) {
                if (record.isPending) pendingById.set(record.id, record);
            }
            return store.subscribe((changedIds) => {
                for (const id of changedIds) {
                    const record = store.get(id);
                    refusedIds.delete(id);
                    if (record?.isPending) pendingById.set(id, record);
                    else pendingById.delete(id);
                }
                this.publishCounts();
                if (changedIds.some((id) => pendingById.has(id))) onEdit();
            });
        });
        this.publishCounts();
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }

    /** Returns the records to push, by type, in push order. */
    listRecords(): { type: RecordType; records: LocalRecord[] }[] {
        return this.queues.map(({ type, pendingById, refusedIds }) => ({
            type,
            records: Array.from(pendingById.values()).filter(({ id }) => !refusedIds.has(id)),
        }));
    }

    /** Leaves this version of the record out of the queue until `retryRefused` or a relaunch. */
    markRefused(version: { type: RecordType; id: string; updatedAt: string }): void {
        const queue = this.queues.find(({ type }) => type === version.type);
        if (queue?.pendingById.get(version.id)?.updatedAt !== version.updatedAt) return;
        queue.refusedIds.add(version.id);
        this.publishCounts();
    }

    retryRefused(): void {
        for (const { refusedIds } of this.queues) refusedIds.clear();
        this.publishCounts();
    }

    private publishCounts(): void {
        let pendingCount = 0;
        let refusedCount = 0;
        for (const { pendingById, refusedIds } of this.queues) {
            pendingCount += pendingById.size - refusedIds.size;
            refusedCount += refusedIds.size;
        }
        this.activity.setState({ pendingCount, refusedCount });
    }
}
