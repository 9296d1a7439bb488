import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/fixtures/renderApp';
import {
    addVideo,
    downloadVideos,
    runTransfers,
    startDownloadApp,
} from '@test/fixtures/startDownloadApp';
import type { TestApp } from '@test/fixtures/startTestApp';

async function pressButton(app: TestApp, name: string) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(() => runTransfers(app));
}

/** Renders a playlist of `fileNames` on an iPhone. */
async function renderPlaylist(fileNames: string[]) {
    const { app, source } = await startDownloadApp();
    app.platform.device.os = 'ios';
    const videos = fileNames.map((name) => addVideo(source, name));
    const playlistId = app.playlists.createPlaylist('Trips');
    app.playlists.addVideos(playlistId, videos);
    await renderApp(app, `/playlists/${playlistId}`);
    return { app, videos };
}

const getDownloadNames = (app: TestApp) =>
    app.stores.downloads.getAll().map(({ video }) => video.name);

test('starts playable videos without a question', async () => {
    const { app } = await renderPlaylist(['a.mp4', 'b.mov']);

    await pressButton(app, 'Download all');

    expect(screen.getByText('Downloading 2 videos')).toBeOnTheScreen();
    expect(getDownloadNames(app)).toEqual(['a.mp4', 'b.mov']);
});

test.each([
    ['Download anyway', ['a.mp4', 'b.mkv']],
    ['Download the others', ['a.mp4']],
    ['Cancel', []],
])('after the format warning, "%s" downloads %j', async (label, expectedNames) => {
    const { app } = await renderPlaylist(['a.mp4', 'b.mkv']);
    await pressButton(app, 'Download all');
    expect(screen.getByText('This phone can’t play MKV')).toBeOnTheScreen();

    await pressButton(app, label);

    expect(getDownloadNames(app)).toEqual(expectedNames);
});

test('says when the download waits for Wi-Fi', async () => {
    const { app } = await renderPlaylist(['a.mp4']);
    act(() => app.platform.network.setType('cellular'));

    await pressButton(app, 'Download all');

    expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
});

test('says when every video is in Downloads already', async () => {
    const { app, videos } = await renderPlaylist(['a.mp4']);
    await act(() => downloadVideos(app, videos));

    await pressButton(app, 'Download all');

    expect(screen.getByText('Already in Downloads')).toBeOnTheScreen();
});
