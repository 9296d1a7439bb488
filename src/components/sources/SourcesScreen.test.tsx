import { findAndPressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import {
    createTestVideo,
    FAKE_ACCOUNT_ID,
    startTestApp,
    type TestApp,
} from '@test/fixtures/startTestApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SourceError } from '@/services/sources/SourceError';
import { getAccount } from '@/stores/selectors';

async function chooseMenuAction(name: string) {
    await findAndPressButton('Options for Home NAS');
    await findAndPressButton(name);
}

function addSyncedAccount(provider: 'webdav' | 'local', label: string) {
    app.editor.saveRecord(app.stores.accounts, 'synced-account', { provider, label });
}

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
});

describe('the provider picker', () => {
    it('opens from the empty state', async () => {
        await renderApp(app, '/sources');

        await findAndPressButton('Add your first source');

        expect(screen.getByRole('button', { name: /^WebDAV/ })).toBeEnabled();
    });

    it('says that a provider without a client id is not available', async () => {
        await renderApp(app, '/sources?add=1');

        await findAndPressButton('Dropbox · Not available in this version');

        expect(await screen.findByText('Dropbox isn’t available')).toBeOnTheScreen();
    });

    it('opens the form of a server', async () => {
        const view = await renderApp(app, '/sources?add=1');

        await findAndPressButton(/^S3 storage/);

        expect(view.getPathname()).toBe('/connect/s3');
    });

    it('adds this phone and opens its root', async () => {
        await renderApp(app, '/sources?add=1');

        await findAndPressButton(/^This phone/);

        expect(await screen.findByRole('button', { name: 'All videos, folder' })).toBeOnTheScreen();
    });

    it('offers the system settings and adds nothing when the permission is denied', async () => {
        app.platform.mediaLibrary.permission = 'denied';
        const openSettings = jest.spyOn(app.platform.device, 'openSettings');
        await renderApp(app, '/sources?add=1');

        await findAndPressButton(/^This phone/);
        expect(screen.getByText('Allow access in Settings')).toBeOnTheScreen();
        await findAndPressButton('Open Settings');

        expect(openSettings).toHaveBeenCalledTimes(1);
        expect(app.stores.accounts.size).toBe(0);
    });
});

describe('an account that arrived by sync', () => {
    it('connects under its own id', async () => {
        addSyncedAccount('webdav', 'Home NAS');
        const view = await renderApp(app, '/sources');

        await findAndPressButton('Home NAS · From your backup · Connect');

        expect(view.getPathname()).toBe('/connect/webdav');
        expect(view.getSearchParams()).toMatchObject({ accountId: 'synced-account' });
    });

    it("explains that another phone's videos play only there", async () => {
        addSyncedAccount('local', 'Old phone');
        await renderApp(app, '/sources');

        await findAndPressButton('Old phone · Media library · On another device');

        expect(screen.getByText(/so they play only there/)).toBeOnTheScreen();
    });
});

describe('a connected account', () => {
    beforeEach(() => app.addFakeAccount());

    it.each([
        ['ok', 'Connected'],
        ['reauth', 'Reconnect'],
        ['unreachable', 'Unreachable'],
        ['disconnected', 'Connect'],
    ] as const)('shows the status %s as %s', async (status, expectedLabel) => {
        app.source.failure = new SourceError('timeout', 'Request timed out');
        app.stores.connections.update(FAKE_ACCOUNT_ID, { status });

        await renderApp(app, '/sources');

        const name = `Home NAS · WebDAV · ${expectedLabel}`;
        expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    });

    it('reconnects from the banner', async () => {
        app.stores.connections.update(FAKE_ACCOUNT_ID, { status: 'reauth' });
        const view = await renderApp(app, '/sources');
        expect(screen.getByText('Home NAS needs you to sign in again.')).toBeOnTheScreen();

        await act(async () => fireEvent.press(screen.getAllByText('Reconnect')[0]));

        expect(view.getSearchParams()).toMatchObject({ accountId: FAKE_ACCOUNT_ID });
    });

    it('is retested when the network returns', async () => {
        app.platform.network.setType('offline');
        app.stores.connections.update(FAKE_ACCOUNT_ID, { status: 'unreachable' });
        await renderApp(app, '/sources');

        await act(async () => app.platform.network.setType('wifi'));

        expect(await screen.findByText('Connected')).toBeOnTheScreen();
    });

    it('names the cause when its test fails', async () => {
        app.source.failure = new SourceError('timeout', 'Request timed out');
        await renderApp(app, '/sources');

        await chooseMenuAction('Test connection');

        expect(await screen.findByText('Home NAS took too long to answer.')).toBeOnTheScreen();
    });

    it('is renamed without surrounding spaces', async () => {
        await renderApp(app, '/sources');
        await chooseMenuAction('Rename');

        fireEvent.changeText(screen.getByLabelText('Name'), '  Attic ');
        await findAndPressButton('Save');

        expect(getAccount(app.stores, FAKE_ACCOUNT_ID)?.label).toBe('Attic');
    });

    it('asks for confirmation with the counts before its removal', async () => {
        const videos = [createTestVideo('a.mp4'), createTestVideo('b.mp4')];
        app.library.addVideos(videos);
        app.playlists.addVideos(app.playlists.createPlaylist('Trips'), videos.slice(1));
        await renderApp(app, '/sources');

        await chooseMenuAction('Remove');

        expect(screen.getByText('2 videos leave your library.')).toBeOnTheScreen();
        expect(screen.getByText('1 playlist item stays, greyed out.')).toBeOnTheScreen();
    });

    it.each([
        ['Cancel', null, 'ok'],
        ['Remove', null, undefined],
        ['Disconnect on this device', 'user', 'disconnected'],
        ['Remove everywhere', 'user', undefined],
    ])('after "%s" with userId=%s has status %s', async (buttonName, userId, expectedStatus) => {
        app.stores.syncMeta.setState({ userId });
        await renderApp(app, '/sources');
        await chooseMenuAction('Remove');

        await findAndPressButton(buttonName);

        expect(getAccount(app.stores, FAKE_ACCOUNT_ID)?.status).toBe(expectedStatus);
    });
});
