import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import type { Platform } from '@/platform';
import type { SecureStore } from '@/platform/storage';

const INSTALLATION_ID_KEY = 'installationId';
/** The secure store cannot list its keys, so this entry does. */
const KEY_INDEX_KEY = 'keyIndex';

export function getCredentialKey(accountId: string): string {
    return `cred.${accountId}`;
}

/** JSON values in the secure store: account credentials and the sync session token. */
export class SecretVault {
    private readonly runExclusively = pLimit(1);
    /** Every request needs a secret, and a keychain read would delay each one. */
    private readonly cachedTextsByKey = new Map<string, string>();

    private constructor(private readonly secureStore: SecureStore) {}

    /** The iOS keychain outlives an uninstall, so another installation's secrets are deleted. */
    static async open({ secureStore, keyValueStore }: Platform): Promise<SecretVault> {
        const vault = new SecretVault(secureStore);
        let [installationId] = await keyValueStore.getMany([INSTALLATION_ID_KEY]);
        if (!installationId) {
            installationId = createUuid();
            await keyValueStore.setMany([[INSTALLATION_ID_KEY, installationId]]);
        }
        if ((await secureStore.get(INSTALLATION_ID_KEY)) !== installationId) {
            for (const key of await vault.listKeys()) await vault.removeSecret(key);
            await secureStore.set(INSTALLATION_ID_KEY, installationId);
        }
        return vault;
    }

    async readSecret<Secret>(key: string): Promise<Secret | null> {
        const text = this.cachedTextsByKey.get(key) ?? (await this.loadText(key));
        return text === null ? null : (JSON.parse(text) as Secret);
    }

    writeSecret(key: string, secret: unknown): Promise<void> {
        return this.runExclusively(async () => {
            const keys = await this.listKeys();
            if (!keys.includes(key)) await this.writeKeyIndex([...keys, key]);
            this.cachedTextsByKey.delete(key);
            await this.secureStore.set(key, JSON.stringify(secret));
        });
    }

    removeSecret(key: string): Promise<void> {
        return this.runExclusively(async () => {
            this.cachedTextsByKey.delete(key);
            await this.secureStore.remove(key);
            await this.writeKeyIndex((await this.listKeys()).filter((listed) => listed !== key));
        });
    }

    async listKeys(): Promise<string[]> {
        return JSON.parse((await this.secureStore.get(KEY_INDEX_KEY)) ?? '[]') as string[];
    }

    /** Exclusive, so that a slow read cannot cache a secret that was replaced or removed since. */
    private loadText(key: string): Promise<string | null> {
        return this.runExclusively(async () => {
            const text = this.cachedTextsByKey.get(key) ?? (await this.secureStore.get(key));
            if (text !== null) this.cachedTextsByKey.set(key, text);
            return text;
        });
    }

    private writeKeyIndex(keys: string[]): Promise<void> {
        return this.secureStore.set(KEY_INDEX_KEY, JSON.stringify(keys));
    }
}
