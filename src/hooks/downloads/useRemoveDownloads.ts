import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import type { Download } from '@/types/download';

interface DownloadRemoval {
    /** For unfinished downloads. Asks first, unless one download without any bytes is at stake. */
    cancelDownloads(downloads: readonly Download[]): Promise<void>;
    /** For completed downloads. Always asks first. */
    deleteDownloads(downloads: readonly Download[]): Promise<void>;
}

export function useRemoveDownloads(): DownloadRemoval {
    const service = useServices().downloads;
    const { askChoice, askConfirmation, showToast } = useFeedback();
    const { formatSize } = useFormat();
    const { t } = useTranslation();

    const getStoredBytes = (downloads: readonly Download[]): number =>
        sumBy(downloads, (download) => service.getStoredBytes(download));

    const removeDownloads = (downloads: readonly Download[]): Promise<void> =>
        service
            .removeDownloads(downloads.map(({ id }) => id))
            .catch(() => showToast({ message: t('downloads.delete.failed'), tone: 'danger' }));

    return {
        async cancelDownloads(downloads) {
            const count = downloads.length;
            const storedBytes = getStoredBytes(downloads);
            if (count === 1 && storedBytes === 0) return removeDownloads(downloads);
            const label = t('downloads.cancel.confirm', { count });
            const size = formatSize(storedBytes);
            const isConfirmed = await askChoice({
                title: t('downloads.cancel.title', { count }),
                message: storedBytes > 0 ? t('downloads.cancel.message', { size }) : undefined,
                actions: [{ label, choice: true, isDestructive: true }],
                dismissLabel: t('downloads.cancel.dismiss'),
            });
            if (isConfirmed) await removeDownloads(downloads);
        },
        async deleteDownloads(downloads) {
            const size = formatSize(getStoredBytes(downloads));
            const isConfirmed = await askConfirmation({
                title: t('downloads.delete.title', { count: downloads.length }),
                message: t('downloads.delete.message', { size }),
                confirmLabel: t('common.delete'),
                isDestructive: true,
            });
            if (isConfirmed) await removeDownloads(downloads);
        },
    };
}
