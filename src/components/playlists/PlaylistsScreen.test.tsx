import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { createTestVideo, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { getRowTitles } from '@test/fixtures/videoLists';
import { act, fireEvent, screen } from '@testing-library/react-native';

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
});

async function openPlaylistMenu() {
    app.playlists.createPlaylist('Trips');
    await renderApp(app, '/playlists');
    pressButton('More actions for Trips');
}

it.each([
    ['  Trips ', ['Trips']],
    ['   ', []],
])('creates from the empty state with the name %j the playlists %j', async (name, names) => {
    await renderApp(app, '/playlists');
    pressButton('Create playlist');

    fireEvent.changeText(screen.getByLabelText('Name'), name);
    pressButton('Create');

    expect(app.playlists.getPlaylists().map((playlist) => playlist.name)).toEqual(names);
});

it.each([
    [[3_600_000, 720_000], '2 videos · 1 h 12 min'],
    [[3_600_000, null], '2 videos · over 1 h'],
    [[null], '1 video'],
])('summarizes the durations %j as %j', async (durations, expectedSummary) => {
    app.playlists.addVideos(
        app.playlists.createPlaylist('Trips'),
        durations.map((durationMs, index) => createTestVideo(`${index}.mp4`, { durationMs })),
    );

    await renderApp(app, '/playlists');

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

it('renames a playlist', async () => {
    await openPlaylistMenu();
    pressButton('Rename playlist');

    fireEvent.changeText(screen.getByDisplayValue('Trips'), 'Summer');
    pressButton('Save');

    expect(getRowTitles()).toEqual(['Summer']);
});

it.each([
    ['Delete', []],
    ['Cancel', ['Trips']],
])('after %j in the deletion dialog, lists %j', async (answer, expectedNames) => {
    await openPlaylistMenu();
    pressButton('Delete playlist');

    await act(async () => pressButton(answer));

    expect(getRowTitles()).toEqual(expectedNames);
});
