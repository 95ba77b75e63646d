import { fireEvent, screen } from '@testing-library/react-native';
import { PREMIUM_CONTROLS } from '../../../test/factories';
import { createDailyCloses, createHistoryRoute } from '../../../test/historyRoute';
import { createPortfolioSql } from '../../../test/portfolioSql';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setControls,
} from '../../../test/renderApp';

// Metro evaluates a module when one of its exports is first read.
const mockReadVictoryExport = jest.fn();
jest.mock(
  'victory-native',
  () => new Proxy({}, { get: (_target, name) => mockReadVictoryExport(name) }),
);

// The current date is Friday 2027-01-08, and 1 USD is 17.1 MXN.
const HISTORY_ROUTE = createHistoryRoute({
  MXN: [
    { date: '2026-12-08', close: '0.04' },
    { date: '2027-01-01', close: '0.05' },
    ...createDailyCloses('2027-01-04', Array(4).fill('0.0625')),
  ],
});
const CONVERTER = {
  input: { carriedValue: '', typedText: '100' },
  rowCodes: ['USD', 'MXN', 'EUR'],
  sourceCode: 'USD',
};
const TABLET_WINDOW = { width: 1024, height: 768 };
const CARD_FEE = { percentage: '2.5', isOn: true };

function renderConverter({
  layout = 'modern',
  documents,
  historyRoute = HISTORY_ROUTE,
  ...options
} = {}) {
  return renderApp({
    settings: { layout },
    documents: { converter: CONVERTER, ...documents },
    routes: { 'GET /history': historyRoute },
    ...options,
  });
}

function getMxnRow() {
  return screen.getByRole('radio', { name: /MXN/ });
}

async function pickPastDate(date) {
  const [year, month, day] = date.split('-');
  await pressButton('Convert on a past date');
  await enterText('Year', year);
  await enterText('Month', month);
  await enterText('Day', day);
  await pressButton('Done');
}

async function openRowAction(actionName) {
  await pressButton('Options for MXN');
  await pressButton(actionName);
}

describe.each(['modern', 'classic'])('in the %s layout', (layout) => {
  it('adds the card fee to the converted amount and says so', async () => {
    await renderConverter({ layout });

    await pressButton('Card fee');
    await enterText("Your bank's fee", '2,5');
    await pressButton('Add the fee');

    expect(getMxnRow()).toHaveAccessibleName('1752.75 MXN, with 2.5% fee');
  });

  it("converts at a past date's close and names the date", async () => {
    await renderConverter({ layout });

    await pickPastDate('2027-01-05');

    expect(getMxnRow()).toHaveAccessibleName('1600.00 MXN, rate of 5 Jan 2027');
  });

  it('shows the loss at an offered rate', async () => {
    await renderConverter({ layout });
    await openRowAction('Check an offered rate');

    await enterText('Their rate', '16.5');

    expect(screen.root).toHaveTextContent(/You get1650.00 MXN.*You lose 3.51%60.00 MXN/);
  });

  it('shows the rate both ways in the pair sheet', async () => {
    await renderConverter({ layout });

    await openRowAction('Rate and chart');

    expect(screen.getByRole('radio', { name: '1 USD = 17.10 MXN' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '1 MXN = 0.05848 USD' })).not.toBeChecked();
  });

  it("shows the week's change and the price table on a tablet", async () => {
    await renderConverter({ layout, window: TABLET_WINDOW });

    expect(screen.getByText('▼ 14.50% this week')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Price table' })).toBeOnTheScreen();
  });

  it('does not evaluate Victory at launch', async () => {
    await renderConverter({ layout, window: TABLET_WINDOW });

    for (const view of screen.root.findAll(
      ({ type, props }) => type === 'View' && props.onLayout,
    )) {
      fireEvent(view, 'layout', { nativeEvent: { layout: { width: 400, height: 200 } } });
    }

    expect(mockReadVictoryExport).not.toHaveBeenCalled();
  });
});

describe('card fee', () => {
  it('keeps the sheet open with an error for an invalid percentage', async () => {
    await renderConverter();
    await pressButton('Card fee');

    await enterText("Your bank's fee", '250');
    await pressButton('Add the fee');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 100/);
  });

  it('returns to the market rate when turned off', async () => {
    await renderConverter({ documents: { cardFee: CARD_FEE } });

    await pressButton('Includes 2.5% card fee');
    await pressButton('Turn off');

    expect(getMxnRow()).toHaveAccessibleName('1710.00 MXN');
  });

  it('keeps the percentage of a fee that is off across a restart', async () => {
    const services = await renderConverter({ documents: { cardFee: CARD_FEE } });
    await pressButton('Includes 2.5% card fee');
    await pressButton('Turn off');

    await restartApp(services);
    await pressButton('Card fee');

    expect(screen.getByLabelText("Your bank's fee")).toHaveDisplayValue('2.5');
  });

  it('does not accumulate when the source changes', async () => {
    await renderConverter({ documents: { cardFee: CARD_FEE } });

    await pressControl('radio', /MXN/);
    await pressControl('radio', /USD/);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('100.00 USD');
  });

  it('applies on a past date', async () => {
    await renderConverter({ documents: { cardFee: CARD_FEE } });

    await pickPastDate('2027-01-05');

    expect(getMxnRow()).toHaveAccessibleName('1640.00 MXN, 5 Jan 2027 · +2.5%');
  });
});

describe('past date', () => {
  it("takes Friday's close on a Sunday, under Friday's date", async () => {
    await renderConverter();

    await pickPastDate('2027-01-03');

    expect(getMxnRow()).toHaveAccessibleName('2000.00 MXN, rate of 1 Jan 2027');
  });

  it("carries a row's past value when it becomes the source", async () => {
    await renderConverter();
    await pickPastDate('2027-01-05');

    await pressControl('radio', /MXN/);

    expect(getMxnRow()).toHaveAccessibleName('1600.00 MXN');
  });

  it.each([
    ['one tap', () => pressButton('Rates of 5 Jan 2027. Back to today')],
    ["picking today's date", () => pickPastDate('2027-01-08')],
    ['a restart', restartApp],
  ])('returns to today after %s', async (_description, resetDate) => {
    const services = await renderConverter();
    await pickPastDate('2027-01-05');

    await resetDate(services);

    expect(getMxnRow()).toHaveAccessibleName('1710.00 MXN');
  });

  it('shows no amount and the cause when offline without the close', async () => {
    const services = await renderConverter();
    await setControls(services, { networkMonitor: { isOnline: false } });

    await pickPastDate('2027-01-05');

    expect(getMxnRow()).toHaveAccessibleName('— MXN');
    expect(screen.getByRole('alert')).toHaveTextContent(
      "You're offline, with no saved rate on 5 Jan 2027 for MXN.",
    );
  });

  it('loads the close when the connection returns', async () => {
    const services = await renderConverter();
    await setControls(services, { networkMonitor: { isOnline: false } });
    await pickPastDate('2027-01-05');

    await setControls(services, { networkMonitor: { isOnline: true } });

    expect(await screen.findByRole('radio', { name: /^1600.00 MXN/ })).toBeOnTheScreen();
  });

  it('names the assets that the server has no close for', async () => {
    await renderConverter();

    await pickPastDate('2020-01-08');

    expect(screen.getByRole('alert')).toHaveTextContent('No rate on 8 Jan 2020 for MXN.');
  });

  it('requests no close for a locked row', async () => {
    const { serverConnection } = await renderConverter();

    await pickPastDate('2027-01-05');

    expect(serverConnection.getRequests('GET /history')).toMatchObject([
      { params: { asset: 'MXN' } },
    ]);
  });
});

describe('with a card fee and a past date', () => {
  it("a portfolio keeps today's market value", async () => {
    const setupSql = createPortfolioSql([{ purchases: [{ assetCode: 'MXN', quantity: '1710' }] }]);
    await renderConverter({ documents: { cardFee: CARD_FEE }, setupSql });
    await pickPastDate('2027-01-05');

    await openTab('Portfolios');

    expect(await screen.findByRole('button', { name: /^Savings/ })).toHaveTextContent(/\$100\.00/);
  });

  it("the watch receives today's market rate", async () => {
    const services = await renderConverter({
      documents: { cardFee: CARD_FEE },
      controls: PREMIUM_CONTROLS,
    });
    await pickPastDate('2027-01-05');

    await setControls(services, { watchBridge: { pairing: 'ready' } });

    const { currencies } = services.watchBridge.controls.getState().lastPayload;
    expect(currencies.find(({ code }) => code === 'MXN').unitsPerUsd).toBe('17.1');
  });
});

describe('custom rate', () => {
  beforeEach(async () => {
    await renderConverter();
    await openRowAction('Check an offered rate');
  });

  it('takes the rate in the other direction', async () => {
    await pressButton('Enter the rate for 1 MXN');
    await enterText('Their rate', '0.0625');

    expect(screen.getByText('1600.00 MXN')).toBeOnTheScreen();
  });

  it('exchanges in the other direction', async () => {
    await pressButton('Give MXN instead');
    await enterText('Their rate', '20');

    expect(screen.getByText('5.00 USD')).toBeOnTheScreen();
  });

  it.each([
    ['0', 'Enter a number above 0.'],
    ['165', /far from the market rate/],
  ])('warns about a rate of %s', async (rateText, expectedMessage) => {
    await enterText('Their rate', rateText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it("leaves the converter's rate unchanged", async () => {
    await enterText('Their rate', '16.5');

    await pressButton('Close');

    expect(getMxnRow()).toHaveAccessibleName('1710.00 MXN');
  });
});

describe('pair sheet', () => {
  it.each([
    ['1 month', /Low16.00High25.00Change▼ 31.60%/],
    ['1 week', /Low16.00High20.00Change▼ 14.50%/],
  ])('shows the low, high and change of %s', async (rangeName, expectedText) => {
    await renderConverter();
    await openRowAction('Rate and chart');

    await pressControl('radio', rangeName);

    expect(screen.root).toHaveTextContent(expectedText);
  });

  it('scales the price table to the selected direction', async () => {
    await renderConverter();
    await openRowAction('Rate and chart');

    await pressControl('radio', /^1 MXN/);

    expect(screen.root).toHaveTextContent(/10 MXN0.58 USD50 MXN2.92 USD/);
  });

  it('draws the chart after a retry', async () => {
    const historyRoute = jest.fn(HISTORY_ROUTE).mockReturnValueOnce({ status: 500 });
    await renderConverter({ historyRoute });
    await openRowAction('Rate and chart');

    await pressButton('Retry');

    expect(
      screen.getByRole('img', { name: /^USD price in MXN: from 25.00 MXN/ }),
    ).toBeOnTheScreen();
  });

  it('opens the alert editor with the selected direction', async () => {
    await renderConverter();
    await openRowAction('Rate and chart');
    await pressControl('radio', /^1 MXN/);

    await pressButton('Create alert');

    expect(await screen.findByRole('img', { name: /^MXN price in USD/ })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'New alert' })).toBeOnTheScreen();
  });

  it("opens from the classic layout's weekly trend", async () => {
    await renderConverter({ layout: 'classic' });

    await pressButton(/this week/);

    expect(screen.getByRole('heading', { name: 'USD / MXN' })).toBeOnTheScreen();
  });

  it('is not offered for a locked row', async () => {
    await renderConverter();

    await pressButton('Options for EUR');

    expect(screen.queryByRole('button', { name: 'Rate and chart' })).not.toBeOnTheScreen();
  });
});
