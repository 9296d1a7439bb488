import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** iOS must list landscape for the Player, so `orientation` cannot set this for both platforms. */
const withAndroidPortrait: ConfigPlugin = (appConfig) =>
    withAndroidManifest(appConfig, (config) => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
        activity.$['android:screenOrientation'] = 'portrait';
        return config;
    });

export default withAndroidPortrait;
