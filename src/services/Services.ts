import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { Billing } from './billing/Billing';
import type { Camera } from './camera/Camera';
import type { Clipboard } from './clipboard/Clipboard';
import type { Clock } from './clock/Clock';
import type { Database } from './database/Database';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { DeviceLocale } from './deviceLocale/DeviceLocale';
import type { FileTransfer } from './fileTransfer/FileTransfer';
import type { Haptics } from './haptics/Haptics';
import type { IdGenerator } from './idGenerator/IdGenerator';
import type { Links } from './links/Links';
import type { NetworkMonitor } from './networkMonitor/NetworkMonitor';
import type { Push } from './push/Push';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { ServerConnection } from './serverConnection/ServerConnection';
import type { SpeechRecognizer } from './speechRecognizer/SpeechRecognizer';
import type { TextRecognizer } from './textRecognizer/TextRecognizer';
import type { WatchBridge } from './watchBridge/WatchBridge';

/** The app's only interface to the device. The entry point supplies the implementations. */
export interface Services {
  appLifecycle: AppLifecycle;
  billing: Billing;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  database: Database;
  dateTimePicker: DateTimePicker;
  deviceLocale: DeviceLocale;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  idGenerator: IdGenerator;
  links: Links;
  networkMonitor: NetworkMonitor;
  push: Push;
  secureStorage: SecureStorage;
  serverConnection: ServerConnection;
  speechRecognizer: SpeechRecognizer;
  textRecognizer: TextRecognizer;
  watchBridge: WatchBridge;
}
