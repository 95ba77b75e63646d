import { Platform } from 'react-native';
import {
  getApplicationContext,
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import { parseWatchMessage } from '../../domain/watch/watchMessage';
import type { WatchBridge } from './WatchBridge';

export const nativeWatchBridge: WatchBridge = {
  isSupported: () => Platform.OS === 'ios' && !Platform.isPad,

  async getPairing() {
    if (!(await getIsPaired())) return 'notPaired';
    return (await getIsWatchAppInstalled()) ? 'ready' : 'appNotInstalled';
  },

  onPairingChange(listener) {
    const stopPairedListener = watchEvents.addListener('paired', listener);
    const stopInstalledListener = watchEvents.addListener('installed', listener);
    return () => {
      stopPairedListener();
      stopInstalledListener();
    };
  },

  async sendPayload(payload) {
    // The context is a property list, which cannot hold null.
    const payloadJson = JSON.stringify(payload);
    updateApplicationContext({ payloadJson });
    // The update returns no result. After a refusal the session still holds its previous context.
    const context = await getApplicationContext();
    if (context?.payloadJson !== payloadJson) {
      throw new Error(`WCSession refused the application context: sentAt=${payload.sentAt}`);
    }
  },

  // The watch sends user info, because the library overwrites the phone's application context
  // with any context that it receives.
  onMessage: (listener) =>
    watchEvents.addListener('user-info', (userInfos) => {
      for (const message of userInfos.map(parseWatchMessage)) {
        if (message !== null) listener(message);
      }
    }),
};
