const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Makes Android back up expo-sqlite's directory and nothing else. expo-secure-store's own rules
 * omit that directory, and its entries cannot be decrypted on another device.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDatabaseBackup(config) {
  config = withDangerousMod(config, [
    'android',
    (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      cpSync(join(__dirname, 'backupRules'), xmlDirectory, { recursive: true });
      return modConfig;
    },
  ]);
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
