import { startSyncStandIn } from '@dev/sync/stand-in/startSyncStandIn';
import type { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { getAccountCard, requestCode, typeCode } from '@test/e2e/support/account';
import { openPreparedApp, simulateDevice } from '@test/e2e/support/app';
import { test as baseTest } from '@test/e2e/support/fixtures';
import { getButton } from '@test/e2e/support/locators';
import type { Services } from '@/services/createServices';
import { captureAfterText, captureScreen } from './support/capture';

const EMAIL = 'viewer@example.com';
const LONG_EMAIL = 'family-video-archive.shared-account@long-subdomain.organisation.example';

const test = baseTest.extend<{ standIn: SyncStandIn }>({
    standIn: async ({ appConfig }, use) => {
        const server = await startSyncStandIn();
        appConfig.syncServerUrl = server.url;
        await use(server.standIn);
        await server.close();
    },
});

async function signInApp({ sync }: Services, standIn: SyncStandIn, email = EMAIL): Promise<void> {
    await sync.requestCode(email);
    await sync.verifyCode(email, standIn.codes.getCode(email));
    await sync.syncNow();
}

test('without a server', async ({ page }) => {
    await openPreparedApp(page, () => undefined, '/settings');
    await captureAfterText(page, 'Sync isn’t available', 'card-unavailable');
    await getAccountCard(page).click();
    await captureAfterText(page, /has no sync service/, 'unavailable');
});

test('signing in', async ({ page, standIn }) => {
    await openPreparedApp(page, () => undefined, '/settings');
    await captureAfterText(page, 'Sign in to sync', 'card-signed-out');
    await getAccountCard(page).click();
    await captureAfterText(page, 'Stay in sync', 'signed-out');

    await getButton(page, 'Sign in').click();
    await captureAfterText(page, 'What’s your email?', 'email');
    await page.getByRole('textbox', { name: 'Email' }).fill('viewer@example');
    await getButton(page, 'Send code').click();
    await captureAfterText(page, /^Enter an address/, 'email-invalid');
    await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
    await simulateDevice(page, { network: 'offline' });
    await getButton(page, 'Send code').click();
    await captureAfterText(page, /^You’re offline/, 'email-offline');
    await simulateDevice(page, { network: 'wifi' });
    await getButton(page, 'Send code').click();

    await typeCode(page, '481');
    await captureAfterText(page, 'Check your email', 'code');
    await typeCode(page, standIn.codes.getCode(EMAIL).endsWith('000') ? '001' : '000');
    await captureAfterText(page, /^That code is wrong/, 'code-wrong');
});

test('signed in', async ({ page, standIn }) => {
    await openPreparedApp(page, (app) => signInApp(app, standIn), '/settings');
    await captureAfterText(page, 'Synced just now', 'card-synced');
    await getAccountCard(page).click();
    await captureAfterText(page, 'Up to date', 'signed-in');

    for (const [action, title, name] of [
        ['Sign out', 'Sign out?', 'sign-out'],
        ['Delete account', 'Delete your account?', 'delete-account'],
        ['Delete cloud backup', 'Delete your cloud backup?', 'delete-backup'],
    ] as const) {
        await getButton(page, action).click();
        await captureAfterText(page, title, name);
        await getButton(page, 'Cancel').click();
    }

    standIn.getUser(EMAIL).backup.clearRecords();
    await captureAfterText(page, /^Your cloud backup was deleted/, 'backup-deleted');
    standIn.revokeSessions(EMAIL);
    await getButton(page, 'Sync now').click();
    await captureAfterText(page, /^You were signed out\./, 'session-expired');
});

test('sync problems', async ({ page, standIn }) => {
    await page.route('**/proxy/fetch', (route) => route.abort());
    await openPreparedApp(
        page,
        async (app) => {
            await signInApp(app, standIn, LONG_EMAIL);
            for (const name of ['Trips', 'Family', 'Concerts']) app.playlists.createPlaylist(name);
        },
        '/settings',
    );
    await captureAfterText(page, 'Couldn’t sync', 'card-failed');
    await getAccountCard(page).click();
    await captureAfterText(page, /couldn’t reach your backup/, 'failed');

    await simulateDevice(page, { network: 'offline' });
    await captureAfterText(page, /^You’re offline/, 'offline');

    standIn.getUser(LONG_EMAIL).backup.maxRecordCount = 1;
    await page.unrouteAll();
    await simulateDevice(page, { network: 'wifi' });
    await captureAfterText(page, /couldn’t be backed up/, 'refused');
});

test('a different user', async ({ page, standIn }) => {
    await openPreparedApp(
        page,
        async (app) => {
            await signInApp(app, standIn, 'guest@example.com');
            await app.sync.signOut();
        },
        '/account',
    );
    await requestCode(page, EMAIL);
    await typeCode(page, standIn.codes.getCode(EMAIL));
    await captureAfterText(page, 'Merge', 'different-user');
});

test('right to left', async ({ page, standIn }) => {
    await openPreparedApp(
        page,
        (app) => app.settings.updatePreferences({ language: 'ar' }),
        '/account/email',
    );
    await page.getByRole('textbox').fill(LONG_EMAIL);
    await page.keyboard.press('Enter');
    await page.locator('[autocomplete="one-time-code"]').fill('481');
    await captureScreen(page, 'code-rtl', { schemes: ['light'] });

    await page.locator('[autocomplete="one-time-code"]').fill(standIn.codes.getCode(LONG_EMAIL));
    await page.waitForURL('/account');
    await captureScreen(page, 'signed-in-rtl', { schemes: ['light'] });
});
