import type { StandIns } from '@dev/servers/startStandIns';
import type { Locator, Page } from '@playwright/test';
import type { Services } from '@/services/createServices';
import { openPreparedApp } from './app';

export const WEBDAV_ACCOUNT_ID = 'home-nas';
export const WEBDAV_ROOT_PATH = `/sources/browse?accountId=${WEBDAV_ACCOUNT_ID}`;

/** Connects the WebDAV stand-in as "Home NAS", without its form. */
export function saveWebDavAccount(app: Services, { webdav: { login } }: StandIns): Promise<void> {
    return app.sources.saveConnection(WEBDAV_ACCOUNT_ID, 'Home NAS', {
        config: { provider: 'webdav', baseUrl: login.url, username: login.username },
        credentials: { password: login.password },
    });
}

export function openWebDavApp(page: Page, servers: StandIns, path = WEBDAV_ROOT_PATH) {
    return openPreparedApp(page, (app) => saveWebDavAccount(app, servers), path);
}

/** A button whose accessible name starts with `text`. */
export function getRow(page: Page, text: string): Locator {
    const escapedText = text.replace(/[^\w\s]/g, (character) => `\\${character}`);
    return page.getByRole('button', { name: new RegExp(`^${escapedText}`) });
}

export async function openDirectory(page: Page, name: string): Promise<void> {
    await getRow(page, `${name}, folder`).click();
    await page.getByRole('heading', { name, exact: true }).waitFor();
}

export async function chooseMenuAction(page: Page, menuName: string, actionName: string) {
    await page.getByRole('button', { name: menuName }).click();
    await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}

export async function pickProvider(page: Page, providerName: string): Promise<void> {
    await chooseMenuAction(page, 'Add source', providerName);
}

/** Drags a row towards its start with a real touch. */
export async function swipeRow(page: Page, row: Locator): Promise<void> {
    const { x, y, width, height } = (await row.boundingBox())!;
    const session = await page.context().newCDPSession(page);
    const getTouchPoints = (distance: number) => [{ x: x + width - distance, y: y + height / 2 }];
    await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: getTouchPoints(10),
    });
    for (let distance = 30; distance < width; distance += 20) {
        await session.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints: getTouchPoints(distance),
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
