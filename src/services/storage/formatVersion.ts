import type { KeyValueStore } from '@/platform/storage';

const FORMAT_VERSION_KEY = 'formatVersion';
const STORAGE_FORMAT_VERSION = 1;

/** The stored rows come from a newer release, and writing to them could lose data. */
export class StorageVersionError extends Error {
    constructor(storedVersion: string) {
        super(
            `Storage format is not supported: storedVersion=${storedVersion}, supportedVersion=${STORAGE_FORMAT_VERSION}`,
        );
        this.name = 'StorageVersionError';
    }
}

/** Stamps empty storage with the current version. A format change adds its migration here. */
export async function ensureFormatVersion(keyValueStore: KeyValueStore): Promise<void> {
    const [storedVersion] = await keyValueStore.getMany([FORMAT_VERSION_KEY]);
    if (!storedVersion) {
        await keyValueStore.setMany([[FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION)]]);
    } else if (Number(storedVersion) > STORAGE_FORMAT_VERSION) {
        throw new StorageVersionError(storedVersion);
    }
}
