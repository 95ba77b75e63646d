import { PREMIUM_CONTROLS } from '../../test/factories';
import { test } from '../support/fixtures';

// In this order, each step leaves a payload to send in the next.
const CONTROLS_BY_STATUS = {
  notPaired: {},
  appNotInstalled: { watchBridge: { pairing: 'appNotInstalled' } },
  failed: { ...PREMIUM_CONTROLS, watchBridge: { pairing: 'ready', sendOutcome: 'failed' } },
  waiting: { watchBridge: { sendOutcome: 'queued' } },
  synced: { watchBridge: { sendOutcome: 'delivered' } },
};

test('watch sync statuses', async ({ app, page, t, captureScreen }) => {
  await app.launchApp();
  await app.waitForRates();
  await app.openTab('Settings');
  const row = page.getByRole('button', { name: t('watch.title') });

  for (const [status, controls] of Object.entries(CONTROLS_BY_STATUS)) {
    await app.setControls(controls);
    await app.enterForeground();
    await row.getByText(t(`watch.status.${status}`, { time: '' })).waitFor();
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await captureScreen(`row-${status}`);
    await row.click();
    await captureScreen(`sheet-${status}`);
    await app.pressButton(t('common.close'));
  }
});
