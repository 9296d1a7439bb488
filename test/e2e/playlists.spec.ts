import type { StandIns } from '@dev/servers/startStandIns';
import type { Page } from '@playwright/test';
import type { LanguageCode } from '@/constants/languages';
import { openPreparedApp } from './support/app';
import { expect, test } from './support/fixtures';
import { addListedAccount } from './support/library';
import { getRow, getRowTitles } from './support/locators';
import { getCenter, startTouchDrag, swipeRow } from './support/touch';

const TITLES = ['Pink morning', 'Lake crossing', 'Festival night', 'Summit'];

/** Opens a playlist of `TITLES`, which alternate between Google Drive and WebDAV. */
async function openMixedPlaylist(
    page: Page,
    servers: StandIns,
    language: LanguageCode = 'en',
): Promise<void> {
    await openPreparedApp(
        page,
        async (app) => {
            const drive = await addListedAccount(app, servers, 'gdrive');
            const webdav = await addListedAccount(app, servers, 'webdav');
            const videos = TITLES.map((title, index) =>
                (index % 2 ? webdav : drive).getVideo(title),
            );
            app.settings.updatePreferences({ language });
            app.playlists.addVideos(app.playlists.createPlaylist('Trips'), videos);
        },
        '/playlists',
    );
    await getRow(page, 'Trips').tap();
    await expect(getRow(page, 'Pink morning')).toContainText('Google Drive');
    await expect(getRow(page, 'Summit')).toContainText('Home NAS');
}

async function dragItem(page: Page, title: string, targetTitle: string): Promise<void> {
    const handle = page.getByRole('button', { name: title }).last();
    const distance = (await getCenter(getRow(page, targetTitle))).y - (await getCenter(handle)).y;
    const liftFinger = await startTouchDrag(page, await getCenter(handle), { x: 0, y: distance });
    await liftFinger();
}

test('a dragged order survives a relaunch @acceptance-06', async ({ page, servers }) => {
    const expectedTitles = ['Summit', 'Pink morning', 'Lake crossing', 'Festival night'];
    await openMixedPlaylist(page, servers);

    await dragItem(page, 'Summit', 'Pink morning');
    await expect.poll(() => getRowTitles(page)).toEqual(expectedTitles);
    await page.goto('/playlists');
    await getRow(page, 'Trips').tap();

    await expect.poll(() => getRowTitles(page)).toEqual(expectedTitles);
});

test('a second drag starts from the order that the first left', async ({ page, servers }) => {
    await openMixedPlaylist(page, servers);
    await dragItem(page, 'Pink morning', 'Festival night');
    await expect.poll(async () => (await getRowTitles(page))[2]).toBe('Pink morning');

    await dragItem(page, 'Summit', 'Festival night');

    await expect
        .poll(() => getRowTitles(page))
        .toEqual(['Lake crossing', 'Summit', 'Festival night', 'Pink morning']);
});

test('a drag works after a tap on another handle', async ({ page, servers }) => {
    await openMixedPlaylist(page, servers);
    await page.getByRole('button', { name: 'Reorder Lake crossing' }).tap();

    await dragItem(page, 'Summit', 'Festival night');

    await expect
        .poll(() => getRowTitles(page))
        .toEqual(['Pink morning', 'Lake crossing', 'Summit', 'Festival night']);
});

test('the mirrored handles drag in Arabic', async ({ page, servers }) => {
    await openMixedPlaylist(page, servers, 'ar');

    await dragItem(page, 'Summit', 'Pink morning');

    await expect.poll(async () => (await getRowTitles(page))[0]).toBe('Summit');
});

test('a swipe to the right removes an item in Arabic', async ({ page, servers }) => {
    await openMixedPlaylist(page, servers, 'ar');
    const start = await getCenter(getRow(page, 'Summit'));

    const liftFinger = await startTouchDrag(page, start, { x: 150, y: 0 });
    await liftFinger();

    await expect.poll(() => getRowTitles(page)).toEqual(TITLES.slice(0, 3));
});

test('a swipe removes an item, and Undo restores it', async ({ page, servers }) => {
    await openMixedPlaylist(page, servers);

    await swipeRow(page, getRow(page, 'Summit'));
    await expect.poll(() => getRowTitles(page)).toEqual(TITLES.slice(0, 3));
    await page.getByRole('button', { name: 'Undo' }).tap();

    await expect.poll(() => getRowTitles(page)).toEqual(TITLES);
    await expect(page).toHaveURL(/\/playlists\//);
});
