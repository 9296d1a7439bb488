import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import { createTestVideo, startTestApp } from '@test/fixtures/startTestApp';
import {
    getBackupPlaylistNames,
    startSignedInDevice,
    TEST_EMAIL,
    type SyncDevice,
} from '@test/fixtures/syncDevices';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

jest.mock('@/services/sync/LiveSocket');

test('says that sync is not available in a build without a server', async () => {
    await renderApp(await startTestApp({ appConfig: { syncServerUrl: null } }), '/account/email');

    expect(screen.getByText('Sync isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign in|Send code/ })).toBeNull();
});

describe('signed in', () => {
    let standIn: SyncStandIn;
    let phone: SyncDevice;

    beforeEach(async () => {
        standIn = new SyncStandIn();
        phone = await startSignedInDevice(standIn);
        phone.playlists.createPlaylist('Trips');
        await renderApp(phone, '/account');
    });

    test('shows the display name, the pending count and the last sync time', () => {
        expect(screen.getByText('viewer')).toBeOnTheScreen();
        expect(screen.getByText('1 change waiting · Last synced just now')).toBeOnTheScreen();
    });

    test('pushes the pending change on Sync now', async () => {
        pressButton('Sync now');

        expect(await screen.findByText('Up to date')).toBeOnTheScreen();
        expect(getBackupPlaylistNames(standIn)).toEqual(['Trips']);
    });

    test('explains a failed sync', async () => {
        phone.link.isServerDown = true;

        pressButton('Sync now');

        expect(await screen.findByText(/couldn’t reach your backup/)).toBeOnTheScreen();
    });

    test('reports a refused record', async () => {
        act(() => void phone.library.addVideos([createTestVideo(`${'a'.repeat(1024)}.mp4`)]));

        pressButton('Sync now');

        expect(await screen.findByText(/^1 change couldn’t be backed up/)).toBeOnTheScreen();
    });

    test('explains a backup that another device deleted', async () => {
        standIn.getUser(TEST_EMAIL).backup.clearRecords();

        pressButton('Sync now');

        expect(await screen.findByText(/^Your cloud backup was deleted/)).toBeOnTheScreen();
    });

    test('explains a session that the server ended', async () => {
        standIn.revokeSessions(TEST_EMAIL);

        pressButton('Sync now');

        expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
    });

    test('opens the share sheet on Export my backup', async () => {
        pressButton(/^Export my backup/);

        await waitFor(() => expect(phone.platform.fileSharing.sharedFiles).toHaveLength(1));
    });

    test('pauses sync after the deletion of the backup is confirmed', async () => {
        pressButton('Delete cloud backup');

        pressButton('Delete backup');

        expect(await screen.findByText('Sync is paused')).toBeOnTheScreen();
    });

    test.each(['Delete cloud backup', 'Delete account', 'Sign out'])(
        'sends nothing when %s is cancelled',
        async (action) => {
            pressButton(action);

            await act(async () => pressButton('Cancel'));

            expect(phone.link.requests).toEqual([]);
        },
    );

    test('warns of the pending change before signing out', () => {
        pressButton('Sign out');

        expect(screen.getByText(/^1 change isn’t in your backup yet/)).toBeOnTheScreen();
    });

    test.each(['Sign out', 'Delete account'])('offers Sign in after %s', async (action) => {
        pressButton(action);

        fireEvent.press(screen.getAllByRole('button', { name: action }).at(-1)!);

        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });

    test('says so when the deletion fails', async () => {
        phone.link.isServerDown = true;
        pressButton('Delete cloud backup');

        pressButton('Delete backup');

        expect(await screen.findByText(/^Couldn’t reach Reelcove/)).toBeOnTheScreen();
    });
});
