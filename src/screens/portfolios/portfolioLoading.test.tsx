import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { createDailyCloses } from '../../../test/historyRoute';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  setControls,
} from '../../../test/renderApp';
import { getButton, renderPortfolioDetail, renderPortfolios } from '../../../test/renderPortfolios';
import * as closeRepository from '../../database/closeRepository';
import * as purchaseRepository from '../../database/purchaseRepository';
import * as marketData from '../../domain/history/marketData';
import * as cashFlow from '../../domain/portfolio/cashFlow';

const TEN_YEAR_CLOSES = {
  BTC: createDailyCloses('2017-01-08', Array(3652).fill(40000)),
  MXN: createDailyCloses('2017-01-08', Array(3652).fill(0.05)),
};
const PURCHASES = [
  { date: '2017-01-08', unitPrice: 20000, priceCurrency: 'MXN' },
  { assetCode: 'USD', quantity: 500, unitPrice: 1 },
];

afterEach(() => jest.restoreAllMocks());

it('shows a skeleton, and not the empty state, while the purchases are read', async () => {
  jest.spyOn(purchaseRepository, 'loadPurchases').mockReturnValue(new Promise(() => {}));

  await renderPortfolios([{ purchases: PURCHASES }]);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('Create your first portfolio')).toBeNull();
});

it('downloads one month of closes for the list', async () => {
  const { serverConnection } = await renderPortfolios([{ purchases: PURCHASES }]);

  expect(
    serverConnection.getRequests('GET /history').filter(({ params }) => params.asset === 'BTC'),
  ).toMatchObject([{ params: { startDate: '2026-12-08' } }]);
});

it('reads one month of a ten-year cache for the list, the holdings and the 1M chart', async () => {
  const services = await renderPortfolioDetail(PURCHASES, { closes: TEN_YEAR_CLOSES });
  await pressControl('radio', 'All time');
  expect(screen.getByLabelText(/^Portfolio value: from .* on 8 Jan 2017/)).toBeOnTheScreen();
  await restartApp(services);
  const loadCloses = jest.spyOn(closeRepository, 'loadCloses');

  await openTab('Portfolios');
  await pressButton(/^Savings/);

  const results = await Promise.all(loadCloses.mock.results.map(({ value }) => value));
  expect(Math.max(...results.map((closes) => Object.values(closes).flat().length))).toBe(31);
  expect(screen.getByLabelText(/^Portfolio value: from .* on 8 Dec 2026/)).toBeOnTheScreen();
  expect(screen.getByText('1 BTC at $1000.00')).toBeOnTheScreen();
});

it('shows the total and the value of each holding before any close is read', async () => {
  jest.spyOn(closeRepository, 'loadCloses').mockReturnValue(new Promise(() => {}));

  await renderPortfolios([{ purchases: PURCHASES }]);
  await pressButton('$50500.00');

  expect(screen.getByText('$50500.00')).toBeOnTheScreen();
  expect(getButton(/^Bitcoin/)).toHaveTextContent('Bitcoin$50000.001 BTC');
  expect(screen.getByRole('progressbar', { name: 'Loading the chart' })).toBeOnTheScreen();
});

it('converts no amount again on the minute tick', async () => {
  const convertOnDate = jest.spyOn(marketData, 'convertOnDate');
  const services = await renderPortfolioDetail(PURCHASES);
  await pressButton(/^Bitcoin/);
  await setControls(services, { networkMonitor: { isOnline: false }, clock: { offsetHours: 0.1 } });
  expect(convertOnDate).toHaveBeenCalled();
  convertOnDate.mockClear();

  await advanceTime(millisecondsInMinute);

  expect(screen.getByText(/Rates from 6 min ago/)).toBeOnTheScreen();
  expect(convertOnDate).not.toHaveBeenCalled();
});

it('calculates no cost again when a reload finds the same closes', async () => {
  const services = await renderPortfolioDetail(PURCHASES);
  const loadCloses = jest.spyOn(closeRepository, 'loadCloses');
  const calculateCashFlow = jest.spyOn(cashFlow, 'calculateCashFlow');

  await setControls(services, { networkMonitor: { isOnline: false } });

  expect(loadCloses).toHaveBeenCalled();
  expect(calculateCashFlow).not.toHaveBeenCalled();
});

it('completes the profit when the connection returns', async () => {
  const services = await renderPortfolios([
    { purchases: [{ ...PURCHASES[0], date: '2026-11-02' }] },
  ]);
  await setControls(services, { networkMonitor: { isOnline: false } });
  await pressButton(/^Savings/);
  expect(screen.getByText(/Connect to download them/)).toBeOnTheScreen();

  await setControls(services, { networkMonitor: { isOnline: true } });

  expect(screen.getByText('▲ $49000.00 (4900.00%) profit')).toBeOnTheScreen();
});
