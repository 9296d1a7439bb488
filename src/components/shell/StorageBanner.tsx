import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';
import { useDeviceSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';

/** Reports a failing write, or unreadable rows that the user has not been told about. */
export function StorageBanner(): ReactElement | null {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { stores, settings } = useServices();
    const isWriteFailing = useStore(stores.storageStatus, (status) => status.isWriteFailing);
    const quarantinedRowCount = useStore(
        stores.storageStatus,
        (status) => status.quarantinedRowCount,
    );
    const acknowledgedRowCount = useDeviceSetting('acknowledgedQuarantinedRowCount');

    if (isWriteFailing) {
        return (
            <Banner
                tone="danger"
                message={t('common.storage.writeFailing')}
                style={tw`mx-3 my-2`}
            />
        );
    }
    if (quarantinedRowCount <= acknowledgedRowCount) return null;
    return (
        <Banner
            tone="warning"
            message={t('common.storage.quarantined')}
            style={tw`mx-3 my-2`}
            action={{
                label: t('common.ok'),
                onPress: () =>
                    settings.updateDeviceSettings({
                        acknowledgedQuarantinedRowCount: quarantinedRowCount,
                    }),
            }}
        />
    );
}
