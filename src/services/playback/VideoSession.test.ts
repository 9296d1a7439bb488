import { flushPromises } from '@test/fakes/FakeClock';
import { downloadVideos } from '@test/fixtures/startDownloadApp';
import {
    finishLoading,
    getEngine,
    getSession,
    playQueue,
    startPlaybackApp,
    startPlayingApp,
    VIDEO_A,
} from '@test/fixtures/startPlaybackApp';
import { createTestVideo, FAKE_ACCOUNT_ID, type TestApp } from '@test/fixtures/startTestApp';

async function failEngine(app: TestApp): Promise<void> {
    getEngine(app).emit({ type: 'failed' });
    await flushPromises();
}

async function loseNetworkAt(app: TestApp, positionMs: number): Promise<void> {
    getEngine(app).emitPosition(positionMs);
    app.platform.network.setType('offline');
    await failEngine(app);
}

describe('a network loss', () => {
    test('of 20 s recovers at the same position with no error', async () => {
        const app = await startPlayingApp();
        const failedEngine = getEngine(app);
        await loseNetworkAt(app, 120_000);
        await app.platform.clock.advance(20_000);
        expect(getSession(app).status).toBe('loading');

        app.platform.network.setType('wifi');
        await app.platform.clock.advance(2000);

        expect(failedEngine.isReleased).toBe(true);
        expect(getEngine(app)).toMatchObject({ positionMs: 120_000, isPlaying: true });
    });

    test('of 30 s shows the error, and Retry continues at the same position', async () => {
        const app = await startPlayingApp();
        await loseNetworkAt(app, 120_000);
        await app.platform.clock.advance(30_000);
        expect(getSession(app).failure).toMatchObject({ error: { kind: 'offline' } });
        app.platform.network.setType('wifi');

        app.playback.transport.play();
        await flushPromises();

        expect(getEngine(app)).toMatchObject({ positionMs: 120_000, isPlaying: true });
    });

    test('keeps a seek and a pause made during the recovery', async () => {
        const app = await startPlayingApp();
        await loseNetworkAt(app, 120_000);

        app.playback.transport.seekTo(300_000);
        app.playback.transport.pause();
        app.platform.network.setType('wifi');
        await app.platform.clock.advance(2000);

        expect(getEngine(app)).toMatchObject({ positionMs: 300_000, isPlaying: false });
    });

    test('switches to a copy that was downloaded meanwhile', async () => {
        const app = await startPlayingApp();
        await downloadVideos(app, [VIDEO_A]);

        await loseNetworkAt(app, 120_000);

        expect(getSession(app)).toMatchObject({
            origin: 'download',
            engine: { positionMs: 120_000 },
        });
    });
});

describe('an engine failure', () => {
    test.each([
        ['A.mp4', { kind: 'undecodable' }],
        ['Missing.mp4', { kind: 'source', error: { kind: 'notFound' } }],
    ])('before the first frame of %s is reported as %j', async (fileKey, expectedFailure) => {
        const app = await startPlaybackApp();
        app.playback.playVideos([createTestVideo(fileKey)], { title: 'Trips' });
        await flushPromises();

        await failEngine(app);

        expect(getSession(app).failure).toMatchObject(expectedFailure);
    });

    test('that repeats at one position is shown after two reloads', async () => {
        const app = await startPlayingApp();

        for (let index = 0; index < 3; index++) await failEngine(app);

        expect(getSession(app).failure).toEqual({ kind: 'undecodable' });
        expect(app.platform.videoPlayback.engines).toHaveLength(3);
    });

    test('recovers every time when playback has advanced in between', async () => {
        const app = await startPlayingApp();

        for (const positionMs of [3000, 6000, 9000, 12_000]) {
            getEngine(app).emitPosition(positionMs);
            await failEngine(app);
            await finishLoading(app);
        }

        expect(getSession(app).status).toBe('ready');
    });

    test('keeps the chosen tracks', async () => {
        const app = await startPlayingApp();
        app.playback.transport.selectTracks({ audioId: '1', subtitleId: '0' });

        await failEngine(app);

        expect(getEngine(app).selection).toEqual({ audioId: '1', subtitleId: '0' });
    });
});

test('reports a stream that keeps buffering as stalled', async () => {
    const app = await startPlayingApp();

    getEngine(app).emit({ type: 'buffering' });
    await app.platform.clock.advance(75_000);

    expect(getSession(app).failure).toEqual({ kind: 'stalled' });
});

test.each([
    ['a seek', (app: TestApp) => app.playback.transport.seekTo(120_000)],
    ['a resume', (app: TestApp) => app.playback.transport.play()],
])('renews an expired URL before %s', async (_name, performAction) => {
    const app = await startPlaybackApp();
    const expiresAt = app.platform.clock.now() + 3_600_000;
    jest.spyOn(app.source, 'getStreamSpec').mockResolvedValueOnce({
        url: 'expiring',
        headers: {},
        expiresAt,
    });
    await playQueue(app);
    getEngine(app).emitPosition(120_000);
    app.playback.transport.pause();
    await app.platform.clock.advance(3_600_000);

    performAction(app);
    await flushPromises();

    expect(getEngine(app)).toMatchObject({
        positionMs: 120_000,
        source: { url: 'https://source.test/A.mp4' },
    });
});

describe('an http source', () => {
    async function startCleartextApp(): Promise<TestApp> {
        const app = await startPlaybackApp();
        // The provider stays the fake, which was chosen when this call created it.
        await app.sources.callProvider(FAKE_ACCOUNT_ID, (provider) => provider.testConnection());
        app.stores.connections.update(FAKE_ACCOUNT_ID, {
            config: { provider: 'webdav', baseUrl: 'http://127.0.0.1/', username: 'viewer' },
        });
        app.platform.network.setType('wifi', 'home');
        return app;
    }

    test('is trusted on the network where the user plays it', async () => {
        const app = await startCleartextApp();
        expect(app.sources.canRequestInBackground(FAKE_ACCOUNT_ID)).toBe(false);

        await playQueue(app);

        expect(app.sources.canRequestInBackground(FAKE_ACCOUNT_ID)).toBe(true);
    });

    test('recovers when the same network returns', async () => {
        const app = await startCleartextApp();
        await playQueue(app);
        await loseNetworkAt(app, 120_000);

        app.platform.network.setType('wifi', 'home');
        await app.platform.clock.advance(2000);

        expect(getEngine(app).isPlaying).toBe(true);
    });

    test('gets no request on another network', async () => {
        const app = await startCleartextApp();
        await playQueue(app);
        const engine = getEngine(app);
        app.source.calls.length = 0;

        app.platform.network.setType('wifi', 'cafe');
        await app.platform.clock.advance(60_000);

        expect(getSession(app).failure).toEqual({ kind: 'untrustedNetwork' });
        expect(engine.isReleased).toBe(true);
        expect(app.source.calls).toEqual([]);
    });

    test('gets no request from Skip on another network', async () => {
        const app = await startCleartextApp();
        await playQueue(app);
        app.platform.network.setType('wifi', 'cafe');
        app.source.calls.length = 0;

        app.playback.skipFailedVideo();
        await flushPromises();

        expect(app.source.calls).toEqual([]);
    });

    test('gets no request from auto-play after a downloaded video', async () => {
        const app = await startCleartextApp();
        app.sources.trustCurrentNetwork(FAKE_ACCOUNT_ID);
        await downloadVideos(app, [VIDEO_A]);
        app.platform.network.setType('wifi', 'cafe');
        await playQueue(app);
        app.source.calls.length = 0;

        getEngine(app).emit({ type: 'ended' });
        await flushPromises();

        expect(getSession(app).failure).toEqual({ kind: 'untrustedNetwork' });
        expect(app.source.calls).toEqual([]);
    });
});

test('keeps playing from the start when the stream ignores the resume seek', async () => {
    const app = await startPlayingApp();
    getEngine(app).emitPosition(240_000);
    app.playback.closeQueue();
    await playQueue(app);

    getEngine(app).emitPosition(250);

    expect(getSession(app)).toMatchObject({ status: 'ready', isPlaying: true });
    expect(app.playback.stores.position.getState().positionMs).toBe(250);
});

test('streams from the same position when the download is deleted during playback', async () => {
    const app = await startPlaybackApp();
    await downloadVideos(app, [VIDEO_A]);
    await playQueue(app);
    getEngine(app).emitPosition(120_000);
    await app.downloads.removeDownloads([VIDEO_A.id]);

    await failEngine(app);

    expect(getSession(app)).toMatchObject({ origin: 'remote', failure: null });
    expect(getEngine(app).positionMs).toBe(120_000);
});
