import { FakeClock } from '@test/fakes/FakeClock';
import {
    AWKWARD_DIRECTORY_NAMES,
    AWKWARD_FILE_NAMES,
    createFileTree,
    createTestS3Provider,
    createTestWebDavProvider,
    type TestProvider,
} from '@test/fixtures/serverProviders';
import { startMinio, type MinioProcess } from './servers/startMinio';
import { startApache, startNginx, type WebDavProcess } from './servers/startWebDavProcess';

const LARGE_DIRECTORY_FILE_COUNT = 1100;
const HOUR_MS = 3_600_000;
const PATHS = [
    'clip.mp4',
    ...AWKWARD_DIRECTORY_NAMES.flatMap((directoryName) =>
        AWKWARD_FILE_NAMES.map((fileName) => `${directoryName}/${fileName}`),
    ),
    ...Array.from({ length: LARGE_DIRECTORY_FILE_COUNT }, (_, index) => `large/${index} & 1.mp4`),
];

function testProviderContract(getProvider: () => TestProvider) {
    async function listChild(directoryName: string) {
        const entries = await getProvider().listEntries();
        const directory = entries.find(({ name }) => name === directoryName)!;
        return getProvider().listEntries(directory.fileKey);
    }

    it('tells directories from files', async () => {
        const entries = await getProvider().listEntries();

        const directoryNames = entries.filter((entry) => entry.isDirectory).map(({ name }) => name);
        expect(directoryNames.sort()).toEqual([...AWKWARD_DIRECTORY_NAMES, 'large'].sort());
        expect(entries.filter((entry) => !entry.isDirectory)).toMatchObject([
            { name: 'clip.mp4', sizeBytes: 8, modifiedAt: expect.stringMatching(/^\d{4}-.+Z$/) },
        ]);
    });

    it.each(AWKWARD_DIRECTORY_NAMES)('lists and range-reads each name in %s', async (directory) => {
        const range = `bytes=${directory.length + 1}-`;
        const entries = await listChild(directory);

        const contents = await Promise.all(
            entries.map(({ fileKey }) => getProvider().readText(fileKey, range)),
        );

        expect(entries.map(({ name }) => name)).toEqual(contents);
        expect(contents.sort()).toEqual([...AWKWARD_FILE_NAMES].sort());
    });

    it('lists every file of a large directory once', async () => {
        const names = (await listChild('large')).map(({ name }) => `large/${name}`);

        expect(names.sort()).toEqual(PATHS.slice(-LARGE_DIRECTORY_FILE_COUNT).sort());
    });

    it('reports a missing file', async () => {
        await expect(getProvider().readText('gone.mp4')).rejects.toMatchObject({
            kind: 'notFound',
        });
    });
}

describe.each([
    ['Apache mod_dav', startApache],
    ['nginx', startNginx],
])('%s', (_name, startProcess) => {
    let server: WebDavProcess;

    beforeAll(async () => {
        server = await startProcess({ files: createFileTree(PATHS) });
    });

    afterAll(() => server.close());

    testProviderContract(() => createTestWebDavProvider(server.login));

    it('passes the connection test at an address typed with spaces and symbols', async () => {
        const url = `${server.login.url}a+b %231 (100%)`;

        const provider = createTestWebDavProvider({ ...server.login, url });

        await expect(provider.testConnection()).resolves.toBeUndefined();
        expect(await provider.listNames()).toEqual([...AWKWARD_FILE_NAMES].sort());
    });

    it('reports a wrong password', async () => {
        const provider = createTestWebDavProvider({ ...server.login, password: 'wrong' });

        await expect(provider.testConnection()).rejects.toMatchObject({ kind: 'unauthorized' });
    });

    it('reports a wrong path', async () => {
        const provider = createTestWebDavProvider({ ...server.login, url: `${server.url}/wrong` });

        await expect(provider.testConnection()).rejects.toMatchObject({ kind: 'notWebDav' });
    });
});

describe('MinIO', () => {
    let server: MinioProcess;

    beforeAll(async () => {
        const files = createFileTree(PATHS);
        files.putFile({ path: 'large/', content: Buffer.of(), modifiedAt: '' });
        server = await startMinio({ files });
    });

    afterAll(() => server.close());

    testProviderContract(() => createTestS3Provider(server.login));

    it('lists the files at every depth', async () => {
        const fileKeys: string[] = [];

        await createTestS3Provider(server.login).listDescendants!('', {
            onPage: (entries) => fileKeys.push(...entries.map(({ fileKey }) => fileKey)),
        });

        expect(fileKeys.sort()).toEqual([...PATHS].sort());
    });

    it.each([
        [{ secretKey: 'wrong' }, 'unauthorized'],
        [{ accessKeyId: 'wrong' }, 'unauthorized'],
        [{ bucket: 'wrong' }, 'bucketNotFound'],
    ])('reports %j as %s', async (changes, kind) => {
        const provider = createTestS3Provider({ ...server.login, ...changes });

        await expect(provider.testConnection()).rejects.toMatchObject({ kind });
    });

    it('learns the region when the field is empty', async () => {
        const provider = createTestS3Provider({ ...server.login, region: '' });

        await provider.testConnection();

        expect(provider.savedConfigs).toMatchObject([{ region: 'eu-west-1' }]);
    });

    it.each([-2, 2])('reads a file when the device clock is off by %i hours', async (hourCount) => {
        const clock = new FakeClock(Date.now() + hourCount * HOUR_MS);

        const provider = createTestS3Provider(server.login, { clock });

        expect(await provider.readText('clip.mp4', 'bytes=0-3')).toBe('clip');
    });
});
