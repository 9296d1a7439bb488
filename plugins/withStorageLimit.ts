import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
/** Android's default of 6 MB holds about 15,000 videos. This holds the sync quota and the cache. */
const STORAGE_LIMIT_MB = 512;

const withStorageLimit: ConfigPlugin = (appConfig) =>
    withGradleProperties(appConfig, (config) => {
        config.modResults = [
            ...config.modResults.filter(
                (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
            ),
            { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_LIMIT_MB) },
        ];
        return config;
    });

export default withStorageLimit;
