import { createMarketData, CURRENT_DAY, getDate } from '../history/__fixtures__/createMarketData';
import { Decimal } from '../money/decimal';
import { findMarketPrice } from './findMarketPrice';

const market = createMarketData({
  rates: { BTC: 0.0000154, MXN: 17.1 },
  closes: { BTC: { 5: 60000 }, MXN: { 3: 0.05 } },
});

function findPrice(assetCode, priceCurrency, day) {
  return findMarketPrice({ assetCode, priceCurrency, date: getDate(day) }, market);
}

it.each([
  ['BTC', 'USD', '64935.06'],
  ['BTC', 'MXN', '1110389.61'],
  ['MXN', 'USD', '0.05847953'],
  ['USD', 'USD', '1'],
])('prices %s in %s today from the snapshot, as %s', (assetCode, priceCurrency, expected) => {
  expect(findPrice(assetCode, priceCurrency, CURRENT_DAY)).toEqual({
    unitPrice: new Decimal(expected),
    closeDate: null,
  });
});

it("reports Friday's date for a Sunday price in a currency that closed on Friday", () => {
  expect(findPrice('BTC', 'MXN', 5)).toEqual({
    unitPrice: new Decimal(1_200_000),
    closeDate: getDate(3),
  });
});

it('is null when the latest close is more than 7 days old', () => {
  expect(findPrice('BTC', 'USD', 13)).toBeNull();
});
