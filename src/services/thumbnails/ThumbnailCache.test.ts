import { FakeFileDirectory } from '@test/fakes/files';
import { createTestVideo } from '@test/fixtures/startTestApp';
import { ThumbnailCache } from './ThumbnailCache';

const [FIRST, SECOND, THIRD] = ['a.mp4', 'b.mp4', 'c.mp4'].map((name) => createTestVideo(name));

test('evicts the least recently read thumbnail past the size limit', async () => {
    const cache = new ThumbnailCache(new FakeFileDirectory('thumbnails'), 25);
    await cache.writeThumbnail(FIRST, new Uint8Array(10), null);
    await cache.writeThumbnail(SECOND, new Uint8Array(10), null);
    await cache.readThumbnail(FIRST.id);

    await cache.writeThumbnail(THIRD, new Uint8Array(10), null);

    expect(await cache.readThumbnail(SECOND.id)).toBeNull();
    expect(await cache.readThumbnail(FIRST.id)).not.toBeNull();
});

test('counts the files of an earlier launch towards the limit', async () => {
    const directory = new FakeFileDirectory('thumbnails');
    await new ThumbnailCache(directory, 15).writeThumbnail(FIRST, new Uint8Array(10), null);

    await new ThumbnailCache(directory, 15).writeThumbnail(SECOND, new Uint8Array(10), null);

    expect(directory.files.size).toBe(1);
});

test('misses when the system has purged the file', async () => {
    const directory = new FakeFileDirectory('thumbnails');
    const cache = new ThumbnailCache(directory);
    await cache.writeThumbnail(FIRST, new Uint8Array(10), null);

    directory.files.clear();

    expect(await cache.readThumbnail(FIRST.id)).toBeNull();
});
