/** @jest-environment node */
import withoutMlKitMetrics from '../plugins/withoutMlKitMetrics';

const OTHER_SERVICE = { $: { 'android:name': '.OtherService' } };
const REMOVAL_MARKER = {
  $: {
    'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'tools:node': 'remove',
  },
};

async function applyPlugin(services) {
  const config = withoutMlKitMetrics({ name: 'Kurso', slug: 'kurso' });
  const application = { $: { 'android:name': '.MainApplication' }, service: services };
  const { modResults } = await config.mods.android.manifest({
    ...config,
    modRequest: {},
    modResults: { manifest: { $: {}, application: [application] } },
  });
  return modResults.manifest;
}

it('marks the metrics transport for removal and keeps other services', async () => {
  const { application } = await applyPlugin([OTHER_SERVICE]);

  expect(application[0].service).toEqual([OTHER_SERVICE, REMOVAL_MARKER]);
});

it('adds no second marker to a manifest that has one', async () => {
  const { application } = await applyPlugin([REMOVAL_MARKER]);

  expect(application[0].service).toEqual([REMOVAL_MARKER]);
});

it('declares the tools namespace', async () => {
  const manifest = await applyPlugin(undefined);

  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
});
