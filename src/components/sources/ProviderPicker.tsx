import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ProviderTile } from '@/components/ui/ProviderIcon';
import type { ProviderId } from '@/types/source';

const PROVIDERS: readonly ProviderId[] = [
    'gdrive',
    'onedrive',
    'dropbox',
    'yandex',
    'webdav',
    's3',
    'local',
];

interface ProviderPickerProps {
    isVisible: boolean;
    isConfigured: (provider: ProviderId) => boolean;
    onSelect: (provider: ProviderId) => void;
    onClose: () => void;
}

export function ProviderPicker({
    isConfigured,
    onSelect,
    ...props
}: ProviderPickerProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ActionSheet
            {...props}
            title={t('sources.add')}
            actions={PROVIDERS.map((provider) => {
                const isAvailable = isConfigured(provider);
                return {
                    label: t(`common.providers.${provider}`),
                    description: t(`sources.picker.${isAvailable ? provider : 'notConfigured'}`),
                    leading: <ProviderTile provider={provider} size={44} />,
                    hasChevron: isAvailable,
                    onPress: () => onSelect(provider),
                };
            })}
        />
    );
}
