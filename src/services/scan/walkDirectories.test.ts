import { flushPromises } from '@test/fakes/FakeClock';
import { getDirectoryKey } from '@/services/directories/directoryEntries';
import type { DirectoryEntry } from '@/types/source';
import { walkDirectories } from './walkDirectories';

function createEntry(fileKey: string, name = fileKey): DirectoryEntry {
    const isDirectory = !name.endsWith('.mp4');
    return { name, fileKey, isDirectory, sizeBytes: null, modifiedAt: null, durationMs: null };
}

function createChildren(parentKey: string, ...names: string[]) {
    return names.map((name) => createEntry(`${parentKey}/${name}`, name));
}

async function runWalk(listEntries: (key: string) => DirectoryEntry[] | Promise<DirectoryEntry[]>) {
    const result = { fileKeys: [] as string[], skippedCount: 0 };
    await walkDirectories(
        { accountId: 'account', breadcrumbs: [] },
        {
            listEntries: async (location) => listEntries(getDirectoryKey(location)),
            onDirectory: (entries) =>
                result.fileKeys.push(
                    ...entries.filter((entry) => !entry.isDirectory).map(({ fileKey }) => fileKey),
                ),
            onSkippedDirectory: () => (result.skippedCount += 1),
        },
    );
    return result;
}

it('visits a directory once when a shortcut leads back to it', async () => {
    const childKeys: Record<string, string[]> = { '': ['a'], a: ['b', 'a.mp4'], b: ['a', 'b.mp4'] };

    const { fileKeys } = await runWalk((key) => childKeys[key]!.map((child) => createEntry(child)));

    expect(fileKeys).toEqual(['a.mp4', 'b.mp4']);
});

it('finds each video once when symbolic links lead to an ancestor', async () => {
    const result = await runWalk((key) =>
        key.endsWith('/Trips')
            ? createChildren(key, 'up', 'trip.mp4')
            : createChildren(key, 'self', 'Trips', 'top.mp4'),
    );

    expect(result).toEqual({ fileKeys: ['/top.mp4', '/Trips/trip.mp4'], skippedCount: 0 });
});

it('enters a real directory that has the same names as its parent', async () => {
    const { fileKeys } = await runWalk((key) =>
        key === '/copy/copy' ? createChildren(key, 'a.mp4') : createChildren(key, 'copy', 'a.mp4'),
    );

    expect(fileKeys).toEqual(['/a.mp4', '/copy/a.mp4', '/copy/copy/a.mp4']);
});

it('skips the rest of an endless chain of distinct directories', async () => {
    const { skippedCount } = await runWalk((key) => createChildren(key, `level ${key.length}`));

    expect(skippedCount).toBe(1);
});

it('does not enter a virtual directory', async () => {
    const { fileKeys } = await runWalk((key) =>
        key === ''
            ? [{ ...createEntry('shared'), virtualDirectory: 'sharedWithMe' }]
            : [createEntry('shared.mp4')],
    );

    expect(fileKeys).toEqual([]);
});

it('keeps 8 requests in flight', async () => {
    const names = Array.from({ length: 30 }, (_, index) => `directory ${index}`);
    const requestCounts = { active: 0, peak: 0 };

    await runWalk(async (key) => {
        requestCounts.peak = Math.max(requestCounts.peak, (requestCounts.active += 1));
        await flushPromises();
        requestCounts.active -= 1;
        return key === '' ? createChildren(key, ...names) : [];
    });

    expect(requestCounts.peak).toBe(8);
});
