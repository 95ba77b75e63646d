import { LAPSE_CONTROLS } from '../../test/factories';
import { test } from '../support/fixtures';

async function openPaywall(app, t) {
  await app.pressButton(t('common.changeCurrency', { code: 'RUB' }));
  await app.page.getByRole('radio', { name: /^EUR\b/ }).click();
}

const STORE_STATES = {
  loading: 'unresponsive',
  'plans-unavailable': 'unreachable',
  'purchases-unavailable': 'unsupported',
};

for (const [name, store] of Object.entries(STORE_STATES)) {
  test(`paywall: ${name}`, async ({ app, t, captureScreen }) => {
    await app.launchApp({ controls: { billing: { store } } });
    await openPaywall(app, t);
    await captureScreen(name);
  });
}

test('paywall: unsuccessful attempts', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await openPaywall(app, t);
  await captureScreen('individual');
  await app.getControl('radio', t('premium.kinds.family')).click();
  await captureScreen('family');
  await app.pressButton(t('premium.restore'));
  await captureScreen('nothing-to-restore');

  for (const purchaseOutcome of ['cancelled', 'pending', 'failed', 'unresponsive']) {
    await app.setControls({ billing: { purchaseOutcome } });
    await app.pressButton(t('premium.subscribe.yearly', { price: '$34.99' }));
    await captureScreen(purchaseOutcome === 'unresponsive' ? 'purchasing' : purchaseOutcome);
  }
});

test('purchase, then lapse', async ({ app, page, t, captureScreen }) => {
  await app.launchApp();
  await app.waitForRates();
  await app.pressKeys('1250');
  await openPaywall(app, t);
  await app.setControls({ serverConnection: { mode: 'delay' } });
  await app.pressButton(t('premium.subscribe.yearly', { price: '$19.99' }));
  await captureScreen('verifying');
  await app.getControl('button', t('common.retry')).waitFor();
  await captureScreen('unverified');

  await app.setControls({ serverConnection: { mode: 'real' } });
  await app.enterForeground();
  await app.getControl('button', t('common.continue')).waitFor();
  await captureScreen('success');
  await app.pressButton(t('common.continue'));
  await captureScreen('unlocked-converter');
  await app.openTab('Settings');
  await captureScreen('unlocked-settings');
  await page.getByRole('button', { name: t('premium.status.individual') }).click();
  await captureScreen('unlocked-plan');
  await app.pressButton(t('common.close'));

  await app.setControls({ networkMonitor: { isOnline: false }, clock: { offsetHours: 8 * 24 } });
  await app.enterForeground();
  await captureScreen('unverified-settings');

  await app.setControls({ clock: { offsetHours: 0 }, networkMonitor: { isOnline: true } });
  await app.setControls(LAPSE_CONTROLS);
  await page.getByText(t('premium.status.ended')).waitFor();
  await captureScreen('lapsed-settings');
  await app.openTab('Converter');
  await captureScreen('lapsed-converter');
});

test('unconfirmed renewal', async ({ app, page, t, captureScreen }) => {
  const billing = { subscription: 'active', productId: 'kurso.individual.weekly' };
  await app.launchApp({ controls: { billing } });
  await app.openTab('Settings');
  await page.getByText(t('premium.status.individual')).waitFor();

  await app.setControls({ billing: { subscription: 'none' }, clock: { offsetHours: 3 * 24 } });
  await Promise.all([page.waitForResponse('**/entitlement/verify'), app.enterForeground()]);
  await page.getByRole('button', { name: t('premium.status.individual') }).click();
  await app.setControls({ networkMonitor: { isOnline: false }, clock: { offsetHours: 8 * 24 } });
  await app.enterForeground();
  await page.getByText(t('premium.status.renewing')).last().waitFor();
  await captureScreen('renewing-plan');
});
