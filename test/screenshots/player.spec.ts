import type { Page } from '@playwright/test';
import { simulateDevice } from '@test/e2e/support/app';
import { expect, test } from '@test/e2e/support/fixtures';
import { getButton } from '@test/e2e/support/locators';
import {
    dragSeekBar,
    getPoint,
    openLibraryWith,
    playVideo,
    startDrag,
    tapVideo,
    TRIP_PATHS,
} from '@test/e2e/support/player';
import { createI18n } from '@/i18n/createI18n';
import { captureScreen } from './support/capture';

const [DOLOMITES = ''] = TRIP_PATHS;
const LONG_PATH =
    'Trips/A very long name for the morning that we crossed the pass above the lake, part 2 of 3.mp4';

function capturePlayer(page: Page, name: string, isLandscape = false): Promise<void> {
    return captureScreen(page, name, { isLandscape, schemes: ['dark'] });
}

async function captureSheet(page: Page, name: string, isLandscape = false): Promise<void> {
    await capturePlayer(page, name, isLandscape);
    await getButton(page, 'Close').click({ position: { x: 4, y: 4 } });
}

async function enterFullscreen(page: Page): Promise<void> {
    await getButton(page, 'Fullscreen').click();
    await page.setViewportSize({ width: 844, height: 390 });
}

test('portrait, its sheets and the mini player', async ({ page, servers }) => {
    await openLibraryWith(page, servers, [...TRIP_PATHS, 'Pink morning.mp4']);
    await playVideo(page, DOLOMITES);
    await dragSeekBar(page, 0.58);
    await getButton(page, 'Repeat: off').click();
    await capturePlayer(page, 'portrait');
    await getButton(page, /^Queue/).click();
    await captureSheet(page, 'queue');
    await getButton(page, /^Speed/).click();
    await captureSheet(page, 'speed');
    await getButton(page, 'More options').click();
    await capturePlayer(page, 'menu');
    await getButton(page, /^Sleep timer/).click();
    await captureSheet(page, 'sleep-timer');
    await getButton(page, 'Pause').click();
    await dragSeekBar(page, 0.988);
    await capturePlayer(page, 'up-next');
    await getButton(page, 'Minimize player').click();
    await captureScreen(page, 'mini-player');
});

test('fullscreen, its gestures and the lock', async ({ page, servers }) => {
    await openLibraryWith(page, servers);
    await playVideo(page, DOLOMITES);
    await getButton(page, 'Pause').click();
    await dragSeekBar(page, 0.58);
    await enterFullscreen(page);
    await capturePlayer(page, 'fullscreen', true);
    await getButton(page, 'Queue').click();
    await captureSheet(page, 'fullscreen-queue', true);
    const stage = page.getByTestId('gesture-layer');
    const start = await getPoint(stage, 0.15);
    await startDrag(page, start, await getPoint(stage, 0.15, 0.3));
    await capturePlayer(page, 'brightness', true);
    await page.mouse.up();
    await startDrag(page, start, await getPoint(stage, 0.5));
    await capturePlayer(page, 'seek-drag', true);
    await page.mouse.up();
    await expect(page.getByText(/^\+\d/)).toBeHidden();
    await dragSeekBar(page, 0.988);
    await capturePlayer(page, 'fullscreen-up-next', true);
    await getButton(page, 'Lock controls').click();
    await capturePlayer(page, 'locked', true);
});

test('the long press and the double tap', async ({ page, servers }) => {
    await openLibraryWith(page, servers);
    await playVideo(page, DOLOMITES);
    const stage = page.getByTestId('gesture-layer');
    await stage.hover();
    await page.mouse.down();
    await expect(page.getByText('2×')).toBeVisible();
    await capturePlayer(page, 'fast-forward');
    await page.mouse.up();
    const { x, y } = await getPoint(stage, 0.75);
    // The feedback lasts 800 ms, so its timer is kept from firing during the capture.
    await page.evaluate(() => {
        const startTimer = window.setTimeout;
        const startOtherTimer = (callback: () => void, delayMs?: number) =>
            delayMs === 800 ? 0 : startTimer(callback, delayMs);
        Object.assign(window, { setTimeout: startOtherTimer });
    });
    await page.mouse.dblclick(x, y);
    await expect(page.getByText('10 s', { exact: true })).toBeVisible();
    await capturePlayer(page, 'skip');
});

test('loading and failures', async ({ page, servers, files }) => {
    files.putFile({ ...files.getFile(DOLOMITES)!, path: LONG_PATH });
    await openLibraryWith(page, servers, [LONG_PATH, 'Formats/Clip.wmv', 'Trips/Missing.mp4']);
    await page.route('**/proxy/media?*', () => undefined);
    await tapVideo(page, LONG_PATH);
    await capturePlayer(page, 'loading-long-name');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await enterFullscreen(page);
    await getButton(page, 'Next').click();
    await capturePlayer(page, 'fullscreen-unsupported-format', true);
    await getButton(page, 'Skip').click();
    await expect(page.getByText('This was moved or deleted.')).toBeVisible();
    await getButton(page, 'Minimize player').click();
    await getButton(page, /^Open player/).click();
    await capturePlayer(page, 'missing-file');
    await simulateDevice(page, { network: 'offline' });
    await getButton(page, 'Retry').click();
    await capturePlayer(page, 'offline');
});

test('right to left', async ({ page, servers }) => {
    await openLibraryWith(page, servers, TRIP_PATHS, (app) =>
        app.settings.updatePreferences({ language: 'ar' }),
    );
    await playVideo(page, DOLOMITES);
    await dragSeekBar(page, 0.3);
    await capturePlayer(page, 'portrait-arabic');
    await getButton(page, createI18n('ar').t('player.enterFullscreen')).click();
    await capturePlayer(page, 'fullscreen-arabic', true);
});
