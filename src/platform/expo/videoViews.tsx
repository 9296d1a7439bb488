import { delay } from 'es-toolkit';
import { VideoAirPlayButton, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { VideoSurfaceProps } from '@/platform/videoPlayback';
import type { ExpoVideoEngine } from './ExpoVideoEngine';
import { pinPlayer } from './nativePlayers';

const PICTURE_IN_PICTURE_TIMEOUT_MS = 3000;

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
    const hasWindowOpenedRef = useRef(false);
    const [pinnedPlayer, setPinnedPlayer] = useState<VideoPlayer | null>(null);
    const player = (engine as ExpoVideoEngine | null)?.player ?? null;
    const allowsPictureInPicture = onPictureInPictureChange !== undefined;

    useEffect(() => (pinnedPlayer ? pinPlayer(pinnedPlayer) : undefined), [pinnedPlayer]);

    useImperativeHandle(ref, () => ({
        async startPictureInPicture() {
            hasWindowOpenedRef.current = false;
            // It also resolves when the user has turned picture in picture off for the app.
            await viewRef.current?.startPictureInPicture();
            await delay(PICTURE_IN_PICTURE_TIMEOUT_MS);
            if (hasWindowOpenedRef.current) return;
            throw new Error(
                `Picture in picture did not start: timeoutMs=${PICTURE_IN_PICTURE_TIMEOUT_MS}`,
            );
        },
    }));

    function handlePictureInPicture(isActive: boolean): void {
        if (isActive) hasWindowOpenedRef.current = true;
        if (Platform.OS === 'android') setPinnedPlayer(isActive ? player : null);
        onPictureInPictureChange?.(isActive);
    }

    return (
        <VideoView
            ref={viewRef}
            player={player}
            style={styles.surface}
            contentFit={contentFit}
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            allowsPictureInPicture={allowsPictureInPicture}
            onPictureInPictureStart={() => handlePictureInPicture(true)}
            onPictureInPictureStop={() => handlePictureInPicture(false)}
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
