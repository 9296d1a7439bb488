import { openApp, openPreparedApp, openTab, simulateDevice } from '@test/e2e/support/app';
import { test } from '@test/e2e/support/fixtures';
import { addListedAccount, chooseVideoAction } from '@test/e2e/support/library';
import { getRow } from '@test/e2e/support/locators';
import { generateVideos, toLibraryRecords } from '@test/fixtures/generateVideos';
import type { Services } from '@/services/createServices';
import type { Video } from '@/types/video';
import { captureScreen } from './support/capture';
import { addSampleVideos, LONG_TITLE, withLongNames } from './support/library';

function fillLibrary(app: Services, videos: Video[]): void {
    app.stores.libraryEntries.putMany(toLibraryRecords(videos.slice(0, -1)));
    app.library.history.markWatched([videos[5]!, videos[6]!, videos[1]!]);
    app.stores.playbackProgress.update(videos[5]!.id, { positionMs: 350_000, isWatched: false });
    app.stores.playbackProgress.update(videos[6]!.id, {
        positionMs: 60_000,
        durationMs: 94_000,
        lastPlayedAt: '2026-08-01T10:00:00.000Z',
        isWatched: false,
    });
}

test('empty', async ({ page, servers }) => {
    await openApp(page);
    await captureScreen(page, 'no-sources');

    await openPreparedApp(page, (app) => addListedAccount(app, servers, 'webdav'));
    await page.getByText('Nothing saved yet').waitFor();
    await captureScreen(page, 'no-videos');
});

test('list and search', async ({ page, servers }) => {
    await openPreparedApp(page, async (app) =>
        fillLibrary(app, await addSampleVideos(app, servers)),
    );
    // A cleartext source serves thumbnails only after the user has opened it on this network.
    await openTab(page, 'Sources');
    await getRow(page, 'Home NAS').click();
    await getRow(page, 'Night sky time-lapse.mp4').locator('img').waitFor();
    await openTab(page, 'Library');
    await getRow(page, 'Lake crossing').first().locator('img').waitFor();
    await captureScreen(page, 'list');

    await page.getByRole('searchbox').fill('night');
    await page.getByText('In your folders').waitFor();
    await captureScreen(page, 'search');

    await page.getByRole('searchbox').fill('volcano');
    await page.getByText('No videos found').waitFor();
    await captureScreen(page, 'search-no-results');

    await page.getByRole('button', { name: 'Clear' }).click();
    await simulateDevice(page, { network: 'offline' });
    await captureScreen(page, 'offline');
});

test('sheets', async ({ page, servers }) => {
    await openPreparedApp(page, async (app) => {
        const videos = await addSampleVideos(app, servers);
        fillLibrary(app, videos);
        app.playlists.addVideos(app.playlists.createPlaylist('Trips'), videos);
        app.playlists.addVideos(app.playlists.createPlaylist('Family'), videos.slice(1, 2));
    });
    await page.getByRole('button', { name: 'Sort by' }).click();
    await captureScreen(page, 'sort');
    await page.getByRole('radio', { name: 'Date added' }).click();

    await page.getByRole('button', { name: 'More actions for Dolomites, day 2' }).first().click();
    await captureScreen(page, 'actions');
    await page.getByRole('button', { name: 'Add to playlist' }).click();
    await captureScreen(page, 'playlist-picker');
    await page.getByRole('button', { name: /^Family/ }).click();

    await chooseVideoAction(page, 'Desert road at noon', 'Remove from library');
    await captureScreen(page, 'undo');

    await page.getByRole('button', { name: 'Undo' }).click();
    await chooseVideoAction(page, 'Desert road at noon', 'Select');
    await getRow(page, 'Night sky time-lapse').click();
    await captureScreen(page, 'selection');

    await page.getByRole('button', { name: 'Stop selecting' }).click();
    await getRow(page, 'Harbour at dusk').click();
    await captureScreen(page, 'unavailable');
});

test('long names', async ({ page, servers }) => {
    await openPreparedApp(page, async (app) => {
        const videos = withLongNames(await addSampleVideos(app, servers));
        app.stores.libraryEntries.putMany(toLibraryRecords(videos));
        app.sources.renameAccount(videos[0]!.accountId, LONG_TITLE.slice(0, 80));
    });
    await getRow(page, LONG_TITLE).waitFor();
    await captureScreen(page, 'long-names');
});

test('50,000 videos', async ({ page, servers }) => {
    await openPreparedApp(page, async (app) => {
        const accountIds = [
            (await addListedAccount(app, servers, 'gdrive')).accountId,
            (await addListedAccount(app, servers, 'webdav')).accountId,
        ];
        const videos = generateVideos({ count: 50_000, accountIds });
        app.stores.libraryEntries.putMany(toLibraryRecords(videos));
    });
    await page.getByRole('radio', { name: 'All' }).waitFor();
    await captureScreen(page, 'large');
});

test('right to left', async ({ page, servers }) => {
    await openPreparedApp(page, async (app) => {
        fillLibrary(app, withLongNames(await addSampleVideos(app, servers)));
        app.settings.updatePreferences({ language: 'ar' });
    });
    await page.getByRole('searchbox').waitFor();
    await captureScreen(page, 'list-arabic');
});
