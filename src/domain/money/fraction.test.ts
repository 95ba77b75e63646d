import fc from 'fast-check';
import { Decimal } from './decimal';
import { Fraction } from './fraction';

it('rounds a quotient to the same text as Decimal', () => {
  const values = fc.integer({ min: -5000, max: 5000 }).map((units) => new Decimal(units).div(1000));
  const divisors = values.filter((value) => !value.isZero());

  fc.assert(
    fc.property(values, divisors, fc.nat(8), (dividend, divisor, decimals) => {
      const quotient = Fraction.fromDecimal(dividend).div(Fraction.fromDecimal(divisor));

      expect(quotient.toFixed(decimals)).toBe(dividend.div(divisor).toFixed(decimals));
    }),
    { numRuns: 2000 },
  );
});
