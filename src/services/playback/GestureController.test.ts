import { getEngine, startPlayingApp } from '@test/fixtures/startPlaybackApp';

async function startGestureApp() {
    const app = await startPlayingApp();
    const engine = getEngine(app);
    engine.emitPosition(100_000);
    return { app, engine, gestures: app.playback.gestures };
}

test('consecutive skips add up', async () => {
    const { engine, gestures } = await startGestureApp();

    gestures.skip(-1);
    gestures.skip(-1);

    expect(engine.positionMs).toBe(80_000);
    expect(gestures.feedback.getState()).toEqual({ type: 'skip', distanceMs: -20_000 });
});

test('the feedback disappears after 800 ms', async () => {
    const { app, gestures } = await startGestureApp();
    gestures.skip(1);

    await app.platform.clock.advance(800);

    expect(gestures.feedback.getState()).toBeNull();
});

test.each([
    [true, 160_000],
    [false, 100_000],
])(
    'a drag across half the width with isCompleted=%s ends at %i ms',
    async (isCompleted, expectedMs) => {
        const { engine, gestures } = await startGestureApp();

        gestures.startDrag('seek');
        gestures.dragPosition(0.5);
        gestures.endDrag(isCompleted);

        expect(engine.positionMs).toBe(expectedMs);
    },
);

test('an upward drag raises the brightness until the screen closes', async () => {
    const { app, gestures } = await startGestureApp();
    const { display } = app.platform.videoPlayback;

    gestures.startDrag('brightness');
    gestures.dragLevel(-0.9);
    expect(display.brightnessOverride).toBe(1);

    app.playback.presentation.closeScreen();
    expect(display.brightnessOverride).toBeNull();
});

test('a downward drag lowers the volume', async () => {
    const { engine, gestures } = await startGestureApp();

    gestures.startDrag('volume');
    gestures.dragLevel(0.33);

    expect(engine.output.volume).toBe(0.5);
});

test('a long press plays at 2x, then returns to the chosen speed', async () => {
    const { app, engine, gestures } = await startGestureApp();
    app.playback.transport.setSpeed(1.25);

    gestures.setFastForwarding(true);
    expect(engine.output.rate).toBe(2);

    gestures.setFastForwarding(false);
    expect(engine.output.rate).toBe(1.25);
});
