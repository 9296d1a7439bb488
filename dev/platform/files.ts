import * as idb from 'idb-keyval';
import type { FileDirectory, FileSystem } from '@/platform/files';
import { deviceControls } from './deviceControls';

/** Keeps each file as a Blob in IndexedDB. */
function createBrowserDirectory(directoryName: string): FileDirectory {
    const table = idb.createStore(`reelcove-${directoryName}`, 'files');
    const toBlobPart = (bytes: Uint8Array): BlobPart => bytes.slice();
    async function getBlob(fileName: string): Promise<Blob> {
        const blob = await idb.get<Blob>(fileName, table);
        if (!blob) throw new Error(`File does not exist: fileName=${fileName}`);
        return blob;
    }
    return {
        listFiles: async () =>
            (await idb.entries<string, Blob>(table)).map(([name, blob]) => ({
                name,
                sizeBytes: blob.size,
            })),
        getSize: async (fileName) => (await idb.get<Blob>(fileName, table))?.size ?? null,
        readBytes: async (fileName) =>
            new Uint8Array(await (await getBlob(fileName)).arrayBuffer()),
        writeBytes: (fileName, bytes) => idb.set(fileName, new Blob([toBlobPart(bytes)]), table),
        appendBytes: (fileName, bytes) =>
            idb.update<Blob>(fileName, (blob) => new Blob([blob ?? '', toBlobPart(bytes)]), table),
        async renameFile(fileName, newFileName) {
            await idb.set(newFileName, await getBlob(fileName), table);
            await idb.del(fileName, table);
        },
        removeFile: (fileName) => idb.del(fileName, table),
        getUri: async (fileName) => URL.createObjectURL(await getBlob(fileName)),
    };
}

export function createBrowserFileSystem(): FileSystem {
    return {
        downloads: createBrowserDirectory('downloads'),
        thumbnails: createBrowserDirectory('thumbnails'),
        getFreeBytes: async () => deviceControls.getState().freeBytes,
    };
}
