import { useEffect, useEffectEvent } from 'react';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { Thumbnail } from '@/services/thumbnails/ThumbnailCache';
import type { Video } from '@/types/video';

/** Requests the video's thumbnail for as long as the component shows that video. */
export function useThumbnail(video: Video): Thumbnail | undefined {
    const { thumbnails } = useServices();
    const requestThumbnail = useEffectEvent(() => thumbnails.requestThumbnail(video));
    useEffect(() => requestThumbnail(), [video.id]);
    return useRecord(thumbnails.store, video.id);
}
