import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStartDownloads } from '@/hooks/downloads/useStartDownloads';
import { usePlayVideos } from '@/hooks/player/usePlayVideos';
import { useReconnectAccount } from '@/hooks/sources/useReconnectAccount';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { getAccount, getVideoAvailability } from '@/stores/selectors';
import type { VideoFile } from '@/types/video';
import { toVideo } from '@/utils/videos';

type PlayVideos = ReturnType<typeof usePlayVideos>;

/**
 * Plays like `usePlayVideos`. When the video at `startIndex` is unavailable, or without one every
 * video is, it says why and offers the remedy instead.
 */
export function useOpenVideos(): PlayVideos {
    const { t } = useTranslation();
    const { stores } = useServices();
    const { askChoice, showAlert } = useFeedback();
    const playVideos = usePlayVideos();
    const startDownloads = useStartDownloads();
    const reconnectAccount = useReconnectAccount();

    async function explainUnavailability(file: VideoFile): Promise<void> {
        const reason = getVideoAvailability(stores, toVideo(file));
        if (reason === 'available') return;
        const source = getAccount(stores, file.accountId)?.label ?? '';
        const text = {
            title: t(`videos.unavailable.${reason}.title`, { source }),
            message: t(`videos.unavailable.${reason}.message`, { source }),
        };
        if (reason === 'onAnotherDevice') return showAlert(text);
        const actions = [{ label: t(`videos.unavailable.${reason}.remedy`), choice: true }];
        if (!(await askChoice({ ...text, actions }))) return;
        if (reason === 'offline') startDownloads([file]);
        else if (reason === 'sourceRemoved') router.navigate('/sources?add=1');
        else reconnectAccount(file.accountId);
    }

    return (files, options) => {
        const { startIndex } = options;
        const candidates =
            startIndex === undefined ? files : files.slice(startIndex, startIndex + 1);
        const canPlay = candidates.some(
            (file) => getVideoAvailability(stores, toVideo(file)) === 'available',
        );
        if (canPlay) playVideos(files, options);
        else if (candidates[0]) void explainUnavailability(candidates[0]);
    };
}
