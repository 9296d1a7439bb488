import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { DirectoryLocation } from '@/types/directory';

const targetSchema = z.object({
    breadcrumbs: z.array(
        z.object({
            directoryKey: z.string(),
            name: z.string(),
            virtualDirectory: z.enum(['sharedWithMe', 'sharedDrives', 'allVideos']).optional(),
        }),
    ),
    highlightedFileKey: z.string().optional(),
});

export type DirectoryRouteParams = { accountId?: string; target?: string };

export interface DirectoryRoute {
    location: DirectoryLocation;
    highlightedFileKey?: string;
}

/** `target` is hexadecimal JSON, because the router would decode a `%` in a name twice. */
export function toRouteParams({
    location: { accountId, breadcrumbs },
    highlightedFileKey,
}: DirectoryRoute): DirectoryRouteParams {
    const target = bytesToHex(utf8ToBytes(JSON.stringify({ breadcrumbs, highlightedFileKey })));
    return { accountId, target };
}

/** An absent or malformed `target` means the account's root. */
export function parseRouteParams({
    accountId = '',
    target = '',
}: DirectoryRouteParams): DirectoryRoute {
    const [, decodedTarget] = attempt(() =>
        targetSchema.parse(JSON.parse(new TextDecoder().decode(hexToBytes(target)))),
    );
    return {
        location: { accountId, breadcrumbs: decodedTarget?.breadcrumbs ?? [] },
        highlightedFileKey: decodedTarget?.highlightedFileKey,
    };
}
