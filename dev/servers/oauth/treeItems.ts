import type { FileTree, RemoteFile } from '../FileTree';
import { decodeText, encodeText } from './StandInState';

export const DIRECTORY_MODIFIED_AT = '2026-03-01T10:00:00.000Z';

/** A file, or a directory when `file` is undefined. */
export interface TreeItem {
    /** Derived from the path, so that it is equal after a restart. */
    id: string;
    path: string;
    name: string;
    parentId: string;
    file: RemoteFile | undefined;
}

export function getItemId(path: string): string {
    return `i${encodeText(path)}`;
}

export function getPathOfId(id: string): string {
    return decodeText(id.slice(1));
}

function createItem(path: string, file?: RemoteFile): TreeItem {
    const slashIndex = path.lastIndexOf('/');
    const parentId = getItemId(path.slice(0, Math.max(slashIndex, 0)));
    return { id: getItemId(path), path, name: path.slice(slashIndex + 1), parentId, file };
}

export function findItem(files: FileTree, path: string): TreeItem | undefined {
    const file = files.getFile(path);
    return file || files.listChildren(path) ? createItem(path, file) : undefined;
}

/** Returns undefined when the directory does not exist. */
export function listChildItems(files: FileTree, path: string): TreeItem[] | undefined {
    const children = files.listChildren(path);
    if (!children) return undefined;
    return [
        ...children.directoryPaths.map((directoryPath) => createItem(directoryPath)),
        ...children.files.map((file) => createItem(file.path, file)),
    ];
}

export function listDescendantItems(files: FileTree, path: string): TreeItem[] | undefined {
    return listChildItems(files, path)?.flatMap((item) => [
        item,
        ...(item.file ? [] : (listDescendantItems(files, item.path) ?? [])),
    ]);
}
