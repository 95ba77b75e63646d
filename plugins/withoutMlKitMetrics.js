// @ts-check
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * ML Kit uploads usage metrics through Google's DataTransport library, which finds its upload
 * backend in the metadata of this service. Without the service, it discards every event.
 */
const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * Removes ML Kit's metrics transport from the merged Android manifest.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutMlKitMetrics = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    const attributes = { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' };
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });

module.exports = withoutMlKitMetrics;
