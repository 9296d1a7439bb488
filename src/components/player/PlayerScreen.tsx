import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePictureInPicture } from '@/hooks/player/usePictureInPicture';
import { usePlaybackState, usePresentation } from '@/hooks/player/usePlayback';
import { usePlayerRoute } from '@/hooks/player/usePlayerRoute';
import { ThemeContext, THEMES } from '@/hooks/useTheme';
import type { VideoSurfaceHandle } from '@/platform/videoPlayback';
import { PlaybackFailureView } from './PlaybackFailureView';
import type { PlayerActions, PlayerSheet } from './playerActions';
import { PortraitHeader } from './PlayerHeader';
import { PlayerSheets } from './PlayerSheets';
import { PortraitControls } from './PortraitControls';
import { QueueBar } from './QueueBar';
import { VideoStage } from './VideoStage';

const { tw, colors } = THEMES.dark;

export function PlayerScreen(): ReactElement {
    const insets = useSafeAreaInsets();
    const session = usePlaybackState((state) => state.session);
    const isFullscreen = usePresentation('isFullscreen');
    const isScreenOpen = usePresentation('isScreenOpen');
    const surfaceRef = useRef<VideoSurfaceHandle>(null);
    const [sheet, setSheet] = useState<PlayerSheet | null>(null);
    const actions: PlayerActions = {
        minimizePlayer: usePlayerRoute(),
        openSheet: setSheet,
        startPictureInPicture: usePictureInPicture(surfaceRef),
    };

    if (!session) return <View style={tw`flex-1 bg-video`} />;

    const isPortrait = !isFullscreen;
    const portraitInsets = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 12) };
    // The stage keeps its position in the tree, so a layout change does not remount the video.
    return (
        <ThemeContext value={THEMES.dark}>
            <View style={[tw`flex-1 bg-video`, isPortrait && portraitInsets]}>
                {isScreenOpen && <StatusBar style="light" hidden={isFullscreen} />}
                {isPortrait && (
                    <LinearGradient
                        colors={[colors.playerGlow, colors.video]}
                        style={tw`absolute inset-x-0 top-0 h-1/2`}
                    />
                )}
                {isPortrait && <PortraitHeader actions={actions} />}
                {session.failure ? (
                    <PlaybackFailureView
                        video={session.video}
                        failure={session.failure}
                        actions={actions}
                    />
                ) : (
                    <View style={tw`flex-1 justify-center`}>
                        <VideoStage
                            session={session}
                            surfaceRef={surfaceRef}
                            actions={actions}
                            isSheetOpen={sheet !== null}
                        />
                        {isPortrait && <PortraitControls session={session} actions={actions} />}
                    </View>
                )}
                {isPortrait && <QueueBar onPress={() => setSheet('queue')} />}
            </View>
            <PlayerSheets session={session} sheet={sheet} onChange={setSheet} />
        </ThemeContext>
    );
}
