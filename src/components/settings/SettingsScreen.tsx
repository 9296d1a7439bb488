import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AccountCard } from '@/components/account/AccountCard';
import { PageHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@/constants/languages';
import { useServices } from '@/hooks/useServices';
import { useDeviceSetting, usePreferences } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { ChoiceRow } from './ChoiceRow';
import { ClearCacheRow } from './ClearCacheRow';

const REPEAT_MODES = ['off', 'all', 'one'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { settings } = useServices();
    const preferences = usePreferences();
    const appearance = useDeviceSetting('appearance');
    const isBackgroundAudioEnabled = useDeviceSetting('isBackgroundAudioEnabled');

    return (
        <Screen background="groupedBackground">
            <PageHeader title={t('common.tabs.settings')} />
            <ScrollView>
                <AccountCard />
                <RowGroup title={t('settings.sections.playback')}>
                    <SwitchRow
                        label={t('settings.resume')}
                        leading="play-circle-outline"
                        isOn={preferences.resume}
                        onChange={(resume) => settings.updatePreferences({ resume })}
                    />
                    <SwitchRow
                        label={t('settings.autoNext')}
                        leading="play-skip-forward-outline"
                        isOn={preferences.autoNext}
                        onChange={(autoNext) => settings.updatePreferences({ autoNext })}
                    />
                    <SwitchRow
                        label={t('settings.backgroundAudio')}
                        leading="headset-outline"
                        isOn={isBackgroundAudioEnabled}
                        onChange={(isOn) =>
                            settings.updateDeviceSettings({ isBackgroundAudioEnabled: isOn })
                        }
                    />
                    <ChoiceRow
                        label={t('settings.defaultRepeat')}
                        icon="repeat"
                        values={REPEAT_MODES}
                        selectedValue={preferences.defaultRepeat}
                        getLabel={(mode) => t(`settings.repeatModes.${mode}`)}
                        onSelect={(defaultRepeat) => settings.updatePreferences({ defaultRepeat })}
                    />
                </RowGroup>
                <RowGroup title={t('settings.sections.storage')}>
                    <SwitchRow
                        label={t('settings.wifiOnly')}
                        leading="wifi"
                        isOn={preferences.wifiOnly}
                        onChange={(wifiOnly) => settings.updatePreferences({ wifiOnly })}
                    />
                    <ClearCacheRow />
                </RowGroup>
                <RowGroup title={t('settings.sections.general')}>
                    <ChoiceRow
                        label={t('settings.language')}
                        icon="translate"
                        values={LANGUAGE_CODES}
                        selectedValue={preferences.language}
                        getLabel={(language) => LANGUAGE_NAMES[language]}
                        onSelect={(language) => settings.updatePreferences({ language })}
                    />
                    <ChoiceRow
                        label={t('settings.appearance')}
                        icon="contrast"
                        values={APPEARANCES}
                        selectedValue={appearance}
                        getLabel={(value) => t(`settings.appearances.${value}`)}
                        onSelect={(value) => settings.updateDeviceSettings({ appearance: value })}
                    />
                    <ListRow
                        hasChevron
                        label={t('settings.privacy.title')}
                        leading="shield-checkmark-outline"
                        onPress={() => router.navigate('/settings/privacy')}
                    />
                    <ListRow
                        hasChevron
                        label={t('settings.licenses.title')}
                        leading="document-text-outline"
                        onPress={() => router.navigate('/settings/licenses')}
                    />
                </RowGroup>
                <Text variant="metadata" color="textSecondary" isCentered style={tw`py-6`}>
                    {t('settings.version', { version: Constants.expoConfig?.version })}
                </Text>
            </ScrollView>
        </Screen>
    );
}
