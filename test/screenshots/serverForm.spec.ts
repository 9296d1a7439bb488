import { openPreparedApp } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import { getButton } from '@test/e2e/support/locators';
import { fillS3Form, fillWebDavForm, saveServerForm } from '@test/e2e/support/serverForm';
import { createWebDavFormSchema } from '@/services/sources/webdav/webDavForm';
import { toVideo } from '@/utils/videos';
import { captureAfterText, captureScreen } from './support/capture';

const ACCOUNT_ID = 'home-nas';

test('adding a WebDAV account', async ({ page, servers }) => {
    await openPreparedApp(page, () => undefined, '/connect/webdav');
    await captureAfterText(page, 'Username', 'webdav-empty');

    await fillWebDavForm(page, { ...servers.webdav.login, url: `${servers.webdav.url}/wrong` });
    await getButton(page, 'Save').click();
    await captureAfterText(page, 'Connect anyway', 'webdav-cleartext');
    await getButton(page, 'Connect anyway').click();
    await captureAfterText(page, 'isn’t a WebDAV address', 'webdav-wrong-address');

    servers.webdav.setInterceptor(() => undefined);
    await fillWebDavForm(page, servers.webdav.login);
    await saveServerForm(page);
    await captureAfterText(page, 'Connecting', 'webdav-connecting');
    await getButton(page, 'Back').click();
    await captureAfterText(page, 'Keep editing', 'webdav-discard');
});

test('adding an S3 account', async ({ page, servers }) => {
    await openPreparedApp(page, () => undefined, '/connect/s3');
    await captureAfterText(page, 'Endpoint', 's3-empty');

    await getButton(page, 'Save').click();
    await captureAfterText(page, 'Enter your secret', 's3-invalid');

    await fillS3Form(page, { ...servers.s3.login, secretKey: 'a-secret-with-a-typo' });
    await saveServerForm(page);
    await captureAfterText(page, 'Access denied', 's3-refused');
});

test('an account that exists', async ({ page, servers }) => {
    const { config, secret } = createWebDavFormSchema(null).parse(servers.webdav.login);
    const draft = { config, credentials: { password: secret } };
    await openPreparedApp(
        page,
        (app) => app.sources.saveConnection(ACCOUNT_ID, 'Home NAS', draft),
        `/connect/webdav?accountId=${ACCOUNT_ID}`,
    );
    await captureAfterText(page, 'Home NAS', 'webdav-edit');

    await page.goto('/connect/webdav');
    await fillWebDavForm(page, servers.webdav.login);
    await saveServerForm(page);
    await captureAfterText(page, 'already added', 'webdav-duplicate');

    await page.goto('/connect/webdav?accountId=removed');
    await captureAfterText(page, 'was removed', 'removed');
});

test('a synced account whose videos are absent', async ({ page, servers }) => {
    const video = toVideo({
        accountId: ACCOUNT_ID,
        fileKey: 'Concerts/Encore.mp4',
        name: 'Encore.mp4',
        ext: 'mp4',
        sizeBytes: null,
        durationMs: null,
        modifiedAt: null,
    });
    await openPreparedApp(
        page,
        ({ editor, stores }) => {
            const addedAt = '2027-01-01T00:00:00.000Z';
            editor.saveRecord(stores.accounts, ACCOUNT_ID, {
                provider: 'webdav',
                label: 'Home NAS',
            });
            editor.saveRecord(stores.libraryEntries, video.id, { video, addedAt });
        },
        `/connect/webdav?accountId=${ACCOUNT_ID}`,
    );
    await fillWebDavForm(page, servers.webdav.login);
    await saveServerForm(page);
    await captureAfterText(page, 'Is this the right place?', 'webdav-files-absent');
});

test('the S3 form in Arabic', async ({ page, servers }) => {
    await openPreparedApp(
        page,
        (app) => app.settings.updatePreferences({ language: 'ar' }),
        '/connect/s3',
    );
    await page.getByRole('textbox').first().fill(servers.s3.login.endpoint);
    await captureScreen(page, 's3-arabic', { schemes: ['light'] });
});
