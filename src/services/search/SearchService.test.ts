import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createTestVideo, FAKE_ACCOUNT_ID } from '@test/fixtures/startTestApp';
import type { LibraryItem } from '@/services/library/LibraryIndex';
import type { DirectoryListing } from '@/types/directory';
import { getUnsavedVideos, SearchService } from './SearchService';

function createListing(directoryNames: string[], fileKeys: string[]): DirectoryListing {
    return {
        accountId: FAKE_ACCOUNT_ID,
        breadcrumbs: directoryNames.map((name) => ({ name, directoryKey: name })),
        directoryKey: directoryNames.join('/'),
        fetchedAt: '2027-01-01T00:00:00.000Z',
        entries: fileKeys.map((fileKey) => ({
            name: fileKey,
            fileKey,
            isDirectory: false,
            sizeBytes: null,
            modifiedAt: null,
            durationMs: null,
        })),
    };
}

function createSearch(listings: DirectoryListing[], libraryItems: LibraryItem[] = []) {
    const platform = createFakePlatform();
    const directories = { getCachedListings: async () => listings };
    const library = { getItems: () => libraryItems };
    return { search: new SearchService({ platform, library, directories }), clock: platform.clock };
}

function createItem(name: string): LibraryItem {
    const video = createTestVideo(name);
    return { id: video.id, video, addedAt: '', nameSortKey: null, searchText: null };
}

it('loads the videos of every listing, and no subtitle file', async () => {
    const { search } = createSearch([
        createListing([], ['a.mp4', 'a.srt']),
        createListing(['Trips'], ['b.MKV']),
    ]);

    const videos = [...(await search.loadListedVideos()).values()];

    expect(videos.map(({ video }) => video.name)).toEqual(['a.mp4', 'b.MKV']);
});

it('lists a file once, at its deepest location', async () => {
    const { search } = createSearch([
        createListing(['Trips', 'Italy'], ['a.mp4']),
        createListing(['All'], ['a.mp4']),
    ]);

    const videos = [...(await search.loadListedVideos()).values()];

    expect(videos.map(({ location }) => location.breadcrumbs.at(-1)?.name)).toEqual(['Italy']);
});

it('leaves saved videos out of getUnsavedVideos', async () => {
    const { search } = createSearch([createListing([], ['a.mp4', 'b.mp4'])]);

    const videos = getUnsavedVideos(await search.loadListedVideos(), [createItem('a.mp4')]);

    expect(videos.map(({ video }) => video.name)).toEqual(['b.mp4']);
});

it('normalizes names ahead of a search in prepareLibrary', async () => {
    const item = createItem('Café.mp4');
    const { search, clock } = createSearch([], [item]);

    await Promise.all([search.prepareLibrary('name'), clock.advance(1)]);

    expect(item.searchText).toBe('cafe.mp4');
});

it('stops preparing when the signal aborts', async () => {
    const item = createItem('Café.mp4');
    const { search } = createSearch([], [item]);

    await search.prepareLibrary('name', AbortSignal.abort());

    expect(item.searchText).toBeNull();
});
