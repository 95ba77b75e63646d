import { z } from 'zod';
import { Decimal, MAX_AMOUNT, QUOTIENT_DECIMALS } from '../money/decimal';
import { parseTypedAmount } from '../money/parseAmount';
import type { TimeOfDay } from '../time/timeOfDay';
import { type AlertRule, type AlertType, type Direction, DIRECTIONS, type Pair } from './alertRule';

const MAX_THRESHOLD_PCT = new Decimal(1000);

/** Holds the fields of every type, so that switching the type loses nothing. */
export interface AlertFormValues extends Pair {
  type: AlertType;
  targetRate: string;
  direction: Direction;
  thresholdPct: string;
  timeOfDay: TimeOfDay;
}

/** The issue messages of `alertFormSchema`. */
export type AlertFormError =
  'notNumber' | 'notPositive' | 'targetTooLarge' | 'thresholdTooLarge' | 'tooPrecise';

function createAmountSchema(
  maximum: Decimal,
  maximumError: AlertFormError,
): z.ZodType<Decimal, string> {
  function findError(amount: Decimal): AlertFormError | null {
    if (amount.lte(0)) return 'notPositive';
    if (amount.gt(maximum)) return maximumError;
    return (amount.decimalPlaces() ?? 0) > QUOTIENT_DECIMALS ? 'tooPrecise' : null;
  }

  return z.string().transform((text, context) => {
    const amount = parseTypedAmount(text);
    const message = amount ? findError(amount) : 'notNumber';
    if (message) context.addIssue({ code: 'custom', message });
    return amount ?? z.NEVER;
  });
}

const pairSchema = z.object({ base: z.string(), quote: z.string() });

const ruleSchema = z.discriminatedUnion('type', [
  pairSchema.extend({
    type: z.literal('once'),
    targetRate: createAmountSchema(MAX_AMOUNT, 'targetTooLarge'),
    direction: z.enum(DIRECTIONS),
  }),
  pairSchema.extend({
    type: z.literal('percent'),
    thresholdPct: createAmountSchema(MAX_THRESHOLD_PCT, 'thresholdTooLarge'),
  }),
  pairSchema.extend({ type: z.literal('daily'), timeOfDay: z.string() }),
]);

/** Validates the fields of the selected type, and drops the others. */
export const alertFormSchema: z.ZodType<AlertRule, AlertFormValues> = z.preprocess(
  (values: AlertFormValues) => values,
  ruleSchema,
);
