import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Fetch, FetchOptions } from '@/platform/fetch';
import type { components } from '@/types/api';
import { parseJson } from '@/utils/json';
import {
    codeRequestSchema,
    parseRequest,
    pullQuerySchema,
    pushRequestSchema,
    verifyRequestSchema,
} from './requestSchemas';
import { StandInBackup } from './StandInBackup';
import { StandInCodes } from './StandInCodes';
import { StandInError } from './StandInError';

type Schemas = components['schemas'];
type Reply = [status: number, body?: object];

const MAX_BODY_BYTES = 2 * 1024 * 1024;

export interface StandInUser extends Readonly<Schemas['ExportedUser']> {
    readonly backup: StandInBackup;
}

/** The sync server's routes, in memory. `test/contract/sync` holds it to the real server. */
export class SyncStandIn extends EventEmitter<{
    changed: [userId: string];
    revoked: [token: string];
}> {
    readonly codes = new StandInCodes();
    private readonly usersByEmail = new Map<string, StandInUser>();
    private readonly sessionsByToken = new Map<
        string,
        { user: StandInUser } & Schemas['ExportedSession']
    >();
    private lastRequestTime = 0;

    constructor(private readonly getTime: () => number = Date.now) {
        super();
    }

    /** Answers without a socket, for tests that need none. */
    readonly fetch: Fetch = async (url, options = {}) => {
        if (options.signal?.aborted) throw new Error(`Request was aborted: url=${url}`);
        try {
            const [status, body] = this.routeRequest(new URL(url), options);
            return body ? Response.json(body, { status }) : new Response(null, { status });
        } catch (error) {
            if (!(error instanceof StandInError)) throw error;
            return Response.json(error.body, { status: error.status, headers: error.headers });
        }
    };

    getUser(email: string): StandInUser {
        const user = this.usersByEmail.get(email);
        if (!user) throw new Error(`No such user: email=${email}`);
        return user;
    }

    findUserByToken(token: string): StandInUser | undefined {
        return this.sessionsByToken.get(token)?.user;
    }

    revokeSessions(email: string): void {
        for (const [token, { user }] of this.sessionsByToken) {
            if (user.email === email) this.revokeToken(token);
        }
    }

    private routeRequest(url: URL, { method = 'GET', headers, body = '' }: FetchOptions): Reply {
        // As on a real server, no two requests of a client share a millisecond.
        const nowMs = (this.lastRequestTime = Math.max(this.getTime(), this.lastRequestTime + 1));
        const token = new Headers(headers).get('authorization')?.replace('Bearer ', '') ?? '';
        switch (`${method} ${url.pathname}`) {
            case 'GET /health':
                return [200, { status: 'ok' }];
            case 'POST /auth/request':
                this.codes.issueCode(parseRequest(codeRequestSchema, readBody(body)).email, nowMs);
                return [202];
            case 'POST /auth/verify': {
                const { email, code } = parseRequest(verifyRequestSchema, readBody(body));
                this.codes.redeemCode(email, code, nowMs);
                return [200, this.createSession(email, nowMs)];
            }
            case 'DELETE /auth/session':
                this.requireUser(token);
                this.revokeToken(token);
                return [204];
            case 'POST /sync/push': {
                const { backup } = this.requireUser(token);
                const request = parseRequest(pushRequestSchema, readBody(body));
                return [200, backup.pushRecords(request, nowMs)];
            }
            case 'GET /sync/pull': {
                const { backup } = this.requireUser(token);
                const query = parseRequest(pullQuerySchema, Object.fromEntries(url.searchParams));
                return [200, backup.pullRecords(query, nowMs)];
            }
            case 'GET /sync/backup':
                return [200, this.exportBackup(this.requireUser(token), nowMs)];
            case 'DELETE /sync/backup':
                this.requireUser(token).backup.clearRecords();
                return [204];
            case 'DELETE /account': {
                const { email } = this.requireUser(token);
                this.revokeSessions(email);
                this.usersByEmail.delete(email);
                return [204];
            }
            default:
                throw new StandInError(404, 'not_found');
        }
    }

    private createSession(email: string, nowMs: number): Schemas['VerifyResponse'] {
        const createdAt = new Date(nowMs).toISOString();
        const user: StandInUser = this.usersByEmail.get(email) ?? {
            id: randomUUID(),
            email,
            displayName: email.slice(0, email.lastIndexOf('@')),
            createdAt,
            backup: new StandInBackup(() => this.emit('changed', user.id)),
        };
        this.usersByEmail.set(email, user);
        const token = randomUUID();
        this.sessionsByToken.set(token, { user, createdAt, lastUsedAt: createdAt });
        return { token, userId: user.id, displayName: user.displayName };
    }

    private exportBackup({ backup, ...user }: StandInUser, nowMs: number): Schemas['BackupExport'] {
        const sessions = Array.from(this.sessionsByToken.values())
            .filter((session) => session.user.id === user.id)
            .map(({ createdAt, lastUsedAt }) => ({ createdAt, lastUsedAt }));
        const exportedAt = new Date(nowMs).toISOString();
        return { backupId: backup.id, exportedAt, user, sessions, records: backup.listRecords() };
    }

    private requireUser(token: string): StandInUser {
        const user = this.findUserByToken(token);
        if (!user) throw new StandInError(401, 'unauthorized');
        return user;
    }

    private revokeToken(token: string): void {
        this.sessionsByToken.delete(token);
        this.emit('revoked', token);
    }
}

function readBody(text: string): unknown {
    if (Buffer.byteLength(text) > MAX_BODY_BYTES) throw new StandInError(413, 'payload_too_large');
    const body = parseJson(text);
    if (body === undefined) throw new StandInError(400, 'bad_request');
    return body;
}
