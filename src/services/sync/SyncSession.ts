import { noop } from 'es-toolkit';
import { getPreferences } from '@/stores/selectors';
import type { VerifyResponse } from './SyncApi';
import type { SyncContext } from './SyncContext';
import { normalizeEmail } from './signInInput';

const SESSION_TOKEN_KEY = 'sync.token';
export const CODE_RESEND_DELAY_MS = 60_000;

/** A code that the server accepted. The device is not signed in until `saveSignIn`. */
export interface VerifiedSignIn extends VerifyResponse {
    email: string;
}

/** Obtains, stores and ends the session. */
export class SyncSession {
    /** Null while signed out. */
    token: string | null = null;

    constructor(private readonly context: SyncContext) {}

    /** The token and `userId` are stored apart, so a restore or a crash can leave only one. */
    async loadToken(): Promise<void> {
        const { secrets, stores } = this.context;
        // A token that cannot be decrypted ends the session, and must not prevent the launch.
        const token = await secrets.readSecret<string>(SESSION_TOKEN_KEY).catch(() => null);
        const hasUser = stores.syncMeta.getState().userId !== null;
        if (hasUser && token !== null) this.token = token;
        else if (hasUser || token !== null) {
            await this.clearSession({ hasSessionExpired: hasUser }).catch(noop);
        }
    }

    /** Keeps a code that was just sent: a new one would void it and count toward the limit. */
    async requestCode(typedEmail: string): Promise<void> {
        const { api, stores, activity, platform } = this.context;
        const email = normalizeEmail(typedEmail);
        const { codeRequest } = activity.getState();
        const isRecent =
            codeRequest?.email === email &&
            platform.clock.now() < codeRequest.requestedAt + CODE_RESEND_DELAY_MS;
        if (isRecent) return;
        await api.requestCode({ email, language: getPreferences(stores).language });
        activity.setState({ codeRequest: { email, requestedAt: platform.clock.now() } });
    }

    async verifyCode(typedEmail: string, code: string): Promise<VerifiedSignIn> {
        const email = normalizeEmail(typedEmail);
        return { ...(await this.context.api.verifyCode({ email, code })), email };
    }

    async saveSignIn({ token, userId, displayName, email }: VerifiedSignIn): Promise<void> {
        const { secrets, stores, writeQueue } = this.context;
        await secrets.writeSecret(SESSION_TOKEN_KEY, token);
        this.token = token;
        stores.syncMeta.setState({
            userId,
            lastUserId: userId,
            displayName,
            email,
            hasSessionExpired: false,
        });
        await writeQueue.flush();
    }

    async clearSession({ hasSessionExpired }: { hasSessionExpired: boolean }): Promise<void> {
        const { secrets, stores, activity } = this.context;
        this.token = null;
        stores.syncMeta.setState({
            userId: null,
            displayName: null,
            email: null,
            hasSessionExpired,
        });
        activity.setState({ hasFailed: false, hasUnreadableRecords: false, codeRequest: null });
        await secrets.removeSecret(SESSION_TOKEN_KEY);
    }

    /** The code is used up, so the next sign-in needs a new one. */
    discardSignIn({ token }: VerifiedSignIn): void {
        this.revokeToken(token);
        this.context.activity.setState({ codeRequest: null });
    }

    /** Does not wait for the server: a token that it never hears about is deleted and expires. */
    revokeToken(token: string): void {
        this.context.api.deleteResource({ token }, '/auth/session').catch(noop);
    }
}
