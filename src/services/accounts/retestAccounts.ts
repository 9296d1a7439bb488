import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';
import type { Connection } from '@/types/source';

interface Dependencies extends Pick<CoreServices, 'stores'> {
    sources: SourceService;
}

/** `unreachable` sends no request to a source that worked last time. */
export type RetestScope = 'unreachable' | 'all';

function shouldRetest({ config, status }: Connection, scope: RetestScope): boolean {
    // The media permission can change in the system settings, and checking it is free.
    if (config.provider === 'local') return true;
    // Refused credentials are never sent again unasked: a server can lock the account.
    return status === 'unreachable' || (status === 'ok' && scope === 'all');
}

/** Updates the accounts' statuses, skipping those that may get no background request. */
export async function retestAccounts(
    { stores, sources }: Dependencies,
    scope: RetestScope,
): Promise<void> {
    await Promise.allSettled(
        stores.connections
            .getAll()
            .filter((connection) => shouldRetest(connection, scope))
            .filter(({ id }) => sources.canRequestInBackground(id))
            .map(({ id }) => sources.callProvider(id, (provider) => provider.testConnection())),
    );
}
