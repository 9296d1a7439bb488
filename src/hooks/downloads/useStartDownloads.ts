import { partition, uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isFormatPlayable } from '@/constants/playableFormats';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { VideoFile } from '@/types/video';

/** Queues downloads, after a warning about any format that this phone cannot play. */
export function useStartDownloads(): (files: readonly VideoFile[]) => void {
    const { downloads, platform } = useServices();
    const { askChoice, showToast } = useFeedback();
    const { t } = useTranslation();
    const viewAction = {
        label: t('downloads.toast.view'),
        onPress: () => router.navigate('/downloads'),
    };

    /** Returns null when the user cancels. */
    async function confirmFormats(files: VideoFile[]): Promise<VideoFile[] | null> {
        const [playableFiles, unplayableFiles] = partition(files, ({ ext }) =>
            isFormatPlayable(platform.device.os, ext),
        );
        if (unplayableFiles.length === 0) return files;
        const formats = uniq(unplayableFiles.map(({ ext }) => ext.toUpperCase())).join(', ');
        const actions = [
            { label: t('downloads.unplayable.downloadOthers'), choice: playableFiles },
            { label: t('downloads.unplayable.downloadAnyway'), choice: files },
        ];
        return askChoice({
            title: t('downloads.unplayable.title', { formats }),
            message: t('downloads.unplayable.message', { count: unplayableFiles.length }),
            actions: actions.filter(({ choice }) => choice.length > 0),
        });
    }

    /** Names the cause when the phone's network keeps every new download from starting. */
    function getStartMessage(files: VideoFile[]): string {
        const reason = files[0] && downloads.activity.accountWaits.get(files[0].accountId)?.reason;
        return reason === 'needsWifi' || reason === 'offline'
            ? t(`downloads.waiting.${reason}`)
            : t('downloads.toast.started', { count: files.length });
    }

    async function startDownloads(files: readonly VideoFile[]): Promise<void> {
        const newFiles = files.filter((file) => downloads.needsEnqueue(file));
        if (newFiles.length === 0) {
            return showToast(
                files.some((file) => downloads.canDownload(file))
                    ? { message: t('downloads.toast.alreadyAdded'), action: viewAction }
                    : { message: t('downloads.toast.nothingToDownload') },
            );
        }
        const confirmedFiles = await confirmFormats(newFiles);
        if (confirmedFiles === null) return;
        downloads.enqueueVideos(confirmedFiles);
        showToast({ message: getStartMessage(confirmedFiles), action: viewAction });
    }

    return (files) => void startDownloads(files);
}
