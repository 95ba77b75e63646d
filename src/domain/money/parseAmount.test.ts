import fc from 'fast-check';
import { getAsset } from '../../../test/factories';
import { Decimal } from './decimal';
import { formatAmount, getDisplayDecimals } from './formatAmount';
import { getLocaleNumberFormat, PLAIN_NUMBER_FORMAT } from './numberFormat';
import { parsePastedAmount, parsePositiveAmount, parseTypedAmount } from './parseAmount';

describe('parseTypedAmount', () => {
  it.each([
    ['0,25', '0.25'],
    ['1.125', '1.125'],
    ['1,125', '1.125'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTypedAmount(text).toFixed()).toBe(expected);
  });
});

describe('parsePositiveAmount', () => {
  it.each(['0.01', '1000000000000000'])('accepts %s', (text) => {
    expect(parsePositiveAmount(text).toFixed()).toBe(text);
  });

  it.each(['', '0', '-5', 'ten', '1.2.3', '1000000000000001'])('rejects %j', (text) => {
    expect(parsePositiveAmount(text)).toBeNull();
  });
});

describe('parsePastedAmount', () => {
  it.each([
    ['$2,500.75', '2500.75'],
    ['1.234,56 €', '1234.56'],
    ['1 299 руб.', '1299'],
    ['Total: 1,299\n', '1299'],
    ['1.125', '1.125'],
    ['$.99', '0.99'],
    ['Rs.500', '500'],
    ['-$5.00', '-5'],
  ])('reads %j as %s', (text, expected) => {
    expect(parsePastedAmount(text, PLAIN_NUMBER_FORMAT).toFixed()).toBe(expected);
  });

  it.each(['', 'hello', '2 for $5', '08.01.2027', '1e5'])('rejects %j', (text) => {
    expect(parsePastedAmount(text, PLAIN_NUMBER_FORMAT)).toBeNull();
  });

  it('returns a copied result unchanged in every number format', () => {
    const formats = fc.constantFrom(
      PLAIN_NUMBER_FORMAT,
      ...['en-US', 'es-MX', 'es-ES', 'ru-RU', 'en-CH'].map(getLocaleNumberFormat),
    );
    const assets = fc.constantFrom('USD', 'JPY', 'KWD', 'BTC').map(getAsset);

    fc.assert(
      fc.property(formats, assets, fc.integer(), (format, asset, minorUnits) => {
        const amount = new Decimal(minorUnits).shiftedBy(-getDisplayDecimals(asset, format));

        expect(parsePastedAmount(formatAmount(amount, asset, format), format)).toEqual(amount);
      }),
    );
  });
});
