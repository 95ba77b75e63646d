export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps Expo's CLI from contacting Expo's services. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
