import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  setControls,
} from '../../../test/renderApp';

const VERIFY_ROUTE = 'POST /entitlement/verify';

async function openPaywall(billing = {}, { assetCode = 'EUR', routes } = {}) {
  const services = await renderApp({ controls: { billing }, routes });
  await pressButton('Change RUB');
  await pressControl('radio', assetCode);
  return services;
}

const pressSubscribe = () => pressButton(/^Subscribe/);

describe('offer', () => {
  it.each([
    ['EUR', 'Unlock the euro, and every other currency'],
    ['ETH', 'Unlock Ethereum, and every other coin'],
  ])('names %s in the headline', async (assetCode, expectedHeadline) => {
    await openPaywall({}, { assetCode });

    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
  });

  it.each([
    ['Individual', ['$19.99', '$2.99', '$0.99']],
    ['Family', ['$34.99', '$4.99']],
  ])('lists the %s prices from Billing', async (kind, expectedPrices) => {
    await openPaywall();

    await pressControl('radio', kind);

    expect(screen.getAllByText(/^\$[\d.]+$/).map((text) => text.props.children)).toEqual(
      expectedPrices,
    );
  });

  it('buys the selected plan', async () => {
    const services = await openPaywall();
    await pressControl('radio', 'Weekly');

    await pressButton('Subscribe for $0.99 a week');

    expect(services.billing.controls.getState().productId).toBe('kurso.individual.weekly');
  });

  it('keeps the billing period when the plan kind changes', async () => {
    await openPaywall();
    await pressControl('radio', 'Monthly');

    await pressControl('radio', 'Family');

    expect(screen.getByRole('button', { name: 'Subscribe for $4.99 a month' })).toBeOnTheScreen();
  });

  it('selects nothing when closed without a purchase', async () => {
    await openPaywall();

    await pressButton('Close');

    expect(screen.getByRole('radio', { name: 'RUB' })).toBeChecked();
  });
});

describe('plans', () => {
  it.each([
    ['unresponsive', 'Loading plans…'],
    ['unreachable', 'Plans are unavailable'],
    ['unsupported', 'Purchases are not available'],
  ])('with an %s store shows "%s"', async (store, expectedText) => {
    await openPaywall({ store });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('loads them on Retry', async () => {
    const services = await openPaywall({ store: 'unreachable' });
    await setControls(services, { billing: { store: 'available' } });

    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: 'Yearly' })).toHaveTextContent(
      /Save 44%\$1\.67 a month/,
    );
  });
});

describe('purchase', () => {
  it.each([
    ['unresponsive', /Waiting for the store/],
    ['cancelled', /Purchase cancelled/],
    ['pending', /waiting for approval/],
    ['failed', /couldn't complete the purchase/],
    ['purchased', /Welcome to Premium/],
  ])('shows the outcome %s', async (purchaseOutcome, expectedText) => {
    await openPaywall({ purchaseOutcome });

    await pressSubscribe();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is busy while the server verifies', async () => {
    await openPaywall({}, { routes: { [VERIFY_ROUTE]: () => new Promise(() => {}) } });

    await pressSubscribe();

    expect(screen.getByRole('button', { name: 'Confirming your purchase…' })).toBeDisabled();
  });

  it('offers no second purchase while the server is down', async () => {
    await openPaywall({}, { routes: { [VERIFY_ROUTE]: () => ({ status: 503 }) } });

    await pressSubscribe();

    expect(screen.getByRole('alert')).toHaveTextContent(/Your purchase is saved/);
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('succeeds within a minute of the server returning', async () => {
    const services = await openPaywall();
    jest.spyOn(services.serverConnection.routes, VERIFY_ROUTE).mockReturnValueOnce({ status: 503 });
    await pressSubscribe();

    await advanceTime(60_000);

    expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  });

  it('succeeds within a minute of the approval of a pending purchase', async () => {
    const services = await openPaywall({ purchaseOutcome: 'pending' });
    await pressSubscribe();
    await setControls(services, { billing: { subscription: 'active' } });

    await advanceTime(60_000);

    expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  });

  it('reports a receipt that the server refuses', async () => {
    const services = await openPaywall({ subscription: 'expired' });
    const receipt = await services.billing.currentEntitlement();
    jest.spyOn(services.billing, 'purchase').mockResolvedValue({ kind: 'purchased', receipt });

    await pressSubscribe();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't confirm this purchase/);
  });
});

describe('restore', () => {
  it.each([
    [{ subscription: 'none' }, /no active subscription/],
    [{ subscription: 'expired' }, /no active subscription/],
    [{ subscription: 'restorable' }, /Welcome to Premium/],
    [{ store: 'unreachable' }, /couldn't check your store account/],
  ])('with %j shows %s', async (billing, expectedText) => {
    await openPaywall(billing);

    await pressButton('Restore');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
