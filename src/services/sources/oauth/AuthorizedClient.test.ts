import {
    connectOAuthProvider,
    createFileTree,
    findEntry,
    OAUTH_PROVIDERS,
    readFileText,
} from '@test/fixtures/connectProvider';
import { createScriptedProvider, respondInOrder } from '@test/fixtures/createScriptedProvider';

import { readStreamPrefix, requestStream } from '@/services/sources/openStream';

const EMPTY_LISTING = { body: { files: [] } };

function createDrive(...responses) {
    return createScriptedProvider('gdrive', respondInOrder(...responses));
}

test('repeats a request with a new token after a 401', async () => {
    const drive = createDrive({ status: 401 }, EMPTY_LISTING);

    await drive.listEntries('trips');

    expect(drive.requests.map(({ headers }) => headers.authorization)).toEqual([
        'Bearer access-0',
        'Bearer access-1',
    ]);
});

test('rejects with kind unauthorized when the 401 repeats', async () => {
    const drive = createDrive({ status: 401 });

    await expect(drive.listEntries('trips')).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(drive.tokenRequests).toHaveLength(1);
});

test('waits for a short Retry-After and continues', async () => {
    const drive = createDrive({ status: 429, headers: { 'Retry-After': '7' } }, EMPTY_LISTING);

    expect(await drive.listEntries('trips')).toEqual([]);
    expect(drive.delaysMs).toEqual([7000]);
});

test('rejects at once with the delay of a long Retry-After', async () => {
    const drive = createDrive({ status: 503, headers: { 'Retry-After': '120' } });

    await expect(drive.listEntries('trips')).rejects.toMatchObject({ retryAfterMs: 120_000 });
    expect(drive.requests).toHaveLength(1);
});

test('retries a server error twice with exponential backoff', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const drive = createDrive({ status: 500 });

    await expect(drive.listEntries('trips')).rejects.toMatchObject({ kind: 'transientFailure' });
    expect(drive.delaysMs).toEqual([750, 1500]);
    random.mockRestore();
});

test('does not follow a redirect of the API', async () => {
    const drive = createDrive({ status: 302, headers: { Location: 'https://other.example/' } });

    await expect(drive.listEntries('trips')).rejects.toMatchObject({ kind: 'invalidResponse' });
    expect(drive.requests).toMatchObject([{ redirect: 'manual' }]);
});

test('keeps text from the response out of the error message', async () => {
    const errors = [{ reason: 'token access-0 is malformed' }];
    const drive = createDrive({ status: 400, body: { error: { errors } } });

    await expect(drive.listEntries('trips')).rejects.toMatchObject({
        message: 'Request failed: status=400, errorCode=',
    });
});

describe.each(OAUTH_PROVIDERS)('%s', (providerId) => {
    async function connectWithThumbnail() {
        const files = createFileTree(['a.mp4']);
        files.putFile({ ...files.getFile('a.mp4'), thumbnail: Buffer.from('jpeg bytes') });
        const account = await connectOAuthProvider(providerId, files);
        return { ...account, fileKey: (await findEntry(account, 'a.mp4')).fileKey };
    }

    test('gives a thumbnail spec that the host accepts', async () => {
        const { app, accountId, fileKey } = await connectWithThumbnail();

        const spec = await app.sources.callProvider(accountId, (provider) =>
            provider.getThumbnailSpec(fileKey),
        );

        const bytes = await readStreamPrefix(await requestStream(app.platform, spec), 100);
        expect(Buffer.from(bytes).toString()).toBe('jpeg bytes');
    });

    test('sends no token to the link host, even after a refusal', async () => {
        const account = await connectWithThumbnail();
        const { app, accountId, fileKey, server } = account;
        const spec = await app.sources.callProvider(accountId, (provider) =>
            provider.getStreamSpec(fileKey),
        );
        await account.expireAuthorization();

        await readFileText(account, fileKey, { spec });

        const originsWithToken = server.requests
            .filter(({ headers }) => headers.authorization)
            .map(({ headers }) => `http://${headers.host}`);
        expect(originsWithToken).toContain(server.url);
        expect(originsWithToken).not.toContain(server.linkHostUrl);
    });
});
