import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { generateVideos } from '@test/fixtures/generateVideos';
import { createTestVideo, FAKE_ACCOUNT_ID } from '@test/fixtures/startTestApp';
import {
    getBackupPlaylistNames,
    startSignedInDevice,
    TEST_EMAIL,
    type SyncDevice,
} from '@test/fixtures/syncDevices';

jest.mock('./LiveSocket');

let standIn: SyncStandIn;
let phone: SyncDevice;

beforeEach(async () => {
    standIn = new SyncStandIn();
    phone = await startSignedInDevice(standIn);
});

function getPushedBatches() {
    return phone.link.requests
        .filter(({ route }) => route === 'POST /sync/push')
        .map(({ body }) => (body as { records: { data: unknown }[] }).records);
}

function addGeneratedVideos(count: number, overrides = {}) {
    const videos = generateVideos({ count, accountIds: [FAKE_ACCOUNT_ID] });
    phone.library.addVideos(videos.map((video) => ({ ...video, ...overrides })));
}

test('sends only the provider and the label of an account', async () => {
    await phone.addFakeAccount();

    await phone.sync.syncNow();

    expect(getPushedBatches()).toEqual([
        [
            {
                type: 'sourceAccount',
                id: FAKE_ACCOUNT_ID,
                updatedAt: expect.any(String),
                deleted: false,
                data: { provider: 'webdav', label: 'Home NAS' },
            },
        ],
    ]);
});

test('leaves out a nested field that is not on the allow-list', async () => {
    const video = createTestVideo('Summit.mp4');
    const videoWithUrl = { ...video, streamUrl: 'https://nas.test/?token=secret' };
    phone.library.addVideos([videoWithUrl]);

    await phone.sync.syncNow();

    expect(getPushedBatches()[0]?.[0]?.data).toEqual({ video, addedAt: expect.any(String) });
});

test('sends at most 1000 records in a request', async () => {
    addGeneratedVideos(2100);

    await phone.sync.syncNow();

    expect(getPushedBatches().map((batch) => batch.length)).toEqual([1000, 1000, 100]);
});

test('keeps each request under 2 MB', async () => {
    addGeneratedVideos(400, { fileKey: '旅'.repeat(4000) });

    await phone.sync.syncNow();

    const sizes = getPushedBatches().map((batch) => Buffer.byteLength(JSON.stringify(batch)));
    expect(Math.max(...sizes)).toBeLessThan(2_000_000);
    expect(standIn.getUser(TEST_EMAIL).backup.listRecords()).toHaveLength(400);
});

test('splits a batch that a proxy finds too large', async () => {
    for (const name of ['A', 'B']) phone.playlists.createPlaylist(name);
    phone.link.interceptNext('POST /sync/push', async () => new Response('', { status: 413 }));

    await phone.sync.syncNow();

    expect(getBackupPlaylistNames(standIn)).toEqual(['A', 'B']);
});

test('pushes a deletion when the quota refuses a new record of its batch', async () => {
    const playlistId = phone.playlists.createPlaylist('Old');
    await phone.sync.syncNow();
    standIn.getUser(TEST_EMAIL).backup.maxRecordCount = 1;
    phone.playlists.createPlaylist('New');
    phone.playlists.deletePlaylist(playlistId);

    await phone.sync.syncNow();

    expect(getBackupPlaylistNames(standIn)).toEqual([]);
    expect(phone.sync.activity.getState()).toMatchObject({ pendingCount: 0, refusedCount: 1 });
});

describe.each([
    ['the server', { name: `${'a'.repeat(1024)}.mp4` }],
    ['the allow-list', { modifiedAt: 'yesterday' }],
])('a record that %s refuses', (_, overrides) => {
    const refusedVideo = createTestVideo('Refused.mp4', overrides);

    beforeEach(async () => {
        phone.library.addVideos([refusedVideo, createTestVideo('Accepted.mp4')]);
        await phone.sync.syncNow();
    });

    test('does not block the rest of the queue', () => {
        expect(standIn.getUser(TEST_EMAIL).backup.listRecords()).toMatchObject([
            { data: { video: { name: 'Accepted.mp4' } } },
        ]);
    });

    test('is reported and stays on the device', () => {
        expect(phone.sync.activity.getState()).toMatchObject({
            hasFailed: false,
            pendingCount: 0,
            refusedCount: 1,
        });
        expect(phone.library.hasVideo(refusedVideo.id)).toBe(true);
    });

    test('is not sent by the next automatic sync', async () => {
        phone.link.requests.length = 0;

        await phone.platform.clock.advance(1000);
        phone.platform.lifecycle.setForeground(true);
        await phone.platform.clock.advance(1000);

        expect(phone.link.getRoutes()).toEqual(['GET /sync/pull']);
    });

    test('returns to the queue when it is edited', () => {
        phone.library.removeVideos([refusedVideo.id]);

        expect(phone.sync.activity.getState()).toMatchObject({ pendingCount: 1, refusedCount: 0 });
    });
});

test('counts an edit without reading the other records', () => {
    addGeneratedVideos(50);
    const getAll = jest.spyOn(phone.stores.libraryEntries, 'getAll');

    phone.library.addVideos([createTestVideo('Summit.mp4')]);

    expect(phone.sync.activity.getState().pendingCount).toBe(51);
    expect(getAll).not.toHaveBeenCalled();
});
