import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { renderApp } from '@test/fixtures/renderApp';
import {
    addVideo,
    downloadVideos,
    readDownloadFiles,
    runTransfers,
    startDownloadApp,
} from '@test/fixtures/startDownloadApp';
import { FAKE_ACCOUNT_ID, type TestApp } from '@test/fixtures/startTestApp';
import * as statusHook from '@/hooks/downloads/useDownloadStatus';

jest.mock('expo-keep-awake');

async function pressButton(app: TestApp, name: string | RegExp) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(() => runTransfers(app));
}

async function renderStalledDownload() {
    const { app, source, video } = await startDownloadApp();
    source.faults = [{ type: 'stall', afterBytes: 4 }];
    await downloadVideos(app, [video]);
    await renderApp(app, '/downloads');
    return { app, video };
}

async function renderCompletedDownload() {
    const { app, video } = await startDownloadApp();
    await downloadVideos(app, [video]);
    return { app, video, view: await renderApp(app, '/downloads') };
}

test('the empty state leads to the Library', async () => {
    const { app } = await startDownloadApp();
    const view = await renderApp(app, '/downloads');

    await pressButton(app, 'Go to Library');

    expect(view.getPathname()).toBe('/');
});

test('shows the space used and the space free', async () => {
    await renderCompletedDownload();

    expect(await screen.findByText('38 GB free')).toBeOnTheScreen();
    expect(screen.getByText('10 B')).toBeOnTheScreen();
});

test('a running download shows its progress and the time left', async () => {
    const { app, video } = await renderStalledDownload();

    act(() =>
        app.downloads.activity.progress.put({ id: video.id, bytesDone: 4, bytesPerSecond: 0.1 }),
    );

    expect(screen.getByText('4 B of 10 B · 1 min left')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Summit' })).toHaveAccessibilityValue({
        now: 40,
    });
    expect(screen.getByText(/may pause downloads when you lock it/)).toBeOnTheScreen();
});

test('a progress tick re-renders only its own row', async () => {
    const { app, source, video } = await startDownloadApp();
    source.permanentFault = { type: 'stall', afterBytes: 4 };
    await downloadVideos(app, [video, addVideo(source, 'b.mp4'), addVideo(source, 'c.mp4')]);
    await renderApp(app, '/downloads');
    const useDownloadStatus = jest.spyOn(statusHook, 'useDownloadStatus');

    act(() =>
        app.downloads.activity.progress.put({ id: video.id, bytesDone: 8, bytesPerSecond: 1 }),
    );

    expect(useDownloadStatus.mock.calls.map(([download]) => download.id)).toEqual([video.id]);
});

test('Pause keeps the bytes', async () => {
    const { app } = await renderStalledDownload();

    await pressButton(app, 'Pause Summit');

    expect(screen.getByText('Paused · 4 B of 10 B')).toBeOnTheScreen();
});

test('Resume moves the video to the completed section', async () => {
    const { app } = await renderStalledDownload();
    await pressButton(app, 'Pause Summit');

    await pressButton(app, 'Resume Summit');

    expect(screen.getByText('On this phone')).toBeOnTheScreen();
    expect(screen.queryByText('In progress')).toBeNull();
});

test('Cancel asks before it deletes downloaded bytes', async () => {
    const { app } = await renderStalledDownload();
    await pressButton(app, 'Pause Summit');

    await pressButton(app, 'Cancel Summit');
    expect(screen.getByText('This deletes the 4 B downloaded so far.')).toBeOnTheScreen();
    await pressButton(app, 'Cancel download');

    expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
    expect(readDownloadFiles(app)).toEqual({});
});

test.each([
    ['cellular', 'Paused · Waiting for Wi-Fi'],
    ['offline', 'Waiting for a connection'],
] as const)('on %s the row says "%s"', async (networkType, text) => {
    const { app } = await renderStalledDownload();

    act(() => app.platform.network.setType(networkType));
    await act(() => runTransfers(app));

    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Resume on cellular turns off Wi-Fi only after a confirmation', async () => {
    const { app, video } = await renderStalledDownload();
    act(() => app.platform.network.setType('cellular'));
    await act(() => runTransfers(app));

    await pressButton(app, 'Resume Summit on mobile data');
    await pressButton(app, 'Use mobile data');

    expect(app.stores.downloads.get(video.id)?.state).toBe('done');
});

test.each([
    ['running', renderStalledDownload, true],
    ['completed', renderCompletedDownload, false],
])('keeps the screen awake only for a running download: %s', async (_state, render, isAwake) => {
    jest.mocked(useKeepAwake).mockClear();

    await render();

    expect(jest.mocked(useKeepAwake).mock.calls.length > 0).toBe(isAwake);
});

test('an http source waits for Resume after a network change', async () => {
    const { app, video } = await renderStalledDownload();
    act(() => {
        app.stores.connections.update(FAKE_ACCOUNT_ID, {
            config: { provider: 'webdav', baseUrl: 'http://127.0.0.1/', username: 'viewer' },
        });
        app.platform.network.setType('wifi', 'another network');
    });
    await act(() => runTransfers(app));
    expect(screen.getByText('Paused · Tap Resume if you trust this network')).toBeOnTheScreen();

    await pressButton(app, 'Resume Summit');

    expect(app.stores.downloads.get(video.id)?.state).toBe('done');
});

test('Retry completes a download that had not enough space', async () => {
    const { app, video } = await startDownloadApp();
    app.platform.files.freeBytes = 0;
    await downloadVideos(app, [video]);
    await renderApp(app, '/downloads');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();

    app.platform.files.freeBytes = 38e9;
    await pressButton(app, 'Retry Summit');

    expect(app.stores.downloads.get(video.id)?.state).toBe('done');
});

test('a queue of 3000 videos is collapsed, and Pause all reaches every one', async () => {
    const { app, source } = await startDownloadApp();
    app.platform.network.setType('offline');
    await downloadVideos(
        app,
        Array.from({ length: 3000 }, (_, index) => addVideo(source, `${index}.mp4`)),
    );
    await renderApp(app, '/downloads');
    expect(screen.getAllByRole('progressbar')).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'Show all (3,000)' })).toBeOnTheScreen();

    await pressButton(app, 'More options');
    await pressButton(app, 'Pause all');

    expect(app.stores.downloads.getAll().filter(({ state }) => state === 'paused')).toHaveLength(
        3000,
    );
});

test('a tap offline plays the local file', async () => {
    const { app, video } = await renderCompletedDownload();
    act(() => app.platform.network.setType('offline'));

    await pressButton(app, /^Summit/);

    expect(app.platform.videoPlayback.engines[0]?.source.url).toBe(
        `file:///downloads/${video.id}.mp4`,
    );
});

test('Delete download frees the space after a confirmation', async () => {
    const { app } = await renderCompletedDownload();

    await pressButton(app, 'More actions for Summit');
    await pressButton(app, 'Delete download');
    expect(screen.getByText(/This frees 10 B/)).toBeOnTheScreen();
    await pressButton(app, 'Delete');

    expect(readDownloadFiles(app)).toEqual({});
});
