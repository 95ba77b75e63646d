import { Decimal, ONE } from '../money/decimal';
import type { AlertRule, Direction } from './alertRule';

const SUGGESTED_SIGNIFICANT_DIGITS = 4;
const INVERTED_SIGNIFICANT_DIGITS = 6;

export interface Target {
  targetRate: Decimal;
  direction: Direction;
}

function addPercentage(rate: Decimal, percentage: Decimal | number): Decimal {
  return rate.plus(rate.times(percentage).shiftedBy(-2));
}

/** Returns `rate` moved by `percentage`, rounded to a figure that a person would type. */
export function suggestTargetRate(rate: Decimal, percentage: number): Decimal {
  return addPercentage(rate, percentage).precision(SUGGESTED_SIGNIFICANT_DIGITS);
}

/**
 * Returns the target for the swapped pair. A short figure is preferred if it inverts back to
 * `targetRate`, so that a second swap returns the typed target.
 */
export function invertTargetRate(targetRate: Decimal): Decimal {
  const shortInverse = invertRate(targetRate, SUGGESTED_SIGNIFICANT_DIGITS);
  return invertRate(shortInverse, INVERTED_SIGNIFICANT_DIGITS).eq(targetRate)
    ? shortInverse
    : invertRate(targetRate, INVERTED_SIGNIFICANT_DIGITS);
}

function invertRate(rate: Decimal, significantDigits: number): Decimal {
  return ONE.div(rate).precision(significantDigits);
}

export function getDirectionToTarget(rate: Decimal, targetRate: Decimal): Direction {
  return targetRate.lt(rate) ? 'below' : 'above';
}

export function isTargetReached(rate: Decimal, target: Target): boolean {
  return target.direction === 'above' ? rate.gte(target.targetRate) : rate.lte(target.targetRate);
}

/** Returns the rates at which `rule` fires. Those of a percent alert depend on `refRate`. */
export function getTargets(rule: AlertRule, refRate: Decimal | null): Target[] {
  if (rule.type === 'once') return [rule];
  if (rule.type === 'daily' || refRate === null) return [];
  const targets: Target[] = [
    { direction: 'above', targetRate: addPercentage(refRate, rule.thresholdPct) },
    { direction: 'below', targetRate: addPercentage(refRate, rule.thresholdPct.negated()) },
  ];
  return targets.filter(({ targetRate }) => targetRate.gt(0));
}

/** Returns the percentage from `rate` to the nearest target, or null if there is none to reach. */
export function getTargetDistance(rate: Decimal, targets: Target[]): Decimal | null {
  if (targets.length === 0 || targets.some((target) => isTargetReached(rate, target))) return null;
  const differences = targets.map(({ targetRate }) => targetRate.minus(rate).abs());
  return Decimal.min(...differences)
    .times(100)
    .div(rate);
}
