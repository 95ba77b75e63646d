const { withAndroidManifest } = require('expo/config-plugins');

const FEATURE_NAMES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
];

/**
 * Keeps the app installable on Android devices without a rear camera or a microphone. The CAMERA
 * and RECORD_AUDIO permissions otherwise imply that this hardware is required.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOptionalHardware(config) {
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = FEATURE_NAMES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });
};
