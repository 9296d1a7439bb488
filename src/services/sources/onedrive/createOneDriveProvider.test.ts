import {
    connectOAuthProvider,
    createFileTree,
    findEntry,
    listEntries,
    readFileText,
} from '@test/fixtures/connectProvider';
import { createScriptedProvider, respondInOrder } from '@test/fixtures/createScriptedProvider';

const SHAREPOINT_URL = 'https://contoso-my.sharepoint.com/download.aspx?UniqueId=1';
const parentReference = { driveId: 'd1' };

function createOneDrive(...responses) {
    return createScriptedProvider('onedrive', respondInOrder(...responses));
}

function createItemResponse(url) {
    return { body: { '@microsoft.graph.downloadUrl': url } };
}

test.each([
    [401, 'InvalidAuthenticationToken', {}, 'unauthorized'],
    [
        403,
        'accessDenied',
        { 'WWW-Authenticate': 'Bearer error="insufficient_claims"' },
        'insufficientScope',
    ],
    [403, 'accessDenied', {}, 'fileUnavailable'],
    [403, 'notAllowed', {}, 'fileUnavailable'],
    [400, 'invalidRequest', {}, 'fileUnavailable'],
    [403, 'malwareDetected', {}, 'fileBlocked'],
    [409, 'generalException', { 'X-Virus-Infected': 'EICAR' }, 'fileBlocked'],
    [404, 'itemNotFound', {}, 'notFound'],
    [410, 'resyncRequired', {}, 'listingIncomplete'],
    [423, 'resourceLocked', {}, 'fileUnavailable'],
    [429, 'TooManyRequests', {}, 'rateLimited'],
    [503, 'activityLimitReached', {}, 'rateLimited'],
    [509, 'generalException', {}, 'rateLimited'],
    [503, 'serviceNotAvailable', {}, 'transientFailure'],
])('classifies %i %s with the headers %j as %s', async (status, code, headers, kind) => {
    const oneDrive = createOneDrive({ status, headers, body: { error: { code } } });

    await expect(oneDrive.listEntries('d1/D1!11')).rejects.toMatchObject({ kind });
});

test('classifies a refused root as accountBlocked', async () => {
    const oneDrive = createOneDrive({ status: 403, body: { error: { code: 'accessDenied' } } });

    await expect(oneDrive.listEntries('')).rejects.toMatchObject({ kind: 'accountBlocked' });
});

test('does not blame the account for a 401 from a download URL', () => {
    const response = { status: 401, headers: {}, body: '' };

    expect(createOneDrive().provider.classifyStreamFailure(response).kind).toBe('linkExpired');
});

test('lists durations and remote items and hides what cannot be opened', async () => {
    const remoteItem = { id: 'D2!40', folder: {}, parentReference: { driveId: 'D2' } };
    const value = [
        { id: 'D1!12', name: 'lake.mp4', file: {}, video: { duration: 61_500 }, parentReference },
        { id: 'D1!13', name: 'Family', remoteItem, parentReference },
        { id: 'D1!15', name: 'Vault', remoteItem: { id: 'D3!1', folder: {} }, parentReference },
        { id: 'D1!14', name: 'Notebook', folder: {}, package: {}, parentReference },
    ];

    expect(await createOneDrive({ body: { value } }).listEntries('')).toMatchObject([
        { name: 'lake.mp4', fileKey: 'd1/D1!12', durationMs: 61_500 },
        { name: 'Family', fileKey: 'd2/D2!40', isDirectory: true },
    ]);
});

test.each(['https://other.example/page-2', 'https://contoso.sharepoint.com/page-2'])(
    'sends no request to the next link %s',
    async (nextLink) => {
        const oneDrive = createOneDrive({ body: { value: [], '@odata.nextLink': nextLink } });

        await expect(oneDrive.listEntries('')).rejects.toMatchObject({ kind: 'invalidResponse' });
        expect(oneDrive.requests).toHaveLength(1);
    },
);

test('keeps the last state of an item that a delta repeats', async () => {
    const value = [
        { id: '1', name: 'old.mp4', file: {}, parentReference },
        { id: '2', name: 'deleted.mp4', file: {}, parentReference },
        { id: '1', name: 'new.mp4', file: {}, parentReference },
        { id: '2', deleted: {} },
    ];

    const entries = await createOneDrive({ body: { value } }).listEntries('', 'listDescendants');

    expect(entries).toMatchObject([{ name: 'new.mp4' }]);
});

test('includes the files of remote directories in the descendants of the root', async () => {
    const files = createFileTree(['a.mp4', 'Family/2026/b.mp4']);
    const { app, accountId, server } = await connectOAuthProvider('onedrive', files);
    server.settings.remotePaths = ['Family'];
    const entries = [];

    await app.sources.callProvider(accountId, (provider) =>
        provider.listDescendants('', { onPage: (page) => entries.push(...page) }),
    );

    expect(entries).toMatchObject([{ name: 'a.mp4' }, { name: 'b.mp4' }]);
    expect(await readFileText({ app, accountId }, entries[1].fileKey)).toMatch('Family/2026/b.mp4');
});

test.each([
    ['https://public.bn.files.1drv.com/y4m', {}],
    ['https://my.microsoftpersonalcontent.com/download', {}],
    [`${SHAREPOINT_URL}&tempauth=v1.abc`, {}],
    ['https://contoso.sharepoint.com.other.example/download', {}],
    ['https://graph.microsoft.com/v1.0/contentStream', { Authorization: 'Bearer access-0' }],
    [SHAREPOINT_URL, { Authorization: 'Bearer access-1' }],
])('streams %s with the headers %j', async (url, expectedHeaders) => {
    const spec = await createOneDrive(createItemResponse(url)).provider.getStreamSpec('d1/1');

    expect(spec.url).toBe(url);
    expect(spec.headers).toEqual(expectedHeaders);
});

test.each(['http://contoso.sharepoint.com/a', 'file:///data/a.mp4', 'a.mp4'])(
    'refuses the download URL %s',
    async (url) => {
        await expect(
            createOneDrive(createItemResponse(url)).provider.getStreamSpec('d1/1'),
        ).rejects.toMatchObject({ kind: 'invalidResponse' });
    },
);

test('drops the token when the download URL redirects to another origin', async () => {
    const oneDrive = createOneDrive(createItemResponse(SHAREPOINT_URL), {
        status: 302,
        headers: { Location: 'https://cdn.example/a' },
    });

    const { url, headers } = await oneDrive.provider.getStreamSpec('d1/1');

    expect({ url, headers }).toEqual({ url: 'https://cdn.example/a', headers: {} });
    expect(oneDrive.requests.at(-1).url.href).toBe(SHAREPOINT_URL);
});

test('caches the SharePoint token apart from the Graph token', async () => {
    const oneDrive = createOneDrive(createItemResponse(SHAREPOINT_URL));

    await oneDrive.provider.getStreamSpec('d1/1');
    await oneDrive.provider.getStreamSpec('d1/2');

    expect(oneDrive.tokenRequests.map((form) => form.get('scope'))).toEqual([
        'https://contoso-my.sharepoint.com/.default',
    ]);
    expect(oneDrive.state.credentials).toMatchObject({
        accessToken: 'access-0',
        refreshToken: 'refresh-1',
    });
});

test('fails only the file when the SharePoint token is refused', async () => {
    const oneDrive = createOneDrive(createItemResponse(SHAREPOINT_URL));
    oneDrive.state.respondToTokenRequest = () => ({
        status: 400,
        body: { error: 'invalid_grant' },
    });

    await expect(oneDrive.provider.getStreamSpec('d1/1')).rejects.toMatchObject({
        kind: 'fileUnavailable',
    });
});

test('rejects an item with the malware facet as fileBlocked', async () => {
    await expect(
        createOneDrive({ body: { malware: {} } }).provider.getStreamSpec('d1/1'),
    ).rejects.toMatchObject({ kind: 'fileBlocked' });
});

test.each(['tempauth', 'graph', 'sharepoint'] as const)(
    'streams and lists from a business drive with %s URLs after they expire',
    async (downloadUrlType) => {
        const account = await connectOAuthProvider('onedrive');
        account.server.settings.downloadUrlType = downloadUrlType;
        const { fileKey } = await findEntry(account, 'a.mp4');
        const spec = await account.app.sources.callProvider(account.accountId, (provider) =>
            provider.getStreamSpec(fileKey),
        );

        await account.expireAuthorization();

        expect(await readFileText(account, fileKey, { spec })).toBe('content of a.mp4');
        expect(await listEntries(account)).toHaveLength(1);
    },
);
