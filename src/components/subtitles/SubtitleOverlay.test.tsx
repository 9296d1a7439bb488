import { renderApp } from '@test/fixtures/renderApp';
import { downloadVideos } from '@test/fixtures/startDownloadApp';
import { getEngine, playQueue, startPlaybackApp, VIDEO_A } from '@test/fixtures/startPlaybackApp';
import { act, screen } from '@testing-library/react-native';

async function playToCue(app) {
    await playQueue(app);
    getEngine(app).emitPosition(1100);
}

async function renderDownloadedVideo() {
    const app = await startPlaybackApp();
    app.source.addFile('A.en.srt', '1\n00:00:01,000 --> 00:00:03,000\nHello');
    app.source.addFile('A.de.srt', '1\n00:00:01,000 --> 00:00:03,000\nHallo');
    await downloadVideos(app, [VIDEO_A]);
    await playToCue(app);
    await renderApp(app, '/player');
    await screen.findByText('Hello');
    return app;
}

test("uses the source's sidecars once the download is deleted", async () => {
    const app = await renderDownloadedVideo();

    await act(async () => {
        await app.downloads.removeDownloads([VIDEO_A.id]);
        app.settings.updateDeviceSettings({ subtitleLanguage: 'de' });
        await playToCue(app);
    });

    expect(await screen.findByText('Hallo')).toBeOnTheScreen();
});

test('shows the downloaded copy of a sidecar that was chosen while streaming', async () => {
    const app = await renderDownloadedVideo();

    act(() => app.subtitles.adjustSubtitles(VIDEO_A.id, { sidecarKey: 'A.en.srt' }));

    expect(screen.getByText('Hello')).toBeOnTheScreen();
});
