import type { OAuthConnectionConfig } from './oauth';
import type { S3Config, WebDavConfig } from './serverConfig';

export type OAuthProviderId = 'gdrive' | 'onedrive' | 'dropbox' | 'yandex';
export type ProviderId = OAuthProviderId | 'webdav' | 's3' | 'local';

/** `disconnected`: the account is known, but this device holds no credentials for it. */
export type AccountStatus = 'ok' | 'reauth' | 'unreachable' | 'disconnected';

export type ConnectionConfig =
    OAuthConnectionConfig | WebDavConfig | S3Config | { provider: 'local' };

/** How this device reaches an account. Holds no secret and is never synced. */
export interface Connection {
    /** The account id. */
    id: string;
    config: ConnectionConfig;
    status: AccountStatus;
    createdAt: string;
}

/** An account's synced record joined with this device's connection. */
export interface SourceAccount {
    id: string;
    provider: ProviderId;
    label: string;
    status: AccountStatus;
    config: ConnectionConfig | null;
}

/** Marks a removal that has started, so that the next launch can finish it. */
export interface AccountRemoval {
    /** The account id. */
    id: string;
    scope: 'device' | 'everywhere';
}

/** A directory that the app adds to a listing. Its name is translated. */
export type VirtualDirectory = 'sharedWithMe' | 'sharedDrives' | 'allVideos';

export interface DirectoryEntry {
    name: string;
    /** Addresses the file, or the directory in `listDirectory`. */
    fileKey: string;
    isDirectory: boolean;
    sizeBytes: number | null;
    modifiedAt: string | null;
    durationMs: number | null;
    virtualDirectory?: VirtualDirectory;
}

/** An authorized request for a file's bytes. It is a credential: never store, sync or log it. */
export interface StreamSpec {
    url: string;
    headers: Record<string, string>;
    /** Epoch milliseconds on the device clock, or null when the authorization does not expire. */
    expiresAt: number | null;
}
