import { flushPromises } from '@test/fakes/FakeClock';
import {
    createTestVideo,
    FAKE_ACCOUNT_ID,
    startTestApp,
    type TestApp,
} from '@test/fixtures/startTestApp';
import { connectLocalSource } from '@/services/sources/local/connectLocalSource';
import { SourceError, type SourceErrorKind } from '@/services/sources/SourceError';
import type { SourceProvider } from '@/services/sources/SourceProvider';

const ROOT = { accountId: FAKE_ACCOUNT_ID, breadcrumbs: [] };
const TRIPS = { ...ROOT, breadcrumbs: [{ directoryKey: 'Trips', name: 'Trips' }] };

const getScan = () => app.scans.store.getState().scan!;
const getMissingNames = () => getScan().missingVideos.map(({ name }) => name);

function getLibraryKeys(accountId = FAKE_ACCOUNT_ID) {
    return app.library
        .getAccountVideos(accountId)
        .map(({ fileKey }) => fileKey)
        .sort();
}

/** Runs `interceptor` before each listing of `directoryKey`. */
function interceptListing(directoryKey: string, interceptor: (signal?: AbortSignal) => unknown) {
    const listDirectory = app.source.listDirectory.bind(app.source);
    app.source.listDirectory = async (key, options) => {
        if (key === directoryKey) await interceptor(options.signal);
        return listDirectory(key, options);
    };
}

function failListing(directoryKey: string, kind: SourceErrorKind) {
    interceptListing(directoryKey, () => Promise.reject(new SourceError(kind, kind)));
}

function stallListing(directoryKey: string) {
    interceptListing(
        directoryKey,
        (signal) =>
            new Promise((_resolve, reject) =>
                signal?.addEventListener('abort', () => reject(new SourceError('cancelled', ''))),
            ),
    );
}

let app: TestApp;

beforeEach(async () => {
    app = await startTestApp();
    await app.addFakeAccount();
    app.source.addFiles('top.mp4', 'Trips/a.mp4', 'Trips/a.srt', 'Trips/Italy/b.MKV');
});

it('adds the videos at every depth of the directory', async () => {
    await app.scans.startScan(TRIPS, 'library');

    expect(getLibraryKeys()).toEqual(['Trips/Italy/b.MKV', 'Trips/a.mp4']);
    expect(getScan()).toMatchObject({ phase: 'completed', videoCount: 2, directoryCount: 2 });
});

it('counts only new videos as added', async () => {
    app.library.addVideos([createTestVideo('Trips/a.mp4')]);

    await app.scans.startScan(TRIPS, 'library');

    expect(getScan()).toMatchObject({ videoCount: 2, addedCount: 1 });
});

it('collects the files of a download without adding them to the library', async () => {
    await app.scans.startScan(TRIPS, 'download');

    expect(getScan().files.map(({ name }) => name)).toEqual(['a.mp4', 'b.MKV']);
    expect(getLibraryKeys()).toEqual([]);
});

it('omits the videos that are in Downloads already', async () => {
    app.downloads.enqueueVideos([createTestVideo('Trips/a.mp4')]);

    await app.scans.startScan(TRIPS, 'download');

    expect(getScan().files.map(({ name }) => name)).toEqual(['b.MKV']);
});

it('uses listDescendants in place of a walk', async () => {
    (app.source as SourceProvider).listDescendants = (_key, options) =>
        app.source.listDirectory('Trips/Italy', options);

    await app.scans.startScan(TRIPS, 'library');

    expect(app.source.calls).toEqual(['listDirectory:Trips/Italy']);
    expect(getLibraryKeys()).toEqual(['Trips/Italy/b.MKV']);
});

it('publishes counts while a directory is still loading', async () => {
    stallListing('Trips/Italy');

    void app.scans.startScan(ROOT, 'library');
    await flushPromises();

    expect(getScan()).toMatchObject({ phase: 'listing', videoCount: 2, directoryCount: 2 });
});

it('keeps the videos found before a cancellation', async () => {
    stallListing('Trips/Italy');
    const completion = app.scans.startScan(ROOT, 'library');
    await flushPromises();

    app.scans.cancelScan();
    await completion;

    expect(getScan()).toMatchObject({ phase: 'cancelled', addedCount: 2 });
    expect(getLibraryKeys()).toEqual(['Trips/a.mp4', 'top.mp4']);
});

it('ignores a second scan while one runs', async () => {
    await Promise.all([
        app.scans.startScan(TRIPS, 'library'),
        app.scans.startScan(ROOT, 'library'),
    ]);

    expect(getLibraryKeys()).not.toContain('top.mp4');
});

it('skips a directory that cannot be listed', async () => {
    failListing('Trips/Italy', 'fileUnavailable');

    await app.scans.startScan(ROOT, 'library');

    expect(getScan()).toMatchObject({ phase: 'completed', skippedDirectoryCount: 1 });
});

it('fails when the source refuses the credentials', async () => {
    failListing('Trips/Italy', 'unauthorized');

    await app.scans.startScan(ROOT, 'library');

    expect(getScan()).toMatchObject({ phase: 'failed', error: { kind: 'unauthorized' } });
});

it('leaves the status unchanged until the source has answered', async () => {
    app.stores.connections.update(FAKE_ACCOUNT_ID, { status: 'reauth' });
    stallListing('');

    void app.scans.startScan(ROOT, 'library');
    await flushPromises();

    expect(app.stores.connections.get(FAKE_ACCOUNT_ID)?.status).toBe('reauth');
});

it('waits for Retry-After and continues', async () => {
    const rejectOnce = jest.fn().mockRejectedValueOnce(new SourceError('rateLimited', '', 5000));
    interceptListing('Trips/Italy', rejectOnce);
    void app.scans.startScan(TRIPS, 'library');

    await app.platform.clock.advance(4999);
    expect(getScan().phase).toBe('listing');
    await app.platform.clock.advance(1);

    expect(getScan()).toMatchObject({ phase: 'completed', videoCount: 2 });
});

it('stops when the source may get no more background requests', async () => {
    interceptListing('Trips', () =>
        jest.spyOn(app.sources, 'canRequestInBackground').mockReturnValue(false),
    );

    await app.scans.startScan(TRIPS, 'library');

    expect(getScan().phase).toBe('cancelled');
    expect(app.source.calls).toEqual(['listDirectory:Trips']);
});

describe('missing files', () => {
    beforeEach(() => {
        const keys = ['Trips/gone.mp4', 'Trips/Deleted/old.mp4', 'Trips 2/other.mp4'];
        app.library.addVideos(keys.map((key) => createTestVideo(key)));
    });

    it('offers those below the scanned directory, and removes none', async () => {
        await app.scans.startScan(TRIPS, 'library');

        expect(getMissingNames()).toEqual(['gone.mp4', 'old.mp4']);
        expect(getLibraryKeys()).toHaveLength(5);
    });

    it('removes them on request', async () => {
        await app.scans.startScan(ROOT, 'library');

        app.scans.removeMissingVideos();

        expect(getLibraryKeys()).toEqual(['Trips/Italy/b.MKV', 'Trips/a.mp4', 'top.mp4']);
    });

    it('does not offer an unlisted file that the source still serves', async () => {
        interceptListing('Trips/Italy', () => app.source.addFiles('Trips/gone.mp4'));

        await app.scans.startScan(TRIPS, 'library');

        expect(getMissingNames()).toEqual(['old.mp4']);
    });

    it.each(['fileUnavailable', 'timeout', 'cancelled'] as const)(
        'offers none after a directory failed with %s',
        async (kind) => {
            failListing('Trips/Italy', kind);

            await app.scans.startScan(TRIPS, 'library');

            expect(getMissingNames()).toEqual([]);
        },
    );

    it.each([
        ['granted', ['b.mp4']],
        ['limited', []],
    ] as const)('with local permission %s offers %j', async (permission, expectedNames) => {
        const { mediaLibrary } = app.platform;
        mediaLibrary.paths = ['Camera/a.mp4', 'b.mp4'];
        const location = { accountId: (await connectLocalSource(app, 'Phone'))!, breadcrumbs: [] };
        await app.scans.startScan(location, 'library');
        mediaLibrary.paths.pop();
        mediaLibrary.permission = permission;

        await app.scans.startScan(location, 'library');

        expect(getMissingNames()).toEqual(expectedNames);
    });
});
