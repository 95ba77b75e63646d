import { test } from '../support/fixtures';

const OFFLINE_TWO_DAYS = { networkMonitor: { isOnline: false }, clock: { offsetHours: 49 } };

for (const layout of ['modern', 'classic']) {
  test(`${layout} layout`, async ({ app, t, captureScreen }) => {
    await app.launchApp({ settings: { layout } });
    await app.waitForRates();
    await app.pressKeys('100+50');
    await captureScreen(layout);

    await app.pressButton(t('converter.row.options', { code: 'MXN' }));
    await captureScreen(`${layout}-row-menu`);
    await app.pressButton(t('common.close'));

    await app.pressKeys('×(99999999×99999999+1.5');
    await captureScreen(`${layout}-capped`);

    await app.pressKeys('C1250');
    await app.setControls(OFFLINE_TWO_DAYS);
    await app.enterForeground();
    await captureScreen(`${layout}-offline`);
  });
}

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
