import {
    AndroidConfig,
    withAndroidManifest,
    withInfoPlist,
    type ConfigPlugin,
} from 'expo/config-plugins';

/** The hosts for which the connection forms accept http. */
const LOCAL_ADDRESS_RANGES = [
    '10.0.0.0/8',
    '127.0.0.0/8',
    '169.254.0.0/16',
    '172.16.0.0/12',
    '192.168.0.0/16',
    '::1',
    'fc00::/7',
    'fe80::/10',
];
/** `NSAllowsLocalNetworking` covers `.local` and single-label names. */
const LOCAL_DOMAINS = ['localhost', 'lan', 'internal', 'home.arpa'];

/** Allows http to servers on the local network. */
const withLocalNetwork: ConfigPlugin = (appConfig) => {
    const allowsHttp = { NSExceptionAllowsInsecureHTTPLoads: true };
    const configWithIos = withInfoPlist(appConfig, (config) => {
        config.modResults.NSAppTransportSecurity = {
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: true,
            NSExceptionDomains: Object.fromEntries([
                ...LOCAL_ADDRESS_RANGES.map((range) => [range, allowsHttp]),
                ...LOCAL_DOMAINS.map((domain) => [
                    domain,
                    { ...allowsHttp, NSIncludesSubdomains: true },
                ]),
            ]),
        };
        return config;
    });
    // Android cannot limit cleartext to address ranges, so the connection forms enforce them.
    return withAndroidManifest(configWithIos, (config) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
        application.$['android:usesCleartextTraffic'] = 'true';
        return config;
    });
};

export default withLocalNetwork;
