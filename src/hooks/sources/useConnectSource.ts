import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOAuthConnection } from '@/hooks/oauth/useOAuthConnection';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { connectLocalSource } from '@/services/sources/local/connectLocalSource';
import type { ProviderId } from '@/types/source';

interface SourceConnector {
    /** False for an OAuth provider that has no client id in this build. */
    isConfigured(provider: ProviderId): boolean;
    /**
     * Adds an account, or reconnects `accountId`. Resolves with the account id, or with null when
     * the user declines or when a form takes over.
     */
    connectSource(provider: ProviderId, accountId?: string): Promise<string | null>;
    isConnecting: boolean;
}

export function useConnectSource(): SourceConnector {
    const services = useServices();
    const router = useRouter();
    const oauth = useOAuthConnection();
    const { askConfirmation, showToast } = useFeedback();
    const { t } = useTranslation();

    async function connectLocal(): Promise<string | null> {
        const accountId = await connectLocalSource(services, t('common.providers.local'));
        if (accountId !== null) return accountId;
        const shouldOpenSettings = await askConfirmation({
            title: t('sources.permission.title'),
            message: t('sources.permission.message'),
            confirmLabel: t('sources.permission.openSettings'),
        });
        if (shouldOpenSettings) await services.platform.device.openSettings();
        return null;
    }

    return {
        isConnecting: oauth.isConnecting,
        isConfigured: (provider) =>
            provider === 'local' ||
            provider === 'webdav' ||
            provider === 's3' ||
            oauth.isConfigured(provider),
        async connectSource(provider, accountId) {
            if (provider === 'webdav' || provider === 's3') {
                const params = accountId === undefined ? {} : { accountId };
                router.navigate({ pathname: `/connect/${provider}`, params });
                return null;
            }
            if (provider !== 'local') return oauth.connect(provider, accountId);
            return connectLocal().catch(() => {
                showToast({ message: t('sources.permission.failed'), tone: 'danger' });
                return null;
            });
        },
    };
}
