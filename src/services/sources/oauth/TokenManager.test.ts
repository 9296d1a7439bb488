import { connectOAuthProvider, listEntries, OAUTH_PROVIDERS } from '@test/fixtures/connectProvider';
import { createScriptedProvider } from '@test/fixtures/createScriptedProvider';

import { describeSourceError } from '@/services/sources/SourceError';

const DAY_MS = 24 * 3_600_000;
const EMPTY_LISTING = { body: { files: [] } };

function createDrive(respond = () => EMPTY_LISTING) {
    return createScriptedProvider('gdrive', respond);
}

test.each([
    [61_000, 0],
    [60_000, 1],
])('with %i ms until expiry sends %i refresh requests', async (remainingMs, expectedCount) => {
    const { app, accountId, server } = await connectOAuthProvider('gdrive');
    server.requests.length = 0;
    await app.platform.clock.advance(3_600_000 - remainingMs);

    await listEntries({ app, accountId });

    expect(server.requests.filter(({ url }) => url === '/oauth/token')).toHaveLength(expectedCount);
});

test('sends a refresh as a form with the client id and no secret', async () => {
    const drive = createDrive();
    await drive.clock.advance(3_600_000);

    await drive.listEntries('trips');

    expect(Object.fromEntries(drive.tokenRequests[0])).toEqual({
        client_id: 'client-1',
        grant_type: 'refresh_token',
        refresh_token: 'refresh-0',
    });
});

test.each(OAUTH_PROVIDERS)('refreshes once for concurrent %s requests', async (provider) => {
    const account = await connectOAuthProvider(provider);
    account.server.requests.length = 0;
    await account.expireAuthorization();

    await Promise.all(Array.from({ length: 8 }, () => listEntries(account)));

    expect(account.server.requests.filter(({ url }) => url === '/oauth/token')).toHaveLength(1);
});

test('shares a failed refresh between concurrent requests', async () => {
    const drive = createDrive();
    drive.state.respondToTokenRequest = () => ({ status: 503 });
    await drive.clock.advance(3_600_000);

    const results = await Promise.allSettled([drive.listEntries('a'), drive.listEntries('b')]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(drive.tokenRequests).toHaveLength(1);
});

test('stores a rotated refresh token before it uses the access token', async () => {
    const storedTokensAtRequest = [];
    const drive = createDrive(() => {
        storedTokensAtRequest.push(drive.state.credentials.refreshToken);
        return EMPTY_LISTING;
    });
    await drive.clock.advance(3_600_000);

    await drive.listEntries('trips');

    expect(storedTokensAtRequest).toEqual(['refresh-1']);
});

test('refreshes with the rotated token after a relaunch', async () => {
    const account = await connectOAuthProvider('yandex');
    await account.expireAuthorization();
    await listEntries(account);
    await account.expireAuthorization();

    const entries = await listEntries({ ...account, app: await account.app.relaunch() });

    expect(entries).toMatchObject([{ name: 'a.mp4' }]);
});

test('keeps the refresh token when the response has none', async () => {
    const drive = createDrive();
    drive.state.respondToTokenRequest = () => ({ body: { access_token: 'new', expires_in: 3599 } });
    await drive.clock.advance(3_600_000);

    await drive.listEntries('trips');

    expect(drive.state.credentials).toMatchObject({
        accessToken: 'new',
        refreshToken: 'refresh-0',
    });
});

test.each([
    [400, { error: 'invalid_grant' }, 'reauth'],
    [400, { error: 'interaction_required', error_codes: [50076] }, 'reauth'],
    [400, { error: 'consent_required' }, 'reauth'],
    [401, { error: 'invalid_client' }, 'reauth'],
    [400, { error: 'temporarily_unavailable' }, 'unreachable'],
    [429, { error: 'access_denied' }, null],
    [500, { error: 'invalid_grant' }, 'unreachable'],
    [503, '<html>Maintenance</html>', 'unreachable'],
    [401, '<html>Proxy login</html>', 'unreachable'],
    [302, '', 'unreachable'],
    [200, '<html>Hotel Wi-Fi</html>', 'unreachable'],
])('maps the refresh answer %i %j to the status %s', async (status, body, expectedStatus) => {
    const drive = createDrive();
    drive.state.respondToTokenRequest = () => ({ status, body });
    await drive.clock.advance(3_600_000);

    const error = await drive.listEntries('trips').catch((reason) => reason);

    expect(error.name).toBe('SourceError');
    expect(describeSourceError(error).accountStatus).toBe(expectedStatus);
    expect(drive.state.credentials.refreshToken).toBe('refresh-0');
});

test('reports a refresh that times out as a timeout', async () => {
    const drive = createDrive();
    drive.state.respondToTokenRequest = () => Promise.reject(new Error('The request timed out.'));
    await drive.clock.advance(3_600_000);

    await expect(drive.listEntries('trips')).rejects.toMatchObject({ kind: 'timeout' });
});

test('gives no stream spec for a token that was rejected earlier', async () => {
    const drive = createDrive(() => ({ status: 401 }));
    drive.state.respondToTokenRequest = () => ({ status: 400, body: { error: 'invalid_grant' } });
    await expect(drive.listEntries('trips')).rejects.toMatchObject({ kind: 'unauthorized' });

    await expect(drive.provider.getStreamSpec('a')).rejects.toMatchObject({ kind: 'unauthorized' });
});

describe('a token that lasts a year', () => {
    async function connectAndAgeToken(refreshError?: string) {
        const account = await connectOAuthProvider('yandex');
        await account.app.platform.clock.advance(30 * DAY_MS);
        let refreshCount = 0;
        account.server.setInterceptor((request, response, next) => {
            if (request.path !== '/oauth/token') return next();
            refreshCount++;
            return refreshError ? response.status(400).json({ error: refreshError }) : next();
        });
        return { ...account, getRefreshCount: () => refreshCount };
    }

    test('is refreshed after 30 days', async () => {
        const account = await connectAndAgeToken();

        await listEntries(account);

        expect(account.getRefreshCount()).toBe(1);
    });

    test('stays in use, with one attempt a day, when the refresh needs a secret', async () => {
        const account = await connectAndAgeToken('invalid_client');

        await listEntries(account);
        await listEntries(account);
        await account.app.platform.clock.advance(DAY_MS);

        expect(await listEntries(account)).toMatchObject([{ name: 'a.mp4' }]);
        expect(account.getRefreshCount()).toBe(2);
    });

    test('needs a new sign-in once the API rejects it and the refresh needs a secret', async () => {
        const account = await connectAndAgeToken('invalid_client');

        await account.expireAuthorization();

        await expect(listEntries(account)).rejects.toMatchObject({ kind: 'unauthorized' });
    });
});
