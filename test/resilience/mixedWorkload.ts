import fc from 'fast-check';
import type { FakeSource } from '@test/fakes/FakeSource';
import { createTestVideo, FAKE_ACCOUNT_ID, type TestApp } from '@test/fixtures/startTestApp';
import type { Video } from '@/types/video';

export const ACCOUNT_IDS = [FAKE_ACCOUNT_ID, '5d2e9c41-3f0c-5c1e-8a77-0b9d6a52f6b3'] as const;
/** More than one storage page of downloads, positions and playlist items. */
const VIDEO_COUNT = 60;

export interface WorkloadAction {
    name: string;
    perform(app: TestApp): unknown;
}

function getVideo(index: number): Video {
    const videoIndex = index % VIDEO_COUNT;
    return createTestVideo(`Trips/${videoIndex}.mp4`, {
        accountId: ACCOUNT_IDS[videoIndex % 2],
        modifiedAt: '2026-08-14T10:00:00.000Z',
    });
}

function getVideos(startIndex: number, count: number): Video[] {
    return Array.from({ length: count }, (_, index) => getVideo(startIndex + index));
}

export function addWorkloadFiles(source: FakeSource): void {
    source.addFiles(...getVideos(0, VIDEO_COUNT).map(({ fileKey }) => fileKey));
}

function pickItem<Item>(items: readonly Item[], seed: number): Item | undefined {
    return items[seed % items.length];
}

function pickPlaylistId(app: TestApp, seed: number): string {
    return pickItem(app.playlists.getPlaylists(), seed)?.id ?? '';
}

function pickPlaylistItem(app: TestApp, seed: number) {
    return pickItem(app.playlists.getItems(pickPlaylistId(app, seed)), seed);
}

async function watchVideo(app: TestApp, seed: number): Promise<void> {
    app.playback.playVideos([getVideo(seed)], { title: 'Trips' });
    await app.platform.clock.advance(0);
    const engine = app.platform.videoPlayback.engines.at(-1);
    engine?.emit({ type: 'ready', durationMs: 600_000 });
    engine?.emitPosition(60_000 + seed);
    app.playback.closeQueue();
}

const ACTIONS: Record<string, (app: TestApp, seed: number) => unknown> = {
    addToLibrary: (app, seed) => app.library.addVideos(getVideos(seed, 12)),
    removeFromLibrary: (app, seed) =>
        app.library.removeVideos(getVideos(seed, 6).map(({ id }) => id)),
    createPlaylist: (app, seed) => app.playlists.createPlaylist(`Playlist ${seed}`),
    renamePlaylist: (app, seed) =>
        app.playlists.renamePlaylist(pickPlaylistId(app, seed), `${seed}`),
    addToPlaylist: (app, seed) =>
        app.playlists.addVideos(pickPlaylistId(app, seed), getVideos(seed, 30)),
    movePlaylistItem(app, seed) {
        const item = pickPlaylistItem(app, seed);
        if (item) app.playlists.moveItem(item, 0);
    },
    removePlaylistItem(app, seed) {
        const item = pickPlaylistItem(app, seed);
        if (item) app.playlists.removeItems([item]);
    },
    download: (app, seed) => app.downloads.enqueueVideos(getVideos(seed, 4)),
    deleteDownload(app, seed) {
        const download = pickItem(app.stores.downloads.getAll(), seed);
        return download && app.downloads.removeDownloads([download.id]);
    },
    watchVideo,
    renameAccount: (app, seed) => app.sources.renameAccount(FAKE_ACCOUNT_ID, `NAS ${seed}`),
    changePreference: (app, seed) => app.settings.updatePreferences({ autoNext: seed % 2 === 0 }),
};

/** Connects two accounts, mixes every kind of edit in a seeded order, then removes the accounts. */
export function createMixedWorkload(seed: number): WorkloadAction[] {
    const names = Object.keys(ACTIONS).flatMap((name) => Array<string>(4).fill(name));
    const [shuffledNames = []] = fc.sample(
        fc.shuffledSubarray(names, { minLength: names.length }),
        {
            seed,
            numRuns: 1,
        },
    );
    const [firstAccountId, secondAccountId] = ACCOUNT_IDS;
    return [
        { name: 'connect', perform: (app) => app.addFakeAccount(firstAccountId) },
        { name: 'connect', perform: (app) => app.addFakeAccount(secondAccountId) },
        { name: 'createPlaylist', perform: (app) => app.playlists.createPlaylist('Trips') },
        ...shuffledNames.map((name, index) => ({
            name,
            perform: (app: TestApp) => ACTIONS[name]?.(app, seed + index * 7),
        })),
        {
            name: 'deletePlaylist',
            perform: (app) => app.playlists.deletePlaylist(pickPlaylistId(app, seed)),
        },
        {
            name: 'removeAccount',
            perform: (app) => app.accountRemoval.removeAccount(firstAccountId, 'everywhere'),
        },
        {
            name: 'removeAccount',
            perform: (app) => app.accountRemoval.removeAccount(secondAccountId, 'device'),
        },
    ];
}
