import type { SimulatedDevice } from '@dev/platform/deviceControls';
import type { Page } from '@playwright/test';
import { createFakePlatform, type FakePlatform } from '@test/fakes/createFakePlatform';
import { systemClock } from '@/platform/clock';
import { createServices, type Services } from '@/services/createServices';

/** Opens a fresh install and completes onboarding. */
export async function openApp(page: Page): Promise<void> {
    await page.goto('/');
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('tab', { name: 'Library' }).waitFor();
}

export async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name }).click();
}

export async function simulateDevice(page: Page, changes: Partial<SimulatedDevice>): Promise<void> {
    await page.evaluate((values) => globalThis.simulateDevice(values), changes);
}

/**
 * Runs `prepareState` on the real services in Node, copies the resulting storage, secrets and
 * files into the browser, and launches the app at `path` with onboarding completed.
 */
export async function openPreparedApp(
    page: Page,
    prepareState: (app: Services & { platform: FakePlatform }) => unknown,
    path = '/',
): Promise<void> {
    const platform = createFakePlatform();
    const appConfig = await (await page.request.get('/app-config.json')).json();
    const app = await createServices({ ...platform, clock: systemClock }, appConfig);
    app.settings.updateDeviceSettings({ hasCompletedOnboarding: true });
    await prepareState({ ...app, platform });
    app.stop();
    await app.writeQueue.flush();

    const toBase64Entries = (files: Map<string, Uint8Array>) =>
        [...files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]);
    await page.goto('/app-config.json');
    await writeTable(page, 'reelcove-rows', 'rows', [...platform.keyValueStore.rows]);
    await writeTable(page, 'reelcove-secrets', 'secrets', [...platform.secureStore.values]);
    for (const name of ['downloads', 'thumbnails'] as const) {
        await writeTable(
            page,
            `reelcove-${name}`,
            'files',
            toBase64Entries(platform.files[name].files),
        );
    }
    await page.goto(path);
}

/** Fills one of the preview's IndexedDB tables. A `files` table receives Base64 as Blobs. */
async function writeTable(
    page: Page,
    databaseName: string,
    tableName: string,
    entries: string[][],
): Promise<void> {
    await page.evaluate(
        ([database, table, entriesJson]) =>
            new Promise((resolve, reject) => {
                const request = indexedDB.open(database);
                request.onerror = reject;
                request.onupgradeneeded = () => request.result.createObjectStore(table);
                request.onsuccess = () => {
                    const transaction = request.result.transaction(table, 'readwrite');
                    const store = transaction.objectStore(table);
                    store.clear();
                    for (const [key, value] of JSON.parse(entriesJson)) {
                        store.put(
                            table === 'files' ? new Blob([Uint8Array.fromBase64(value)]) : value,
                            key,
                        );
                    }
                    transaction.oncomplete = () => resolve(null);
                };
            }),
        [databaseName, tableName, JSON.stringify(entries)] as const,
    );
}
