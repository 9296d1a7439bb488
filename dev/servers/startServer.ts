import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface ListenOptions {
    /** Defaults to loopback. */
    host?: string;
    /** Defaults to a free port. */
    port?: number;
}

export interface RunningServer {
    /** The origin, without a trailing slash. */
    url: string;
    close(): Promise<void>;
}

export async function startServer(
    listener: RequestListener,
    { host = '127.0.0.1', port = 0 }: ListenOptions = {},
): Promise<RunningServer> {
    const server = createServer(listener).listen(port, host);
    await once(server, 'listening');
    return {
        url: `http://${host}:${(server.address() as AddressInfo).port}`,
        close: () =>
            new Promise((resolve) => {
                server.close(() => resolve());
                server.closeAllConnections();
            }),
    };
}
