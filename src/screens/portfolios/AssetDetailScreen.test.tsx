import { screen } from '@testing-library/react-native';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../../../test/factories';
import { pickDate } from '../../../test/pickDateTime';
import { advanceTime, enterText, pressButton, setControls } from '../../../test/renderApp';
import { getButton, renderPortfolioDetail } from '../../../test/renderPortfolios';

async function renderBitcoinDetail() {
  await renderPortfolioDetail([
    { quantity: 2, unitPrice: 600000, priceCurrency: 'MXN', note: 'Bonus' },
    { quantity: -0.5, unitPrice: 42000, date: '2026-12-20' },
  ]);
  await pressButton(/^Bitcoin/);
}

it('charts the price with the average and the trades', async () => {
  await renderBitcoinDetail();

  expect(screen.getByLabelText(/^BTC price in USD: from 40000.00 USD/)).toBeOnTheScreen();
  expect(screen.getByText('Average $30000.00')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Buys|Sales)$/)).toHaveLength(2);
});

it('lists the trades newest first, each in its price currency', async () => {
  await renderBitcoinDetail();

  const [sale, buy] = screen.getAllByRole('button', { name: /^(Bought|Sold) / });

  expect(sale).toHaveTextContent(/0.5 BTC\$21000.00Sold 20 Dec 2026at \$42000.00$/);
  expect(buy).toHaveTextContent(/Bought 1 Dec 2026at MX\$600000.00Bonus$/);
});

it('updates the average after a purchase is edited', async () => {
  await renderBitcoinDetail();

  await pressButton(/^Bought/);
  await enterText('Price per unit', '500000');
  await pressButton('Save');

  expect(screen.getByText('Average $25000.00')).toBeOnTheScreen();
});

it('keeps the stored price when only the date is edited', async () => {
  await renderBitcoinDetail();

  await pressButton(/^Sold/);
  await pickDate('Date', '2026-12-22');
  await pressButton('Save');

  expect(getButton(/^Sold/)).toHaveTextContent(/22 Dec 2026at \$42000.00/);
});

it('deletes a sale after a confirmation', async () => {
  await renderBitcoinDetail();

  await pressButton(/^Sold/);
  await pressButton('Delete sale');
  await pressButton('Delete');

  expect(screen.getAllByRole('button', { name: /^(Bought|Sold) / })).toHaveLength(1);
});

it('gives the date and the quantity held when a later sale prevents a deletion', async () => {
  await renderBitcoinDetail();

  await pressButton(/^Bought/);
  await pressButton('Delete purchase');
  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /leave 0 BTC for your sale of 0.5 BTC on 20 Dec 2026/,
  );
});

it('locks a Premium asset when Premium lapses while it is open', async () => {
  const services = await renderPortfolioDetail([{ assetCode: 'EUR' }], {
    controls: PREMIUM_CONTROLS,
  });
  await pressButton(/^Euro/);

  await setControls(services, LAPSE_CONTROLS);
  await advanceTime();

  expect(screen.getByText('EUR needs Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Bought|^Add purchase/ })).toBeNull();
});
