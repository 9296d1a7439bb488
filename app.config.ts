import type { ConfigContext, ExpoConfig } from 'expo/config';
import arabic from './src/i18n/locales/ar.json';
import german from './src/i18n/locales/de.json';
import english from './src/i18n/locales/en.json';
import spanish from './src/i18n/locales/es.json';
import french from './src/i18n/locales/fr.json';
import hindi from './src/i18n/locales/hi.json';
import japanese from './src/i18n/locales/ja.json';
import portuguese from './src/i18n/locales/pt.json';
import turkish from './src/i18n/locales/tr.json';
import chinese from './src/i18n/locales/zh.json';

/** Keyed by the names that iOS gives its localizations. */
const TRANSLATIONS = {
    en: english,
    tr: turkish,
    fr: french,
    de: german,
    es: spanish,
    pt: portuguese,
    'zh-Hans': chinese,
    ja: japanese,
    hi: hindi,
    ar: arabic,
};

function toUsageDescriptions({
    settings: { permissions },
}: Pick<typeof english, 'settings'>): Record<string, string> {
    return {
        NSPhotoLibraryUsageDescription: permissions.photoLibrary,
        NSLocalNetworkUsageDescription: permissions.localNetwork,
    };
}

/** Adds the permission prompts to app.json, from the app's translations. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
    return {
        ...config,
        // Without the `ios` key, the prompts would also become Android string resources with no
        // default value, which fails a release build's lint.
        locales: Object.fromEntries(
            Object.entries(TRANSLATIONS).map(([locale, translations]) => [
                locale,
                { ios: toUsageDescriptions(translations) },
            ]),
        ),
        ios: {
            ...config.ios,
            infoPlist: { ...config.ios?.infoPlist, ...toUsageDescriptions(english) },
        },
    };
}
