import { execFile } from 'node:child_process';
import { access } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { ListenOptions } from '../servers/startServer';
import { startProcess, type RunningProcess } from './childProcess';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const ROUTINE_OUTPUT_PATTERN = /\bINFO\b|Warm shutdown|was sent SIG(TERM|INT)|^$/;
const executeFile = promisify(execFile);

/** What the server's programs run with. */
export interface ServerRuntime {
    pythonPath: string;
    env: NodeJS.ProcessEnv;
}

export interface ServerInstance extends RunningProcess {
    url: string;
}

export async function findPythonPath(): Promise<string> {
    try {
        const options = { cwd: SERVER_DIRECTORY };
        const { stdout } = await executeFile('poetry', ['env', 'info', '--executable'], options);
        const pythonPath = stdout.trim();
        // Any `poetry run` creates an empty environment; only an install adds this command.
        await access(path.join(path.dirname(pythonPath), 'reelcove-openapi'));
        return pythonPath;
    } catch (error) {
        throw new Error(
            "The server's Poetry environment is missing. Install Poetry, then run: poetry -C server install",
            { cause: error },
        );
    }
}

export function startPythonModule(
    { pythonPath, env }: ServerRuntime,
    moduleArguments: string[],
    readyPattern: RegExp,
): Promise<RunningProcess> {
    return startProcess(pythonPath, ['-m', ...moduleArguments], {
        cwd: SERVER_DIRECTORY,
        env,
        readyPattern,
        onOutputLine(line) {
            if (!ROUTINE_OUTPUT_PATTERN.test(line)) {
                process.stderr.write(`${moduleArguments[0]}: ${line}\n`);
            }
        },
    });
}

export async function migrateDatabase({ pythonPath, env }: ServerRuntime): Promise<void> {
    const moduleArguments = ['flask', '--app=reelcove.app', 'db', 'upgrade'];
    await executeFile(pythonPath, ['-m', ...moduleArguments], { cwd: SERVER_DIRECTORY, env });
}

/** Starts gunicorn, and resolves once it has answered a request. */
export async function startInstance(
    runtime: ServerRuntime,
    { host = '127.0.0.1', port = 0 }: ListenOptions = {},
): Promise<ServerInstance> {
    const gunicorn = await startPythonModule(
        runtime,
        ['gunicorn', `--bind=${host}:${port}`, '--graceful-timeout=1'],
        /Listening at: (\S+)/,
    );
    const url = gunicorn.readyMatch[1] as string;
    try {
        await (await fetch(`${url}/health`)).text();
    } catch (error) {
        await gunicorn.close();
        throw error;
    }
    return { ...gunicorn, url };
}

/** Starts the Celery worker, with a scheduler that writes no state file. */
export function startWorker(runtime: ServerRuntime): Promise<RunningProcess> {
    return startPythonModule(
        runtime,
        [
            'celery',
            '--app=reelcove.worker',
            'worker',
            '--pool=solo',
            '--beat',
            '--scheduler=celery.beat:Scheduler',
            '--loglevel=INFO',
        ],
        / ready\.$/,
    );
}
