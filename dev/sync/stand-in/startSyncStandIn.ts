import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { Server as SocketServer } from 'socket.io';
import type { RunningServer } from '../../servers/startServer';
import { SyncStandIn } from './SyncStandIn';

export interface RunningSyncStandIn extends RunningServer {
    standIn: SyncStandIn;
    getSocketCount(): number;
}

/** Serves a `SyncStandIn` over HTTP and Socket.IO on a free loopback port. */
export async function startSyncStandIn(standIn = new SyncStandIn()): Promise<RunningSyncStandIn> {
    const app = express().use(express.text({ type: '*/*', limit: '16mb' }));
    app.use(async (request, response) => {
        const reply = await standIn.fetch(`http://127.0.0.1${request.url}`, {
            method: request.method,
            headers: { authorization: request.get('authorization') ?? '' },
            body: request.body,
        });
        response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
    });

    const server = createServer(app);
    const sockets = new SocketServer(server, { transports: ['websocket'] });
    sockets.use(async (socket, next) => {
        const token = String(socket.handshake.auth.token);
        const user = standIn.findUserByToken(token);
        if (!user) return next(new Error('The token is not valid'));
        await socket.join([user.id, token]);
        next();
    });
    standIn.on('changed', (userId) => sockets.to(userId).emit('sync.changed'));
    standIn.on('revoked', (token) => sockets.in(token).disconnectSockets());

    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        standIn,
        getSocketCount: () => sockets.of('/').sockets.size,
        async close() {
            const closing = sockets.close();
            server.closeAllConnections();
            await closing;
        },
    };
}
