import type { FileTree } from '@dev/servers/FileTree';
import { startWebDavServer, type WebDavServer } from '@dev/servers/webdav/startWebDavServer';
import { createFileTree } from '@test/fixtures/serverProviders';
import { startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { openRemoteFile } from '@/services/sources/openStream';
import { getAccount } from '@/stores/selectors';
import { createWebDavFormSchema } from './webDavForm';

const ACCOUNT_ID = 'home-nas';

let app: TestApp;
let files: FileTree;
let server: WebDavServer;

beforeEach(async () => {
    app = await startTestApp();
    files = createFileTree(['clip.mp4']);
    server = await startWebDavServer({ files });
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

// Apache answers 405 for a directory with an index.html, and nginx 500 for a dangling symlink.
it.each([405, 500])('a scan skips one directory that answers %i', async (status) => {
    files.putFile({ ...files.getFile('clip.mp4'), path: 'Site/trailer.mp4' });
    server.setInterceptor((request, response, next) =>
        request.path.includes('Site') ? response.sendStatus(status) : next(),
    );

    await app.scans.startScan({ accountId: ACCOUNT_ID, breadcrumbs: [] }, 'library');

    expect(app.scans.store.getState().scan).toMatchObject({
        phase: 'completed',
        skippedDirectoryCount: 1,
    });
});

it('stays connected when one file answers 400', async () => {
    server.setInterceptor((_request, response) => response.sendStatus(400));

    await expect(
        app.sources.callProvider(ACCOUNT_ID, (provider) =>
            openRemoteFile(app.platform, provider, 'clip.mp4'),
        ),
    ).rejects.toMatchObject({ kind: 'fileUnavailable' });

    expect(getAccount(app.stores, ACCOUNT_ID)?.status).toBe('ok');
});
