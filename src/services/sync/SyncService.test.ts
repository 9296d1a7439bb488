import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { createTestVideo } from '@test/fixtures/startTestApp';
import {
    enterCode,
    getBackupPlaylistNames,
    getPlaylistNames,
    OTHER_EMAIL,
    relaunchDevice,
    startSignedInDevice,
    syncInOrder,
    TEST_EMAIL,
    type SyncDevice,
} from '@test/fixtures/syncDevices';
import { getPreferences } from '@/stores/selectors';
import type { VerifiedSignIn } from './SyncSession';

jest.mock('./LiveSocket');

let standIn: SyncStandIn;
let phone: SyncDevice;

beforeEach(async () => {
    standIn = new SyncStandIn();
    phone = await startSignedInDevice(standIn);
    phone.playlists.createPlaylist('Trips');
    await phone.sync.syncNow();
});

describe('a different user', () => {
    const video = createTestVideo('Summit.mp4');
    let signIn: VerifiedSignIn;

    beforeEach(async () => {
        const guestPhone = await startSignedInDevice(standIn, { email: OTHER_EMAIL });
        guestPhone.playlists.createPlaylist('Concerts');
        guestPhone.library.addVideos([video]);
        guestPhone.settings.updatePreferences({ defaultRepeat: 'one' });
        await guestPhone.sync.syncNow();
        await phone.addFakeAccount();
        await phone.sync.signOut();
        await phone.platform.clock.advance(60_000);
        phone.library.addVideos([video]);
        phone.library.removeVideos([video.id]);
        phone.settings.updatePreferences({ defaultRepeat: 'all' });
        signIn = (await enterCode(phone, standIn, OTHER_EMAIL)) as VerifiedSignIn;
    });

    test('stays signed out until the choice is made', async () => {
        await phone.sync.syncNow();

        expect(phone.stores.syncMeta.getState().userId).toBeNull();
        expect(getBackupPlaylistNames(standIn, OTHER_EMAIL)).toEqual(['Concerts']);
    });

    test('gets both sets of records with Merge', async () => {
        await phone.sync.completeSignIn(signIn, 'merge');
        await phone.sync.syncNow();

        expect(getPlaylistNames(phone)).toEqual(['Concerts', 'Trips']);
        expect(getBackupPlaylistNames(standIn, OTHER_EMAIL)).toEqual(['Concerts', 'Trips']);
    });

    test('loses no record to a tombstone of the previous user with Merge', async () => {
        await phone.sync.completeSignIn(signIn, 'merge');
        await phone.sync.syncNow();

        expect(phone.library.hasVideo(video.id)).toBe(true);
    });

    test('gets only their own records with Replace, and changes neither backup', async () => {
        await phone.sync.completeSignIn(signIn, 'replace');
        await phone.sync.syncNow();

        expect(getPlaylistNames(phone)).toEqual(['Concerts']);
        expect(getPreferences(phone.stores).defaultRepeat).toBe('one');
        expect(getBackupPlaylistNames(standIn, OTHER_EMAIL)).toEqual(['Concerts']);
        expect(getBackupPlaylistNames(standIn, TEST_EMAIL)).toEqual(['Trips']);
    });

    test('gets no credentials of the previous user with Replace', async () => {
        await phone.sync.completeSignIn(signIn, 'replace');

        expect(await phone.secrets.listKeys()).toEqual(['sync.token']);
    });

    test('gets no download from a removed account of the previous user with Replace', async () => {
        const download = { id: video.id, video, state: 'done', bytesDone: 1, bytesTotal: 1 };
        phone.stores.downloads.put(download);
        phone.stores.accounts.update(video.accountId, { data: null });

        await phone.sync.completeSignIn(signIn, 'replace');

        expect(phone.stores.downloads.getAll()).toEqual([]);
    });

    test('leaves the device as it was with Cancel', async () => {
        phone.sync.cancelSignIn(signIn);
        await phone.platform.clock.advance(0);

        expect(standIn.findUserByToken(signIn.token)).toBeUndefined();
        expect(getPlaylistNames(phone)).toEqual(['Trips']);
    });
});

describe('deleting the backup', () => {
    test('removes the server copy and keeps the local data', async () => {
        await phone.sync.deleteBackup();

        expect(getBackupPlaylistNames(standIn)).toEqual([]);
        expect(getPlaylistNames(phone)).toEqual(['Trips']);
    });

    test('stops syncing, also after a relaunch', async () => {
        await phone.sync.deleteBackup();
        phone.link.requests.length = 0;

        phone = await relaunchDevice(phone);
        phone.playlists.createPlaylist('Later');
        await phone.platform.clock.advance(3_600_000);

        expect(phone.link.requests).toEqual([]);
    });

    test('stops another device before it uploads, and keeps its data', async () => {
        const tablet = await startSignedInDevice(standIn);
        await phone.sync.deleteBackup();

        tablet.playlists.createPlaylist('Later');
        await tablet.platform.clock.advance(3_600_000);

        expect(tablet.stores.syncMeta.getState().isBackupDeleted).toBe(true);
        expect(getPlaylistNames(tablet)).toEqual(['Later', 'Trips']);
        expect(getBackupPlaylistNames(standIn)).toEqual([]);
    });

    test('ends when Sync now starts a new backup with every record', async () => {
        await phone.sync.deleteBackup();

        await syncInOrder(phone);

        expect(getBackupPlaylistNames(standIn)).toEqual(['Trips']);
    });

    test('keeps syncing when the request fails', async () => {
        phone.link.interceptNext('DELETE /sync/backup', async () => new Response('Hotel Wi-Fi'));
        phone.playlists.createPlaylist('Later');

        await expect(phone.sync.deleteBackup()).rejects.toThrow('status=200');
        await phone.platform.clock.advance(0);

        expect(getBackupPlaylistNames(standIn)).toEqual(['Later', 'Trips']);
    });
});

describe('deleting the account', () => {
    test('signs out and keeps the local data', async () => {
        await phone.sync.deleteAccount();

        expect(() => standIn.getUser(TEST_EMAIL)).toThrow('No such user');
        expect(phone.stores.syncMeta.getState().userId).toBeNull();
        expect(getPlaylistNames(phone)).toEqual(['Trips']);
    });

    test('lets a new account back up the local data', async () => {
        await phone.sync.deleteAccount();

        await enterCode(phone, standIn);
        await phone.sync.syncNow();

        expect(getBackupPlaylistNames(standIn)).toEqual(['Trips']);
    });
});

test('shares the export as a dated JSON file', async () => {
    await phone.sync.exportBackup();

    const [file] = phone.platform.fileSharing.sharedFiles;
    expect(file?.fileName).toBe('reelcove-backup-2027-01-11.json');
    expect(JSON.parse(file?.text ?? '').records).toMatchObject([{ data: { name: 'Trips' } }]);
});

test('signs out when an action gets a 401', async () => {
    standIn.revokeSessions(TEST_EMAIL);

    await expect(phone.sync.exportBackup()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(phone.stores.syncMeta.getState().hasSessionExpired).toBe(true);
});
