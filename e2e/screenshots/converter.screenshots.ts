import { PREMIUM_CONTROLS } from '../../test/factories';
import { test } from '../support/fixtures';

const OFFLINE_TWO_DAYS = { networkMonitor: { isOnline: false }, clock: { offsetHours: 49 } };
const FAILING_SERVER = { serverConnection: { mode: 'fail' }, networkMonitor: { isOnline: true } };
const MANY_ROWS = {
  input: { carriedValue: '', typedText: '1234567.89' },
  rowCodes: ['MXN', 'IDR', 'DOGE', 'KWD', 'USD', 'EUR', 'JPY', 'GBP', 'ETH', 'BTC'],
  sourceCode: 'MXN',
};

async function waitForTrend(app) {
  await app.page.getByText(app.t('costTools.pair.trend.loading')).waitFor({ state: 'hidden' });
}

for (const layout of ['modern', 'classic']) {
  test(`${layout} layout`, async ({ app, t, captureScreen }) => {
    await app.launchApp({ settings: { layout } });
    await app.waitForRates();
    await app.pressKeys('100+50');
    await waitForTrend(app);
    await captureScreen(layout);

    await app.pressButton(t('converter.row.options', { code: 'MXN' }));
    await captureScreen(`${layout}-row-menu`);
    await app.pressButton(t('common.close'));

    await app.pressKeys('×(99999999×99999999+1.5');
    await captureScreen(`${layout}-capped`);

    await app.pressKeys('C1250');
    await app.setControls(OFFLINE_TWO_DAYS);
    await app.enterForeground();
    await waitForTrend(app);
    await captureScreen(`${layout}-offline`);

    await app.pressKeys('÷0');
    await app.setControls(FAILING_SERVER);
    await app.page.getByText(t('converter.rates.stale.failed')).waitFor();
    await captureScreen(`${layout}-refresh-failed-division-by-zero`);
  });
}

test('many rows', async ({ app, captureScreen }) => {
  await app.launchApp({ documents: { converter: MANY_ROWS } });
  await app.waitForRates();
  await captureScreen('rows-locked');

  await app.restartApp({ controls: PREMIUM_CONTROLS });
  await app.page.getByRole('radio', { name: /^\d.* IDR$/ }).waitFor();
  await captureScreen('rows-premium');
});

test('currency picker', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await app.pressButton(t('common.changeCurrency', { code: 'USD' }));
  await captureScreen('picker');

  await app.getControl('textbox', t('common.picker.search')).fill('zzz');
  await captureScreen('picker-empty');
});

test('without rates', async ({ app, captureScreen }) => {
  await app.launchApp({ controls: { serverConnection: { mode: 'delay' } } });
  await app.pressKeys('25');
  await captureScreen('rates-loading');

  await app.setControls({ networkMonitor: { isOnline: false } });
  await captureScreen('rates-needed');
});
