import { PREMIUM_CONTROLS } from '../../test/factories';
import { dragAcrossChart, openRowAction, pickPastYear } from '../support/costToolActions';
import { test } from '../support/fixtures';

const LAST_YEAR = new Date().getFullYear() - 1;
const CARD_FEE = { percentage: '2.5', isOn: true };
const OFFLINE_CONTROLS = { networkMonitor: { isOnline: false } };
const FAILING_CONTROLS = { networkMonitor: { isOnline: true }, serverConnection: { mode: 'fail' } };

test('card fee', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await app.waitForRates();
  await app.pressKeys('150');
  await app.pressButton(t('costTools.fee.chip'));
  await captureScreen('fee-empty');

  await app.pressButton(t('costTools.fee.turnOn'));
  await captureScreen('fee-invalid');

  await app.getControl('textbox', t('costTools.fee.fieldLabel')).fill('2.5');
  await app.pressButton(t('costTools.fee.turnOn'));
  await captureScreen('fee-on');

  await app.pressButton(t('costTools.fee.included', { percentage: '2.5%' }));
  await captureScreen('fee-sheet');
});

test('custom rate', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await app.waitForRates();
  await app.pressKeys('300');
  await openRowAction(app, 'MXN', t('costTools.offer.open'));
  await captureScreen('offer-empty');

  await app.getControl('textbox', t('costTools.offer.rate')).fill('16.5');
  await captureScreen('offer-loss');

  await app.pressButton(t('costTools.offer.invertRate', { code: 'MXN' }));
  await captureScreen('offer-implausible');
});

test('past date', async ({ app, captureScreen }) => {
  await app.launchApp();
  await app.waitForRates();
  await app.pressKeys('150');
  await app.setControls(OFFLINE_CONTROLS);
  await pickPastYear(app, LAST_YEAR);
  await captureScreen('past-offline');

  await app.setControls(FAILING_CONTROLS);
  await app.getControl('button', app.t('common.retry')).waitFor();
  await captureScreen('past-failed');

  await app.setControls({ serverConnection: { mode: 'real' } });
  await app.pressButton(app.t('common.retry'));
  await app.waitForRates();
  await captureScreen('past-modern');

  await pickPastYear(app, 1990);
  await app.page.getByRole('alert').waitFor();
  await captureScreen('past-unavailable');
});

test('classic layout', async ({ app, captureScreen }) => {
  await app.launchApp({
    settings: { layout: 'classic' },
    documents: { cardFee: CARD_FEE },
    controls: PREMIUM_CONTROLS,
  });
  await app.waitForRates();
  await app.pressKeys('1250');
  await app.page.getByText(app.t('costTools.pair.trend.loading')).waitFor({ state: 'hidden' });
  await captureScreen('classic-fee');

  await pickPastYear(app, LAST_YEAR);
  await app.waitForRates();
  await captureScreen('classic-past');
});

test('pair sheet', async ({ app, page, t, captureScreen }) => {
  await app.launchApp();
  await app.waitForRates();
  await app.setControls(OFFLINE_CONTROLS);
  await openRowAction(app, 'BTC', t('costTools.pair.open'));
  await captureScreen('pair-offline');

  await app.setControls(FAILING_CONTROLS);
  await page.getByText(t('charts.empty.failed.title')).waitFor();
  await captureScreen('pair-failed');

  await app.setControls({ serverConnection: { mode: 'real' } });
  await app.pressButton(t('common.retry'));
  const chartLabel = t('charts.pairLabel', { baseCode: 'BTC', quoteCode: 'USD' });
  await page.getByRole('img', { name: chartLabel }).waitFor();
  await captureScreen('pair');

  await app.getControl('radio', t('charts.ranges.All.long')).click();
  await dragAcrossChart(page, chartLabel);
  await captureScreen('pair-drag');
  await page.mouse.up();

  await app.getControl('button', t('costTools.offer.open')).scrollIntoViewIfNeeded();
  await captureScreen('pair-table');
});

test('pair sheet while loading', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await app.waitForRates();
  await app.setControls({ serverConnection: { mode: 'delay' } });
  await openRowAction(app, 'RUB', t('costTools.pair.open'));
  await captureScreen('pair-loading');
});
