import { startWebDavServer, type WebDavServer } from '@dev/servers/webdav/startWebDavServer';
import { createFileTree } from '@test/fixtures/serverProviders';
import { startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { getAccount } from '@/stores/selectors';
import { createWebDavFormSchema } from './webDavForm';

const ACCOUNT_ID = 'home-nas';

let app: TestApp;
let server: WebDavServer;

beforeEach(async () => {
    app = await startTestApp();
    server = await startWebDavServer({ files: createFileTree(['clip.mp4']) });
    const { config, secret } = createWebDavFormSchema(null).parse(server.login);
    await app.sources.saveConnection(ACCOUNT_ID, 'NAS', {
        config,
        credentials: { password: secret },
    });
    await refreshRoot();
});

afterEach(() => server.close());

function refreshRoot() {
    return app.directories.refreshListing({ accountId: ACCOUNT_ID, breadcrumbs: [] });
}

it.each([
    [200, '<!DOCTYPE html><html><body>Sign in</body></html>', 'notWebDav', 'unreachable'],
    [207, '<multistatus xmlns="DAV:"><response>', 'listingIncomplete', 'ok'],
    [401, '', 'unauthorized', 'reauth'],
    [429, 'Too many requests', 'rateLimited', 'ok'],
])('keeps the cached listing after %i %s', async (status, body, kind, expectedAccountStatus) => {
    server.setInterceptor((_request, response) => response.status(status).send(body));

    await expect(refreshRoot()).rejects.toMatchObject({ kind });

    const listing = await app.directories.getCachedListing(ACCOUNT_ID, '');
    expect(listing?.entries).toMatchObject([{ name: 'clip.mp4' }]);
    expect(getAccount(app.stores, ACCOUNT_ID)?.status).toBe(expectedAccountStatus);
});

it('sends no request until Retry-After has elapsed', async () => {
    server.setInterceptor((_request, response) =>
        response.set('Retry-After', '60').sendStatus(429),
    );
    await refreshRoot().catch(() => null);
    server.setInterceptor(null);

    await app.platform.clock.advance(59_000);
    await expect(refreshRoot()).rejects.toMatchObject({ kind: 'rateLimited' });
    await app.platform.clock.advance(1000);

    await expect(refreshRoot()).resolves.toMatchObject({ entries: [{ name: 'clip.mp4' }] });
});
