import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '@/platform';
import type { KeyValueStore } from '@/platform/storage';
import type { Stores } from '@/stores/createStores';
import type { Identified, RecordStore } from '@/stores/RecordStore';
import { parseJson } from '@/utils/json';
import { ensureFormatVersion } from './formatVersion';
import { RecordPages } from './RecordPages';
import { WriteQueue } from './WriteQueue';

/** Records per row. Stores that change every few seconds have small pages. */
const PAGE_SIZES = {
    accounts: 50,
    libraryEntries: 100,
    playlists: 50,
    playlistItems: 50,
    preferences: 1,
    connections: 10,
    accountRemovals: 10,
    playbackProgress: 10,
    downloads: 10,
} as const;

const DOCUMENT_NAMES = ['deviceSettings', 'syncMeta'] as const;
const QUARANTINE_PREFIX = 'quarantine/';

/** Loads one row's parsed value into its store. Returns false when the value has another shape. */
type RowLoader = (value: unknown) => boolean;

function isObject(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isRecordPage(value: unknown): value is Identified[] {
    return Array.isArray(value) && value.every((record) => typeof record?.id === 'string');
}

/** Loads every persisted store, then writes each later change. */
export async function openStorage(platform: Platform, stores: Stores): Promise<WriteQueue> {
    const { keyValueStore, clock } = platform;
    await ensureFormatVersion(keyValueStore);
    const storedKeys = await keyValueStore.getAllKeys();
    const loadersByKey = new Map<string, RowLoader>();

    const pagedStores = Object.entries(PAGE_SIZES).map(([name, pageSize]) => {
        const keyPrefix = `records/${name}/`;
        const store = stores[name as keyof typeof PAGE_SIZES] as RecordStore<Identified>;
        const pages = new RecordPages(keyPrefix, store, pageSize);
        for (const pageIndex of getPageIndexes(storedKeys, keyPrefix)) {
            loadersByKey.set(`${keyPrefix}${pageIndex}`, (value) => {
                if (!isRecordPage(value)) return false;
                pages.loadPage(pageIndex, value);
                return true;
            });
        }
        return pages;
    });
    const documents = DOCUMENT_NAMES.map((name) => {
        const key = `documents/${name}`;
        const store = stores[name] as StoreApi<object>;
        loadersByKey.set(key, (value) => {
            if (!isObject(value)) return false;
            store.setState(value);
            return true;
        });
        return { key, store };
    });

    const unreadableRows = await loadRows(keyValueStore, loadersByKey);
    await quarantineRows(platform, unreadableRows);
    const earlierRowCount = storedKeys.filter((key) => key.startsWith(QUARANTINE_PREFIX)).length;
    stores.storageStatus.setState({ quarantinedRowCount: earlierRowCount + unreadableRows.length });

    const writeQueue = new WriteQueue(keyValueStore, clock, (isWriteFailing) =>
        stores.storageStatus.setState({ isWriteFailing }),
    );
    for (const pages of pagedStores) pages.persistChanges(writeQueue);
    for (const { key, store } of documents) {
        store.subscribe(() =>
            writeQueue.scheduleWrite(key, () => JSON.stringify(store.getState())),
        );
    }
    return writeQueue;
}

function getPageIndexes(keys: readonly string[], keyPrefix: string): number[] {
    return keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => Number(key.slice(keyPrefix.length)))
        .sort((first, second) => first - second);
}

/** Returns the rows that could not be loaded. */
async function loadRows(
    keyValueStore: KeyValueStore,
    loadersByKey: Map<string, RowLoader>,
): Promise<[key: string, text: string][]> {
    const texts = await keyValueStore.getMany(Array.from(loadersByKey.keys()));
    const unreadableRows: [string, string][] = [];
    Array.from(loadersByKey).forEach(([key, loadRow], index) => {
        const text = texts[index];
        if (typeof text === 'string' && !loadRow(parseJson(text))) unreadableRows.push([key, text]);
    });
    return unreadableRows;
}

/** Copies each row before removing it, so that its key can be reused without destroying it. */
async function quarantineRows(
    { keyValueStore, clock }: Platform,
    rows: [key: string, text: string][],
): Promise<void> {
    if (rows.length === 0) return;
    await keyValueStore.setMany(
        rows.map(([key, text]) => [`${QUARANTINE_PREFIX}${clock.now()}/${key}`, text]),
    );
    await keyValueStore.removeMany(rows.map(([key]) => key));
}
