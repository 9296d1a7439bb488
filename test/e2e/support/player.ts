import type { StandIns } from '@dev/servers/startStandIns';
import type { Locator, Page } from '@playwright/test';
import type { Services } from '@/services/createServices';
import { getBaseName } from '@/utils/fileNames';
import { openPreparedApp } from './app';
import { expect } from './fixtures';
import { getRow } from './locators';
import { createWebDavVideo, saveWebDavAccount } from './sources';

/** 10 minutes, 94 seconds and 48 seconds, in name order. */
export const TRIP_PATHS = [
    'Trips/Dolomites, day 2.mp4',
    'Trips/Lake crossing.mp4',
    'Trips/Summit.mp4',
];

/** Opens a Library that holds `paths` of the WebDAV stand-in, sorted by name. */
export async function openLibraryWith(
    page: Page,
    servers: StandIns,
    paths = TRIP_PATHS,
    prepareState: (app: Services) => void = () => undefined,
): Promise<void> {
    await openPreparedApp(page, async (app) => {
        await saveWebDavAccount(app, servers);
        app.library.addVideos(paths.map((path) => createWebDavVideo(path)));
        app.settings.updateDeviceSettings({ librarySort: 'name' });
        prepareState(app);
    });
}

/** Taps the Library row of the video at `path`. */
export async function tapVideo(page: Page, path: string): Promise<void> {
    const title = getBaseName(createWebDavVideo(path).name);
    await getRow(page, title).last().click();
}

/** The video element on screen, as opposed to a preloaded one. */
export function getVideo(page: Page): Locator {
    return page.getByTestId('video-surface').locator('video');
}

export function readVideo(page: Page) {
    return getVideo(page).evaluate((video: HTMLVideoElement) => ({
        seconds: video.currentTime,
        isPaused: video.paused,
        rate: video.playbackRate,
        volume: video.volume,
        frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
    }));
}

/** Waits until the browser decodes further frames. */
export async function waitForPlayback(page: Page): Promise<void> {
    const { frameCount } = await readVideo(page);
    await expect.poll(async () => (await readVideo(page)).frameCount).not.toBe(frameCount);
    await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuemax', '0');
}

export async function playVideo(page: Page, path: string): Promise<void> {
    await tapVideo(page, path);
    await waitForPlayback(page);
}

/** Returns the point at the given fractions of the element's width and height. */
export async function getPoint(locator: Locator, widthFraction: number, heightFraction = 0.5) {
    const box = (await locator.boundingBox())!;
    return { x: box.x + box.width * widthFraction, y: box.y + box.height * heightFraction };
}

/** Presses at `from` and moves to `to`. The caller releases the button. */
export async function startDrag(
    page: Page,
    from: { x: number; y: number },
    to: { x: number; y: number },
): Promise<void> {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 6 });
}

export async function dragSeekBar(page: Page, fraction: number): Promise<void> {
    const seekBar = page.getByRole('slider');
    await startDrag(page, await getPoint(seekBar, 0.05), await getPoint(seekBar, fraction));
    await page.mouse.up();
}
