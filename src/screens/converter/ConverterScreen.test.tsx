import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { AccessibilityInfo } from 'react-native';
import {
  createRatesReply,
  CURRENT_TIME,
  LAPSE_CONTROLS,
  PREMIUM_CONTROLS,
} from '../../../test/factories';
import {
  advanceTime,
  enterForeground,
  pressButton,
  pressControl,
  pressKeys,
  renderApp,
  restartApp,
  setControls,
} from '../../../test/renderApp';

const OFFLINE_CONTROLS = { networkMonitor: { isOnline: false } };

function getRowLabels() {
  return screen.getAllByRole('radio').map((cell) => cell.props.accessibilityLabel);
}

async function chooseRowAction(code, actionName) {
  await pressButton(`Options for ${code}`);
  await pressButton(actionName);
}

function renderWithPublicationTime(publishedAt) {
  return renderApp({
    routes: { 'GET /rates': () => ({ body: createRatesReply({ publishedAt }) }) },
  });
}

describe('typing', () => {
  it('shows a dash in every row after a division by zero', async () => {
    await renderApp();

    await pressKeys('1÷0');

    expect(getRowLabels()).toEqual(['— USD', '— MXN', '— RUB', '— BTC']);
  });

  it('notes that a result above 1e15 is capped', async () => {
    await renderApp();

    await pressKeys(['2', '000', '000', '000', '000', '000']);

    expect(screen.getByRole('alert')).toHaveTextContent('Capped at one quadrillion');
  });

  it('plays a haptic tick for each key', async () => {
    const services = await renderApp();

    await pressKeys('12');

    expect(services.haptics.playTick).toHaveBeenCalledTimes(2);
  });

  it('announces the first result after a pause', async () => {
    await renderApp();

    await pressKeys('2');
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('34.20 MXN');
  });

  it('keeps the expression and the source across a restart', async () => {
    const services = await renderApp();
    await pressControl('radio', /MXN/);
    await pressKeys('170+1');

    await restartApp(services);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('170 + 1171.00');
  });
});

describe('rows', () => {
  it('carries the unrounded value through every source', async () => {
    await renderApp();
    await pressKeys('100');

    for (const code of [/BTC/, /RUB/, /USD/]) await pressControl('radio', code);

    expect(screen.getByRole('radio', { name: '100.00 USD', checked: true })).toBeOnTheScreen();
  });

  it('adds the chosen currency', async () => {
    await renderApp({ controls: PREMIUM_CONTROLS });

    await pressButton('Add a currency');
    await pressControl('radio', 'EUR');

    expect(getRowLabels().at(-1)).toBe('0.92 EUR');
  });

  it.each([
    ['Remove from the list', ['USD', 'RUB', 'BTC']],
    ['Move up', ['MXN', 'USD', 'RUB', 'BTC']],
    ['Move down', ['USD', 'RUB', 'MXN', 'BTC']],
  ])('applies "%s" to the MXN row', async (actionName, expectedCodes) => {
    await renderApp();

    await chooseRowAction('MXN', actionName);

    expect(getRowLabels().map((label) => label.slice(-3))).toEqual(expectedCodes);
  });

  it('locks a Premium source after a lapse and keeps its value in USD', async () => {
    const services = await renderApp({ controls: PREMIUM_CONTROLS });
    await pressButton('Change BTC');
    await pressControl('radio', 'EUR');
    await pressControl('radio', /EUR/);
    await pressKeys('92');

    await setControls(services, LAPSE_CONTROLS);

    expect(getRowLabels()).toEqual(['100.00 USD', '1710.00 MXN', '9020.00 RUB', 'Premium EUR']);
  });
});

describe('clipboard', () => {
  it('copies the amount of a row', async () => {
    const services = await renderApp();

    await chooseRowAction('MXN', 'Copy amount');

    expect(services.clipboard.writeText).toHaveBeenCalledWith('17.10');
  });

  it('pastes a price into a row', async () => {
    const services = await renderApp();
    services.clipboard.readText.mockResolvedValue('$2,500.75');

    await chooseRowAction('MXN', 'Paste amount');

    expect(screen.getByRole('radio', { name: '2500.75 MXN', checked: true })).toBeOnTheScreen();
  });

  it.each([
    ['no number', 'hello', /Copy a single amount/],
    ['201 digits', '1'.repeat(201), /up to 200 characters/],
  ])('refuses text with %s and keeps the input', async (_description, text, expectedMessage) => {
    const services = await renderApp();
    services.clipboard.readText.mockResolvedValue(text);

    await chooseRowAction('MXN', 'Paste amount');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '1.00 USD', checked: true })).toBeOnTheScreen();
  });
});

describe('classic layout', () => {
  it('swaps the currencies and keeps the typed amount', async () => {
    await renderApp({ settings: { layout: 'classic' } });
    await pressKeys('171');

    await pressButton('Swap currencies');

    expect(getRowLabels()).toEqual(['171 MXN', '10.00 USD']);
  });

  it('keeps the pair when the other field becomes the source', async () => {
    const converter = {
      input: { carriedValue: '', typedText: '902' },
      rowCodes: ['USD', 'MXN', 'RUB'],
      sourceCode: 'RUB',
    };
    await renderApp({ settings: { layout: 'classic' }, documents: { converter } });

    await pressControl('radio', /USD/);

    expect(getRowLabels()).toEqual(['10.00 USD', '902.00 RUB']);
  });
});

describe('rates', () => {
  it('asks to connect once when offline without a snapshot', async () => {
    await renderApp({ controls: OFFLINE_CONTROLS });

    expect(screen.getByText('Rates needed — connect once')).toBeOnTheScreen();
  });

  it('downloads the rates when the connection returns', async () => {
    const services = await renderApp({ controls: OFFLINE_CONTROLS });

    await setControls(services, { networkMonitor: { isOnline: true } });

    expect(getRowLabels()).toContain('17.10 MXN');
  });

  it('shows cached rates at launch while the request is pending', async () => {
    const services = await renderApp();
    services.serverConnection.routes['GET /rates'] = () => new Promise(() => {});
    services.clock.controls.setState({ offsetHours: 25 });

    await restartApp(services);

    expect(getRowLabels()).toContain('17.10 MXN');
  });

  it('shows the stale banner after a failed refresh', async () => {
    const services = await renderApp();
    services.serverConnection.routes['GET /rates'] = () => ({ status: 500 });

    await enterForeground(services, 48);

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't update. Rates from 2 days ago");
  });

  it('adds the publication date of a lagging rate to the age', async () => {
    await renderWithPublicationTime(subDays(CURRENT_TIME, 1));

    expect(screen.getByText('Rates from just now · market data from 7 Jan')).toBeOnTheScreen();
  });

  it('shows the stale banner for a rate published 5 days ago', async () => {
    await renderWithPublicationTime(subDays(CURRENT_TIME, 5));

    expect(screen.getByRole('alert')).toHaveTextContent(/out of date.*market data from 3 Jan/);
  });

  it('refreshes while the app stays open once the interval has passed', async () => {
    const services = await renderApp();
    services.clock.controls.setState({ offsetHours: 24 });

    await advanceTime(60_000);

    expect(services.serverConnection.getRequests('GET /rates')).toHaveLength(2);
  });
});
