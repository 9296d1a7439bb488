import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ServicesContext } from '@/hooks/useServices';
import type { Platform } from '@/platform';
import { createServices, type Services } from '@/services/createServices';
import type { AppConfig } from '@/types/appConfig';

interface ServicesLoaderProps {
    platform: Platform;
    appConfig: AppConfig;
    children: ReactNode;
}

export function ServicesLoader({
    platform,
    appConfig,
    children,
}: ServicesLoaderProps): ReactElement | null {
    const [services, setServices] = useState<Services | null>(null);
    useEffect(() => {
        void createServices(platform, appConfig).then(setServices);
    }, [platform, appConfig]);
    return services && <ServicesContext value={services}>{children}</ServicesContext>;
}
