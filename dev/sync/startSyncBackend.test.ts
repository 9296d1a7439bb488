import { Client } from 'pg';

import { startServer } from '../servers/startServer';
import { createConnectionError } from './connectionErrors';
import { startSyncBackend } from './startSyncBackend';

async function findClosedPort() {
    const server = await startServer(() => {});
    await server.close();
    return new URL(server.url).port;
}

function postJson(url: string, body: object) {
    return fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    });
}

describe('a temporary backend', () => {
    const onSignInCode = jest.fn();
    const email = 'ada@example.test';
    let backend: Awaited<ReturnType<typeof startSyncBackend>>;

    beforeAll(async () => {
        backend = await startSyncBackend({ isTemporary: true, onSignInCode });
    });
    afterAll(() => backend.close());

    test('reports the emailed code that signs in', async () => {
        await postJson(`${backend.url}/auth/request`, { email, language: 'ar' });
        const code = await backend.waitForSignInCode(email);

        const response = await postJson(`${backend.url}/auth/verify`, { email, code });

        expect(response.status).toBe(200);
        expect(onSignInCode.mock.calls).toEqual([[email, code]]);
    });

    test('leaves no server and no database after close', async () => {
        await backend.close();

        await expect(fetch(`${backend.url}/health`)).rejects.toThrow('fetch failed');
        await expect(new Client(backend.databaseUrl).connect()).rejects.toThrow('does not exist');
    });
});

test.each([
    ['databaseUrl', 'DATABASE_URL', 'postgresql'],
    ['redisUrl', 'REDIS_URL', 'redis'],
])('names the variable when %s is unreachable', async (option, variable, scheme) => {
    const address = `127.0.0.1:${await findClosedPort()}`;

    const starting = startSyncBackend({
        isTemporary: true,
        [option]: `${scheme}://ada:hunter2@${address}`,
    });

    await expect(starting).rejects.toThrow(`${variable}=${scheme}://ada:***@${address}`);
});

test.each([
    ['redis://:p@ss/w:rd@host:6379', 'redis://:***@host:6379'],
    ['ada:hunter2@host', 'ada:***@host'],
    ['postgresql://host/db?password=hunter2&ssl=1', 'postgresql://host/db?password=***&ssl=1'],
    ['postgresql://ada@host:5432/db', 'postgresql://ada@host:5432/db'],
])('shows %s without its password', (url, expected) => {
    const error = createConnectionError('it', 'URL', url, new Error('refused'));

    expect(error.message).toBe(`Cannot connect to it: URL=${expected} (refused)`);
});
