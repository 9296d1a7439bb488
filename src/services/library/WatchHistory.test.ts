import { saveProgress } from '@test/fixtures/saveProgress';
import { createTestVideo, startTestApp, type TestApp } from '@test/fixtures/startTestApp';

const alps = createTestVideo('Alps.mp4');
const beach = createTestVideo('Beach.mp4');
let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
});

function getPartlyWatchedNames() {
    return app.library.history.getPartlyWatched().map(({ video }) => video.name);
}

it('lists videos outside the library, the last played first', () => {
    saveProgress(app, alps);
    saveProgress(app, beach, { lastPlayedAt: '2027-01-02T00:00:00.000Z' });

    expect(getPartlyWatchedNames()).toEqual(['Beach.mp4', 'Alps.mp4']);
});

it.each([
    [0, []],
    [10_000, []],
    [10_001, ['Alps.mp4']],
])('lists a video at positionMs=%d as %j', (positionMs, expectedNames) => {
    saveProgress(app, alps, { positionMs });

    expect(getPartlyWatchedNames()).toEqual(expectedNames);
});

it('drops a video whose position is cleared', () => {
    saveProgress(app, alps);

    app.library.history.clearPosition(alps.id);

    expect(getPartlyWatchedNames()).toEqual([]);
});

it('restores a cleared position', () => {
    saveProgress(app, alps);

    app.library.history.restorePosition(alps.id, app.library.history.clearPosition(alps.id));

    expect(app.stores.playbackProgress.get(alps.id)?.positionMs).toBe(60_000);
});

it('keeps a position saved between the clearing and its undo', () => {
    saveProgress(app, alps);
    const positionMs = app.library.history.clearPosition(alps.id);
    saveProgress(app, alps, { positionMs: 25_000 });

    app.library.history.restorePosition(alps.id, positionMs);

    expect(app.stores.playbackProgress.get(alps.id)?.positionMs).toBe(25_000);
});

it('marks a video that was never played as watched', () => {
    app.library.history.markWatched([alps]);

    expect(app.stores.playbackProgress.get(alps.id)?.isWatched).toBe(true);
});

it('clears the position and keeps the learned duration in markWatched', () => {
    saveProgress(app, alps);

    app.library.history.markWatched([alps]);

    expect(app.stores.playbackProgress.get(alps.id)).toMatchObject({
        positionMs: 0,
        durationMs: 600_000,
    });
});

it('clears the mark in markUnwatched, and creates no record for an unplayed video', () => {
    saveProgress(app, alps, { isWatched: true });

    app.library.history.markUnwatched([alps, beach]);

    expect(app.stores.playbackProgress.getAll()).toMatchObject([{ id: alps.id, isWatched: false }]);
});
