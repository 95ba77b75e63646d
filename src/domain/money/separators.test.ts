import fc from 'fast-check';
import { normalizeNumberText, parseNumber } from './separators';

describe('normalizeNumberText', () => {
  it.each([
    ['1,234,567.89', '.', '1234567.89'],
    ['1.234.567,89', ',', '1234567.89'],
    ['1\u00a0234,5', ',', '1234.5'],
    ["1'234.50", '.', '1234.50'],
    ['12,34,567', '.', '1234567'],
    ['−,5', ',', '-0.5'],
    ['5.', '.', '5'],
  ])('rewrites %s with the decimal separator %s as %s', (text, separator, expected) => {
    expect(normalizeNumberText(text, separator)).toBe(expected);
  });

  it.each(['', '.', '-', '1,23', '0,125', '1,2345', '1.2.3', '12 apples'])('rejects %j', (text) => {
    expect(normalizeNumberText(text, '.')).toBeNull();
  });
});

describe('parseNumber', () => {
  it.each([
    ['1,299', 'grouping', '1299'],
    ['1.299', 'grouping', '1299'],
    ['1,299', 'decimal', '1.299'],
    ['0,125', 'grouping', '0.125'],
    ['1234.567', 'grouping', '1234.567'],
    ['1.234.567', 'decimal', '1234567'],
    ['1 299', 'decimal', '1299'],
  ])('reads %s with ambiguousSeparator %s as %s', (text, ambiguousSeparator, expected) => {
    expect(parseNumber(text, { ambiguousSeparator }).toFixed()).toBe(expected);
  });

  it('returns null or a finite number for any mix of digits and separators', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ ') });

    fc.assert(
      fc.property(texts, (text) => {
        expect(parseNumber(text, { ambiguousSeparator: 'grouping' })?.isFinite()).not.toBe(false);
      }),
    );
  });
});
