import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Display } from '@/platform/videoPlayback';

const KEEP_AWAKE_TAG = 'playback';

export function createExpoDisplay(): Display {
    let originalBrightness: Promise<number> | null = null;
    return {
        async setFullscreen(isFullscreen) {
            if (Platform.OS === 'android') NavigationBar.setHidden(isFullscreen);
            await lockAsync(isFullscreen ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP);
        },
        setKeepAwake: (shouldKeepAwake) =>
            shouldKeepAwake
                ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
                : deactivateKeepAwake(KEEP_AWAKE_TAG),
        isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
        getBrightness: () => Brightness.getBrightnessAsync(),
        async setBrightness(brightness) {
            originalBrightness ??= Brightness.getBrightnessAsync();
            await originalBrightness;
            await Brightness.setBrightnessAsync(brightness);
        },
        async restoreBrightness() {
            const brightness = originalBrightness;
            if (brightness === null) return;
            originalBrightness = null;
            // Android overrides the brightness of one window; iOS changes the system's value.
            if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
            else await Brightness.setBrightnessAsync(await brightness);
        },
    };
}
