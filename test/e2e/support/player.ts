import type { StandIns } from '@dev/servers/startStandIns';
import type { Locator, Page } from '@playwright/test';
import type { Services } from '@/services/createServices';
import type { Video } from '@/types/video';
import { getBaseName, getVideoExtension } from '@/utils/fileNames';
import { toVideo } from '@/utils/videos';
import { openPreparedApp } from './app';
import { expect } from './fixtures';

const ACCOUNT_ID = '5c1f0a7e-2b64-5d38-9e17-4a8b3c6d2f90';

/** 10 minutes, 94 seconds and 48 seconds, in name order. */
export const TRIP_PATHS = [
    'Trips/Dolomites, day 2.mp4',
    'Trips/Lake crossing.mp4',
    'Trips/Summit.mp4',
];

function toLibraryVideo(path: string): Video {
    return toVideo({
        accountId: ACCOUNT_ID,
        fileKey: path,
        name: path.slice(path.lastIndexOf('/') + 1),
        ext: getVideoExtension(path) ?? 'mp4',
        sizeBytes: null,
        durationMs: null,
        modifiedAt: null,
    });
}

/** Opens a Library that holds `paths` of the WebDAV stand-in, sorted by name. */
export async function openLibraryWith(
    page: Page,
    servers: StandIns,
    paths = TRIP_PATHS,
    prepareState: (app: Services) => void = () => undefined,
): Promise<void> {
    const { url: baseUrl, username, password } = servers.webdav.login;
    await openPreparedApp(page, async (app) => {
        await app.sources.saveConnection(ACCOUNT_ID, 'Home NAS', {
            config: { provider: 'webdav', baseUrl, username },
            credentials: { password },
        });
        app.library.addVideos(paths.map(toLibraryVideo));
        app.settings.updateDeviceSettings({ librarySort: 'name' });
        prepareState(app);
    });
}

export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true });
}

/** Taps the Library row of the video at `path`. */
export async function tapVideo(page: Page, path: string): Promise<void> {
    const title = getBaseName(toLibraryVideo(path).name);
    await page
        .getByRole('button', { name: `${title} · Home NAS` })
        .last()
        .click();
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
