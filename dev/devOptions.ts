import Constants from 'expo-constants';
import { DEFAULT_PORTS } from './stack/ports';

export interface DevOptions {
  apiUrl: string;
  fakeServerUrl: string;
  isPanelHidden?: boolean;
  /** Runs on the migrated database before the app reads it. */
  setupSql?: string;
  /** The initial state of fakes, by service name. */
  controls?: Record<string, object>;
}

declare global {
  /** Set by browser tests before the page loads. */
  var kursoDevOptions: Partial<DevOptions> | undefined;
}

export function getDevOptions(): DevOptions {
  // On a phone, `hostUri` is the computer's address on the local network.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  return {
    apiUrl: `http://${host}:${DEFAULT_PORTS.api}`,
    fakeServerUrl: `http://${host}:${DEFAULT_PORTS.fakeServer}`,
    ...globalThis.kursoDevOptions,
  };
}
