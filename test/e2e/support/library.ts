import type { StandIns } from '@dev/servers/startStandIns';
import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { Services } from '@/services/createServices';
import { connectOAuthAccount } from '@/services/sources/oauth/connectOAuthAccount';
import type { Breadcrumb } from '@/types/directory';
import type { OAuthProviderId } from '@/types/source';
import type { Video } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import { toVideo, toVideoFile } from '@/utils/videos';
import { saveWebDavAccount, WEBDAV_ACCOUNT_ID } from './sources';

const TOUCH_STEP_COUNT = 24;

export interface ListedAccount {
    accountId: string;
    /** `title` is a sample's file name without its extension. */
    getVideo(title: string): Video;
}

async function listVideos(
    app: Services,
    accountId: string,
    breadcrumbs: Breadcrumb[] = [],
): Promise<Video[]> {
    const { entries } = await app.directories.refreshListing({ accountId, breadcrumbs });
    const videos = entries.flatMap((entry) => toVideoFile(accountId, entry) ?? []).map(toVideo);
    for (const { name, fileKey, isDirectory, virtualDirectory } of entries) {
        if (!isDirectory || virtualDirectory) continue;
        const childBreadcrumbs = [...breadcrumbs, { name, directoryKey: fileKey }];
        videos.push(...(await listVideos(app, accountId, childBreadcrumbs)));
    }
    return videos;
}

async function connectAccount(
    app: Services,
    servers: StandIns,
    provider: OAuthProviderId | 'webdav',
): Promise<string> {
    if (provider === 'webdav') {
        await saveWebDavAccount(app, servers);
        return WEBDAV_ACCOUNT_ID;
    }
    const outcome = await connectOAuthAccount(app, provider);
    if (outcome.type !== 'added') throw new Error(`Connection failed: type=${outcome.type}`);
    return outcome.accountId;
}

/** For `openPreparedApp`: connects a stand-in and caches the listing of each of its directories. */
export async function addListedAccount(
    app: Services,
    servers: StandIns,
    provider: OAuthProviderId | 'webdav',
): Promise<ListedAccount> {
    const accountId = await connectAccount(app, servers, provider);
    const videos = await listVideos(app, accountId);
    return {
        accountId,
        getVideo(title) {
            const video = videos.find(({ name }) => getBaseName(name) === title);
            if (!video) throw new Error(`No sample video: title=${title}`);
            return video;
        },
    };
}

/** Returns the row, card or checkbox whose label starts with `title`. */
export function getRow(page: Page, title: string): Locator {
    return page.getByLabel(new RegExp(`^${escapeRegExp(title)} · `)).filter({ visible: true });
}

export async function chooseVideoAction(page: Page, title: string, action: string): Promise<void> {
    await page
        .getByRole('button', { name: `More actions for ${title}` })
        .first()
        .click();
    await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

/** Returns the title of each visible row, in document order. */
export function getRowTitles(page: Page): Promise<string[]> {
    return page
        .getByLabel(/ · /)
        .filter({ visible: true })
        .evaluateAll((rows) => rows.map(({ ariaLabel }) => ariaLabel!.split(' · ')[0]!));
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
    // A trial tap waits until the element has stopped moving.
    await locator.tap({ trial: true });
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger on `locator` and moves it, one step a frame. Returns a function that lifts it. */
export async function startTouchDrag(
    page: Page,
    locator: Locator,
    offset: { x: number; y: number },
): Promise<() => Promise<void>> {
    const { x, y } = await getCenter(locator);
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
        const fraction = step / TOUCH_STEP_COUNT;
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await session.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints: [{ x: x + offset.x * fraction, y: y + offset.y * fraction }],
        });
    }
    return async () => {
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await session.detach();
    };
}
