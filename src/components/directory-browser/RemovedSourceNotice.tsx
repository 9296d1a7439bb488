import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';

/** Replaces the directory browser when its account is removed, for example by another device. */
export function RemovedSourceNotice(): ReactElement {
    const { t } = useTranslation();
    const router = useRouter();
    return (
        <>
            <StackHeader />
            <EmptyState
                illustration="cloud-offline-outline"
                title={t('browser.removed.title')}
                message={t('browser.removed.message')}
                action={{
                    label: t('browser.removed.action'),
                    onPress: () => router.dismissTo('/sources'),
                }}
            />
        </>
    );
}
