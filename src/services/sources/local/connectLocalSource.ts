import { v4 as createUuid } from 'uuid';
import type { CoreServices } from '@/services/createCoreServices';
import type { SourceService } from '@/services/sources/SourceService';

interface Dependencies extends Pick<CoreServices, 'platform' | 'stores'> {
    sources: SourceService;
}

/**
 * Asks for the media permission, then adds this phone's one local account or reconnects it.
 * Returns the account id, or null when the permission is denied.
 */
export async function connectLocalSource(
    { platform, stores, sources }: Dependencies,
    label: string,
): Promise<string | null> {
    const { mediaLibrary } = platform;
    // Asking again under limited access would reopen Android's picker.
    const hasAccess =
        (await mediaLibrary.getPermission()) !== 'denied' ||
        (await mediaLibrary.requestPermission()) !== 'denied';
    if (!hasAccess) return null;
    const connection = stores.connections
        .getAll()
        .find(({ config }) => config.provider === 'local');
    const accountId =
        connection?.id ?? stores.deviceSettings.getState().localAccountId ?? createUuid();
    stores.deviceSettings.setState({ localAccountId: accountId });
    await sources.saveConnection(accountId, label, {
        config: { provider: 'local' },
        credentials: null,
    });
    return accountId;
}
