import { FakeFileDirectory } from '@test/fakes/files';
import { createTestVideo } from '@test/fixtures/startTestApp';
import { createStores } from '@/stores/createStores';
import type { DownloadState } from '@/types/download';
import { reconcileDownloads } from './reconcileDownloads';

const video = createTestVideo('Summit.mp4');

function createDevice(state: DownloadState, sizesByFileName: Record<string, number>) {
    const stores = createStores({ isConnected: true, isCellular: false, networkId: 'wifi' });
    stores.downloads.put({ id: video.id, video, state, bytesDone: 2, bytesTotal: 10 });
    const directory = new FakeFileDirectory('downloads');
    for (const [name, sizeBytes] of Object.entries(sizesByFileName)) {
        directory.files.set(name, new Uint8Array(sizeBytes));
    }
    return { stores, directory };
}

test.each<[DownloadState, string, number, object]>([
    ['running', 'part', 6, { state: 'queued', bytesDone: 6 }],
    ['running', 'part', 10, { state: 'queued', bytesDone: 10 }],
    ['running', 'mp4', 10, { state: 'done', bytesDone: 10 }],
    ['paused', 'en.srt', 1, { state: 'paused', bytesDone: 0 }],
    ['done', 'mp4', 9, { state: 'failed', failure: 'fileMissing' }],
    ['done', 'en.srt', 1, { state: 'failed', failure: 'fileMissing' }],
])('a %s record with a .%s file of %d bytes becomes %j', async (state, suffix, size, expected) => {
    const { stores, directory } = createDevice(state, { [`${video.id}.${suffix}`]: size });

    await reconcileDownloads(stores, directory);

    expect(stores.downloads.get(video.id)).toMatchObject(expected);
});

test('deletes only the files that belong to no record', async () => {
    const ownedFiles = { [`${video.id}.mp4`]: 10, [`${video.id}.en.srt`]: 1 };
    const { stores, directory } = createDevice('done', { ...ownedFiles, 'abc.mp4': 10 });

    await reconcileDownloads(stores, directory);

    expect([...directory.files.keys()]).toEqual(Object.keys(ownedFiles));
});

test('keeps files without a record while a row is quarantined', async () => {
    const { stores, directory } = createDevice('queued', { 'abc.mp4': 10 });
    stores.storageStatus.setState({ quarantinedRowCount: 1 });

    await reconcileDownloads(stores, directory);

    expect([...directory.files.keys()]).toEqual(['abc.mp4']);
});

test('succeeds when an orphaned file cannot be deleted', async () => {
    const { stores, directory } = createDevice('queued', { 'abc.mp4': 10 });
    directory.removeFile = () => Promise.reject(new Error('Unable to delete'));

    await expect(reconcileDownloads(stores, directory)).resolves.toBeUndefined();
});
