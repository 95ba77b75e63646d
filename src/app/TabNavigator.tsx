import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParams } from '../providers/navigation';
import { AlertEventListener } from '../screens/alerts/AlertEventListener';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ConverterScreen } from '../screens/converter/ConverterScreen';
import { PortfoliosScreen } from '../screens/portfolios/PortfoliosScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Converter" getComponent={() => ConverterScreen} />
        <Tab.Screen name="Scan" getComponent={() => ScanScreen} />
        <Tab.Screen name="Portfolios" getComponent={() => PortfoliosScreen} />
        <Tab.Screen name="Alerts" getComponent={() => AlertsScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
      <AlertEventListener />
    </>
  );
}
