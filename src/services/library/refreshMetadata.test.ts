import { createTestVideo, FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';

const SAVED_VIDEO = createTestVideo('Lake.mp4', { name: 'Old.mp4', sizeBytes: 1, durationMs: 9 });
const LISTED_METADATA = { name: 'Lake.mp4', sizeBytes: 4 };

/** The library and a playlist hold `SAVED_VIDEO`, whose file has since been renamed and replaced. */
async function startWithStaleVideo() {
    const app = await startTestApp();
    await app.addFakeAccount();
    app.source.addFile('Lake.mp4', 'four');
    app.library.addVideos([SAVED_VIDEO]);
    app.stores.libraryEntries.update(SAVED_VIDEO.id, { isPending: false });
    const playlistId = app.playlists.createPlaylist('Trips');
    app.playlists.addVideos(playlistId, [SAVED_VIDEO]);
    return { app, playlistId };
}

const scanRoot = (app) =>
    app.scans.startScan({ accountId: FAKE_ACCOUNT_ID, breadcrumbs: [] }, 'library');

test('a scan updates the name and size in the library and in playlists', async () => {
    const { app, playlistId } = await startWithStaleVideo();

    await scanRoot(app);

    expect(app.library.getItems('name')[0].video).toMatchObject(LISTED_METADATA);
    expect(app.playlists.getItems(playlistId)[0].video).toMatchObject(LISTED_METADATA);
});

test('the update is not an edit, so it cannot undo a removal on another device', async () => {
    const { app } = await startWithStaleVideo();
    const { updatedAt } = app.stores.libraryEntries.get(SAVED_VIDEO.id);

    await scanRoot(app);

    expect(app.stores.libraryEntries.get(SAVED_VIDEO.id)).toMatchObject({
        updatedAt,
        isPending: false,
    });
});

test('a listing without durations keeps the known duration', async () => {
    const { app } = await startWithStaleVideo();

    await scanRoot(app);

    expect(app.library.getItems('name')[0].video.durationMs).toBe(SAVED_VIDEO.durationMs);
});
