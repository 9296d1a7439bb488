import { io, type Socket } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 60_000;

/** The Socket.IO connection on which the server announces changes. It carries no records. */
export class LiveSocket {
    private socket: Socket | null = null;

    constructor(private readonly requestSync: () => void) {}

    /** Does nothing while the connection is open or is being retried. */
    open(serverUrl: string, token: string): void {
        if (this.socket?.active) return;
        this.close();
        const { origin, pathname } = new URL(`${serverUrl}/socket.io`);
        this.socket = io(origin, {
            path: pathname,
            transports: ['websocket'],
            auth: { token },
            forceNew: true,
            reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        })
            .on('sync.changed', this.requestSync)
            // A change made while the socket was down was announced to nobody.
            .on('connect', this.requestSync)
            .on('disconnect', (reason) => {
                // The server closes a revoked session's socket, and the sync then gets a 401.
                if (reason === 'io server disconnect') this.requestSync();
            });
    }

    close(): void {
        this.socket?.disconnect();
        this.socket = null;
    }
}
