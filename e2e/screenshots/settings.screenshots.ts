import { test } from '../support/fixtures';

test('first launch', async ({ app, t, captureScreen }) => {
  await app.launchApp({ settings: { isOnboardingComplete: false } });
  await app.getControl('button', t('common.continue')).waitFor();
  await captureScreen('first-launch-1-language');
  await app.pressButton(t('common.continue'));
  await captureScreen('first-launch-2-consent');
  await app.pressButton(t('onboarding.consent.deny'));
  await captureScreen('first-launch-3-disclaimer');
});

test('launch failure', async ({ app, t, captureScreen }) => {
  await app.launchApp({ setupSql: 'PRAGMA user_version = 999;' });
  await app.getControl('button', t('common.retry')).waitFor();
  await captureScreen('launch-failure');
});

test('settings', async ({ app, page, t, captureScreen }) => {
  await app.launchApp();
  await app.waitForRates();
  await app.openTab('Settings');
  await captureScreen('settings');

  for (const name of ['layout', 'appearance', 'language', 'disclaimer']) {
    await page.getByRole('button', { name: t(`settings.${name}`) }).click();
    await captureScreen(`sheet-${name}`);
    await app.pressButton(t('common.close'));
  }

  await app.setControls({ networkMonitor: { isOnline: false } });
  await app.pressButton(t('settings.deleteData.title'));
  await app.pressButton(t('common.delete'));
  await captureScreen('sheet-delete-failed');
});
