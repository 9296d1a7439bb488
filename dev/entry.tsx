import '@expo/metro-runtime';
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform as NativePlatform } from 'react-native';
import type { Platform } from '@/platform';
import { Root, type RootProps } from '@/Root';
import { getGatewayUrl } from './platform/gatewayUrl';

/** A phone keeps the real device services. Their modules fail on import in a browser. */
async function createPlatform(): Promise<Platform> {
    if (NativePlatform.OS === 'web') return (await import('./platform')).createBrowserPlatform();
    return (await import('@/platform/expo')).createExpoPlatform();
}

async function loadRootProps(): Promise<RootProps> {
    const [platform, response] = await Promise.all([
        createPlatform(),
        fetch(`${getGatewayUrl()}/app-config.json`),
    ]);
    return { platform, appConfig: await response.json() };
}

const rootProps = loadRootProps();

function DevelopmentRoot(): ReactElement {
    return <Root {...use(rootProps)} />;
}

registerRootComponent(() => (
    <Suspense>
        <DevelopmentRoot />
    </Suspense>
));
