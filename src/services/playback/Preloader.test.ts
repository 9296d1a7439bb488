import { flushPromises } from '@test/fakes/FakeClock';
import {
    getEngine,
    getLiveEngines,
    getSession,
    startPlayingApp,
} from '@test/fixtures/startPlaybackApp';
import type { TestApp } from '@test/fixtures/startTestApp';
import { SourceError } from '@/services/sources/SourceError';

const getLoadedTitles = (app: TestApp) => getLiveEngines(app).map(({ source }) => source.title);

async function playUntil(app: TestApp, positionMs: number): Promise<void> {
    getEngine(app).emitPosition(positionMs);
    await flushPromises();
}

test.each([
    ['wifi', 4999, ['A']],
    ['wifi', 5000, ['A', 'B']],
    ['cellular', 569_999, ['A']],
    ['cellular', 570_000, ['A', 'B']],
] as const)(
    'on %s at %i ms of 10 minutes, holds %j',
    async (networkType, positionMs, expectedTitles) => {
        const app = await startPlayingApp();
        app.platform.network.setType(networkType);

        await playUntil(app, positionMs);

        expect(getLoadedTitles(app)).toEqual(expectedTitles);
    },
);

test('Next plays the preloaded engine at once, with no provider request', async () => {
    const app = await startPlayingApp();
    await playUntil(app, 5000);
    const preloadedEngine = getLiveEngines(app)[1];
    preloadedEngine.emit({ type: 'ready', durationMs: 90_000 });
    expect(preloadedEngine.isPlaying).toBe(false);
    app.source.calls.length = 0;

    app.playback.goToNext();

    expect(getSession(app)).toMatchObject({ engine: preloadedEngine, status: 'ready' });
    expect(preloadedEngine.isPlaying).toBe(true);
    await flushPromises();
    expect(app.source.calls).toEqual([]);
});

test('releases the preloaded video when another one becomes next', async () => {
    const app = await startPlayingApp();
    await playUntil(app, 5000);

    app.playback.queue.moveItem(2, 1);
    await playUntil(app, 5250);

    expect(getLoadedTitles(app)).toEqual(['A', 'C']);
});

test.each([
    ['android', ['A']],
    ['ios', ['A', 'B']],
])('during picture in picture, %s keeps %j loaded', async (os, expectedTitles) => {
    const app = await startPlayingApp();
    app.platform.device.os = os;
    await playUntil(app, 5000);

    app.playback.presentation.setPictureInPicture(true);
    await playUntil(app, 5250);

    expect(getLoadedTitles(app)).toEqual(expectedTitles);
});

test('does not preload from an account that allows no background request', async () => {
    const app = await startPlayingApp();
    jest.spyOn(app.sources, 'canRequestInBackground').mockReturnValue(false);

    await playUntil(app, 590_000);

    expect(app.source.calls).toEqual(['getStreamSpec:A.mp4']);
});

test('does not repeat a failed preload, and loads that video again on Next', async () => {
    const app = await startPlayingApp();
    app.source.calls.length = 0;
    app.source.failure = new SourceError('fileUnavailable', 'status=403');
    await playUntil(app, 5000);
    await playUntil(app, 5250);
    app.source.failure = null;

    app.playback.goToNext();
    await flushPromises();

    expect(app.source.calls).toEqual(['getStreamSpec:B.mp4', 'getStreamSpec:B.mp4']);
    expect(getEngine(app).isPlaying).toBe(true);
});

test('renews a preloaded URL that expired during a long video', async () => {
    const app = await startPlayingApp();
    const expiresAt = app.platform.clock.now() + 3_600_000;
    jest.spyOn(app.source, 'getStreamSpec').mockResolvedValueOnce({
        url: 'expiring',
        headers: {},
        expiresAt,
    });
    await playUntil(app, 5000);
    await app.platform.clock.advance(3_600_000);

    await playUntil(app, 570_000);

    expect(getLiveEngines(app)[1].source.url).toBe('https://source.test/B.mp4');
});
