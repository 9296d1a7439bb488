import type { Stores, SyncedStore } from '@/stores/createStores';
import type { RecordType } from './wireRecords';

/** In push order: a record follows the records that it refers to. */
const STORE_NAMES_BY_TYPE = {
    preferences: 'preferences',
    sourceAccount: 'accounts',
    playlist: 'playlists',
    playlistItem: 'playlistItems',
    libraryEntry: 'libraryEntries',
} as const satisfies Record<RecordType, keyof Stores>;

export const RECORD_TYPES = Object.keys(STORE_NAMES_BY_TYPE) as RecordType[];

/** The preferences record always exists, so it is never deleted. */
export const DELETABLE_RECORD_TYPES = RECORD_TYPES.filter((type) => type !== 'preferences');

/** Merging does not depend on the data's type, which `wireRecords.ts` checks. */
export function getSyncedStore(stores: Stores, type: RecordType): SyncedStore<unknown> {
    return stores[STORE_NAMES_BY_TYPE[type]];
}
