import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesLoader } from '@/components/shell/ServicesLoader';
import type { Platform } from '@/platform';
import type { AppConfig } from '@/types/appConfig';

const routeContext = require.context('./app');

export interface RootProps {
    platform: Platform;
    appConfig: AppConfig;
}

export function Root({ platform, appConfig }: RootProps): ReactElement {
    return (
        <ServicesLoader platform={platform} appConfig={appConfig}>
            <ExpoRoot context={routeContext} />
        </ServicesLoader>
    );
}
