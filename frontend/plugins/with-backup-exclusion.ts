import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Matches the directory of all downloaded images and tiles. */
const RULES = { exclude: { $: { domain: 'file', path: 'offline' } } };

/** `backup_rules` applies up to Android 11, and `data_extraction_rules` from Android 12. */
const XML_RESOURCES = {
  backup_rules: { 'full-backup-content': RULES },
  data_extraction_rules: { 'data-extraction-rules': { 'cloud-backup': RULES } },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(XML_RESOURCES)) {
        await XML.writeXMLAsync({ path: join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

/** Android's Auto Backup stops above 25 MB, so downloads would cost users the backup of their notes. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withBackupExclusion;
