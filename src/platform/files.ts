export interface StoredFile {
    name: string;
    sizeBytes: number;
}

/** One flat directory in the app's container. Store file names only: its path changes on iOS. */
export interface FileDirectory {
    listFiles(): Promise<StoredFile[]>;
    /** Returns null when the file does not exist. */
    getSize(fileName: string): Promise<number | null>;
    readBytes(fileName: string): Promise<Uint8Array>;
    /** Creates or replaces the file. */
    writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
    /** Creates the file when it does not exist. */
    appendBytes(fileName: string, bytes: Uint8Array): Promise<void>;
    /** Replaces `newFileName` when it exists. */
    renameFile(fileName: string, newFileName: string): Promise<void>;
    /** Does nothing when the file does not exist. */
    removeFile(fileName: string): Promise<void>;
    /** Returns a URI that the video engine and the image view can open. */
    getUri(fileName: string): Promise<string>;
}

export interface FileSystem {
    /** Kept until deleted, and excluded from device backups. */
    downloads: FileDirectory;
    /** The system may purge it. */
    thumbnails: FileDirectory;
    getFreeBytes(): Promise<number>;
}
