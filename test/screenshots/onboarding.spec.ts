import { test } from '@test/e2e/support/fixtures';
import { captureScreen } from './support/capture';

test('onboarding', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Continue' }).waitFor();
    await captureScreen(page, 'welcome', { schemes: ['dark'] });

    await page.getByRole('button', { name: 'Language' }).click();
    await captureScreen(page, 'language', { schemes: ['dark'] });
});
