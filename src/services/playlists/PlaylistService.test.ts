import fc from 'fast-check';
import { ZodError } from 'zod';
import { createTestVideo, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { getBaseName } from '@/utils/fileNames';

let app: TestApp;
let playlistId: string;

beforeEach(async () => {
    app = await startTestApp();
    playlistId = app.playlists.createPlaylist('Trips');
});

const getItems = () => app.playlists.getItems(playlistId);
const getTitles = () => getItems().map(({ video }) => getBaseName(video.name));
const moveItem = (fromIndex: number, toIndex: number) =>
    app.playlists.moveItem(getItems()[fromIndex]!, toIndex);

function addVideos(...titles: string[]) {
    const videos = titles.map((title) => createTestVideo(`${title}.mp4`));
    return app.playlists.addVideos(playlistId, videos);
}

/** Stores items as a sync pull does. Each item's id is its title. */
function receiveItems(ordersByTitle: Record<string, string>) {
    app.stores.playlistItems.putMany(
        Object.entries(ordersByTitle).map(([id, order]) => ({
            id,
            updatedAt: '2027-01-01T00:00:00.000Z',
            isPending: false,
            data: { playlistId, order, video: createTestVideo(`${id}.mp4`) },
        })),
    );
}

describe('playlists', () => {
    it.each([
        ['  Summer  ', 'Summer'],
        ['\ufeffSummer\r\n2026\r\n', 'Summer 2026'],
        ['Summer \ud83c', 'Summer'],
        ['🎬'.repeat(80), '🎬'.repeat(80)],
    ])('stores the name %j as %j', (name, expectedName) => {
        app.playlists.renamePlaylist(playlistId, name);

        expect(app.playlists.getPlaylists()).toMatchObject([{ name: expectedName }]);
    });

    it.each([' \n ', 'x'.repeat(81)])('refuses the name %j', (name) => {
        expect(() => app.playlists.createPlaylist(name)).toThrow(ZodError);
    });

    it('allows duplicate names and sorts by name', () => {
        app.playlists.createPlaylist('Trips');
        app.playlists.createPlaylist('concerts');

        const names = app.playlists.getPlaylists().map(({ name }) => name);

        expect(names).toEqual(['concerts', 'Trips', 'Trips']);
    });

    it('leaves tombstones for a deleted playlist and its items', () => {
        addVideos('a');

        app.playlists.deletePlaylist(playlistId);

        const records = [...app.stores.playlists.getAll(), ...app.stores.playlistItems.getAll()];
        expect(records.map(({ data }) => data)).toEqual([null, null]);
    });

    it('does not revive a deleted playlist on rename', () => {
        app.playlists.deletePlaylist(playlistId);

        app.playlists.renamePlaylist(playlistId, 'Summer');

        expect(app.playlists.getPlaylists()).toEqual([]);
    });
});

describe('items', () => {
    it('appends only the videos that the playlist lacks', () => {
        addVideos('b', 'a');

        expect(addVideos('a', 'c', 'c')).toBe(1);
        expect(getTitles()).toEqual(['b', 'a', 'c']);
    });

    it('restores a removed item at its index', () => {
        addVideos('a', 'b', 'c');
        const item = getItems()[1]!;
        app.playlists.removeItems([item]);

        app.playlists.restoreItems(playlistId, [item]);

        expect(getTitles()).toEqual(['a', 'b', 'c']);
    });

    it('shows pulled items once their playlist arrives', () => {
        playlistId = 'pulled';
        receiveItems({ a: 'a0' });
        expect(getTitles()).toEqual([]);

        app.editor.saveRecord(app.stores.playlists, 'pulled', { name: 'Pulled', createdAt: '' });

        expect(getTitles()).toEqual(['a']);
    });

    it('hides items that arrive for a deleted playlist', () => {
        app.playlists.deletePlaylist(playlistId);

        receiveItems({ a: 'a0' });

        expect(getTitles()).toEqual([]);
    });
});

describe('getDuration', () => {
    const known = createTestVideo('known.mp4', { durationMs: 60_000 });
    const unknown = createTestVideo('unknown.mp4');

    beforeEach(() => void app.playlists.addVideos(playlistId, [known, unknown]));

    it('is incomplete while a duration is unknown', () => {
        expect(app.playlists.getDuration(playlistId)).toEqual({
            knownDurationMs: 60_000,
            isComplete: false,
        });
    });

    it('includes a duration learned in playback', () => {
        app.library.history.markWatched([unknown]);
        app.stores.playbackProgress.update(unknown.id, { durationMs: 30_000 });

        expect(app.playlists.getDuration(playlistId)).toEqual({
            knownDurationMs: 90_000,
            isComplete: true,
        });
    });
});

describe('moveItem', () => {
    it('keeps the order after a relaunch', async () => {
        addVideos('a', 'b', 'c');
        moveItem(2, 0);

        app = await app.relaunch();

        expect(getTitles()).toEqual(['c', 'a', 'b']);
    });

    it('rewrites one record for each of 1,000 moves into the same gap', () => {
        addVideos('a', 'b', 'c', 'd');
        const changedIds: string[] = [];
        app.stores.playlistItems.subscribe((ids) => changedIds.push(...ids));

        for (let count = 0; count < 1000; count += 1) moveItem(3, 1);

        expect(changedIds).toHaveLength(1000);
        expect(getTitles()).toEqual(['a', 'd', 'b', 'c']);
    });

    it('keeps every order within 1,024 characters over 9,000 moves into the same gap', () => {
        addVideos('a', 'b', 'c', 'd');
        let maxOrderLength = 0;

        for (let count = 0; count < 9000; count += 1) {
            moveItem(3, 1);
            maxOrderLength = Math.max(maxOrderLength, ...getItems().map((i) => i.order.length));
        }

        expect(maxOrderLength).toBe(1024);
        expect(getTitles()).toEqual(['a', 'b', 'c', 'd']);
    });

    it('breaks a tie between equal orders by id', () => {
        receiveItems({ c: 'a1', b: 'a1', a: 'a2' });

        expect(getTitles()).toEqual(['b', 'c', 'a']);
    });

    it('moves an item between two equal orders', () => {
        receiveItems({ a: 'a1', b: 'a1', c: 'a2' });

        moveItem(2, 1);

        expect(getTitles()).toEqual(['a', 'c', 'b']);
    });

    it('moves like an array splice, whatever orders other devices sent', () => {
        const order = fc.constantFrom('a0', 'a1', 'a1V', 'Zz', 'a10', 'b', '0', 'z'.repeat(1024));
        const index = fc.nat(5);
        fc.assert(
            fc.property(
                fc.record({ a: order, b: order, c: order, d: order, e: order, f: order }),
                fc.array(fc.tuple(index, index)),
                (orders, moves) => {
                    receiveItems(orders);
                    const expectedTitles = getTitles();
                    for (const [fromIndex, toIndex] of moves) {
                        moveItem(fromIndex, toIndex);
                        expectedTitles.splice(toIndex, 0, ...expectedTitles.splice(fromIndex, 1));
                    }
                    expect(getTitles()).toEqual(expectedTitles);
                },
            ),
            { seed: 6, numRuns: 300 },
        );
    });
});
