import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import {
    connectOAuthAccount,
    type ConnectionOutcome,
    type ConnectionRefusal,
} from '@/services/sources/oauth/connectOAuthAccount';
import { SourceError } from '@/services/sources/SourceError';
import { getAccount } from '@/stores/selectors';
import type { OAuthProviderId, SourceAccount } from '@/types/source';

export interface OAuthConnection {
    /** False when this build has no client id for `provider`. */
    isConfigured(provider: OAuthProviderId): boolean;
    /**
     * Adds an account, or reconnects `accountId`. Shows its own messages, and resolves with the
     * account's id, or with null when no account was connected.
     */
    connect(provider: OAuthProviderId, accountId?: string): Promise<string | null>;
    isConnecting: boolean;
}

type Attempt = ConnectionOutcome | { type: 'failed'; error: unknown };

interface Explanation {
    title: string;
    message: string;
}

export function useOAuthConnection(): OAuthConnection {
    const services = useServices();
    const { showToast, showAlert, askConfirmation } = useFeedback();
    const { t } = useTranslation();
    const [isConnecting, setIsConnecting] = useState(false);
    // State changes only with the next render, which is too late to ignore a double tap.
    const isAttemptRunningRef = useRef(false);

    async function runAttempt(provider: OAuthProviderId, accountId?: string): Promise<Attempt> {
        if (isAttemptRunningRef.current) return { type: 'cancelled' };
        isAttemptRunningRef.current = true;
        setIsConnecting(true);
        const attempt = await connectOAuthAccount(services, provider, accountId).catch(
            (error: unknown): Attempt => ({ type: 'failed', error }),
        );
        isAttemptRunningRef.current = false;
        setIsConnecting(false);
        return attempt;
    }

    function explainRefusal(
        reason: ConnectionRefusal,
        source: string,
        account: SourceAccount | null,
    ): Explanation {
        const title = t(`oauth.${reason}.title`, { source });
        const userName = account?.config && 'userName' in account.config && account.config.userName;
        return reason === 'differentUser' && userName
            ? { title, message: t('oauth.differentUser.messageWithUser', { source, userName }) }
            : { title, message: t(`oauth.${reason}.message`, { source }) };
    }

    function explainFailure(error: unknown, source: string): Explanation {
        const title = t('oauth.failedTitle', { source });
        if (!(error instanceof SourceError))
            return { title, message: t('oauth.unexpectedFailure') };
        if (error.kind === 'unauthorized')
            return explainRefusal('authorizationFailed', source, null);
        // The shared message asks to check an address, which the user never typed here.
        const isUnreachable = error.kind === 'hostUnreachable';
        const messageKey = isUnreachable
            ? 'oauth.unreachable'
            : (`sourceErrors.${error.kind}` as const);
        return { title, message: t(messageKey, { source }) };
    }

    async function connect(provider: OAuthProviderId, accountId?: string): Promise<string | null> {
        const attempt = await runAttempt(provider, accountId);
        if (attempt.type === 'cancelled') return null;
        if ('accountId' in attempt) {
            const source = getAccount(services.stores, attempt.accountId)?.label;
            showToast({ message: t(`oauth.${attempt.type}`, { source }) });
            return attempt.accountId;
        }

        const source = t(`common.providers.${provider}`);
        const account = accountId ? getAccount(services.stores, accountId) : null;
        const explanation =
            attempt.type === 'failed'
                ? explainFailure(attempt.error, source)
                : explainRefusal(attempt.reason, source, account);
        if (!isConfigured(provider)) {
            await showAlert(explanation);
            return null;
        }
        const confirmLabel = t('common.retry');
        const shouldRetry = await askConfirmation({ ...explanation, confirmLabel });
        return shouldRetry ? connect(provider, accountId) : null;
    }

    function isConfigured(provider: OAuthProviderId): boolean {
        return services.appConfig.oauth[provider] !== undefined;
    }

    return { isConfigured, connect, isConnecting };
}
