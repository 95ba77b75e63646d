import type { Services } from './Services';
import { nativeAppLifecycle } from './appLifecycle/nativeAppLifecycle';
import { nativeBilling } from './billing/nativeBilling';
import { nativeCamera } from './camera/nativeCamera';
import { nativeClipboard } from './clipboard/nativeClipboard';
import { nativeClock } from './clock/nativeClock';
import { nativeDatabase } from './database/nativeDatabase';
import { nativeDateTimePicker } from './dateTimePicker/nativeDateTimePicker';
import { nativeDeviceLocale } from './deviceLocale/nativeDeviceLocale';
import { nativeFileTransfer } from './fileTransfer/nativeFileTransfer';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeIdGenerator } from './idGenerator/nativeIdGenerator';
import { nativeLinks } from './links/nativeLinks';
import { nativeNetworkMonitor } from './networkMonitor/nativeNetworkMonitor';
import { nativePush } from './push/nativePush';
import { nativeSecureStorage } from './secureStorage/nativeSecureStorage';
import { createNativeServerConnection } from './serverConnection/createNativeServerConnection';
import { nativeSpeechRecognizer } from './speechRecognizer/nativeSpeechRecognizer';
import { nativeTextRecognizer } from './textRecognizer/nativeTextRecognizer';
import { nativeWatchBridge } from './watchBridge/nativeWatchBridge';

export function createNativeServices(): Services {
  return {
    appLifecycle: nativeAppLifecycle,
    billing: nativeBilling,
    camera: nativeCamera,
    clipboard: nativeClipboard,
    clock: nativeClock,
    database: nativeDatabase,
    dateTimePicker: nativeDateTimePicker,
    deviceLocale: nativeDeviceLocale,
    fileTransfer: nativeFileTransfer,
    haptics: nativeHaptics,
    idGenerator: nativeIdGenerator,
    links: nativeLinks,
    networkMonitor: nativeNetworkMonitor,
    push: nativePush,
    secureStorage: nativeSecureStorage,
    serverConnection: createNativeServerConnection(process.env.EXPO_PUBLIC_API_URL),
    speechRecognizer: nativeSpeechRecognizer,
    textRecognizer: nativeTextRecognizer,
    watchBridge: nativeWatchBridge,
  };
}
