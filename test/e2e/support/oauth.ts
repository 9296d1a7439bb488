import type { FrameLocator, Page } from '@playwright/test';
import { pickProvider } from './sources';

export const CLOUD_PROVIDERS = [
    { id: 'gdrive', name: 'Google Drive' },
    { id: 'onedrive', name: 'OneDrive' },
    { id: 'dropbox', name: 'Dropbox' },
    { id: 'yandex', name: 'Yandex Disk' },
] as const;

export function getConsentPage(page: Page): FrameLocator {
    return page.frameLocator('iframe[title="Sign-in page"]');
}

/** Picks the provider on the Sources screen. */
export async function openConsentPage(page: Page, providerName: string): Promise<void> {
    await pickProvider(page, providerName);
    await getConsentPage(page).getByRole('heading').waitFor();
}

export async function allowAccess(page: Page, userName = 'Personal account'): Promise<void> {
    await getConsentPage(page).getByRole('radio', { name: userName }).check();
    await getConsentPage(page).getByRole('button', { name: 'Allow' }).click();
}

/** Connects an account from the Sources screen, and waits for the listing of its root. */
export async function connectCloudAccount(
    page: Page,
    providerName: string,
    userName?: string,
): Promise<void> {
    await openConsentPage(page, providerName);
    await allowAccess(page, userName);
    await page.getByRole('button', { name: 'Trips, folder' }).waitFor();
}
