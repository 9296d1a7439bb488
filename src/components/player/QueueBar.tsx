import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { usePlaybackState } from '@/hooks/player/usePlayback';
import { useUpNext } from '@/hooks/player/useUpNext';
import { useTheme } from '@/hooks/useTheme';
import { getBaseName } from '@/utils/fileNames';
import { joinDetails } from '@/utils/text';
import { toVideo } from '@/utils/videos';
import { UpNextCard } from './UpNextCard';
import { VideoCard } from './VideoCard';

/** Names the next video and opens the queue. It becomes the Up next card before auto-play. */
export function QueueBar({ onPress }: { onPress: () => void }): ReactElement | null {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const queue = usePlaybackState((state) => state.queue);
    const nextIndex = usePlaybackState((state) => state.nextIndex);
    const upNext = useUpNext();
    const index = nextIndex ?? queue?.index ?? 0;
    const item = queue?.items[index];
    if (!queue || !item) return null;

    const detail = joinDetails(
        t(nextIndex === null ? 'player.queue.end' : 'player.queue.upNext'),
        t('common.position', { position: index + 1, total: queue.items.length }),
    );
    return (
        <BottomBar style={tw`px-3 pt-1`}>
            {upNext ? (
                <UpNextCard {...upNext} />
            ) : (
                <VideoCard
                    video={toVideo(item.file)}
                    detail={detail}
                    label={joinDetails(
                        t('player.queue.title'),
                        detail,
                        getBaseName(item.file.name),
                    )}
                    onPress={onPress}
                    indicator={<Icon name="list" />}
                />
            )}
        </BottomBar>
    );
}
