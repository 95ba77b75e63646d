import { subDays } from 'date-fns/subDays';
import {
  createAlertSql,
  createDailyRule,
  createOnceRule,
  createPendingAlert,
  createPercentRule,
} from '../../test/alertFactories';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../../test/factories';
import { test } from '../support/fixtures';

async function openAlerts(app, alertFields, controls = {}) {
  const alerts = alertFields.map((fields) => createPendingAlert(fields)).reverse();
  await app.launchApp({ setupSql: createAlertSql(alerts), controls });
  await app.openTab('Alerts');
}

test('list', async ({ app, page, t, captureScreen }) => {
  await openAlerts(
    app,
    [
      { rule: createOnceRule('18.5') },
      {
        rule: createPercentRule('5', { base: 'BTC', quote: 'USD' }),
        lastFiredAt: subDays(new Date(), 6),
      },
      { rule: createDailyRule('09:00', { base: 'EUR', quote: 'RUB' }), state: 'paused' },
      {
        rule: createOnceRule('1100000', { base: 'BTC', direction: 'below' }),
        state: 'fired',
        lastFiredAt: subDays(new Date(), 1),
        pendingChange: null,
      },
    ],
    PREMIUM_CONTROLS,
  );
  await page.getByText(t('alerts.status.paused')).waitFor();
  await captureScreen('list');

  await page.getByRole('button', { name: /^BTC \/ MXN/ }).click();
  await page.getByText(t('alerts.editor.targetLine', { value: '1' })).waitFor();
  await captureScreen('editor-fired');
  await app.pressButton(t('alerts.delete.action'));
  await captureScreen('list-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.close'));

  await app.setControls({ push: { permission: 'denied' }, ...LAPSE_CONTROLS });
  await page.getByText(t('alerts.status.locked')).waitFor();
  await captureScreen('list-denied-and-locked');
  await page.getByRole('button', { name: /^EUR \/ RUB/ }).click();
  await captureScreen('list-locked-menu');
});

test('sync states', async ({ app, page, t, captureScreen }) => {
  await openAlerts(
    app,
    [
      { rule: createOnceRule('17') },
      { rule: createOnceRule('0.000000123456789', { base: 'RUB', quote: 'BTC' }) },
    ],
    {
      serverConnection: { mode: 'fail' },
    },
  );
  await page.getByText(t('alerts.syncErrors.unreachable')).first().waitFor();
  await captureScreen('sync-failed');

  await app.setControls({ serverConnection: { mode: 'real' } });
  await app.enterForeground();
  await page.getByText(t('alerts.status.waiting')).first().waitFor();
  await app.setControls({ networkMonitor: { isOnline: false } });
  await page.getByRole('switch').last().click();
  await captureScreen('sync-offline-and-target-passed');
});

test('editor', async ({ app, page, t, captureScreen }) => {
  await openAlerts(app, [], { push: { token: null } });
  await captureScreen('empty');

  await app.pressButton(t('alerts.editor.newTitle'));
  await page.getByText(t('alerts.editor.targetLine', { value: '18' })).waitFor();
  await captureScreen('editor-once');
  await page.getByRole('button', { name: `${t('alerts.editor.direction')}:` }).click();
  await captureScreen('editor-direction');
  await page.getByRole('radio', { name: t('alerts.directionHints.above') }).click();
  await page.getByLabel(t('alerts.editor.target'), { exact: true }).fill('0');
  await app.pressButton(t('alerts.editor.save'));
  await captureScreen('editor-invalid');
  await app.getControl('radio', t('alerts.types.percent')).click();
  await captureScreen('editor-percent');
  await app.getControl('radio', t('alerts.types.daily')).click();
  await captureScreen('editor-daily');
  await page.getByRole('button', { name: `${t('alerts.editor.time')}:` }).click();
  await captureScreen('editor-time-picker');

  await app.pressButton(t('common.done'));
  await app.pressButton(t('alerts.editor.save'));
  await page.getByText(t('alerts.pushUnavailable')).waitFor();
  await captureScreen('list-push-unavailable');
});
