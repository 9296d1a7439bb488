import { noop, sumBy, uniqBy } from 'es-toolkit';
import { createDownloadActivity } from '@/stores/downloadActivityStore';
import { getAccount, isDownloaded } from '@/stores/selectors';
import type { Download } from '@/types/download';
import type { VideoFile } from '@/types/video';
import { isActive } from '@/utils/downloads';
import { toVideo } from '@/utils/videos';
import type { DownloadDependencies } from './DownloadContext';
import { getVideoFileName, removeDownloadFiles } from './downloadFiles';
import { DownloadScheduler } from './DownloadScheduler';
import { reconcileDownloads } from './reconcileDownloads';
import { SpaceBudget } from './SpaceBudget';

/** The user's actions on downloads. `DownloadScheduler` decides what runs. */
export class DownloadService {
    readonly activity = createDownloadActivity();
    private readonly scheduler: DownloadScheduler;

    constructor(private readonly dependencies: DownloadDependencies) {
        this.scheduler = new DownloadScheduler({
            ...dependencies,
            activity: this.activity,
            spaceBudget: new SpaceBudget(dependencies.platform.files),
        });
    }

    async start(): Promise<void> {
        const { stores, platform } = this.dependencies;
        // An unreadable directory must not prevent the launch. Each download reports its own failure.
        await reconcileDownloads(stores, platform.files.downloads).catch(noop);
        this.scheduler.start();
    }

    stop(): void {
        this.scheduler.stop();
    }

    /** False for a video of the local source, which is on a phone already, or of a removed one. */
    canDownload({ accountId }: VideoFile): boolean {
        const account = getAccount(this.dependencies.stores, accountId);
        return account !== null && account.provider !== 'local';
    }

    /** Whether `enqueueVideos` would add or continue the video's download. */
    needsEnqueue(file: VideoFile): boolean {
        if (!this.canDownload(file)) return false;
        const state = this.dependencies.stores.downloads.get(toVideo(file).id)?.state;
        return state === undefined || state === 'paused' || state === 'failed';
    }

    /** Returns the number of videos that were not queued or downloaded yet. */
    enqueueVideos(files: readonly VideoFile[]): number {
        const { downloads } = this.dependencies.stores;
        const videos = uniqBy(
            files.filter((file) => this.needsEnqueue(file)).map(toVideo),
            ({ id }) => id,
        );
        const lastSequenceNumber = downloads
            .getAll()
            .reduce((maximum, { sequenceNumber = 0 }) => Math.max(maximum, sequenceNumber), 0);
        this.queueDownloads(
            videos.map(
                (video, index) =>
                    downloads.get(video.id) ?? {
                        id: video.id,
                        video,
                        state: 'queued',
                        bytesDone: 0,
                        bytesTotal: video.sizeBytes,
                        sequenceNumber: lastSequenceNumber + index + 1,
                    },
            ),
        );
        return videos.length;
    }

    pauseDownloads(videoIds: readonly string[]): void {
        this.dependencies.stores.downloads.putMany(
            this.getDownloads(videoIds)
                .filter(isActive)
                .map((download) => ({ ...download, state: 'paused' })),
        );
        this.scheduler.scheduleDownloads();
    }

    /** Continues paused and failed downloads, and those that wait for their source. */
    resumeDownloads(videoIds: readonly string[]): void {
        this.queueDownloads(this.getDownloads(videoIds));
    }

    /** Cancels each download, and deletes its record and its files. */
    async removeDownloads(videoIds: readonly string[]): Promise<void> {
        const { stores, platform, writeQueue } = this.dependencies;
        const removedIds = new Set(videoIds);
        stores.downloads.removeMany(videoIds);
        // The files go first, because a full disk can refuse the write of the records.
        await this.scheduler.runWithLock(removedIds, () =>
            removeDownloadFiles(platform.files.downloads, removedIds),
        );
        await writeQueue.flush();
    }

    /** Returns null unless the video's download is complete. */
    async getLocalUri(videoId: string): Promise<string | null> {
        const { stores, platform } = this.dependencies;
        const download = stores.downloads.get(videoId);
        if (!download || !isDownloaded(stores, videoId)) return null;
        const fileName = getVideoFileName(download.video);
        if ((await platform.files.downloads.getSize(fileName)) !== null) {
            return platform.files.downloads.getUri(fileName);
        }
        stores.downloads.update(videoId, { state: 'failed', failure: 'fileMissing', bytesDone: 0 });
        return null;
    }

    getStoredBytes({ id, state, bytesDone }: Download): number {
        return (state === 'running' && this.activity.progress.get(id)?.bytesDone) || bytesDone;
    }

    async getStorageUsage(): Promise<{ usedBytes: number; freeBytes: number }> {
        const { stores, platform } = this.dependencies;
        const freeBytes = await platform.files.getFreeBytes();
        const downloads = stores.downloads.getAll();
        return { usedBytes: sumBy(downloads, (item) => this.getStoredBytes(item)), freeBytes };
    }

    private getDownloads(videoIds: readonly string[]): Download[] {
        return videoIds.flatMap((id) => this.dependencies.stores.downloads.get(id) ?? []);
    }

    private queueDownloads(downloads: readonly Download[]): void {
        this.dependencies.stores.downloads.putMany(
            downloads
                .filter(({ state }) => state !== 'done' && state !== 'running')
                .map((download) => ({
                    ...download,
                    state: 'queued',
                    failure: undefined,
                    needsSidecars: true,
                })),
        );
        this.scheduler.retryAccounts(new Set(downloads.map(({ video }) => video.accountId)));
    }
}
