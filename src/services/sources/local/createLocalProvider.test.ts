import { startTestApp, type TestApp } from '@test/fixtures/startTestApp';
import { getAccount } from '@/stores/selectors';
import { connectLocalSource } from './connectLocalSource';

async function listEntries(accountId: string, directoryKey?: string) {
    const breadcrumbs = directoryKey ? [{ directoryKey, name: '' }] : [];
    return (await app.directories.refreshListing({ accountId, breadcrumbs })).entries;
}

const connect = async () => (await connectLocalSource(app, 'This phone'))!;

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
    app.platform.mediaLibrary.paths = ['Camera/a.MOV', 'Camera/b.mp4', 'c.mp4'];
});

it('adds no account when the permission is denied', async () => {
    app.platform.mediaLibrary.permission = 'denied';

    expect(await connect()).toBeNull();
    expect(app.stores.accounts.size).toBe(0);
});

it('keeps one local account per phone', async () => {
    expect(await connect()).toBe(await connect());
    expect(app.stores.accounts.size).toBe(1);
});

it('lists "All videos" and the albums at the root', async () => {
    expect(await listEntries(await connect())).toMatchObject([
        { virtualDirectory: 'allVideos' },
        { name: 'Camera', isDirectory: true },
    ]);
});

it.each([
    ['all', ['a.MOV', 'b.mp4', 'c.mp4']],
    ['album:Camera', ['a.MOV', 'b.mp4']],
])('lists the videos of %s while offline', async (directoryKey, expectedNames) => {
    app.platform.network.setType('offline');

    const entries = await listEntries(await connect(), directoryKey);

    expect(entries.map(({ name }) => name)).toEqual(expectedNames);
});

it('lists every page of a large library', async () => {
    app.platform.mediaLibrary.paths = Array.from({ length: 1001 }, (_, index) => `${index}.mp4`);

    expect(await listEntries(await connect(), 'all')).toHaveLength(1001);
});

it('lists the shared videos at the root when access is limited', async () => {
    app.platform.mediaLibrary.permission = 'limited';

    const entries = await listEntries(await connect());

    expect(entries.map(({ name }) => name)).toEqual(['a.MOV', 'b.mp4', 'c.mp4']);
});

it('sets the status reauth when the permission is revoked', async () => {
    const accountId = await connect();
    app.platform.mediaLibrary.permission = 'denied';

    await expect(listEntries(accountId)).rejects.toMatchObject({ kind: 'mediaPermissionDenied' });

    expect(getAccount(app.stores, accountId)?.status).toBe('reauth');
});

it("streams from the media library's URI", async () => {
    const spec = await app.sources.callProvider(await connect(), (provider) =>
        provider.getStreamSpec('asset:c.mp4'),
    );

    expect(spec).toEqual({ url: 'media://asset:c.mp4', headers: {}, expiresAt: null });
});

it('adds one account for a double tap', async () => {
    await Promise.all([connect(), connect()]);

    expect(app.stores.accounts.size).toBe(1);
});

it('keeps its id when added again, so that its playlist items play again', async () => {
    const accountId = await connect();
    await app.accountRemoval.removeAccount(accountId, 'everywhere');
    app = await app.relaunch();

    expect(await connect()).toBe(accountId);
});

it.each([
    { modifiedAtMs: 1.7e15, durationMs: -1, sizeBytes: -1 },
    { modifiedAtMs: 1.7e18, durationMs: NaN, sizeBytes: Infinity },
])('reads the metadata %p, which cannot be synced, as unknown', async (metadata) => {
    jest.spyOn(app.platform.mediaLibrary, 'listVideos').mockResolvedValue([
        { id: 'asset:a', fileName: 'a.mp4', ...metadata },
    ]);

    expect(await listEntries(await connect(), 'all')).toMatchObject([
        { modifiedAt: null, durationMs: null, sizeBytes: null },
    ]);
});
