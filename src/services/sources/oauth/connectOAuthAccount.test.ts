import {
    connectOAuthProvider,
    failNextRequest,
    findEntry,
    listEntries,
    OAUTH_PROVIDERS,
    startOAuthApp,
} from '@test/fixtures/connectProvider';
import { startTestApp } from '@test/fixtures/startTestApp';

import { getAccount } from '@/stores/selectors';
import { toVideo, toVideoFile } from '@/utils/videos';

import { connectOAuthAccount } from './connectOAuthAccount';

async function expectNoAccount(app) {
    expect(app.stores.accounts.getAll()).toEqual([]);
    expect(app.stores.connections.getAll()).toEqual([]);
    expect(await app.secrets.listKeys()).toEqual([]);
}

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
    test('keeps the tokens in the secure store and nowhere else', async () => {
        const account = await connectOAuthProvider(provider);
        const { app, accountId } = account;
        await listEntries(account);
        await app.writeQueue.flush();

        const { accessToken, refreshToken } = await app.secrets.readSecret(`cred.${accountId}`);

        const storedText = [...app.platform.keyValueStore.rows.values()].join();
        expect(accessToken).toMatch(`${provider}.`);
        expect(refreshToken).toMatch(`${provider}.`);
        expect(storedText).toContain(accountId);
        expect(storedText).not.toContain(accessToken);
        expect(storedText).not.toContain(refreshToken);
    });

    test.each([
        [{ decision: 'deny' }, 'accessDenied'],
        [{ grantsScopes: false }, 'scopeMissing'],
    ])('saves nothing after the consent %j', async (consent, reason) => {
        const { app } = await startOAuthApp(provider);
        Object.assign(app.platform.oauthBrowser.consent, consent);

        expect(await connectOAuthAccount(app, provider)).toEqual({ type: 'refused', reason });
        await expectNoAccount(app);
    });

    test('reconnects a revoked account under the same id and label', async () => {
        const account = await connectOAuthProvider(provider);
        const { app, accountId } = account;
        app.sources.renameAccount(accountId, 'Family');
        account.revokeAccess();
        await expect(listEntries(account)).rejects.toMatchObject({ kind: 'unauthorized' });

        const outcome = await connectOAuthAccount(app, provider, accountId);

        expect(outcome).toEqual({ type: 'reconnected', accountId });
        expect(getAccount(app.stores, accountId)).toMatchObject({ label: 'Family', status: 'ok' });
        expect(await listEntries(account)).toContainEqual(
            expect.objectContaining({ name: 'a.mp4' }),
        );
    });

    test('refuses to reconnect as a different user and keeps the stored tokens', async () => {
        const { app, accountId } = await connectOAuthProvider(provider);
        const secretsBefore = new Map(app.platform.secureStore.values);
        app.platform.oauthBrowser.consent.userId = 'work';

        const outcome = await connectOAuthAccount(app, provider, accountId);

        expect(outcome).toEqual({ type: 'refused', reason: 'differentUser' });
        expect(app.platform.secureStore.values).toEqual(secretsBefore);
        expect(app.stores.accounts.getAll()).toHaveLength(1);
    });

    test('uses the token of each of two accounts for its own requests', async () => {
        const { app, accountId, server } = await connectOAuthProvider(provider);
        app.platform.oauthBrowser.consent.userId = 'work';
        const second = await connectOAuthAccount(app, provider);

        const getRequestUserId = async (id) => {
            await listEntries({ app, accountId: id });
            const token = server.requests.at(-1).headers.authorization.split(' ')[1];
            return server.readToken(token, 'access').subject;
        };

        expect(await getRequestUserId(accountId)).toBe('personal');
        expect(await getRequestUserId(second.accountId)).toBe('work');
    });
});

test.each([
    ['gdrive', ['https://www.googleapis.com/auth/drive.readonly']],
    ['onedrive', ['Files.Read', 'Files.Read.All', 'User.Read', 'offline_access']],
    ['dropbox', ['account_info.read', 'files.metadata.read', 'files.content.read']],
    ['yandex', ['cloud_api:disk.read', 'cloud_api:disk.info']],
])('requests only read scopes from %s', async (provider, expectedScopes) => {
    const { app } = await connectOAuthProvider(provider);

    expect(app.platform.oauthBrowser.requests[0].scopes).toEqual(expectedScopes);
});

test('keeps library entries, playlist items and downloads through a reconnection', async () => {
    const account = await connectOAuthProvider('gdrive');
    const { app, accountId } = account;
    const video = toVideo(toVideoFile(accountId, await findEntry(account, 'a.mp4')));
    const playlistId = app.playlists.createPlaylist('Trips');
    app.library.addVideos([video]);
    app.playlists.addVideos(playlistId, [video]);
    app.downloads.enqueueVideos([video]);
    await new Promise((resolve) =>
        app.stores.downloads.subscribe(
            () => app.stores.downloads.get(video.id).state === 'done' && resolve(null),
        ),
    );
    account.revokeAccess();

    await connectOAuthAccount(app, 'gdrive', accountId);

    expect(app.library.hasVideo(video.id)).toBe(true);
    expect(app.playlists.getItems(playlistId)).toHaveLength(1);
    expect(await app.downloads.getLocalUri(video.id)).toMatch(video.id);
});

test('numbers the label of a second account and keeps the address out of it', async () => {
    const { app } = await connectOAuthProvider('gdrive');
    app.platform.oauthBrowser.consent.userId = 'work';

    const { accountId } = await connectOAuthAccount(app, 'gdrive');

    expect(getAccount(app.stores, accountId)).toMatchObject({
        label: 'Google Drive 2',
        config: { userName: 'work@example.com' },
    });
});

test('reports an account that is added twice and keeps one', async () => {
    const { app, accountId } = await connectOAuthProvider('dropbox');

    const outcome = await connectOAuthAccount(app, 'dropbox');

    expect(outcome).toEqual({ type: 'alreadyConnected', accountId });
    expect(app.stores.accounts.getAll()).toHaveLength(1);
});

test('gives one user the same account id on two devices', async () => {
    const first = await connectOAuthProvider('onedrive');
    const second = await connectOAuthProvider('onedrive');

    expect(second.accountId).toBe(first.accountId);
});

test.each([
    [{ type: 'cancelled' }, { type: 'cancelled' }],
    [
        { type: 'failed', errorCode: 'state_mismatch' },
        { type: 'refused', reason: 'authorizationFailed' },
    ],
])('sends no request after the browser result %j', async (result, expectedOutcome) => {
    const { app, server } = await startOAuthApp('gdrive');
    app.platform.oauthBrowser.result = result;

    expect(await connectOAuthAccount(app, 'gdrive')).toEqual(expectedOutcome);
    expect(server.requests).toEqual([]);
    await expectNoAccount(app);
});

test('saves nothing when the code verifier does not match the challenge', async () => {
    const { app } = await startOAuthApp('gdrive');
    const { oauthBrowser } = app.platform;
    const requestAuthorization = oauthBrowser.requestAuthorization.bind(oauthBrowser);
    oauthBrowser.requestAuthorization = async (request) => ({
        ...(await requestAuthorization(request)),
        codeVerifier: 'another-verifier',
    });

    await expect(connectOAuthAccount(app, 'gdrive')).rejects.toMatchObject({
        errorCode: 'invalid_grant',
    });
    await expectNoAccount(app);
});

test('saves nothing for a Microsoft user who has no drive', async () => {
    const { app, server } = await startOAuthApp('onedrive');
    failNextRequest(server, { status: 404 }, /\/me\/drive/);

    await expect(connectOAuthAccount(app, 'onedrive')).rejects.toMatchObject({
        kind: 'accountBlocked',
    });
    await expectNoAccount(app);
});

test('opens no browser while offline', async () => {
    const { app } = await startOAuthApp('gdrive');
    app.platform.network.setType('offline');

    await expect(connectOAuthAccount(app, 'gdrive')).rejects.toMatchObject({ kind: 'offline' });
    expect(app.platform.oauthBrowser.requests).toEqual([]);
});

test('refuses a provider that has no client id', async () => {
    const outcome = await connectOAuthAccount(await startTestApp(), 'yandex');

    expect(outcome).toEqual({ type: 'refused', reason: 'notConfigured' });
});
