import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { VideoSurfaceHandle } from '@/platform/videoPlayback';

export function usePictureInPicture(surfaceRef: RefObject<VideoSurfaceHandle | null>): () => void {
    const { presentation } = useServices().playback;
    const { showToast } = useFeedback();
    const { t } = useTranslation();
    return () => {
        // Android reports the move to the background first, which would pause playback.
        presentation.setPictureInPicture(true);
        surfaceRef.current?.startPictureInPicture().catch(() => {
            presentation.setPictureInPicture(false);
            showToast({ message: t('player.pictureInPictureFailed') });
        });
    };
}
