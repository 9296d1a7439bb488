import type { AccountData, LiveRecord, Preferences, SyncedRecord } from '@/types/records';
import type { Connection, SourceAccount } from '@/types/source';
import type { Stores } from './createStores';

export const PREFERENCES_ID = 'preferences';

export const DEFAULT_PREFERENCES: Preferences = {
    language: 'en',
    wifiOnly: true,
    resume: true,
    autoNext: true,
    defaultRepeat: 'off',
};

export function isLive<Data>(record: SyncedRecord<Data> | undefined): record is LiveRecord<Data> {
    return record !== undefined && record.data !== null;
}

export function getPreferences(stores: Stores): Preferences {
    return stores.preferences.get(PREFERENCES_ID)?.data ?? DEFAULT_PREFERENCES;
}

/** Returns null for an account that is unknown or removed. */
export function toSourceAccount(
    record: SyncedRecord<AccountData> | undefined,
    connection: Connection | undefined,
): SourceAccount | null {
    if (!isLive(record)) return null;
    return {
        id: record.id,
        ...record.data,
        status: connection?.status ?? 'disconnected',
        config: connection?.config ?? null,
    };
}

export function getAccount(stores: Stores, accountId: string): SourceAccount | null {
    return toSourceAccount(stores.accounts.get(accountId), stores.connections.get(accountId));
}

/** Why a video cannot play now, or `available`. */
export type Availability =
    | 'available'
    | 'offline'
    | 'needsConnection'
    | 'needsReauth'
    | 'onAnotherDevice'
    | 'sourceRemoved';

/** Whether the account's files can be requested now. */
export function getSourceAvailability(stores: Stores, accountId: string): Availability {
    const account = getAccount(stores, accountId);
    if (!account) return 'sourceRemoved';
    const isLocal = account.provider === 'local';
    if (isLocal && account.config === null) return 'onAnotherDevice';
    if (account.status === 'disconnected') return 'needsConnection';
    if (account.status === 'reauth') return 'needsReauth';
    return isLocal || stores.network.getState().isConnected ? 'available' : 'offline';
}

export function isDownloaded(stores: Stores, videoId: string): boolean {
    return stores.downloads.get(videoId)?.state === 'done';
}

export function getVideoAvailability(
    stores: Stores,
    video: { id: string; accountId: string },
): Availability {
    return isDownloaded(stores, video.id)
        ? 'available'
        : getSourceAvailability(stores, video.accountId);
}
