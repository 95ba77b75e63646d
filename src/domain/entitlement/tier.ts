import { BASE_CODE } from '../assets/asset';

/** This module answers every question of the form "may this tier do this?". */
export type Tier = 'free' | 'premium';

export type PremiumFeature = 'localeFormatting' | 'voiceInput' | 'watch';

interface TierLimits {
  refreshIntervalHours: number;
  /** Null for unlimited scans. */
  dailyScanLimit: number | null;
  features: readonly PremiumFeature[];
}

export const FREE_ASSET_CODES: readonly string[] = ['USD', 'MXN', 'RUB', 'BTC'];

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { refreshIntervalHours: 24, dailyScanLimit: 5, features: [] },
  premium: {
    refreshIntervalHours: 1,
    dailyScanLimit: null,
    features: ['localeFormatting', 'voiceInput', 'watch'],
  },
};

export function canUseFeature(tier: Tier, feature: PremiumFeature): boolean {
  return TIER_LIMITS[tier].features.includes(feature);
}

export function canUseAsset(tier: Tier, assetCode: string): boolean {
  return tier === 'premium' || FREE_ASSET_CODES.includes(assetCode);
}

/** Returns `currencyCode`, or USD while `tier` locks it. */
export function getUsableCurrency(tier: Tier, currencyCode: string): string {
  return canUseAsset(tier, currencyCode) ? currencyCode : BASE_CODE;
}
