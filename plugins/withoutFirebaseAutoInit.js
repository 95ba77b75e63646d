const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Stops Firebase from registering the device at launch. It registers when the app first requests
 * a push token.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
};
