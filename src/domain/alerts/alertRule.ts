import { canUseAsset, FREE_ASSET_CODES, type Tier } from '../entitlement/tier';
import { Decimal } from '../money/decimal';
import type { TimeOfDay } from '../time/timeOfDay';

export const ALERT_TYPES = ['once', 'percent', 'daily'] as const;
export const DIRECTIONS = ['above', 'below'] as const;

export type AlertType = (typeof ALERT_TYPES)[number];
export type Direction = (typeof DIRECTIONS)[number];

/** The rate of a pair is the units of `quote` per unit of `base`. */
export interface Pair {
  base: string;
  quote: string;
}

/** The part of an alert that the user edits. A `thresholdPct` of 5 means 5%. */
export type AlertRule = Pair &
  (
    | { type: 'once'; targetRate: Decimal; direction: Direction }
    | { type: 'percent'; thresholdPct: Decimal }
    | { type: 'daily'; timeOfDay: TimeOfDay }
  );

/** A rule as the API and SQLite hold it. The fields of the other types are null. */
export interface SerializedRule extends Pair {
  type: AlertType;
  targetRate: string | null;
  direction: Direction | null;
  thresholdPct: string | null;
  timeOfDay: TimeOfDay | null;
}

export function serializeRule(rule: AlertRule): SerializedRule {
  return {
    base: rule.base,
    quote: rule.quote,
    type: rule.type,
    targetRate: rule.type === 'once' ? rule.targetRate.toFixed() : null,
    direction: rule.type === 'once' ? rule.direction : null,
    thresholdPct: rule.type === 'percent' ? rule.thresholdPct.toFixed() : null,
    timeOfDay: rule.type === 'daily' ? rule.timeOfDay : null,
  };
}

export function deserializeRule(fields: SerializedRule): AlertRule {
  const { base, quote, type, targetRate, direction, thresholdPct, timeOfDay } = fields;
  if (type === 'once' && targetRate && direction) {
    return { base, quote, type, targetRate: new Decimal(targetRate), direction };
  }
  if (type === 'percent' && thresholdPct) {
    return { base, quote, type, thresholdPct: new Decimal(thresholdPct) };
  }
  if (type === 'daily' && timeOfDay) return { base, quote, type, timeOfDay };
  throw new Error(`rule lacks a field that its type requires: type=${type}`);
}

export function isSameRule(first: AlertRule, second: AlertRule): boolean {
  return JSON.stringify(serializeRule(first)) === JSON.stringify(serializeRule(second));
}

/** Returns the first asset of `pair` that `tier` may not use. */
export function findLockedCode(pair: Pair, tier: Tier): string | undefined {
  return [pair.base, pair.quote].find((code) => !canUseAsset(tier, code));
}

/** Returns the first two distinct assets that `tier` may use, from `preferredCodes` if possible. */
export function selectDefaultPair(preferredCodes: (string | undefined)[], tier: Tier): Pair {
  const usableCodes = preferredCodes.filter((code) => code && canUseAsset(tier, code));
  const [base, quote] = new Set([...usableCodes, ...FREE_ASSET_CODES]);
  return { base, quote } as Pair;
}
