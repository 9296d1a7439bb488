import type { FileDirectory } from '@/platform/files';
import type { Video } from '@/types/video';

const MAX_THUMBNAIL_CACHE_BYTES = 100_000_000;
/** `<account id>.<video id>.<duration in ms, or 0>.jpg`. The names are the cache's only index. */
const FILE_NAME_PATTERN = /^([^.]+)\.([^.]+)\.(\d+)\.jpg$/;

export interface Thumbnail {
    uri: string;
    /** Learned while taking the frame. */
    durationMs: number | null;
}

interface CacheEntry {
    fileName: string;
    accountId: string;
    durationMs: number | null;
    sizeBytes: number;
}

/** Thumbnail files by video id. Past the size limit it evicts the least recently used. */
export class ThumbnailCache {
    /** In order of use, the oldest first. */
    private readonly entriesByVideoId = new Map<string, CacheEntry>();
    private totalSizeBytes = 0;
    private indexLoad: Promise<void> | null = null;

    constructor(
        private readonly directory: FileDirectory,
        private readonly maxSizeBytes = MAX_THUMBNAIL_CACHE_BYTES,
    ) {}

    async readThumbnail(videoId: string): Promise<Thumbnail | null> {
        await this.loadIndex();
        const entry = this.entriesByVideoId.get(videoId);
        if (!entry) return null;
        this.entriesByVideoId.delete(videoId);
        this.entriesByVideoId.set(videoId, entry);
        // The system can purge the directory at any time.
        if ((await this.directory.getSize(entry.fileName)) === null) return null;
        return { uri: await this.directory.getUri(entry.fileName), durationMs: entry.durationMs };
    }

    /** Returns null until the first `readThumbnail` has loaded the index. */
    getDurationMs(videoId: string): number | null {
        return this.entriesByVideoId.get(videoId)?.durationMs ?? null;
    }

    async writeThumbnail(
        video: Video,
        imageBytes: Uint8Array,
        durationMs: number | null,
    ): Promise<void> {
        await this.loadIndex();
        await this.removeEntry(video.id);
        const fileName = `${video.accountId}.${video.id}.${durationMs || 0}.jpg`;
        await this.directory.writeBytes(fileName, imageBytes);
        this.addEntry(fileName, imageBytes.length);
        for (const oldestVideoId of this.entriesByVideoId.keys()) {
            if (this.totalSizeBytes <= this.maxSizeBytes) break;
            await this.removeEntry(oldestVideoId);
        }
    }

    async removeAccountThumbnails(accountId: string): Promise<void> {
        await this.loadIndex();
        for (const [videoId, entry] of this.entriesByVideoId) {
            if (entry.accountId === accountId) await this.removeEntry(videoId);
        }
    }

    private loadIndex(): Promise<void> {
        this.indexLoad ??= this.directory.listFiles().then((files) => {
            for (const { name, sizeBytes } of files) this.addEntry(name, sizeBytes);
        });
        return this.indexLoad;
    }

    private addEntry(fileName: string, sizeBytes: number): void {
        const [, accountId, videoId, durationText] = FILE_NAME_PATTERN.exec(fileName) ?? [];
        if (!accountId || !videoId) return;
        const durationMs = Number(durationText) || null;
        this.entriesByVideoId.set(videoId, { fileName, accountId, durationMs, sizeBytes });
        this.totalSizeBytes += sizeBytes;
    }

    private async removeEntry(videoId: string): Promise<void> {
        const entry = this.entriesByVideoId.get(videoId);
        if (!entry) return;
        this.entriesByVideoId.delete(videoId);
        this.totalSizeBytes -= entry.sizeBytes;
        await this.directory.removeFile(entry.fileName);
    }
}
