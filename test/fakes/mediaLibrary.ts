import type { MediaLibrary, MediaPermission, MediaQuery } from '@/platform/mediaLibrary';

/** An in-memory media library. A video's id is `asset:<path>`, and its album is its directory. */
export class FakeMediaLibrary implements MediaLibrary {
    permission: MediaPermission = 'granted';
    /** `Album/name.mp4`, or `name.mp4` for a video in no album. */
    paths: string[] = [];
    /** The paths that `selectMoreVideos` adds. */
    unselectedPaths: string[] = [];
    private readonly listeners = new Set<() => void>();

    async getPermission() {
        return this.permission;
    }

    async requestPermission() {
        return this.permission;
    }

    async selectMoreVideos() {
        this.paths.push(...this.unselectedPaths.splice(0));
        for (const listener of this.listeners) listener();
    }

    async listAlbums() {
        if (this.permission !== 'granted') throw new Error('Albums require full access');
        const titles = new Set(this.paths.flatMap((path) => path.split('/').slice(0, -1)));
        return [...titles].map((title) => ({ id: title, title }));
    }

    async listVideos({ albumId, offset, limit }: MediaQuery) {
        return this.paths
            .filter((path) => albumId === null || path.startsWith(`${albumId}/`))
            .slice(offset, offset + limit)
            .map((path) => ({
                id: `asset:${path}`,
                fileName: path.slice(path.lastIndexOf('/') + 1),
                sizeBytes: null,
                durationMs: 60_000,
                modifiedAtMs: Date.parse('2026-08-14T10:00:00.000Z'),
            }));
    }

    getVideoUri(videoId: string) {
        return `media://${videoId}`;
    }

    subscribe(listener: () => void) {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }
}

export function createFakeMediaLibrary(): FakeMediaLibrary {
    return new FakeMediaLibrary();
}
