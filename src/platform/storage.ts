/** Unencrypted rows. A write is atomic per row, not across rows. */
export interface KeyValueStore {
    getAllKeys(): Promise<readonly string[]>;
    /** Returns one value per key, in the order of `keys`. */
    getMany(keys: readonly string[]): Promise<(string | null)[]>;
    setMany(rows: readonly [key: string, value: string][]): Promise<void>;
    removeMany(keys: readonly string[]): Promise<void>;
}

/** The keychain or keystore. Keys hold only letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}
