import { Platform } from 'react-native';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { MIGRATIONS } from '../src/database/migrations';
import type { Services } from '../src/services/Services';
import { nativeAppLifecycle } from '../src/services/appLifecycle/nativeAppLifecycle';
import { nativeClipboard } from '../src/services/clipboard/nativeClipboard';
import type { Database } from '../src/services/database/Database';
import { nativeDatabase } from '../src/services/database/nativeDatabase';
import { nativeDeviceLocale } from '../src/services/deviceLocale/nativeDeviceLocale';
import { nativeFileTransfer } from '../src/services/fileTransfer/nativeFileTransfer';
import { nativeHaptics } from '../src/services/haptics/nativeHaptics';
import { nativeIdGenerator } from '../src/services/idGenerator/nativeIdGenerator';
import { nativeLinks } from '../src/services/links/nativeLinks';
import { nativeSecureStorage } from '../src/services/secureStorage/nativeSecureStorage';
import type { DevOptions } from './devOptions';
import { applyControls } from './fakes/Fake';
import { browserFileTransfer } from './fakes/browserFileTransfer';
import { browserSecureStorage } from './fakes/browserSecureStorage';
import { createFakeFileTransfer } from './fakes/createFakeFileTransfer';
import { createFakes, type Fakes } from './fakes/createFakes';
import {
  createSwitchableConnection,
  type SwitchableConnection,
} from './fakes/createSwitchableConnection';

export type DevServices = Services & Fakes & { serverConnection: SwitchableConnection };

/** Combines the fakes with the native services that work in a browser and in Expo Go. */
export function createDevServices(options: DevOptions): DevServices {
  const isBrowser = Platform.OS === 'web';
  const fakes = createFakes({ gatewayUrl: options.fakeServerUrl });
  const services = {
    ...fakes,
    clipboard: nativeClipboard,
    database: options.setupSql ? createSeededDatabase(options.setupSql) : nativeDatabase,
    deviceLocale: nativeDeviceLocale,
    fileTransfer: createFakeFileTransfer(isBrowser ? browserFileTransfer : nativeFileTransfer),
    haptics: nativeHaptics,
    idGenerator: nativeIdGenerator,
    links: nativeLinks,
    secureStorage: isBrowser ? browserSecureStorage : nativeSecureStorage,
    serverConnection: createSwitchableConnection(options, fakes.networkMonitor),
  };
  applyControls(services, options.controls ?? {});
  nativeAppLifecycle.onForegroundChange((isForeground) => {
    fakes.appLifecycle.controls.setState({ isForeground });
  });
  return services;
}

function createSeededDatabase(setupSql: string): Database {
  return {
    async openConnection() {
      const connection = await nativeDatabase.openConnection();
      await migrateDatabase(connection, MIGRATIONS);
      await connection.runScript(setupSql);
      return connection;
    },
  };
}
