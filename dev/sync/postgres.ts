import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { createConnectionError } from './connectionErrors';

const CONNECT_TIMEOUT_MS = 3000;
const DEVELOPMENT_DATABASE_NAME = 'reelcove_dev';

export interface Database {
    url: string;
    close(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
    const url = new URL(databaseUrl);
    url.pathname = `/${name}`;
    return url.toString();
}

/** Connects to the maintenance database, because the one that the URL names may not exist. */
async function connectToServer(databaseUrl: string): Promise<Client> {
    try {
        const client = new Client({
            connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
            connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        });
        await client.connect();
        return client;
    } catch (error) {
        throw createConnectionError('PostgreSQL', 'DATABASE_URL', databaseUrl, error);
    }
}

/** Creates the database that the URL names, unless it exists. It outlives `close`. */
export async function ensureDatabase(databaseUrl: string): Promise<Database> {
    const client = await connectToServer(databaseUrl);
    try {
        const name = new URL(databaseUrl).pathname.slice(1) || DEVELOPMENT_DATABASE_NAME;
        const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
        if (existing.rowCount === 0) {
            await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
        }
        return { url: replaceDatabaseName(databaseUrl, name), close: async () => {} };
    } finally {
        await client.end();
    }
}

/** Creates a uniquely named database on the URL's server. `close` drops it. */
export async function createTemporaryDatabase(databaseUrl: string): Promise<Database> {
    const name = `reelcove_temporary_${randomBytes(8).toString('hex')}`;
    const executeStatement = async (statement: string): Promise<void> => {
        const client = await connectToServer(databaseUrl);
        await client.query(statement).finally(() => client.end());
    };
    await executeStatement(`CREATE DATABASE ${name}`);
    return {
        url: replaceDatabaseName(databaseUrl, name),
        close: () => executeStatement(`DROP DATABASE ${name} WITH (FORCE)`),
    };
}
