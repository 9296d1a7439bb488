import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { renderPlayer } from '@test/fixtures/renderPlayer';
import { getSession, startPlaybackApp } from '@test/fixtures/startPlaybackApp';
import { createTestVideo } from '@test/fixtures/startTestApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const getSeekBar = () => screen.getByLabelText('Playback position');

test('leaves for the Library when nothing is playing', async () => {
    const view = await renderApp(await startPlaybackApp(), '/player');

    expect(view.getPathname()).toBe('/');
});

describe('portrait', () => {
    test('pauses the video and offers Play', async () => {
        const { engine } = await renderPlayer();

        pressButton('Pause');

        expect(engine.isPlaying).toBe(false);
        expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    });

    test('a position event updates the seek bar without rendering the video again', async () => {
        const { app, engine } = await renderPlayer();
        const { surfaceProps } = app.platform.videoPlayback;

        act(() => engine.emitPosition(1000));

        expect(getSeekBar()).toHaveAccessibilityValue({ text: '0:01 of 10:00' });
        expect(app.platform.videoPlayback.surfaceProps).toBe(surfaceProps);
    });

    test('a screen reader adjusts the seek bar by 10 s', async () => {
        const { engine } = await renderPlayer();

        fireEvent(getSeekBar(), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });

        expect(engine.positionMs).toBe(10_000);
    });

    test('dragging the seek bar seeks to where the drag ends', async () => {
        const { engine } = await renderPlayer();
        fireEvent(getSeekBar(), 'layout', { nativeEvent: { layout: { width: 300 } } });
        await act(async () => jest.runOnlyPendingTimers());

        act(() =>
            fireGestureHandler(getByGestureTestId('seek-bar-drag'), [
                { state: State.ACTIVE, x: 30 },
                { state: State.END, x: 120 },
            ]),
        );

        expect(engine.positionMs).toBe(240_000);
    });

    test('the Up next card counts down, and Cancel stops at the end', async () => {
        const { app, engine } = await renderPlayer();
        await act(async () => engine.emitPosition(593_000));
        expect(screen.getByText('Up next in 7 s')).toBeOnTheScreen();

        pressButton('Cancel auto-play');
        act(() => engine.emit({ type: 'ended' }));

        expect(getSession(app).video.name).toBe('A.mp4');
        expect(screen.getByRole('button', { name: 'Play again' })).toBeOnTheScreen();
    });

    test('says so when picture in picture is refused', async () => {
        const { app } = await renderPlayer();
        app.platform.videoPlayback.isPictureInPictureAllowed = false;

        pressButton('Picture in picture');

        expect(await screen.findByText(/Picture in picture didn’t start/)).toBeOnTheScreen();
        expect(app.playback.stores.presentation.getState().isPictureInPicture).toBe(false);
    });
});

describe('fullscreen', () => {
    test.each([
        [false, 0],
        [true, 1],
    ])(
        'with a screen reader %s, %i Pause button remains after 4 s',
        async (hasScreenReader, expectedCount) => {
            const { app, advanceClock } = await renderPlayer();
            app.platform.videoPlayback.display.hasScreenReader = hasScreenReader;
            pressButton('Fullscreen');

            await advanceClock(4000);

            expect(screen.queryAllByRole('button', { name: 'Pause' })).toHaveLength(expectedCount);
        },
    );

    test('the lock leaves only Unlock and disables the gestures', async () => {
        await renderPlayer();
        pressButton('Fullscreen');

        pressButton('Lock controls');
        await act(async () => jest.runOnlyPendingTimers());

        expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Unlock controls')]);
        expect(getByGestureTestId('seek-drag').config.enabled).toBe(false);
    });

    test('a pinch fills the screen', async () => {
        const { app } = await renderPlayer();

        act(() =>
            fireGestureHandler(getByGestureTestId('pinch'), [{ state: State.END, scale: 1.4 }]),
        );

        expect(app.platform.videoPlayback.surfaceProps.contentFit).toBe('cover');
        expect(screen.getByText('Fill the screen')).toBeOnTheScreen();
    });

    test('leaving the Player restores the orientation', async () => {
        const { app } = await renderPlayer();
        const { display } = app.platform.videoPlayback;
        pressButton('Fullscreen');
        expect(display.isFullscreen).toBe(true);

        pressButton('Minimize player');

        expect(display.isFullscreen).toBe(false);
    });

    if (Platform.OS === 'android') {
        test('the back button leaves fullscreen before the Player', async () => {
            const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
            const { app, view } = await renderPlayer();
            pressButton('Fullscreen');

            act(() => expect(listenerSpy.mock.lastCall[1](undefined)).toBe(true));

            expect(app.platform.videoPlayback.display.isFullscreen).toBe(false);
            expect(view.getPathname()).toBe('/player');
        });
    }
});

describe('a failure', () => {
    test('names the format that the phone cannot play, and Skip moves on', async () => {
        const { app, advanceClock } = await renderPlayer();
        act(() => app.playback.playNext([createTestVideo('Old.wmv')]));
        pressButton('Next');
        expect(await screen.findByText('This phone can’t play WMV videos.')).toBeOnTheScreen();

        pressButton('Skip');
        await advanceClock(0);

        expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
    });

    test('of the network names the position that Retry continues from', async () => {
        const { app, engine, advanceClock } = await renderPlayer();
        act(() => {
            app.playback.transport.seekTo(124_000);
            app.platform.network.setType('offline');
            engine.emit({ type: 'failed' });
        });
        await advanceClock(30_000);
        expect(screen.getByRole('alert')).toHaveTextContent(/Can’t play this file.*from 2:04\./);

        act(() => app.platform.network.setType('wifi'));
        pressButton('Retry');
        await advanceClock(0);

        expect(getSeekBar()).toHaveAccessibilityValue({ text: '2:04 of 10:00' });
    });
});
