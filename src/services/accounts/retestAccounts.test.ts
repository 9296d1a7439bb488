import { FAKE_ACCOUNT_ID, startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { connectLocalSource } from '@/services/sources/local/connectLocalSource';
import { retestAccounts } from './retestAccounts';

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
    await app.addFakeAccount();
});

it.each([
    ['unreachable', 'unreachable', 1],
    ['ok', 'unreachable', 0],
    ['ok', 'all', 1],
    ['reauth', 'all', 0],
] as const)('status %s with scope %s sends %i requests', async (status, scope, expectedCount) => {
    app.stores.connections.update(FAKE_ACCOUNT_ID, { status });

    await retestAccounts(app, scope);

    expect(app.source.calls).toHaveLength(expectedCount);
});

it('sends no request to an http source after a network change', async () => {
    await app.sources.saveConnection('lan', 'LAN', {
        config: { provider: 'webdav', baseUrl: 'http://127.0.0.1/', username: 'viewer' },
        credentials: { password: 'secret' },
    });
    const callProvider = jest.spyOn(app.sources, 'callProvider').mockResolvedValue(undefined);
    app.platform.network.setType('wifi', 'another network');

    await retestAccounts(app, 'all');

    expect(callProvider.mock.calls.map(([accountId]) => accountId)).toEqual([FAKE_ACCOUNT_ID]);
});

it('restores the local source once the permission is granted again', async () => {
    const accountId = (await connectLocalSource(app, 'This phone'))!;
    app.stores.connections.update(accountId, { status: 'reauth' });

    await retestAccounts(app, 'unreachable');

    expect(app.stores.connections.get(accountId)?.status).toBe('ok');
});
