import { setImmediate as flushPromises } from 'node:timers/promises';
import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { CURRENT_TIME } from '../../test/factories';
import { getSyncStatus } from '../domain/watch/syncStatus';

async function startWatchSync({ watchControls, settings } = {}) {
  const services = await createTestServices({
    settings,
    controls: { watchBridge: { pairing: 'ready', ...watchControls } },
  });
  const { controls } = services.watchBridge;
  const sendPayload = jest.spyOn(services.watchBridge, 'sendPayload');
  const stores = await createTestStores(services);
  const stopSync = stores.watch.getState().startSync();
  await flushPromises();

  return {
    services,
    stores,
    sendPayload,
    stopSync,
    getPayload: () => controls.getState().lastPayload,
    getStatus: () => getSyncStatus(stores.watch.getState()),
    async setWatchControls(state) {
      controls.setState(state);
      await flushPromises();
    },
    async updateSettings(changes) {
      stores.settings.getState().updateSettings(changes);
      await flushPromises();
    },
  };
}

describe('sending', () => {
  it('sends the rates after a refresh', async () => {
    const { stores, getPayload } = await startWatchSync();
    expect(getPayload().currencies).toEqual([]);

    await stores.rates.getState().refreshRates();
    await flushPromises();

    expect(getPayload().currencies[1]).toMatchObject({ code: 'MXN', unitsPerUsd: '17.1' });
  });

  it('sends the new order after a converter row moves', async () => {
    const { stores, getPayload } = await startWatchSync();
    await stores.rates.getState().refreshRates();
    await flushPromises();

    stores.converter.getState().moveRow('RUB', 0);
    await flushPromises();

    expect(getPayload().currencies[0].code).toBe('RUB');
  });

  it.each([{ language: 'es' }, { analyticsConsent: 'denied' }])(
    'sends the setting %j',
    async (changes) => {
      const { updateSettings, getPayload } = await startWatchSync();

      await updateSettings(changes);

      expect(getPayload()).toMatchObject(changes);
    },
  );

  it('sends nothing for a keystroke or a setting that the watch does not use', async () => {
    const { stores, updateSettings, sendPayload } = await startWatchSync();

    stores.converter.getState().pressKey('7');
    await updateSettings({ appearance: 'dark' });

    expect(sendPayload).toHaveBeenCalledTimes(1);
  });

  it.each([{ pairing: 'notPaired' }, { pairing: 'appNotInstalled' }, { isSupported: false }])(
    'sends nothing with %j',
    async (watchControls) => {
      const { sendPayload } = await startWatchSync({ watchControls });

      expect(sendPayload).not.toHaveBeenCalled();
    },
  );

  it('sends an unchanged payload again to a reinstalled watch app', async () => {
    const { setWatchControls, sendPayload } = await startWatchSync();

    await setWatchControls({ pairing: 'appNotInstalled' });
    await setWatchControls({ pairing: 'ready' });

    expect(sendPayload).toHaveBeenCalledTimes(2);
  });

  it('retries a failed payload on foreground', async () => {
    const { stores, setWatchControls, getStatus } = await startWatchSync({
      watchControls: { sendOutcome: 'failed' },
    });
    await setWatchControls({ sendOutcome: 'delivered' });
    expect(getStatus().kind).toBe('failed');

    stores.device.setState({ isForeground: true });
    await flushPromises();

    expect(getStatus().kind).toBe('synced');
  });

  it('sends nothing after the sync is stopped', async () => {
    const { stopSync, updateSettings, sendPayload } = await startWatchSync();

    stopSync();
    await updateSettings({ language: 'es' });

    expect(sendPayload).toHaveBeenCalledTimes(1);
  });
});

describe('messages from the watch', () => {
  it('keeps the time of the acknowledgement across a restart', async () => {
    const { services } = await startWatchSync();

    const { watch } = await createTestStores(services);

    expect(watch.getState().syncedAt).toBe(CURRENT_TIME.getTime());
  });

  it('waits for a new acknowledgement after the watch is paired again', async () => {
    const { setWatchControls, getStatus } = await startWatchSync();

    await setWatchControls({ pairing: 'notPaired' });
    await setWatchControls({ pairing: 'ready', sendOutcome: 'queued' });

    expect(getStatus().kind).toBe('waiting');
  });

  it.each([
    ['unset', 'granted', 'granted'],
    ['unset', 'denied', 'denied'],
    ['granted', 'denied', 'denied'],
    ['denied', 'granted', 'denied'],
  ])('merges phone consent %s and watch consent %s to %s', async (phone, watch, expected) => {
    const { stores, setWatchControls } = await startWatchSync({
      settings: { analyticsConsent: phone },
    });

    await setWatchControls({ lastMessage: { kind: 'consent', analyticsConsent: watch } });

    expect(stores.settings.getState().settings.analyticsConsent).toBe(expected);
  });
});
