import type { FileDirectory, FileSystem, StoredFile } from '@/platform/files';

export class FakeFileDirectory implements FileDirectory {
    readonly files = new Map<string, Uint8Array>();

    constructor(private readonly directoryName: string) {}

    async listFiles(): Promise<StoredFile[]> {
        return [...this.files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length }));
    }

    async getSize(fileName: string): Promise<number | null> {
        return this.files.get(fileName)?.length ?? null;
    }

    async readBytes(fileName: string): Promise<Uint8Array> {
        const bytes = this.files.get(fileName);
        if (!bytes) throw new Error(`File does not exist: fileName=${fileName}`);
        return bytes;
    }

    async writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
        this.files.set(fileName, Uint8Array.from(bytes));
    }

    async appendBytes(fileName: string, bytes: Uint8Array): Promise<void> {
        this.files.set(fileName, Buffer.concat([this.files.get(fileName) ?? Buffer.of(), bytes]));
    }

    async renameFile(fileName: string, newFileName: string): Promise<void> {
        this.files.set(newFileName, await this.readBytes(fileName));
        this.files.delete(fileName);
    }

    async removeFile(fileName: string): Promise<void> {
        this.files.delete(fileName);
    }

    async getUri(fileName: string): Promise<string> {
        return `file:///${this.directoryName}/${fileName}`;
    }
}

export class FakeFileSystem implements FileSystem {
    readonly downloads = new FakeFileDirectory('downloads');
    readonly thumbnails = new FakeFileDirectory('thumbnails');
    freeBytes = 38e9;

    async getFreeBytes(): Promise<number> {
        return this.freeBytes;
    }
}
