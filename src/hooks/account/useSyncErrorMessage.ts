import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useNetwork';
import { SyncError } from '@/services/sync/SyncError';

const MINUTE_MS = 60_000;

/** Returns a function that says why an account action failed and what to do. */
export function useSyncErrorMessage(): (error: Error) => string {
    const { t } = useTranslation();
    const { formatDuration } = useFormat();
    const isOffline = useIsOffline();
    return (error) => {
        if (!(error instanceof SyncError)) return t('account.errors.unexpected');
        switch (error.code) {
            case 'invalid_code':
                return t('account.code.invalid');
            case 'validation_failed':
                return t('account.email.invalid');
            case 'unauthorized':
                return t('account.notices.sessionExpired');
            case 'rate_limited': {
                const minuteCount = Math.ceil((error.details.retryAfterMs || 1) / MINUTE_MS);
                const duration = formatDuration(minuteCount * MINUTE_MS);
                return t('account.errors.rateLimited', { duration });
            }
            case 'unreachable':
            case 'invalid_response':
                return t(isOffline ? 'account.errors.offline' : 'account.errors.unreachable');
            default:
                return t('account.errors.unavailable');
        }
    };
}
