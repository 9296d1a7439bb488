import { sum } from 'es-toolkit';
import type { FileSystem } from '@/platform/files';
import { DownloadError } from './DownloadError';

export const FREE_SPACE_RESERVE_BYTES = 200_000_000;

/** Divides the free space among the running downloads, so that together they leave the reserve. */
export class SpaceBudget {
    private readonly reservedBytesByVideoId = new Map<string, number>();

    constructor(private readonly files: FileSystem) {}

    async getAvailableBytes(): Promise<number> {
        return this.subtractReservations(await this.files.getFreeBytes());
    }

    /** Replaces the video's reservation. Rejects with `notEnoughSpace` when it does not fit. */
    async reserveBytes(videoId: string, requiredBytes: number): Promise<void> {
        const freeBytes = await this.files.getFreeBytes();
        this.releaseReservation(videoId);
        const availableBytes = this.subtractReservations(freeBytes);
        if (requiredBytes > availableBytes) {
            throw new DownloadError(
                'notEnoughSpace',
                `requiredBytes=${requiredBytes} exceeds availableBytes=${availableBytes}`,
            );
        }
        this.reservedBytesByVideoId.set(videoId, requiredBytes);
    }

    /** Written bytes no longer count as free, so they leave the reservation. */
    recordWrite(videoId: string, byteCount: number): void {
        const reservedBytes = this.reservedBytesByVideoId.get(videoId) ?? 0;
        this.reservedBytesByVideoId.set(videoId, Math.max(reservedBytes - byteCount, 0));
    }

    releaseReservation(videoId: string): void {
        this.reservedBytesByVideoId.delete(videoId);
    }

    private subtractReservations(freeBytes: number): number {
        const reservedBytes = sum(Array.from(this.reservedBytesByVideoId.values()));
        return freeBytes - FREE_SPACE_RESERVE_BYTES - reservedBytes;
    }
}
