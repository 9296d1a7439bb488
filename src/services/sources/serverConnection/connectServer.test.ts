import { startS3Server } from '@dev/servers/s3/startS3Server';
import { startWebDavServer, type WebDavServer } from '@dev/servers/webdav/startWebDavServer';
import { createFileTree } from '@test/fixtures/serverProviders';
import { createTestVideo, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { createS3FormSchema } from '@/services/sources/s3/s3Form';
import { createWebDavFormSchema } from '@/services/sources/webdav/webDavForm';
import { getAccount } from '@/stores/selectors';
import { connectServer, type ConnectOptions } from './connectServer';

const SYNCED_ACCOUNT_ID = 'synced-account';

let app: TestApp;
let server: WebDavServer;
let confirmWarning: jest.Mock;

beforeEach(async () => {
    app = await startTestApp();
    server = await startWebDavServer({ files: createFileTree(['Trips/a.mp4', 'Films/b.mp4']) });
    confirmWarning = jest.fn(async () => true);
});

afterEach(() => server.close());

function createSubmission(changes = {}) {
    return createWebDavFormSchema(null).parse({ ...server.login, ...changes });
}

function connect(submission = createSubmission(), options: Partial<ConnectOptions> = {}) {
    return connectServer(app, submission, { confirmWarning, ...options });
}

async function addAccount(submission = createSubmission()) {
    const outcome = await connect(submission);
    if (outcome.status !== 'saved') throw new Error(`Not saved: status=${outcome.status}`);
    return outcome.accountId;
}

function addSyncedAccount(knownFileKey: string) {
    const { editor, stores } = app;
    const video = createTestVideo(knownFileKey, { accountId: SYNCED_ACCOUNT_ID });
    editor.saveRecord(stores.accounts, SYNCED_ACCOUNT_ID, { provider: 'webdav', label: 'NAS' });
    editor.saveRecord(stores.libraryEntries, video.id, { video, addedAt: '2027-01-01T00:00:00Z' });
}

describe('adding', () => {
    it('keeps the id of a connection whose account record was quarantined', async () => {
        const accountId = await addAccount();
        app.platform.keyValueStore.rows.set('records/accounts/0', '{');
        app = await app.relaunch();

        expect(await addAccount()).toBe(accountId);
    });

    it('saves an account named after its host', async () => {
        expect(getAccount(app.stores, await addAccount())).toMatchObject({
            provider: 'webdav',
            label: '127.0.0.1',
            status: 'ok',
        });
    });

    it('stores the password only in the secure store', async () => {
        const accountId = await addAccount();

        const { secureStore, keyValueStore } = app.platform;
        expect(secureStore.values.get(`cred.${accountId}`)).toContain(server.login.password);
        expect([...keyValueStore.rows.values()].join()).not.toContain(server.login.password);
    });

    it('gives the account the same id on another device', async () => {
        const accountId = await addAccount();
        app = await startTestApp();

        expect(await addAccount()).toBe(accountId);
    });

    it('saves an S3 account with the region that its server names', async () => {
        const s3Server = await startS3Server({ files: createFileTree([]) });
        s3Server.configure({ region: 'eu-west-1' });
        const values = { ...s3Server.login, preset: 'minio', prefix: 'Trips' };

        const accountId = await addAccount(createS3FormSchema(null).parse(values)).finally(
            s3Server.close,
        );

        expect(getAccount(app.stores, accountId)).toMatchObject({
            label: 'family-videos/Trips',
            config: { region: 'eu-west-1' },
        });
    });

    it('saves nothing when the password is wrong', async () => {
        await expect(connect(createSubmission({ password: 'wrong' }))).rejects.toMatchObject({
            kind: 'unauthorized',
        });
        expect(app.stores.accounts.size).toBe(0);
        expect(await app.secrets.listKeys()).toEqual([]);
    });

    it('reports a missing network', async () => {
        app.platform.network.setType('offline');

        await expect(connect()).rejects.toMatchObject({ kind: 'offline' });
    });

    it('sends nothing over http when the user declines', async () => {
        confirmWarning.mockResolvedValue(false);

        expect(await connect()).toEqual({ status: 'declined' });
        expect(server.requests).toEqual([]);
    });

    it('reports an account that exists under another spelling of its address', async () => {
        const accountId = await addAccount();

        const outcome = await connect(createSubmission({ url: ` ${server.url}//dav` }));

        expect(outcome).toEqual({ status: 'duplicate', accountId });
    });

    it('repairs an existing account whose password was refused', async () => {
        const accountId = await addAccount();
        app.stores.connections.update(accountId, { status: 'reauth' });

        expect(await connect()).toEqual({ status: 'saved', accountId });
    });

    it('leaves an edited account alone when its first address is added again', async () => {
        const accountId = await addAccount();
        await connect(createSubmission({ url: `${server.login.url}Films` }), { accountId });

        expect(await addAccount()).not.toBe(accountId);
    });
});

describe('editing', () => {
    it('keeps the id and the stored password for a new path', async () => {
        const accountId = await addAccount();
        const { config } = createSubmission({ url: `${server.login.url}Films` });

        await connect({ config, secret: null }, { accountId });

        expect(app.stores.connections.getAll()).toMatchObject([{ id: accountId, config }]);
    });

    it('never sends the stored password to another origin', async () => {
        const accountId = await addAccount();
        const otherServer = await startWebDavServer({ files: createFileTree([]) });
        const { config } = createSubmission(otherServer.login);

        const attempt = connect({ config, secret: null }, { accountId }).finally(otherServer.close);

        await expect(attempt).rejects.toMatchObject({ kind: 'unauthorized' });
        expect(otherServer.requests).toEqual([]);
    });

    it('keeps the working password when the new one is refused', async () => {
        const accountId = await addAccount();

        await connect(createSubmission({ password: 'wrong' }), { accountId }).catch(() => null);

        expect(await app.secrets.readSecret(`cred.${accountId}`)).toEqual({
            password: server.login.password,
        });
    });

    it('refuses the address of another account', async () => {
        const firstId = await addAccount();
        const secondId = await addAccount(createSubmission({ url: `${server.login.url}Films` }));

        const outcome = await connect(createSubmission(), { accountId: secondId });

        expect(outcome).toEqual({ status: 'duplicate', accountId: firstId });
    });
});

describe('connecting an account that arrived by sync', () => {
    it.each([
        ['Trips/a.mp4', ['cleartext']],
        ['Trips/other.mp4', ['cleartext', 'knownFilesAbsent']],
        ['Other/a.mp4', ['cleartext', 'knownFilesAbsent']],
    ])('with the known file %s warns of %j and keeps the id', async (fileKey, expectedWarnings) => {
        addSyncedAccount(fileKey);

        const outcome = await connect(createSubmission(), { accountId: SYNCED_ACCOUNT_ID });

        expect(confirmWarning.mock.calls.flat()).toEqual(expectedWarnings);
        expect(outcome).toEqual({ status: 'saved', accountId: SYNCED_ACCOUNT_ID });
    });

    it('stays disconnected when the user declines the warning', async () => {
        addSyncedAccount('Other/a.mp4');
        confirmWarning.mockImplementation(async (warning) => warning === 'cleartext');

        await connect(createSubmission(), { accountId: SYNCED_ACCOUNT_ID });

        expect(getAccount(app.stores, SYNCED_ACCOUNT_ID)?.status).toBe('disconnected');
    });
});
