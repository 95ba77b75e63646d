import fc from 'fast-check';
import { convertOnDate } from '../history/marketData';
import { Decimal } from '../money/decimal';
import { convertAmount } from '../rates/convertAmount';
import { getPairCloseDate, getPastRates } from './pastRates';

const SUNDAY = '2027-01-03';

it('converts to exactly the result of convertOnDate', () => {
  const decimalText = fc
    .tuple(fc.integer({ min: 1 }), fc.integer({ min: -18, max: 3 }))
    .map(([mantissa, exponent]) => new Decimal(mantissa).shiftedBy(exponent).toFixed());
  const code = fc.constantFrom('USD', 'BTC', 'MXN');

  fc.assert(
    fc.property(
      decimalText,
      decimalText,
      code,
      code,
      (btcClose, mxnClose, sourceCode, targetCode) => {
        const amount = new Decimal('0.5');
        const closesByAssetCode = {
          BTC: [{ date: SUNDAY, close: btcClose }],
          MXN: [{ date: SUNDAY, close: mxnClose }],
        };
        const market = { currentDate: '2027-01-08', ratesPerUsd: {}, closesByAssetCode };
        const { rates } = getPastRates(SUNDAY, closesByAssetCode);

        expect(convertAmount(amount, sourceCode, targetCode, rates).toFixed()).toBe(
          convertOnDate(amount, { sourceCode, targetCode, date: SUNDAY }, market).toFixed(),
        );
      },
    ),
  );
});

it("dates a pair by the older of its assets' closes", () => {
  const { closeDateByCode } = getPastRates(SUNDAY, {
    BTC: [{ date: SUNDAY, close: '60000' }],
    MXN: [{ date: '2027-01-01', close: '0.05' }],
  });

  expect(getPairCloseDate(['BTC', 'MXN'], closeDateByCode)).toBe('2027-01-01');
});

it('omits an asset whose latest close is more than 7 days old', () => {
  const { rates } = getPastRates(SUNDAY, { MXN: [{ date: '2026-12-26', close: '0.05' }] });

  expect(Object.keys(rates)).toEqual(['USD']);
});
