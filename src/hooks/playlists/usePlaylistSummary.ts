import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/utils/text';
import { usePlaylistDuration, usePlaylistItems } from './usePlaylists';

/** "14 videos · 4 h 12 min". While some durations are unknown, the total is a lower bound. */
export function usePlaylistSummary(playlistId: string): string {
    const { t } = useTranslation();
    const { formatDuration } = useFormat();
    const count = usePlaylistItems(playlistId).length;
    const { knownDurationMs, isComplete } = usePlaylistDuration(playlistId);
    const duration = formatDuration(knownDurationMs);
    return joinDetails(
        t('common.videoCount', { count }),
        knownDurationMs > 0 &&
            (isComplete ? duration : t('playlists.durationLowerBound', { duration })),
    );
}
