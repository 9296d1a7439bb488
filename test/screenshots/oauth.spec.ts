import { openApp, openTab } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import {
    allowAccess,
    connectCloudAccount,
    getConsentPage,
    openConsentPage,
} from '@test/e2e/support/oauth';

import { captureScreen } from './support/capture';

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Sources');
});

test('consent and refusals', async ({ page, servers }) => {
    await openConsentPage(page, 'Dropbox');
    await captureScreen(page, 'consent');

    await getConsentPage(page).getByRole('button', { name: 'Deny' }).click();
    await page.getByText('Access wasn’t allowed').waitFor();
    await captureScreen(page, 'access-denied');

    await page.getByRole('button', { name: 'Retry' }).click();
    await getConsentPage(page).getByRole('checkbox').uncheck();
    await allowAccess(page);
    await page.getByText('Reelcove can’t see your files').waitFor();
    await captureScreen(page, 'scope-missing');

    servers.oauth.dropbox.setInterceptor((request, _response, next) =>
        request.path === '/oauth/token' ? request.socket.destroy() : next(),
    );
    await page.getByRole('button', { name: 'Retry' }).click();
    await allowAccess(page);
    await page.getByText('Couldn’t connect Dropbox').waitFor();
    await captureScreen(page, 'unreachable');
});

test('connection and reconnection', async ({ page, servers }) => {
    await connectCloudAccount(page, 'Google Drive');
    await captureScreen(page, 'connected');

    servers.oauth.gdrive.revokeAccess();
    await page.getByRole('button', { name: 'Trips, folder' }).click();
    await page.getByText('Can’t open this folder').waitFor();
    await captureScreen(page, 'revoked');

    await page.getByRole('button', { name: 'Reconnect', exact: true }).click();
    await allowAccess(page, 'Work account');
    await page.getByText('That’s a different account').waitFor();
    await captureScreen(page, 'different-user');
});
