import { createStore, type StoreApi } from 'zustand/vanilla';

export interface CodeRequest {
    email: string;
    /** Epoch milliseconds. */
    requestedAt: number;
}

/** The sync state that lasts for one launch. */
export interface SyncActivity {
    isSyncing: boolean;
    /** True from a failed sync until one succeeds. */
    hasFailed: boolean;
    /** Edits that the server has not acknowledged, without the refused ones. */
    pendingCount: number;
    /** Edits that the server refused. They stay on the device. */
    refusedCount: number;
    /** True once a pulled record has failed validation and was not stored. */
    hasUnreadableRecords: boolean;
    /** The sign-in code that was last requested. */
    codeRequest: CodeRequest | null;
}

export function createSyncActivityStore(): StoreApi<SyncActivity> {
    return createStore<SyncActivity>(() => ({
        isSyncing: false,
        hasFailed: false,
        pendingCount: 0,
        refusedCount: 0,
        hasUnreadableRecords: false,
        codeRequest: null,
    }));
}
