import { expect, type Locator, type Page } from '@playwright/test';
import type { S3Login } from '@dev/servers/s3/startS3Server';
import type { WebDavLogin } from '@dev/servers/webdav/startWebDavServer';

export function getField(page: Page, label: string): Locator {
    return page.getByRole('textbox', { name: label, exact: true });
}

export async function fillWebDavForm(page: Page, login: WebDavLogin): Promise<void> {
    await getField(page, 'URL').fill(login.url);
    await getField(page, 'Username').fill(login.username);
    await getField(page, 'Password').fill(login.password);
}

export async function fillS3Form(page: Page, login: S3Login): Promise<void> {
    await page.getByRole('radio', { name: 'MinIO' }).click();
    await getField(page, 'Endpoint').fill(login.endpoint);
    await getField(page, 'Region').fill(login.region);
    await getField(page, 'Bucket').fill(login.bucket);
    await getField(page, 'Access key').fill(login.accessKeyId);
    await getField(page, 'Secret').fill(login.secretKey);
}

/** Presses Save and accepts the cleartext warning, because the stand-in servers use http. */
export async function saveServerForm(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.getByRole('button', { name: 'Connect anyway' }).click();
}

/** Fills and saves the open WebDAV form, and waits until it closes. */
export async function connectWebDav(page: Page, login: WebDavLogin): Promise<void> {
    await fillWebDavForm(page, login);
    await saveServerForm(page);
    await expect(getField(page, 'URL')).toBeHidden();
}

/** Fills and saves the open S3 form, and waits until it closes. */
export async function connectS3(page: Page, login: S3Login): Promise<void> {
    await fillS3Form(page, login);
    await saveServerForm(page);
    await expect(getField(page, 'Endpoint')).toBeHidden();
}
