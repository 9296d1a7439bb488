import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { UpNext } from '@/hooks/player/useUpNext';
import { useServices } from '@/hooks/useServices';
import { getBaseName } from '@/utils/fileNames';
import { VideoCard } from './VideoCard';

export function UpNextCard({ video, remainingSeconds }: UpNext): ReactElement {
    const { t } = useTranslation();
    const { playback } = useServices();
    return (
        <VideoCard
            video={video}
            detail={t('player.upNext.countdown', { seconds: remainingSeconds })}
            label={t('player.upNext.playNow', { title: getBaseName(video.name) })}
            onPress={() => playback.goToNext()}
            indicator={<Icon name="play-circle" size={32} color="accentText" />}>
            <IconButton
                icon="close"
                color="textSecondary"
                label={t('player.upNext.cancel')}
                onPress={() => playback.cancelAutoNext()}
            />
        </VideoCard>
    );
}
