import type { Page } from '@playwright/test';

import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import {
    allowAccess,
    CLOUD_PROVIDERS,
    connectCloudAccount,
    getConsentPage,
    openConsentPage,
} from './support/oauth';

function getPlaybackSeconds(page: Page): Promise<number> {
    const video = page.getByTestId('video-surface').locator('video');
    return video.evaluate((element: HTMLVideoElement) => element.currentTime);
}

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Sources');
});

for (const { name } of CLOUD_PROVIDERS) {
    test(`connects ${name} and plays a video`, async ({ page }) => {
        await connectCloudAccount(page, name);

        await page.getByRole('button', { name: 'Trips, folder' }).click();
        await page.getByRole('button', { name: /^Lake crossing/ }).click();

        await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0.5);
    });
}

test('lists only the videos of a Dropbox folder @acceptance-03', async ({ page, files }) => {
    for (const name of ['a.mp4', 'b.txt', 'c.MKV']) {
        files.putFile({ ...files.getFile('Formats/Clip.mp4')!, path: `Mixed/${name}` });
    }
    await connectCloudAccount(page, 'Dropbox');

    await page.getByRole('button', { name: 'Mixed, folder' }).click();

    await expect(page.getByText(/^[abc]\.\w+$/)).toHaveText(['a.mp4', 'c.MKV']);
});

test('shows Reconnect after Drive access is revoked @acceptance-12', async ({ page, servers }) => {
    await connectCloudAccount(page, 'Google Drive');
    servers.oauth.gdrive.revokeAccess();

    await page.getByRole('button', { name: 'Trips, folder' }).click();

    await expect(page.getByText('Google Drive needs you to sign in again.').last()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Reconnect', exact: true })).toBeVisible();
    await page.goto('/sources');
    await expect(page.getByRole('button', { name: /^Google Drive.*Reconnect$/ })).toBeVisible();
});

test('refuses another user on Reconnect and accepts the first', async ({ page, servers }) => {
    await connectCloudAccount(page, 'Google Drive');
    servers.oauth.gdrive.revokeAccess();
    await page.getByRole('button', { name: 'Trips, folder' }).click();
    await page.getByText('Can’t open this folder').waitFor();
    await page.getByRole('button', { name: 'Reconnect', exact: true }).click();

    await allowAccess(page, 'Work account');
    await expect(page.getByText('belongs to personal@example.com')).toBeVisible();
    await page.getByRole('button', { name: 'Retry' }).click();
    await allowAccess(page, 'Personal account');

    await expect(page.getByRole('button', { name: /^Lake crossing/ })).toBeVisible();
});

test('lists two accounts of one provider', async ({ page }) => {
    await connectCloudAccount(page, 'OneDrive');
    await page.goto('/sources');
    await connectCloudAccount(page, 'OneDrive', 'Work account');
    await page.goto('/sources');

    await expect(page.getByRole('button', { name: /^OneDrive · personal@/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^OneDrive 2 · work@/ })).toBeVisible();
});

test('adds no account after Cancel', async ({ page }) => {
    await openConsentPage(page, 'Dropbox');

    await page.getByRole('dialog', { name: 'Browser sheet' }).getByText('Cancel').click();

    await expect(page.getByRole('dialog', { name: 'Browser sheet' })).toHaveCount(0);
    await expect(page.getByText('No sources yet')).toBeVisible();
});

test('adds no account after Deny', async ({ page }) => {
    await openConsentPage(page, 'Dropbox');

    await getConsentPage(page).getByRole('button', { name: 'Deny' }).click();

    await expect(page.getByText('Access wasn’t allowed')).toBeVisible();
    await expect(page.getByText('No sources yet')).toBeAttached();
});

test('adds no account when the file permission is deselected', async ({ page }) => {
    await openConsentPage(page, 'Google Drive');

    await getConsentPage(page).getByRole('checkbox').uncheck();
    await allowAccess(page);

    await expect(page.getByText('Reelcove can’t see your files')).toBeVisible();
    await expect(page.getByText('No sources yet')).toBeAttached();
});
