import { test } from '../support/fixtures';

async function openViewfinder(app, { controls, ...options } = {}) {
  await app.launchApp({ controls: { camera: { permission: 'granted' }, ...controls }, ...options });
  await app.waitForRates();
  await app.openTab('Scan');
}

async function scanSample(app, sample) {
  await app.setControls({ camera: { sample } });
  await app.pressButton(app.t('scan.capture'));
}

test('camera states', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await app.openTab('Scan');
  await captureScreen('permission-undetermined');

  await app.pressButton(t('scan.allowCamera'));
  await captureScreen('viewfinder');

  await app.setControls({ camera: { hardware: 'missing' } });
  await captureScreen('no-camera');

  await app.setControls({
    camera: { permission: 'denied' },
    appLifecycle: { isForeground: false },
  });
  await app.enterForeground();
  await app.getControl('button', t('common.openSettings')).waitFor();
  await captureScreen('permission-denied');
});

test('results', async ({ app, t, captureScreen }) => {
  await openViewfinder(app);
  for (const sample of ['dollarTag', 'russianTag', 'euroTag', 'mexicanReceipt', 'blankWall']) {
    await scanSample(app, sample);
    await captureScreen(`result-${sample}`);
    await app.pressButton(t('common.retry'));
  }

  await scanSample(app, 'dollarTag');
  await app.getControl('textbox', t('scan.result.amount')).fill('0');
  await app.page.getByText(t('scan.result.invalidAmount')).hover();
  await captureScreen('result-invalid-amount');

  await app.pressButton(t('common.retry'));
  await captureScreen('allowance-used');
});

test('recognizer states', async ({ app, t, captureScreen }) => {
  await openViewfinder(app, { controls: { textRecognizer: { isFailing: true } } });
  await scanSample(app, 'russianTag');
  await captureScreen('recognizer-error');

  await app.pressButton(t('common.retry'));
  await app.setControls({ textRecognizer: { delayMs: 600_000 } });
  await scanSample(app, 'russianTag');
  await captureScreen('recognizing');
});

test('card fee while offline', async ({ app, captureScreen }) => {
  await openViewfinder(app, {
    documents: { cardFee: { percentage: '2.5', isOn: true }, scan: { dollarCode: 'MXN' } },
  });
  await app.setControls({ networkMonitor: { isOnline: false } });
  await scanSample(app, 'mexicanReceipt');
  await captureScreen('result-card-fee-offline');
});

test('without rates', async ({ app, t, captureScreen }) => {
  await app.launchApp({ controls: { serverConnection: { mode: 'delay' } } });
  await app.openTab('Scan');
  await app.pressButton(t('scan.chooseImage'));
  await captureScreen('result-rates-loading');

  await app.setControls({ networkMonitor: { isOnline: false } });
  await captureScreen('result-no-rates');
});
