import type { AxiosInstance } from 'axios';
import { shallow } from 'zustand/vanilla/shallow';
import type { Platform } from '@/platform';
import { createStores, type Stores } from '@/stores/createStores';
import type { AppConfig } from '@/types/appConfig';
import { createHttpClient } from './http/createHttpClient';
import { openStorage } from './storage/openStorage';
import { RecordEditor } from './storage/RecordEditor';
import { SecretVault } from './storage/SecretVault';
import type { WriteQueue } from './storage/WriteQueue';

/** What every feature service builds on. */
export interface CoreServices {
    platform: Platform;
    appConfig: AppConfig;
    stores: Stores;
    writeQueue: WriteQueue;
    editor: RecordEditor;
    secrets: SecretVault;
    http: AxiosInstance;
}

export async function createCoreServices(
    platform: Platform,
    appConfig: AppConfig,
): Promise<CoreServices> {
    const stores = createStores(await platform.network.getState());
    return {
        platform,
        appConfig,
        stores,
        writeQueue: await openStorage(platform, stores),
        editor: new RecordEditor(platform.clock, stores.syncMeta),
        secrets: await SecretVault.open(platform),
        http: createHttpClient(platform.fetch),
    };
}

/** Mirrors the network state into its store. Returns a function that ends the subscription. */
export function trackNetworkState({ platform, stores }: CoreServices): () => void {
    return platform.network.subscribe((state) => {
        if (!shallow(state, stores.network.getState())) stores.network.setState(state);
    });
}
