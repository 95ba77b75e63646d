import { screen } from '@testing-library/react-native';
import { renderAlerts } from '../../../test/alertScreens';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../../../test/factories';
import { createDailyCloses, createHistoryRoute } from '../../../test/historyRoute';
import { pickTime } from '../../../test/pickDateTime';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  setControls,
} from '../../../test/renderApp';

async function openNewAlert(options) {
  const result = await renderAlerts(options);
  await pressButton('Add an alert');
  return result;
}

it('explains a once alert, with the direction prefilled from the target', async () => {
  await openNewAlert();

  await enterText('Target rate', '16,5');

  expect(
    screen.getByText("You'll be notified once, when 1 USD falls to 16.50 MXN."),
  ).toBeOnTheScreen();
});

it('saves the pair that was picked and swapped', async () => {
  const { getServerAlerts } = await openNewAlert();

  await pressButton('Change MXN');
  await pressControl('radio', /^RUB/);
  await pressButton(/^Swap/);
  await pressButton('Save alert');

  expect(getServerAlerts()).toMatchObject([{ base: 'RUB', quote: 'USD', direction: 'below' }]);
});

it('saves a daily alert at the picked time', async () => {
  const { getServerAlerts } = await openNewAlert();

  await pressControl('radio', 'Daily');
  await pickTime('Time of day', '18:30');
  await pressButton('Save alert');

  expect(screen.getByText('Daily at 18:30')).toBeOnTheScreen();
  expect(getServerAlerts()).toMatchObject([{ type: 'daily', timeOfDay: '18:30' }]);
});

it('changes a stored alert to a percent alert', async () => {
  const { getServerAlerts } = await renderAlerts({ alerts: [{}] });
  await pressButton(/USD \/ MXN/);

  await pressControl('radio', 'Percent');
  await pressButton('5%');
  await pressButton('Save alert');

  expect(getServerAlerts()).toMatchObject([{ type: 'percent', thresholdPct: '5' }]);
});

it('shows the error of an invalid target until it is corrected', async () => {
  await openNewAlert();
  await enterText('Target rate', '0');
  await pressButton('Save alert');
  expect(screen.getByText('Enter a number above zero.')).toBeOnTheScreen();

  await enterText('Target rate', '18');

  expect(screen.queryByText('Enter a number above zero.')).toBeNull();
});

it("tells the user if the server's rate is already past the target", async () => {
  await openNewAlert({ replyFields: { isTargetPassed: true } });

  await pressButton('Save alert');

  expect(screen.getByText('Target already passed')).toBeOnTheScreen();
});

it("ignores the converter's card fee and past date", async () => {
  await renderAlerts({
    documents: { cardFee: { percentage: '10', isOn: true } },
    routes: {
      'GET /history': createHistoryRoute({ MXN: createDailyCloses('2027-01-05', [0.04]) }),
    },
  });
  await openTab('Converter');
  await pressButton('Convert on a past date');
  await enterText('Day', '05');
  await pressButton('Done');
  await screen.findByRole('button', { name: /5 Jan/ });

  await openTab('Alerts');
  await pressButton('Add an alert');
  await pressButton('Save alert');

  expect(screen.getByText('Once, above 17.27')).toBeOnTheScreen();
  expect(screen.getByText('Now 17.10, 1.0% to go')).toBeOnTheScreen();
});

it('saves a pair that was locked during the edit, once the user renews', async () => {
  const { getServerAlerts, services } = await openNewAlert({ controls: PREMIUM_CONTROLS });
  await pressButton('Change MXN');
  await pressControl('radio', /^EUR/);
  await setControls(services, LAPSE_CONTROLS);

  for (const name of ['Save alert', /^Subscribe/, 'Continue']) await pressButton(name);

  expect(getServerAlerts()).toMatchObject([{ quote: 'EUR' }]);
});

it('keeps the form after a failed write', async () => {
  const { services } = await openNewAlert();
  await enterText('Target rate', '18');
  services.database.sqlite.exec('PRAGMA query_only = ON');

  await pressButton('Save alert');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Target rate')).toHaveDisplayValue('18');
});

it('asks before discarding a changed form', async () => {
  await openNewAlert();
  await enterText('Target rate', '18');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes the alert and returns to the list', async () => {
  const { getServerAlerts } = await renderAlerts({ alerts: [{}] });
  await pressButton(/USD \/ MXN/);

  await pressButton('Delete alert');
  await pressButton('Delete');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  expect(getServerAlerts()).toEqual([]);
});

it('does not open for a 101st alert', async () => {
  await openNewAlert({ alerts: Array(100).fill({ state: 'paused', pendingChange: null }) });

  expect(screen.getByText(/^You can have up to 100 alerts/)).toBeOnTheScreen();
});
