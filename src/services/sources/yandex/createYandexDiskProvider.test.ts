import { connectOAuthProvider, findEntry, readFileText } from '@test/fixtures/connectProvider';
import { createScriptedProvider, respondInOrder } from '@test/fixtures/createScriptedProvider';

const REJECTED_SPEC = { url: 'https://downloader.disk.yandex.ru/old', headers: {}, expiresAt: 0 };

function createYandex(...responses) {
    return createScriptedProvider('yandex', respondInOrder(...responses));
}

function createResource(path, type = 'file') {
    const name = path.split('/').at(-1);
    return { type, name, path: `disk:/${path}`, modified: '2026-03-02T14:30:00+03:00' };
}

function createPage(items, { limit = 1000, total = items.length } = {}) {
    return { body: { type: 'dir', _embedded: { items, limit, total } } };
}

test.each([
    [401, 'UnauthorizedError', 'unauthorized'],
    [403, 'DiskUnsupportedUserAccountTypeError', 'accountBlocked'],
    [403, 'ForbiddenError', 'fileUnavailable'],
    [404, 'DiskNotFoundError', 'notFound'],
    [410, 'GoneError', 'transientFailure'],
    [423, 'DiskResourceLockedError', 'fileBlocked'],
    [429, 'DiskResourceDownloadLimitExceededError', 'downloadQuotaExceeded'],
    [429, 'TooManyRequestsError', 'rateLimited'],
    [503, 'DiskServiceUnavailableError', 'transientFailure'],
])('classifies %i %s as %s', async (status, error, kind) => {
    const yandex = createYandex({ status, body: { error, message: 'Ошибка.' } });

    await expect(yandex.listEntries('disk:/Trips')).rejects.toMatchObject({ kind });
});

test('classifies a refused root as insufficientScope', async () => {
    const yandex = createYandex({ status: 403, body: { error: 'ForbiddenError' } });

    await expect(yandex.listEntries('')).rejects.toMatchObject({ kind: 'insufficientScope' });
});

test('rejects a directory key that now names a file as notFound', async () => {
    const yandex = createYandex({ body: { type: 'file' } });

    await expect(yandex.listEntries('disk:/Trips')).rejects.toMatchObject({ kind: 'notFound' });
});

test('converts the modification time to UTC', async () => {
    const entries = await createYandex(createPage([createResource('a.mp4')])).listEntries('');

    expect(entries).toMatchObject([{ modifiedAt: '2026-03-02T11:30:00.000Z' }]);
});

test('lists a file once when an upload shifts the offsets', async () => {
    const [a, b, c] = ['a.mp4', 'b.mp4', 'c.mp4'].map((path) => createResource(path));
    const yandex = createYandex(
        createPage([a, b], { limit: 2, total: 3 }),
        createPage([b, c], { limit: 2, total: 4 }),
    );

    const entries = await yandex.listEntries('');

    expect(entries.map(({ name }) => name)).toEqual(['a.mp4', 'b.mp4', 'c.mp4']);
});

test('skips a locked subdirectory among the descendants', async () => {
    const yandex = createYandex(
        createPage([createResource('Trips/a.mp4'), createResource('Trips/Locked', 'dir')]),
        { status: 423, body: { error: 'DiskResourceLockedError' } },
    );

    const entries = await yandex.listEntries('disk:/Trips', 'listDescendants');

    expect(entries).toMatchObject([{ name: 'a.mp4' }]);
});

test.each([
    ['https://downloader.disk.yandex.ru/disk/1', undefined, {}],
    [
        'https://downloader.disk.yandex.ru/disk/1',
        REJECTED_SPEC,
        { Authorization: 'OAuth access-0' },
    ],
    ['https://other.example/disk/1', REJECTED_SPEC, {}],
])('streams %s after the refusal %j with the headers %j', async (href, rejectedSpec, headers) => {
    const { provider } = createYandex({ body: { href } });

    const spec = await provider.getStreamSpec('disk:/a.mp4', { rejectedSpec });

    expect(spec.headers).toEqual(headers);
});

test('sends no token for a preview on another host', async () => {
    const { provider } = createYandex({ body: { preview: 'https://preview.example/1' } });

    expect((await provider.getThumbnailSpec('disk:/a.mp4')).headers).toEqual({});
});

test('drops the token when a preview redirects to another origin', async () => {
    const { provider } = createYandex(
        { body: { preview: 'https://downloader.disk.yandex.ru/preview/1' } },
        { status: 302, headers: { Location: 'https://cdn.example/1' } },
    );

    const { url, headers } = await provider.getThumbnailSpec('disk:/a.mp4');

    expect({ url, headers }).toEqual({ url: 'https://cdn.example/1', headers: {} });
});

test('rejects a preview that redirects to itself', async () => {
    const { provider } = createYandex(
        { body: { preview: 'https://downloader.disk.yandex.ru/preview/1' } },
        { status: 302, headers: { Location: '/preview/1' } },
    );

    await expect(provider.getThumbnailSpec('disk:/a.mp4')).rejects.toMatchObject({
        kind: 'invalidResponse',
    });
});

test('streams when the download link demands the token', async () => {
    const account = await connectOAuthProvider('yandex');
    account.server.settings.requiresTokenOnLinks = true;

    const text = await readFileText(account, (await findEntry(account, 'a.mp4')).fileKey);

    expect(text).toBe('content of a.mp4');
});
