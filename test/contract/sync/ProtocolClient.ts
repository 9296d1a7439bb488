import type { components } from '@/types/api';

type Schemas = components['schemas'];

const TIMESTAMP = '2020-01-01T00:00:00.000Z';

export interface ServerUnderTest {
    url: string;
    waitForSignInCode(email: string): Promise<string>;
    close(): Promise<void>;
}

export function createPlaylistRecord(
    id: string,
    name = 'Trips',
    updatedAt = TIMESTAMP,
): Schemas['PlaylistRecord'] {
    const data = { name, createdAt: TIMESTAMP };
    return { type: 'playlist', id, updatedAt, deleted: false, data };
}

export function createRecordOfEachType(): Schemas['SyncRecord'][] {
    const video = {
        id: 'video',
        accountId: 'account',
        fileKey: '旅行/Côte d’Azur 🎬.mp4',
        name: 'Côte d’Azur 🎬.mp4',
        ext: 'mp4',
        sizeBytes: 5_000_000_000,
        durationMs: 1234.5,
        modifiedAt: null,
    };
    const live = { updatedAt: TIMESTAMP, deleted: false } as const;
    const switches = { wifiOnly: true, resume: false, autoNext: true };
    return [
        { ...live, type: 'sourceAccount', id: 'account', data: { provider: 's3', label: 'B2' } },
        { ...live, type: 'libraryEntry', id: 'video', data: { video, addedAt: TIMESTAMP } },
        createPlaylistRecord('playlist', '🎬'.repeat(80)),
        {
            ...live,
            type: 'playlistItem',
            id: 'item',
            data: { playlistId: 'playlist', order: 'a0', video },
        },
        {
            ...live,
            type: 'preferences',
            id: 'preferences',
            data: { ...switches, language: 'ar', defaultRepeat: 'all' },
        },
        { type: 'playlist', id: 'deleted', updatedAt: TIMESTAMP, deleted: true, data: null },
    ];
}

/** Plain HTTP, so that the contract does not depend on the app's client. */
export class ProtocolClient {
    token = '';
    userId = '';

    constructor(
        private readonly server: ServerUnderTest,
        readonly email: string,
    ) {}

    async send(method: string, path: string, body?: object) {
        const response = await fetch(`${this.server.url}${path}`, {
            method,
            headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${this.token}` },
            body: body && JSON.stringify(body),
        });
        const { status, headers } = response;
        return { status, headers, body: JSON.parse((await response.text()) || 'null') };
    }

    async requestCode(): Promise<string> {
        await this.send('POST', '/auth/request', { email: this.email });
        return this.server.waitForSignInCode(this.email);
    }

    verifyCode(code: string, email = this.email) {
        return this.send('POST', '/auth/verify', { email, code });
    }

    async signIn(): Promise<void> {
        const { body } = await this.verifyCode(await this.requestCode());
        this.token = body.token;
        this.userId = body.userId;
    }

    push(records: object[], backupId?: string) {
        return this.send('POST', '/sync/push', { backupId, records });
    }

    pull(query: Record<string, string> = {}) {
        return this.send('GET', `/sync/pull?${new URLSearchParams(query)}`);
    }
}
