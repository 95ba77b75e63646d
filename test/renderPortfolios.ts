import { screen } from '@testing-library/react-native';
import { createRatesReply } from './factories';
import { createDailyCloses, createHistoryRoute } from './historyRoute';
import { createPortfolioSql } from './portfolioSql';
import { advanceTime, openTab, pressButton, renderApp } from './renderApp';

/** From 1 November 2026 to the day before `CURRENT_TIME`, BTC is 40,000 USD and USD is 20 MXN. */
const CLOSES = {
  BTC: createDailyCloses('2026-11-01', Array(68).fill(40000)),
  MXN: createDailyCloses('2026-11-01', Array(68).fill(0.05)),
};
/** In the snapshot, BTC is 50,000 USD, EUR is 2 USD and USD is 16 MXN. */
const RATES = { BTC: 0.00002, EUR: 0.5, MXN: 16 };

/** Opens the Portfolios tab. See `createPortfolioSql` for `portfolios`. */
export async function renderPortfolios(
  portfolios,
  { closes, routes, setupSql = '', ...options } = {},
) {
  const services = await renderApp({
    setupSql: createPortfolioSql(portfolios) + setupSql,
    routes: {
      'GET /rates': () => ({ body: createRatesReply({ rates: RATES }) }),
      'GET /history': createHistoryRoute({ ...CLOSES, ...closes }),
      ...routes,
    },
    ...options,
  });
  await openTab('Portfolios');
  await advanceTime();
  return services;
}

/** Opens the detail screen of a portfolio named Savings that has `purchases`. */
export async function renderPortfolioDetail(
  purchases,
  { displayCurrency = 'USD', ...options } = {},
) {
  const services = await renderPortfolios([{ purchases, displayCurrency }], options);
  await pressButton(/^Savings/);
  return services;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}
