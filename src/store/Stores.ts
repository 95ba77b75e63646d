import type { AlertStore } from './alertStore';
import type { AnalyticsStore } from './analyticsStore';
import type { AssetStore } from './assetStore';
import type { ConverterStore } from './converterStore';
import type { CostToolsStore } from './costToolsStore';
import type { DeviceStore } from './deviceStore';
import type { EntitlementStore } from './entitlementStore';
import type { HistoryStore } from './historyStore';
import type { ImportExportStore } from './importExportStore';
import type { PortfolioStore } from './portfolioStore';
import type { PrivacyStore } from './privacyStore';
import type { RateStore } from './rateStore';
import type { ScanStore } from './scanStore';
import type { SettingsStore } from './settingsStore';
import type { WatchStore } from './watchStore';

/** The stores that any feature store may depend on. */
export interface CoreStores {
  analytics: AnalyticsStore;
  assets: AssetStore;
  converter: ConverterStore;
  device: DeviceStore;
  entitlement: EntitlementStore;
  rates: RateStore;
  settings: SettingsStore;
}

export interface Stores extends CoreStores {
  alerts: AlertStore;
  costTools: CostToolsStore;
  history: HistoryStore;
  importExport: ImportExportStore;
  portfolios: PortfolioStore;
  privacy: PrivacyStore;
  scan: ScanStore;
  watch: WatchStore;
}
