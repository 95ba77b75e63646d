import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PaywallTrigger } from '../domain/entitlement/paywallTrigger';

export type TabParams = {
  Converter: undefined;
  Scan: undefined;
  Portfolios: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Paywall: { trigger: PaywallTrigger };
  PortfolioDetail: { portfolioId: string };
  AssetDetail: { portfolioId: string; assetCode: string };
  PurchaseEditor: { portfolioId: string; purchaseId?: string; assetCode?: string };
  ImportExport: { portfolioId?: string };
  AlertEditor: { alertId?: string; base?: string; quote?: string };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
