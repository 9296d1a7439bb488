import {
    finishLoading,
    getEngine,
    getSession,
    startPlayingApp,
    VIDEO_A,
} from '@test/fixtures/startPlaybackApp';

test.each([
    [5000, -10_000, 0],
    [20_000, 10_000, 30_000],
    [595_000, 10_000, 600_000],
])('a skip from %i ms by %i ms lands on %i ms', async (positionMs, distanceMs, expectedMs) => {
    const app = await startPlayingApp();
    getEngine(app).emitPosition(positionMs);

    app.playback.transport.seekBy(distanceMs);

    expect(getEngine(app).positionMs).toBe(expectedMs);
});

test('the speed carries over to the next video', async () => {
    const app = await startPlayingApp();
    app.playback.transport.setSpeed(1.5);

    app.playback.goToNext();
    await finishLoading(app);

    expect(getEngine(app).output.rate).toBe(1.5);
});

test('a position event leaves the playback state unchanged', async () => {
    const app = await startPlayingApp();
    const state = app.playback.stores.state.getState();

    getEngine(app).emitPosition(8000);

    expect(app.playback.stores.state.getState()).toBe(state);
});

test('follows a pause from the lock screen', async () => {
    const app = await startPlayingApp();

    getEngine(app).emit({ type: 'playing', isPlaying: false });

    expect(getSession(app).isPlaying).toBe(false);
});

test('a late report of playing does not undo a pause', async () => {
    const app = await startPlayingApp();
    app.playback.transport.pause();

    getEngine(app).emit({ type: 'playing', isPlaying: true });
    getEngine(app).emit({ type: 'playing', isPlaying: false });

    expect([getEngine(app).isPlaying, getSession(app).isPlaying]).toEqual([false, false]);
});

test('keeps the screen awake only while playing', async () => {
    const app = await startPlayingApp();
    const { display } = app.platform.videoPlayback;
    expect(display.isKeptAwake).toBe(true);

    app.playback.transport.pause();

    expect(display.isKeptAwake).toBe(false);
});

test('reports the end of streaming on a pause', async () => {
    const app = await startPlayingApp();
    const reportedValues = [];
    app.playback.subscribeToStreaming(() => reportedValues.push(app.playback.isStreaming()));

    app.playback.transport.pause();

    expect(reportedValues).toEqual([false]);
});

describe('in the background', () => {
    test.each([
        [false, false, false],
        [true, false, true],
        [false, true, true],
    ])(
        'with background audio %s and picture in picture %s, isPlaying is %s',
        async (isBackgroundAudioEnabled, isPictureInPicture, isPlaying) => {
            const app = await startPlayingApp();
            app.settings.updateDeviceSettings({ isBackgroundAudioEnabled });
            app.playback.presentation.setPictureInPicture(isPictureInPicture);

            app.platform.lifecycle.setForeground(false);

            expect(getEngine(app)).toMatchObject({
                isPlaying,
                output: { isBackgroundAudioEnabled },
            });
        },
    );

    test.each([
        ['closed', false],
        ['expanded', true],
    ])('after the picture-in-picture window is %s, isPlaying is %s', async (action, isPlaying) => {
        const app = await startPlayingApp();
        app.playback.presentation.setPictureInPicture(true);
        app.platform.lifecycle.setForeground(false);

        app.playback.presentation.setPictureInPicture(false);
        getEngine(app).emitPosition(1000);
        if (action === 'expanded') app.platform.lifecycle.setForeground(true);
        await app.platform.clock.advance(1000);
        getEngine(app).emitPosition(2000);

        expect(getEngine(app).isPlaying).toBe(isPlaying);
    });
});

describe('the sleep timer', () => {
    test.each([
        [899_999, true],
        [900_000, false],
    ])('of 15 minutes, after %i ms, leaves isPlaying %s', async (elapsedMs, isPlaying) => {
        const app = await startPlayingApp();
        app.playback.sleepTimer.startTimer(900_000);

        await app.platform.clock.advance(elapsedMs);

        expect(getEngine(app).isPlaying).toBe(isPlaying);
    });

    test('expires on a position event while timers are suspended', async () => {
        const app = await startPlayingApp();
        const { clock } = app.platform;
        app.playback.sleepTimer.startTimer(900_000);
        jest.spyOn(clock, 'now').mockReturnValue(clock.now() + 900_000);

        getEngine(app).emitPosition(1000);

        expect(getEngine(app).isPlaying).toBe(false);
    });

    test('stops at the end of the video instead of playing the next', async () => {
        const app = await startPlayingApp();
        app.playback.sleepTimer.stopAtEndOfVideo();

        getEngine(app).emit({ type: 'ended' });

        expect(app.playback.stores.state.getState()).toMatchObject({
            session: { video: VIDEO_A, status: 'ended' },
            sleepTimer: null,
        });
    });
});
