import { openSettings, openURL } from 'expo-linking';
import type { Links } from './Links';

export const nativeLinks: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: () => openSettings(),
};
