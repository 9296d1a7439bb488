import type { StandIns } from '@dev/servers/startStandIns';
import type { Page } from '@playwright/test';
import { openApp, openPreparedApp, openTab, simulateDevice } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import { getButtonByPrefix } from '@test/e2e/support/locators';
import {
    chooseMenuAction,
    pickProvider,
    saveWebDavAccount,
    WEBDAV_ACCOUNT_ID,
} from '@test/e2e/support/sources';
import { swipeRow } from '@test/e2e/support/touch';
import type { Services } from '@/services/createServices';
import { connectLocalSource } from '@/services/sources/local/connectLocalSource';
import { captureScreen } from './support/capture';

async function addAccounts(app: Services, servers: StandIns) {
    const { sources, stores, editor } = app;
    await sources.saveConnection('drive', 'My Drive', {
        config: { provider: 'gdrive', userName: 'viewer@example.com' },
        credentials: {},
    });
    await saveWebDavAccount(app, servers);
    await app.scans.startScan({ accountId: WEBDAV_ACCOUNT_ID, breadcrumbs: [] }, 'library');
    app.playlists.addVideos(
        app.playlists.createPlaylist('Trips'),
        app.library.getAccountVideos(WEBDAV_ACCOUNT_ID).slice(0, 3),
    );
    await sources.saveConnection('dropbox', 'Dropbox', {
        config: { provider: 'dropbox' },
        credentials: {},
    });
    stores.connections.update('dropbox', { status: 'reauth' });
    const { secretKey, ...address } = servers.s3.login;
    await sources.saveConnection('s3', 'Archive of family videos from 1998 to 2014', {
        config: { ...address, provider: 's3', preset: 'backblaze', prefix: '', pathStyle: true },
        credentials: { secretKey },
    });
    stores.connections.update('s3', { status: 'unreachable' });
    editor.saveRecord(stores.accounts, 'onedrive', { provider: 'onedrive', label: 'OneDrive' });
    await connectLocalSource(app, 'This phone');
    editor.saveRecord(stores.accounts, 'old-phone', { provider: 'local', label: 'Old phone' });
}

async function openSources(
    page: Page,
    servers: StandIns,
    adjustState?: (app: Services) => Promise<void>,
) {
    await openPreparedApp(
        page,
        async (app) => {
            await addAccounts(app, servers);
            await adjustState?.(app);
        },
        '/sources',
    );
    await page.getByText('My Drive').waitFor();
}

test('without sources', async ({ page, appConfig }) => {
    appConfig.oauth = { ...appConfig.oauth, yandex: undefined };
    await openApp(page);
    await openTab(page, 'Sources');
    await captureScreen(page, 'empty');
    await page.getByRole('button', { name: 'Add source' }).click();
    await captureScreen(page, 'picker');
    await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });
    await simulateDevice(page, { mediaPermission: 'denied' });
    await pickProvider(page, 'This phone');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await captureScreen(page, 'permission-denied');
});

test('with every status', async ({ page, servers }) => {
    await openSources(page, servers);
    await captureScreen(page, 'list');
    await page.getByRole('button', { name: 'Options for Home NAS' }).click();
    await captureScreen(page, 'menu');
    await page.getByRole('button', { name: 'Rename' }).click();
    await captureScreen(page, 'rename');
    await page.getByRole('button', { name: 'Save' }).click();
    await chooseMenuAction(page, 'Options for Home NAS', 'Remove');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await captureScreen(page, 'remove');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('alertdialog').waitFor({ state: 'detached' });
    await simulateDevice(page, { network: 'offline' });
    await page.getByText(/^You’re offline. You can/).waitFor();
    await captureScreen(page, 'offline');
});

test('with a swiped row', async ({ page, servers }) => {
    await openSources(page, servers);
    await swipeRow(page, getButtonByPrefix(page, 'Home NAS'));
    await page.getByText('Edit', { exact: true }).first().hover();
    await captureScreen(page, 'swiped');
});

test('removal while signed in', async ({ page, servers }) => {
    await openSources(page, servers, async (app) => {
        await app.secrets.writeSecret('sync.token', 'token');
        app.stores.syncMeta.setState({ userId: 'user' });
    });
    await chooseMenuAction(page, 'Options for Home NAS', 'Remove');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await captureScreen(page, 'remove-signed-in');
});
