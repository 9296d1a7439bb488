import { getPreferences, getSourceAvailability } from '@/stores/selectors';
import type { Download, DownloadFailure, WaitReason } from '@/types/download';
import { compareQueueOrder, isActive } from '@/utils/downloads';
import { AccountBackoff } from './AccountBackoff';
import type { DownloadContext } from './DownloadContext';
import { runDownload } from './runDownload';

const MAX_CONCURRENT_DOWNLOADS = 2;

interface Job {
    controller: AbortController;
    completion: Promise<void>;
}

/** Decides which downloads run, from their states, the network and the state of their accounts. */
export class DownloadScheduler {
    private readonly jobsByVideoId = new Map<string, Job>();
    private readonly videoIdLocks = new Set<ReadonlySet<string>>();
    /** The videos whose sidecars failed to save on the current network. */
    private readonly failedSidecarVideoIds = new Set<string>();
    private readonly backoff: AccountBackoff;
    private unsubscribers: (() => void)[] = [];
    private isStarted = false;
    /** When the app last returned to the foreground, or Infinity while in the background. */
    private foregroundSince = -Infinity;

    constructor(private readonly context: DownloadContext) {
        this.backoff = new AccountBackoff(context.platform.clock, this.scheduleDownloads);
    }

    start(): void {
        const { stores, platform } = this.context;
        this.isStarted = true;
        this.unsubscribers = [
            stores.accounts.subscribe(this.scheduleDownloads),
            stores.connections.subscribe(this.scheduleDownloads),
            stores.preferences.subscribe(this.scheduleDownloads),
            stores.network.subscribe(() => {
                // A connection on the previous network would only stall.
                this.abortJobs();
                this.failedSidecarVideoIds.clear();
                this.backoff.resetAllAccounts();
                this.scheduleDownloads();
            }),
            platform.lifecycle.subscribe((isForeground) => {
                this.foregroundSince = isForeground ? platform.clock.now() : Infinity;
                if (isForeground) this.backoff.resetAllAccounts();
                this.scheduleDownloads();
            }),
        ];
        this.scheduleDownloads();
    }

    stop(): void {
        this.isStarted = false;
        for (const unsubscribe of this.unsubscribers) unsubscribe();
        this.backoff.resetAllAccounts();
        this.abortJobs();
    }

    /** Applies a user's request: the accounts get an attempt now, on the current network. */
    retryAccounts(accountIds: ReadonlySet<string>): void {
        this.failedSidecarVideoIds.clear();
        for (const accountId of accountIds) {
            this.backoff.resetAccount(accountId);
            this.context.sources.trustCurrentNetwork(accountId);
        }
        this.scheduleDownloads();
    }

    /** Ends the videos' jobs, and starts none for them until `operation` has settled. */
    async runWithLock(
        videoIds: ReadonlySet<string>,
        operation: () => Promise<void>,
    ): Promise<void> {
        this.videoIdLocks.add(videoIds);
        try {
            const jobs = Array.from(videoIds).flatMap((id) => this.jobsByVideoId.get(id) ?? []);
            for (const job of jobs) job.controller.abort();
            await Promise.all(jobs.map((job) => job.completion));
            await operation();
        } finally {
            this.videoIdLocks.delete(videoIds);
            this.scheduleDownloads();
        }
    }

    /** Aborts the jobs that may no longer run, then fills the free slots in queue order. */
    readonly scheduleDownloads = (): void => {
        if (!this.isStarted) return;
        const { stores, activity } = this.context;
        const activeDownloads = stores.downloads
            .getAll()
            .filter((download) => isActive(download) || this.shouldSaveSidecars(download));
        this.publishAccountWaits(activeDownloads);
        for (const [videoId, job] of this.jobsByVideoId) {
            const download = stores.downloads.get(videoId);
            const isBlocked = !download || this.getBlockingReason(download.video.accountId);
            if (isBlocked || download.state === 'paused') job.controller.abort();
        }
        activeDownloads
            .filter(
                ({ id, video }) => !activity.accountWaits.get(video.accountId) && this.isIdle(id),
            )
            .sort(compareQueueOrder)
            .slice(0, MAX_CONCURRENT_DOWNLOADS - this.jobsByVideoId.size)
            .forEach((download) => this.startJob(download));
    };

    private shouldSaveSidecars({ id, state, needsSidecars = false }: Download): boolean {
        return state === 'done' && needsSidecars && !this.failedSidecarVideoIds.has(id);
    }

    private isIdle(videoId: string): boolean {
        for (const videoIds of this.videoIdLocks) if (videoIds.has(videoId)) return false;
        return !this.jobsByVideoId.has(videoId);
    }

    /** Returns why the account may get no request at all, or null. */
    private getBlockingReason(accountId: string): WaitReason | null {
        const { stores, sources } = this.context;
        const availability = getSourceAvailability(stores, accountId);
        if (availability !== 'available') return availability;
        const { isCellular } = stores.network.getState();
        if (isCellular && getPreferences(stores).wifiOnly) return 'needsWifi';
        return sources.canRequestInBackground(accountId) ? null : 'untrustedNetwork';
    }

    private publishAccountWaits(activeDownloads: readonly Download[]): void {
        const { accountWaits } = this.context.activity;
        for (const id of new Set(activeDownloads.map(({ video }) => video.accountId))) {
            const reason = this.getBlockingReason(id) ?? this.backoff.getWaitReason(id);
            if (reason === null) accountWaits.removeMany([id]);
            else if (reason !== accountWaits.get(id)?.reason) accountWaits.put({ id, reason });
        }
    }

    private startJob(download: Download): void {
        const { stores, activity } = this.context;
        const { id } = download;
        const controller = new AbortController();
        const job =
            download.state === 'done'
                ? this.saveSidecars(download, controller.signal)
                : this.transferVideo(download, controller.signal);
        const completion = job.finally(() => {
            this.jobsByVideoId.delete(id);
            activity.progress.removeMany([id]);
            if (stores.downloads.get(id)?.state === 'running') {
                stores.downloads.update(id, { state: 'queued' });
            }
            this.scheduleDownloads();
        });
        this.jobsByVideoId.set(id, { controller, completion });
    }

    private async transferVideo(
        { id, video, bytesDone }: Download,
        signal: AbortSignal,
    ): Promise<void> {
        const { stores } = this.context;
        stores.downloads.update(id, { state: 'running' });
        const outcome = await runDownload(this.context, id, {
            signal,
            wasInBackgroundSince: (time) => this.foregroundSince > time,
        });
        if ((stores.downloads.get(id)?.bytesDone ?? 0) > bytesDone) {
            this.backoff.resetAccount(video.accountId);
        }
        if (outcome.type === 'deferred') {
            this.backoff.startDelay(video.accountId, outcome.reason, outcome.retryAfterMs);
        } else if (outcome.type === 'failed') {
            await this.failDownload(id, outcome.failure);
        }
    }

    /** The video is playable without its subtitles, so a failure only waits for another network or launch. */
    private async saveSidecars({ id, video }: Download, signal: AbortSignal): Promise<void> {
        const { stores, subtitles } = this.context;
        try {
            await subtitles.saveSidecarsForDownload(video, { signal });
            if (!signal.aborted) stores.downloads.update(id, { needsSidecars: false });
        } catch {
            if (!signal.aborted) this.failedSidecarVideoIds.add(id);
        }
    }

    /** A full disk also fails every queued download that cannot fit, in one store write. */
    private async failDownload(videoId: string, failure: DownloadFailure): Promise<void> {
        const { stores, spaceBudget } = this.context;
        stores.downloads.update(videoId, { state: 'failed', failure });
        if (failure !== 'notEnoughSpace') return;
        const availableBytes = await spaceBudget.getAvailableBytes();
        stores.downloads.putMany(
            stores.downloads
                .getAll()
                .filter(({ state }) => state === 'queued')
                .filter(
                    ({ bytesTotal, bytesDone }) => (bytesTotal ?? 0) - bytesDone > availableBytes,
                )
                .map((download) => ({ ...download, state: 'failed', failure })),
        );
    }

    private abortJobs(): void {
        for (const job of this.jobsByVideoId.values()) job.controller.abort();
    }
}
