import { renderApp } from '@test/fixtures/renderApp';
import {
    getEngine,
    startPlayingApp,
    VIDEO_A,
    VIDEO_B,
    VIDEO_C,
} from '@test/fixtures/startPlaybackApp';
import { act } from '@testing-library/react-native';
import * as thumbnailHook from '@/hooks/thumbnails/useThumbnail';

/** Every row has a thumbnail, so the hook's calls name the rows that rendered. */
async function renderLibraryDuringPlayback() {
    const app = await startPlayingApp();
    app.library.addVideos([VIDEO_A, VIDEO_B, VIDEO_C]);
    await app.platform.clock.advance(5000);
    getEngine(app).emitPosition(60_000);
    await renderApp(app);
    const useThumbnail = jest.spyOn(thumbnailHook, 'useThumbnail').mockClear();
    const getRenderedNames = () => [...new Set(useThumbnail.mock.calls.map(([{ name }]) => name))];
    return { app, getRenderedNames };
}

test('a position tick re-renders no row', async () => {
    const { app, getRenderedNames } = await renderLibraryDuringPlayback();

    act(() => getEngine(app).emitPosition(60_250));

    expect(getRenderedNames()).toEqual([]);
});

test('a position save re-renders only the playing video', async () => {
    const { app, getRenderedNames } = await renderLibraryDuringPlayback();

    act(() => app.stores.playbackProgress.update(VIDEO_A.id, { positionMs: 65_000 }));

    expect(getRenderedNames()).toEqual(['A.mp4']);
});
