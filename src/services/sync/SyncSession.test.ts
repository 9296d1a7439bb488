import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { startTestApp } from '@test/fixtures/startTestApp';
import {
    enterCode,
    getBackupPlaylistNames,
    getPlaylistNames,
    relaunchDevice,
    startSignedInDevice,
    startSyncDevice,
    TEST_EMAIL,
} from '@test/fixtures/syncDevices';
import { LiveSocket } from './LiveSocket';

jest.mock('./LiveSocket');

let standIn: SyncStandIn;

beforeEach(() => {
    jest.clearAllMocks();
    standIn = new SyncStandIn();
});

test('makes no request and opens no socket while signed out', async () => {
    const phone = await startSyncDevice(standIn);

    phone.playlists.createPlaylist('Trips');
    phone.platform.network.setType('cellular');
    phone.platform.lifecycle.setForeground(true);
    await phone.sync.syncNow();
    await phone.platform.clock.advance(3_600_000);

    expect(phone.link.requests).toEqual([]);
    expect(LiveSocket.prototype.open).not.toHaveBeenCalled();
});

test('is not available in a build without a server', async () => {
    const { sync } = await startTestApp({ appConfig: { syncServerUrl: null } });

    expect(sync.isAvailable).toBe(false);
    await expect(sync.requestCode(TEST_EMAIL)).rejects.toThrow('syncServerUrl=null');
});

test.each([' https://sync.test/ ', 'sync.test'])('accepts %j as the address', async (address) => {
    await startSignedInDevice(standIn, { syncServerUrl: address });

    expect(LiveSocket.prototype.open).toHaveBeenCalledWith('https://sync.test', expect.any(String));
});

test('requests the code for the normalized address, in the language of the app', async () => {
    const phone = await startSyncDevice(standIn);
    phone.settings.updatePreferences({ language: 'tr' });

    await phone.sync.requestCode(' Viewer@Example.COM\u200E\n');

    expect(phone.link.requests[0]?.body).toEqual({ email: TEST_EMAIL, language: 'tr' });
});

test('keeps a code that was sent to the same address within a minute', async () => {
    const phone = await startSyncDevice(standIn);
    await phone.sync.requestCode(TEST_EMAIL);
    await phone.platform.clock.advance(59_000);

    await phone.sync.requestCode(TEST_EMAIL);

    expect(phone.link.getRoutes()).toEqual(['POST /auth/request']);
});

test('uploads what the device holds at the first sign-in', async () => {
    const phone = await startSyncDevice(standIn);
    phone.playlists.createPlaylist('Trips');

    await enterCode(phone, standIn);
    await phone.platform.clock.advance(0);

    expect(getBackupPlaylistNames(standIn)).toEqual(['Trips']);
});

test('keeps the token in the secure store only', async () => {
    const phone = await startSignedInDevice(standIn);
    await phone.writeQueue.flush();

    const token = (await phone.secrets.readSecret<string>('sync.token')) ?? '';

    expect(standIn.findUserByToken(token)?.email).toBe(TEST_EMAIL);
    expect([...phone.platform.keyValueStore.rows.values()].join()).not.toContain(token);
});

test('is signed out after a restore without the secure store', async () => {
    const phone = await startSignedInDevice(standIn);
    phone.platform.secureStore.values.clear();

    const restored = await relaunchDevice(phone);

    expect(restored.stores.syncMeta.getState()).toMatchObject({
        userId: null,
        hasSessionExpired: true,
    });
});

test('revokes and deletes the token at sign-out', async () => {
    const phone = await startSignedInDevice(standIn);
    const token = (await phone.secrets.readSecret<string>('sync.token')) ?? '';

    await phone.sync.signOut();
    await phone.platform.clock.advance(0);

    expect(standIn.findUserByToken(token)).toBeUndefined();
    expect(await phone.secrets.readSecret('sync.token')).toBeNull();
});

test('sends no push after a sign-out during the pull', async () => {
    const phone = await startSignedInDevice(standIn);
    phone.playlists.createPlaylist('Trips');
    phone.link.interceptNext('GET /sync/pull', async (send) => {
        const response = await send();
        await phone.sync.signOut();
        return response;
    });

    await phone.sync.syncNow();
    await phone.platform.clock.advance(3_600_000);

    expect(phone.link.getRoutes()).toEqual(['GET /sync/pull', 'DELETE /auth/session']);
});

test('keeps the sources and the playlists when a 401 ends the session', async () => {
    const phone = await startSignedInDevice(standIn);
    const accountId = await phone.addFakeAccount();
    phone.playlists.createPlaylist('Trips');
    standIn.revokeSessions(TEST_EMAIL);

    await phone.sync.syncNow();

    expect(phone.stores.syncMeta.getState().userId).toBeNull();
    expect(await phone.secrets.listKeys()).toEqual([`cred.${accountId}`]);
    expect(getPlaylistNames(phone)).toEqual(['Trips']);
});

test('pushes a deletion made while signed out when the same user returns', async () => {
    const phone = await startSignedInDevice(standIn);
    const playlistId = phone.playlists.createPlaylist('Trips');
    await phone.sync.syncNow();
    await phone.sync.signOut();
    phone.playlists.deletePlaylist(playlistId);

    await enterCode(phone, standIn);
    await phone.sync.syncNow();

    expect(getBackupPlaylistNames(standIn)).toEqual([]);
});
