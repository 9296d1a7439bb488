import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/hooks/useServices';

/** Shown while the user shares only some videos of the media library. */
export function LimitedAccessBanner({ onChange }: { onChange: () => void }): ReactElement | null {
    const { t } = useTranslation();
    const { mediaLibrary } = useServices().platform;
    const permission = useQuery({
        queryKey: ['mediaPermission'],
        queryFn: () => mediaLibrary.getPermission(),
        gcTime: 0,
    });
    const selection = useMutation({
        mutationFn: () => mediaLibrary.selectMoreVideos(),
        onSettled() {
            void permission.refetch();
            onChange();
        },
    });
    if (permission.data !== 'limited') return null;
    return (
        <Banner
            tone="warning"
            icon="images-outline"
            message={t('browser.limitedAccess.message')}
            action={{ label: t('browser.limitedAccess.action'), onPress: () => selection.mutate() }}
        />
    );
}
