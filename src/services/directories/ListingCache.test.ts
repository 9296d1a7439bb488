import { createFakePlatform, type FakePlatform } from '@test/fakes/createFakePlatform';
import { flushPromises } from '@test/fakes/FakeClock';
import { ListingCache } from './ListingCache';
import { MAX_ROW_BYTES } from './ListingRows';

function createListing(directoryKey: string, entryCount = 1, namePrefix = 'clip') {
    return {
        accountId: 'account',
        directoryKey,
        breadcrumbs: [{ directoryKey, name: directoryKey }],
        fetchedAt: '2027-01-11T12:00:00.000Z',
        entries: Array.from({ length: entryCount }, (_, index) => ({
            name: `${namePrefix} ${index}.mp4`,
            fileKey: `${directoryKey}/${namePrefix} ${index}.mp4`,
            isDirectory: false,
            sizeBytes: index,
            modifiedAt: null,
            durationMs: null,
        })),
    };
}

async function storeListings(cache: ListingCache, ...listings: ReturnType<typeof createListing>[]) {
    for (const listing of listings) await cache.putListing(listing);
    await flushPromises();
}

async function getStoredDirectoryKeys() {
    await flushPromises();
    const listings = await new ListingCache(platform).getAllListings();
    return listings.map(({ directoryKey }) => directoryKey).sort();
}

let platform: FakePlatform;

beforeEach(() => {
    platform = createFakePlatform();
});

it.each([0, 1, 1001])('reads a listing of %i entries after a relaunch', async (entryCount) => {
    const listing = createListing('Trips 🎬', entryCount);
    await storeListings(new ListingCache(platform), listing);

    expect(await new ListingCache(platform).getListing('account', 'Trips 🎬')).toEqual(listing);
});

it('keeps every row small for 10,000 long non-ASCII names', async () => {
    await storeListings(new ListingCache(platform), createListing('a', 10_000, '映'.repeat(200)));

    const rowSizes = [...platform.keyValueStore.rows.values()].map((row) => Buffer.byteLength(row));
    expect(rowSizes).toHaveLength(51);
    expect(Math.max(...rowSizes)).toBeLessThan(300_000);
});

it('does not cache a listing that needs an oversized row', async () => {
    const listing = createListing('a', 1, 'x'.repeat(MAX_ROW_BYTES));

    await storeListings(new ListingCache(platform), listing);

    expect(platform.keyValueStore.rows.size).toBe(0);
});

it.each([0, 1, 2, 3, 4, 5, 6])(
    'reads one whole version and no orphan row after a crash at write %i',
    async (crashIndex) => {
        const [oldListing, newListing] = [createListing('a', 500), createListing('a', 600, 'new')];
        const cache = new ListingCache(platform);
        await storeListings(cache, oldListing);
        let writeCount = 0;
        platform.keyValueStore.beforeWrite = () => {
            if (writeCount++ >= crashIndex) throw new Error('Process ended');
        };
        await storeListings(cache, newListing);
        platform.keyValueStore.beforeWrite = () => undefined;

        const listing = await new ListingCache(platform).getListing('account', 'a');

        const headerWriteIndex = 3;
        expect(listing).toEqual(crashIndex > headerWriteIndex ? newListing : oldListing);
        expect(platform.keyValueStore.rows.size).toBe(4);
    },
);

it.each([
    ['an absent row', '/1', null],
    ['a truncated row', '/1', '[{"name":'],
    ['an unreadable header', '/header', '{"rowCount":"3"}'],
])('treats %s as a cache miss', async (_description, keySuffix, text) => {
    await storeListings(new ListingCache(platform), createListing('a', 500));
    const { rows } = platform.keyValueStore;
    const key = [...rows.keys()].find((rowKey) => rowKey.endsWith(keySuffix))!;
    if (text === null) rows.delete(key);
    else rows.set(key, text);

    expect(await new ListingCache(platform).getListing('account', 'a')).toBeNull();
});

it('serves a listing from memory when the disk is full', async () => {
    const cache = new ListingCache(platform);
    const listing = createListing('a');
    platform.keyValueStore.beforeWrite = () => {
        throw new Error('Disk is full');
    };

    await storeListings(cache, listing);

    expect(await cache.getListing('account', 'a')).toBe(listing);
});

it('evicts the least recently used listing, counting uses before a relaunch', async () => {
    const limits = { maxListingCount: 2, maxSizeBytes: Infinity };
    const cache = new ListingCache(platform, limits);
    await storeListings(cache, createListing('a'), createListing('b'));
    await platform.clock.advance(1000);
    await cache.getListing('account', 'a');
    await flushPromises();

    await storeListings(new ListingCache(platform, limits), createListing('c'));

    expect(await getStoredDirectoryKeys()).toEqual(['a', 'c']);
});

it('evicts until the total size is within maxSizeBytes', async () => {
    const cache = new ListingCache(platform, { maxListingCount: 100, maxSizeBytes: 30_000 });

    await storeListings(cache, ...['a', 'b', 'c', 'd'].map((key) => createListing(key, 100)));

    expect(await getStoredDirectoryKeys()).toEqual(['c', 'd']);
    expect(cache.getSizeBytes()).toBeLessThanOrEqual(30_000);
});

it('removes only the listings of the given account', async () => {
    const cache = new ListingCache(platform);
    await storeListings(cache, createListing('a'), { ...createListing('b'), accountId: 'acc' });

    await cache.removeListings('acc');

    expect(await getStoredDirectoryKeys()).toEqual(['a']);
});

it('leaves no row after clearing while a write is queued', async () => {
    const cache = new ListingCache(platform);
    await cache.putListing(createListing('a', 500));

    await cache.removeListings();

    expect(platform.keyValueStore.rows.size).toBe(0);
    expect(cache.getSizeBytes()).toBe(0);
});

it('reports the stored size to a subscriber after a relaunch', async () => {
    const firstCache = new ListingCache(platform);
    await storeListings(firstCache, createListing('a', 10));
    const cache = new ListingCache(platform);

    await new Promise<void>((resolve) => cache.subscribe(resolve));

    expect(cache.getSizeBytes()).toBe(firstCache.getSizeBytes());
    expect(cache.getSizeBytes()).toBeGreaterThan(1000);
});
