import {
    connectProvider,
    createFileTree,
    failNextRequest,
    findEntry,
    listEntries,
    readFileText,
    REMOTE_PROVIDERS,
    type ConnectedProvider,
} from '@test/fixtures/connectProvider';

import type { SourceProvider } from '@/services/sources/SourceProvider';
import type { DirectoryEntry } from '@/types/source';

const UNUSUAL_NAMES = [
    'C++ & é #1.mp4',
    '100% "done"?.mp4',
    "it's a=b;c.mp4",
    'a%20b.mp4',
    'Озеро.mp4',
    '旅行 🎬.mp4',
    'فيديو.mp4',
    'cafe\u0301.mp4',
    '<b>.mp4',
];

function getNames(entries: DirectoryEntry[]) {
    return entries.flatMap((entry) => (entry.virtualDirectory ? [] : entry.name)).sort();
}

function callProvider<Result>(
    { app, accountId }: ConnectedProvider,
    operation: (provider: SourceProvider) => Promise<Result>,
) {
    return app.sources.callProvider(accountId, operation);
}

function getStatus({ app, accountId }: ConnectedProvider) {
    return app.stores.connections.get(accountId)?.status;
}

describe.each(REMOTE_PROVIDERS)('%s', (providerId) => {
    async function connect(paths: string[]) {
        const files = createFileTree(paths);
        return { ...(await connectProvider(providerId, files)), files };
    }

    test('passes the connection test', async () => {
        const account = await connect(['a.mp4']);

        await callProvider(account, (provider) => provider.testConnection());

        expect(getStatus(account)).toBe('ok');
    });

    test('lists only the direct children of a directory', async () => {
        const account = await connect(['a.mp4', 'b.txt', 'Trips/c.mp4', 'Trips/2026/d.mp4']);

        const trips = await findEntry(account, 'Trips');

        expect(getNames(await listEntries(account))).toEqual(['Trips', 'a.mp4', 'b.txt']);
        expect(getNames(await listEntries(account, trips.fileKey))).toEqual(['2026', 'c.mp4']);
    });

    test('lists an empty account', async () => {
        expect(getNames(await listEntries(await connect([])))).toEqual([]);
    });

    test('reports the kind, size and UTC modification time', async () => {
        const account = await connect(['Trips/a.mp4']);

        expect(await findEntry(account, 'Trips')).toMatchObject({
            isDirectory: true,
            sizeBytes: null,
        });
        expect(await findEntry(account, 'Trips/a.mp4')).toMatchObject({
            isDirectory: false,
            sizeBytes: 22,
            modifiedAt: '2026-03-02T11:30:00.000Z',
        });
    });

    test('lists every entry of every page once', async () => {
        const names = Array.from({ length: 23 }, (_, index) => `video-${index + 10}.mp4`);

        expect(getNames(await listEntries(await connect(names)))).toEqual(names);
    });

    test('lists and streams files whose names need escaping', async () => {
        const paths = UNUSUAL_NAMES.map((name) => `Ünï + 100%/${name}`);
        const account = await connect(paths);
        const directory = await findEntry(account, 'Ünï + 100%');

        const entries = await listEntries(account, directory.fileKey);

        expect(getNames(entries)).toEqual([...UNUSUAL_NAMES].sort());
        for (const { name, fileKey } of entries) {
            expect(await readFileText(account, fileKey)).toBe(`content of Ünï + 100%/${name}`);
        }
    });

    test('keeps file keys free of the server address and equal after a relaunch', async () => {
        const account = await connect(['Trips/a.mp4']);
        const { fileKey } = await findEntry(account, 'Trips/a.mp4');

        const relaunchedAccount = { ...account, app: await account.app.relaunch() };

        expect(fileKey).not.toContain('127.0.0.1');
        expect((await findEntry(relaunchedAccount, 'Trips/a.mp4')).fileKey).toBe(fileKey);
    });

    test('streams a byte range', async () => {
        const account = await connect(['a.mp4']);
        const { fileKey } = await findEntry(account, 'a.mp4');

        const text = await readFileText(account, fileKey, { headers: { Range: 'bytes=11-15' } });

        expect(text).toBe('a.mp4');
    });

    test('streams from a spec whose authorization has expired', async () => {
        const account = await connect(['a.mp4']);
        const { fileKey } = await findEntry(account, 'a.mp4');
        const spec = await callProvider(account, (provider) => provider.getStreamSpec(fileKey));

        await account.expireAuthorization();

        expect(await readFileText(account, fileKey, { spec })).toBe('content of a.mp4');
        expect(getStatus(account)).toBe('ok');
    });

    test.each([
        ['a.mp4', null],
        ['Trips/Lake/b.mp4', 'Trips/Lake'],
    ])('returns the key of the directory that lists %s', async (path, directoryPath) => {
        const account = await connect(['a.mp4', 'Trips/Lake/b.mp4']);
        const { fileKey } = await findEntry(account, path);
        const expectedKey = directoryPath ? (await findEntry(account, directoryPath)).fileKey : '';

        const key = await callProvider(account, (provider) => provider.getParentKey(fileKey));

        expect(key).toBe(expectedKey);
    });

    test('rejects a deleted file with kind notFound and stays connected', async () => {
        const account = await connect(['a.mp4']);
        const { fileKey } = await findEntry(account, 'a.mp4');

        account.files.removeFile('a.mp4');

        await expect(readFileText(account, fileKey)).rejects.toMatchObject({ kind: 'notFound' });
        expect(getStatus(account)).toBe('ok');
    });

    test('sets reauth when access is revoked', async () => {
        const account = await connect(['a.mp4']);

        account.revokeAccess();

        await expect(listEntries(account)).rejects.toMatchObject({ kind: 'unauthorized' });
        expect(getStatus(account)).toBe('reauth');
    });

    test('sets unreachable when the server is down', async () => {
        const account = await connect(['a.mp4']);

        await account.server.close();

        await expect(listEntries(account)).rejects.toMatchObject({ kind: 'hostUnreachable' });
        expect(getStatus(account)).toBe('unreachable');
    });

    test('sends no request until Retry-After has elapsed', async () => {
        const account = await connect(['Trips/a.mp4']);
        const { fileKey } = await findEntry(account, 'Trips');
        failNextRequest(account.server, { status: 429, headers: { 'Retry-After': '60' } });
        await expect(listEntries(account, fileKey)).rejects.toMatchObject({ retryAfterMs: 60_000 });
        const requestCount = account.server.requests.length;

        await account.app.platform.clock.advance(59_000);
        await expect(listEntries(account, fileKey)).rejects.toMatchObject({ kind: 'rateLimited' });
        expect(account.server.requests).toHaveLength(requestCount);

        await account.app.platform.clock.advance(1000);
        expect(getNames(await listEntries(account, fileKey))).toEqual(['a.mp4']);
    });

    test('rejects a captive portal page in place of an empty listing', async () => {
        const account = await connect(['a.mp4']);
        account.server.setInterceptor((_request, response) => response.send('<html>Log in</html>'));

        await expect(listEntries(account)).rejects.toMatchObject({ name: 'SourceError' });
        expect(getStatus(account)).toBe('unreachable');
    });

    test('rejects with kind cancelled when the signal aborts', async () => {
        const account = await connect(['a.mp4']);
        const controller = new AbortController();
        account.server.setInterceptor(() => controller.abort());

        const listing = callProvider(account, (provider) =>
            provider.listDirectory('', { onPage: () => undefined, signal: controller.signal }),
        );

        await expect(listing).rejects.toMatchObject({ kind: 'cancelled' });
        expect(getStatus(account)).toBe('ok');
    });
});

describe.each(['onedrive', 'dropbox', 'yandex', 's3'] as const)('%s descendants', (providerId) => {
    const paths = [
        'a.mp4',
        'Trips/b.mp4',
        'Trips/2026/May/c.mkv',
        'Trips 2/d.mp4',
        'e.mp4',
        'f.ts',
    ];

    test.each([
        [null, ['a.mp4', 'b.mp4', 'c.mkv', 'd.mp4', 'e.mp4', 'f.ts']],
        ['Trips', ['b.mp4', 'c.mkv']],
    ])('lists the files at every depth below %s', async (directoryPath, expectedNames) => {
        const account = await connectProvider(providerId, createFileTree(paths));
        const directoryKey = directoryPath ? (await findEntry(account, directoryPath)).fileKey : '';
        const entries: DirectoryEntry[] = [];

        await callProvider(account, (provider) =>
            provider.listDescendants!(directoryKey, { onPage: (page) => entries.push(...page) }),
        );

        expect(getNames(entries)).toEqual(expectedNames);
        expect(entries).toContainEqual(await findEntry(account, 'Trips/2026/May/c.mkv'));
    });
});
