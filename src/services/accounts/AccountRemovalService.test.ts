import { flushPromises } from '@test/fakes/FakeClock';
import { downloadVideos } from '@test/fixtures/startDownloadApp';
import {
    createTestVideo,
    FAKE_ACCOUNT_ID,
    startTestApp,
    type TestApp,
} from '@test/fixtures/startTestApp';
import { getAccount } from '@/stores/selectors';

const OTHER_ACCOUNT_ID = 'other-account';
const ROOT = { accountId: FAKE_ACCOUNT_ID, breadcrumbs: [] };
const UNTOUCHED = {
    status: 'ok',
    hasCredentials: true,
    libraryVideoCount: 2,
    listingCount: 1,
    hasPosition: true,
    hasDownload: true,
    hasDownloadFile: true,
};
const REMOVED = {
    status: undefined,
    hasCredentials: false,
    libraryVideoCount: 0,
    listingCount: 0,
    hasPosition: false,
    hasDownload: false,
    hasDownloadFile: false,
};

async function addAccountWithData(accountId: string) {
    await app.addFakeAccount(accountId);
    await app.scans.startScan({ accountId, breadcrumbs: [] }, 'library');
    const video = createTestVideo('a.mp4', { accountId });
    app.playlists.addVideos(playlistId, [video]);
    await downloadVideos(app, [video]);
    app.stores.playbackProgress.put({
        id: video.id,
        video,
        positionMs: 60_000,
        durationMs: null,
        lastPlayedAt: '2027-01-10T12:00:00.000Z',
        isWatched: false,
    });
}

async function getAccountState(accountId = FAKE_ACCOUNT_ID) {
    const listings = await app.directories.getCachedListings();
    const videoId = createTestVideo('a.mp4', { accountId }).id;
    return {
        status: getAccount(app.stores, accountId)?.status,
        hasCredentials: app.platform.secureStore.values.has(`cred.${accountId}`),
        libraryVideoCount: app.library.getAccountVideos(accountId).length,
        listingCount: listings.filter((listing) => listing.accountId === accountId).length,
        hasPosition: app.stores.playbackProgress.get(videoId) !== undefined,
        hasDownload: app.stores.downloads.get(videoId) !== undefined,
        hasDownloadFile: app.platform.files.downloads.files.has(`${videoId}.mp4`),
    };
}

function pullTombstone() {
    const updatedAt = '2027-01-12T00:00:00.000Z';
    app.stores.accounts.put({ id: FAKE_ACCOUNT_ID, updatedAt, isPending: false, data: null });
}

/** Fails every storage write after the first `allowedCount`. Returns a function that ends this. */
function failWritesAfter(allowedCount: number) {
    const { keyValueStore } = app.platform;
    keyValueStore.beforeWrite = () => {
        if (allowedCount-- <= 0) throw new Error('Process ended');
    };
    return () => (keyValueStore.beforeWrite = () => undefined);
}

let app: TestApp;
let playlistId: string;

beforeEach(async () => {
    app = await startTestApp();
    app.source.addFiles('a.mp4', 'b.mp4');
    playlistId = app.playlists.createPlaylist('Trips');
    await addAccountWithData(FAKE_ACCOUNT_ID);
    await addAccountWithData(OTHER_ACCOUNT_ID);
    await flushPromises();
});

it("counts only the account's own videos, downloads and playlist items", () => {
    expect(app.accountRemoval.getRemovalSummary(FAKE_ACCOUNT_ID)).toEqual({
        libraryVideoCount: 2,
        downloadCount: 1,
        downloadSizeBytes: 16,
        playlistItemCount: 1,
    });
});

describe('scope everywhere', () => {
    it("deletes the account's data, and no other account's", async () => {
        await app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere');

        app = await app.relaunch();
        expect(await getAccountState()).toEqual(REMOVED);
        expect(await getAccountState(OTHER_ACCOUNT_ID)).toEqual(UNTOUCHED);
    });

    it('keeps the playlist items', async () => {
        await app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere');

        expect(app.playlists.getItems(playlistId)).toHaveLength(2);
    });

    it('leaves a pending tombstone for the account', async () => {
        await app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere');

        const record = app.stores.accounts.get(FAKE_ACCOUNT_ID);
        expect(record).toMatchObject({ data: null, isPending: true });
    });

    it('deletes the thumbnails', async () => {
        const removeThumbnails = jest.spyOn(app.thumbnails, 'removeAccountThumbnails');

        await app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere');

        expect(removeThumbnails.mock.calls).toEqual([[FAKE_ACCOUNT_ID]]);
    });

    it('lets a running scan add nothing afterwards', async () => {
        app.source.addFiles('Trips/Italy/c.mp4');
        const scanCompletion = app.scans.startScan(ROOT, 'library');

        await app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere');
        await scanCompletion;

        expect(await getAccountState()).toEqual(REMOVED);
    });

    it.each([1, 2, 3, 4, 5, 6, 7, 8])(
        'finishes at the next launch after an interruption at write %i',
        async (writeIndex) => {
            const restoreWrites = failWritesAfter(writeIndex);
            const removal = app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere');
            await expect(removal).rejects.toThrow('Process ended');
            app.stop();
            await flushPromises();
            restoreWrites();

            app = await startTestApp({ platform: app.platform, source: app.source });

            expect(await getAccountState()).toEqual(REMOVED);
            expect(app.stores.accountRemovals.size).toBe(0);
        },
    );

    it('does not finish a failed removal once the account was added again', async () => {
        const restoreWrites = failWritesAfter(1);
        const removal = app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'everywhere');
        await expect(removal).rejects.toThrow('Process ended');
        restoreWrites();
        await app.addFakeAccount();

        app = await app.relaunch();

        expect(await getAccountState()).toMatchObject({ status: 'ok', hasCredentials: true });
    });
});

describe('scope device', () => {
    it('disconnects the account and keeps its library entries', async () => {
        await app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'device');

        expect(await getAccountState()).toEqual({
            ...UNTOUCHED,
            status: 'disconnected',
            hasCredentials: false,
            listingCount: 0,
            hasDownload: false,
            hasDownloadFile: false,
        });
    });

    it('changes no synced record', async () => {
        const { accounts, libraryEntries } = app.stores;
        const expectedRecords = [accounts.getAll(), libraryEntries.getAll()];

        await app.accountRemoval.removeAccount(FAKE_ACCOUNT_ID, 'device');

        expect([accounts.getAll(), libraryEntries.getAll()]).toEqual(expectedRecords);
    });
});

describe('a tombstone from another device', () => {
    const expectedState = {
        hasCredentials: false,
        listingCount: 0,
        hasPosition: true,
        hasDownloadFile: true,
    };

    it('deletes the credentials and listings, and keeps the positions and downloads', async () => {
        pullTombstone();
        await flushPromises();

        expect(await getAccountState()).toMatchObject(expectedState);
    });

    it('is handled at the next launch when the app stopped first', async () => {
        app.accountRemoval.stop();
        pullTombstone();

        app = await app.relaunch();

        expect(await getAccountState()).toMatchObject(expectedState);
    });
});

it('does not count the items of a playlist that another device deleted', () => {
    app.stores.playlists.update(playlistId, { data: null });

    expect(app.accountRemoval.getRemovalSummary(FAKE_ACCOUNT_ID).playlistItemCount).toBe(0);
});
