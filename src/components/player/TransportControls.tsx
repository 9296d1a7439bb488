import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { SKIP_DISTANCE_MS } from '@/constants/playback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { SessionState } from '@/stores/playbackStore';

const ACTION_ICONS = { play: 'play', pause: 'pause', replay: 'refresh' } as const;

interface TransportControlsProps {
    session: SessionState;
    /** Shows buffering in the play button, where it covers the video's own indicator. */
    showsBuffering?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function TransportControls({
    session,
    showsBuffering = false,
    style,
}: TransportControlsProps): ReactElement {
    const { tw, colors } = useTheme();
    const { t } = useTranslation();
    const { playback } = useServices();
    const stoppedAction = session.status === 'ended' ? 'replay' : 'play';
    const action = session.isPlaying ? 'pause' : stoppedAction;
    const isBuffering = session.status === 'loading';
    return (
        <DirectionView
            direction="ltr"
            style={[
                tw`flex-row items-center justify-between`,
                { pointerEvents: 'box-none' },
                style,
            ]}>
            <IconButton
                icon="play-skip-back"
                iconSize={26}
                label={t('player.previous')}
                onPress={() => playback.goToPrevious()}
            />
            <IconButton
                icon="rewind-10"
                iconSize={28}
                label={t('player.skipBack')}
                onPress={() => playback.transport.seekBy(-SKIP_DISTANCE_MS)}
            />
            <Pressable
                aria-label={t(`player.${action}`)}
                aria-busy={isBuffering}
                onPress={() => playback.transport.togglePlayback()}
                style={tw.style(
                    'h-18 w-18 items-center justify-center rounded-full bg-on-video',
                    action === 'play' && 'ps-1',
                )}>
                {showsBuffering && isBuffering ? (
                    <ActivityIndicator aria-hidden size="large" color={colors.video} />
                ) : (
                    <Icon name={ACTION_ICONS[action]} size={34} color="video" />
                )}
            </Pressable>
            <IconButton
                icon="fast-forward-10"
                iconSize={28}
                label={t('player.skipForward')}
                onPress={() => playback.transport.seekBy(SKIP_DISTANCE_MS)}
            />
            <IconButton
                icon="play-skip-forward"
                iconSize={26}
                label={t('player.next')}
                onPress={() => playback.goToNext()}
            />
        </DirectionView>
    );
}
