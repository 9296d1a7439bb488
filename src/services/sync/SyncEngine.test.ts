import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import {
    getBackupPlaylistNames,
    relaunchDevice,
    startSignedInDevice,
    type SyncDevice,
} from '@test/fixtures/syncDevices';

jest.mock('./LiveSocket');

let standIn: SyncStandIn;
let phone: SyncDevice;

beforeEach(async () => {
    standIn = new SyncStandIn();
    phone = await startSignedInDevice(standIn);
});

test('pushes a burst of edits in one sync after 250 ms', async () => {
    for (const name of ['A', 'B', 'C']) phone.playlists.createPlaylist(name);
    await phone.platform.clock.advance(249);
    expect(phone.link.requests).toEqual([]);

    await phone.platform.clock.advance(1);

    expect(phone.link.getRoutes()).toEqual(['GET /sync/pull', 'POST /sync/push']);
    expect(getBackupPlaylistNames(standIn)).toEqual(['A', 'B', 'C']);
});

test('makes no request while offline', async () => {
    phone.platform.network.setType('offline');
    phone.playlists.createPlaylist('Trips');

    await phone.platform.clock.advance(60_000);

    expect(phone.link.requests).toEqual([]);
    expect(phone.sync.activity.getState().pendingCount).toBe(1);
});

test('pushes the queue on reconnect, also after a relaunch', async () => {
    phone.platform.network.setType('offline');
    phone.playlists.createPlaylist('Trips');
    phone = await relaunchDevice(phone);

    phone.platform.network.setType('cellular');
    await phone.platform.clock.advance(0);

    expect(getBackupPlaylistNames(standIn)).toEqual(['Trips']);
});

test('syncs on foreground', async () => {
    phone.platform.lifecycle.setForeground(false);

    phone.platform.lifecycle.setForeground(true);
    await phone.platform.clock.advance(0);

    expect(phone.link.getRoutes()).toEqual(['GET /sync/pull']);
});

test('doubles the retry delay from 2 s up to 5 minutes', async () => {
    const { clock } = phone.platform;
    const attemptTimes: number[] = [];
    for (let index = 0; index < 11; index++) {
        phone.link.interceptNext('GET /sync/pull', async () => {
            attemptTimes.push(clock.now());
            return new Response('', { status: 503 });
        });
    }

    await phone.sync.syncNow();
    await clock.advance(1_200_000);

    const delays = attemptTimes.slice(1).map((time, index) => time - (attemptTimes[index] ?? 0));
    expect(delays.map((delayMs) => delayMs / 1000)).toEqual([
        2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
    ]);
});

test('waits for Retry-After, also when an edit is made', async () => {
    const response = new Response('', { status: 429, headers: { 'Retry-After': '30' } });
    phone.link.interceptNext('GET /sync/pull', async () => response);
    await phone.sync.syncNow();
    phone.playlists.createPlaylist('Trips');
    await phone.platform.clock.advance(29_999);
    expect(getBackupPlaylistNames(standIn)).toEqual([]);

    await phone.platform.clock.advance(1);

    expect(getBackupPlaylistNames(standIn)).toEqual(['Trips']);
});

test('keeps the queue and the session when the server is down', async () => {
    phone.link.isServerDown = true;
    phone.playlists.createPlaylist('Trips');

    await phone.sync.syncNow();

    expect(phone.sync.activity.getState()).toMatchObject({ hasFailed: true, pendingCount: 1 });
    expect(phone.stores.syncMeta.getState().displayName).toBe('viewer');
});

test('runs one sync at a time, and joins the requests made meanwhile into one', async () => {
    let sendResponse = () => {};
    phone.link.interceptNext('GET /sync/pull', (send) =>
        new Promise<void>((resolve) => (sendResponse = resolve)).then(send),
    );
    void phone.sync.syncNow();
    await phone.platform.clock.advance(0);
    const laterSyncs = [phone.sync.syncNow(), phone.sync.syncNow()];
    await phone.platform.clock.advance(0);
    expect(phone.link.requests).toHaveLength(1);

    sendResponse();
    await Promise.all(laterSyncs);

    expect(phone.link.requests).toHaveLength(2);
});

test('launches while the server does not answer', async () => {
    let sendResponse = () => {};
    phone.link.interceptNext('GET /sync/pull', (send) =>
        new Promise<void>((resolve) => (sendResponse = resolve)).then(send),
    );

    phone = await relaunchDevice(phone);
    await phone.platform.clock.advance(0);

    expect(phone.sync.activity.getState().isSyncing).toBe(true);
    sendResponse();
});
