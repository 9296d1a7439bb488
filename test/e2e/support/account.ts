import type { Page } from '@playwright/test';
import { openTab } from './app';
import { getButton } from './locators';

interface Inbox {
    waitForSignInCode(email: string): Promise<string>;
}

export function getAccountCard(page: Page) {
    return page.getByRole('button', { name: /^Account · / });
}

export async function openAccountScreen(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await getAccountCard(page).click();
}

/** Starts on the signed-out Account screen, and ends on the code screen. */
export async function requestCode(page: Page, email: string): Promise<void> {
    await getButton(page, 'Sign in').click();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await getButton(page, 'Send code').click();
    await page.getByText('Check your email').waitFor();
}

export async function typeCode(page: Page, code: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Sign-in code' }).pressSequentially(code);
}

/** Starts on any tab, and ends on the Account screen after the first sync. */
export async function signIn(page: Page, inbox: Inbox, email: string): Promise<void> {
    await openAccountScreen(page);
    await requestCode(page, email);
    await typeCode(page, await inbox.waitForSignInCode(email));
    await page.getByText('Up to date').waitFor();
}
