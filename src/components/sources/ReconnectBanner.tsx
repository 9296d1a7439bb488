import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useReconnectAccount } from '@/hooks/sources/useReconnectAccount';
import type { SourceAccount } from '@/types/source';

/** For an account with the status `reauth`. */
export function ReconnectBanner({ account }: { account: SourceAccount }): ReactElement {
    const { t } = useTranslation();
    const reconnectAccount = useReconnectAccount();
    const isLocal = account.provider === 'local';
    return (
        <Banner
            tone="danger"
            message={
                isLocal
                    ? t('sources.permission.message')
                    : t('sourceErrors.unauthorized', { source: account.label })
            }
            action={{
                label: t(isLocal ? 'sources.permission.allow' : 'common.reconnect'),
                onPress: () => reconnectAccount(account.id),
            }}
        />
    );
}
