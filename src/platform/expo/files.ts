import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileDirectory, FileSystem } from '@/platform/files';

function createFileDirectory(directory: Directory): FileDirectory {
    // The system can purge a cache directory while the app runs.
    const ensureDirectory = (): void => directory.create({ idempotent: true });
    const getFile = (fileName: string): File => new File(directory, fileName);
    return {
        async listFiles() {
            ensureDirectory();
            return directory
                .list()
                .filter((entry) => entry instanceof File)
                .map((file) => ({ name: file.name, sizeBytes: file.size }));
        },
        async getSize(fileName) {
            const file = getFile(fileName);
            return file.exists ? file.size : null;
        },
        readBytes: (fileName) => getFile(fileName).bytes(),
        async writeBytes(fileName, bytes) {
            ensureDirectory();
            getFile(fileName).write(bytes);
        },
        async appendBytes(fileName, bytes) {
            ensureDirectory();
            const file = getFile(fileName);
            if (!file.exists) file.create();
            // On a full disk a handle throws, whereas `write` with `append` raises an
            // Objective-C exception on iOS and can store only part of `bytes` on Android.
            const handle = file.open(FileMode.Append);
            try {
                handle.writeBytes(bytes);
            } finally {
                handle.close();
            }
        },
        async renameFile(fileName, newFileName) {
            await getFile(fileName).move(getFile(newFileName), { overwrite: true });
        },
        async removeFile(fileName) {
            const file = getFile(fileName);
            if (file.exists) file.delete();
        },
        getUri: async (fileName) => getFile(fileName).uri,
    };
}

export function createExpoFileSystem(): FileSystem {
    return {
        downloads: createFileDirectory(new Directory(Paths.document, 'downloads')),
        thumbnails: createFileDirectory(new Directory(Paths.cache, 'thumbnails')),
        getFreeBytes: async () => Paths.availableDiskSpace,
    };
}
