import type { FileTree } from '@dev/servers/FileTree';
import type { StandIns } from '@dev/servers/startStandIns';
import type { Page } from '@playwright/test';
import type { Services } from '@/services/createServices';
import type { Video } from '@/types/video';
import { getVideoExtension } from '@/utils/fileNames';
import { toVideo } from '@/utils/videos';
import { openPreparedApp } from './app';
import { getButtonByPrefix } from './locators';

export const WEBDAV_ACCOUNT_ID = 'home-nas';
export const WEBDAV_ROOT_PATH = `/sources/browse?accountId=${WEBDAV_ACCOUNT_ID}`;

/** Connects the WebDAV stand-in as "Home NAS", without its form. */
export function saveWebDavAccount(app: Services, { webdav: { login } }: StandIns): Promise<void> {
    return app.sources.saveConnection(WEBDAV_ACCOUNT_ID, 'Home NAS', {
        config: { provider: 'webdav', baseUrl: login.url, username: login.username },
        credentials: { password: login.password },
    });
}

/** Returns a video of the account from `saveWebDavAccount`. With `files`, it has its metadata. */
export function createWebDavVideo(path: string, files?: FileTree): Video {
    const file = files?.getFile(path);
    if (files && !file) throw new Error(`No sample file: path=${path}`);
    return toVideo({
        accountId: WEBDAV_ACCOUNT_ID,
        fileKey: path,
        name: path.slice(path.lastIndexOf('/') + 1),
        ext: getVideoExtension(path) ?? 'mp4',
        sizeBytes: file?.content.length ?? null,
        durationMs: file?.durationMs ?? null,
        modifiedAt: file?.modifiedAt ?? null,
    });
}

export function openWebDavApp(page: Page, servers: StandIns, path = WEBDAV_ROOT_PATH) {
    return openPreparedApp(page, (app) => saveWebDavAccount(app, servers), path);
}

export async function openDirectory(page: Page, name: string): Promise<void> {
    await getButtonByPrefix(page, `${name}, folder`).click();
    await page.getByRole('heading', { name, exact: true }).waitFor();
}

export async function chooseMenuAction(page: Page, menuName: string, actionName: string) {
    await page.getByRole('button', { name: menuName }).click();
    await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}

export async function pickProvider(page: Page, providerName: string): Promise<void> {
    await chooseMenuAction(page, 'Add source', providerName);
}
