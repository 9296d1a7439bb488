import { randomUUID } from 'node:crypto';
import { startSyncBackend, type SyncBackend } from '@dev/sync/startSyncBackend';
import type { Page } from '@playwright/test';
import { test as baseTest } from './fixtures';

const BACKEND_START_TIMEOUT_MS = 120_000;

/** Adds the real sync server, which the tests of one worker share, and points the app at it. */
export const test = baseTest.extend<{ email: string; secondPage: Page }, { backend: SyncBackend }>({
    backend: [
        async ({ browserName: _browserName }, use) => {
            const backend = await startSyncBackend({ isTemporary: true });
            await use(backend);
            await backend.close();
        },
        { scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
    ],
    appConfig: ({ appConfig, backend }, use) => use({ ...appConfig, syncServerUrl: backend.url }),
    email: ({ browserName: _browserName }, use) => use(`${randomUUID()}@example.com`),
    /** Another device: a browser context with its own storage. */
    secondPage: async ({ browser, baseURL }, use) => {
        const context = await browser.newContext({ baseURL });
        await use(await context.newPage());
        await context.close();
    },
});
