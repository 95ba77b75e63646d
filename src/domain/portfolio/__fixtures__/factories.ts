import {
  createMarketData,
  getDate,
  type MarketOptions,
} from '../../history/__fixtures__/createMarketData';
import { Decimal } from '../../money/decimal';
import { buildLedgers, type Ledger } from '../ledger';
import type { Purchase } from '../purchase';
import type { ValuationContext } from '../valuation';

interface PurchaseOptions {
  quantity: string | number;
  unitPrice?: string | number;
  fee?: string | number;
  assetCode?: string;
  priceCurrency?: string;
  day?: number;
}

/** By default, a purchase of BTC at 100 USD on day 1. */
export function createPurchase(options: PurchaseOptions): Purchase {
  return {
    id: 'purchase',
    portfolioId: 'portfolio',
    assetCode: options.assetCode ?? 'BTC',
    quantity: new Decimal(options.quantity),
    unitPrice: new Decimal(options.unitPrice ?? 100),
    priceCurrency: options.priceCurrency ?? 'USD',
    date: getDate(options.day ?? 1),
    fee: options.fee === undefined ? undefined : new Decimal(options.fee),
  };
}

export function createLedgers(purchases: PurchaseOptions[]): Ledger[] {
  return buildLedgers(purchases.map(createPurchase));
}

export function createContext(
  options: MarketOptions & { currencyCode?: string } = {},
): ValuationContext {
  return { ...createMarketData(options), currencyCode: options.currencyCode ?? 'USD' };
}
