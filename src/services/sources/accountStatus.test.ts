import { playQueue, startPlaybackApp, VIDEO_A } from '@test/fixtures/startPlaybackApp';
import { FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';
import { getAccount } from '@/stores/selectors';

test.each([
    ['resolving a stream', (app) => playQueue(app)],
    ['finding sidecars in a cached listing', (app) => app.subtitles.findSidecars(VIDEO_A)],
])('%s, which sends no request, leaves the status reauth', async (_description, runAction) => {
    const app = await startPlaybackApp();
    await app.directories.getEntries(FAKE_ACCOUNT_ID, '');
    app.stores.connections.update(FAKE_ACCOUNT_ID, { status: 'reauth' });

    await runAction(app);

    expect(getAccount(app.stores, FAKE_ACCOUNT_ID).status).toBe('reauth');
});

test('the first frame of a stream ends the status unreachable', async () => {
    const app = await startPlaybackApp();
    app.stores.connections.update(FAKE_ACCOUNT_ID, { status: 'unreachable' });

    await playQueue(app);

    expect(getAccount(app.stores, FAKE_ACCOUNT_ID).status).toBe('ok');
});

test('an account whose secret cannot be decrypted needs connecting', async () => {
    const app = await startTestApp();
    await app.sources.saveConnection('nas', 'NAS', {
        config: { provider: 'webdav', baseUrl: 'https://127.0.0.1:1/', username: 'viewer' },
        credentials: { password: 'fake-password' },
    });
    jest.spyOn(app.platform.secureStore, 'get').mockRejectedValue(new Error('Could not decrypt'));

    await expect(app.directories.getEntries('nas', '')).rejects.toThrow();

    expect(getAccount(app.stores, 'nas').status).toBe('disconnected');
});
