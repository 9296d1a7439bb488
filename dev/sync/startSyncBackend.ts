import type { ListenOptions, RunningServer } from '../servers/startServer';
import { createTemporaryDatabase, ensureDatabase } from './postgres';
import { createRedisNamespace } from './redis';
import { ResourceStack } from './ResourceStack';
import {
    findPythonPath,
    migrateDatabase,
    startInstance,
    startWorker,
    type ServerRuntime,
} from './serverProcesses';
import { startMailReceiver, type MailReceiver, type SignInCodeListener } from './startMailReceiver';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/reelcove_dev';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379';

/** Fixed, so that a development sign-in survives a restart. */
const DEVELOPMENT_SECRET_KEY = 'reelcove-development-only-secret-key';

/** Every device of a test or a benchmark signs in from one loopback address. */
const RAISED_IP_LIMITS = {
    CODE_REQUEST_IP_LIMIT: '10000/hour',
    CODE_VERIFY_IP_LIMIT: '10000/hour',
};

export interface SyncBackendOptions extends ListenOptions {
    /** Defaults to `DATABASE_URL`, then to the local PostgreSQL. */
    databaseUrl?: string;
    /** Defaults to `REDIS_URL`, then to the local Redis. */
    redisUrl?: string;
    /** Uses a new database on that PostgreSQL, dropped on close, and raises the per-IP limits. */
    isTemporary?: boolean;
    onSignInCode?: SignInCodeListener;
}

export interface SyncBackend extends RunningServer, Pick<MailReceiver, 'waitForSignInCode'> {
    databaseUrl: string;
    /** Pass to `startInstance` for a further instance of this backend. */
    runtime: ServerRuntime;
}

/** Starts the real server and its worker on a migrated database, with a local SMTP receiver. */
export async function startSyncBackend({
    databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL,
    redisUrl = process.env.REDIS_URL?.trim() || DEFAULT_REDIS_URL,
    isTemporary = false,
    onSignInCode,
    ...listenOptions
}: SyncBackendOptions = {}): Promise<SyncBackend> {
    const resources = new ResourceStack();
    try {
        const openDatabase = isTemporary ? createTemporaryDatabase : ensureDatabase;
        const database = await resources.add(openDatabase(databaseUrl));
        const redis = await resources.add(createRedisNamespace(redisUrl));
        const mail = await resources.add(startMailReceiver(onSignInCode));
        const runtime: ServerRuntime = {
            pythonPath: await findPythonPath(),
            env: {
                ...process.env,
                ...(isTemporary ? RAISED_IP_LIMITS : {}),
                DATABASE_URL: database.url,
                REDIS_URL: redisUrl,
                REDIS_KEY_PREFIX: redis.keyPrefix,
                JWT_SECRET_KEY: DEVELOPMENT_SECRET_KEY,
                MAIL_SERVER: '127.0.0.1',
                MAIL_PORT: String(mail.port),
                MAIL_USE_TLS: 'false',
                MAIL_USE_SSL: 'false',
                MAIL_USERNAME: '',
                MAIL_DEFAULT_SENDER: 'Reelcove <sign-in@reelcove.test>',
                // Without cached bytecode, each process compiles its libraries for seconds.
                PYTHONDONTWRITEBYTECODE: '',
            },
        };
        await migrateDatabase(runtime);
        const { url } = await resources.add(startInstance(runtime, listenOptions));
        await resources.add(startWorker(runtime));
        return {
            url,
            databaseUrl: database.url,
            runtime,
            waitForSignInCode: mail.waitForSignInCode,
            close: () => resources.close(),
        };
    } catch (error) {
        await resources.close();
        throw error;
    }
}
