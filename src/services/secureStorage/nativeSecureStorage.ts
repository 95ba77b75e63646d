import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStorage } from './SecureStorage';

// iOS may launch the app while the phone is locked, for example to serve the watch.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
};
