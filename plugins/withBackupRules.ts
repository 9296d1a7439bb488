import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
    AndroidConfig,
    CodeGenerator,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
    withPlugins,
    type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

/** A phone-to-phone transfer carries the library database alone: no download and no secret. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
`;

/** expo-file-system has no call for this. AsyncStorage excludes its own directory. */
const EXCLUDE_DOWNLOADS_SWIFT = `    var downloadsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("downloads", isDirectory: true)
    var downloadsValues = URLResourceValues()
    downloadsValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: downloadsUrl, withIntermediateDirectories: true)
    try? downloadsUrl.setResourceValues(downloadsValues)`;

const withAndroidBackupAttributes: ConfigPlugin = (appConfig) =>
    withAndroidManifest(appConfig, (config) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
        application.$['android:allowBackup'] = 'false';
        application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
        return config;
    });

const withAndroidRulesFile: ConfigPlugin = (appConfig) =>
    withDangerousMod(appConfig, [
        'android',
        async (config) => {
            const directory = path.join(
                config.modRequest.platformProjectRoot,
                'app/src/main/res/xml',
            );
            await mkdir(directory, { recursive: true });
            await writeFile(
                path.join(directory, `${RULES_RESOURCE_NAME}.xml`),
                DATA_EXTRACTION_RULES,
            );
            return config;
        },
    ]);

const withIosDownloadsExcluded: ConfigPlugin = (appConfig) =>
    withAppDelegate(appConfig, (config) => {
        config.modResults.contents = CodeGenerator.mergeContents({
            src: config.modResults.contents,
            newSrc: EXCLUDE_DOWNLOADS_SWIFT,
            tag: 'reelcove-backup-rules',
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '//',
        }).contents;
        return config;
    });

/** Keeps downloads, the library and secrets out of Google and iCloud backups. */
const withBackupRules: ConfigPlugin = (appConfig) =>
    withPlugins(appConfig, [
        withAndroidBackupAttributes,
        withAndroidRulesFile,
        withIosDownloadsExcluded,
    ]);

export default withBackupRules;
