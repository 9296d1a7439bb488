import type { FileTree } from './FileTree';
import { startOAuthServers } from './oauth/startOAuthServers';
import { startS3Server, type S3Server } from './s3/startS3Server';
import { startWebDavServer, type WebDavServer } from './webdav/startWebDavServer';

export interface StandIns {
    webdav: WebDavServer;
    s3: S3Server;
    oauth: Awaited<ReturnType<typeof startOAuthServers>>;
    close(): Promise<void>;
}

interface StandInOptions {
    files: FileTree;
    host?: string;
    /** Defaults to free ports. */
    ports?: { webdav: number; s3: number };
}

/** Starts a stand-in for each of the six remote providers, all serving `files`. */
export async function startStandIns({ files, host, ports }: StandInOptions): Promise<StandIns> {
    const servers = {
        webdav: await startWebDavServer({ files, host, port: ports?.webdav }),
        s3: await startS3Server({ files, host, port: ports?.s3 }),
        oauth: await startOAuthServers({ files, host }),
    };
    return {
        ...servers,
        async close() {
            await Promise.all(Object.values(servers).map((server) => server.close()));
        },
    };
}
