import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SubtitleOverlay } from '@/components/subtitles/SubtitleOverlay';
import { IconButton } from '@/components/ui/IconButton';
import { useControlsVisibility } from '@/hooks/player/useControlsVisibility';
import { usePlaybackPosition, usePresentation } from '@/hooks/player/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { VideoSurfaceHandle } from '@/platform/videoPlayback';
import type { SessionState } from '@/stores/playbackStore';
import type { Video } from '@/types/video';
import { FullscreenControls } from './FullscreenControls';
import { GestureFeedbackView } from './GestureFeedbackView';
import { GestureLayer } from './GestureLayer';
import type { PlayerActions } from './playerActions';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const SUBTITLE_INSETS = { portrait: 8, fullscreen: 24, aboveControls: 104 };

interface VideoStageProps {
    session: SessionState;
    surfaceRef: Ref<VideoSurfaceHandle>;
    actions: PlayerActions;
    isSheetOpen: boolean;
}

/** The video and everything drawn over it. */
export function VideoStage({
    session,
    surfaceRef,
    actions,
    isSheetOpen,
}: VideoStageProps): ReactElement {
    const { tw, colors } = useTheme();
    const { t } = useTranslation();
    const { playback, platform } = useServices();
    const { VideoSurface } = platform.videoPlayback;
    const isFullscreen = usePresentation('isFullscreen');
    const isScreenOpen = usePresentation('isScreenOpen');
    const contentFit = usePresentation('contentFit');
    const controls = useControlsVisibility(isFullscreen && session.isPlaying && !isSheetOpen);
    const hasOverlaidControls = isFullscreen && controls.isVisible;
    const fullscreenInset = SUBTITLE_INSETS[controls.isVisible ? 'aboveControls' : 'fullscreen'];
    const aspectRatio = session.tracks.aspectRatio ?? DEFAULT_ASPECT_RATIO;

    return (
        <View
            style={[
                tw`w-full bg-video`,
                isFullscreen ? tw`flex-1` : [tw`max-h-[55%] min-h-32 shrink`, { aspectRatio }],
            ]}>
            <View style={tw`absolute inset-0`}>
                <VideoSurface
                    ref={surfaceRef}
                    engine={isScreenOpen ? session.engine : null}
                    contentFit={contentFit}
                    onPictureInPictureChange={(isActive) =>
                        playback.presentation.setPictureInPicture(isActive)
                    }
                />
            </View>
            <GestureLayer
                onTap={
                    isFullscreen
                        ? controls.toggleControls
                        : () => playback.transport.togglePlayback()
                }
                onReveal={isFullscreen && !controls.isVisible ? controls.showControls : undefined}
            />
            <View style={[tw`absolute inset-0 justify-center`, { pointerEvents: 'none' }]}>
                <Subtitles
                    video={session.video}
                    bottomInset={isFullscreen ? fullscreenInset : SUBTITLE_INSETS.portrait}
                />
                {session.status === 'loading' && !hasOverlaidControls && (
                    <ActivityIndicator
                        size="large"
                        color={colors.onVideo}
                        aria-label={t('player.buffering')}
                    />
                )}
            </View>
            {isFullscreen ? (
                <FullscreenControls session={session} actions={actions} controls={controls} />
            ) : (
                <IconButton
                    icon="fullscreen"
                    iconSize={24}
                    background="scrim"
                    label={t('player.enterFullscreen')}
                    onPress={() => playback.presentation.setFullscreen(true)}
                    style={tw`absolute bottom-2 end-2`}
                />
            )}
            <GestureFeedbackView />
        </View>
    );
}

function Subtitles(props: { video: Video; bottomInset: number }): ReactElement {
    const positionMs = usePlaybackPosition((position) => position.positionMs);
    return <SubtitleOverlay positionMs={positionMs} {...props} />;
}
