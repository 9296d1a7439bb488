import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { createTestVideo, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { chooseVideoAction, getRowTitles } from '@test/fixtures/videoLists';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const videos = ['Alps.mp4', 'Beach.mp4', 'City.mp4'].map((name) => createTestVideo(name));
let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
    await app.addFakeAccount();
});

it('announces a sheet when it opens', async () => {
    await renderApp(app, '/playlists');

    pressButton('Create playlist');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('New playlist');
});

it('announces the error of a field', async () => {
    await renderApp(app, '/playlists');
    pressButton('Create playlist');

    pressButton('Create');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name.');
});

it.each([
    ['Move up', ['Beach', 'Alps', 'City']],
    ['Move down', ['Alps', 'City', 'Beach']],
])('reorders a playlist without dragging, by "%s"', async (action, expectedTitles) => {
    const playlistId = app.playlists.createPlaylist('Trips');
    app.playlists.addVideos(playlistId, videos);
    await renderApp(app, `/playlists/${playlistId}`);

    chooseVideoAction('Beach', action);

    expect(getRowTitles()).toEqual(expectedTitles);
});

it('dismisses a toast when another tab opens', async () => {
    app.library.addVideos(videos);
    await renderApp(app);
    chooseVideoAction('Beach', 'Remove from library');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('tab', { name: 'Downloads' }));

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it.each([
    [false, 0],
    [true, 1],
])(
    'with hasScreenReader=%p, %d Undo buttons remain after 7 s',
    async (hasScreenReader, expectedCount) => {
        app.platform.videoPlayback.display.hasScreenReader = hasScreenReader;
        app.library.addVideos(videos);
        await renderApp(app);
        chooseVideoAction('Beach', 'Remove from library');

        await act(() => jest.advanceTimersByTimeAsync(7000));

        expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
    },
);
