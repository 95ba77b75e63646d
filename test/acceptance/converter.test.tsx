import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { enterForeground, pressControl, pressKeys, renderApp, setControls } from '../renderApp';

describe('acceptance check 1: Free conversion', () => {
  it('shows 100+50 USD as 150 times the MXN rate, with rates from just now', async () => {
    await renderApp();

    await pressKeys('100+50');

    expect(screen.getByRole('radio', { name: '2565.00 MXN' })).toBeOnTheScreen();
    expect(screen.getByText('Rates from just now')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: Offline conversion', () => {
  it('converts 10 RUB to BTC at the cached rates, with the stale banner', async () => {
    const services = await renderApp();
    await setControls(services, { networkMonitor: { isOnline: false } });

    await pressControl('radio', /RUB/);
    await pressKeys('10');

    expect(screen.getByRole('radio', { name: '0.00000171 BTC' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });
});

describe('acceptance check 11: Refresh interval', () => {
  it('gives the next refresh time and makes no request 2 hours after a refresh', async () => {
    const services = await renderApp();
    await enterForeground(services, 2);

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(screen.getByText('Next refresh tomorrow at 12:00')).toBeOnTheScreen();
    expect(services.serverConnection.getRequests('GET /rates')).toHaveLength(1);
  });
});
