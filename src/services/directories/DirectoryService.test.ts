import { flushPromises } from '@test/fakes/FakeClock';
import { FAKE_ACCOUNT_ID, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { SourceError } from '@/services/sources/SourceError';
import type { DirectoryEntry } from '@/types/source';

const ROOT = { accountId: FAKE_ACCOUNT_ID, breadcrumbs: [] };
const DAY_MS = 24 * 60 * 60 * 1000;

const getNames = (entries: DirectoryEntry[] = []) => entries.map(({ name }) => name);

async function getCachedNames() {
    return getNames((await app.directories.getCachedListing(FAKE_ACCOUNT_ID, ''))?.entries);
}

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
    await app.addFakeAccount();
});

describe('refreshListing', () => {
    it('keeps only directories, videos and subtitle files', async () => {
        app.source.addFiles('a.mp4', 'a.en.SRT', 'b.txt', 'c.MKV', '._a.mp4', 'Docs/d.pdf');

        const { entries } = await app.directories.refreshListing(ROOT);

        expect(getNames(entries)).toEqual(['Docs', 'a.en.SRT', 'a.mp4', 'c.MKV']);
    });

    it('orders directories first, each group in natural order', async () => {
        app.source.addFiles('ep 10.mp4', 'Ep 2.mp4', 'Season 10/a.mp4', 'season 9/a.mp4');

        const { entries } = await app.directories.refreshListing(ROOT);

        expect(getNames(entries)).toEqual(['season 9', 'Season 10', 'Ep 2.mp4', 'ep 10.mp4']);
    });

    it('publishes the first page, then only when the entry count has doubled', async () => {
        app.source.pageSize = 10;
        app.source.addFiles(...Array.from({ length: 100 }, (_, index) => `${index}.mp4`));
        const entryCounts: number[] = [];

        await app.directories.refreshListing(ROOT, {
            onPartialEntries: (entries) => entryCounts.push(entries.length),
        });

        expect(entryCounts).toEqual([10, 30, 70]);
    });

    it('lists an entry once when two pages repeat it', async () => {
        app.source.addFiles('a.mp4');
        const listDirectory = app.source.listDirectory.bind(app.source);
        app.source.listDirectory = async (key, options) => {
            await listDirectory(key, options);
            await listDirectory(key, options);
        };

        expect(getNames((await app.directories.refreshListing(ROOT)).entries)).toEqual(['a.mp4']);
    });

    it('keeps the cached listing when a listing fails after its first page', async () => {
        app.source.addFiles('a.mp4', 'b.mp4');
        const { entries } = await app.directories.refreshListing(ROOT);
        app.source.listDirectory = async (_key, { onPage }) => {
            onPage(entries.slice(0, 1));
            throw new SourceError('listingIncomplete', 'Body is truncated');
        };

        await expect(app.directories.refreshListing(ROOT)).rejects.toThrow('Body is truncated');

        expect(await getCachedNames()).toEqual(['a.mp4', 'b.mp4']);
    });

    it('does not cache a listing whose connection was edited during the request', async () => {
        app.source.listDirectory = () =>
            app.sources.saveConnection(FAKE_ACCOUNT_ID, 'NAS', {
                config: { provider: 'webdav', baseUrl: 'https://other.test/', username: '' },
                credentials: { password: '' },
            });

        await app.directories.refreshListing(ROOT);

        expect(await app.directories.getCachedListings()).toEqual([]);
    });

    it('does not cache a listing whose account was removed during the request', async () => {
        app.source.listDirectory = () =>
            app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'device');

        await app.directories.refreshListing(ROOT);

        expect(await app.directories.getCachedListings()).toEqual([]);
    });
});

describe('with a cached listing', () => {
    beforeEach(async () => {
        app.source.addFiles('old.mp4');
        await app.directories.refreshListing(ROOT);
        await flushPromises();
        app.source.addFiles('new.mp4');
        app.source.calls.length = 0;
    });

    it('reads no listing row at launch', async () => {
        const getMany = jest.spyOn(app.platform.keyValueStore, 'getMany');

        await app.relaunch();

        const readKeys = getMany.mock.calls.flatMap(([keys]) => keys);
        expect(readKeys.filter((key) => key.startsWith('listings/'))).toEqual([]);
    });

    it('returns it after a relaunch with no request', async () => {
        app = await app.relaunch();

        expect(await getCachedNames()).toEqual(['old.mp4']);
        expect(app.source.calls).toEqual([]);
    });

    it.each([
        [DAY_MS, ['old.mp4']],
        [DAY_MS + 1, ['new.mp4', 'old.mp4']],
    ])('getEntries after %i ms returns %j', async (ageMs, expectedNames) => {
        await app.platform.clock.advance(ageMs);

        const entries = await app.directories.getEntries(FAKE_ACCOUNT_ID, '');

        expect(getNames(entries)).toEqual(expectedNames);
    });

    it('getEntries returns stale entries while offline', async () => {
        await app.platform.clock.advance(2 * DAY_MS);
        app.platform.network.setType('offline');

        const entries = await app.directories.getEntries(FAKE_ACCOUNT_ID, '');

        expect(getNames(entries)).toEqual(['old.mp4']);
    });

    it('clearCache removes it', async () => {
        await app.directories.clearCache();

        app = await app.relaunch();
        expect(await app.directories.getCachedListings()).toEqual([]);
    });
});
