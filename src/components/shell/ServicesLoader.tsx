import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FONT_ASSETS } from '@/constants/fonts';
import { ServicesContext } from '@/hooks/useServices';
import type { Platform } from '@/platform';
import { createServices, type Services } from '@/services/createServices';
import { StorageVersionError } from '@/services/storage/formatVersion';
import type { AppConfig } from '@/types/appConfig';
import { selectLanguage } from '@/utils/languages';
import { FailureScreen } from './FailureScreen';

void SplashScreen.preventAutoHideAsync();

type LaunchResult = { services: Services } | { error: unknown };

interface ServicesLoaderProps {
    platform: Platform;
    appConfig: AppConfig;
    children: ReactNode;
}

/** Keeps the splash screen up until storage and fonts have loaded. */
export function ServicesLoader({
    platform,
    appConfig,
    children,
}: ServicesLoaderProps): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const [attemptCount, setAttemptCount] = useState(0);
    const [result, setResult] = useState<LaunchResult | null>(null);
    const isReady = result !== null && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        const launch = createServices(platform, appConfig).then(
            (services) => ({ services }),
            (error: unknown) => ({ error }),
        );
        void launch.then(setResult);
        return () =>
            void launch.then((outcome) => 'services' in outcome && outcome.services.stop());
    }, [platform, appConfig, attemptCount]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    if ('services' in result)
        return <ServicesContext value={result.services}>{children}</ServicesContext>;
    return (
        <FailureScreen
            failure={result.error instanceof StorageVersionError ? 'newerStorage' : 'launch'}
            language={selectLanguage(platform.device.getLanguageTags())}
            onRetry={() => setAttemptCount(attemptCount + 1)}
        />
    );
}
