import { getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';
import type { AppLifecycle, DeviceInfo } from '@/platform/device';

export function createExpoDeviceInfo(): DeviceInfo {
    return {
        os: Platform.OS === 'ios' ? 'ios' : 'android',
        getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
        openSettings: () => Linking.openSettings(),
    };
}

export function createExpoLifecycle(): AppLifecycle {
    return {
        subscribe(listener) {
            const subscription = AppState.addEventListener('change', (state) => {
                // iOS reports `inactive` while a system sheet covers the app.
                if (state !== 'inactive') listener(state === 'active');
            });
            return () => subscription.remove();
        },
    };
}
