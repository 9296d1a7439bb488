import type { Page } from '@playwright/test';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import {
    connectS3,
    connectWebDav,
    fillS3Form,
    getField,
    saveServerForm,
} from './support/serverForm';
import { pickProvider } from './support/sources';

async function openForm(page: Page, providerName: string): Promise<void> {
    await openTab(page, 'Sources');
    await pickProvider(page, providerName);
}

test.beforeEach(({ page }) => openApp(page));

test(
    'an S3 form with a wrong secret shows "Access denied" and creates no account',
    { tag: '@acceptance-02' },
    async ({ page, servers }) => {
        await openForm(page, 'S3 storage');
        await fillS3Form(page, { ...servers.s3.login, secretKey: 'wrong-secret' });

        await saveServerForm(page);

        await expect(page.getByRole('alert')).toContainText('Access denied');
        await expect(getField(page, 'Secret')).toHaveValue('wrong-secret');
        await page.goto('/sources');
        await expect(page.getByText('No sources yet')).toBeVisible();
    },
);

test('a new S3 connection opens the root of its bucket', async ({ page, servers }) => {
    await openForm(page, 'S3 storage');

    await connectS3(page, servers.s3.login);

    await expect(page.getByRole('button', { name: 'Trips, folder' })).toBeVisible();
});

test('Back from a new WebDAV connection leads to Sources, not the form', async ({
    page,
    servers,
}) => {
    await openForm(page, 'WebDAV');
    await connectWebDav(page, servers.webdav.login);
    await expect(page.getByRole('button', { name: 'Trips, folder' })).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
    await expect(page.getByText('Connected')).toBeVisible();
});

test('an edit with a new password reconnects the account', async ({ page, servers }) => {
    await openForm(page, 'WebDAV');
    await connectWebDav(page, servers.webdav.login);
    await expect(page.getByRole('button', { name: 'Trips, folder' })).toBeVisible();
    servers.webdav.setPassword('new pässword');
    await page.goto('/sources');
    await page.getByRole('button', { name: /^Options for/ }).click();
    await page.getByRole('button', { name: 'Edit connection' }).click();

    await getField(page, 'Password').fill('new pässword');
    await saveServerForm(page);

    await expect(page.getByText('Connection saved')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(1);
});
