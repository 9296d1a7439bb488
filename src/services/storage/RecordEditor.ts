import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/platform/clock';
import type { SyncedStore } from '@/stores/createStores';
import { isLive } from '@/stores/selectors';
import type { SyncMeta } from '@/stores/syncMetaStore';

/** Applies a user's edits to synced records, stamping each for last-writer-wins merging. */
export class RecordEditor {
    constructor(
        private readonly clock: Clock,
        private readonly syncMeta: StoreApi<SyncMeta>,
    ) {}

    saveRecord<Data>(store: SyncedStore<Data>, id: string, data: Data): void {
        this.saveRecords(store, [{ id, data }]);
    }

    saveRecords<Data>(
        store: SyncedStore<Data>,
        edits: readonly { id: string; data: Data | null }[],
    ): void {
        const now = new Date(this.clock.now() + this.syncMeta.getState().serverClockOffsetMs);
        const nowTimestamp = now.toISOString();
        store.putMany(
            edits.map(({ id, data }) => {
                const previous = store.get(id);
                const previousMs = previous ? Date.parse(previous.updatedAt) : -1;
                // An edit must win over the version that it replaces, even on a slow clock.
                const updatedAt =
                    previousMs < now.getTime()
                        ? nowTimestamp
                        : new Date(previousMs + 1).toISOString();
                return { id, updatedAt, isPending: true, data };
            }),
        );
    }

    /** Replaces each live record among `ids` with a tombstone. */
    deleteRecords<Data>(store: SyncedStore<Data>, ids: readonly string[]): void {
        this.saveRecords(
            store,
            ids.filter((id) => isLive(store.get(id))).map((id) => ({ id, data: null })),
        );
    }
}
