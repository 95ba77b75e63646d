import { createStore, type StoreApi } from 'zustand';
import { fetchAssets } from '../api/assetsApi';
import bundledAssets from '../api/generated/assets.json';
import { saveDocument } from '../database/documentRepository';
import type { Asset } from '../domain/assets/asset';
import type { StoreContext } from './StoreContext';
import { persistDocument } from './persistDocument';

const CATALOGUE_KEY = 'assets';
const RECENT_CODES_KEY = 'recentAssetCodes';
const MAX_RECENT_COUNT = 5;

interface AssetState {
  assetsByCode: ReadonlyMap<string, Asset>;
  /** The latest choices in the currency picker, newest first. */
  recentCodes: string[];
  addRecentCode(code: string): void;
  /** Downloads the catalogue. On failure the current one stays. */
  refreshAssets(): Promise<void>;
}

export type AssetStore = StoreApi<AssetState>;

function mergeWithBundledAssets(downloadedAssets: Asset[]): Map<string, Asset> {
  const assets = [...(bundledAssets as Asset[]), ...downloadedAssets];
  return new Map(assets.map((asset) => [asset.code, asset]));
}

export function createAssetStore(context: StoreContext): AssetStore {
  const { api, getDatabase } = context;
  const storedAssets = context.launchData.getDocument<Asset[]>(CATALOGUE_KEY);
  const storedRecentCodes = context.launchData.getDocument<string[]>(RECENT_CODES_KEY);

  const store = createStore<AssetState>((set, get) => ({
    assetsByCode: mergeWithBundledAssets(storedAssets ?? []),
    recentCodes: storedRecentCodes ?? [],

    addRecentCode(code) {
      set({ recentCodes: [...new Set([code, ...get().recentCodes])].slice(0, MAX_RECENT_COUNT) });
    },

    async refreshAssets() {
      const assets = await fetchAssets(api).catch(() => null);
      if (assets === null) return;
      set({ assetsByCode: mergeWithBundledAssets(assets) });
      await saveDocument(getDatabase(), CATALOGUE_KEY, assets).catch(context.reportSaveError);
    },
  }));
  persistDocument(context, store, RECENT_CODES_KEY, (state) => state.recentCodes);
  return store;
}
