import { getDate } from '../history/__fixtures__/createMarketData';
import { Decimal } from '../money/decimal';
import { createContext, createLedgers } from './__fixtures__/factories';
import { calculateLedgerHoldings } from './calculateHoldings';
import { createPortfolioChart } from './createPortfolioChart';

function createChart(purchases, { range = 'All', currentDay = 4 } = {}) {
  const context = createContext({ currentDay, closes: { BTC: { 1: '1.1' } } });
  const holdings = calculateLedgerHoldings(createLedgers(purchases), context);
  return createPortfolioChart(holdings, range, context);
}

function getNetInvestedValues(chart) {
  return chart.netInvestedPoints.map((point) => point.value);
}

const purchasesWithoutRate = [{ quantity: 1 }, { quantity: 1, priceCurrency: 'MXN', day: 3 }];

describe('the net-invested line', () => {
  it('rises by costs and falls by proceeds, across assets', () => {
    const chart = createChart([
      { quantity: 2, fee: 5 },
      { assetCode: 'USD', quantity: 10, unitPrice: 1, day: 3 },
      { quantity: -2, unitPrice: 60, fee: 5, day: 3 },
    ]);

    expect(getNetInvestedValues(chart)).toEqual([205, 205, 100, 100]);
  });

  it('includes purchases made before the range', () => {
    const chart = createChart([{ quantity: 2 }], { range: '1W', currentDay: 20 });

    expect(chart.netInvestedPoints[0]).toEqual({ date: getDate(13), value: 200 });
  });

  it('ends before a purchase that has no rate', () => {
    expect(getNetInvestedValues(createChart(purchasesWithoutRate))).toEqual([100, 100]);
  });
});

describe('getExactFigures', () => {
  it('keeps digits that a float loses', () => {
    const chart = createChart([{ quantity: '1.000000000000000001', unitPrice: 3 }]);

    expect(chart.getExactFigures(getDate(2))).toEqual({
      value: new Decimal('1.1000000000000000011'),
      netInvested: new Decimal('3.000000000000000003'),
    });
  });

  it('has a value but no net-invested amount after a purchase that has no rate', () => {
    expect(createChart(purchasesWithoutRate).getExactFigures(getDate(3))).toEqual({
      value: new Decimal('2.2'),
      netInvested: null,
    });
  });
});
