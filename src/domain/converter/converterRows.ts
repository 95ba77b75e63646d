import { canUseAsset, FREE_ASSET_CODES, type Tier } from '../entitlement/tier';
import { evaluateExpression } from '../expression/evaluateExpression';
import type { Decimal } from '../money/decimal';
import { convertAmount } from '../rates/convertAmount';
import type { RatesPerUsd } from '../rates/rateSnapshot';
import { type AmountInput, createCarriedInput, getExpression } from './amountInput';

export const MIN_ROW_COUNT = 2;

export interface ConverterState {
  input: AmountInput;
  /** Distinct asset codes in display order, including `sourceCode`. */
  rowCodes: string[];
  sourceCode: string;
}

export const DEFAULT_CONVERTER_STATE: ConverterState = {
  input: { carriedValue: '1', typedText: '' },
  rowCodes: [...FREE_ASSET_CODES],
  sourceCode: 'USD',
};

/** Makes the row of `code` the source, with its unrounded value. If it has none, the input stays. */
export function selectSource(
  state: ConverterState,
  code: string,
  ratesPerUsd: RatesPerUsd,
): ConverterState {
  if (code === state.sourceCode) return state;
  const evaluation = evaluateExpression(getExpression(state.input));
  const value =
    evaluation.kind === 'value'
      ? convertAmount(evaluation.value, state.sourceCode, code, ratesPerUsd)
      : null;
  return { ...state, sourceCode: code, input: value ? createCarriedInput(value) : state.input };
}

export function addRow(state: ConverterState, code: string): ConverterState {
  return state.rowCodes.includes(code) ? state : { ...state, rowCodes: [...state.rowCodes, code] };
}

/** Makes `code` the source, adding its row if necessary, and enters `amount`. */
export function enterAmount(state: ConverterState, amount: Decimal, code: string): ConverterState {
  return { ...addRow(state, code), sourceCode: code, input: createCarriedInput(amount) };
}

/** Removes the row of `code`. If it was the source, the first remaining row takes over. */
export function removeRow(
  state: ConverterState,
  code: string,
  ratesPerUsd: RatesPerUsd,
): ConverterState {
  const rowCodes = state.rowCodes.filter((rowCode) => rowCode !== code);
  const [firstCode] = rowCodes;
  if (firstCode === undefined || rowCodes.length < MIN_ROW_COUNT) return state;
  const sourceCode = code === state.sourceCode ? firstCode : state.sourceCode;
  return { ...selectSource(state, sourceCode, ratesPerUsd), rowCodes };
}

export function moveRow(state: ConverterState, code: string, targetIndex: number): ConverterState {
  const rowCodes = state.rowCodes.filter((rowCode) => rowCode !== code);
  rowCodes.splice(targetIndex, 0, code);
  return { ...state, rowCodes };
}

/** Changes a row's asset and keeps the input. If `newCode` has a row, the two are exchanged. */
export function replaceRow(
  state: ConverterState,
  oldCode: string,
  newCode: string,
): ConverterState {
  function exchangeCode(code: string): string {
    if (code === oldCode) return newCode;
    return code === newCode ? oldCode : code;
  }
  return {
    ...state,
    rowCodes: state.rowCodes.map(exchangeCode),
    sourceCode: exchangeCode(state.sourceCode),
  };
}

/** Moves the source to a row that `tier` allows, adding a USD row if there is none. */
export function selectUnlockedSource(
  state: ConverterState,
  tier: Tier,
  ratesPerUsd: RatesPerUsd,
): ConverterState {
  if (canUseAsset(tier, state.sourceCode)) return state;
  const code =
    state.rowCodes.find((rowCode) => canUseAsset(tier, rowCode)) ??
    DEFAULT_CONVERTER_STATE.sourceCode;
  return selectSource(addRow(state, code), code, ratesPerUsd);
}

/** Returns the two rows of the classic layout: the source and the first other row, in order. */
export function getClassicPair(rowCodes: string[], sourceCode: string): [string, string] {
  const targetCode = rowCodes.find((code) => code !== sourceCode) ?? sourceCode;
  return rowCodes[0] === sourceCode ? [sourceCode, targetCode] : [targetCode, sourceCode];
}
