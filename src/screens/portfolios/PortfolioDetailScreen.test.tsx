import { screen } from '@testing-library/react-native';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../../../test/factories';
import { advanceTime, pressButton, pressControl, setControls } from '../../../test/renderApp';
import { getButton, renderPortfolioDetail } from '../../../test/renderPortfolios';

const BITCOIN_BUY = { quantity: 1, unitPrice: 30000 };
const DOLLAR_BUY = { assetCode: 'USD', quantity: 12500, unitPrice: 1 };
const EURO_BUY = { assetCode: 'EUR', quantity: 100, unitPrice: 1 };
const PESO_PRICED_BUY = { unitPrice: 600000, priceCurrency: 'MXN' };

it('shows the total, the profit, the allocation and each holding', async () => {
  await renderPortfolioDetail([BITCOIN_BUY, DOLLAR_BUY]);

  expect(screen.getByText('$62500.00')).toBeOnTheScreen();
  expect(screen.getByText('▲ $20000.00 (47.06%) profit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Allocation')).toHaveTextContent('Bitcoin80%US dollar20%');
  expect(getButton(/^Bitcoin/)).toHaveTextContent('Bitcoin$50000.001 BTC at $30000.00▲ $20000.00');
});

it('charts the chosen range', async () => {
  await renderPortfolioDetail([BITCOIN_BUY]);

  await pressControl('radio', '1 week');

  expect(screen.getByLabelText(/from \$40000.00 on 1 Jan 2027 to \$50000.00/)).toBeOnTheScreen();
});

it('shows "Not enough data" when the first purchase is dated today', async () => {
  await renderPortfolioDetail([{ date: '2027-01-08' }]);

  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});

it('lists an asset that is sold in full with its realized profit', async () => {
  await renderPortfolioDetail([BITCOIN_BUY, { quantity: -1, unitPrice: 45000, fee: 100 }]);

  expect(screen.getByRole('heading', { name: 'Sold' })).toBeOnTheScreen();
  expect(getButton(/^Bitcoin/)).toHaveTextContent('BitcoinSold 1 Dec 2026▲ $14900.00');
  expect(screen.getByText('▲ $14900.00 realized')).toBeOnTheScreen();
});

it("converts the cost at the purchase date's close after a change of currency", async () => {
  await renderPortfolioDetail([BITCOIN_BUY]);

  await pressButton('Portfolio options');
  await pressButton('Change currency (USD)');
  await pressControl('radio', /^MXN/);
  await advanceTime();

  expect(screen.getByText('1 BTC at MX$600000.00')).toBeOnTheScreen();
});

it('shows no profit for a purchase whose date has no rate', async () => {
  await renderPortfolioDetail([{ ...PESO_PRICED_BUY, date: '2020-01-01' }]);

  expect(screen.getByText('Profit unavailable')).toBeOnTheScreen();
  expect(
    screen.getByText(/no exchange rate for your BTC transaction on 1 Jan 2020/),
  ).toBeOnTheScreen();
});

it('values an asset that left the snapshot at its last close, and gives that date', async () => {
  await renderPortfolioDetail([{ assetCode: 'ETH', quantity: 2 }], {
    controls: PREMIUM_CONTROLS,
    closes: { ETH: [{ date: '2026-12-02', close: '1500' }] },
  });

  expect(getButton(/^Ethereum/)).toHaveTextContent(/\$3,000.00.*Last price: 2 Dec 2026/);
});

it('returns to the list after its portfolio is deleted', async () => {
  await renderPortfolioDetail([BITCOIN_BUY]);

  await pressButton('Portfolio options');
  await pressButton('Delete portfolio');
  await pressButton('Delete');

  expect(screen.getByText('Create your first portfolio')).toBeOnTheScreen();
});

describe('on the Free tier', () => {
  it('excludes a Premium asset from the total after a lapse, and lists it as locked', async () => {
    const services = await renderPortfolioDetail([BITCOIN_BUY, DOLLAR_BUY, EURO_BUY], {
      controls: PREMIUM_CONTROLS,
    });

    await setControls(services, LAPSE_CONTROLS);

    expect(await screen.findByRole('button', { name: /^Euro/ })).toHaveTextContent(
      /100 EUR.*Premium/,
    );
    expect(screen.getByText('$62500.00')).toBeOnTheScreen();
  });

  it('shows only the count of Premium assets to a user who never had Premium', async () => {
    await renderPortfolioDetail([BITCOIN_BUY, EURO_BUY]);

    expect(screen.getByText('The total excludes 1 Premium asset.')).toBeOnTheScreen();
    expect(screen.queryByText('Euro')).toBeNull();
  });

  it('shows a portfolio with a Premium currency in USD', async () => {
    await renderPortfolioDetail([BITCOIN_BUY], { displayCurrency: 'EUR' });

    expect(screen.getByText('Shown in USD, because EUR needs Premium.')).toBeOnTheScreen();
    expect(screen.getByText('1 BTC at $30000.00')).toBeOnTheScreen();
  });
});
