import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { LanguageSheet } from './LanguageSheet';
import { Button } from '@/components/ui/Button';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { ThemeContext, THEMES } from '@/hooks/useTheme';
import { joinDetails } from '@/utils/text';
import { OnboardingArtwork } from './OnboardingArtwork';

const FEATURES = [
    { name: 'clouds', icon: 'cloud-outline' },
    { name: 'offline', icon: 'airplane-outline' },
    { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

const COMPACT_WINDOW_HEIGHT = 700;

export function OnboardingScreen(): ReactElement {
    const { tw, colors } = THEMES.dark;
    const { t } = useTranslation();
    const { settings } = useServices();
    const languageName = LANGUAGE_NAMES[useLanguage()];
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

    return (
        <ThemeContext value={THEMES.dark}>
            <StatusBar style="light" />
            <LinearGradient colors={[colors.background, colors.onboardingGlow]} style={tw`flex-1`}>
                <Screen background="transparent" hasBottomInset>
                    <ScrollView
                        contentContainerStyle={tw.style(
                            'grow justify-center py-3',
                            isCompact ? 'gap-3' : 'gap-5',
                        )}>
                        <OnboardingArtwork cardWidth={isCompact ? 140 : 260} />
                        <View style={tw`gap-1 px-6`}>
                            <Text weight="semibold" color="accentText">
                                {t('common.appName')}
                            </Text>
                            <Text role="heading" variant={isCompact ? 'title' : 'pageTitle'}>
                                {t('onboarding.headline')}
                            </Text>
                        </View>
                        <View style={tw.style('px-6', isCompact ? 'gap-2' : 'gap-5')}>
                            {FEATURES.map(({ name, icon }) => (
                                <FeatureRow
                                    key={name}
                                    icon={icon}
                                    title={t(`onboarding.${name}.title`)}
                                    message={t(`onboarding.${name}.message`)}
                                />
                            ))}
                        </View>
                    </ScrollView>
                    <View style={tw.style('px-6 pt-2', isCompact ? 'gap-2 pb-3' : 'gap-3 pb-5')}>
                        <ListRow
                            aria-label={joinDetails(t('settings.language'), languageName)}
                            label={languageName}
                            leading="translate"
                            trailing={<Icon name="chevron-down" size={18} />}
                            style={tw`min-h-13 rounded-2xl bg-fill px-4`}
                            onPress={() => setIsPickerVisible(true)}
                        />
                        <Button
                            size="large"
                            label={t('common.continue')}
                            onPress={() =>
                                settings.updateDeviceSettings({ hasCompletedOnboarding: true })
                            }
                        />
                    </View>
                </Screen>
            </LinearGradient>
            <LanguageSheet
                isVisible={isPickerVisible}
                onClose={() => setIsPickerVisible(false)}
                onSelect={(language) => settings.setInitialLanguage(language)}
            />
        </ThemeContext>
    );
}
