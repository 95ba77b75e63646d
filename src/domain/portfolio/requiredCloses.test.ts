import fc from 'fast-check';
import { CURRENT_DAY, getDate } from '../history/__fixtures__/createMarketData';
import { getRangeStartDate } from '../history/chartRange';
import { mergeCloses } from '../history/close';
import { createLedgers } from './__fixtures__/factories';
import { portfolioArbitrary } from './__fixtures__/portfolioArbitrary';
import { calculateCostBasis } from './calculateCostBasis';
import { calculateDailyChange } from './calculateDailyChange';
import { calculateValueHistory } from './calculateValueHistory';
import { buildLedgers } from './ledger';
import { getCostCloseDates, getValueCloseRanges } from './requiredCloses';
import { calculateTotalValue } from './totals';

/** Selects closes as a repository does for `CloseRange` and `CloseDates` requests. */
function loadCloses(requests, { closesByAssetCode }) {
  const entries = requests.map(({ assetCode, startDate, dates = [startDate] }) => {
    const closes = closesByAssetCode[assetCode];
    const latestCloses = dates.flatMap(
      (date) => closes.findLast((close) => close.date <= date) ?? [],
    );
    const laterCloses = startDate ? closes.filter((close) => close.date > startDate) : [];
    return [assetCode, [...latestCloses, ...laterCloses]];
  });
  return mergeCloses({}, Object.fromEntries(entries));
}

/** Asserts that `calculateResult` is the same with the requested closes as with all closes. */
function assertClosesSuffice(getRequests, calculateResult) {
  fc.assert(
    fc.property(portfolioArbitrary, (input) => {
      const ledgers = buildLedgers(input.purchases);
      const closesByAssetCode = loadCloses(getRequests(ledgers, input.currencyCode), input);

      expect(calculateResult(ledgers, { ...input, closesByAssetCode })).toEqual(
        calculateResult(ledgers, input),
      );
    }),
  );
}

describe('getValueCloseRanges', () => {
  it('starts at startDate or at the first purchase of an asset, whichever is later', () => {
    const ledgers = createLedgers([{ quantity: 1 }, { assetCode: 'MXN', quantity: 1, day: 15 }]);

    expect(getValueCloseRanges(ledgers, 'USD', getDate(10))).toEqual([
      { assetCode: 'BTC', startDate: getDate(10) },
      { assetCode: 'MXN', startDate: getDate(15) },
    ]);
  });

  it('omits an asset sold in full before startDate', () => {
    const ledgers = createLedgers([{ quantity: 1 }, { quantity: -1, day: 9 }]);

    expect(getValueCloseRanges(ledgers, 'USD', getDate(10))).toEqual([]);
  });

  it("includes the portfolio's currency and never USD", () => {
    const ledgers = createLedgers([{ assetCode: 'USD', quantity: 1 }]);

    expect(getValueCloseRanges(ledgers, 'MXN', getDate(10))).toEqual([
      { assetCode: 'MXN', startDate: getDate(10) },
    ]);
  });

  it('suffices for the chart of a range', () => {
    const startDate = getRangeStartDate('1W', getDate(CURRENT_DAY));

    assertClosesSuffice(
      (ledgers, currencyCode) => getValueCloseRanges(ledgers, currencyCode, startDate),
      (ledgers, context) => calculateValueHistory(ledgers, '1W', context),
    );
  });

  it("suffices for the total and today's change from the previous close date", () => {
    const previousCloseDate = getDate(CURRENT_DAY - 1);

    assertClosesSuffice(
      (ledgers, currencyCode) => getValueCloseRanges(ledgers, currencyCode, previousCloseDate),
      (ledgers, context) => [
        calculateTotalValue(ledgers, context),
        calculateDailyChange(ledgers, previousCloseDate, context),
      ],
    );
  });
});

describe('getCostCloseDates', () => {
  it('lists each date once for both currencies of a conversion', () => {
    const ledgers = createLedgers(
      [5, 2, 5].map((day) => ({ quantity: 1, priceCurrency: 'MXN', day })),
    );

    expect(getCostCloseDates(ledgers, 'RUB')).toEqual([
      { assetCode: 'MXN', dates: [getDate(2), getDate(5)] },
      { assetCode: 'RUB', dates: [getDate(2), getDate(5)] },
    ]);
  });

  it("is empty for purchases in the portfolio's currency", () => {
    expect(
      getCostCloseDates(createLedgers([{ quantity: 1, priceCurrency: 'MXN' }]), 'MXN'),
    ).toEqual([]);
  });

  it('suffices for every cost basis', () => {
    assertClosesSuffice(getCostCloseDates, (ledgers, context) =>
      ledgers.map((ledger) => calculateCostBasis(ledger, context)),
    );
  });
});
