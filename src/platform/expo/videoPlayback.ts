import { isPictureInPictureSupported } from 'expo-video';
import { Platform } from 'react-native';
import type { VideoPlayback } from '@/platform/videoPlayback';
import { createExpoDisplay } from './display';
import { ExpoVideoEngine } from './ExpoVideoEngine';
import { ExpoAirPlayButton, ExpoVideoSurface } from './videoViews';

export function createExpoVideoPlayback(): VideoPlayback {
    return {
        createEngine: (source, onEvent) => new ExpoVideoEngine(source, onEvent),
        VideoSurface: ExpoVideoSurface,
        AirPlayButton: Platform.OS === 'ios' ? ExpoAirPlayButton : null,
        isPictureInPictureSupported,
        display: createExpoDisplay(),
    };
}
