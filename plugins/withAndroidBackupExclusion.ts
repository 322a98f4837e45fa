import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

/** Every storage domain of Android Auto Backup. Excluding `root` does not exclude the others. */
const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const EXCLUDE_ALL = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** XML resources by name. Android 11 and earlier read the first, later versions the second. */
const RULE_RESOURCES = {
  backup_rules: { 'full-backup-content': EXCLUDE_ALL },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': EXCLUDE_ALL, 'device-transfer': EXCLUDE_ALL },
  },
};

const withRuleResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const [name, xml] of Object.entries(RULE_RESOURCES)) {
        await XML.writeXMLAsync({ path: path.join(resourceDirectory, 'xml', `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * `allowBackup: false` alone leaves device transfer enabled.
 */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withRuleReferences(withRuleResources(config));

export default withAndroidBackupExclusion;
