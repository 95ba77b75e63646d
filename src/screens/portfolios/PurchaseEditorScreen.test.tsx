import { screen } from '@testing-library/react-native';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../../../test/factories';
import { pickDate } from '../../../test/pickDateTime';
import { FAIL_PURCHASE_INSERTS_SQL } from '../../../test/portfolioSql';
import { enterText, pressButton, pressControl, setControls } from '../../../test/renderApp';
import { renderPortfolioDetail } from '../../../test/renderPortfolios';

async function renderEditor(purchases = [], options = {}) {
  const services = await renderPortfolioDetail(purchases, options);
  await pressButton('Add purchase');
  return services;
}

const getPriceField = () => screen.getByLabelText('Price per unit');

describe('the price', () => {
  it('follows the price currency, at the snapshot', async () => {
    await renderEditor();

    await pressButton('Price currency: USD');
    await pressControl('radio', /^MXN/);

    expect(getPriceField()).toHaveDisplayValue('800000');
  });

  it("takes the chosen date's close", async () => {
    await renderEditor();

    await pickDate('Date', '2026-12-15');

    expect(getPriceField()).toHaveDisplayValue('40000');
    expect(screen.getByText('Close on 15 Dec 2026: $40000.00')).toBeOnTheScreen();
  });

  it('is empty for a date without a close', async () => {
    await renderEditor();

    await pickDate('Date', '2020-01-01');

    expect(getPriceField()).toHaveDisplayValue('');
    expect(screen.getByText("There's no market price for this date.")).toBeOnTheScreen();
  });

  it('stays as typed when the date changes', async () => {
    await renderEditor();

    await enterText('Price per unit', '123');
    await pickDate('Date', '2026-12-15');

    expect(getPriceField()).toHaveDisplayValue('123');
  });

  it('is not an unsaved change while it follows the market', async () => {
    await renderEditor();

    await pressButton('Close');

    expect(screen.getByText('No purchases yet')).toBeOnTheScreen();
  });
});

it('switches to Sell for a negative quantity', async () => {
  await renderEditor();

  await enterText('Quantity', '-0,5');

  expect(screen.getByRole('radio', { name: 'Sell' })).toBeChecked();
});

it('shows the total, with the fee, while the user types', async () => {
  await renderEditor();

  await enterText('Quantity', '0,5');
  await enterText('Fee', '10');

  expect(screen.getByText('$25010.00')).toBeOnTheScreen();
});

it('fills in the quantity held on the chosen date on "Sell all"', async () => {
  await renderEditor([{ quantity: '0.12345678' }, { quantity: 1, date: '2026-12-20' }]);

  await pressControl('radio', 'Sell');
  await pickDate('Date', '2026-12-15');
  await pressButton('Sell all');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0.12345678');
});

it('shows an error for each invalid field', async () => {
  await renderEditor();

  await enterText('Price per unit', '-5');
  await pressButton('Save');

  expect(screen.getByText('Enter a quantity.')).toBeOnTheScreen();
  expect(screen.getByText("This can't be negative.")).toBeOnTheScreen();
});

it('clears an oversell message when another field changes', async () => {
  await renderEditor();
  await enterText('Quantity', '-1');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('You held no BTC on 8 Jan 2027.');

  await pressControl('radio', 'Buy');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps the form after a failed write, and saves it on the next attempt', async () => {
  const { database } = await renderEditor([], { setupSql: FAIL_PURCHASE_INSERTS_SQL });
  await enterText('Quantity', '2');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);

  database.sqlite.exec('DROP TRIGGER failPurchaseInserts');
  await pressButton('Save');

  expect(await screen.findByText('2 BTC at $50000.00')).toBeOnTheScreen();
});

it('opens the Paywall instead of saving a Premium asset after a lapse', async () => {
  const services = await renderEditor([{ assetCode: 'EUR' }], { controls: PREMIUM_CONTROLS });
  await enterText('Quantity', '5');
  await setControls(services, LAPSE_CONTROLS);

  await pressButton('Save');

  expect(screen.getByText(/^Unlock the euro/)).toBeOnTheScreen();
  expect(services.database.sqlite.prepare('SELECT id FROM purchases').all()).toHaveLength(1);
});
