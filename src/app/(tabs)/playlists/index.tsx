import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function Route(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <PageHeader title={t('common.tabs.playlists')} />
        </Screen>
    );
}
