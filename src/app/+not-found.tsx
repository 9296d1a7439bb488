import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen hasBottomInset>
            <EmptyState
                illustration="compass-outline"
                title={t('common.notFound.title')}
                message={t('common.notFound.message')}
                action={{ label: t('common.goToLibrary'), onPress: () => router.replace('/') }}
            />
        </Screen>
    );
}
