import { canUseAsset, getUsableCurrency, type Tier } from '../entitlement/tier';
import { formatFieldText } from '../money/fieldText';
import type { NumberFormat } from '../money/numberFormat';
import type { CalendarDate } from '../time/calendarDate';
import { getTradeSide, type TradeSide } from './ledger';
import type { Purchase } from './purchase';

const DEFAULT_ASSET_CODE = 'BTC';

export interface PurchaseFormValues {
  side: TradeSide;
  assetCode: string;
  quantity: string;
  unitPrice: string;
  priceCurrency: string;
  fee: string;
  date: CalendarDate;
  note: string;
}

interface NewFormOptions {
  /** The asset to preselect, if the editor was opened for one. */
  assetCode?: string;
  currentDate: CalendarDate;
  tier: Tier;
}

/** Returns an empty form with the asset and the price currency that the user entered last. */
export function createNewPurchaseForm(
  { purchases, displayCurrency }: { purchases: readonly Purchase[]; displayCurrency: string },
  { assetCode, currentDate, tier }: NewFormOptions,
): PurchaseFormValues {
  const lastPurchase = purchases
    .filter((item) =>
      assetCode ? item.assetCode === assetCode : canUseAsset(tier, item.assetCode),
    )
    .pop();
  return {
    side: 'buy',
    assetCode: assetCode ?? lastPurchase?.assetCode ?? DEFAULT_ASSET_CODE,
    quantity: '',
    unitPrice: '',
    priceCurrency: getUsableCurrency(tier, lastPurchase?.priceCurrency ?? displayCurrency),
    fee: '',
    date: currentDate,
    note: '',
  };
}

export function formatPurchaseForm(purchase: Purchase, format: NumberFormat): PurchaseFormValues {
  return {
    side: getTradeSide(purchase),
    assetCode: purchase.assetCode,
    quantity: formatFieldText(purchase.quantity.abs(), format),
    unitPrice: formatFieldText(purchase.unitPrice, format),
    priceCurrency: purchase.priceCurrency,
    fee: purchase.fee ? formatFieldText(purchase.fee, format) : '',
    date: purchase.date,
    note: purchase.note ?? '',
  };
}
