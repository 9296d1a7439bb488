import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { FLOATING_SHADOW } from '@/constants/theme';
import { usePlaybackState, usePresentation, useQueueSummary } from '@/hooks/player/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { getBaseName } from '@/utils/fileNames';
import { VideoCard } from './VideoCard';

export function MiniPlayer(): ReactElement | null {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const router = useRouter();
    const { playback, platform } = useServices();
    const { VideoSurface } = platform.videoPlayback;
    const session = usePlaybackState((state) => state.session);
    const isScreenOpen = usePresentation('isScreenOpen');
    const queueSummary = useQueueSummary();
    if (!session || isScreenOpen) return null;

    const { video, engine, isPlaying, failure } = session;
    return (
        <VideoCard
            video={video}
            detail={failure ? t('player.failure.title') : queueSummary || t('player.nowPlaying')}
            label={t('player.open', { title: getBaseName(video.name) })}
            onPress={() => router.navigate('/player')}
            liveFrame={engine && <VideoSurface engine={engine} contentFit="cover" />}
            style={[tw`mx-2 mb-2 mt-1 border border-border`, { boxShadow: FLOATING_SHADOW }]}>
            <IconButton
                icon={isPlaying ? 'pause' : 'play'}
                iconSize={24}
                label={t(isPlaying ? 'player.pause' : 'player.play')}
                onPress={() => playback.transport.togglePlayback()}
            />
            <IconButton
                icon="close"
                color="textSecondary"
                label={t('player.stop')}
                onPress={() => playback.closeQueue()}
            />
        </VideoCard>
    );
}
