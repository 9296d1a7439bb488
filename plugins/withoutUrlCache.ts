import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo/fetch uses the shared cache of iOS and has no option to bypass it. That cache is a file
 * outside the keychain, and holds each request's headers with the response.
 */
const withoutUrlCache: ConfigPlugin = (appConfig) =>
    withAppDelegate(appConfig, (config) => {
        config.modResults.contents = CodeGenerator.mergeContents({
            src: config.modResults.contents,
            newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
            tag: 'reelcove-url-cache',
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '//',
        }).contents;
        return config;
    });

export default withoutUrlCache;
