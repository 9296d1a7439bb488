import { deleteAbsentRecords, mergeServerRecords } from './mergeRecords';
import type { Authorization, PullPage } from './SyncApi';
import type { SyncContext } from './SyncContext';
import { getRecordKey, parseWireRecord } from './wireRecords';

/** Stores the server's changes since the saved cursor. Returns the server's time. */
export async function pullChanges(
    context: SyncContext,
    authorization: Authorization,
): Promise<string> {
    const { syncMeta } = context.stores;
    const startCursor = syncMeta.getState().cursor;
    let page: PullPage;
    do {
        page = await fetchPage(context, authorization, syncMeta.getState().cursor);
        const hasMissedTombstones =
            page.lastPurgedAt !== null && (startCursor === null || startCursor < page.lastPurgedAt);
        if (hasMissedTombstones) return pullEverything(context, authorization);
        await storePage(context, page);
        syncMeta.setState({ cursor: page.nextCursor });
    } while (page.hasMore);
    return page.serverTime;
}

/** The cursor is saved last, so an interrupted full pull starts again. */
async function pullEverything(context: SyncContext, authorization: Authorization): Promise<string> {
    const { stores, writeQueue } = context;
    const pulledKeys = new Set<string>();
    let page: PullPage | undefined;
    do {
        page = await fetchPage(context, authorization, page?.nextCursor ?? null);
        for (const { type, id } of page.records) pulledKeys.add(getRecordKey(type, id));
        await storePage(context, page);
    } while (page.hasMore);
    deleteAbsentRecords(stores, pulledKeys);
    await writeQueue.flush();
    stores.syncMeta.setState({ cursor: page.nextCursor });
    return page.serverTime;
}

async function fetchPage(
    { api, platform, stores, writeQueue }: SyncContext,
    authorization: Authorization,
    cursor: string | null,
): Promise<PullPage> {
    const page = await api.pullRecords(authorization, {
        since: cursor ?? undefined,
        backupId: stores.syncMeta.getState().backupId ?? undefined,
    });
    stores.syncMeta.setState({
        backupId: page.backupId,
        serverClockOffsetMs: Date.parse(page.serverTime) - platform.clock.now(),
    });
    // No record is stored before its backup's id, or that backup's deletion could go unnoticed.
    await writeQueue.flush();
    return page;
}

async function storePage(
    { stores, writeQueue, activity }: SyncContext,
    page: PullPage,
): Promise<void> {
    const records = page.records.flatMap((value) => parseWireRecord(value) ?? []);
    mergeServerRecords(stores, records);
    if (records.length < page.records.length) activity.setState({ hasUnreadableRecords: true });
    await writeQueue.flush();
}
