import { z } from 'zod';
import type { Decimal } from '../money/decimal';
import { parseTypedAmount } from '../money/parseAmount';
import type { CalendarDate } from '../time/calendarDate';
import { getPurchaseTotal } from './cashFlow';
import { TRADE_SIDES, type TradeSide } from './ledger';
import type { Purchase } from './purchase';
import type { PurchaseFormValues } from './purchaseForm';
import {
  type DateError,
  getDateError,
  getNoteError,
  getPriceError,
  getQuantityError,
  type NoteError,
  type PriceError,
  type QuantityError,
} from './validatePurchase';

export type PurchaseFormOutput = Omit<Purchase, 'id' | 'portfolioId'>;

/** The `message` of each issue that the schema reports. */
export type PurchaseFormError =
  | QuantityError
  | PriceError
  | DateError
  | NoteError
  | 'missingQuantity'
  | 'missingPrice'
  | 'notNumber';

type Validator<Value> = (value: Value) => PurchaseFormError | null;

function createCheck<Value>(getError: Validator<Value>) {
  return (value: Value, context: z.RefinementCtx): void => {
    const message = getError(value);
    if (message) context.addIssue({ code: 'custom', message });
  };
}

function createNumberParser(getError: Validator<Decimal>) {
  return (text: string, context: z.RefinementCtx): Decimal => {
    const value = parseTypedAmount(text);
    const message = value ? getError(value) : 'notNumber';
    if (message) context.addIssue({ code: 'custom', message });
    return value ?? z.NEVER;
  };
}

const parseQuantity = createNumberParser(getQuantityError);
const parsePrice = createNumberParser(getPriceError);

function applySide(quantity: Decimal, side: TradeSide): Decimal {
  return side === 'sell' ? quantity.abs().negated() : quantity;
}

/** A negative quantity is a sale whatever the `side`. */
export function createPurchaseSchema(
  currentDate: CalendarDate,
): z.ZodType<PurchaseFormOutput, PurchaseFormValues> {
  const trimmedText = z.string().trim();
  return z
    .object({
      side: z.enum(TRADE_SIDES),
      assetCode: z.string(),
      quantity: trimmedText.min(1, 'missingQuantity').transform(parseQuantity),
      unitPrice: trimmedText.min(1, 'missingPrice').transform(parsePrice),
      priceCurrency: z.string(),
      fee: trimmedText.transform((text, context) => (text ? parsePrice(text, context) : undefined)),
      date: z.string().superRefine(createCheck((date) => getDateError(date, currentDate))),
      note: trimmedText.superRefine(createCheck(getNoteError)),
    })
    .transform(({ side, quantity, note, ...fields }) => ({
      ...fields,
      quantity: applySide(quantity, side),
      note: note || undefined,
    }));
}

/** Returns the total in the price currency, or null while a number is missing or invalid. */
export function calculateFormTotal(
  values: Pick<PurchaseFormValues, 'side' | 'quantity' | 'unitPrice' | 'fee'>,
): Decimal | null {
  const quantity = parseTypedAmount(values.quantity);
  const unitPrice = parseTypedAmount(values.unitPrice);
  const fee = parseTypedAmount(values.fee.trim() || '0');
  if (!quantity || !unitPrice || !fee) return null;
  if (getQuantityError(quantity) || getPriceError(unitPrice) || getPriceError(fee)) return null;
  return getPurchaseTotal({ quantity: applySide(quantity, values.side), unitPrice, fee });
}
