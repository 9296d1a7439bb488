import { startServer } from '@dev/servers/startServer';
import { startWebDavServer, type WebDavServer } from '@dev/servers/webdav/startWebDavServer';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import {
    AWKWARD_FILE_NAMES,
    createFileTree,
    createTestWebDavProvider,
    type TestProvider,
} from '@test/fixtures/serverProviders';

const DIRECTORY_NAME = 'a+b #1';
const AWKWARD_PATHS = AWKWARD_FILE_NAMES.map((name) => `${DIRECTORY_NAME}/${name}`);

let server: WebDavServer;
let provider: TestProvider;

beforeEach(async () => {
    server = await startWebDavServer({ files: createFileTree(['clip.mp4', ...AWKWARD_PATHS]) });
    provider = createTestWebDavProvider(server.login);
});

afterEach(() => server.close());

function respondWith(status: number, headers = {}) {
    server.setInterceptor((_request, response) => response.status(status).set(headers).end());
}

function redirectPath(path: string, location: string) {
    server.setInterceptor((request, response, next) =>
        request.path === path ? response.redirect(302, location) : next(),
    );
}

function createProviderOn(os: 'ios' | 'android') {
    const device = { ...createFakePlatform().device, os };
    return createTestWebDavProvider(server.login, { device });
}

describe('listing', () => {
    it('describes directories and files', async () => {
        expect(await provider.listEntries()).toMatchObject([
            { fileKey: DIRECTORY_NAME, isDirectory: true, sizeBytes: null },
            { fileKey: 'clip.mp4', sizeBytes: 8, modifiedAt: '2024-03-05T10:00:00.000Z' },
        ]);
    });

    it('sends one PROPFIND with Depth 1 and a trailing slash', async () => {
        await provider.listEntries(DIRECTORY_NAME);

        expect(server.requests).toMatchObject([
            { method: 'PROPFIND', url: '/dav/a%2Bb%20%231/', headers: { depth: '1' } },
        ]);
    });

    it('follows a redirect within the origin', async () => {
        redirectPath('/old/', '/dav/');
        provider = createTestWebDavProvider({ ...server.login, url: `${server.url}/old` });

        expect(await provider.listNames()).toEqual([DIRECTORY_NAME, 'clip.mp4']);
    });

    it.each([
        ['to another origin', 'http://127.0.0.1:1/dav/', 1],
        ['that loops', '/dav/', 4],
    ])('refuses a redirect %s', async (_description, location, expectedRequestCount) => {
        redirectPath('/dav/', location);

        await expect(provider.listEntries()).rejects.toMatchObject({ kind: 'redirected' });
        expect(server.requests).toHaveLength(expectedRequestCount);
    });

    it.each([
        [401, {}, '', 'unauthorized'],
        [401, { 'WWW-Authenticate': 'Negotiate, Basic realm="dav"' }, '', 'unauthorized'],
        [401, { 'WWW-Authenticate': 'Digest realm="Basic"' }, '', 'unsupportedAuthentication'],
        [403, {}, '', 'unauthorized'],
        [403, {}, 'Private', 'fileUnavailable'],
        [404, {}, '', 'notWebDav'],
        [404, {}, 'Moved', 'notFound'],
        [405, {}, '', 'notWebDav'],
        [501, {}, '', 'notWebDav'],
        [503, {}, '', 'transientFailure'],
    ])('reports %i %j for key "%s" as %s, with no retry', async (status, headers, key, kind) => {
        respondWith(status, headers);

        await expect(provider.listEntries(key)).rejects.toMatchObject({ kind });
        expect(server.requests).toHaveLength(1);
    });

    it('passes on the Retry-After of a rate limit', async () => {
        respondWith(429, { 'Retry-After': '60' });

        await expect(provider.listEntries()).rejects.toMatchObject({
            kind: 'rateLimited',
            retryAfterMs: 60_000,
        });
    });
});

describe('authentication', () => {
    it('sends a password as UTF-8, untrimmed', async () => {
        const password = ' pä:ss密码 ';
        server.setPassword(password);
        provider = createTestWebDavProvider({ ...server.login, password });

        expect(await provider.readText('clip.mp4')).toBe('clip.mp4');
    });

    it('sends no Authorization header to a share without sign-in', async () => {
        provider = createTestWebDavProvider({ ...server.login, username: '', password: '' });

        expect((await provider.getStreamSpec('clip.mp4')).headers).toEqual({});
    });
});

describe('streaming', () => {
    it('reads every awkward name through its listed key', async () => {
        const entries = await provider.listEntries(DIRECTORY_NAME);

        const contents = await Promise.all(
            entries.map(({ fileKey }) => provider.readText(fileKey)),
        );

        expect(contents).toEqual(AWKWARD_PATHS);
    });

    it('reads a range', async () => {
        expect(await provider.readText('clip.mp4', 'bytes=2-4')).toBe('ip.');
    });

    it('reports a deleted file', async () => {
        await expect(provider.readText('gone.mp4')).rejects.toMatchObject({ kind: 'notFound' });
    });

    it('needs no request for a stream spec on Android', async () => {
        await createProviderOn('android').getStreamSpec('clip.mp4');

        expect(server.requests).toEqual([]);
    });

    it('gives AVPlayer no password when the file redirects to another origin', async () => {
        redirectPath('/dav/clip.mp4', 'https://storage.test/clip?signature=1');

        expect(await createProviderOn('ios').getStreamSpec('clip.mp4')).toMatchObject({
            url: 'https://storage.test/clip?signature=1',
            headers: expect.not.objectContaining({ Authorization: expect.anything() }),
        });
    });

    it('keeps the password on iOS when the file redirects within the origin', async () => {
        redirectPath('/dav/old.mp4', '/dav/clip.mp4');

        expect(await createProviderOn('ios').readText('old.mp4')).toBe('clip.mp4');
    });

    it('follows a redirect to signed storage without Authorization', async () => {
        const storage = await startServer((request, response) =>
            response.end(`authorization=${request.headers.authorization}`),
        );
        redirectPath('/dav/clip.mp4', storage.url);

        const content = await provider.readText('clip.mp4').finally(storage.close);

        expect(content).toBe('authorization=undefined');
    });
});
