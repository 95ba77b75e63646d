import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { SheetHost } from '../components/sheets/SheetHost';
import type { StackParams } from '../providers/navigation';
import { useSetting } from '../providers/selectors';
import { useTheme } from '../providers/theme';
import { AlertEditorScreen } from '../screens/alerts/AlertEditorScreen';
import { ImportExportScreen } from '../screens/importExport/ImportExportScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { AssetDetailScreen } from '../screens/portfolios/AssetDetailScreen';
import { PortfolioDetailScreen } from '../screens/portfolios/PortfolioDetailScreen';
import { PurchaseEditorScreen } from '../screens/portfolios/PurchaseEditorScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** With Metro's inline requires, `getComponent` defers a screen's modules until it first opens. */
export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboardingComplete ? (
            <>
              <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
              <Stack.Screen name="PortfolioDetail" getComponent={() => PortfolioDetailScreen} />
              <Stack.Screen name="AssetDetail" getComponent={() => AssetDetailScreen} />
              <Stack.Screen name="ImportExport" getComponent={() => ImportExportScreen} />
              {/* Not native modals, which iOS would draw above sheets and toasts. */}
              <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
                <Stack.Screen name="PurchaseEditor" getComponent={() => PurchaseEditorScreen} />
                <Stack.Screen name="AlertEditor" getComponent={() => AlertEditorScreen} />
                <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
