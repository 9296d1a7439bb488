import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import which from 'which';
import { startServer, type RunningServer } from '@dev/servers/startServer';

const START_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

export interface ServerProcessOptions {
    program: string;
    /** Writes the configuration into `directory`, and returns the program's arguments. */
    prepareArguments(directory: string, port: number): Promise<string[]>;
    environment?: Record<string, string>;
    /** A path that answers with a status below 500 once the server is ready. */
    healthPath?: string;
}

async function findFreePort(): Promise<number> {
    const server = await startServer(() => undefined);
    await server.close();
    return Number(new URL(server.url).port);
}

function isResponding(url: string): Promise<boolean> {
    return fetch(url, { method: 'HEAD' }).then(
        ({ status }) => status < 500,
        () => false,
    );
}

/** Runs a server on a loopback port, in a temporary directory that `close` deletes. */
export async function startServerProcess({
    program,
    prepareArguments,
    environment,
    healthPath = '/',
}: ServerProcessOptions): Promise<RunningServer> {
    const programPath = await which(program, { path: `${process.env.PATH}:/usr/sbin` });
    const directory = await mkdtemp(path.join(tmpdir(), `reelcove-${program}-`));
    // Started as root, a web server reads its files as an unprivileged user.
    await chmod(directory, 0o755);
    const port = await findFreePort();
    const child = spawn(programPath, await prepareArguments(directory, port), {
        env: { ...process.env, ...environment },
        stdio: ['ignore', 'ignore', 'pipe'],
        // Apache signals its whole process group when it stops.
        detached: true,
    });
    let errorOutput = '';
    child.stderr.on('data', (chunk) => (errorOutput += chunk));
    const exit = once(child, 'exit');
    const url = `http://127.0.0.1:${port}`;

    async function close(): Promise<void> {
        child.kill();
        await exit;
        await rm(directory, { recursive: true });
    }

    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await isResponding(url + healthPath))) {
        if (child.exitCode !== null || Date.now() > deadlineMs) {
            await close();
            throw new Error(`Server did not start: program=${program}, stderr=${errorOutput}`);
        }
        await waitForDelay(POLL_INTERVAL_MS);
    }
    return { url, close };
}
