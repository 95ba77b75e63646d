import type { ChartMarker } from '../charts/chartMarkers';
import { convertOnDate } from '../history/marketData';
import { getTradeSide, type Ledger } from './ledger';
import type { ValuationContext } from './valuation';

/** Returns each trade at its unit price, converted on its date. One without a rate is omitted. */
export function listTradeMarkers(ledger: Ledger, context: ValuationContext): ChartMarker[] {
  return ledger.entries.flatMap(({ record, date }) => {
    const conversion = { sourceCode: record.priceCurrency, targetCode: context.currencyCode, date };
    const unitPrice = convertOnDate(record.unitPrice, conversion, context);
    return unitPrice ? { date, value: unitPrice.toNumber(), kind: getTradeSide(record) } : [];
  });
}
