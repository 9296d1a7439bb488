import {
    connectOAuthProvider,
    findEntry,
    listEntries,
    readFileText,
} from '@test/fixtures/connectProvider';
import { createScriptedProvider, respondInOrder } from '@test/fixtures/createScriptedProvider';

const EMPTY_LISTING = { body: { entries: [], cursor: 'cursor-1', has_more: false } };

function createDropbox(...responses) {
    return createScriptedProvider('dropbox', respondInOrder(...responses));
}

function createErrorBody(tag, pathTag?) {
    return { error: { '.tag': tag, path: pathTag && { '.tag': pathTag } } };
}

test.each([
    [400, 'Error in call to API function "files/list_folder"', 'invalidResponse'],
    [401, createErrorBody('expired_access_token'), 'unauthorized'],
    [401, createErrorBody('invalid_access_token'), 'unauthorized'],
    [401, createErrorBody('missing_scope'), 'insufficientScope'],
    [401, createErrorBody('user_suspended'), 'accountBlocked'],
    [403, createErrorBody('invalid_account_type'), 'accountBlocked'],
    [403, createErrorBody('team_access_denied'), 'accountBlocked'],
    [409, createErrorBody('path', 'not_found'), 'notFound'],
    [409, createErrorBody('path', 'not_folder'), 'notFound'],
    [409, createErrorBody('path', 'restricted_content'), 'fileBlocked'],
    [409, createErrorBody('path', 'locked'), 'fileUnavailable'],
    [409, createErrorBody('unsupported_file'), 'fileUnavailable'],
    [409, createErrorBody('reset'), 'listingIncomplete'],
    [429, 'Too many requests', 'rateLimited'],
    [503, '', 'transientFailure'],
])('classifies %i %j as %s', async (status, body, kind) => {
    await expect(createDropbox({ status, body }).listEntries('')).rejects.toMatchObject({ kind });
});

test.each([
    [410, 'linkExpired'],
    [403, 'fileUnavailable'],
    [404, 'notFound'],
])('classifies %i from a temporary link as %s', (status, kind) => {
    const response = { status, headers: {}, body: '<html></html>' };

    expect(createDropbox().provider.classifyStreamFailure(response).kind).toBe(kind);
});

test('waits for the retry_after of a body when the header is absent', async () => {
    const body = { error: { reason: { '.tag': 'too_many_requests' }, retry_after: 7 } };
    const dropbox = createDropbox({ status: 429, body }, EMPTY_LISTING);

    await dropbox.listEntries('');

    expect(dropbox.delaysMs).toEqual([7000]);
});

test('hides deleted entries', async () => {
    const entries = [{ '.tag': 'deleted', name: 'a.mp4', path_lower: '/a.mp4' }];

    const dropbox = createDropbox({ body: { ...EMPTY_LISTING.body, entries } });

    expect(await dropbox.listEntries('')).toEqual([]);
});

test('streams a temporary link without a token for four hours', async () => {
    const link = 'https://uc1.dl.dropboxusercontent.com/cd/0/get/abc/file';
    const { provider, clock } = createDropbox({ body: { link } });

    expect(await provider.getStreamSpec('id:vid01')).toEqual({
        url: link,
        headers: {},
        expiresAt: clock.now() + 14_400_000,
    });
});

test('streams from the download route when temporary links are refused', async () => {
    const account = await connectOAuthProvider('dropbox');
    account.server.settings.isEmailVerified = false;

    const text = await readFileText(account, (await findEntry(account, 'a.mp4')).fileKey);

    expect(text).toBe('content of a.mp4');
});

test('lists the new root namespace after the user joins a team', async () => {
    const account = await connectOAuthProvider('dropbox');
    const { app, accountId, server } = account;
    server.settings.rootNamespaceId = '2002';

    await listEntries(account);

    expect(server.requests.at(-1).headers['dropbox-api-path-root']).toBe(
        '{".tag":"root","root":"2002"}',
    );
    expect(app.stores.connections.get(accountId).config).toEqual({
        provider: 'dropbox',
        userName: 'personal@example.com',
        rootNamespaceId: '2002',
    });
});
