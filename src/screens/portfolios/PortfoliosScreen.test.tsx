import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../test/renderApp';
import { getButton, renderPortfolios } from '../../../test/renderPortfolios';

const PORTFOLIOS = [
  { name: 'Savings', purchases: [{ quantity: 1 }] },
  {
    name: 'Trip',
    displayCurrency: 'MXN',
    purchases: [{ assetCode: 'USD', quantity: 10000, unitPrice: 1 }],
  },
];

it('creates the first portfolio from the empty state, and opens it', async () => {
  await renderPortfolios([]);

  await pressButton('New portfolio');
  await enterText('Name', ' Pension ');
  await pressButton('Create');

  expect(screen.getByRole('heading', { name: 'Pension' })).toBeOnTheScreen();
  expect(screen.getByText('No purchases yet')).toBeOnTheScreen();
});

it("shows the combined total, today's change and each card in the display currency", async () => {
  await renderPortfolios(PORTFOLIOS);

  expect(screen.getByText('$60000.00')).toBeOnTheScreen();
  expect(screen.getByText('▲ $10000.00 (20.00%) today')).toBeOnTheScreen();
  expect(getButton(/^Savings/)).toHaveTextContent(/\$50000.00▲ 25.00% today/);
  expect(getButton(/^Trip/)).toHaveTextContent(/1 asset\$10000.00/);
});

it('rejects a name that another portfolio has in another case', async () => {
  await renderPortfolios(PORTFOLIOS);

  await pressButton('Add a portfolio');
  await enterText('Name', 'TRIP');
  await pressButton('Create');

  expect(screen.getByRole('alert')).toHaveTextContent(/already have a portfolio/);
});

it('renames a portfolio to its own name in another case', async () => {
  await renderPortfolios(PORTFOLIOS);

  await pressButton('Options for Trip');
  await pressButton('Rename');
  await enterText('Name', 'TRIP');
  await pressButton('Save');

  expect(getButton('Options for TRIP')).toBeOnTheScreen();
});

it('offers only "Move down" for a portfolio that has moved to the top', async () => {
  await renderPortfolios(PORTFOLIOS);

  await pressButton('Options for Trip');
  await pressButton('Move up');
  await pressButton('Options for Trip');

  expect(screen.getByText(/^Move/)).toHaveTextContent('Move down');
});

it('keeps a portfolio when its deletion is cancelled', async () => {
  await renderPortfolios(PORTFOLIOS);

  await pressButton('Options for Trip');
  await pressButton('Delete portfolio');
  await pressButton('Cancel');

  expect(getButton(/^Trip/)).toBeOnTheScreen();
});

it('says what the total lacks before the first download of rates', async () => {
  await renderPortfolios(PORTFOLIOS, { controls: { networkMonitor: { isOnline: false } } });

  expect(screen.getByText('Rates needed — connect once')).toBeOnTheScreen();
  expect(screen.getByText(/^The total excludes BTC/)).toBeOnTheScreen();
});

it('loads the portfolios on Retry after a failed read', async () => {
  const { database } = await renderPortfolios(PORTFOLIOS, {
    setupSql: 'ALTER TABLE purchases RENAME TO unreadable;',
  });
  database.sqlite.exec('ALTER TABLE unreadable RENAME TO purchases');

  await pressButton('Retry');

  expect(await screen.findByText('$60000.00')).toBeOnTheScreen();
});

it('shows the chosen portfolio beside the list on a tablet', async () => {
  await renderPortfolios(PORTFOLIOS, { window: { width: 1024, height: 768 } });

  await pressButton(/^Trip/);

  expect(getButton(/^Trip/)).toBeSelected();
  expect(screen.getByText('10000 USD at MX$20.00')).toBeOnTheScreen();
});
