import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import { startSyncStandIn } from '@dev/sync/stand-in/startSyncStandIn';
import { startSyncBackend } from '@dev/sync/startSyncBackend';
import {
    createPlaylistRecord,
    createRecordOfEachType,
    ProtocolClient,
    type ServerUnderTest,
} from './ProtocolClient';

async function startStandIn(): Promise<ServerUnderTest> {
    const server = await startSyncStandIn();
    return { ...server, waitForSignInCode: async (email) => server.standIn.codes.getCode(email) };
}

function waitForEvent(socket: Socket, eventName: string): Promise<unknown> {
    return new Promise((resolve) => socket.once(eventName, resolve));
}

describe.each([
    ['the stand-in', startStandIn],
    ['the real server', () => startSyncBackend({ isTemporary: true })],
])('%s', (_, startServer) => {
    let server: ServerUnderTest;
    let client: ProtocolClient;

    beforeAll(async () => {
        server = await startServer();
    });
    afterAll(() => server.close());
    beforeEach(async () => {
        client = new ProtocolClient(server, `viewer.${randomUUID()}@example.com`);
        await client.signIn();
    });

    describe('sign-in', () => {
        test('gives the same user to the address in any case, named after it', async () => {
            const code = await client.requestCode();

            const { body } = await client.verifyCode(code, ` ${client.email.toUpperCase()} `);

            expect(body).toEqual({
                token: expect.any(String),
                userId: client.userId,
                displayName: client.email.split('@')[0],
            });
        });

        test('accepts a code once', async () => {
            const code = await client.requestCode();
            await client.verifyCode(code);

            expect(await client.verifyCode(code)).toMatchObject({
                status: 400,
                body: { code: 'invalid_code' },
            });
        });

        test.each([
            [4, 200],
            [5, 400],
        ])('after %i wrong codes, answers the right one with %i', async (wrongCount, status) => {
            const code = await client.requestCode();
            const wrongCode = code === '000000' ? '000001' : '000000';
            for (let index = 0; index < wrongCount; index++) await client.verifyCode(wrongCode);

            expect((await client.verifyCode(code)).status).toBe(status);
        });

        test('refuses the sixth code in an hour, with Retry-After', async () => {
            for (let index = 0; index < 4; index++) await client.requestCode();

            const response = await client.send('POST', '/auth/request', { email: client.email });

            expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
            expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(3000);
        });

        test('names the field of a malformed address', async () => {
            const { status, body } = await client.send('POST', '/auth/request', { email: 'a b' });

            expect([status, Object.keys(body.errors)]).toEqual([422, ['email']]);
        });

        test.each(['/auth/session', '/account'])('ends the session on DELETE %s', async (path) => {
            expect((await client.send('DELETE', path)).status).toBe(204);

            expect(await client.pull()).toMatchObject({
                status: 401,
                body: { code: 'unauthorized' },
            });
        });
    });

    describe('records', () => {
        test('returns each type as it was pushed', async () => {
            const records = createRecordOfEachType();

            await client.push(records);

            expect((await client.pull()).body.records).toEqual(records);
        });

        test("does not return another user's records", async () => {
            await client.push([createPlaylistRecord('a')]);
            const otherClient = new ProtocolClient(server, `${randomUUID()}@example.com`);
            await otherClient.signIn();

            expect((await otherClient.pull()).body.records).toEqual([]);
        });

        test.each(['2020-01-01T00:00:00.000Z', '2020-01-02T00:00:00.000Z'])(
            'answers an edit from %s with the stored record from January 2',
            async (updatedAt) => {
                const stored = createPlaylistRecord('a', 'Stored', '2020-01-02T00:00:00.000Z');
                await client.push([stored]);

                const { body } = await client.push([createPlaylistRecord('a', 'Stale', updatedAt)]);

                expect(body.staleRecords).toEqual([stored]);
            },
        );

        test('clamps a future updatedAt to its own time', async () => {
            const record = createPlaylistRecord('a', 'Trips', '2999-01-01T00:00:00.000Z');

            const { serverTime } = (await client.push([record])).body;

            expect((await client.pull()).body.records[0].updatedAt).toBe(serverTime);
        });

        test('returns an old edit that was pushed after the cursor', async () => {
            await client.push([createPlaylistRecord('a')]);
            const since = (await client.pull()).body.nextCursor;
            const oldEdit = createPlaylistRecord('b', 'Old', '2001-01-01T00:00:00.000Z');

            await client.push([oldEdit]);

            expect((await client.pull({ since })).body.records).toEqual([oldEdit]);
        });

        test('pages in the order of change, with a fixed-width cursor', async () => {
            await client.push(['c', 'a', 'b'].map((id) => createPlaylistRecord(id)));

            const first = (await client.pull({ limit: '2' })).body;
            const second = (await client.pull({ limit: '2', since: first.nextCursor })).body;

            expect(first).toMatchObject({ records: [{ id: 'c' }, { id: 'a' }], hasMore: true });
            expect(second).toMatchObject({ records: [{ id: 'b' }], hasMore: false });
            expect(second.nextCursor).toMatch(/^[\d-]{10}T[\d:]{8}\.\d{6}Z$/);
        });

        test.each([
            ['records.1.data.password', { password: 'secret' }],
            ['records.1.data.name', { name: 'a'.repeat(81) }],
            ['records.1.data.name', { name: 'a\0b' }],
            ['records.1.data.name', { name: 'a\uD83C' }],
        ])('stores nothing and names %s for %j', async (fieldPath, changes) => {
            const record = createPlaylistRecord('b');
            const invalidRecord = { ...record, data: { ...record.data, ...changes } };

            const { status, body } = await client.push([createPlaylistRecord('a'), invalidRecord]);

            expect([status, Object.keys(body.errors)]).toEqual([422, [fieldPath]]);
            expect((await client.pull()).body.records).toEqual([]);
        });

        test('refuses 1001 records', async () => {
            const ids = Array.from({ length: 1001 }, (_, index) => String(index));

            expect((await client.push(ids.map((id) => createPlaylistRecord(id)))).status).toBe(422);
        });
    });

    describe('backup', () => {
        test('exports the user and the records', async () => {
            await client.push([createPlaylistRecord('a')]);

            expect((await client.send('GET', '/sync/backup')).body).toMatchObject({
                user: { id: client.userId, email: client.email },
                sessions: [{ createdAt: expect.any(String) }],
                records: [createPlaylistRecord('a')],
            });
        });

        test('is empty after its deletion', async () => {
            await client.push([createPlaylistRecord('a')]);

            await client.send('DELETE', '/sync/backup');

            expect((await client.pull()).body).toMatchObject({ records: [], lastPurgedAt: null });
        });

        test('refuses a pull and a push with the id of a deleted backup', async () => {
            const { backupId } = (await client.pull()).body;
            await client.send('DELETE', '/sync/backup');

            const responses = [await client.pull({ backupId }), await client.push([], backupId)];

            const refusal = { status: 409, body: { code: 'backup_replaced' } };
            expect(responses).toMatchObject([refusal, refusal]);
        });
    });

    describe('socket', () => {
        let socket: Socket;

        function openSocket(token: string) {
            socket = io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true });
        }

        afterEach(() => void socket.disconnect());

        test.each([
            ['a push', () => client.push([createPlaylistRecord('a')])],
            ['the deletion of the backup', () => client.send('DELETE', '/sync/backup')],
        ])('announces %s without a payload', async (_, changeBackup) => {
            openSocket(client.token);
            await waitForEvent(socket, 'connect');
            const announcement = waitForEvent(socket, 'sync.changed');

            await changeBackup();

            expect(await announcement).toBeUndefined();
        });

        test('closes when its session is revoked', async () => {
            openSocket(client.token);
            await waitForEvent(socket, 'connect');
            const disconnection = waitForEvent(socket, 'disconnect');

            await client.send('DELETE', '/auth/session');

            expect(await disconnection).toBe('io server disconnect');
        });

        test('refuses an unknown token for good', async () => {
            openSocket('unknown');

            await waitForEvent(socket, 'connect_error');

            expect(socket.active).toBe(false);
        });
    });
});
