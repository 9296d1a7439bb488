import { isEqual } from 'es-toolkit';
import { openRemoteFile, type ByteStream } from '@/services/sources/openStream';
import { describeSourceError } from '@/services/sources/SourceError';
import type { Download, DownloadFailure, RemoteVersion } from '@/types/download';
import type { DirectoryEntry, StreamSpec } from '@/types/source';
import type { DownloadContext } from './DownloadContext';
import { DownloadError } from './DownloadError';
import { findListedEntry } from './findListedEntry';
import { PartialFile } from './PartialFile';
import { ProgressMeter } from './ProgressMeter';
import { getSegmentHeaders, parseSegment, type Segment } from './segments';

/** One attempt to complete a download, from the end of its partial file. */
export class Transfer {
    private readonly file: PartialFile;
    private readonly meter: ProgressMeter;
    private spec: StreamSpec | undefined;
    private initialBytes = 0;
    private isFromOneResponse = false;

    constructor(
        private readonly context: DownloadContext,
        private download: Download,
        private readonly signal: AbortSignal,
    ) {
        const { platform, spaceBudget, activity } = context;
        this.file = new PartialFile(platform.files, spaceBudget, download.video);
        this.meter = new ProgressMeter(platform.clock, activity.progress, download.id);
    }

    get hasProgressed(): boolean {
        return this.file.sizeBytes > this.initialBytes;
    }

    /** Resolves once the record is `done`. After a rejection, the partial file is a valid prefix. */
    async completeDownload(): Promise<void> {
        try {
            await this.file.loadSize();
            if (!this.download.remoteVersion) await this.file.discardContent();
            this.initialBytes = this.file.sizeBytes;
            this.meter.reportBytes(this.initialBytes);
            await this.reserveRemainingBytes();
            let isComplete = this.file.sizeBytes === this.download.remoteVersion?.sizeBytes;
            while (!isComplete) isComplete = (await this.fetchSegment()).isLast;
            await this.verifySize();
            await this.verifyModificationTime();
            await this.file.renameToVideoFile();
            const { sizeBytes } = this.file;
            const video = { ...this.download.video, sizeBytes };
            this.updateDownload({ state: 'done', video, bytesTotal: sizeBytes });
        } finally {
            this.context.spaceBudget.releaseReservation(this.download.id);
            this.updateDownload({});
        }
    }

    private async fetchSegment(): Promise<Segment> {
        const { platform, sources } = this.context;
        const { video } = this.download;
        const headers = getSegmentHeaders(this.file.sizeBytes);
        const { spec, stream } = await sources.callProvider(video.accountId, (provider) =>
            openRemoteFile(platform, provider, video.fileKey, {
                spec: this.spec,
                headers,
                signal: this.signal,
            }),
        );
        this.spec = spec;
        try {
            if (stream.status === 416 && this.file.sizeBytes > 0) {
                await this.rejectContent('fileChanged', 'status=416');
            }
            const segment = parseSegment(stream, video.sizeBytes);
            await this.prepareFile(segment);
            await this.reserveRemainingBytes();
            await this.appendBody(stream, segment);
            return segment;
        } finally {
            stream.close();
        }
    }

    /** Ensures that `segment` continues the partial file. */
    private async prepareFile({ startOffset, version }: Segment): Promise<void> {
        const offset = this.file.sizeBytes;
        if (offset > 0 && !isEqual(version, this.download.remoteVersion)) {
            await this.rejectContent('fileChanged', `sizeBytes=${version.sizeBytes}`);
        }
        this.isFromOneResponse = startOffset === 0;
        // A server that ignores `Range` sends the file from its start.
        if (startOffset === 0) await this.restartFile(version);
        else if (startOffset !== offset) {
            throw new DownloadError('sourceFailed', `startOffset=${startOffset}, offset=${offset}`);
        }
    }

    /** Stores the version before the first byte, so that no launch pairs it with other bytes. */
    private async restartFile(remoteVersion: RemoteVersion): Promise<void> {
        await this.file.discardContent();
        const bytesTotal = remoteVersion.sizeBytes ?? this.download.video.sizeBytes;
        this.updateDownload({ remoteVersion, bytesTotal });
        await this.file.awaitWrite(this.context.writeQueue.flush());
    }

    private async appendBody(stream: ByteStream, { endOffset }: Segment): Promise<void> {
        try {
            let chunk: Uint8Array | null;
            while ((chunk = await this.readChunk(stream)) !== null) {
                await this.file.appendChunk(chunk);
                this.meter.reportBytes(this.file.sizeBytes);
            }
        } finally {
            await this.file.flushBuffer();
        }
        if (endOffset === null || this.file.sizeBytes === endOffset) return;
        const detail = `sizeBytes=${this.file.sizeBytes}, endOffset=${endOffset}`;
        if (this.file.sizeBytes > endOffset) await this.rejectContent('sourceFailed', detail);
        throw new DownloadError('interrupted', `Body ended early: ${detail}`);
    }

    /** The source has answered by now, so a failure here does not mean that it is out of reach. */
    private async readChunk(stream: ByteStream): Promise<Uint8Array | null> {
        try {
            return await stream.readChunk();
        } catch (error) {
            const { kind } = describeSourceError(error);
            const failure = kind === 'timeout' ? 'stalled' : 'interrupted';
            throw new DownloadError(failure, `Reading the body failed: kind=${kind}`);
        }
    }

    /** The server's size outranks the listing's, which can be outdated or, at OneDrive, inexact. */
    private async verifySize(): Promise<void> {
        await this.file.loadSize();
        const { sizeBytes } = this.file;
        const { remoteVersion, video } = this.download;
        const expectedBytes =
            remoteVersion?.sizeBytes ??
            (video.sizeBytes === sizeBytes ? sizeBytes : (await this.fetchEntry())?.sizeBytes);
        if (sizeBytes === 0 || sizeBytes !== expectedBytes) {
            const detail = `sizeBytes=${sizeBytes}, expectedBytes=${expectedBytes}`;
            await this.rejectContent('interrupted', detail);
        }
    }

    /** Without a validator, only the listing reveals a replacement between two responses. */
    private async verifyModificationTime(): Promise<void> {
        const { remoteVersion, video } = this.download;
        if (remoteVersion?.validator || this.isFromOneResponse) return;
        const entry = await this.fetchEntry();
        if (entry === null || entry.modifiedAt === video.modifiedAt) return;
        await this.file.discardContent();
        this.updateDownload({ video: { ...video, modifiedAt: entry.modifiedAt } });
        throw new DownloadError('fileChanged', `File changed: modifiedAt=${entry.modifiedAt}`);
    }

    private fetchEntry(): Promise<DirectoryEntry | null> {
        const { accountId, fileKey } = this.download.video;
        return this.context.sources.callProvider(accountId, (provider) =>
            findListedEntry(provider, fileKey, { signal: this.signal }),
        );
    }

    private async rejectContent(failure: DownloadFailure, detail: string): Promise<never> {
        await this.file.discardContent();
        throw new DownloadError(failure, `Partial file was discarded: ${detail}`);
    }

    private reserveRemainingBytes(): Promise<void> {
        const remainingBytes = Math.max((this.download.bytesTotal ?? 0) - this.file.sizeBytes, 0);
        return this.context.spaceBudget.reserveBytes(this.download.id, remainingBytes);
    }

    private updateDownload(changes: Partial<Download>): void {
        this.download = { ...this.download, ...changes };
        const bytesDone = this.file.sizeBytes;
        this.context.stores.downloads.update(this.download.id, { ...changes, bytesDone });
    }
}
