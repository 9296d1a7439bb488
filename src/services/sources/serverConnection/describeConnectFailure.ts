import {
    describeSourceError,
    SourceError,
    type SourceErrorKind,
} from '@/services/sources/SourceError';
import type { ServerConfig } from '@/types/serverConfig';
import { getServerUrl, isLocalHost } from './serverAddress';

type FormFailure =
    'wrongPassword' | 'wrongKey' | 'webdavTimeout' | 'localHostUnreachable' | 'notSaved';

export interface ConnectFailure {
    messageKey: `sourceErrors.${SourceErrorKind}` | `serverForm.failures.${FormFailure}`;
    /** The form field that caused the failure, when only one can have. */
    field?: string;
}

const FIELDS_BY_KIND: Partial<Record<SourceErrorKind, string>> = {
    notWebDav: 'url',
    wrongEndpoint: 'endpoint',
    wrongRegion: 'region',
    bucketNotFound: 'bucket',
};

/** Chooses the message for a failed `connectServer`. */
export function describeConnectFailure(error: unknown, config: ServerConfig): ConnectFailure {
    if (!(error instanceof SourceError)) return { messageKey: 'serverForm.failures.notSaved' };
    const { kind, messageKey } = describeSourceError(error);
    const isWebDav = config.provider === 'webdav';
    if (kind === 'unauthorized') {
        return { messageKey: `serverForm.failures.${isWebDav ? 'wrongPassword' : 'wrongKey'}` };
    }
    // On iOS, a request that gets a Basic challenge can hang instead of returning 401.
    if (kind === 'timeout' && isWebDav) return { messageKey: 'serverForm.failures.webdavTimeout' };
    const { protocol, hostname } = getServerUrl(config);
    if (kind === 'hostUnreachable' && protocol === 'https:' && isLocalHost(hostname)) {
        return { messageKey: 'serverForm.failures.localHostUnreachable' };
    }
    return { messageKey, field: FIELDS_BY_KIND[kind] };
}
