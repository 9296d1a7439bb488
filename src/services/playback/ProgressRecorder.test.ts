import { flushPromises } from '@test/fakes/FakeClock';
import { downloadVideos } from '@test/fixtures/startDownloadApp';
import {
    getEngine,
    playQueue,
    startPlaybackApp,
    startPlayingApp,
    VIDEO_A,
} from '@test/fixtures/startPlaybackApp';
import type { TestApp } from '@test/fixtures/startTestApp';

const getProgress = (app: TestApp) => app.stores.playbackProgress.get(VIDEO_A.id);

async function relaunchAfterWatching(positionMs: number): Promise<TestApp> {
    const app = await startPlayingApp();
    app.playback.transport.seekTo(positionMs);
    return app.relaunch();
}

test('records the duration and the time of playing when a video loads', async () => {
    const app = await startPlayingApp();

    expect(getProgress(app)).toMatchObject({
        durationMs: 600_000,
        lastPlayedAt: '2027-01-11T12:00:00.000Z',
        isWatched: false,
    });
});

test.each([
    [4999, 0],
    [5000, 42_000],
])('after %i ms of playback the saved position is %i', async (elapsedMs, expectedMs) => {
    const app = await startPlayingApp();
    await app.platform.clock.advance(elapsedMs);

    getEngine(app).emitPosition(42_000);

    expect(getProgress(app).positionMs).toBe(expectedMs);
});

test.each([
    ['a pause', (app: TestApp) => app.playback.transport.pause()],
    ['Next', (app: TestApp) => app.playback.goToNext()],
    ['closing the queue', (app: TestApp) => app.playback.closeQueue()],
    ['going to the background', (app: TestApp) => app.platform.lifecycle.setForeground(false)],
])('saves the position on %s', async (_name, performAction) => {
    const app = await startPlayingApp();
    app.settings.updateDeviceSettings({ isBackgroundAudioEnabled: true });
    getEngine(app).emitPosition(42_000);

    performAction(app);

    expect(getProgress(app).positionMs).toBe(42_000);
});

test('marks a completed video as watched and resets its position', async () => {
    const app = await startPlayingApp();
    app.playback.transport.seekTo(240_000);

    getEngine(app).emit({ type: 'ended' });

    expect(getProgress(app)).toMatchObject({ positionMs: 0, isWatched: true });
});

test.each([
    [true, false, 240_000],
    [false, false, 0],
    [true, true, 0],
])(
    'with resume %s and fromBeginning %s, a video left at 4:00 opens at %i ms',
    async (resume, fromBeginning, expectedMs) => {
        const app = await relaunchAfterWatching(240_000);
        app.settings.updatePreferences({ resume });

        await playQueue(app, { fromBeginning });

        expect(getEngine(app).positionMs).toBe(expectedMs);
    },
);

test('the downloaded copy resumes where the stream stopped', async () => {
    const app = await relaunchAfterWatching(240_000);
    await downloadVideos(app, [VIDEO_A]);
    app.platform.network.setType('offline');

    await playQueue(app);

    expect(getEngine(app).positionMs).toBe(240_000);
});

test('records nothing for a video that never loads', async () => {
    const app = await startPlaybackApp();
    app.platform.network.setType('offline');

    app.playback.playVideos([VIDEO_A], { title: 'Trips' });
    await flushPromises();

    expect(getProgress(app)).toBeUndefined();
});
