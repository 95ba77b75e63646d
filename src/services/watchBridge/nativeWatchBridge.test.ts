import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import fixture from '../../domain/watch/__fixtures__/watchPayload.json';

// Replaces the Objective-C module, so that the library's own JavaScript runs. Android links none.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  getApplicationContext: jest.fn(),
  updateApplicationContext: jest.fn(),
  getQueuedUserInfo: jest.fn(async () => ({})),
  dequeueUserInfo: jest.fn(),
};
if (Platform.OS === 'ios') NativeModules.WatchConnectivity = nativeModule;
const { nativeWatchBridge } = jest.requireActual('./nativeWatchBridge');

const CONSENT_MESSAGE = { kind: 'consent', analyticsConsent: 'granted' };

afterEach(() => DeviceEventEmitter.removeAllListeners());

it('is supported on iOS only', () => {
  expect(nativeWatchBridge.isSupported()).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  it('is not supported on an iPad', () => {
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValueOnce(true);

    expect(nativeWatchBridge.isSupported()).toBe(false);
  });

  it.each([
    ['notPaired', false, false],
    ['appNotInstalled', true, false],
    ['ready', true, true],
  ])('reports the pairing %s', async (expectedPairing, isPaired, isInstalled) => {
    nativeModule.getIsPaired.mockResolvedValue(isPaired);
    nativeModule.getIsWatchAppInstalled.mockResolvedValue(isInstalled);

    expect(await nativeWatchBridge.getPairing()).toBe(expectedPairing);
  });

  it.each([
    ['WatchPairStatusChanged', { paired: true }],
    ['WatchInstallStatusChanged', { installed: true }],
  ])('reports %s until the listener is removed', (eventName, body) => {
    const listener = jest.fn();
    const unsubscribe = nativeWatchBridge.onPairingChange(listener);

    DeviceEventEmitter.emit(eventName, body);
    unsubscribe();
    DeviceEventEmitter.emit(eventName, body);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('sends a payload that holds null as one JSON string', async () => {
    const payload = { ...fixture, premiumValidUntil: null };
    nativeModule.updateApplicationContext.mockImplementationOnce((context) => {
      nativeModule.getApplicationContext.mockResolvedValue(context);
    });

    await nativeWatchBridge.sendPayload(payload);

    expect(nativeModule.updateApplicationContext).toHaveBeenLastCalledWith({
      payloadJson: JSON.stringify(payload),
    });
  });

  it.each([null, {}, { payloadJson: '{}' }])(
    'rejects if the application context is still %j after the update',
    async (previousContext) => {
      nativeModule.getApplicationContext.mockResolvedValue(previousContext);

      await expect(nativeWatchBridge.sendPayload(fixture)).rejects.toThrow('WCSession refused');
    },
  );

  it('delivers the known messages that were queued before the subscription', async () => {
    const listener = jest.fn();
    nativeModule.getQueuedUserInfo.mockResolvedValueOnce({
      1: { kind: 'unknown' },
      2: { kind: 'consent', analyticsConsent: 'unset' },
      3: { kind: 'acknowledgement' },
      4: CONSENT_MESSAGE,
    });

    nativeWatchBridge.onMessage(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[CONSENT_MESSAGE]]);
  });

  it('delivers a message that arrives after the subscription', async () => {
    const listener = jest.fn();
    nativeWatchBridge.onMessage(listener);
    await flushPromises();

    DeviceEventEmitter.emit('WatchUserInfoReceived', { id: '1', userInfo: CONSENT_MESSAGE });

    expect(listener.mock.calls).toEqual([[CONSENT_MESSAGE]]);
  });
}
