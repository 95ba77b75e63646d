import { createStore, type StoreApi } from 'zustand';
import type { CardFee } from '../domain/costTools/cardFee';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { StoreContext } from './StoreContext';
import { persistDocument } from './persistDocument';

const DOCUMENT_KEY = 'cardFee';

interface CostToolsState {
  /** Null until the user sets one. */
  cardFee: CardFee | null;
  /** The date whose closes the converter uses, or null for today's rates. It is never stored. */
  pastDate: CalendarDate | null;
  setCardFee(cardFee: CardFee): void;
  setPastDate(pastDate: CalendarDate | null): void;
}

export type CostToolsStore = StoreApi<CostToolsState>;

export function createCostToolsStore(context: StoreContext): CostToolsStore {
  const storedFee = context.launchData.getDocument<CardFee>(DOCUMENT_KEY);
  const store = createStore<CostToolsState>((set) => ({
    cardFee: storedFee ?? null,
    pastDate: null,
    setCardFee: (cardFee) => set({ cardFee }),
    setPastDate: (pastDate) => set({ pastDate }),
  }));
  persistDocument(context, store, DOCUMENT_KEY, (state) => state.cardFee);
  return store;
}
