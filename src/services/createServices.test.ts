import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { addVideo, runTransfers, startDownloadApp } from '@test/fixtures/startDownloadApp';
import { FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';
import { getAccount } from '@/stores/selectors';
import { SyncService } from './sync/SyncService';

afterEach(() => jest.restoreAllMocks());

test('launches when the downloads directory cannot be listed', async () => {
    const platform = createFakePlatform();
    jest.spyOn(platform.files.downloads, 'listFiles').mockRejectedValue(new Error('I/O error'));

    const app = await startTestApp({ platform });

    expect(await app.addFakeAccount()).toBe(FAKE_ACCOUNT_ID);
});

test('launches signed out when the session token cannot be decrypted', async () => {
    const app = await startTestApp();
    app.stores.syncMeta.setState({ userId: 'user' });
    const { secureStore } = app.platform;
    jest.spyOn(secureStore, 'get').mockImplementation(async (key) => {
        if (key === 'sync.token') throw new Error('Could not decrypt the value');
        return secureStore.values.get(key) ?? null;
    });

    const relaunched = await app.relaunch();

    expect(relaunched.stores.syncMeta.getState()).toMatchObject({
        userId: null,
        hasSessionExpired: true,
    });
});

test('launches when an orphaned credential cannot be deleted', async () => {
    const app = await startTestApp();
    await app.addFakeAccount();
    await app.secrets.writeSecret('cred.orphan', { password: 'old' });
    jest.spyOn(app.platform.secureStore, 'remove').mockRejectedValue(new Error('Keystore error'));

    const relaunched = await app.relaunch();

    expect(getAccount(relaunched.stores, FAKE_ACCOUNT_ID).status).toBe('ok');
});

test('a failed launch leaves no download running beside the next launch', async () => {
    const { app, source } = await startDownloadApp();
    app.platform.network.setType('offline');
    app.downloads.enqueueVideos([addVideo(source, 'Lake.mp4')]);
    jest.spyOn(SyncService.prototype, 'start').mockRejectedValue(new Error('Start failed'));
    await expect(app.relaunch()).rejects.toThrow('Start failed');

    app.platform.network.setType('wifi');
    await runTransfers(app);

    expect(source.calls).toEqual([]);
});
