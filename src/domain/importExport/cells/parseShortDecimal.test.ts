import fc from 'fast-check';
import { Decimal } from '../../money/decimal';
import { getPriceError, getQuantityError } from '../../portfolio/validatePurchase';
import { parseShortDecimal } from './parseShortDecimal';

const digits = fc.string({ unit: fc.constantFrom(...'000123456789'), maxLength: 14, size: 'max' });

describe('parseShortDecimal', () => {
  it('builds the same sign, exponent and coefficient as the string constructor', () => {
    fc.assert(
      fc.property(fc.constantFrom('', '-'), digits, digits, (sign, integer, fraction) => {
        const text = `${sign}${integer}.${fraction}`;
        fc.pre(/[1-9]/.test(text));

        expect(parseShortDecimal(text).toObject()).toEqual(new Decimal(text).toObject());
      }),
      { numRuns: 2000 },
    );
  });

  it('leaves an earlier result unchanged', () => {
    const values = ['1.5', '-0.002'].map(parseShortDecimal);

    expect(values.map(String)).toEqual(['1.5', '-0.002']);
  });

  it.each(['99999999999999.99999999999999', '0.00000000000001'])(
    'returns a valid quantity and price for the extreme %s',
    (text) => {
      const value = parseShortDecimal(text);

      expect([value.toFixed(), getQuantityError(value), getPriceError(value)]).toEqual([
        text,
        null,
        null,
      ]);
    },
  );

  it.each(['', '-', '.', '0.00', '1.2.3', '1 000', '1e3', '100000000000000', '0.000000000000001'])(
    'returns null for %j',
    (text) => {
      expect(parseShortDecimal(text)).toBeNull();
    },
  );
});
