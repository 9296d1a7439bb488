import { startS3Server, type S3Server } from '@dev/servers/s3/startS3Server';
import { FakeClock } from '@test/fakes/FakeClock';
import {
    AWKWARD_FILE_NAMES,
    createFileTree,
    createTestS3Provider,
    type TestProvider,
} from '@test/fixtures/serverProviders';
import type { FetchOptions } from '@/platform/fetch';
import type { S3FormValues } from './s3Form';

const HOUR_MS = 3_600_000;
const DIRECTORY_KEY = "it's (a+b) #1/";
const AWKWARD_PATHS = AWKWARD_FILE_NAMES.map((name) => DIRECTORY_KEY + name).sort();

let clock: FakeClock;
let server: S3Server;
let provider: TestProvider;

beforeEach(async () => {
    const paths = ['clip.mp4', 'family/a.mp4', 'family/2024/b.mp4', ...AWKWARD_PATHS];
    clock = new FakeClock();
    server = await startS3Server({ files: createFileTree(paths) });
    server.configure({ now: () => clock.now() });
    provider = createProviderWith({});
});

afterEach(() => server.close());

function createProviderWith(values: Partial<S3FormValues>) {
    return createTestS3Provider({ ...server.login, ...values }, { clock });
}

/** The provider reaches no socket: `createResponse` answers each request. */
function createInjectedProvider(
    createResponse: (requestIndex: number) => Response,
    values: Partial<S3FormValues> = {},
) {
    const urls: string[] = [];
    const fetch = async (url: string, _options?: FetchOptions) =>
        createResponse(urls.push(url) - 1);
    return { urls, ...createTestS3Provider({ ...server.login, ...values }, { clock, fetch }) };
}

function createPage(content: string, token?: string) {
    const paging = `<IsTruncated>${token !== undefined}</IsTruncated><NextContinuationToken>${token}</NextContinuationToken>`;
    return new Response(`<ListBucketResult>${content}${paging}</ListBucketResult>`);
}

describe('listing', () => {
    it('describes directories and files', async () => {
        expect(await provider.listEntries('family/')).toMatchObject([
            { name: '2024', fileKey: 'family/2024/', isDirectory: true, sizeBytes: null },
            { name: 'a.mp4', sizeBytes: 12, modifiedAt: '2024-03-05T10:00:00.000Z' },
        ]);
    });

    it('delivers each page as it arrives', async () => {
        server.configure({ pageSize: 7 });
        const pageSizes: number[] = [];

        await provider.listDirectory(DIRECTORY_KEY, {
            onPage: (page) => pageSizes.push(page.length),
        });

        expect(pageSizes).toEqual([7, 7, 3]);
    });

    it('lists the files at every depth in one request', async () => {
        const onPage = jest.fn();

        await provider.listDescendants!('family/', { onPage });

        expect(onPage.mock.calls).toMatchObject([
            [[{ name: 'b.mp4', fileKey: 'family/2024/b.mp4' }, { fileKey: 'family/a.mp4' }]],
        ]);
    });

    it('stays under the prefix to which the key is restricted', async () => {
        server.configure({ allowedPrefix: 'family/' });
        provider = createProviderWith({ prefix: '/family' });

        await provider.testConnection();

        expect(await provider.listEntries()).toMatchObject([
            { fileKey: '2024/' },
            { fileKey: 'a.mp4' },
        ]);
        expect(await provider.readText('a.mp4')).toBe('family/a.mp4');
    });

    it('continues after an empty page, with the token encoded', async () => {
        const injected = createInjectedProvider((index) =>
            index === 0
                ? createPage('', 'x+/=')
                : createPage('<Contents><Key>a.mp4</Key></Contents>'),
        );

        expect(await injected.listNames()).toEqual(['a.mp4']);
        expect(injected.urls[1]).toContain('continuation-token=x%2B%2F%3D&');
    });

    it.each([
        ['absent', () => '', 'listingIncomplete', 1],
        ['repeated', () => 'x', 'listingIncomplete', 2],
        ['endless', (index: number) => `x${index}`, 'tooLarge', 1000],
    ])('stops when the token is %s', async (_description, getToken, kind, requestCount) => {
        const injected = createInjectedProvider((index) => createPage('', getToken(index)));

        await expect(injected.listEntries()).rejects.toMatchObject({ kind });
        expect(injected.urls).toHaveLength(requestCount);
    });

    it.each([
        [{ secretKey: 'wrong' }, 'unauthorized'],
        [{ accessKeyId: 'wrong' }, 'unauthorized'],
        [{ bucket: 'wrong' }, 'bucketNotFound'],
    ])('reports %j as %s, with no retry', async (values, kind) => {
        await expect(createProviderWith(values).testConnection()).rejects.toMatchObject({ kind });
        expect(server.requests).toHaveLength(1);
    });

    it('retries a busy server once, after a second', async () => {
        const injected = createInjectedProvider(() => new Response('', { status: 503 }));
        const failure = injected.listEntries().catch((error) => error);

        await clock.advance(999);
        expect(injected.urls).toHaveLength(1);
        await clock.advance(1);

        expect(await failure).toMatchObject({ kind: 'transientFailure' });
        expect(injected.urls).toHaveLength(2);
    });
});

describe('region', () => {
    it('saves the region that the server names', async () => {
        server.configure({ region: 'eu-west-1' });

        await provider.testConnection();

        expect(provider.savedConfigs).toMatchObject([
            { endpoint: server.url, region: 'eu-west-1' },
        ]);
    });

    it('saves no region when the retry fails', async () => {
        server.configure({ region: 'eu-west-1', secretKey: 'rotated' });

        await expect(provider.testConnection()).rejects.toMatchObject({ kind: 'unauthorized' });
        expect(provider.savedConfigs).toEqual([]);
    });

    it("moves to the AWS endpoint of the bucket's region", async () => {
        const redirect = new Response('<Error><Code>PermanentRedirect</Code></Error>', {
            status: 301,
            headers: { 'x-amz-bucket-region': 'eu-west-1' },
        });
        const injected = createInjectedProvider((index) => (index ? createPage('') : redirect), {
            preset: 'aws',
            endpoint: '',
        });

        await injected.testConnection();

        expect(injected.urls.map((url) => url.split('?')[0])).toEqual([
            'https://family-videos.s3.us-east-1.amazonaws.com/',
            'https://family-videos.s3.eu-west-1.amazonaws.com/',
        ]);
    });
});

describe('streaming', () => {
    it('reads every awkward name through its listed key', async () => {
        const entries = await provider.listEntries(DIRECTORY_KEY);

        const contents = await Promise.all(
            entries.map(({ fileKey }) => provider.readText(fileKey)),
        );

        expect(contents).toEqual(AWKWARD_PATHS);
    });

    it('presigns for one hour, with a video type and no request', async () => {
        const { url, expiresAt } = await provider.getStreamSpec('clip.mp4');

        expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
            'X-Amz-Expires': '3600',
            'response-content-type': 'video/mp4',
        });
        expect(expiresAt).toBe(clock.now() + HOUR_MS);
        expect(server.requests).toEqual([]);
    });

    it('replaces an expired URL with one that works', async () => {
        const rejectedSpec = await provider.getStreamSpec('clip.mp4');
        await clock.advance(HOUR_MS + 1000);

        const spec = await provider.getStreamSpec('clip.mp4', { rejectedSpec });

        expect((await fetch(rejectedSpec.url)).status).toBe(403);
        expect(await (await fetch(spec.url)).text()).toBe('clip.mp4');
    });

    it.each([-2, 2])('reads a file when the clocks differ by %i hours', async (hourCount) => {
        server.configure({ now: () => clock.now() + hourCount * HOUR_MS });

        expect(await provider.readText('clip.mp4', 'bytes=0-3')).toBe('clip');
    });

    it('reports a rotated key', async () => {
        server.configure({ secretKey: 'rotated' });

        await expect(provider.readText('clip.mp4')).rejects.toMatchObject({ kind: 'unauthorized' });
    });
});
