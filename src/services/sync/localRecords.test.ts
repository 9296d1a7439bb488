import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import {
    enterCode,
    getPlaylistNames,
    relaunchDevice,
    startSignedInDevice,
    syncInOrder,
    type SyncDevice,
} from '@test/fixtures/syncDevices';

jest.mock('./LiveSocket');

const DAY_MS = 86_400_000;

let standIn: SyncStandIn;
let phone: SyncDevice;

beforeEach(async () => {
    standIn = new SyncStandIn();
    phone = await startSignedInDevice(standIn);
    const playlistId = phone.playlists.createPlaylist('Trips');
    // The second sync moves the cursor past the pushed record.
    await syncInOrder(phone, phone);
    phone.playlists.deletePlaylist(playlistId);
});

async function relaunchOfflineAfter(dayCount: number) {
    phone.platform.network.setType('offline');
    await phone.platform.clock.advance(dayCount * DAY_MS);
    phone = await relaunchDevice(phone);
}

test.each([
    [29, 1],
    [31, 0],
])('after %i days, holds %i acknowledged tombstones', async (dayCount, expectedCount) => {
    await phone.sync.syncNow();

    await relaunchOfflineAfter(dayCount);

    expect(phone.stores.playlists.size).toBe(expectedCount);
});

test('keeps an old tombstone that a signed-in device has yet to push', async () => {
    await relaunchOfflineAfter(400);

    expect(phone.sync.activity.getState().pendingCount).toBe(1);
});

test('pulls a record again when its deletion expired while signed out', async () => {
    await phone.sync.signOut();
    await relaunchOfflineAfter(31);
    phone.platform.network.setType('wifi');

    await enterCode(phone, standIn);
    await phone.sync.syncNow();

    expect(getPlaylistNames(phone)).toEqual(['Trips']);
});
