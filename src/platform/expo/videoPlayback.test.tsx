import { flushPromises } from '@test/fakes/FakeClock';
import { act, render, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync } from 'expo-screen-orientation';
import { createVideoPlayer } from 'expo-video';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { createExpoVideoPlayback } from './videoPlayback';

jest.mock('expo-video', () => ({
    VideoView: 'VideoView',
    createVideoPlayer: jest.fn(() => {
        const emitter = new (require('node:events').EventEmitter)();
        return {
            playbackRate: 1,
            staysActiveInBackground: false,
            availableAudioTracks: [],
            availableSubtitleTracks: [],
            play: jest.fn(),
            pause: jest.fn(),
            release: jest.fn(),
            replace: jest.fn(),
            replaceAsync: jest.fn((source) => mockLoadSource(source)),
            emit: (name, payload) => emitter.emit(name, payload),
            addListener(name, listener) {
                emitter.on(name, listener);
                return { remove: () => emitter.off(name, listener) };
            },
        };
    }),
}));
jest.mock('expo-brightness', () => ({
    getBrightnessAsync: jest.fn(async () => 0.4),
    setBrightnessAsync: jest.fn(),
    restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-screen-orientation', () => ({
    lockAsync: jest.fn(),
    OrientationLock: { LANDSCAPE: 'landscape', PORTRAIT_UP: 'portraitUp' },
}));

const mockLoadSource = jest.fn();

const SOURCE = { url: 'https://nas.test/a.mp4', headers: { Authorization: 'Basic x' }, title: 'A' };
const PHOTOS_SOURCE = { url: 'ph://1', headers: {}, title: 'A' };
const OUTPUT = { rate: 1, volume: 1, isBackgroundAudioEnabled: false };
const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

function createEngine(source = SOURCE) {
    const events = [];
    const engine = createExpoVideoPlayback().createEngine(source, (event) => events.push(event));
    return { engine, events, player: engine.player };
}

describe('the engine', () => {
    test('loads the URL with its headers and title, paused', () => {
        const { player } = createEngine();

        expect(createVideoPlayer).toHaveBeenCalledWith({
            uri: 'https://nas.test/a.mp4',
            headers: { Authorization: 'Basic x' },
            metadata: { title: 'A' },
        });
        expect(player.play).not.toHaveBeenCalled();
    });

    test('reports positions in milliseconds, and only once it is ready', () => {
        const { player, events } = createEngine();
        player.duration = 600;

        player.emit('timeUpdate', { currentTime: 0, bufferedPosition: -1 });
        player.emit('statusChange', { status: 'readyToPlay' });
        player.emit('timeUpdate', { currentTime: 240.25, bufferedPosition: 260 });

        expect(events).toEqual([
            { type: 'ready', durationMs: 600_000 },
            { type: 'position', positionMs: 240_250, bufferedMs: 260_000 },
        ]);
    });

    test.each([
        ['readyToPlay', { type: 'playing', isPlaying: false }],
        ['loading', { type: 'buffering' }],
        ['error', { type: 'failed' }],
    ])('a stop in status %s is reported as %j', (status, expectedEvent) => {
        const { player, events } = createEngine();

        player.emit('statusChange', { status });
        player.emit('playingChange', { isPlaying: false });

        expect(events.at(-1)).toEqual(expectedEvent);
    });

    test('applies a rate only on play, because its setter starts a paused player on iOS', () => {
        const { engine, player } = createEngine();

        engine.setOutput({ ...OUTPUT, rate: 1.5 });
        expect(player.playbackRate).toBe(1);

        engine.play();
        expect(player.playbackRate).toBe(1.5);
    });

    test('background audio also turns on the lock-screen controls', () => {
        const { engine, player } = createEngine();

        engine.setOutput({ ...OUTPUT, isBackgroundAudioEnabled: true });

        expect(player).toMatchObject({
            staysActiveInBackground: true,
            showNowPlayingNotification: true,
        });
    });

    test('applies a track selection that was made before the tracks were known', () => {
        const { engine, player, events } = createEngine();
        const tracks = [
            { label: 'English', language: 'en' },
            { label: 'Deutsch', language: 'de' },
        ];
        engine.selectTracks({ audioId: '1', subtitleId: '0' });

        Object.assign(player, { availableAudioTracks: tracks, availableSubtitleTracks: tracks });
        player.emit('sourceLoad');

        expect(player).toMatchObject({ audioTrack: tracks[1], subtitleTrack: tracks[0] });
        expect(events.at(-1).tracks.activeAudioId).toBe('1');
    });

    test('reports a Photos asset that cannot be loaded', async () => {
        mockLoadSource.mockRejectedValueOnce(new Error('not a valid PHAsset URL'));
        const { events } = createEngine(PHOTOS_SOURCE);

        await flushPromises();

        expect(events).toEqual([{ type: 'failed' }]);
    });

    test('repeats a seek once the Photos asset has loaded', async () => {
        const { engine, player } = createEngine(PHOTOS_SOURCE);
        engine.seekTo(240_000);
        player.currentTime = 0;

        await flushPromises();

        expect(player.currentTime).toBe(240);
    });

    test('ends the transfer and its events at once, and frees the player afterwards', () => {
        jest.useFakeTimers();
        const { engine, player, events } = createEngine();

        engine.release();
        player.emit('playToEnd');
        expect(player.replaceAsync).toHaveBeenCalledWith(null);
        expect(player.release).not.toHaveBeenCalled();
        jest.runAllTimers();

        expect(events).toEqual([]);
        expect(player.release).toHaveBeenCalledTimes(1);
    });
});

describe('the views', () => {
    test('the surface shows the engine without system controls and reports picture in picture', () => {
        const { VideoSurface } = createExpoVideoPlayback();
        const { engine, player } = createEngine();
        const onChange = jest.fn();
        render(
            <VideoSurface engine={engine} contentFit="cover" onPictureInPictureChange={onChange} />,
        );

        act(() => screen.root.props.onPictureInPictureStop());

        expect(screen.root.props).toMatchObject({
            player,
            nativeControls: false,
            allowsPictureInPicture: true,
        });
        expect(onChange).toHaveBeenCalledWith(false);
    });

    test('only iOS has an AirPlay button', () => {
        expect(createExpoVideoPlayback().AirPlayButton === null).toBe(isAndroid);
    });
});

describe('picture in picture', () => {
    function renderSurface() {
        jest.useFakeTimers();
        const { VideoSurface } = createExpoVideoPlayback();
        const { engine, player } = createEngine();
        const ref = createRef();
        render(
            <VideoSurface
                ref={ref}
                engine={engine}
                contentFit="contain"
                onPictureInPictureChange={jest.fn()}
            />,
        );
        return { engine, player, surface: ref.current };
    }

    const openWindow = () => act(() => screen.root.props.onPictureInPictureStart());

    test.each([
        [true, 'fulfilled'],
        [false, 'rejected'],
    ])('when the window opens is %s, the request is %s', async (doesOpen, expectedStatus) => {
        const { surface } = renderSurface();

        const results = Promise.allSettled([surface.startPictureInPicture()]);
        if (doesOpen) openWindow();
        await jest.runAllTimersAsync();

        expect((await results)[0].status).toBe(expectedStatus);
    });

    test('only Android loads the next source into the player of the window', () => {
        const { engine, player } = renderSurface();
        openWindow();

        engine.release();
        const next = createEngine();
        jest.runAllTimers();

        expect(next.player === player).toBe(isAndroid);
        expect(player.replace).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
        expect(player.release).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
    });

    test('frees a player with no engine once the window has closed', () => {
        const { engine, player } = renderSurface();
        openWindow();
        engine.release();

        act(() => screen.root.props.onPictureInPictureStop());
        jest.runAllTimers();

        expect(player.release).toHaveBeenCalledTimes(1);
        expect(createEngine().player).not.toBe(player);
    });
});

describe('the display', () => {
    test.each([
        [true, 'landscape'],
        [false, 'portraitUp'],
    ])('fullscreen %s locks to %s', async (isFullscreen, expectedLock) => {
        await createExpoVideoPlayback().display.setFullscreen(isFullscreen);

        expect(lockAsync).toHaveBeenCalledWith(expectedLock);
        expect(jest.mocked(NavigationBar.setHidden).mock.calls).toEqual(
            isAndroid ? [[isFullscreen]] : [],
        );
    });

    test.each([
        [true, activateKeepAwakeAsync],
        [false, deactivateKeepAwake],
    ])('keep-awake %s uses a tag of its own', async (shouldKeepAwake, expectedCall) => {
        await createExpoVideoPlayback().display.setKeepAwake(shouldKeepAwake);

        expect(expectedCall).toHaveBeenCalledWith('playback');
    });

    test('restores the brightness from before the first change', async () => {
        const { display } = createExpoVideoPlayback();
        await display.setBrightness(0.9);

        await display.restoreBrightness();

        if (isAndroid) expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
        else expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.4);
    });

    test('leaves a brightness that it never changed', async () => {
        await createExpoVideoPlayback().display.restoreBrightness();

        expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
        expect(Brightness.restoreSystemBrightnessAsync).not.toHaveBeenCalled();
    });
});
