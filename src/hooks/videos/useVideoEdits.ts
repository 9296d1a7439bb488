import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { VideoFile } from '@/types/video';
import { toVideo } from '@/utils/videos';

export interface VideoEdits {
    addToLibrary(files: readonly VideoFile[]): void;
    removeFromLibrary(files: readonly VideoFile[]): void;
    removeFromContinueWatching(file: VideoFile): void;
    playNext(files: readonly VideoFile[]): void;
}

/** Each edit confirms itself in a toast, with Undo when it removes something. */
export function useVideoEdits(): VideoEdits {
    const { t } = useTranslation();
    const { library, playback } = useServices();
    const { showToast } = useFeedback();
    return {
        addToLibrary(files) {
            const count = library.addVideos(files);
            showToast({ message: t('videos.toasts.addedToLibrary', { count }) });
        },
        removeFromLibrary(files) {
            const entries = library.removeVideos(files.map((file) => toVideo(file).id));
            showToast({
                message: t('videos.toasts.removedFromLibrary', { count: entries.length }),
                action: { label: t('common.undo'), onPress: () => library.restoreEntries(entries) },
            });
        },
        removeFromContinueWatching(file) {
            const { id } = toVideo(file);
            const positionMs = library.history.clearPosition(id);
            showToast({
                message: t('videos.toasts.removedFromContinueWatching'),
                action: {
                    label: t('common.undo'),
                    onPress: () => library.history.restorePosition(id, positionMs),
                },
            });
        },
        playNext(files) {
            playback.playNext(files);
            showToast({ message: t('videos.toasts.playingNext', { count: files.length }) });
        },
    };
}
