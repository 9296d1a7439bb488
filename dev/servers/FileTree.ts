export interface RemoteFile {
    /** Slash-separated, without a leading slash. */
    path: string;
    content: Buffer;
    modifiedAt: string;
    durationMs?: number;
    /** A JPEG, for the providers that serve thumbnails. */
    thumbnail?: Buffer;
}

export interface DirectoryChildren {
    directoryPaths: string[];
    files: RemoteFile[];
}

/** The files that a stand-in server holds. A directory exists when a file is below it. */
export class FileTree {
    private readonly filesByPath = new Map<string, RemoteFile>();

    constructor(files: Iterable<RemoteFile> = []) {
        for (const file of files) this.putFile(file);
    }

    putFile(file: RemoteFile): void {
        this.filesByPath.set(file.path, file);
    }

    removeFile(path: string): void {
        this.filesByPath.delete(path);
    }

    getFile(path: string): RemoteFile | undefined {
        return this.filesByPath.get(path);
    }

    /** `directoryPath` has no trailing slash, and is '' for the root. */
    listDescendants(directoryPath: string): RemoteFile[] {
        const prefix = directoryPath === '' ? '' : `${directoryPath}/`;
        return [...this.filesByPath.values()].filter((file) => file.path.startsWith(prefix));
    }

    /** Returns null when the directory does not exist. */
    listChildren(directoryPath: string): DirectoryChildren | null {
        const descendants = this.listDescendants(directoryPath);
        if (directoryPath !== '' && descendants.length === 0) return null;
        const directoryPaths = new Set<string>();
        const files: RemoteFile[] = [];
        for (const file of descendants) {
            const slashIndex = file.path.indexOf('/', directoryPath.length + 1);
            if (slashIndex === -1) files.push(file);
            else directoryPaths.add(file.path.slice(0, slashIndex));
        }
        return { directoryPaths: [...directoryPaths], files };
    }
}
