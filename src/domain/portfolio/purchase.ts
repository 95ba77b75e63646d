import type { Decimal } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';

export const MAX_PORTFOLIO_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

export interface Portfolio {
  id: string;
  name: string;
  displayCurrency: string;
  createdAt: Date;
  sortOrder: number;
}

export interface Purchase {
  id: string;
  portfolioId: string;
  assetCode: string;
  /** Negative for a sale. */
  quantity: Decimal;
  unitPrice: Decimal;
  priceCurrency: string;
  date: CalendarDate;
  note?: string;
  /** In `priceCurrency`. */
  fee?: Decimal;
}
