import type { StoreContext } from './StoreContext';
import type { CoreStores, Stores } from './Stores';
import { createAlertStore } from './alertStore';
import { createAnalyticsStore } from './analyticsStore';
import { createAssetStore } from './assetStore';
import { createConverterStore } from './converterStore';
import { createCostToolsStore } from './costToolsStore';
import { createDeviceStore } from './deviceStore';
import { createEntitlementStore } from './entitlementStore';
import { createHistoryStore } from './historyStore';
import { createImportExportStore } from './importExportStore';
import { createPortfolioStore } from './portfolioStore';
import { createPrivacyStore } from './privacyStore';
import { createRateStore } from './rateStore';
import { createScanStore } from './scanStore';
import { createSettingsStore } from './settingsStore';
import { createWatchStore } from './watchStore';

/** Builds every store from the data on the device. Nothing here waits for the network. */
export async function createStores(context: StoreContext): Promise<Stores> {
  const core = await createCoreStores(context);
  const history = createHistoryStore(context, core);
  const portfolios = createPortfolioStore(context, core);
  const importExport = createImportExportStore(context, { ...core, portfolios });
  const alerts = createAlertStore(context, core);
  const scan = createScanStore(context, core);
  const watch = createWatchStore(context, core);
  const costTools = createCostToolsStore(context);
  const privacy = createPrivacyStore(context, { ...core, alerts });
  return { ...core, history, portfolios, importExport, alerts, scan, watch, costTools, privacy };
}

async function createCoreStores(context: StoreContext): Promise<CoreStores> {
  const device = createDeviceStore(context);
  const settings = createSettingsStore(context);
  const analytics = createAnalyticsStore(context, { settings });
  const assets = createAssetStore(context);
  const entitlement = await createEntitlementStore(context, { device });
  const rates = createRateStore(context, { assets, device, entitlement });
  const converter = createConverterStore(context, { entitlement, rates });
  return { device, settings, analytics, assets, entitlement, rates, converter };
}
