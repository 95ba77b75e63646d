import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createDefaultSettings } from '../domain/settings/settings';
import { createI18n } from '../locales/createI18n';
import { ServicesContext } from '../providers/services';
import { StoresContext } from '../providers/stores';
import { ThemeProvider } from '../providers/theme';
import type { Services } from '../services/Services';
import { FONT_SOURCES } from '../theme/fonts';
import { FailureScreen } from './FailureScreen';
import { LaunchedApp } from './LaunchedApp';
import { useLaunch } from './useLaunch';

export function App({ services }: { services: Services }): ReactNode {
  const [translator] = useState(() => {
    const { languageCode } = services.deviceLocale.getPreferences();
    return createI18n(createDefaultSettings(languageCode).language);
  });
  const launch = useLaunch(services, translator);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = launch.status !== 'launching' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={translator}>
          {launch.status === 'ready' ? (
            <ServicesContext value={services}>
              <StoresContext value={launch.stores}>
                <LaunchedApp />
              </StoresContext>
            </ServicesContext>
          ) : (
            <ThemeProvider appearance="auto">
              <FailureScreen cause="launch" onRetry={launch.retryLaunch} />
            </ThemeProvider>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
