import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import permissionTexts from './src/locales/permissions.json';

const BRAND_COLOR = '#F79633';
const ACCENT_COLORS = { light: '#B45309', dark: '#F9AB5B' };
const APPLICATION_ID = 'app.kurso';
/** The publisher's uncommitted Firebase file. Without it, Android has no push token. */
const GOOGLE_SERVICES_FILE = './google-services.json';

/** Declared by Expo's template or by a library, for features that Kurso does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Images and files come from the system's pickers.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-haptics: vibration patterns.
  'android.permission.VIBRATE',
  // expo-network: the IP address.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store: biometric entries.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application: the install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications: scheduled notifications and launcher badges.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const hasGoogleServicesFile = existsSync(join(__dirname, GOOGLE_SERVICES_FILE));

const config: ExpoConfig = {
  name: 'Kurso',
  slug: 'kurso',
  scheme: 'kurso',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: permissionTexts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      // The libraries' plugins keep these texts in place of their defaults.
      ...permissionTexts.en.ios,
      // iPhones only: `supportsTablet` gives iPads every orientation.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: true,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    googleServicesFile: hasGoogleServicesFile ? GOOGLE_SERVICES_FILE : undefined,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // `microphonePermission: false` on either of the next two would also disable voice input.
    ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    'expo-image-picker',
    ['expo-speech-recognition', { androidSpeechServicePackages: ['com.google.android.as'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'alerts' },
    ],
    '@bacons/apple-targets',
    ['./plugins/withAccentColor', ACCENT_COLORS],
    './plugins/withDatabaseBackup',
    './plugins/withOptionalHardware',
    './plugins/withPhonePortraitLock',
    './plugins/withoutFirebaseAutoInit',
    './plugins/withoutMlKitMetrics',
  ],
};

export default config;
