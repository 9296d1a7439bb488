import { pressButton } from '@test/fixtures/pressButton';
import { renderPlayer } from '@test/fixtures/renderPlayer';
import { screen } from '@testing-library/react-native';

test('names the queue and opens the Player', async () => {
    const { view } = await renderPlayer('/');
    expect(screen.getByText('Trips · 1 of 3')).toBeOnTheScreen();

    pressButton('Open player: A');

    expect(view.getPathname()).toBe('/player');
});

test('Stop ends playback and removes it', async () => {
    const { engine } = await renderPlayer('/');

    pressButton('Stop playback');

    expect(engine.isReleased).toBe(true);
    expect(screen.queryByLabelText('Open player: A')).toBeNull();
});
