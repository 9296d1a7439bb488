import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { findAxeViolations, findLayoutViolations } from '@test/e2e/support/accessibility';
import { simulateDevice } from '@test/e2e/support/app';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const PHONE_SIZES = [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
];

const NOTCH_INSETS = {
    portrait: { top: 47, bottom: 34 },
    landscape: { left: 47, right: 47, bottom: 21 },
};

interface CaptureOptions {
    isLandscape?: boolean;
    /** Defaults to both. An always-dark screen needs one. */
    schemes?: ('light' | 'dark')[];
}

/** Waits until images have decoded and layout has had several frames to settle. */
async function waitForRendering(page: Page): Promise<void> {
    await page.evaluate(async () => {
        await document.fonts.ready;
        // A lazy image on a hidden screen would never load.
        for (const image of document.images) image.loading = 'eager';
        await Promise.allSettled([...document.images].map((image) => image.decode()));
        for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) {
            await new Promise(requestAnimationFrame);
        }
    });
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(test.info().file, '.spec.ts'));
    await waitForRendering(page);
    await page.screenshot({ path: path.join(directory, `${fileName}.png`) });
    expect.soft(await findLayoutViolations(page), fileName).toEqual([]);
}

/**
 * Saves `screenshots/<spec file>/<name>.<scheme>.<width>.png` for each scheme and phone size, and
 * `<name>.large-text.png` with 200% text and a notch. Fails the test on an accessibility violation.
 */
export async function captureScreen(
    page: Page,
    name: string,
    { isLandscape = false, schemes = ['dark', 'light'] }: CaptureOptions = {},
): Promise<void> {
    for (const { width, height } of PHONE_SIZES) {
        await page.setViewportSize(
            isLandscape ? { width: height, height: width } : { width, height },
        );
        for (const colorScheme of schemes) {
            await page.emulateMedia({ colorScheme });
            await saveScreenshot(page, `${name}.${colorScheme}.${width}`);
        }
    }

    const session = await page.context().newCDPSession(page);
    const insets = NOTCH_INSETS[isLandscape ? 'landscape' : 'portrait'];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await simulateDevice(page, { fontScale: 2 });
    await saveScreenshot(page, `${name}.large-text`);
    await simulateDevice(page, { fontScale: 1 });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });

    expect.soft(await findAxeViolations(page), name).toEqual([]);
}

export async function captureAfterText(
    page: Page,
    text: string | RegExp,
    name: string,
): Promise<void> {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await captureScreen(page, name);
}
