import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MOTION_DURATION_MS } from '@/constants/theme';
import type { ControlsVisibility } from '@/hooks/player/useControlsVisibility';
import { useFullscreenInsets } from '@/hooks/player/useFullscreenInsets';
import { usePresentation } from '@/hooks/player/usePlayback';
import { useUpNext } from '@/hooks/player/useUpNext';
import { useServices } from '@/hooks/useServices';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';
import type { SessionState } from '@/stores/playbackStore';
import { OptionButtons, OutputButtons } from './OptionButtons';
import type { PlayerActions } from './playerActions';
import { FullscreenHeader } from './PlayerHeader';
import { SeekBar } from './SeekBar';
import { TransportControls } from './TransportControls';
import { UpNextCard } from './UpNextCard';

/** The Up next card sits below the header, clear of the transport and the subtitles. */
const HEADER_HEIGHT = 54;

interface FullscreenControlsProps {
    session: SessionState;
    actions: PlayerActions;
    controls: ControlsVisibility;
}

export function FullscreenControls(props: FullscreenControlsProps): ReactElement {
    const { tw } = useTheme();
    const isLocked = usePresentation('isLocked');
    const { isVisible, showControls } = props.controls;
    // A drag's readout takes the header's position.
    const hasReadout = useStore(
        useServices().playback.gestures.feedback,
        (feedback) => feedback !== null && feedback.type !== 'skip',
    );
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isVisible && !hasReadout ? 1 : 0, { duration: MOTION_DURATION_MS }),
    }));
    return (
        <>
            <Animated.View
                aria-hidden={!isVisible}
                pointerEvents={isVisible ? 'box-none' : 'none'}
                onTouchStart={showControls}
                style={[tw`absolute inset-0`, fadeStyle]}>
                {isLocked ? <UnlockButton /> : <ControlBands {...props} />}
            </Animated.View>
            {!isLocked && <FloatingUpNext />}
        </>
    );
}

function ControlBands({ session, actions, controls }: FullscreenControlsProps): ReactElement {
    const { tw, colors } = useTheme();
    const { t } = useTranslation();
    const { presentation } = useServices().playback;
    const insets = useFullscreenInsets();
    return (
        <View pointerEvents="box-none" style={[tw`flex-1 justify-between`, insets]}>
            <LinearGradient
                colors={[colors.videoScrim, colors.scrim, colors.videoScrim]}
                style={[tw`absolute inset-0 opacity-80`, { pointerEvents: 'none' }]}
            />
            <FullscreenHeader video={session.video} actions={actions}>
                <IconButton
                    icon="lock-open-outline"
                    label={t('player.lock')}
                    onPress={() => presentation.setLocked(true)}
                />
                <OutputButtons actions={actions} color="onVideo" />
            </FullscreenHeader>
            <TransportControls
                session={session}
                showsBuffering
                style={tw`mt-6 w-full max-w-104 self-center px-2`}
            />
            <View style={tw`px-5`}>
                <SeekBar durationMs={session.durationMs} onScrub={controls.showControls}>
                    <View style={tw`-me-3 flex-row items-center gap-0.5`}>
                        <OptionButtons actions={actions} color="onVideo" />
                        <IconButton
                            icon="list"
                            iconSize={24}
                            label={t('player.queue.title')}
                            onPress={() => actions.openSheet('queue')}
                        />
                        <IconButton
                            icon="fullscreen-exit"
                            iconSize={26}
                            label={t('player.exitFullscreen')}
                            onPress={() => presentation.setFullscreen(false)}
                        />
                    </View>
                </SeekBar>
            </View>
        </View>
    );
}

function UnlockButton(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { presentation } = useServices().playback;
    const insets = useFullscreenInsets();
    return (
        <View pointerEvents="box-none" style={[tw`flex-1 items-center justify-end`, insets]}>
            <Button
                variant="inverse"
                icon="lock-closed"
                label={t('player.unlock')}
                onPress={() => presentation.setLocked(false)}
                style={tw`mb-4`}
            />
        </View>
    );
}

function FloatingUpNext(): ReactElement | null {
    const { tw } = useTheme();
    const insets = useFullscreenInsets();
    const upNext = useUpNext();
    const { isTextLarge } = useTextLayout();
    if (!upNext) return null;
    const top = insets.paddingTop + HEADER_HEIGHT;
    return (
        <View
            style={[
                tw.style('absolute', isTextLarge ? 'w-100' : 'w-76'),
                { top, end: insets.paddingHorizontal + 8 },
            ]}>
            <UpNextCard {...upNext} />
        </View>
    );
}
