import { openApp, openPreparedApp, openTab, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import { getButtonByPrefix } from './support/locators';
import {
    chooseMenuAction,
    openDirectory,
    openWebDavApp,
    pickProvider,
    saveWebDavAccount,
    WEBDAV_ACCOUNT_ID,
} from './support/sources';
import { swipeRow } from './support/touch';

test('adds this phone and plays one of its videos', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Sources');

    await pickProvider(page, 'This phone');
    await openDirectory(page, 'All videos');
    await getButtonByPrefix(page, 'Clip.mp4').click();

    await page.waitForFunction(() =>
        [...document.querySelectorAll('video')].some((video) => video.currentTime > 0),
    );
    await expect(page).toHaveURL(/\/player/);
});

test('does not add this phone when the media permission is denied', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Sources');
    await simulateDevice(page, { mediaPermission: 'denied' });

    await pickProvider(page, 'This phone');

    await expect(page.getByRole('alertdialog', { name: 'Allow access in Settings' })).toBeVisible();
    await page.getByRole('button', { name: 'Cancel' }).click();
    await expect(page.getByText('No sources yet')).toBeVisible();
});

test('shows more videos after Select more under limited access', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Sources');
    await simulateDevice(page, { mediaPermission: 'limited' });
    await pickProvider(page, 'This phone');
    const videoRows = page.getByRole('button', { name: /^[^·]+\.\w{2,4} ·/ });
    await expect(videoRows).toHaveCount(2);

    await page.getByRole('button', { name: 'Select more' }).click();

    await expect(videoRows).toHaveCount(4);
});

test('keeps a label renamed by swiping after a relaunch', async ({ page, servers }) => {
    await openWebDavApp(page, servers, '/sources');

    await swipeRow(page, getButtonByPrefix(page, 'Home NAS'));
    await page.getByText('Rename').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(' Attic server ');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await page.reload();

    await expect(getButtonByPrefix(page, 'Attic server · WebDAV · Connected')).toBeVisible();
});

test('removes a source and its library entries after a confirmation', async ({ page, servers }) => {
    await openPreparedApp(
        page,
        async (app) => {
            await saveWebDavAccount(app, servers);
            await app.scans.startScan({ accountId: WEBDAV_ACCOUNT_ID, breadcrumbs: [] }, 'library');
        },
        '/sources',
    );

    await chooseMenuAction(page, 'Options for Home NAS', 'Remove');
    const dialog = page.getByRole('alertdialog');
    await expect(dialog).toContainText('19 videos leave your library.');
    await dialog.getByRole('button', { name: 'Remove' }).click();
    await page.getByText('Removed Home NAS').waitFor();
    await page.reload();

    await expect(page.getByText('No sources yet')).toBeVisible();
    await openTab(page, 'Library');
    await expect(page.getByText('Your library is empty')).toBeVisible();
});

test('reconnects after a password change and lists the folder', async ({ page, servers }) => {
    servers.webdav.setPassword('new password');
    await openWebDavApp(page, servers);

    await page.getByRole('button', { name: 'Reconnect' }).click();
    await page.getByLabel('Password', { exact: true }).fill('new password');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Connect anyway' }).click();

    await expect(getButtonByPrefix(page, 'Trips, folder')).toBeVisible();
});
