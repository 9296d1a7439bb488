import { openApp, openPreparedApp, openTab, simulateDevice } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import { getButtonByPrefix } from '@test/e2e/support/locators';
import {
    chooseMenuAction,
    openDirectory,
    openWebDavApp,
    pickProvider,
    saveWebDavAccount,
    WEBDAV_ROOT_PATH,
} from '@test/e2e/support/sources';
import { captureScreen } from './support/capture';

const LONG_NAME = 'Recordings from the summer festival, second stage, all cameras';

test('folders, menus and offline', async ({ page, servers, files }) => {
    const modifiedAt = '2026-08-14T10:00:00.000Z';
    files.putFile({ path: `Trips/${LONG_NAME}/Notes/a.txt`, content: Buffer.of(0), modifiedAt });
    await openWebDavApp(page, servers);
    await openDirectory(page, 'Trips');
    await getButtonByPrefix(page, 'Summit.mp4').waitFor();
    await captureScreen(page, 'folder');
    await page.getByRole('button', { name: 'Folder options' }).click();
    await captureScreen(page, 'menu');
    await getButtonByPrefix(page, 'Select videos').click();
    await page.getByRole('checkbox', { name: /^Summit/ }).click();
    await captureScreen(page, 'selection');
    await page.reload();
    await openDirectory(page, LONG_NAME);
    await openDirectory(page, 'Notes');
    await page.getByText('No videos here').waitFor();
    await captureScreen(page, 'empty');
    await page.getByRole('link', { name: 'Trips' }).click();
    await simulateDevice(page, { network: 'offline' });
    await captureScreen(page, 'offline');
    await openDirectory(page, 'Morocco');
    await captureScreen(page, 'offline-uncached');
});

test('loading and failures', async ({ page, servers }) => {
    await openWebDavApp(page, servers);
    await getButtonByPrefix(page, 'Trips, folder').waitFor();
    servers.webdav.setInterceptor(() => undefined);
    await openDirectory(page, 'Family');
    await captureScreen(page, 'loading');
    await page.clock.setSystemTime(Date.now() + 3 * 24 * 3_600_000);
    await page.goto(WEBDAV_ROOT_PATH);
    await page.getByText(/may be out of date/).waitFor();
    await captureScreen(page, 'stale');
    servers.webdav.setInterceptor((_request, response) => void response.sendStatus(500));
    await page.reload();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, 'failed-cached');
    await openDirectory(page, 'Trips');
    await page.getByText('Can’t open this folder').waitFor();
    await captureScreen(page, 'failed');
    servers.webdav.setInterceptor(null);
    servers.webdav.setPassword('changed');
    await page.getByRole('button', { name: 'Retry' }).click();
    await page.getByRole('button', { name: 'Reconnect' }).waitFor();
    await captureScreen(page, 'reconnect');
    await page.getByRole('button', { name: 'Back' }).click();
    await captureScreen(page, 'reconnect-cached');
});

test('scans', async ({ page, servers, files }) => {
    await openWebDavApp(page, servers);
    servers.webdav.setInterceptor((request, _response, next) => {
        if (!request.path.includes('Morocco')) next();
    });
    await chooseMenuAction(page, 'Folder options', 'Add folder to library');
    await page.getByText('18 videos · 4 folders').last().waitFor();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await captureScreen(page, 'scan-running');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await captureScreen(page, 'scan-stopped');
    servers.webdav.setInterceptor(null);
    files.removeFile('Trips/Summit.mp4');
    files.removeFile('Family/Festival night.mp4');
    await chooseMenuAction(page, 'Folder options', 'Add folder to library');
    await page.getByRole('button', { name: 'Review' }).waitFor();
    await captureScreen(page, 'scan-missing');
    await page.getByRole('button', { name: 'Review' }).click();
    await captureScreen(page, 'scan-review');
    await page.getByRole('button', { name: 'Remove' }).click();
    await chooseMenuAction(page, 'Folder options', 'Download folder');
    await page.getByRole('button', { name: 'Download', exact: true }).waitFor();
    await captureScreen(page, 'scan-download');
});

test('this phone', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Sources');
    await pickProvider(page, 'This phone');
    await getButtonByPrefix(page, 'Trips, folder').waitFor();
    await captureScreen(page, 'local');
    await simulateDevice(page, { mediaPermission: 'limited' });
    await page.reload();
    await page.getByRole('button', { name: 'Select more' }).waitFor();
    await captureScreen(page, 'local-limited');
});

test('Arabic', async ({ page, servers }) => {
    await openPreparedApp(
        page,
        async (app) => {
            await saveWebDavAccount(app, servers);
            app.settings.updatePreferences({ language: 'ar' });
        },
        '/sources',
    );
    await getButtonByPrefix(page, 'Home NAS').waitFor();
    await captureScreen(page, 'arabic-sources', { schemes: ['light'] });
    await getButtonByPrefix(page, 'Home NAS').click();
    await page.getByText('Trips').click();
    await page.getByText('Summit.mp4').waitFor();
    await captureScreen(page, 'arabic-folder', { schemes: ['light'] });
});
