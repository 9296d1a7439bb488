import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { createTestVideo, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { chooseVideoAction, getRowTitles } from '@test/fixtures/videoLists';
import { act, fireEvent, screen } from '@testing-library/react-native';

let app: TestApp;
let playlistId: string;
let view: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
    app = await startTestApp();
    await app.addFakeAccount();
    playlistId = app.playlists.createPlaylist('Trips');
    const videos = ['City.mp4', 'Alps.mp4', 'Beach.mp4'].map((name) => createTestVideo(name));
    app.playlists.addVideos(playlistId, videos);
    view = await renderApp(app, `/playlists/${playlistId}`);
});

it.each([
    ['Beach', 'moveUp', ['City', 'Beach', 'Alps']],
    ['City', 'moveDown', ['Alps', 'City', 'Beach']],
    ['City', 'moveUp', ['City', 'Alps', 'Beach']],
])('gives %s the accessibility action %s', (title, actionName, expectedTitles) => {
    const dragHandle = screen.getByRole('button', { name: `Reorder ${title}` });

    fireEvent(dragHandle, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getRowTitles()).toEqual(expectedTitles);
});

it('removes an item, and restores it on Undo', () => {
    chooseVideoAction('Alps', 'Remove from playlist');
    expect(getRowTitles()).toEqual(['City', 'Beach']);

    pressButton('Undo');

    expect(getRowTitles()).toEqual(['City', 'Alps', 'Beach']);
});

it('plays the first item on "Play all"', async () => {
    await act(async () => pressButton('Play all'));

    expect(app.playback.stores.state.getState()).toMatchObject({
        title: 'Trips',
        session: { video: { name: 'City.mp4' } },
    });
});

it('starts a shuffled queue on "Shuffle"', async () => {
    await act(async () => pressButton('Shuffle'));

    expect(app.playback.stores.state.getState().queue?.unshuffledItems).toHaveLength(3);
});

it('explains instead of playing when no item is available', async () => {
    act(() => app.platform.network.setType('offline'));

    await act(async () => pressButton('Play all'));

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

it('queues every item on "Download all"', async () => {
    act(() => app.platform.network.setType('cellular'));

    await act(async () => pressButton('Download all'));

    expect(app.stores.downloads.size).toBe(3);
});

it('returns to Playlists after a deletion', async () => {
    pressButton('More options');
    pressButton('Delete playlist');

    await act(async () => pressButton('Delete'));

    expect(view.getPathname()).toBe('/playlists');
});

it('says so when another device deletes the open playlist', () => {
    act(() => app.stores.playlists.update(playlistId, { data: null }));

    expect(screen.getByText('This playlist was deleted')).toBeOnTheScreen();
});
