import { createHash } from 'node:crypto';
import path from 'node:path';
import type { Request, Response } from 'express';
import type { RemoteFile } from './FileTree';

const entityTagsByContent = new WeakMap<Buffer, string>();

export function getEntityTag({ content }: RemoteFile): string {
    const entityTag =
        entityTagsByContent.get(content) ?? `"${createHash('md5').update(content).digest('hex')}"`;
    entityTagsByContent.set(content, entityTag);
    return entityTag;
}

/** Answers a GET for `file`, honouring `Range`. */
export function sendFileContent(request: Request, response: Response, file: RemoteFile): void {
    const sizeBytes = file.content.length;
    response.type(path.extname(file.path) || 'bin').set({
        'Accept-Ranges': 'bytes',
        ETag: getEntityTag(file),
        'Last-Modified': new Date(file.modifiedAt).toUTCString(),
    });
    const ranges = request.range(sizeBytes);
    if (ranges === -1) {
        response.status(416).set('Content-Range', `bytes */${sizeBytes}`).end();
        return;
    }
    const range = typeof ranges === 'object' ? ranges[0] : undefined;
    if (range) {
        response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
    }
    const body = range ? file.content.subarray(range.start, range.end + 1) : file.content;
    response.set('Content-Length', String(body.length)).end(body);
}
