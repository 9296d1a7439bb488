import { pressButton } from '@test/fixtures/pressButton';
import { renderPlayer } from '@test/fixtures/renderPlayer';
import { getQueueNames } from '@test/fixtures/startPlaybackApp';
import { createTestVideo } from '@test/fixtures/startTestApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

const TRACKS = [
    { id: '0', label: 'English', language: 'en' },
    { id: '1', label: '', language: '' },
];

function chooseOption(name: string | RegExp): void {
    fireEvent.press(screen.getByRole('radio', { name }));
}

async function renderPlayerWithTracks() {
    const player = await renderPlayer();
    const tracks = { audio: TRACKS, subtitles: TRACKS, activeAudioId: '0', aspectRatio: null };
    act(() => player.engine.emit({ type: 'tracks', tracks }));
    return player;
}

test('changes the speed', async () => {
    const { engine } = await renderPlayer();

    pressButton('Speed · 1×');
    chooseOption('1.5×');

    expect(engine.output.rate).toBe(1.5);
});

test('selects an audio track that has no name', async () => {
    const { engine } = await renderPlayerWithTracks();

    pressButton('More options');
    pressButton('Audio track · English');
    chooseOption('Track 2');

    expect(engine.selection.audioId).toBe('1');
});

test('selects an embedded subtitle track', async () => {
    const { engine } = await renderPlayerWithTracks();

    pressButton('Subtitles');
    fireEvent.press(await screen.findByRole('radio', { name: /^English/ }));

    expect(engine.selection.subtitleId).toBe('0');
});

test('starts the sleep timer and shows the time left', async () => {
    const { advanceClock } = await renderPlayer();
    pressButton('More options');
    pressButton('Sleep timer · Off');
    chooseOption('30 min');
    await advanceClock(600_000);

    pressButton('More options');
    await advanceClock(1000);

    expect(screen.getByText('20 min left')).toBeOnTheScreen();
});

describe('the queue', () => {
    test('removes an item', async () => {
        const { app } = await renderPlayer();
        pressButton(/^Queue/);

        pressButton('Remove B from the queue');

        expect(getQueueNames(app)).toEqual(['A.mp4', 'C.mp4']);
    });

    test('plays the tapped item', async () => {
        const { advanceClock } = await renderPlayer();
        pressButton(/^Queue/);

        pressButton(/^C · Home NAS/);
        await advanceClock(0);

        expect(screen.getByRole('heading', { name: 'C' })).toBeOnTheScreen();
    });

    test('opens near the current item of a long queue and reorders there', async () => {
        const { app } = await renderPlayer();
        const videos = Array.from({ length: 100 }, (_, index) => createTestVideo(`${index}.mp4`));
        await act(async () => app.playback.playVideos(videos, { title: 'Trips', startIndex: 50 }));
        pressButton(/^Queue/);

        fireEvent(screen.getByLabelText('Reorder 52'), 'accessibilityAction', {
            nativeEvent: { actionName: 'moveUp' },
        });

        expect(screen.getByText('Show 48 earlier videos')).toBeOnTheScreen();
        expect(getQueueNames(app).slice(50, 53)).toEqual(['50.mp4', '52.mp4', '51.mp4']);
    });
});
