import type { Decimal } from '../money/decimal';
import { formatFieldText } from '../money/fieldText';
import type { NumberFormat } from '../money/numberFormat';
import { parseTypedAmount } from '../money/parseAmount';
import { getPairRate } from '../rates/convertAmount';
import type { RatesPerUsd } from '../rates/rateSnapshot';
import type { AlertFormValues } from './alertForm';
import type { AlertRule, Pair } from './alertRule';
import { getDirectionToTarget, invertTargetRate, suggestTargetRate } from './targetRate';

const DEFAULT_TARGET_PERCENTAGE = 1;
const DEFAULT_VALUES = { type: 'once', thresholdPct: '2', timeOfDay: '09:00' } as const;

export interface FormContext {
  ratesPerUsd: RatesPerUsd;
  numberFormat: NumberFormat;
}

type PairValues = Pick<AlertFormValues, 'base' | 'quote' | 'targetRate' | 'direction'>;

function createPairValues({ base, quote }: Pair, context: FormContext): PairValues {
  const rate = getPairRate(base, quote, context.ratesPerUsd);
  const targetRate = rate
    ? formatFieldText(suggestTargetRate(rate, DEFAULT_TARGET_PERCENTAGE), context.numberFormat)
    : '';
  return { base, quote, targetRate, direction: 'above' };
}

export function createDefaultValues(pair: Pair, context: FormContext): AlertFormValues {
  return { ...DEFAULT_VALUES, ...createPairValues(pair, context) };
}

export function createRuleValues(rule: AlertRule, context: FormContext): AlertFormValues {
  const values = createDefaultValues(rule, context);
  const formatAmount = (amount: Decimal): string => formatFieldText(amount, context.numberFormat);
  switch (rule.type) {
    case 'once':
      return { ...values, ...rule, targetRate: formatAmount(rule.targetRate) };
    case 'percent':
      return { ...values, ...rule, thresholdPct: formatAmount(rule.thresholdPct) };
    case 'daily':
      return { ...values, ...rule };
  }
}

/** Sets the target's text, and points the direction from the current rate to that target. */
export function changeTarget(
  values: AlertFormValues,
  text: string,
  context: FormContext,
): AlertFormValues {
  const rate = getPairRate(values.base, values.quote, context.ratesPerUsd);
  const targetRate = parseTypedAmount(text);
  const direction = rate && targetRate ? getDirectionToTarget(rate, targetRate) : values.direction;
  return { ...values, targetRate: text, direction };
}

/** Swaps the pair and inverts the target, so that the alert fires on the same market move. */
export function swapPair(values: AlertFormValues, context: FormContext): AlertFormValues {
  const pair = { base: values.quote, quote: values.base };
  const targetRate = parseTypedAmount(values.targetRate);
  if (!targetRate?.gt(0)) return { ...values, ...createPairValues(pair, context) };
  return {
    ...values,
    ...pair,
    targetRate: formatFieldText(invertTargetRate(targetRate), context.numberFormat),
    direction: values.direction === 'above' ? 'below' : 'above',
  };
}

/** Replaces one asset and suggests a target for the new pair. The opposite asset swaps the pair. */
export function changeAsset(
  values: AlertFormValues,
  side: keyof Pair,
  code: string,
  context: FormContext,
): AlertFormValues {
  if (code === values[side]) return values;
  if (code === values.base || code === values.quote) return swapPair(values, context);
  return { ...values, ...createPairValues({ ...values, [side]: code }, context) };
}
