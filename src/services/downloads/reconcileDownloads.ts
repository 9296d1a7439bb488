import { isEqual, noop } from 'es-toolkit';
import type { FileDirectory } from '@/platform/files';
import type { Stores } from '@/stores/createStores';
import type { Download } from '@/types/download';
import { getOwnerVideoId, getPartialFileName, getVideoFileName } from './downloadFiles';

function reconcileRecord(download: Download, sizesByFileName: Map<string, number>): Download {
    const { video, state, bytesTotal } = download;
    // Only a verified file gets its final name, even when the app stopped before recording that.
    const videoBytes = sizesByFileName.get(getVideoFileName(video));
    if (videoBytes !== undefined && videoBytes === bytesTotal) {
        return { ...download, state: 'done', bytesDone: videoBytes };
    }
    const bytesDone = sizesByFileName.get(getPartialFileName(video)) ?? 0;
    if (state === 'done') {
        return { ...download, state: 'failed', failure: 'fileMissing', bytesDone };
    }
    return { ...download, state: state === 'running' ? 'queued' : state, bytesDone };
}

/** Makes the records and the files agree, after an app kill or a restore from a device backup. */
export async function reconcileDownloads(stores: Stores, directory: FileDirectory): Promise<void> {
    const files = await directory.listFiles();
    const sizesByFileName = new Map(files.map(({ name, sizeBytes }) => [name, sizeBytes]));
    stores.downloads.putMany(
        stores.downloads.getAll().flatMap((download) => {
            const reconciled = reconcileRecord(download, sizesByFileName);
            return isEqual(reconciled, download) ? [] : reconciled;
        }),
    );

    // A file without a record can belong to a quarantined row.
    if (stores.storageStatus.getState().quarantinedRowCount > 0) return;
    for (const { name } of files) {
        if (stores.downloads.get(getOwnerVideoId(name))) continue;
        // A failed deletion must not prevent the launch. The next launch tries again.
        await directory.removeFile(name).catch(noop);
    }
}
