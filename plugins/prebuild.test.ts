import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGE_CODES } from '@/constants/languages';
import { loadTranslations } from '@/i18n/loadTranslations';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
    'app.json',
    'app.config.ts',
    'package.json',
    'assets',
    'plugins',
    'src/i18n',
];

let outputDirectory;
let androidManifest;
let infoPlist;

const readOutput = (relativePath) => readFileSync(path.join(outputDirectory, relativePath), 'utf8');

beforeAll(async () => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'reelcove-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
            recursive: true,
        });
    }
    symlinkSync(
        path.join(PROJECT_DIRECTORY, 'node_modules'),
        path.join(outputDirectory, 'node_modules'),
    );
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
        cwd: outputDirectory,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
    });
    androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
    infoPlist = plist.parse(readOutput('ios/Reelcove/Info.plist'));
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
    const getApplication = () => AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
    const getActivity = () => AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest);

    test('requests only the permissions that the app uses', () => {
        const permissions = androidManifest.manifest['uses-permission']
            .filter(({ $ }) => $['tools:node'] !== 'remove')
            .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

        expect(permissions.sort()).toEqual([
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
            'INTERNET',
            'READ_EXTERNAL_STORAGE',
            'READ_MEDIA_VIDEO',
            'READ_MEDIA_VISUAL_USER_SELECTED',
            'VIBRATE',
        ]);
    });

    test('takes no part in cloud backups', () => {
        expect(getApplication().$).toMatchObject({
            'android:allowBackup': 'false',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
    });

    test('includes only the database in a transfer to another phone', () => {
        const rules = readOutput('android/app/src/main/res/xml/data_extraction_rules.xml');

        expect(rules.match(/<include .*>/g)).toEqual(['<include domain="database" path="." />']);
    });

    test('allows http, for servers on the local network', () => {
        expect(getApplication().$['android:usesCleartextTraffic']).toBe('true');
    });

    test('raises the AsyncStorage size cap', () => {
        expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
    });

    test('starts in portrait and supports picture in picture', () => {
        expect(getActivity().$).toMatchObject({
            'android:screenOrientation': 'portrait',
            'android:supportsPictureInPicture': 'true',
        });
    });

    test('has no translated string resource that lacks a default', () => {
        const strings = readOutput('android/app/src/main/res/values-b+ar/strings.xml');

        expect(strings).toBe('<resources/>');
    });

    test('has a monochrome adaptive icon', () => {
        expect(readOutput('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
            '<monochrome',
        );
    });
});

describe('iOS', () => {
    test('asks only for the photo library and the local network', () => {
        const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

        expect(keys.sort()).toEqual([
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ]);
    });

    test.each(LANGUAGE_CODES)('has the permission prompts in %s', (language) => {
        const { photoLibrary, localNetwork } = loadTranslations(language).settings.permissions;
        const stringsPath = `${language === 'zh' ? 'zh-Hans' : language}.lproj/InfoPlist.strings`;

        expect(readOutput(`ios/Reelcove/Supporting/${stringsPath}`).split('\n')).toEqual([
            `NSPhotoLibraryUsageDescription = "${photoLibrary}";`,
            `NSLocalNetworkUsageDescription = "${localNetwork}";`,
        ]);
        expect(readOutput('ios/Reelcove.xcodeproj/project.pbxproj')).toContain(stringsPath);
    });

    test('runs in the background only for audio', () => {
        expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
    });

    test('allows http only to local addresses', () => {
        expect(infoPlist.NSAppTransportSecurity).toMatchObject({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: true,
            NSExceptionDomains: { '192.168.0.0/16': { NSExceptionAllowsInsecureHTTPLoads: true } },
        });
    });

    test('starts in portrait and allows landscape for the Player', () => {
        expect(infoPlist.EXDefaultScreenOrientationMask).toBe('UIInterfaceOrientationMaskPortrait');
        expect(infoPlist.UISupportedInterfaceOrientations).toContain(
            'UIInterfaceOrientationLandscapeLeft',
        );
    });

    test('registers the OAuth redirect scheme', () => {
        expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('app.reelcove');
    });

    test('excludes the downloads directory from iCloud backups', () => {
        expect(readOutput('ios/Reelcove/AppDelegate.swift')).toMatch(
            /"downloads"[^]*isExcludedFromBackup = true/,
        );
    });

    test('keeps authorized requests out of the URL cache', () => {
        expect(readOutput('ios/Reelcove/AppDelegate.swift')).toContain(
            'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
        );
    });

    test('declares no tracking in the privacy manifest', () => {
        const manifest = plist.parse(readOutput('ios/Reelcove/PrivacyInfo.xcprivacy'));

        expect(manifest.NSPrivacyTracking).toBe(false);
        expect(manifest.NSPrivacyAccessedAPITypes).toHaveLength(4);
    });
});
