import { createStore, type StoreApi } from 'zustand';
import { applyKey, type KeypadKey } from '../domain/converter/amountInput';
import * as rows from '../domain/converter/converterRows';
import type { Decimal } from '../domain/money/decimal';
import type { RatesPerUsd } from '../domain/rates/rateSnapshot';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { persistDocument } from './persistDocument';

const DOCUMENT_KEY = 'converter';

interface ConverterStoreState {
  converter: rows.ConverterState;
  /** Returns false if the expression has no room for `key`. */
  pressKey(key: KeypadKey): boolean;
  enterAmount(amount: Decimal, code: string): void;
  /** Carries the value at `ratesPerUsd`, which defaults to the snapshot's rates. */
  selectSource(code: string, ratesPerUsd?: RatesPerUsd): void;
  addRow(code: string): void;
  removeRow(code: string, ratesPerUsd?: RatesPerUsd): void;
  moveRow(code: string, targetIndex: number): void;
  replaceRow(oldCode: string, newCode: string): void;
}

export type ConverterStore = StoreApi<ConverterStoreState>;

export function createConverterStore(
  context: StoreContext,
  { rates, entitlement }: Pick<Stores, 'rates' | 'entitlement'>,
): ConverterStore {
  const storedState = context.launchData.getDocument<rows.ConverterState>(DOCUMENT_KEY);

  function getRates(): RatesPerUsd {
    return rates.getState().snapshot?.ratesPerUsd ?? {};
  }

  /** Applies `transform`, then ensures that the source is an asset that the tier allows. */
  function updateConverter(transform: (state: rows.ConverterState) => rows.ConverterState): void {
    const state = transform(store.getState().converter);
    const { tier } = entitlement.getState();
    store.setState({ converter: rows.selectUnlockedSource(state, tier, getRates()) });
  }

  const store = createStore<ConverterStoreState>((_set, get) => ({
    converter: storedState ?? rows.DEFAULT_CONVERTER_STATE,

    pressKey(key) {
      const { input } = get().converter;
      updateConverter((state) => ({ ...state, input: applyKey(input, key) }));
      return key === 'clear' || get().converter.input !== input;
    },
    enterAmount: (amount, code) =>
      updateConverter((state) => rows.enterAmount(state, amount, code)),
    selectSource: (code, ratesPerUsd = getRates()) =>
      updateConverter((state) => rows.selectSource(state, code, ratesPerUsd)),
    addRow: (code) => updateConverter((state) => rows.addRow(state, code)),
    removeRow: (code, ratesPerUsd = getRates()) =>
      updateConverter((state) => rows.removeRow(state, code, ratesPerUsd)),
    moveRow: (code, index) => updateConverter((state) => rows.moveRow(state, code, index)),
    replaceRow: (oldCode, newCode) =>
      updateConverter((state) => rows.replaceRow(state, oldCode, newCode)),
  }));

  const applyTier = (): void => updateConverter((state) => state);
  applyTier();
  entitlement.subscribe(applyTier);
  persistDocument(context, store, DOCUMENT_KEY, (state) => state.converter);
  return store;
}
