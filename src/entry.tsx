import '@expo/metro-runtime';
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createExpoPlatform } from '@/platform/expo';
import { readOAuthConfig } from '@/services/sources/oauth/readOAuthConfig';
import type { AppConfig } from '@/types/appConfig';
import { Root } from './Root';

const platform = createExpoPlatform();
const appConfig: AppConfig = {
    syncServerUrl: process.env.EXPO_PUBLIC_SYNC_SERVER_URL?.trim() || null,
    oauth: readOAuthConfig(platform.device.os),
};

registerRootComponent(() => <Root platform={platform} appConfig={appConfig} />);
