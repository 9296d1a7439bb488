import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LanguageCode } from '@/constants/languages';
import { ThemeContext, THEMES } from '@/hooks/useTheme';
import { createI18n } from '@/i18n/createI18n';
import { Localization } from './Localization';

const TEXT_KEYS = {
    crash: ['common.crash.title', 'common.crash.message'],
    launch: ['common.launch.failedTitle', 'common.launch.failedMessage'],
    newerStorage: ['common.launch.failedTitle', 'common.launch.newerVersionMessage'],
} as const;

interface FailureScreenProps {
    failure: keyof typeof TEXT_KEYS;
    language: LanguageCode;
    onRetry: () => void;
}

/** Replaces the whole app, so it relies on none of the app's providers. */
export function FailureScreen({ failure, language, onRetry }: FailureScreenProps): ReactElement {
    const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
    const { t } = createI18n(language);
    const [titleKey, messageKey] = TEXT_KEYS[failure];
    return (
        <ThemeContext value={theme}>
            <Localization language={language}>
                <View style={theme.tw`flex-1 bg-background`}>
                    <EmptyState
                        illustration="alert-circle-outline"
                        title={t(titleKey)}
                        message={t(messageKey)}
                        action={{ label: t('common.retry'), variant: 'inverse', onPress: onRetry }}
                    />
                </View>
            </Localization>
        </ThemeContext>
    );
}
