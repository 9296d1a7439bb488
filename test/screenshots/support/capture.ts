import path from 'node:path';
import { test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const PHONE_SIZES = [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
];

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

/** Saves `screenshots/<spec file>/<name>.<scheme>.<width>.png` for each scheme and phone size. */
export async function captureScreen(
    page: Page,
    name: string,
    { isLandscape = false, schemes = ['dark', 'light'] }: CaptureOptions = {},
): Promise<void> {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(test.info().file, '.spec.ts'));
    for (const { width, height } of PHONE_SIZES) {
        await page.setViewportSize(
            isLandscape ? { width: height, height: width } : { width, height },
        );
        for (const colorScheme of schemes) {
            await page.emulateMedia({ colorScheme });
            await waitForRendering(page);
            await page.screenshot({
                path: path.join(directory, `${name}.${colorScheme}.${width}.png`),
            });
        }
    }
}
