import { createStore, type StoreApi } from 'zustand/vanilla';

/** The persisted sync state. The session token is in the secure store. */
export interface SyncMeta {
    /** Null while signed out. */
    userId: string | null;
    /** The user whom the device's records belong to. It outlives a sign-out. */
    lastUserId: string | null;
    displayName: string | null;
    email: string | null;
    /** True from a session's end that the user did not ask for until the next sign-in. */
    hasSessionExpired: boolean;
    backupId: string | null;
    /** True from the deletion of the backup, on any device, until the user starts a new one. */
    isBackupDeleted: boolean;
    /** Opaque and fixed-width, so two cursors compare as strings. Null before the first pull. */
    cursor: string | null;
    /** On the device's clock. */
    lastSyncedAt: string | null;
    /** The server's clock minus the device's. */
    serverClockOffsetMs: number;
    /** The value of `StorageStatus.quarantinedRowCount` that `cursor` accounts for. */
    quarantinedRowCount: number;
}

/** The state of a device that has not synced with the user's current backup. */
export const NO_BACKUP_META = {
    backupId: null,
    isBackupDeleted: false,
    cursor: null,
    lastSyncedAt: null,
} satisfies Partial<SyncMeta>;

export function createSyncMetaStore(): StoreApi<SyncMeta> {
    return createStore<SyncMeta>(() => ({
        ...NO_BACKUP_META,
        userId: null,
        lastUserId: null,
        displayName: null,
        email: null,
        hasSessionExpired: false,
        serverClockOffsetMs: 0,
        quarantinedRowCount: 0,
    }));
}
