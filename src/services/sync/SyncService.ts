import type { AccountRemovalService } from '@/services/accounts/AccountRemovalService';
import type { CoreServices } from '@/services/createCoreServices';
import { createSyncActivityStore } from '@/stores/syncActivityStore';
import { NO_BACKUP_META } from '@/stores/syncMetaStore';
import {
    markRecordsPending,
    removeAllRecords,
    removeExpiredTombstones,
    removeTombstones,
    resetCursorAfterQuarantine,
} from './localRecords';
import { PendingRecords } from './PendingRecords';
import { SyncApi, type Authorization } from './SyncApi';
import type { SyncContext } from './SyncContext';
import { SyncEngine } from './SyncEngine';
import { hasErrorCode, SyncError } from './SyncError';
import { SyncSession, type VerifiedSignIn } from './SyncSession';

interface Dependencies extends Omit<CoreServices, 'editor'> {
    accountRemoval: Pick<AccountRemovalService, 'removeAccount'>;
}

/** What a sign-in does with records that belong to another user, or to none. */
export type DeviceDataChoice = 'merge' | 'replace';

function normalizeServerUrl(address: string): string {
    const url = address.trim().replace(/\/+$/, '');
    return /^https?:\/\//i.test(url) ? url : `https://${url}`;
}

/** The user's actions on the optional account. `docs/sync.md` states the rules. */
export class SyncService {
    readonly activity = createSyncActivityStore();
    /** False in a build without a sync server. */
    readonly isAvailable: boolean;
    private readonly context: SyncContext;
    private readonly session: SyncSession;
    private readonly engine: SyncEngine;

    constructor(private readonly dependencies: Dependencies) {
        const { appConfig, http, platform, stores } = dependencies;
        const { syncServerUrl } = appConfig;
        const serverUrl = syncServerUrl === null ? null : normalizeServerUrl(syncServerUrl);
        this.isAvailable = serverUrl !== null;
        this.context = {
            ...dependencies,
            api: new SyncApi(http, platform.clock, serverUrl),
            activity: this.activity,
            pendingRecords: new PendingRecords(stores, this.activity),
        };
        this.session = new SyncSession(this.context);
        this.engine = new SyncEngine(this.context, this.session, serverUrl);
    }

    async start(): Promise<void> {
        const { stores, platform } = this.context;
        await this.session.loadToken();
        resetCursorAfterQuarantine(stores);
        removeExpiredTombstones(stores, platform.clock.now());
        this.engine.start();
    }

    stop(): void {
        this.engine.stop();
    }

    requestCode(email: string): Promise<void> {
        return this.session.requestCode(email);
    }

    /**
     * Signs in and returns null. When the device holds another user's records, it instead returns
     * the sign-in, for `completeSignIn` or `cancelSignIn`.
     */
    async verifyCode(email: string, code: string): Promise<VerifiedSignIn | null> {
        const signIn = await this.session.verifyCode(email, code);
        const { lastUserId } = this.context.stores.syncMeta.getState();
        if (lastUserId !== null && lastUserId !== signIn.userId) return signIn;
        await this.completeSignIn(signIn, 'merge');
        return null;
    }

    async completeSignIn(signIn: VerifiedSignIn, choice: DeviceDataChoice): Promise<void> {
        const { scheduler } = this.engine;
        await scheduler.runExclusively(async () => {
            const { lastUserId } = this.context.stores.syncMeta.getState();
            if (lastUserId !== signIn.userId) await this.prepareDeviceData(choice);
            await this.session.saveSignIn(signIn);
        });
        void scheduler.requestSync();
    }

    cancelSignIn(signIn: VerifiedSignIn): void {
        this.session.discardSignIn(signIn);
    }

    /** Also retries refused records and restarts a deleted backup. `activity` has the outcome. */
    async syncNow(): Promise<void> {
        const { stores, writeQueue, pendingRecords } = this.context;
        pendingRecords.retryRefused();
        if (stores.syncMeta.getState().isBackupDeleted) {
            markRecordsPending(stores);
            await writeQueue.flush();
            stores.syncMeta.setState(NO_BACKUP_META);
        }
        await this.engine.scheduler.requestSync();
    }

    /** Keeps the device's records and its pending edits. Works offline. */
    signOut(): Promise<void> {
        if (this.session.token !== null) this.session.revokeToken(this.session.token);
        return this.engine.endSession({ hasSessionExpired: false });
    }

    /** Opens the share sheet with everything that the server stores for the user. */
    async exportBackup(): Promise<void> {
        const { api, platform } = this.context;
        const text = await this.callAuthorized((authorization) => api.exportBackup(authorization));
        const date = new Date(platform.clock.now()).toISOString().slice(0, 'YYYY-MM-DD'.length);
        await platform.fileSharing.shareJsonFile(`reelcove-backup-${date}.json`, text);
    }

    deleteBackup(): Promise<void> {
        return this.deleteOnServer('/sync/backup', async () => this.engine.markBackupDeleted());
    }

    /** The device keeps its records, which then belong to no user. */
    deleteAccount(): Promise<void> {
        return this.deleteOnServer('/account', async () => {
            this.context.stores.syncMeta.setState({ ...NO_BACKUP_META, lastUserId: null });
            await this.engine.endSession({ hasSessionExpired: false });
        });
    }

    private async deleteOnServer(
        path: '/sync/backup' | '/account',
        onDeleted: () => Promise<void>,
    ): Promise<void> {
        const { scheduler } = this.engine;
        this.engine.interruptSync();
        try {
            await scheduler.runExclusively(async () => {
                await this.callAuthorized((authorization) =>
                    this.context.api.deleteResource(authorization, path),
                );
                await onDeleted();
            });
        } catch (error) {
            void scheduler.requestSync();
            throw error;
        }
    }

    private async callAuthorized<Result>(
        callApi: (authorization: Authorization) => Promise<Result>,
    ): Promise<Result> {
        const { token } = this.session;
        if (token === null) throw new SyncError('unauthorized', 'The device is signed out');
        try {
            return await callApi({ token });
        } catch (error) {
            if (hasErrorCode(error, 'unauthorized') && this.session.token === token) {
                await this.engine.endSession({ hasSessionExpired: true });
            }
            throw error;
        }
    }

    /** `lastUserId` changes only afterwards, so a crash leads to the same choice again. */
    private async prepareDeviceData(choice: DeviceDataChoice): Promise<void> {
        const { stores, writeQueue, accountRemoval } = this.dependencies;
        stores.syncMeta.setState(NO_BACKUP_META);
        await writeQueue.flush();
        if (choice === 'merge') {
            // Ids repeat across users, so a tombstone could delete a record of the new user.
            removeTombstones(stores);
            markRecordsPending(stores);
        } else {
            // A download outlives an account that another device removed.
            const accountIds = new Set([
                ...stores.accounts.getAll().map(({ id }) => id),
                ...stores.downloads.getAll().map(({ video }) => video.accountId),
            ]);
            for (const id of accountIds) await accountRemoval.removeAccount(id, 'device');
            removeAllRecords(stores);
            stores.playbackProgress.removeMany(
                stores.playbackProgress.getAll().map(({ id }) => id),
            );
        }
        await writeQueue.flush();
    }
}
