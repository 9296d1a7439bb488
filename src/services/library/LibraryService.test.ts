import fc from 'fast-check';
import { generateVideos, toLibraryRecords } from '@test/fixtures/generateVideos';
import { saveProgress } from '@test/fixtures/saveProgress';
import { createTestVideo, FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';
import type { TestApp } from '@test/fixtures/startTestApp';
import type { LibrarySort } from '@/types/deviceSettings';
import type { Video } from '@/types/video';
import { LibraryService } from './LibraryService';

const SORTS: LibrarySort[] = ['name', 'addedAt', 'lastPlayedAt'];
const alps = createTestVideo('Alps.mp4');
const beach = createTestVideo('beach.mp4');
const city = createTestVideo('City.mp4');
let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
    await app.addFakeAccount();
});

function getNames(sort: LibrarySort) {
    return app.library.getItems(sort).map(({ video }) => video.name);
}

function savePosition(video: Video, lastPlayedAt: string) {
    saveProgress(app, video, { lastPlayedAt });
}

describe('addVideos', () => {
    it('counts each new video once', () => {
        app.library.addVideos([alps]);

        expect(app.library.addVideos([alps, beach, beach])).toBe(1);
    });

    it('keeps the entries after a relaunch', async () => {
        app.library.addVideos([alps, beach]);

        app = await app.relaunch();

        expect(getNames('name')).toEqual(['Alps.mp4', 'beach.mp4']);
    });
});

describe('getItems', () => {
    it('sorts names naturally, ignoring case and accents', () => {
        const names = ['ep 10.mp4', 'Zoo.mp4', 'Ép 2.mp4', 'Ep.mp4'];
        app.library.addVideos(names.map((name) => createTestVideo(name)));

        expect(getNames('name')).toEqual(['Ep.mp4', 'Ép 2.mp4', 'ep 10.mp4', 'Zoo.mp4']);
    });

    it('lists the latest batch first, and each batch in name order', () => {
        app.library.addVideos([alps]);
        app.library.addVideos([city, beach]);

        expect(getNames('addedAt')).toEqual(['beach.mp4', 'City.mp4', 'Alps.mp4']);
    });

    it('lists the last played first and the unplayed last', () => {
        app.library.addVideos([alps, beach, city]);
        savePosition(beach, '2027-01-01T00:00:00.000Z');
        savePosition(city, '2027-01-02T00:00:00.000Z');

        expect(getNames('lastPlayedAt')).toEqual(['City.mp4', 'beach.mp4', 'Alps.mp4']);
    });

    it.each(SORTS)('keeps the %s array on a later position save', (sort) => {
        app.library.addVideos([alps, beach]);
        savePosition(beach, '2026-12-31T23:59:55.000Z');
        const items = app.library.getItems(sort);

        savePosition(beach, '2027-01-01T00:00:00.000Z');

        expect(app.library.getItems(sort)).toBe(items);
    });

    it('keeps the array when a push clears the pending flag', () => {
        app.library.addVideos([alps]);
        const items = app.library.getItems('name');

        app.stores.libraryEntries.update(alps.id, { isPending: false });

        expect(app.library.getItems('name')).toBe(items);
    });

    it('normalizes only the new name when one video joins a sorted library', () => {
        const videos = generateVideos({ count: 5000, accountIds: [FAKE_ACCOUNT_ID] });
        app.stores.libraryEntries.putMany(toLibraryRecords(videos));
        app.library.getItems('name');
        const normalize = jest.spyOn(String.prototype, 'normalize');

        app.stores.libraryEntries.putMany(toLibraryRecords([alps]));
        app.library.getItems('name');

        expect(normalize).toHaveBeenCalledTimes(1);
        normalize.mockRestore();
    });

    it('equals a fresh sort after any mix of edits, pulled records and playback', () => {
        const videos = generateVideos({ count: 30, accountIds: [FAKE_ACCOUNT_ID] });
        const operations = {
            add: (batch: Video[]) => app.library.addVideos(batch),
            remove: (batch: Video[]) => app.library.removeVideos(batch.map(({ id }) => id)),
            pull: (batch: Video[]) => app.stores.libraryEntries.putMany(toLibraryRecords(batch)),
            purge: (batch: Video[]) => app.stores.libraryEntries.removeMany(batch.map((v) => v.id)),
            play: (batch: Video[]) =>
                batch.forEach((video) => savePosition(video, `2027-01-1${batch.length}`)),
        };
        const step = fc.tuple(
            fc.constantFrom(...Object.values(operations)),
            fc.shuffledSubarray(videos, { maxLength: 8 }),
        );
        const getIds = (library: LibraryService, sort: LibrarySort) =>
            library.getItems(sort).map(({ id }) => id);

        fc.assert(
            fc.property(fc.array(step), fc.constantFrom(...SORTS), (steps, sort) => {
                for (const [runOperation, batch] of steps) runOperation(batch);
                expect(getIds(app.library, sort)).toEqual(getIds(new LibraryService(app), sort));
            }),
            { seed: 4, numRuns: 200 },
        );
    });
});

describe('removeVideos', () => {
    it('leaves a pending tombstone', () => {
        app.library.addVideos([alps]);

        app.library.removeVideos([alps.id]);

        expect(app.stores.libraryEntries.get(alps.id)).toMatchObject({
            data: null,
            isPending: true,
        });
    });

    it('is undone at the same index by restoreEntries', () => {
        app.library.addVideos([alps, beach, city]);

        app.library.restoreEntries(app.library.removeVideos([beach.id]));

        expect(getNames('addedAt')).toEqual(['Alps.mp4', 'beach.mp4', 'City.mp4']);
    });

    it('is not undone after the account is removed', () => {
        app.library.addVideos([alps]);
        const entries = app.library.removeVideos([alps.id]);
        app.editor.deleteRecords(app.stores.accounts, [FAKE_ACCOUNT_ID]);

        app.library.restoreEntries(entries);

        expect(getNames('name')).toEqual([]);
    });
});

it('returns only the live videos of one account from getAccountVideos', () => {
    app.library.addVideos([alps, beach, createTestVideo('other.mp4', { accountId: 'other' })]);
    app.library.removeVideos([beach.id]);

    expect(app.library.getAccountVideos(FAKE_ACCOUNT_ID)).toEqual([alps]);
});
