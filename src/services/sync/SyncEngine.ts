import { LiveSocket } from './LiveSocket';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './SyncContext';
import { hasErrorCode } from './SyncError';
import { SyncScheduler } from './SyncScheduler';
import type { SyncSession } from './SyncSession';

/** Runs a sync on each trigger, and keeps the socket open while a sync could run. */
export class SyncEngine {
    readonly scheduler: SyncScheduler;
    private readonly socket = new LiveSocket(() => void this.scheduler.requestSync());
    private unsubscribers: (() => void)[] = [];
    private isRunning = false;
    private isForeground = true;

    constructor(
        private readonly context: SyncContext,
        private readonly session: SyncSession,
        private readonly serverUrl: string | null,
    ) {
        this.scheduler = new SyncScheduler(context.platform.clock, (signal) =>
            this.runSync(signal),
        );
    }

    start(): void {
        const { pendingRecords, stores, platform } = this.context;
        this.isRunning = true;
        this.unsubscribers = [
            pendingRecords.trackChanges(() => {
                if (this.getSyncToken() !== null) this.scheduler.requestSyncAfterEdit();
            }),
            stores.network.subscribe(() => {
                // A connection from the previous network would hang until its timeout.
                this.interruptSync();
                void this.scheduler.requestSync();
            }),
            platform.lifecycle.subscribe((isForeground) => {
                this.isForeground = isForeground;
                if (isForeground) void this.scheduler.requestSync();
                else this.socket.close();
            }),
        ];
        void this.scheduler.requestSync();
    }

    stop(): void {
        this.isRunning = false;
        for (const unsubscribe of this.unsubscribers) unsubscribe();
        this.interruptSync();
    }

    /** Ends the running sync, the retry timer and the socket. The next sync opens the socket. */
    interruptSync(): void {
        this.scheduler.cancelSync();
        this.socket.close();
    }

    /** Keeps every local record, and stops syncing until the user starts a new backup. */
    markBackupDeleted(): void {
        this.context.stores.syncMeta.setState({ isBackupDeleted: true });
        this.context.activity.setState({ hasFailed: false });
        this.interruptSync();
    }

    endSession(reason: { hasSessionExpired: boolean }): Promise<void> {
        this.interruptSync();
        return this.session.clearSession(reason);
    }

    /** Returns null when no sync may run now. */
    private getSyncToken(): string | null {
        const { network, syncMeta } = this.context.stores;
        const canSync =
            this.isRunning &&
            this.serverUrl !== null &&
            network.getState().isConnected &&
            !syncMeta.getState().isBackupDeleted;
        return canSync ? this.session.token : null;
    }

    private async runSync(signal: AbortSignal): Promise<void> {
        const { activity, stores, platform } = this.context;
        const token = this.getSyncToken();
        if (token === null) return;
        if (this.isForeground && this.serverUrl) this.socket.open(this.serverUrl, token);
        activity.setState({ isSyncing: true });
        try {
            const serverTime = await pullChanges(this.context, { token, signal });
            await pushChanges(this.context, { token, signal }, serverTime);
            const lastSyncedAt = new Date(platform.clock.now()).toISOString();
            stores.syncMeta.setState({ lastSyncedAt });
            activity.setState({ hasFailed: false });
        } catch (error) {
            if (!signal.aborted) await this.handleFailure(error);
        } finally {
            activity.setState({ isSyncing: false });
        }
    }

    /** Rethrows a failure that a retry can fix. */
    private async handleFailure(error: unknown): Promise<void> {
        if (hasErrorCode(error, 'unauthorized')) {
            return this.endSession({ hasSessionExpired: true });
        }
        if (hasErrorCode(error, 'backup_replaced')) return this.markBackupDeleted();
        this.context.activity.setState({ hasFailed: true });
        throw error;
    }
}
