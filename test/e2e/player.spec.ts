import type { StandIns } from '@dev/servers/startStandIns';
import type { Page } from '@playwright/test';
import { createI18n } from '@/i18n/createI18n';
import { simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
    dragSeekBar,
    getPoint,
    getVideo,
    openLibraryWith,
    playVideo,
    readVideo,
    startDrag,
    tapVideo,
    TRIP_PATHS,
    waitForPlayback,
} from './support/player';

const [DOLOMITES = '', , SUMMIT = ''] = TRIP_PATHS;

function expectTitle(page: Page, name: string): Promise<void> {
    return expect(page.getByRole('heading', { name })).toBeVisible();
}

async function openLongVideo(page: Page, servers: StandIns): Promise<void> {
    await openLibraryWith(page, servers);
    await playVideo(page, DOLOMITES);
}

async function readSeconds(page: Page): Promise<number> {
    return (await readVideo(page)).seconds;
}

test('resumes at 4:00 after a relaunch', { tag: '@acceptance-04' }, async ({ page, servers }) => {
    await openLongVideo(page, servers);
    await dragSeekBar(page, 0.4);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^4:0\d of 10:00$/);
    await expect.poll(() => readSeconds(page)).toBeGreaterThan(241);

    await page.goto('/');
    const firstSeconds = page.evaluate(
        () =>
            new Promise<number>((resolve) => {
                const reportPosition = ({ target }) => {
                    if (!target.paused && target.currentTime > 0) resolve(target.currentTime);
                };
                document.addEventListener('timeupdate', reportPosition, { capture: true });
            }),
    );
    await playVideo(page, DOLOMITES);

    expect(Math.abs((await firstSeconds) - 240)).toBeLessThanOrEqual(5);
});

test(
    'Next at the last item stops, and wraps under repeat all',
    { tag: '@acceptance-05' },
    async ({ page, servers }) => {
        await openLibraryWith(page, servers);
        await playVideo(page, SUMMIT);

        await getButton(page, 'Next').click();

        await expect(getVideo(page)).toHaveJSProperty('paused', true);
        await expectTitle(page, 'Summit');
        await expect(page.getByText('End of the queue · 3 of 3')).toBeVisible();

        await getButton(page, 'Repeat: off').click();
        await getButton(page, 'Next').click();

        await expectTitle(page, 'Dolomites, day 2');
        await waitForPlayback(page);
        await expect(getVideo(page)).toHaveJSProperty('paused', false);
    },
);

test('announces the next video, then plays it', async ({ page, servers }) => {
    await openLongVideo(page, servers);

    await dragSeekBar(page, 0.99);

    await expect(page.getByText(/^Up next in \d+ s$/)).toBeVisible();
    await expectTitle(page, 'Lake crossing');
    await waitForPlayback(page);
});

test('names the format of a file that the decoder rejects, and skips it', async ({
    page,
    servers,
}) => {
    await openLibraryWith(page, servers, ['Formats/Clip.avi', SUMMIT]);

    await tapVideo(page, 'Formats/Clip.avi');

    await expect(page.getByRole('alert')).toContainText('can’t decode this AVI video');
    await getButton(page, 'Skip').click();
    await expectTitle(page, 'Summit');
    await waitForPlayback(page);
});

test('keeps playing in the mini player and returns at the same position', async ({
    page,
    servers,
}) => {
    await openLongVideo(page, servers);
    await dragSeekBar(page, 0.5);

    await getButton(page, 'Minimize player').click();
    await expect(getVideo(page)).toHaveJSProperty('paused', false);
    await getButton(page, 'Open player: Dolomites, day 2').click();

    await waitForPlayback(page);
    expect(await readSeconds(page)).toBeGreaterThanOrEqual(299);
});

test('continues at the same position after the stream breaks while offline', async ({
    page,
    servers,
}) => {
    await openLongVideo(page, servers);
    await dragSeekBar(page, 0.5);
    const brokenVideo = (await getVideo(page).elementHandle())!;

    await simulateDevice(page, { network: 'offline' });
    await brokenVideo.dispatchEvent('error');
    await expect(page.getByLabel('Loading video')).toBeVisible();
    await simulateDevice(page, { network: 'wifi' });

    await brokenVideo.waitForElementState('hidden');
    await waitForPlayback(page);
    expect(await readSeconds(page)).toBeGreaterThanOrEqual(299);
});

test('hides the fullscreen controls during playback and shows them on a tap', async ({
    page,
    servers,
}) => {
    await openLongVideo(page, servers);
    await getButton(page, 'Fullscreen').click();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.locator('html')).toHaveAttribute('data-orientation-lock', 'landscape');

    await expect(getButton(page, 'Pause')).toBeHidden();
    await page.touchscreen.tap(422, 195);

    await getButton(page, 'Exit fullscreen').click();
    await expect(page.locator('html')).toHaveAttribute('data-orientation-lock', 'portrait');
});

test('Arabic mirrors the header but not the transport or the seek bar', async ({
    page,
    servers,
}) => {
    const { t } = createI18n('ar');
    const getX = async (name: string) => (await getPoint(getButton(page, name), 0.5)).x;
    await openLibraryWith(page, servers, TRIP_PATHS, (app) =>
        app.settings.updatePreferences({ language: 'ar' }),
    );
    await playVideo(page, DOLOMITES);

    await dragSeekBar(page, 0.8);

    expect(await getX(t('player.minimize'))).toBeGreaterThan(await getX(t('common.more')));
    expect(await getX(t('player.next'))).toBeGreaterThan(await getX(t('player.previous')));
    await expect.poll(() => readSeconds(page)).toBeGreaterThan(470);
});

test('reorders the queue with a drag', async ({ page, servers }) => {
    await openLongVideo(page, servers);
    await getButton(page, /^Queue/).click();
    const handles = page.getByRole('dialog').getByRole('button', { name: /^Reorder/ });
    await handles.last().hover();
    const [from, to] = [
        await getPoint(handles.last(), 0.5),
        await getPoint(handles.nth(1), 0.5, 0.3),
    ];

    await page.mouse.down();
    await expect(async () => {
        await page.mouse.move(from.x, from.y - 10);
        await page.mouse.move(to.x, to.y, { steps: 10 });
        expect((await getPoint(handles.nth(1), 0.5)).y).toBeGreaterThan(from.y - 10);
    }).toPass();
    await page.mouse.up();

    await expect(handles.nth(1)).toHaveAccessibleName(/Summit/);
});

test.describe('gestures', () => {
    test.beforeEach(async ({ page, servers }) => {
        await openLongVideo(page, servers);
    });

    test('a double tap on the right skips 10 seconds', async ({ page }) => {
        await getButton(page, 'Pause').click();
        const startSeconds = await readSeconds(page);
        const { x, y } = await getPoint(page.getByTestId('gesture-layer'), 0.75);

        await page.mouse.dblclick(x, y);

        await expect.poll(() => readSeconds(page)).toBeGreaterThan(startSeconds + 9);
    });

    test('a horizontal drag shows the time and seeks on release', async ({ page }) => {
        const stage = page.getByTestId('gesture-layer');

        await startDrag(page, await getPoint(stage, 0.1), await getPoint(stage, 0.9));
        await expect(page.getByText(/^\+1:\d\d$/)).toBeVisible();
        await page.mouse.up();

        await expect.poll(() => readSeconds(page)).toBeGreaterThan(60);
    });

    test('a downward drag on the right lowers the volume', async ({ page }) => {
        const stage = page.getByTestId('gesture-layer');

        await startDrag(page, await getPoint(stage, 0.7, 0.2), await getPoint(stage, 0.7, 0.7));

        await expect(page.getByRole('progressbar', { name: 'Volume' })).toBeVisible();
        expect((await readVideo(page)).volume).toBeLessThan(0.7);
    });

    test('a long press plays at 2x until it is released', async ({ page }) => {
        await page.getByTestId('gesture-layer').hover();

        await page.mouse.down();
        await expect(getVideo(page)).toHaveJSProperty('playbackRate', 2);
        await page.mouse.up();

        await expect(getVideo(page)).toHaveJSProperty('playbackRate', 1);
    });
});
