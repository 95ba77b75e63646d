import { getAsset } from '../../../test/factories';
import { Decimal } from './decimal';
import {
  formatAmount,
  formatMoney,
  formatPercent,
  formatQuantity,
  formatRate,
} from './formatAmount';
import { getLocaleNumberFormat, PLAIN_NUMBER_FORMAT } from './numberFormat';

describe('formatAmount', () => {
  it.each([
    ['1234567.5', 'USD', '1234567.50'],
    ['1.005', 'USD', '1.01'],
    ['-1.005', 'USD', '-1.01'],
    ['1234.56', 'JPY', '1234.56'],
    ['0.00231', 'BTC', '0.00231'],
    ['0.123456785', 'BTC', '0.12345679'],
    ['100', 'BTC', '100'],
    ['0', 'BTC', '0'],
    ['-0', 'USD', '0.00'],
  ])('formats %s %s as %s in the plain format', (value, code, expected) => {
    expect(formatAmount(new Decimal(value), getAsset(code), PLAIN_NUMBER_FORMAT)).toBe(expected);
  });

  it.each([
    ['1234.56', 'JPY', 'en-US', '1,235'],
    ['1.2346', 'KWD', 'en-US', '1.235'],
    ['1234567.5', 'MXN', 'es-MX', '1,234,567.50'],
    ['1234567.5', 'EUR', 'es-ES', '1.234.567,50'],
    ['-123456.5', 'RUB', 'ru-RU', '-123\u00a0456,50'],
  ])('formats %s %s in %s as %s', (value, code, locale, expected) => {
    const format = getLocaleNumberFormat(locale);

    expect(formatAmount(new Decimal(value), getAsset(code), format)).toBe(expected);
  });

  it.each([
    ['0.00004', 'USD', '<0.01'],
    ['-0.00004', 'USD', '>-0.01'],
    ['0.4', 'JPY', '<1'],
    ['0.000000001', 'BTC', '<0.00000001'],
  ])('shows the non-zero amount %s %s as %s', (value, code, expected) => {
    const format = getLocaleNumberFormat('en-US');

    expect(formatAmount(new Decimal(value), getAsset(code), format)).toBe(expected);
  });
});

describe('formatMoney', () => {
  it.each([
    ['-1234.5', 'USD', 'en-US', '-$1,234.50'],
    ['0.001', 'USD', 'en-US', '<$0.01'],
    ['5', 'CHF', 'en-US', '5.00\u00a0CHF'],
    ['90.2', 'RUB', 'ru-RU', '90,20\u00a0₽'],
  ])('formats %s %s in %s as %s', (value, code, locale, expected) => {
    const format = getLocaleNumberFormat(locale);

    expect(formatMoney(new Decimal(value), getAsset(code), format)).toBe(expected);
  });
});

describe('formatRate', () => {
  it.each([
    ['17.1', '17.10'],
    ['64935.064935', '64935.06'],
    ['1.08567', '1.086'],
    ['0.056868', '0.05687'],
    ['0.0000120004', '0.00001200'],
    ['1', '1.00'],
    ['0', '0.00'],
  ])('formats %s as %s', (value, expected) => {
    expect(formatRate(new Decimal(value), PLAIN_NUMBER_FORMAT)).toBe(expected);
  });
});

it('formatQuantity keeps 18 decimals', () => {
  const quantity = new Decimal('-1000.000000000000000001');

  expect(formatQuantity(quantity, getLocaleNumberFormat('en-US'))).toBe(
    '-1,000.000000000000000001',
  );
});

it('formatPercent uses the decimal separator of the format', () => {
  expect(formatPercent(new Decimal('1.145'), getLocaleNumberFormat('ru-RU'))).toBe('1,15%');
});
