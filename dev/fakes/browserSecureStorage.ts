import type { SecureStorage } from '../../src/services/secureStorage/SecureStorage';

/** A browser has no keychain. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
