import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncMeta {
    /** Null while signed out. */
    userId: string | null;
    /** The server's clock minus the device's. */
    serverClockOffsetMs: number;
}

export function createSyncMetaStore(): StoreApi<SyncMeta> {
    return createStore<SyncMeta>(() => ({ userId: null, serverClockOffsetMs: 0 }));
}
