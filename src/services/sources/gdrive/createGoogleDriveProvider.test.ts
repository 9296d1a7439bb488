import {
    connectOAuthProvider,
    createFileTree,
    findEntry,
    listEntries,
    readFileText,
} from '@test/fixtures/connectProvider';
import { createScriptedProvider, respondInOrder } from '@test/fixtures/createScriptedProvider';

function createDrive(...responses) {
    return createScriptedProvider('gdrive', respondInOrder(...responses));
}

function createErrorBody(reason) {
    return { error: { errors: [{ domain: 'global', reason }] } };
}

async function connectDrive(paths, settings) {
    const account = await connectOAuthProvider('gdrive', createFileTree(paths));
    Object.assign(account.server.settings, settings);
    return account;
}

test.each([
    [401, createErrorBody('authError'), 'unauthorized'],
    [403, createErrorBody('insufficientPermissions'), 'insufficientScope'],
    [
        403,
        { error: { details: [{ reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }] } },
        'insufficientScope',
    ],
    [403, createErrorBody('rateLimitExceeded'), 'rateLimited'],
    [403, createErrorBody('userRateLimitExceeded'), 'rateLimited'],
    [403, '<html>Your network may be sending automated queries.</html>', 'rateLimited'],
    [429, '', 'rateLimited'],
    [403, createErrorBody('downloadQuotaExceeded'), 'downloadQuotaExceeded'],
    [403, createErrorBody('quotaExceeded'), 'downloadQuotaExceeded'],
    [403, createErrorBody('cannotDownloadAbusiveFile'), 'fileBlocked'],
    [403, createErrorBody('insufficientFilePermissions'), 'fileUnavailable'],
    [403, createErrorBody('cannotDownloadFile'), 'fileUnavailable'],
    [403, createErrorBody('constructor'), 'fileUnavailable'],
    [404, createErrorBody('notFound'), 'notFound'],
    [403, createErrorBody('dailyLimitExceeded'), 'accountBlocked'],
    [403, createErrorBody('accessNotConfigured'), 'accountBlocked'],
    [403, createErrorBody('domainPolicy'), 'accountBlocked'],
    [500, createErrorBody('backendError'), 'transientFailure'],
])('classifies %i %j as %s', async (status, body, kind) => {
    const drive = createDrive({ status, body });
    const streamResponse = { status, headers: {}, body: JSON.stringify(body) };

    await expect(drive.listEntries('trips')).rejects.toMatchObject({ kind });
    expect(drive.provider.classifyStreamFailure(streamResponse).kind).toBe(kind);
});

test.each([
    ['downloadQuotaExceeded', 'downloadQuotaExceeded'],
    ['cannotDownloadAbusiveFile', 'fileBlocked'],
])('stays connected when a stream fails with %s', async (reason, kind) => {
    const account = await connectOAuthProvider('gdrive');
    const { fileKey } = await findEntry(account, 'a.mp4');
    account.server.setInterceptor((request, response, next) =>
        request.query.alt ? response.status(403).json(createErrorBody(reason)) : next(),
    );

    await expect(readFileText(account, fileKey)).rejects.toMatchObject({ kind });
    expect(account.app.stores.connections.get(account.accountId).status).toBe('ok');
});

test('reads the size and duration from strings and keeps no thumbnail URL', async () => {
    const file = {
        id: 'vid01',
        name: 'lake.mp4',
        mimeType: 'video/mp4',
        size: '73400320',
        modifiedTime: '2026-03-02T11:30:00.000Z',
        videoMediaMetadata: { width: 1920, durationMillis: '61500' },
        thumbnailLink: 'https://lh3.googleusercontent.com/frame=s220',
    };

    expect(await createDrive({ body: { files: [file] } }).listEntries('trips')).toEqual([
        {
            name: 'lake.mp4',
            fileKey: 'vid01',
            isDirectory: false,
            sizeBytes: 73_400_320,
            modifiedAt: '2026-03-02T11:30:00.000Z',
            durationMs: 61_500,
        },
    ]);
});

test('keeps two files of one name apart', async () => {
    const files = ['vid01', 'vid02'].map((id) => ({ id, name: 'a/b.mp4', mimeType: 'video/mp4' }));

    expect(await createDrive({ body: { files } }).listEntries('trips')).toMatchObject([
        { name: 'a/b.mp4', fileKey: 'vid01' },
        { name: 'a/b.mp4', fileKey: 'vid02' },
    ]);
});

test('hides Google documents and external shortcuts', async () => {
    const files = ['document', 'external-shortcut'].map((type) => ({
        id: type,
        name: 'a.mp4',
        mimeType: `application/vnd.google-apps.${type}`,
    }));

    expect(await createDrive({ body: { files } }).listEntries('trips')).toEqual([]);
});

test('rejects an incomplete search', async () => {
    const drive = createDrive({ body: { files: [], incompleteSearch: true } });

    await expect(drive.listEntries('trips')).rejects.toMatchObject({ kind: 'listingIncomplete' });
});

test('streams with the bearer token and the resource key', async () => {
    const file = { id: 'vid01', name: 'a.mp4', mimeType: 'video/mp4', resourceKey: '0-key' };
    const drive = createDrive({ body: { files: [file] } });
    const [{ fileKey }] = await drive.listEntries('trips');

    expect(await drive.provider.getStreamSpec(fileKey)).toEqual({
        url: 'https://www.googleapis.com/drive/v3/files/vid01?alt=media&supportsAllDrives=true',
        headers: { Authorization: 'Bearer access-0', 'X-Goog-Drive-Resource-Keys': 'vid01/0-key' },
        expiresAt: drive.clock.now() + 3_600_000,
    });
});

test.each([
    ['https://lh3.googleusercontent.com/frame=s220', { Authorization: 'Bearer access-0' }],
    ['https://1.2.3.4.bc.googleusercontent.com/frame=s220', {}],
    ['https://other.example/frame=s220', {}],
])('requests the thumbnail %s with the headers %j', async (thumbnailLink, expectedHeaders) => {
    const spec = await createDrive({ body: { thumbnailLink } }).provider.getThumbnailSpec('vid01');

    expect(spec.headers).toEqual(expectedHeaders);
});

test('hides trashed files', async () => {
    const account = await connectDrive(['Trips/a.mp4', 'Trips/b.mp4'], {
        trashedPaths: ['Trips/b.mp4'],
    });

    const entries = await listEntries(account, (await findEntry(account, 'Trips')).fileKey);

    expect(entries).toMatchObject([{ name: 'a.mp4' }]);
});

test('plays a file under "Shared with me"', async () => {
    const account = await connectDrive(['Family/a.mp4'], { sharedWithMePaths: ['Family'] });

    const { fileKey } = await findEntry(account, 'sharedWithMe/Family/a.mp4');

    expect(await listEntries(account)).toMatchObject([{ virtualDirectory: 'sharedWithMe' }]);
    expect(await readFileText(account, fileKey)).toBe('content of Family/a.mp4');
});

test('plays a file in a subdirectory of a shared drive', async () => {
    const account = await connectDrive(['Team/Talks/a.mp4'], { sharedDrivePaths: ['Team'] });

    const { fileKey } = await findEntry(account, 'sharedDrives/Team/Talks/a.mp4');

    expect(await readFileText(account, fileKey)).toBe('content of Team/Talks/a.mp4');
});

describe('shortcuts', () => {
    async function listWithShortcut(name, targetPath) {
        const account = await connectDrive(['Links/a.mp4', 'Team/b.mp4', 'old.mp4'], {
            sharedDrivePaths: ['Team'],
            trashedPaths: ['old.mp4'],
            shortcuts: [{ directoryPath: 'Links', name, targetPath }],
        });
        const entries = await listEntries(account, (await findEntry(account, 'Links')).fileKey);
        return { account, entries };
    }

    test.each([
        ['clip.mp4', 'clip.mp4'],
        ['Shortcut to clip', 'b.mp4'],
    ])('lists the shortcut %j as %j with the size of its target', async (name, expectedName) => {
        const { entries } = await listWithShortcut(name, 'Team/b.mp4');

        expect(entries[1]).toMatchObject({ name: expectedName, sizeBytes: 21 });
    });

    test('opens a shortcut to a directory in a shared drive', async () => {
        const { account, entries } = await listWithShortcut('Work', 'Team');

        expect(await listEntries(account, entries[1].fileKey)).toMatchObject([{ name: 'b.mp4' }]);
    });

    test.each(['gone', 'old.mp4', 'Links/a.mp4'])(
        'hides a shortcut to the missing, trashed or already listed target %s',
        async (targetPath) => {
            const { entries } = await listWithShortcut('clip.mp4', targetPath);

            expect(entries).toMatchObject([{ name: 'a.mp4' }]);
        },
    );
});
