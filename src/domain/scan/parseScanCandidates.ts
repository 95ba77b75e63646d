import { findImageCurrency } from './findImageCurrency';
import { findPrices } from './findPrices';
import { groupRows } from './groupRows';
import { joinRaisedCents } from './joinRaisedCents';
import type { ScanResult, TextLine } from './scanResult';
import { weighReceiptPrices } from './weighReceiptPrices';
import { weighTagPrice } from './weighTagPrice';

export interface ScanOptions {
  /** The currency that `$` alone stands for. The default is USD. */
  dollarCode?: string;
}

/** Returns the prices in the recognized `lines` of one image, the most likely first. */
export function parseScanCandidates(
  lines: TextLine[],
  { dollarCode = 'USD' }: ScanOptions = {},
): ScanResult[] {
  const rows = groupRows(joinRaisedCents(lines));
  const prices = findPrices(rows);
  const weights = weighReceiptPrices(prices, rows) ?? prices.map(weighTagPrice);
  const imageMark = findImageCurrency(prices, rows);

  const candidates = prices
    .map((price, index) => ({ price, index, weight: weights[index] ?? 0 }))
    .filter(({ price }) => !price.amount.isZero())
    .sort((first, second) => second.weight - first.weight || first.index - second.index);
  const totalWeight = candidates.reduce((sum, { weight }) => sum + weight, 0);

  return candidates.map(({ price, weight }) => {
    const mark = price.mark ?? imageMark;
    const isBareDollar = mark?.isBareDollar ?? false;
    return {
      amount: price.amount,
      currencyCode: isBareDollar ? dollarCode : (mark?.code ?? null),
      isBareDollar,
      confidence: totalWeight > 0 ? weight / totalWeight : 0,
      rawText: price.rawText,
      box: price.box,
    };
  });
}
