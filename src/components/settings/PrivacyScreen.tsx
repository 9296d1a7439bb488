import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

const TOPICS = [
    { name: 'tracking', icon: 'eye-off-outline' },
    { name: 'videos', icon: 'film-outline' },
    { name: 'credentials', icon: 'key-outline' },
    { name: 'sync', icon: 'sync-outline' },
    { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <Screen>
            <StackHeader title={t('settings.privacy.title')} />
            <ScrollView contentContainerStyle={tw`gap-6 px-5 pb-8 pt-2`}>
                <Text variant="title">{t('settings.privacy.headline')}</Text>
                {TOPICS.map(({ name, icon }) => (
                    <FeatureRow
                        key={name}
                        icon={icon}
                        title={t(`settings.privacy.${name}.title`)}
                        message={t(`settings.privacy.${name}.message`)}
                    />
                ))}
            </ScrollView>
        </Screen>
    );
}
