import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { FakeClock } from '@test/fakes/FakeClock';
import { createTestVideo, FAKE_ACCOUNT_ID } from '@test/fixtures/startTestApp';
import {
    enterCode,
    getBackupPlaylistNames,
    getPlaylistNames,
    startSignedInDevice,
    startSyncDevice,
    syncInOrder,
    TEST_EMAIL,
    type SyncDevice,
} from '@test/fixtures/syncDevices';
import { getAccount, getPreferences } from '@/stores/selectors';

jest.mock('./LiveSocket');

const DAY_MS = 86_400_000;
const video = createTestVideo('Trips/Summit.mp4');

let clock: FakeClock;
let standIn: SyncStandIn;
let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
    clock = new FakeClock();
    standIn = new SyncStandIn(() => clock.now());
    // The devices read the server's clock and set no timer, so only the test starts a sync.
    const createPlatform = () => {
        const platform = createFakePlatform();
        platform.clock.now = () => clock.now();
        return platform;
    };
    phone = await startSignedInDevice(standIn, { platform: createPlatform() });
    tablet = await startSignedInDevice(standIn, { platform: createPlatform() });
});

async function createSharedPlaylist(name = 'Trips') {
    const playlistId = phone.playlists.createPlaylist(name);
    await syncInOrder(phone, tablet);
    await clock.advance(1000);
    return playlistId;
}

async function purgeTombstones() {
    await clock.advance(31 * DAY_MS);
    standIn.getUser(TEST_EMAIL).backup.purgeTombstones(clock.now());
}

test('copies accounts, library entries, playlists and preferences to another device', async () => {
    await phone.addFakeAccount();
    phone.library.addVideos([video]);
    const playlistId = phone.playlists.createPlaylist('Trips');
    phone.playlists.addVideos(playlistId, [video]);
    phone.settings.updatePreferences({ defaultRepeat: 'all' });

    await syncInOrder(phone, tablet);

    expect(getAccount(tablet.stores, FAKE_ACCOUNT_ID)).toMatchObject({
        label: 'Home NAS',
        status: 'disconnected',
        config: null,
    });
    expect(tablet.library.hasVideo(video.id)).toBe(true);
    expect(tablet.playlists.getItems(playlistId)).toMatchObject([{ video }]);
    expect(getPreferences(tablet.stores).defaultRepeat).toBe('all');
});

test.each(['earlier', 'later'])(
    'keeps the later edit when the %s one syncs first',
    async (first) => {
        const playlistId = await createSharedPlaylist();
        phone.playlists.renamePlaylist(playlistId, 'Earlier');
        await clock.advance(1000);
        tablet.playlists.renamePlaylist(playlistId, 'Later');

        await syncInOrder(
            ...(first === 'earlier' ? [phone, tablet, phone] : [tablet, phone, tablet]),
        );

        expect([phone, tablet].map(getPlaylistNames)).toEqual([['Later'], ['Later']]);
    },
);

test('delivers an edit made offline before the other device last synced', async () => {
    phone.playlists.createPlaylist('Yesterday');
    await clock.advance(DAY_MS);
    tablet.playlists.createPlaylist('Today');
    await syncInOrder(tablet, tablet);

    await syncInOrder(phone, tablet);

    expect(getPlaylistNames(tablet)).toEqual(['Today', 'Yesterday']);
});

test('keeps an edit pending when it is made during the push', async () => {
    const playlistId = phone.playlists.createPlaylist('Sent');
    phone.link.interceptNext('POST /sync/push', (send) => {
        phone.playlists.renamePlaylist(playlistId, 'Edited meanwhile');
        return send();
    });

    await phone.sync.syncNow();

    expect(getPlaylistNames(phone)).toEqual(['Edited meanwhile']);
    expect(phone.sync.activity.getState().pendingCount).toBe(1);
});

test('takes the stale record when a later edit arrives between the pull and the push', async () => {
    const playlistId = await createSharedPlaylist();
    phone.playlists.renamePlaylist(playlistId, 'Earlier');
    await clock.advance(1000);
    tablet.playlists.renamePlaylist(playlistId, 'Later');
    phone.link.interceptNext('POST /sync/push', (send) => tablet.sync.syncNow().then(send));

    await phone.sync.syncNow();

    expect(getPlaylistNames(phone)).toEqual(['Later']);
});

test('does not let a repeated push from a fast clock override a later edit', async () => {
    const playlistId = await createSharedPlaylist();
    phone.platform.clock.now = () => clock.now() + DAY_MS;
    phone.playlists.renamePlaylist(playlistId, 'Fast clock');
    phone.link.loseNextResponse('POST /sync/push');
    await phone.sync.syncNow();
    await clock.advance(1000);
    tablet.playlists.renamePlaylist(playlistId, 'Later');

    await syncInOrder(tablet, phone);

    expect(getPlaylistNames(phone)).toEqual(['Later']);
});

test('stamps the edits of a slow clock with the time of the server', async () => {
    const playlistId = await createSharedPlaylist();
    phone.platform.clock.now = () => clock.now() - DAY_MS;
    await phone.sync.syncNow();
    tablet.playlists.renamePlaylist(playlistId, 'Earlier');
    await clock.advance(1000);
    phone.playlists.renamePlaylist(playlistId, 'Later');

    await syncInOrder(tablet, phone);

    expect(getBackupPlaylistNames(standIn)).toEqual(['Later']);
});

test('keeps the position of a video that another device removes', async () => {
    phone.library.addVideos([video]);
    await syncInOrder(phone, tablet);
    const progress = { positionMs: 240_000, durationMs: null, isWatched: false };
    const lastPlayedAt = '2027-01-11T12:00:00.000Z';
    tablet.stores.playbackProgress.put({ id: video.id, video, lastPlayedAt, ...progress });
    phone.library.removeVideos([video.id]);

    await syncInOrder(phone, tablet);

    expect(tablet.library.hasVideo(video.id)).toBe(false);
    expect(tablet.stores.playbackProgress.get(video.id)?.positionMs).toBe(240_000);
});

test('does not overwrite the preferences in the backup from a fresh install', async () => {
    phone.settings.updatePreferences({ wifiOnly: false });
    await phone.sync.syncNow();
    const freshInstall = await startSyncDevice(standIn);

    await enterCode(freshInstall, standIn);
    await syncInOrder(freshInstall, phone);

    expect(getPreferences(freshInstall.stores).wifiOnly).toBe(false);
    expect(getPreferences(phone.stores).wifiOnly).toBe(false);
});

describe('after the server has purged a tombstone that the device missed', () => {
    beforeEach(async () => {
        await createSharedPlaylist('Kept');
        phone.playlists.deletePlaylist(await createSharedPlaylist('Deleted'));
        await phone.sync.syncNow();
        await purgeTombstones();
    });

    test('deletes the record and keeps the pending ones and the preferences', async () => {
        tablet.playlists.createPlaylist('Pending');

        await tablet.sync.syncNow();

        expect(getPlaylistNames(tablet)).toEqual(['Kept', 'Pending']);
        expect(tablet.stores.preferences.get('preferences')?.data).not.toBeNull();
    });

    test('repeats a full pull that was interrupted', async () => {
        tablet.link.interceptNext('GET /sync/pull', (send) => send());
        tablet.link.loseNextResponse('GET /sync/pull');

        await syncInOrder(tablet, tablet);

        expect(getPlaylistNames(tablet)).toEqual(['Kept']);
    });

    test('pulls everything only once', async () => {
        await tablet.sync.syncNow();
        tablet.link.requests.length = 0;

        await tablet.sync.syncNow();

        expect(tablet.link.getRoutes()).toEqual(['GET /sync/pull']);
    });
});
