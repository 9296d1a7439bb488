import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { generateVideos } from '@test/fixtures/generateVideos';
import { createTestVideo, FAKE_ACCOUNT_ID } from '@test/fixtures/startTestApp';
import {
    getPlaylistNames,
    relaunchDevice,
    startSignedInDevice,
    syncInOrder,
    type SyncDevice,
} from '@test/fixtures/syncDevices';

jest.mock('./LiveSocket');

const TIMESTAMP = '2027-01-11T12:00:00.000Z';
const video = createTestVideo('Summit.mp4');

let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
    const standIn = new SyncStandIn();
    phone = await startSignedInDevice(standIn);
    tablet = await startSignedInDevice(standIn);
});

function addToNextPull(device: SyncDevice, record: object) {
    device.link.interceptNext('GET /sync/pull', async (send) => {
        const page = await (await send()).json();
        const addedRecord = { id: 'added', updatedAt: TIMESTAMP, deleted: false, ...record };
        return Response.json({ ...page, records: [addedRecord, ...page.records] });
    });
}

test('continues an interrupted pull from its last stored page', async () => {
    phone.library.addVideos(generateVideos({ count: 1100, accountIds: [FAKE_ACCOUNT_ID] }));
    await phone.sync.syncNow();
    tablet.link.interceptNext('GET /sync/pull', (send) => send());
    tablet.link.loseNextResponse('GET /sync/pull');

    await syncInOrder(tablet, tablet);

    const [, interruptedRequest, resumedRequest] = tablet.link.requests;
    expect(resumedRequest?.query).toEqual(interruptedRequest?.query);
    expect(tablet.stores.libraryEntries.size).toBe(1100);
});

test('keeps the cursor when the page cannot be stored', async () => {
    const { cursor } = tablet.stores.syncMeta.getState();
    phone.playlists.createPlaylist('Trips');
    tablet.platform.keyValueStore.beforeWrite = (key) => {
        if (key.startsWith('records/')) throw new Error('Disk full');
    };

    await syncInOrder(phone, tablet);

    expect(tablet.stores.syncMeta.getState().cursor).toBe(cursor);
});

test('restores the records of a row that storage quarantined', async () => {
    phone.playlists.createPlaylist('Trips');
    await syncInOrder(phone, tablet);
    await tablet.writeQueue.flush();
    tablet.platform.keyValueStore.rows.set('records/playlists/0', '[{"id":');

    tablet = await relaunchDevice(tablet);
    await tablet.sync.syncNow();

    expect(getPlaylistNames(tablet)).toEqual(['Trips']);
});

test('resets the cursor only once for a quarantined row', async () => {
    tablet.platform.keyValueStore.rows.set('records/playlists/0', '[{"id":');
    tablet = await relaunchDevice(tablet);
    await tablet.sync.syncNow();
    tablet.link.isServerDown = true;

    tablet = await relaunchDevice(tablet);

    expect(tablet.stores.syncMeta.getState().cursor).not.toBeNull();
});

test('does not notify subscribers when its own push comes back', async () => {
    phone.playlists.createPlaylist('Trips');
    await phone.sync.syncNow();
    const listener = jest.fn();
    phone.stores.playlists.subscribe(listener);

    await phone.sync.syncNow();

    expect(listener).not.toHaveBeenCalled();
});

const itemData = { playlistId: 'trips', order: 'a0', video };

test.each([
    ['an unknown type', { type: 'bookmark', data: {} }],
    ['a missing field', { type: 'playlistItem', data: { playlistId: 'trips', order: 'a0' } }],
    ['a malformed order', { type: 'playlistItem', data: { ...itemData, order: 'a' } }],
    ['a malformed time', { type: 'playlistItem', data: itemData, updatedAt: 'now' }],
    [
        'a path as video id',
        { type: 'playlistItem', data: { ...itemData, video: { ...video, id: '../other' } } },
    ],
    ['the id of another video', { type: 'libraryEntry', data: { video, addedAt: TIMESTAMP } }],
])('skips and reports a record with %s, and stores the rest', async (_, record) => {
    phone.playlists.createPlaylist('Trips');
    addToNextPull(tablet, record);

    await syncInOrder(phone, tablet);

    expect(tablet.stores.playlistItems.size + tablet.stores.libraryEntries.size).toBe(0);
    expect(tablet.sync.activity.getState().hasUnreadableRecords).toBe(true);
    expect(getPlaylistNames(tablet)).toEqual(['Trips']);
});

test('stores a record from a later release without its unknown field', async () => {
    addToNextPull(tablet, { type: 'playlistItem', data: { ...itemData, note: 'New field' } });

    await tablet.sync.syncNow();

    expect(tablet.stores.playlistItems.get('added')?.data).toEqual(itemData);
});

test('fails without a change when a captive portal answers', async () => {
    const meta = tablet.stores.syncMeta.getState();
    tablet.link.interceptNext('GET /sync/pull', async () => new Response('<h1>Hotel Wi-Fi</h1>'));

    await tablet.sync.syncNow();

    expect(tablet.sync.activity.getState().hasFailed).toBe(true);
    expect(tablet.stores.syncMeta.getState()).toEqual(meta);
});
