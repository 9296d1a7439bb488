import * as idb from 'idb-keyval';
import type { KeyValueStore, SecureStore } from '@/platform/storage';

/** IndexedDB, because a large library exceeds the quota of localStorage. */
export function createBrowserKeyValueStore(): KeyValueStore {
    const table = idb.createStore('reelcove-rows', 'rows');
    return {
        getAllKeys: () => idb.keys<string>(table),
        getMany: async (keys) =>
            (await idb.getMany<string | undefined>([...keys], table)).map((value) => value ?? null),
        setMany: (rows) => idb.setMany([...rows], table),
        removeMany: (keys) => idb.delMany([...keys], table),
    };
}

/** Not encrypted: a browser has no keychain. */
export function createBrowserSecureStore(): SecureStore {
    const table = idb.createStore('reelcove-secrets', 'secrets');
    return {
        get: async (key) => (await idb.get<string>(key, table)) ?? null,
        set: (key, value) => idb.set(key, value, table),
        remove: (key) => idb.del(key, table),
    };
}
