import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';

export function ClearCacheRow(): ReactElement {
    const { t } = useTranslation();
    const { formatSize } = useFormat();
    const { askConfirmation, showToast } = useFeedback();
    const { directories } = useServices();
    const sizeBytes = useSyncExternalStore(
        (listener) => directories.subscribeToCache(listener),
        () => directories.getCacheSizeBytes(),
    );

    async function clearCache(): Promise<void> {
        const isConfirmed = await askConfirmation({
            title: t('settings.clearCacheTitle'),
            message: t('settings.clearCacheMessage'),
            confirmLabel: t('common.clear'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await directories.clearCache().then(
            () => showToast({ message: t('settings.cacheCleared') }),
            () => showToast({ message: t('settings.cacheNotCleared'), tone: 'danger' }),
        );
    }

    return (
        <ListRow
            label={t('settings.clearCache')}
            leading="trash-outline"
            value={formatSize(sizeBytes)}
            onPress={clearCache}
        />
    );
}
