import { useCallback } from 'react';
import { type Asset, createUnknownAsset } from '../domain/assets/asset';
import { getUsableCurrency, type Tier } from '../domain/entitlement/tier';
import type { RatesPerUsd } from '../domain/rates/rateSnapshot';
import type { Settings } from '../domain/settings/settings';
import { useStoreState } from './stores';

const NO_RATES: RatesPerUsd = {};

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStoreState('settings', (state) => state.settings[key]);
}

export function useTier(): Tier {
  return useStoreState('entitlement', (state) => state.tier);
}

/** Returns the display currency, or USD while the tier locks it. */
export function useDisplayCurrency(): string {
  return getUsableCurrency(useTier(), useSetting('displayCurrency'));
}

export function useRatesPerUsd(): RatesPerUsd {
  return useStoreState('rates', (state) => state.snapshot?.ratesPerUsd ?? NO_RATES);
}

export function useCurrentTime(): Date {
  return useStoreState('device', (state) => state.currentTime);
}

export function useIsOnline(): boolean {
  return useStoreState('device', (state) => state.isOnline);
}

export function useAssetLookup(): (code: string) => Asset {
  const assetsByCode = useStoreState('assets', (state) => state.assetsByCode);
  return useCallback((code) => assetsByCode.get(code) ?? createUnknownAsset(code), [assetsByCode]);
}
