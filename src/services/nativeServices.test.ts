import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Platform } from 'react-native';
import { nativeAppLifecycle } from './appLifecycle/nativeAppLifecycle';
import { nativeDatabase } from './database/nativeDatabase';
import { nativeDeviceLocale } from './deviceLocale/nativeDeviceLocale';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeNetworkMonitor } from './networkMonitor/nativeNetworkMonitor';
import { nativeSecureStorage } from './secureStorage/nativeSecureStorage';
import { createNativeServerConnection } from './serverConnection/createNativeServerConnection';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Keyboard_Tap: 'keyboard-tap' },
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 0, setItemAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it.each([
  [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'NONE', isConnected: false, isInternetReachable: false }, false],
  [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: true }, true],
  [{}, true],
])('NetworkMonitor reads %j as isOnline %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await nativeNetworkMonitor.isOnline()).toBe(expected);
});

it('DeviceLocale fills the calendar fields that the system leaves null', () => {
  getLocales.mockReturnValue([{ languageCode: 'es', regionCode: null }]);
  getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null }]);

  expect(nativeDeviceLocale.getPreferences()).toEqual({
    languageCode: 'es',
    regionCode: null,
    timeZone: 'UTC',
    uses24HourClock: true,
  });
});

it('AppLifecycle ignores the inactive state', () => {
  const listener = jest.fn();
  nativeAppLifecycle.onForegroundChange(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('SecureStorage keeps items readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('installId', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('installId', 'value', { keychainAccessible: 0 });
});

it('Database passes an open error on', async () => {
  openDatabaseAsync.mockRejectedValue(new Error('file is not a database'));

  await expect(nativeDatabase.openConnection()).rejects.toThrow('file is not a database');
});

it('Database opens the file once for two launches', async () => {
  openDatabaseAsync.mockReset().mockResolvedValue({});

  await nativeDatabase.openConnection();
  await nativeDatabase.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

it("Haptics plays the platform's own feedback", () => {
  nativeHaptics.playTick();

  expect(
    Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync }),
  ).toHaveBeenCalledTimes(1);
});

it('ServerConnection opens a secure WebSocket for an https address', () => {
  globalThis.WebSocket = jest.fn();

  createNativeServerConnection('https://kurso.test/').openWebSocket('/events');

  expect(WebSocket).toHaveBeenCalledWith('wss://kurso.test/events');
});

it('ServerConnection names the missing setting', () => {
  expect(() => createNativeServerConnection(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
