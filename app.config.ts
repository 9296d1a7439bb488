import type { ConfigContext, ExpoConfig } from 'expo/config';
import settings from './src/i18n/en/settings.json';

function toUsageDescriptions({ permissions }: typeof settings): Record<string, string> {
    return {
        NSPhotoLibraryUsageDescription: permissions.photoLibrary,
        NSLocalNetworkUsageDescription: permissions.localNetwork,
    };
}

/** Adds the permission prompts to app.json, from the app's translations. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
    return {
        ...config,
        ios: {
            ...config.ios,
            infoPlist: { ...config.ios?.infoPlist, ...toUsageDescriptions(settings) },
        },
    };
}
