import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createTestVideo, startTestApp } from '@test/fixtures/startTestApp';

function savePlaylists(app, count) {
    const data = { name: 'Trips', createdAt: '2027-01-01T00:00:00.000Z' };
    app.editor.saveRecords(
        app.stores.playlists,
        Array.from({ length: count }, (_, index) => ({ id: `playlist-${index}`, data })),
    );
}

test('restores records that span several rows, in order', async () => {
    const app = await startTestApp();
    savePlaylists(app, 620);

    const relaunched = await app.relaunch();

    expect(relaunched.stores.playlists.getAll()).toEqual(app.stores.playlists.getAll());
    expect(relaunched.stores.playlists.size).toBe(620);
});

test('restores device settings', async () => {
    const app = await startTestApp();
    app.settings.updateDeviceSettings({ appearance: 'dark' });

    const relaunched = await app.relaunch();

    expect(relaunched.stores.deviceSettings.getState().appearance).toBe('dark');
});

test('does not restore a removed record', async () => {
    const app = await startTestApp();
    savePlaylists(app, 2);
    await app.writeQueue.flush();
    app.stores.playlists.removeMany(['playlist-0']);

    const relaunched = await app.relaunch();

    expect(relaunched.stores.playlists.getAll().map(({ id }) => id)).toEqual(['playlist-1']);
});

test('writes one row when one of many records changes', async () => {
    const app = await startTestApp();
    const addedAt = '2027-01-01T00:00:00.000Z';
    const videos = Array.from({ length: 1000 }, (_, index) => createTestVideo(`${index}.mp4`));
    const edits = videos.map((video) => ({ id: video.id, data: { video, addedAt } }));
    app.editor.saveRecords(app.stores.libraryEntries, edits);
    await app.writeQueue.flush();
    const writtenKeys = [];
    app.platform.keyValueStore.beforeWrite = (key) => writtenKeys.push(key);

    app.editor.deleteRecords(app.stores.libraryEntries, [videos[250].id]);
    await app.writeQueue.flush();

    expect(writtenKeys).toEqual(['records/libraryEntries/2']);
});

describe.each(['[{"id":"playlist-0"', 'null', '[null]', '{}', ''])('with the row %j', (text) => {
    async function startWithUnreadableRow() {
        const app = await startTestApp();
        savePlaylists(app, 60);
        await app.writeQueue.flush();
        app.platform.keyValueStore.rows.set('records/playlists/0', text);
        return app.relaunch();
    }

    test('loads the other rows', async () => {
        expect((await startWithUnreadableRow()).stores.playlists.size).toBe(10);
    });

    test('keeps the text in quarantine after its key is reused', async () => {
        const app = await startWithUnreadableRow();
        savePlaylists(app, 1);
        await app.writeQueue.flush();

        const key = `quarantine/${app.platform.clock.now()}/records/playlists/0`;
        expect(app.platform.keyValueStore.rows.get(key)).toBe(text);
    });

    test('still reports the row at a later launch', async () => {
        const app = await (await startWithUnreadableRow()).relaunch();

        expect(app.stores.storageStatus.getState().quarantinedRowCount).toBe(1);
    });
});

describe('when a write fails', () => {
    async function startWithFailedWrite() {
        const app = await startTestApp();
        app.platform.keyValueStore.beforeWrite = () => {
            throw new Error('Disk is full');
        };
        savePlaylists(app, 1);
        await expect(app.writeQueue.flush()).rejects.toThrow('Disk is full');
        return app;
    }

    test('reports the failure', async () => {
        const app = await startWithFailedWrite();

        expect(app.stores.storageStatus.getState().isWriteFailing).toBe(true);
    });

    test('retries until the row is stored', async () => {
        const app = await startWithFailedWrite();
        await app.platform.clock.advance(10_000);
        app.platform.keyValueStore.beforeWrite = () => undefined;

        await app.platform.clock.advance(3000);

        expect(app.platform.keyValueStore.rows.get('records/playlists/0')).toContain('Trips');
        expect(app.stores.storageStatus.getState().isWriteFailing).toBe(false);
    });
});

test('refuses storage from a newer release without changing it', async () => {
    const platform = createFakePlatform();
    platform.keyValueStore.rows.set('formatVersion', '2');

    await expect(startTestApp({ platform })).rejects.toThrow('storedVersion=2');
    expect([...platform.keyValueStore.rows]).toEqual([['formatVersion', '2']]);
});
