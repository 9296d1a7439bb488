import { randomUUID } from 'node:crypto';
import type { components } from '@/types/api';
import { StandInError } from './StandInError';

type Schemas = components['schemas'];
type SyncRecord = Schemas['SyncRecord'];

const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

function formatCursor(epochMicroseconds: number): string {
    const timestamp = new Date(Math.floor(epochMicroseconds / 1000)).toISOString();
    return timestamp.replace('Z', `${String(epochMicroseconds % 1000).padStart(3, '0')}Z`);
}

function getKey({ type, id }: SyncRecord): string {
    return `${type}/${id}`;
}

/** One user's records, under the server's merge rules. */
export class StandInBackup {
    id = randomUUID();
    maxRecordCount = 500_000;
    /** In `changedAt` order. */
    private readonly rowsByKey = new Map<string, { record: SyncRecord; changedAt: string }>();
    private lastChangeMicroseconds = 0;
    private lastPurgedAt: string | null = null;

    constructor(private readonly notifyChanged: () => void) {}

    listRecords(): SyncRecord[] {
        return Array.from(this.rowsByKey.values(), ({ record }) => record);
    }

    pushRecords(
        { backupId, records }: Schemas['PushRequest'],
        nowMs: number,
    ): Schemas['PushResponse'] {
        this.checkBackupId(backupId);
        const addedCount = records.filter((record) => !this.rowsByKey.has(getKey(record))).length;
        if (addedCount > 0 && this.rowsByKey.size + addedCount > this.maxRecordCount) {
            throw new StandInError(413, 'quota_exceeded');
        }
        const staleRecords: SyncRecord[] = [];
        for (const record of records) {
            const updatedAt = new Date(Math.min(Date.parse(record.updatedAt), nowMs)).toISOString();
            const stored = this.rowsByKey.get(getKey(record))?.record;
            if (stored && stored.updatedAt >= updatedAt) staleRecords.push(stored);
            else this.storeRecord({ ...record, updatedAt }, nowMs);
        }
        if (staleRecords.length < records.length) this.notifyChanged();
        return { backupId: this.id, serverTime: new Date(nowMs).toISOString(), staleRecords };
    }

    pullRecords(
        { since = '', backupId, limit }: { since?: string; backupId?: string; limit: number },
        nowMs: number,
    ): Schemas['PullResponse'] {
        this.checkBackupId(backupId);
        const rows = Array.from(this.rowsByKey.values()).filter((row) => row.changedAt > since);
        const hasMore = rows.length > limit;
        const pageEndCursor = hasMore ? rows[limit - 1]?.changedAt : undefined;
        return {
            backupId: this.id,
            serverTime: new Date(nowMs).toISOString(),
            records: rows.slice(0, limit).map(({ record }) => record),
            nextCursor: pageEndCursor ?? formatCursor(this.lastChangeMicroseconds),
            hasMore,
            lastPurgedAt: this.lastPurgedAt,
        };
    }

    purgeTombstones(nowMs: number): void {
        const expiryCursor = formatCursor((nowMs - TOMBSTONE_RETENTION_MS) * 1000);
        for (const [key, { record, changedAt }] of this.rowsByKey) {
            if (!record.deleted || changedAt >= expiryCursor) continue;
            this.rowsByKey.delete(key);
            this.lastPurgedAt = changedAt;
        }
    }

    clearRecords(): void {
        this.rowsByKey.clear();
        this.id = randomUUID();
        this.lastPurgedAt = null;
        this.notifyChanged();
    }

    private storeRecord(record: SyncRecord, nowMs: number): void {
        this.lastChangeMicroseconds = Math.max(nowMs * 1000, this.lastChangeMicroseconds + 1);
        const changedAt = formatCursor(this.lastChangeMicroseconds);
        this.rowsByKey.delete(getKey(record));
        this.rowsByKey.set(getKey(record), { record, changedAt });
    }

    private checkBackupId(backupId: string | null | undefined): void {
        if (backupId && backupId !== this.id) throw new StandInError(409, 'backup_replaced');
    }
}
