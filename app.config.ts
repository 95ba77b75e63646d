import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#F79633';
const APPLICATION_ID = 'app.kurso';

const config: ExpoConfig = {
  name: 'Kurso',
  slug: 'kurso',
  scheme: 'kurso',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es', 'ru'] }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;
