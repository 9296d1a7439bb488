import { concatBytes } from '@noble/hashes/utils.js';
import type { FileDirectory, FileSystem } from '@/platform/files';
import type { Video } from '@/types/video';
import { DownloadError } from './DownloadError';
import { getPartialFileName, getVideoFileName } from './downloadFiles';
import { FREE_SPACE_RESERVE_BYTES, type SpaceBudget } from './SpaceBudget';

/** The network delivers chunks of a few kilobytes, and each write is a native call. */
const WRITE_BUFFER_BYTES = 1024 * 1024;

/** The prefix of a remote file that has arrived so far. */
export class PartialFile {
    private readonly directory: FileDirectory;
    private readonly fileName: string;
    private bufferedChunks: Uint8Array[] = [];
    private bufferedBytes = 0;
    private storedBytes = 0;

    constructor(
        private readonly files: FileSystem,
        private readonly spaceBudget: SpaceBudget,
        private readonly video: Video,
    ) {
        this.directory = files.downloads;
        this.fileName = getPartialFileName(video);
    }

    get sizeBytes(): number {
        return this.storedBytes + this.bufferedBytes;
    }

    /** Takes the size from the disk, where an interrupted write can have stored part of a chunk. */
    async loadSize(): Promise<void> {
        this.storedBytes = (await this.directory.getSize(this.fileName)) ?? 0;
    }

    async appendChunk(chunk: Uint8Array): Promise<void> {
        this.bufferedChunks.push(chunk);
        this.bufferedBytes += chunk.length;
        if (this.bufferedBytes >= WRITE_BUFFER_BYTES) await this.flushBuffer();
    }

    async flushBuffer(): Promise<void> {
        if (this.bufferedBytes === 0) return;
        const bytes = concatBytes(...this.bufferedChunks);
        this.bufferedChunks = [];
        this.bufferedBytes = 0;
        await this.awaitWrite(this.directory.appendBytes(this.fileName, bytes));
        this.storedBytes += bytes.length;
        this.spaceBudget.recordWrite(this.video.id, bytes.length);
    }

    async discardContent(): Promise<void> {
        await this.awaitWrite(this.directory.removeFile(this.fileName));
        this.storedBytes = 0;
    }

    async renameToVideoFile(): Promise<void> {
        const videoFileName = getVideoFileName(this.video);
        await this.awaitWrite(this.directory.renameFile(this.fileName, videoFileName));
    }

    /** Native errors carry only localized text, so the free space tells whether the disk is full. */
    async awaitWrite(write: Promise<void>): Promise<void> {
        try {
            await write;
        } catch (error) {
            const freeBytes = await this.files.getFreeBytes();
            throw new DownloadError(
                freeBytes < FREE_SPACE_RESERVE_BYTES ? 'notEnoughSpace' : 'writeFailed',
                `Write failed: videoId=${this.video.id}, freeBytes=${freeBytes}, cause=${error}`,
            );
        }
    }
}
