import { generateVideos, toLibraryRecords } from '@test/fixtures/generateVideos';
import { openApp, openPreparedApp, simulateDevice } from './support/app';
import { expect, test } from './support/fixtures';
import { addListedAccount, chooseVideoAction } from './support/library';
import { getRow } from './support/locators';

test('a fresh install leads from the empty Library to Sources @acceptance-01', async ({ page }) => {
    await openApp(page);
    await expect(page.getByRole('heading', { name: 'Your library is empty' })).toBeVisible();

    await page.getByRole('button', { name: 'Add your first source' }).tap();

    await expect(page).toHaveURL(/\/sources/);
    await expect(page.getByRole('dialog', { name: 'Add source' })).toBeVisible();
});

test('search finds a cached file offline and shows it in its folder', async ({ page, servers }) => {
    await openPreparedApp(page, (app) => addListedAccount(app, servers, 'webdav'));
    await page.getByRole('searchbox').waitFor();
    await simulateDevice(page, { network: 'offline' });

    await page.getByRole('searchbox').fill('NOON désert');
    await chooseVideoAction(page, 'Desert road at noon', 'Show in folder');

    await expect(page.getByRole('heading', { name: 'Morocco' })).toBeVisible();
    await expect(getRow(page, 'Desert road at noon.mp4')).toBeInViewport();
});

test('search finds one video among 50,000', async ({ page, servers }) => {
    await openPreparedApp(page, async (app) => {
        const { accountId, getVideo } = await addListedAccount(app, servers, 'webdav');
        const videos = generateVideos({ count: 49_999, accountIds: [accountId] });
        app.stores.libraryEntries.putMany(toLibraryRecords([...videos, getVideo('Pink morning')]));
    });

    await page.getByRole('searchbox').pressSequentially('morning pink');

    await expect(page.getByRole('button', { name: /^More actions for/ })).toHaveCount(1);
    await expect(getRow(page, 'Pink morning')).toBeInViewport();
});
