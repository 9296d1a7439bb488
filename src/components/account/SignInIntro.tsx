import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { useSyncMeta } from '@/hooks/account/useSyncState';
import { useTheme } from '@/hooks/useTheme';
import { StepHeading } from './StepHeading';

const FEATURES = [
    { name: 'sync', icon: 'sync-outline' },
    { name: 'backup', icon: 'cloud-done-outline' },
    { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function SignInIntro(): ReactElement {
    const { t } = useTranslation();
    const { tw } = useTheme();
    const hasSessionExpired = useSyncMeta('hasSessionExpired');
    return (
        <>
            <ScrollView contentContainerStyle={tw`grow justify-center gap-6 px-6 pb-8`}>
                <StepHeading icon="person-outline" title={t('account.intro.title')}>
                    {t('account.intro.message')}
                </StepHeading>
                {FEATURES.map(({ name, icon }) => (
                    <FeatureRow
                        key={name}
                        icon={icon}
                        title={t(`account.intro.${name}Title`)}
                        message={t(`account.intro.${name}Message`)}
                    />
                ))}
            </ScrollView>
            <View style={tw`gap-2 px-5 pb-4 pt-2`}>
                {hasSessionExpired && (
                    <Banner tone="warning" message={t('account.notices.sessionExpired')} />
                )}
                <Button
                    size="large"
                    label={t('account.signIn')}
                    onPress={() => router.navigate('/account/email')}
                />
            </View>
        </>
    );
}
