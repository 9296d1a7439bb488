import { VideoAirPlayButton, VideoView } from 'expo-video';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoSurfaceProps } from '@/platform/videoPlayback';
import type { ExpoVideoEngine } from './ExpoVideoEngine';

const styles = StyleSheet.create({
    surface: { width: '100%', height: '100%' },
    airPlayButton: { width: 44, height: 44 },
});

export function ExpoVideoSurface({
    engine,
    contentFit,
    onPictureInPictureChange,
    ref,
}: VideoSurfaceProps): ReactElement {
    const viewRef = useRef<VideoView>(null);
    useImperativeHandle(ref, () => ({
        startPictureInPicture: async () => viewRef.current?.startPictureInPicture(),
    }));
    return (
        <VideoView
            ref={viewRef}
            player={(engine as ExpoVideoEngine | null)?.player ?? null}
            style={styles.surface}
            contentFit={contentFit}
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            allowsPictureInPicture={onPictureInPictureChange !== undefined}
            onPictureInPictureStart={() => onPictureInPictureChange?.(true)}
            onPictureInPictureStop={() => onPictureInPictureChange?.(false)}
        />
    );
}

export function ExpoAirPlayButton(props: { color: string; activeColor: string }): ReactElement {
    return (
        <VideoAirPlayButton
            tint={props.color}
            activeTint={props.activeColor}
            style={styles.airPlayButton}
        />
    );
}
