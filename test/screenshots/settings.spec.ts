import { openApp, openTab } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import { captureScreen } from './support/capture';

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Settings');
});

test('settings', async ({ page }) => {
    await captureScreen(page, 'settings');

    await page.getByRole('button', { name: 'Appearance' }).click();
    await captureScreen(page, 'appearance');
    await page.getByRole('radio', { name: 'System' }).click();

    await page.getByRole('button', { name: 'Clear listing cache' }).click();
    await captureScreen(page, 'clear-cache');
});

test('privacy', async ({ page }) => {
    await page.getByRole('button', { name: 'Privacy' }).click();
    await captureScreen(page, 'privacy');
});

test('licences', async ({ page }) => {
    await page.getByRole('button', { name: 'Open-source licences' }).click();
    await captureScreen(page, 'licenses');

    await page.getByRole('button', { name: /^axios/ }).click();
    await captureScreen(page, 'license-text');
});

test('unknown link', async ({ page }) => {
    await page.goto('/unknown');
    await page.getByRole('button', { name: 'Go to Library' }).waitFor();
    await captureScreen(page, 'unknown-link');
});
