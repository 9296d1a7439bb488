import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { renderPlayer } from '@test/fixtures/renderPlayer';
import { startTestApp } from '@test/fixtures/startTestApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Keyboard, Platform } from 'react-native';

test('a dialog dismisses the keyboard, which would cover its buttons', async () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
    await renderApp(await startTestApp());
    act(() => router.push('/connect/webdav'));
    fireEvent.changeText(screen.getByLabelText('Username'), 'viewer');
    dismissSpy.mockClear();

    await act(async () => router.back());

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(dismissSpy).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
    test('the back button closes a sheet before it leaves fullscreen', async () => {
        const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
        const { app } = await renderPlayer();
        pressButton('Fullscreen');
        pressButton('Subtitles');

        // React Native calls the listener that was added last.
        await act(async () => listenerSpy.mock.lastCall[1](undefined));

        expect(screen.queryByRole('heading', { name: 'Subtitles' })).toBeNull();
        expect(app.platform.videoPlayback.display.isFullscreen).toBe(true);
    });
}
