import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { saveProgress } from '@test/fixtures/saveProgress';
import { createTestVideo, FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';
import type { TestApp } from '@test/fixtures/startTestApp';
import { chooseVideoAction, getRowTitles, getVideoRow } from '@test/fixtures/videoLists';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ProviderId } from '@/types/source';

const alps = createTestVideo('Alps.mp4');
const beach = createTestVideo('Beach.mp4');
const city = createTestVideo('City.mp4');
let app: TestApp;
let view: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
    app = await startTestApp();
    await app.addFakeAccount();
    app.library.addVideos([alps, beach, city]);
    view = await renderApp(app);
});

const getPlaybackState = () => app.playback.stores.state.getState();
const pressRow = (title: string) => act(async () => fireEvent.press(getVideoRow(title)));

function getPlaylistVideoNames() {
    const [playlist] = app.playlists.getPlaylists();
    return app.playlists.getItems(playlist!.id).map(({ video }) => video.name);
}

it('plays the tapped video with the list as the queue', async () => {
    await pressRow('Beach');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(view.getPathname()).toBe('/player');
    expect(getPlaybackState().session?.video.name).toBe('Beach.mp4');
    expect(getPlaybackState().queue?.items).toHaveLength(3);
});

describe('actions sheet', () => {
    it('removes a video from the library, and restores it on Undo', () => {
        chooseVideoAction('Beach', 'Remove from library');
        expect(getRowTitles()).toEqual(['Alps', 'City']);

        pressButton('Undo');

        expect(getRowTitles()).toEqual(['Alps', 'Beach', 'City']);
    });

    it('marks a video as watched, then as unwatched', () => {
        chooseVideoAction('Beach', 'Mark as watched');
        expect(screen.getByLabelText(/ · Watched$/)).toBeOnTheScreen();

        chooseVideoAction('Beach', 'Mark as unwatched');

        expect(screen.queryByLabelText(/ · Watched$/)).toBeNull();
    });

    it('plays a partly watched video from the beginning', async () => {
        act(() => saveProgress(app, createTestVideo('Lake.mp4')));

        await act(async () => fireEvent(getVideoRow('Lake'), 'longPress'));
        await act(async () => pressButton('Play from the beginning'));

        expect(getPlaybackState().session?.video.name).toBe('Lake.mp4');
        expect(app.playback.stores.position.getState().positionMs).toBe(0);
    });

    it('creates the first playlist from the picker', () => {
        chooseVideoAction('Beach', 'Add to playlist');

        fireEvent.changeText(screen.getByLabelText('Name'), ' Trips ');
        pressButton('Create');

        expect(screen.getByText('Added 1 video to “Trips”')).toBeOnTheScreen();
        expect(getPlaylistVideoNames()).toEqual(['Beach.mp4']);
    });

    it('says that a playlist has the video already', () => {
        act(() => void app.playlists.addVideos(app.playlists.createPlaylist('Trips'), [beach]));
        chooseVideoAction('Beach', 'Add to playlist');

        pressButton('Trips · Already added');

        expect(screen.getByText('Already in “Trips”')).toBeOnTheScreen();
    });
});

describe('multi-select', () => {
    beforeEach(() => chooseVideoAction('Alps', 'Select'));

    it('adds the selection to a playlist, and ends', () => {
        act(() => void app.playlists.createPlaylist('Trips'));
        fireEvent.press(getVideoRow('City'));

        pressButton('Add to playlist');
        pressButton('Trips · 0 videos');

        expect(getPlaylistVideoNames()).toEqual(['Alps.mp4', 'City.mp4']);
        expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
    });

    it('removes every video after "Select all"', () => {
        pressButton('Select all');

        pressButton('More');
        pressButton('Remove from library');

        expect(screen.getByText('Removed 3 videos from your library')).toBeOnTheScreen();
    });

    it('disables the actions while nothing is selected', () => {
        fireEvent.press(getVideoRow('Alps'));

        expect(screen.getByRole('button', { name: 'Add to playlist' })).toBeDisabled();
    });
});

describe('an unavailable row', () => {
    function receiveVideo(provider: ProviderId) {
        act(() => {
            app.editor.saveRecord(app.stores.accounts, 'other', { provider, label: 'Family' });
            app.library.addVideos([createTestVideo('Lake.mp4', { accountId: 'other' })]);
        });
    }

    it('offers to connect an account that arrived by sync', async () => {
        receiveVideo('webdav');
        expect(screen.getByText('Connect Family to play')).toBeOnTheScreen();

        await pressRow('Lake');
        await act(async () => pressButton('Connect'));

        expect(view.getPathname()).toBe('/connect/webdav');
    });

    it('explains a video on another device instead of playing it', async () => {
        receiveVideo('local');

        await pressRow('Lake');

        expect(screen.getByText(/stored on another of your devices/)).toBeOnTheScreen();
        expect(getPlaybackState().queue).toBeNull();
    });

    it('asks to reconnect an account whose sign-in expired', () => {
        act(() => app.stores.connections.update(FAKE_ACCOUNT_ID, { status: 'reauth' }));

        expect(screen.getAllByText('Reconnect Home NAS to play')).toHaveLength(3);
    });

    it('queues a download as the remedy while offline', async () => {
        act(() => app.platform.network.setType('offline'));

        await pressRow('Beach');
        await act(async () => pressButton('Download when online'));

        expect(app.stores.downloads.getAll()).toMatchObject([{ id: beach.id }]);
    });
});
