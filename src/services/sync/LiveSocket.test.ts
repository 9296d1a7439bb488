import { setImmediate } from 'node:timers/promises';
import { startSyncStandIn, type RunningSyncStandIn } from '@dev/sync/stand-in/startSyncStandIn';
import {
    getPlaylistNames,
    startSignedInDevice,
    TEST_EMAIL,
    type SyncDevice,
} from '@test/fixtures/syncDevices';

const CONDITION_TIMEOUT_MS = 20_000;

let server: RunningSyncStandIn;
let phone: SyncDevice;

async function waitUntil(isMet: () => boolean) {
    const deadline = Date.now() + CONDITION_TIMEOUT_MS;
    while (!isMet() && Date.now() < deadline) await setImmediate();
}

beforeEach(async () => {
    server = await startSyncStandIn();
    phone = await startSignedInDevice(server.standIn, { syncServerUrl: `${server.url}/` });
    // The first request after the sign-in is the pull that follows the connection.
    await waitUntil(() => phone.link.requests.length > 0);
});
afterEach(() => server.close());

test('pulls when another device pushes', async () => {
    const tablet = await startSignedInDevice(server.standIn, { syncServerUrl: server.url });
    tablet.playlists.createPlaylist('Trips');

    await tablet.sync.syncNow();
    await waitUntil(() => getPlaylistNames(phone).length > 0);

    expect(getPlaylistNames(phone)).toEqual(['Trips']);
});

test('signs out when the server revokes the session', async () => {
    server.standIn.revokeSessions(TEST_EMAIL);

    await waitUntil(() => phone.stores.syncMeta.getState().userId === null);

    expect(phone.stores.syncMeta.getState().hasSessionExpired).toBe(true);
});

test.each([
    ['in the background', () => phone.platform.lifecycle.setForeground(false)],
    ['offline', () => phone.platform.network.setType('offline')],
    ['after the backup is deleted', () => phone.sync.deleteBackup()],
    [
        'after a sign-out that the server never hears of',
        () => {
            phone.link.isServerDown = true;
            return phone.sync.signOut();
        },
    ],
])('holds no socket %s', async (_, changeState) => {
    expect(server.getSocketCount()).toBe(1);

    await changeState();
    await waitUntil(() => server.getSocketCount() === 0);

    expect(server.getSocketCount()).toBe(0);
});

test('opens the socket again on foreground', async () => {
    phone.platform.lifecycle.setForeground(false);
    await waitUntil(() => server.getSocketCount() === 0);

    phone.platform.lifecycle.setForeground(true);
    await waitUntil(() => server.getSocketCount() === 1);

    expect(server.getSocketCount()).toBe(1);
});
