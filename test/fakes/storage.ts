import type { KeyValueStore, SecureStore } from '@/platform/storage';

export class FakeKeyValueStore implements KeyValueStore {
    readonly rows = new Map<string, string>();
    /** Runs before each row is written or removed (`value` null). Throw to fail the write. */
    beforeWrite: (key: string, value: string | null) => void = () => undefined;

    async getAllKeys(): Promise<string[]> {
        return [...this.rows.keys()];
    }

    async getMany(keys: readonly string[]): Promise<(string | null)[]> {
        return keys.map((key) => this.rows.get(key) ?? null);
    }

    async setMany(rows: readonly [string, string][]): Promise<void> {
        for (const [key, value] of rows) {
            this.beforeWrite(key, value);
            this.rows.set(key, value);
        }
    }

    async removeMany(keys: readonly string[]): Promise<void> {
        for (const key of keys) {
            this.beforeWrite(key, null);
            this.rows.delete(key);
        }
    }
}

export class FakeSecureStore implements SecureStore {
    readonly values = new Map<string, string>();

    async get(key: string): Promise<string | null> {
        return this.values.get(key) ?? null;
    }

    async set(key: string, value: string): Promise<void> {
        if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key: key=${key}`);
        this.values.set(key, value);
    }

    async remove(key: string): Promise<void> {
        this.values.delete(key);
    }
}
