import { randomBytes } from 'node:crypto';

import { createClient, type RedisClientType } from 'redis';

import { createConnectionError } from './connectionErrors';

const CONNECT_TIMEOUT_MS = 3000;

export interface RedisNamespace {
    keyPrefix: string;
    /** Deletes the namespace's queues and rate limit counters. */
    close(): Promise<void>;
}

async function connectToRedis(redisUrl: string): Promise<RedisClientType> {
    try {
        const client: RedisClientType = createClient({
            url: redisUrl,
            socket: { connectTimeout: CONNECT_TIMEOUT_MS, reconnectStrategy: false },
        });
        return await client.connect();
    } catch (error) {
        throw createConnectionError('Redis', 'REDIS_URL', redisUrl, error);
    }
}

async function deleteKeys(redisUrl: string, keyPrefix: string): Promise<void> {
    const client = await connectToRedis(redisUrl);
    for await (const keys of client.scanIterator({ MATCH: `${keyPrefix}:*`, COUNT: 1000 })) {
        await Promise.all(keys.map((key) => client.del(key)));
    }
    await client.close();
}

/** Checks that Redis answers, and picks a key prefix so that two backends never share a queue. */
export async function createRedisNamespace(redisUrl: string): Promise<RedisNamespace> {
    await (await connectToRedis(redisUrl)).close();
    const keyPrefix = `reelcove-dev-${randomBytes(8).toString('hex')}`;
    return { keyPrefix, close: () => deleteKeys(redisUrl, keyPrefix) };
}
