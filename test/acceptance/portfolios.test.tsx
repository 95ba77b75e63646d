import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton } from '../renderApp';
import { renderPortfolioDetail } from '../renderPortfolios';

async function addPurchase(quantity, unitPrice) {
  await pressButton('Add purchase');
  await enterText('Quantity', quantity);
  await enterText('Price per unit', unitPrice);
  await pressButton('Save');
  await advanceTime();
}

describe('acceptance check 6: Average price', () => {
  it('shows 2 BTC at 50,000 after buying 1 at 60,000 and 1 at 40,000', async () => {
    await renderPortfolioDetail([]);

    await addPurchase('1', '60000');
    await addPurchase('1', '40000');

    expect(screen.getByText('2 BTC at $50000.00')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: Oversell rejected', () => {
  it('rejects a sale of 3 BTC from a holding of 2, which stays unchanged', async () => {
    await renderPortfolioDetail([{ quantity: 2, unitPrice: 50000 }]);

    await addPurchase('-3', '60000');

    expect(screen.getByRole('alert')).toHaveTextContent('You held only 2 BTC on 8 Jan 2027.');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('2 BTC at $50000.00')).toBeOnTheScreen();
  });
});
