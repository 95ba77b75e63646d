import type { PremiumFeature } from './tier';

/** What the user tapped to reach the Paywall. */
export type PaywallTrigger =
  { kind: 'asset'; assetCode: string } | { kind: PremiumFeature | 'general' | 'scanLimit' };
