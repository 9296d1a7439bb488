import { isEqual, noop } from 'es-toolkit';
import type { CoreServices } from '@/services/createCoreServices';
import { getCredentialKey } from '@/services/storage/SecretVault';
import { getAccount } from '@/stores/selectors';
import { MAX_NAME_LENGTH } from '@/types/name';
import type { AccountStatus, ConnectionConfig } from '@/types/source';
import { truncateCodePoints } from '@/utils/text';
import type { ProviderFactory } from './providerTable';
import { describeSourceError, SourceError } from './SourceError';
import type { SourceProvider } from './SourceProvider';

export interface ConnectionDraft {
    config: ConnectionConfig;
    /** Null for the local source. */
    credentials: unknown;
}

function isCleartext(config: ConnectionConfig): boolean {
    if (config.provider === 'webdav') return config.baseUrl.startsWith('http:');
    return config.provider === 's3' && config.endpoint.startsWith('http:');
}

/** Owns the connections, and runs every provider call so that its outcome sets the status. */
export class SourceService {
    private readonly providersByAccountId = new Map<string, SourceProvider>();
    private readonly retryTimesByAccountId = new Map<string, number>();
    private readonly accountIdsTrustedOnNetwork = new Set<string>();

    constructor(
        private readonly core: CoreServices,
        private readonly createProvider: ProviderFactory,
    ) {
        core.stores.network.subscribe(() => this.accountIdsTrustedOnNetwork.clear());
    }

    /** Reconciles connections with secrets, which a restore or an interrupted save can separate. */
    async start(): Promise<void> {
        const { stores, secrets } = this.core;
        const secretKeys = await secrets.listKeys();
        for (const { id, config } of stores.connections.getAll()) {
            if (config.provider !== 'local' && !secretKeys.includes(getCredentialKey(id))) {
                this.setStatus(id, 'disconnected');
            }
        }
        const usedKeys = stores.connections.getAll().map(({ id }) => getCredentialKey(id));
        for (const key of secretKeys) {
            const isOrphan = key.startsWith(getCredentialKey('')) && !usedKeys.includes(key);
            // A failed deletion must not prevent the launch. The next launch tries again.
            if (isOrphan) await secrets.removeSecret(key).catch(noop);
        }
        // Fills the vault's cache, so that the first tap on a video awaits no keychain read.
        for (const key of usedKeys) secrets.readSecret(key).catch(noop);
    }

    /** Sends a request through the account's provider. Rejects with a `SourceError`. */
    callProvider<Result>(
        accountId: string,
        operation: (provider: SourceProvider) => Promise<Result>,
    ): Promise<Result> {
        return this.resolveWithProvider(accountId, async (provider) => {
            const result = await operation(provider);
            this.recordOutcome(accountId, provider, 'ok');
            return result;
        });
    }

    /**
     * Like `callProvider`, for an operation that can succeed without a request, such as signing a
     * URL. Its success says nothing about the source, so only a failure sets the status.
     */
    async resolveWithProvider<Result>(
        accountId: string,
        operation: (provider: SourceProvider) => Promise<Result>,
    ): Promise<Result> {
        const provider = this.getProvider(accountId);
        const remainingDelayMs =
            (this.retryTimesByAccountId.get(accountId) ?? 0) - this.core.platform.clock.now();
        if (remainingDelayMs > 0) {
            const message = `Retry-After has not elapsed: remainingDelayMs=${remainingDelayMs}`;
            throw new SourceError('rateLimited', message, remainingDelayMs);
        }
        try {
            return await operation(provider);
        } catch (error) {
            throw this.recordFailure(accountId, provider, error);
        }
    }

    /** Call when the video engine, which sends its own requests, has loaded from the account. */
    markReachable(accountId: string): void {
        const status = this.core.stores.connections.get(accountId)?.status;
        if (status === 'unreachable') this.setStatus(accountId, 'ok');
    }

    /** Creates a provider for a connection that is not saved yet. It updates `draft` in place. */
    createDraftProvider(draft: ConnectionDraft): SourceProvider {
        const { platform, appConfig, http } = this.core;
        return this.createProvider({
            platform,
            appConfig,
            http,
            config: draft.config,
            saveConfig: (config) => {
                draft.config = config;
            },
            readCredentials: async () => draft.credentials,
            writeCredentials: async (credentials) => {
                draft.credentials = credentials;
            },
        });
    }

    /** Adds or reconnects an account. An existing account keeps its label. */
    async saveConnection(accountId: string, label: string, draft: ConnectionDraft): Promise<void> {
        const { stores, secrets, editor, writeQueue, platform } = this.core;
        const { config, credentials } = draft;
        await this.replaceConfig(accountId, config);
        if (credentials !== null) {
            await secrets.writeSecret(getCredentialKey(accountId), credentials);
        }
        this.resetProvider(accountId);
        if (!getAccount(stores, accountId)) {
            editor.saveRecord(stores.accounts, accountId, {
                provider: config.provider,
                label: truncateCodePoints(label.trim(), MAX_NAME_LENGTH),
            });
        }
        const createdAt =
            stores.connections.get(accountId)?.createdAt ??
            new Date(platform.clock.now()).toISOString();
        stores.connections.put({ id: accountId, config, status: 'ok', createdAt });
        this.trustCurrentNetwork(accountId);
        await writeQueue.flush();
    }

    /** Deletes this device's credentials and connection. The synced account record stays. */
    async removeConnection(accountId: string): Promise<void> {
        this.resetProvider(accountId);
        this.core.stores.connections.removeMany([accountId]);
        await this.core.secrets.removeSecret(getCredentialKey(accountId));
    }

    renameAccount(accountId: string, label: string): void {
        const { stores, editor } = this.core;
        const data = stores.accounts.get(accountId)?.data;
        if (data) editor.saveRecord(stores.accounts, accountId, { ...data, label });
    }

    /**
     * Another network can have another host at the same LAN address, so an http source gets no
     * background request until the user has opened it on the current network.
     */
    canRequestInBackground(accountId: string): boolean {
        const config = this.core.stores.connections.get(accountId)?.config;
        if (!config) return false;
        return !isCleartext(config) || this.accountIdsTrustedOnNetwork.has(accountId);
    }

    /** Call when the user opens, plays or resumes something from the account. */
    trustCurrentNetwork(accountId: string): void {
        if (this.accountIdsTrustedOnNetwork.has(accountId)) return;
        this.accountIdsTrustedOnNetwork.add(accountId);
        // Notifies the subscribers that wait for `canRequestInBackground`.
        this.core.stores.connections.update(accountId, {});
    }

    /** Deletes the old secret first, so that no interruption pairs a secret with another host. */
    private async replaceConfig(accountId: string, config: ConnectionConfig): Promise<void> {
        const { stores, secrets, writeQueue } = this.core;
        const connection = stores.connections.get(accountId);
        this.resetProvider(accountId);
        if (!connection || isEqual(connection.config, config)) return;
        await secrets.removeSecret(getCredentialKey(accountId));
        stores.connections.update(accountId, { config, status: 'disconnected' });
        await writeQueue.flush();
    }

    private getProvider(accountId: string): SourceProvider {
        const connection = this.core.stores.connections.get(accountId);
        if (!connection) {
            throw new SourceError('notConnected', `No connection: accountId=${accountId}`);
        }
        if (this.isOffline(accountId)) throw new SourceError('offline', 'Network is disconnected');
        const provider =
            this.providersByAccountId.get(accountId) ??
            this.createSavedProvider(accountId, connection.config);
        this.providersByAccountId.set(accountId, provider);
        return provider;
    }

    private createSavedProvider(accountId: string, config: ConnectionConfig): SourceProvider {
        const { platform, appConfig, http, secrets, stores } = this.core;
        const credentialKey = getCredentialKey(accountId);
        const provider = this.createProvider({
            platform,
            appConfig,
            http,
            config,
            saveConfig: (newConfig) => {
                if (!this.isCurrentProvider(accountId, provider)) return;
                stores.connections.update(accountId, { config: newConfig });
            },
            readCredentials: async () => {
                // A secret that cannot be decrypted has to be entered again, like a missing one.
                const credentials = await secrets.readSecret(credentialKey).catch(() => null);
                // After an edit, the stored secret can belong to another host than `config`.
                if (!this.isCurrentProvider(accountId, provider)) {
                    throw new SourceError(
                        'cancelled',
                        `Connection changed: accountId=${accountId}`,
                    );
                }
                if (credentials !== null) return credentials;
                throw new SourceError('notConnected', `No credentials: accountId=${accountId}`);
            },
            writeCredentials: async (credentials) => {
                if (!this.isCurrentProvider(accountId, provider)) return;
                await secrets.writeSecret(credentialKey, credentials);
            },
        });
        return provider;
    }

    /** False once the account was reconnected or removed while a call was in flight. */
    private isCurrentProvider(accountId: string, provider: SourceProvider): boolean {
        return this.providersByAccountId.get(accountId) === provider;
    }

    private resetProvider(accountId: string): void {
        this.providersByAccountId.delete(accountId);
        this.retryTimesByAccountId.delete(accountId);
    }

    private isOffline(accountId: string): boolean {
        const { connections, network } = this.core.stores;
        const isLocal = connections.get(accountId)?.config.provider === 'local';
        return !isLocal && !network.getState().isConnected;
    }

    private recordFailure(accountId: string, provider: SourceProvider, error: unknown): unknown {
        const { accountStatus } = describeSourceError(error);
        if (accountStatus === 'unreachable' && this.isOffline(accountId)) {
            return new SourceError('offline', 'Network disconnected during the request');
        }
        if (error instanceof SourceError && error.retryAfterMs !== null) {
            const retryTime = this.core.platform.clock.now() + error.retryAfterMs;
            this.retryTimesByAccountId.set(accountId, retryTime);
        }
        if (accountStatus) this.recordOutcome(accountId, provider, accountStatus);
        return error;
    }

    private recordOutcome(
        accountId: string,
        provider: SourceProvider,
        status: AccountStatus,
    ): void {
        if (this.isCurrentProvider(accountId, provider)) this.setStatus(accountId, status);
    }

    private setStatus(accountId: string, status: AccountStatus): void {
        const { connections } = this.core.stores;
        if (connections.get(accountId)?.status !== status)
            connections.update(accountId, { status });
    }
}
