import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsOffline } from '@/hooks/useNetwork';
import { useTheme } from '@/hooks/useTheme';

/** Explains the dimmed rows of a list while the phone is offline. */
export function OfflineBanner(): ReactElement | null {
    const { tw } = useTheme();
    const { t } = useTranslation();
    if (!useIsOffline()) return null;
    return (
        <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={t('library.offline')}
            style={tw`mx-4 my-1`}
        />
    );
}
