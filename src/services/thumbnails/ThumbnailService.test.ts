import { flushPromises } from '@test/fakes/FakeClock';
import { createTestVideo, FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';
import { LOAD_TIMEOUT_MS, VISIBILITY_DELAY_MS } from './ThumbnailService';

const VIDEOS = ['a.mp4', 'b.mp4', 'c.mp4'].map((name) => createTestVideo(name));
const [VIDEO] = VIDEOS;

async function startWithAccount() {
    const app = await startTestApp();
    await app.addFakeAccount();
    app.source.addFiles('a.mp4', 'b.mp4', 'c.mp4');
    return { app, extractions: app.platform.frameExtractor.extractions };
}

async function showVideos(app, videos) {
    const hideCallbacks = videos.map((video) => app.thumbnails.requestThumbnail(video));
    await app.platform.clock.advance(VISIBILITY_DELAY_MS);
    return () => hideCallbacks.forEach((hideVideo) => hideVideo());
}

async function finishExtraction(extraction) {
    extraction.finish();
    await flushPromises();
}

function serveProviderImage(app, fileKey) {
    app.source.getThumbnailSpec = () => app.source.getStreamSpec(fileKey);
}

test("stores the provider's image without taking a frame", async () => {
    const { app, extractions } = await startWithAccount();
    app.source.addFile('image.jpg', Uint8Array.of(1, 2, 3));
    serveProviderImage(app, 'image.jpg');

    await showVideos(app, [VIDEO]);

    expect([...app.platform.files.thumbnails.files.values()]).toEqual([Uint8Array.of(1, 2, 3)]);
    expect(extractions).toEqual([]);
});

test("takes a frame when the provider's image is missing", async () => {
    const { app, extractions } = await startWithAccount();
    serveProviderImage(app, 'missing.jpg');

    await showVideos(app, [VIDEO]);
    await finishExtraction(extractions[0]);

    expect(app.thumbnails.store.get(VIDEO.id).durationMs).toBe(90_000);
});

test("waits for the image host's Retry-After, then asks again", async () => {
    const { app } = await startWithAccount();
    serveProviderImage(app, 'image.jpg');
    const fetchImage = jest
        .spyOn(app.source, 'fetch')
        .mockResolvedValue(new Response(null, { status: 429, headers: { 'Retry-After': '60' } }));
    await showVideos(app, [VIDEO]);
    await showVideos(app, [VIDEOS[1]]);
    expect(fetchImage).toHaveBeenCalledTimes(1);

    await app.platform.clock.advance(60_000);

    expect(fetchImage).toHaveBeenCalledTimes(3);
});

test('loads two at a time', async () => {
    const { app, extractions } = await startWithAccount();

    await showVideos(app, VIDEOS);
    expect(extractions).toHaveLength(2);

    await finishExtraction(extractions[0]);
    expect(extractions).toHaveLength(3);
});

test('requests nothing for a row that scrolls past', async () => {
    const { app } = await startWithAccount();

    app.thumbnails.requestThumbnail(VIDEO)();
    await app.platform.clock.advance(VISIBILITY_DELAY_MS);

    expect(app.source.calls).toEqual([]);
});

test('aborts the load of a row that leaves the screen', async () => {
    const { app, extractions } = await startWithAccount();
    const hideVideos = await showVideos(app, [VIDEO]);

    hideVideos();

    expect(extractions[0].signal.aborted).toBe(true);
});

test('takes no remote frame until cellular gives way to Wi-Fi', async () => {
    const { app, extractions } = await startWithAccount();
    app.platform.network.setType('cellular');

    await showVideos(app, [VIDEO]);
    expect(extractions).toEqual([]);

    app.platform.network.setType('wifi');
    await flushPromises();
    expect(extractions).toHaveLength(1);
});

test('aborts a remote frame when streaming starts', async () => {
    const { app, extractions } = await startWithAccount();
    await showVideos(app, [VIDEO]);

    app.playback.playNext([VIDEOS[1]]);
    await flushPromises();

    expect(extractions.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('does not repeat an extraction that failed', async () => {
    const { app, extractions } = await startWithAccount();
    const hideVideos = await showVideos(app, [VIDEO]);
    extractions[0].fail();
    await flushPromises();
    hideVideos();

    await showVideos(app, [VIDEO]);

    expect(extractions).toHaveLength(1);
});

test('frees the slot of an extraction that hangs', async () => {
    const { app, extractions } = await startWithAccount();
    await showVideos(app, VIDEOS);

    await app.platform.clock.advance(LOAD_TIMEOUT_MS);

    expect(extractions.map(({ signal }) => signal.aborted)).toEqual([true, true, false]);
});

test('shows a cached thumbnail offline after a relaunch', async () => {
    const { app, extractions } = await startWithAccount();
    await showVideos(app, [VIDEO]);
    await finishExtraction(extractions[0]);
    app.platform.network.setType('offline');

    const relaunched = await app.relaunch();
    await showVideos(relaunched, [VIDEO]);

    expect(relaunched.thumbnails.store.get(VIDEO.id).uri).toBe(
        `file:///thumbnails/${FAKE_ACCOUNT_ID}.${VIDEO.id}.90000.jpg`,
    );
});

test('sends nothing to an http source after a network change, until the user opens it', async () => {
    const { app, extractions } = await startWithAccount();
    await app.sources.saveConnection(FAKE_ACCOUNT_ID, 'NAS', {
        config: { provider: 'webdav', baseUrl: 'http://127.0.0.1:1/', username: 'viewer' },
        credentials: { password: 'secret' },
    });
    app.platform.network.setType('wifi', 'another network');

    await showVideos(app, [VIDEO]);
    expect(extractions).toEqual([]);

    app.sources.trustCurrentNetwork(FAKE_ACCOUNT_ID);
    await flushPromises();
    expect(extractions).toHaveLength(1);
});

test('deletes the thumbnails of a removed account', async () => {
    const { app, extractions } = await startWithAccount();
    await showVideos(app, VIDEOS);
    await finishExtraction(extractions[0]);

    await app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere');

    expect(app.platform.files.thumbnails.files.size).toBe(0);
    expect(app.thumbnails.store.size).toBe(0);
});

test("a duration learned from a frame counts towards its playlist's total", async () => {
    const { app, extractions } = await startWithAccount();
    const playlistId = app.playlists.createPlaylist('Trips');
    app.playlists.addVideos(playlistId, [VIDEO]);
    const hideVideos = await showVideos(app, [VIDEO]);

    await finishExtraction(extractions[0]);
    hideVideos();

    expect(app.playlists.getDuration(playlistId).knownDurationMs).toBe(90_000);
});
