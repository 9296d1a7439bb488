import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { getEngine, playQueue, startPlaybackApp } from '@test/fixtures/startPlaybackApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

const CUE_TEXT = 'Hello';
const COVERED = { includeHiddenElements: true };

/** The Player at 1.1 s, showing a cue that runs from 1 s to 3 s, below the open sheet. */
async function renderSheetOverCue() {
    const app = await startPlaybackApp();
    app.source.addFile('A.en.srt', `1\n00:00:01,000 --> 00:00:03,000\n${CUE_TEXT}`);
    await playQueue(app);
    getEngine(app).emitPosition(1100);
    await renderApp(app, '/player');
    await screen.findByText(CUE_TEXT);
    pressButton('Subtitles');
    return app;
}

test('Off hides the cues', async () => {
    await renderSheetOverCue();

    fireEvent.press(screen.getByRole('radio', { name: 'Off' }));

    expect(screen.queryByText(CUE_TEXT, COVERED)).toBeNull();
});

test('a delay shows the cue later', async () => {
    const app = await renderSheetOverCue();

    pressButton('Show subtitles later');
    expect(screen.queryByText(CUE_TEXT, COVERED)).toBeNull();

    act(() => getEngine(app).emitPosition(1250));
    expect(screen.getByText(CUE_TEXT, COVERED)).toBeOnTheScreen();
});

test('the size applies to the cue', async () => {
    await renderSheetOverCue();

    fireEvent.press(screen.getByRole('radio', { name: 'Extra large' }));

    expect(screen.getByText(CUE_TEXT, COVERED)).toHaveStyle({ fontSize: 25 });
});

test('an embedded track replaces the sidecar', async () => {
    const app = await renderSheetOverCue();
    const subtitles = [{ id: '0', label: 'Français', language: 'fr' }];
    act(() =>
        getEngine(app).emit({
            type: 'tracks',
            tracks: { audio: [], subtitles, activeAudioId: null, aspectRatio: null },
        }),
    );

    fireEvent.press(screen.getByRole('radio', { name: /Français/ }));

    expect(getEngine(app).selection.subtitleId).toBe('0');
    expect(screen.queryByText(CUE_TEXT, COVERED)).toBeNull();
});
