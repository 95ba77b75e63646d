import { createRatesPerUsd } from '../../../test/factories';
import { Decimal } from '../money/decimal';
import { applyKey, getExpression } from './amountInput';
import {
  addRow,
  enterAmount,
  getClassicPair,
  moveRow,
  removeRow,
  replaceRow,
  selectSource,
  selectUnlockedSource,
} from './converterRows';

const RATES = createRatesPerUsd();
const STATE = {
  input: { carriedValue: '', typedText: '100' },
  rowCodes: ['USD', 'MXN', 'RUB', 'BTC'],
  sourceCode: 'USD',
};

it('returns to 100.00 USD through BTC and RUB', () => {
  const state = ['BTC', 'RUB', 'USD'].reduce(
    (last, code) => selectSource(last, code, RATES),
    STATE,
  );

  expect(new Decimal(state.input.carriedValue).toFixed(2)).toBe('100.00');
});

it('keeps the input when the new source has no rate', () => {
  expect(selectSource(STATE, 'MXN', {})).toEqual({ ...STATE, sourceCode: 'MXN' });
});

it('adds the row of an entered amount as the source', () => {
  expect(enterAmount(STATE, new Decimal('12.99'), 'EUR')).toMatchObject({
    rowCodes: [...STATE.rowCodes, 'EUR'],
    sourceCode: 'EUR',
  });
});

it.each([
  ['4', '4'],
  ['×', '12.99×'],
])('turns an entered 12.99 and the key %s into %s', (key, expectedExpression) => {
  const { input } = enterAmount(STATE, new Decimal('12.99'), 'MXN');

  expect(getExpression(applyKey(input, key))).toBe(expectedExpression);
});

it('adds no second row for the same asset', () => {
  expect(addRow(STATE, 'MXN').rowCodes).toEqual(STATE.rowCodes);
});

it('carries the value to the first row when the source is removed', () => {
  expect(removeRow(STATE, 'USD', RATES)).toEqual({
    input: { carriedValue: '1710', typedText: '' },
    rowCodes: ['MXN', 'RUB', 'BTC'],
    sourceCode: 'MXN',
  });
});

it('keeps at least two rows', () => {
  const state = { ...STATE, rowCodes: ['USD', 'MXN'] };

  expect(removeRow(state, 'MXN', RATES)).toBe(state);
});

it('moves a row to the target index', () => {
  expect(moveRow(STATE, 'USD', 2).rowCodes).toEqual(['MXN', 'RUB', 'USD', 'BTC']);
});

it('exchanges two rows when the replacement already has one', () => {
  expect(replaceRow(STATE, 'USD', 'RUB')).toEqual({
    input: STATE.input,
    rowCodes: ['RUB', 'MXN', 'USD', 'BTC'],
    sourceCode: 'RUB',
  });
});

it('adds a USD source when the tier locks every row', () => {
  const state = { ...STATE, rowCodes: ['EUR', 'JPY'], sourceCode: 'EUR' };

  expect(selectUnlockedSource(state, 'free', RATES)).toMatchObject({
    rowCodes: ['EUR', 'JPY', 'USD'],
    sourceCode: 'USD',
  });
});

it.each([
  ['USD', ['USD', 'MXN']],
  ['MXN', ['USD', 'MXN']],
  ['BTC', ['USD', 'BTC']],
])('pairs the source %s as %j in the classic layout', (sourceCode, expected) => {
  expect(getClassicPair(STATE.rowCodes, sourceCode)).toEqual(expected);
});
