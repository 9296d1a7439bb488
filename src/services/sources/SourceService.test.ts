import { FAKE_SOURCE_ORIGIN } from '@test/fakes/FakeSource';
import { FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';
import { getAccount } from '@/stores/selectors';
import { SourceError } from './SourceError';

const CREDENTIAL_KEY = `cred.${FAKE_ACCOUNT_ID}`;

async function startWithAccount() {
    const app = await startTestApp();
    await app.addFakeAccount();
    return app;
}

const testConnection = (app) =>
    app.sources.callProvider(FAKE_ACCOUNT_ID, (provider) => provider.testConnection());
const getStatus = (app) => getAccount(app.stores, FAKE_ACCOUNT_ID).status;

test.each([
    ['unauthorized', 'reauth'],
    ['timeout', 'unreachable'],
    ['rateLimited', 'ok'],
    ['downloadQuotaExceeded', 'ok'],
])('after a failure of kind %s the status is %s', async (kind, expectedStatus) => {
    const app = await startWithAccount();
    app.source.failure = new SourceError(kind, 'failure');

    await expect(testConnection(app)).rejects.toMatchObject({ kind });

    expect(getStatus(app)).toBe(expectedStatus);
});

test('a successful call restores the status', async () => {
    const app = await startWithAccount();
    app.stores.connections.update(FAKE_ACCOUNT_ID, { status: 'unreachable' });

    await testConnection(app);

    expect(getStatus(app)).toBe('ok');
});

test('sends no request while offline', async () => {
    const app = await startWithAccount();
    app.platform.network.setType('offline');

    await expect(testConnection(app)).rejects.toMatchObject({ kind: 'offline' });

    expect(app.source.calls).toEqual([]);
});

test('sends no request until Retry-After has elapsed', async () => {
    const app = await startWithAccount();
    app.source.failure = new SourceError('rateLimited', 'status=429', 60_000);
    await expect(testConnection(app)).rejects.toThrow('status=429');
    app.source.failure = null;

    await app.platform.clock.advance(59_999);
    await expect(testConnection(app)).rejects.toThrow('remainingDelayMs=1');

    await app.platform.clock.advance(1);
    await expect(testConnection(app)).resolves.toBeUndefined();
});

test('keeps the password in the secure store only', async () => {
    const { platform } = await startWithAccount();

    expect(platform.secureStore.values.get(CREDENTIAL_KEY)).toContain('fake-password');
    expect([...platform.keyValueStore.rows.values()].join()).not.toContain('fake-password');
});

test('an account restored from a device backup needs connecting', async () => {
    const app = await startWithAccount();
    app.platform.secureStore.values.clear();

    expect(getStatus(await app.relaunch())).toBe('disconnected');
});

test('a reinstall deletes the secrets that the keychain kept', async () => {
    const app = await startWithAccount();
    await app.secrets.writeSecret('session', 'token');
    app.platform.keyValueStore.rows.clear();

    await app.relaunch();

    expect([...app.platform.secureStore.values.keys()]).toEqual(['installationId', 'keyIndex']);
});

test('a launch deletes a credential that has no connection', async () => {
    const app = await startTestApp();
    await app.secrets.writeSecret(CREDENTIAL_KEY, { password: 'orphan' });

    await app.relaunch();

    expect(app.platform.secureStore.values.has(CREDENTIAL_KEY)).toBe(false);
});

test('an interrupted edit never leaves the new password with the old address', async () => {
    const app = await startWithAccount();
    app.platform.keyValueStore.beforeWrite = () => {
        throw new Error('Interrupted');
    };

    const saving = app.sources.saveConnection(FAKE_ACCOUNT_ID, 'NAS', {
        config: { provider: 'webdav', baseUrl: `${FAKE_SOURCE_ORIGIN}:8443/`, username: 'viewer' },
        credentials: { password: 'new-password' },
    });

    await expect(saving).rejects.toThrow('Interrupted');
    expect(app.platform.secureStore.values.has(CREDENTIAL_KEY)).toBe(false);
});
