import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { renderApp } from '@test/fixtures/renderApp';
import { startSignedInDevice, startSyncDevice } from '@test/fixtures/syncDevices';
import { fireEvent, screen } from '@testing-library/react-native';

jest.mock('@/services/sync/LiveSocket');

const getCard = () => screen.getByRole('button', { name: /^Account · / });

test('opens the Account screen', async () => {
    const view = await renderApp(await startSyncDevice(new SyncStandIn()), '/settings');

    fireEvent.press(getCard());

    expect(view.getPathname()).toBe('/account');
});

test('shows the display name and the last sync time', async () => {
    const phone = await startSignedInDevice(new SyncStandIn());
    await phone.platform.clock.advance(120_000);

    await renderApp(phone, '/settings');

    expect(getCard()).toHaveAccessibleName('Account · viewer · Synced 2 minutes ago');
});

test('does not claim to be up to date before the first sync', async () => {
    const phone = await startSignedInDevice(new SyncStandIn());
    phone.stores.syncMeta.setState({ lastSyncedAt: null });

    await renderApp(phone, '/settings');

    expect(getCard()).toHaveAccessibleName('Account · viewer · Waiting to sync');
});

test('shows the pending count while offline', async () => {
    const phone = await startSignedInDevice(new SyncStandIn());
    phone.platform.network.setType('offline');
    for (const name of ['Trips', 'Family']) phone.playlists.createPlaylist(name);

    await renderApp(phone, '/settings');

    expect(getCard()).toHaveAccessibleName(
        'Account · viewer · Offline · 2 changes waiting · Last synced just now',
    );
});
