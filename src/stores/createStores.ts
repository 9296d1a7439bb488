import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkState } from '@/platform/device';
import type { DeviceSettings } from '@/types/deviceSettings';
import type { Download } from '@/types/download';
import type {
    AccountData,
    LibraryEntryData,
    PlaylistData,
    PlaylistItemData,
    Preferences,
    SyncedRecord,
} from '@/types/records';
import type { AccountRemoval, Connection } from '@/types/source';
import type { PlaybackProgress } from '@/types/video';
import { RecordStore } from './RecordStore';
import { createSyncMetaStore, type SyncMeta } from './syncMetaStore';

export type SyncedStore<Data> = RecordStore<SyncedRecord<Data>>;

export interface StorageStatus {
    /** True from a failed write until its retry succeeds. */
    isWriteFailing: boolean;
    /** Rows that could not be read, at this launch or an earlier one. */
    quarantinedRowCount: number;
}

/** The state of one app instance. `network` and `storageStatus` are not persisted. */
export interface Stores {
    accounts: SyncedStore<AccountData>;
    libraryEntries: SyncedStore<LibraryEntryData>;
    playlists: SyncedStore<PlaylistData>;
    playlistItems: SyncedStore<PlaylistItemData>;
    preferences: SyncedStore<Preferences>;
    connections: RecordStore<Connection>;
    accountRemovals: RecordStore<AccountRemoval>;
    playbackProgress: RecordStore<PlaybackProgress>;
    downloads: RecordStore<Download>;
    deviceSettings: StoreApi<DeviceSettings>;
    syncMeta: StoreApi<SyncMeta>;
    network: StoreApi<NetworkState>;
    storageStatus: StoreApi<StorageStatus>;
}

const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
    hasCompletedOnboarding: false,
    acknowledgedQuarantinedRowCount: 0,
    localAccountId: null,
    appearance: 'system',
    librarySort: 'addedAt',
    isBackgroundAudioEnabled: false,
    subtitleSize: 'medium',
    areSubtitlesEnabled: true,
    subtitleLanguage: null,
    subtitleEncoding: null,
};

export function createStores(networkState: NetworkState): Stores {
    return {
        accounts: new RecordStore(),
        libraryEntries: new RecordStore(),
        playlists: new RecordStore(),
        playlistItems: new RecordStore(),
        preferences: new RecordStore(),
        connections: new RecordStore(),
        accountRemovals: new RecordStore(),
        playbackProgress: new RecordStore(),
        downloads: new RecordStore(),
        deviceSettings: createStore(() => DEFAULT_DEVICE_SETTINGS),
        syncMeta: createSyncMetaStore(),
        network: createStore(() => networkState),
        storageStatus: createStore<StorageStatus>(() => ({
            isWriteFailing: false,
            quarantinedRowCount: 0,
        })),
    };
}
