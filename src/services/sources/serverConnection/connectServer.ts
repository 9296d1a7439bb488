import { v4 as createUuid } from 'uuid';
import type { CoreServices } from '@/services/createCoreServices';
import type { DirectoryService } from '@/services/directories/DirectoryService';
import { deriveAccountId } from '@/services/sources/accountId';
import { SourceError } from '@/services/sources/SourceError';
import type { SourceService } from '@/services/sources/SourceService';
import { throwIfOffline } from '@/services/sources/throwIfOffline';
import { getCredentialKey } from '@/services/storage/SecretVault';
import type { Stores } from '@/stores/createStores';
import { getAccount } from '@/stores/selectors';
import type { S3Credentials, ServerConfig, WebDavCredentials } from '@/types/serverConfig';
import type { ConnectionConfig } from '@/types/source';
import type { ServerSubmission } from './formFields';
import { areKnownFilesAbsent } from './knownFiles';
import { canReuseSecret, getServerUrl } from './serverAddress';

interface Dependencies extends Pick<CoreServices, 'stores' | 'secrets'> {
    sources: SourceService;
    directories: DirectoryService;
}

export type ConnectionWarning = 'cleartext' | 'knownFilesAbsent';

export interface ConnectOptions {
    /** The account to edit or reconnect. Absent to add one. */
    accountId?: string;
    /** Resolves with whether the user wants to continue. */
    confirmWarning(warning: ConnectionWarning): Promise<boolean>;
    signal?: AbortSignal;
}

/** Only `saved` changes anything. With `duplicate`, `accountId` is the account that exists. */
export type ConnectOutcome =
    { status: 'saved' | 'duplicate'; accountId: string } | { status: 'declined' };

function toServerConfig(config: ConnectionConfig | null | undefined): ServerConfig | null {
    return config?.provider === 'webdav' || config?.provider === 's3' ? config : null;
}

function deriveServerAccountId(config: ServerConfig): string {
    return config.provider === 'webdav'
        ? deriveAccountId('webdav', config.baseUrl, config.username)
        : deriveAccountId('s3', config.endpoint, config.bucket, config.prefix);
}

/** An edited connection keeps its id, so this compares the configs and not the stored ids. */
function findConnectedAccountId(stores: Stores, derivedId: string): string | undefined {
    return stores.connections.getAll().find(({ id, config }) => {
        const serverConfig = toServerConfig(config);
        const isMatch = serverConfig !== null && deriveServerAccountId(serverConfig) === derivedId;
        return isMatch && getAccount(stores, id) !== null;
    })?.id;
}

function getDefaultLabel(config: ServerConfig): string {
    if (config.provider === 'webdav') return getServerUrl(config).hostname;
    return `${config.bucket}/${config.prefix}`.slice(0, -1);
}

async function getCredentials(
    { secrets }: Dependencies,
    { config, secret }: ServerSubmission,
    accountId: string | undefined,
    savedConfig: ServerConfig | null,
): Promise<WebDavCredentials | S3Credentials> {
    if (secret !== null) {
        return config.provider === 'webdav' ? { password: secret } : { secretKey: secret };
    }
    const credentials =
        accountId !== undefined && canReuseSecret(savedConfig, getServerUrl(config))
            ? await secrets.readSecret<WebDavCredentials | S3Credentials>(
                  getCredentialKey(accountId),
              )
            : null;
    if (credentials) return credentials;
    throw new SourceError('unauthorized', `No stored secret for this host: accountId=${accountId}`);
}

/** Tests a WebDAV or S3 connection, then saves it. A failure rejects, and saves nothing. */
export async function connectServer(
    dependencies: Dependencies,
    submission: ServerSubmission,
    { accountId: editedId, confirmWarning, signal }: ConnectOptions,
): Promise<ConnectOutcome> {
    const { stores, sources, directories } = dependencies;
    throwIfOffline(stores);
    const savedConfig = editedId ? toServerConfig(getAccount(stores, editedId)?.config) : null;
    const credentials = await getCredentials(dependencies, submission, editedId, savedConfig);
    const isCleartext = getServerUrl(submission.config).protocol === 'http:';
    if (isCleartext && !(await confirmWarning('cleartext'))) return { status: 'declined' };

    const draft = { config: submission.config, credentials };
    const provider = sources.createDraftProvider(draft);
    await provider.testConnection({ signal });

    const derivedId = deriveServerAccountId(draft.config);
    const connectedId = findConnectedAccountId(stores, derivedId);
    if (connectedId !== undefined && connectedId !== editedId) {
        const needsCredentials = stores.connections.get(connectedId)?.status !== 'ok';
        if (editedId || !needsCredentials) return { status: 'duplicate', accountId: connectedId };
    }
    // The derived id is taken when its account has been edited to point at another server.
    const newId = getAccount(stores, derivedId)?.config ? createUuid() : derivedId;
    const accountId = editedId ?? connectedId ?? newId;

    const isSameServer = accountId === derivedId || accountId === connectedId;
    if (!isSameServer && (await areKnownFilesAbsent(stores, accountId, provider, signal))) {
        if (!(await confirmWarning('knownFilesAbsent'))) return { status: 'declined' };
    }
    if (signal?.aborted) throw new SourceError('cancelled', 'Form was closed before the save');
    if (!isSameServer) await directories.removeAccountListings(accountId);
    await sources.saveConnection(accountId, getDefaultLabel(draft.config), draft);
    return { status: 'saved', accountId };
}
