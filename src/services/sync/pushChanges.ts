import { chunk } from 'es-toolkit';
import { acknowledgeRecords, mergeServerRecords } from './mergeRecords';
import type { Authorization } from './SyncApi';
import type { SyncContext } from './SyncContext';
import { getSyncedStore } from './syncedStores';
import { hasErrorCode } from './SyncError';
import { parseWireRecord, toWireRecord, type WireRecord } from './wireRecords';

const MAX_BATCH_RECORD_COUNT = 1000;
/** A UTF-16 code unit takes at most 3 bytes, so a batch stays under the server's 2 MB. */
const MAX_BATCH_JSON_LENGTH = 650_000;

/** Pushes the records that are pending now. `serverTime` comes from the preceding pull. */
export async function pushChanges(
    context: SyncContext,
    authorization: Authorization,
    serverTime: string,
): Promise<void> {
    const { pendingRecords, writeQueue } = context;
    clampPendingRecords(context, serverTime);
    const queue = pendingRecords
        .listRecords()
        .flatMap(({ type, records }) => records.map((record) => ({ type, record })));
    // A push that is repeated after a crash must carry the same `updatedAt`.
    await writeQueue.flush();
    for (const batch of chunk(queue, MAX_BATCH_RECORD_COUNT)) {
        const wireRecords = batch.flatMap(({ type, record }) => {
            const wireRecord = toWireRecord(type, record);
            if (wireRecord === null) pendingRecords.markRefused({ type, ...record });
            return wireRecord ?? [];
        });
        await pushBatch(context, authorization, wireRecords);
    }
}

/** Without this, an edit from a fast clock would win again each time that its push is repeated. */
function clampPendingRecords({ pendingRecords, stores }: SyncContext, serverTime: string): void {
    const serverTimeMs = Date.parse(serverTime);
    for (const { type, records } of pendingRecords.listRecords()) {
        getSyncedStore(stores, type).putMany(
            records
                .filter((record) => Date.parse(record.updatedAt) > serverTimeMs)
                .map((record) => ({ ...record, updatedAt: serverTime })),
        );
    }
}

/** The server stores a batch whole or not at all, so a refused batch is sent again in parts. */
async function pushBatch(
    context: SyncContext,
    authorization: Authorization,
    records: WireRecord[],
): Promise<void> {
    if (records.length === 0) return;
    if (JSON.stringify(records).length > MAX_BATCH_JSON_LENGTH) {
        return pushHalves(context, authorization, records);
    }
    const { api, stores, pendingRecords } = context;
    try {
        const { backupId } = stores.syncMeta.getState();
        const { staleRecords } = await api.pushRecords(authorization, { backupId, records });
        acknowledgeRecords(stores, records);
        mergeServerRecords(
            stores,
            staleRecords.flatMap((value) => parseWireRecord(value) ?? []),
        );
    } catch (error) {
        if (hasErrorCode(error, 'payload_too_large', 'quota_exceeded')) {
            return pushHalves(context, authorization, records);
        }
        const invalidRecords = findInvalidRecords(records, error);
        if (invalidRecords.size === 0) throw error;
        for (const record of invalidRecords) pendingRecords.markRefused(record);
        const validRecords = records.filter((record) => !invalidRecords.has(record));
        return pushBatch(context, authorization, validRecords);
    }
}

/** A single record cannot be split, so it is refused. */
async function pushHalves(
    context: SyncContext,
    authorization: Authorization,
    records: WireRecord[],
): Promise<void> {
    if (records.length === 1) {
        for (const record of records) context.pendingRecords.markRefused(record);
        return;
    }
    for (const half of chunk(records, Math.ceil(records.length / 2))) {
        await pushBatch(context, authorization, half);
    }
}

function findInvalidRecords(records: WireRecord[], error: unknown): Set<WireRecord> {
    const fieldPaths = hasErrorCode(error, 'validation_failed') ? error.details.fieldPaths : [];
    return new Set(
        fieldPaths?.flatMap((path) => records[Number(/^records\.(\d+)/.exec(path)?.[1])] ?? []),
    );
}
