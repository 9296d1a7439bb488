import { generateVideos, toLibraryRecords } from '@test/fixtures/generateVideos';
import { openPreparedApp } from './support/app';
import { expect, test } from './support/fixtures';
import { addListedAccount } from './support/library';
import { getRow } from './support/locators';
import { waitForPlayback } from './support/player';

test('mounts no further Library rows while the Player covers them', async ({ page, servers }) => {
    await openPreparedApp(page, async (app) => {
        const { accountId, getVideo } = await addListedAccount(app, servers, 'webdav');
        const videos = generateVideos({ count: 2000, accountIds: [accountId] });
        app.stores.libraryEntries.putMany(toLibraryRecords([getVideo('Pink morning'), ...videos]));
    });

    await getRow(page, 'Pink morning').tap();
    await waitForPlayback(page);

    expect(await page.getByLabel(/^More actions for/).count()).toBeLessThan(60);
});
