const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ACTIVITY_METHODS = `  override fun onStart() {
    super.onStart()
    updateOrientationLock()
  }

  override fun onConfigurationChanged(newConfig: android.content.res.Configuration) {
    super.onConfigurationChanged(newConfig)
    updateOrientationLock()
  }

  private fun updateOrientationLock() {
    val isTablet = resources.configuration.smallestScreenWidthDp >= 600
    requestedOrientation =
      if (isTablet) android.content.pm.ActivityInfo.SCREEN_ORIENTATION_UNSPECIFIED
      else android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
  }`;

/**
 * Locks Android phones to portrait and lets tablets rotate. The activity decides at run time,
 * because `android:screenOrientation` in the manifest cannot vary by screen size.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPhonePortraitLock(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ACTIVITY_METHODS,
      anchor: /^class MainActivity/,
      offset: 1,
      tag: 'phone-portrait-lock',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
