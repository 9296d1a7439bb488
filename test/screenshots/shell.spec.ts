import type { Page } from '@playwright/test';
import { openPreparedApp, openTab } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import { captureScreen } from './support/capture';

/** Launches the app with one stored row replaced. */
function openAppWithRow(page: Page, key: string, text: string): Promise<void> {
    return openPreparedApp(page, (app) => app.platform.keyValueStore.rows.set(key, text));
}

/** Makes every later call of an IndexedDB method throw, in this document and after a reload. */
async function breakStorage(page: Page, methodName: 'get' | 'put'): Promise<void> {
    await page.addInitScript((name) => {
        IDBObjectStore.prototype[name] = () => {
            throw new Error(`Simulated storage failure: method=${name}`);
        };
    }, methodName);
    await page.reload();
}

test('unreadable rows', async ({ page }) => {
    await openAppWithRow(page, 'records/playlists/0', '{');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'storage-quarantined');
});

test('failing writes', async ({ page }) => {
    await openPreparedApp(page, () => undefined);
    await breakStorage(page, 'put');
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Auto-play next' }).click();
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'storage-write-failing');
});

test('failed launch', async ({ page }) => {
    await openPreparedApp(page, () => undefined);
    await breakStorage(page, 'get');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, 'launch-failed');
});

test('storage from a newer release', async ({ page }) => {
    await openAppWithRow(page, 'formatVersion', '999');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, 'launch-newer-storage');
});

test('crash', async ({ page }) => {
    await openPreparedApp(page, () => undefined);
    await page.getByRole('tab', { name: 'Library' }).waitFor();
    // Settings calls this method while it renders its section titles.
    await page.evaluate(() => {
        // eslint-disable-next-line no-extend-native -- It injects the failure.
        String.prototype.toLocaleUpperCase = () => {
            throw new Error('Simulated render failure');
        };
    });
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, 'crash');
});
