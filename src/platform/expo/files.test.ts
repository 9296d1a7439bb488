import { Directory, Paths } from 'expo-file-system';
import { createExpoFileSystem } from './files';

// jest-expo backs the package's classes with the in-memory native module that the package ships.
const { downloads, thumbnails, getFreeBytes } = createExpoFileSystem();

afterEach(async () => {
    for (const directory of [downloads, thumbnails]) {
        for (const { name } of await directory.listFiles()) await directory.removeFile(name);
    }
});

test('appendBytes creates the file and extends it', async () => {
    await downloads.appendBytes('a.part', Uint8Array.of(1, 2));
    await downloads.appendBytes('a.part', Uint8Array.of(3));

    expect([...(await downloads.readBytes('a.part'))]).toEqual([1, 2, 3]);
});

test('writeBytes replaces the content', async () => {
    await downloads.writeBytes('a.srt', Uint8Array.of(1, 2));
    await downloads.writeBytes('a.srt', Uint8Array.of(3));

    expect([...(await downloads.readBytes('a.srt'))]).toEqual([3]);
});

test('getSize distinguishes a missing file from an empty one', async () => {
    await downloads.writeBytes('empty.part', Uint8Array.of());

    expect(await downloads.getSize('empty.part')).toBe(0);
    expect(await downloads.getSize('missing.part')).toBeNull();
});

test('renameFile replaces the destination', async () => {
    await downloads.writeBytes('a.mp4', Uint8Array.of(1));
    await downloads.writeBytes('a.part', Uint8Array.of(2, 3));

    await downloads.renameFile('a.part', 'a.mp4');

    expect(await downloads.listFiles()).toEqual([{ name: 'a.mp4', sizeBytes: 2 }]);
});

test('removeFile accepts a missing file', async () => {
    await expect(downloads.removeFile('missing.mp4')).resolves.toBeUndefined();
});

test('a write recreates a directory that the system purged', async () => {
    await thumbnails.writeBytes('a.jpg', Uint8Array.of(1));
    new Directory(Paths.cache, 'thumbnails').delete();

    await thumbnails.writeBytes('b.jpg', Uint8Array.of(2));

    expect(await thumbnails.listFiles()).toEqual([{ name: 'b.jpg', sizeBytes: 1 }]);
});

test('downloads are in the documents directory and thumbnails in the cache', async () => {
    expect(await downloads.getUri('a.mp4')).toBe('file:///mock/document/downloads/a.mp4');
    expect(await thumbnails.getUri('a.jpg')).toBe('file:///mock/cache/thumbnails/a.jpg');
});

test('getFreeBytes returns the available disk space', async () => {
    expect(await getFreeBytes()).toBe(500_000_000);
});
