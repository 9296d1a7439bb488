import { flushPromises } from '@test/fakes/FakeClock';
import { downloadVideos } from '@test/fixtures/startDownloadApp';
import {
    finishLoading,
    getEngine,
    getLiveEngines,
    getQueueNames,
    getSession,
    playQueue,
    startPlaybackApp,
    startPlayingApp,
    VIDEO_A,
    VIDEO_B,
    VIDEO_C,
} from '@test/fixtures/startPlaybackApp';
import { createTestVideo, FAKE_ACCOUNT_ID } from '@test/fixtures/startTestApp';

describe('starting', () => {
    test('plays the tapped video after one provider request', async () => {
        const app = await startPlayingApp({ startIndex: 1 });

        expect(getEngine(app)).toMatchObject({ isPlaying: true, source: { title: 'B' } });
        expect(app.source.calls).toEqual(['getStreamSpec:B.mp4']);
    });

    test('creates an engine only for the last of several quick choices', async () => {
        const app = await startPlaybackApp();

        app.playback.playVideos([VIDEO_A, VIDEO_B, VIDEO_C], { title: 'Trips' });
        app.playback.goToNext();
        app.playback.goToNext();
        await flushPromises();

        expect(app.platform.videoPlayback.engines.map(({ source }) => source.title)).toEqual(['C']);
    });

    test.each(['wifi', 'offline'] as const)(
        'hashes at most two ids of 10,000 files on %s',
        async (networkType) => {
            const app = await startPlaybackApp();
            const hashSpy = jest.spyOn(TextEncoder.prototype, 'encode');
            const { id: _id, ...file } = VIDEO_A;
            const files = Array.from({ length: 10_000 }, (_, index) => ({
                ...file,
                fileKey: `${index}`,
            }));
            app.platform.network.setType(networkType);

            app.playback.playVideos(files, { title: 'Trips', shuffle: true });
            app.playback.goToNext();

            expect([1, 2]).toContain(hashSpy.mock.calls.length);
            hashSpy.mockRestore();
        },
    );

    test('takes the repeat mode from the preferences', async () => {
        const app = await startPlaybackApp();
        app.settings.updatePreferences({ defaultRepeat: 'all' });
        await playQueue(app, { startIndex: 2 });

        app.playback.goToNext();

        expect(getSession(app).video.name).toBe('A.mp4');
    });

    test('play next starts the video when nothing is playing', async () => {
        const app = await startPlaybackApp();

        app.playback.playNext([VIDEO_B]);

        expect(getSession(app)).toMatchObject({ video: VIDEO_B, isPlaying: true });
    });
});

describe('moving through the queue', () => {
    test('Next at the end stops and keeps the index', async () => {
        const app = await startPlayingApp({ startIndex: 2 });

        app.playback.goToNext();

        expect(getEngine(app).isPlaying).toBe(false);
        expect(app.playback.stores.state.getState().queue.index).toBe(2);
    });

    test('Previous after 3 s restarts the current video', async () => {
        const app = await startPlayingApp({ startIndex: 1 });
        getEngine(app).emitPosition(3001);

        app.playback.goToPrevious();

        expect(getEngine(app)).toMatchObject({ positionMs: 0, source: { title: 'B' } });
    });

    test.each([
        [{ autoNext: true }, { video: VIDEO_B, isPlaying: true }],
        [{ autoNext: false }, { video: VIDEO_A, isPlaying: false, status: 'ended' }],
        [{ defaultRepeat: 'one' }, { video: VIDEO_A, isPlaying: true, status: 'ready' }],
    ] as const)(
        'the end of a video follows the preferences %j',
        async (preferences, expectedSession) => {
            const app = await startPlaybackApp();
            app.settings.updatePreferences(preferences);
            await playQueue(app);

            getEngine(app).emit({ type: 'ended' });

            expect(getSession(app)).toMatchObject(expectedSession);
        },
    );

    test('Play after the end starts the video again', async () => {
        const app = await startPlayingApp({ startIndex: 2 });
        getEngine(app).emitPosition(600_000);
        getEngine(app).emit({ type: 'ended' });

        app.playback.transport.play();

        expect(getEngine(app)).toMatchObject({ positionMs: 0, isPlaying: true });
    });

    test('play next inserts after the current video', async () => {
        const app = await startPlayingApp();

        app.playback.playNext([createTestVideo('D.mp4')]);

        expect(getQueueNames(app)).toEqual(['A.mp4', 'D.mp4', 'B.mp4', 'C.mp4']);
    });

    test('removing the current item plays the following one', async () => {
        const app = await startPlayingApp();

        app.playback.removeQueueItem(0);

        expect(getSession(app)).toMatchObject({ video: VIDEO_B, isPlaying: true });
    });

    test('removing the account ends its playback', async () => {
        const app = await startPlayingApp();

        app.playback.removeAccountVideos(FAKE_ACCOUNT_ID);

        expect(getQueueNames(app)).toEqual([]);
        expect(getLiveEngines(app)).toEqual([]);
    });
});

describe('downloads and offline use', () => {
    test('plays the downloaded copy with no request', async () => {
        const app = await startPlaybackApp();
        await downloadVideos(app, [VIDEO_A]);
        app.source.calls.length = 0;

        await playQueue(app);

        expect(getEngine(app).source.url).toBe(await app.downloads.getLocalUri(VIDEO_A.id));
        expect(app.source.calls).toEqual([]);
    });

    test('offline, Next passes over a video that is not downloaded', async () => {
        const app = await startPlaybackApp();
        await downloadVideos(app, [VIDEO_C]);
        await playQueue(app);
        app.platform.network.setType('offline');

        app.playback.goToNext();
        await finishLoading(app);

        expect(getSession(app)).toMatchObject({ video: VIDEO_C, status: 'ready' });
    });

    test('offline, Play all starts at the first downloaded video', async () => {
        const app = await startPlaybackApp();
        await downloadVideos(app, [VIDEO_B]);
        app.platform.network.setType('offline');

        await playQueue(app);

        expect(getSession(app).video).toEqual(VIDEO_B);
    });
});

describe('unplayable files', () => {
    test('fails an unsupported format with no request', async () => {
        const app = await startPlaybackApp();
        app.platform.device.os = 'ios';

        app.playback.playVideos([createTestVideo('A.mkv')], { title: 'Trips' });
        await flushPromises();

        expect(getSession(app).failure).toEqual({ kind: 'unsupportedFormat' });
        expect(app.source.calls).toEqual([]);
    });

    test('Skip closes a repeating queue once every file has failed', async () => {
        const app = await startPlaybackApp();
        app.settings.updatePreferences({ defaultRepeat: 'all' });
        app.playback.playVideos([createTestVideo('A.wmv'), createTestVideo('B.wmv')], {
            title: 'Trips',
        });
        await flushPromises();

        app.playback.skipFailedVideo();
        await flushPromises();
        app.playback.skipFailedVideo();

        expect(getSession(app)).toBeNull();
    });

    test('an empty file fails instead of repeating', async () => {
        const app = await startPlaybackApp();
        app.settings.updatePreferences({ defaultRepeat: 'one' });
        app.playback.playVideos([VIDEO_A], { title: 'Trips' });
        await flushPromises();

        getEngine(app).emit({ type: 'ended' });

        expect(getSession(app).failure).toEqual({ kind: 'undecodable' });
    });
});
