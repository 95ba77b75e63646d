import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../renderApp';

describe('acceptance check 9: Locked assets', () => {
  it('opens the Paywall for EUR, and converts to EUR after the purchase', async () => {
    await renderApp();
    await pressButton('Change RUB');

    await pressControl('radio', 'EUR');
    await pressButton('Subscribe for $19.99 a year');
    await pressButton('Continue');

    expect(screen.getByRole('radio', { name: '0.92 EUR' })).toBeOnTheScreen();
  });
});
