import bundledAssets from '../../api/generated/assets.json';
import { THREE_DECIMAL_CODES } from './currencyCodes';
import { findCurrencyMark } from './currencyMarks';

const FIAT_ASSETS = bundledAssets.filter(({ kind }) => kind === 'fiat');

describe('findCurrencyMark', () => {
  it.each([
    ['руб.', 'RUB'],
    ['Dólares', 'USD'],
    ['SGD$', 'SGD'],
    ['Mex$', 'MXN'],
    ['Ft', 'HUF'],
  ])('reads %s as %s', (word, code) => {
    expect(findCurrencyMark(word)).toEqual({ code, isBareDollar: false });
  });

  it('gives $ no code', () => {
    expect(findCurrencyMark('$')).toEqual({ code: null, isBareDollar: true });
  });

  it.each(['', 'ft', 'milk', 'constructor'])('returns null for %j', (word) => {
    expect(findCurrencyMark(word)).toBeNull();
  });
});

describe('agreement with the asset catalogue', () => {
  it('covers every fiat code', () => {
    expect(FIAT_ASSETS.filter(({ code }) => findCurrencyMark(code)?.code !== code)).toEqual([]);
  });

  it('covers every symbol other than $', () => {
    const assets = bundledAssets.filter(({ symbol }) => symbol !== null && symbol !== '$');

    expect(assets.filter(({ code, symbol }) => findCurrencyMark(symbol)?.code !== code)).toEqual(
      [],
    );
  });

  it('covers every currency with three decimals', () => {
    expect(FIAT_ASSETS.filter(({ code }) => THREE_DECIMAL_CODES.has(code))).toEqual(
      FIAT_ASSETS.filter(({ decimals }) => decimals === 3),
    );
  });
});
