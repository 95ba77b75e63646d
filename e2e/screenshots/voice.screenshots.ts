import { PREMIUM_CONTROLS } from '../../test/factories';
import { test } from '../support/fixtures';

async function openVoiceSheet(app, speechRecognizer) {
  const verification = app.page.waitForResponse('**/entitlement/verify');
  await app.launchApp({ controls: { ...PREMIUM_CONTROLS, speechRecognizer } });
  await verification;
  await app.waitForRates();
  await app.pressButton(app.t('voice.title'));
}

test('listening', async ({ app, page, t, captureScreen }) => {
  await openVoiceSheet(app, { ending: 'manual' });
  await page.getByText(/(cents|cincuenta|pesos|рублей)$/).waitFor();
  await captureScreen('listening');

  await app.pressButton(t('common.done'));
  await captureScreen('recognized');
});

test('problems', async ({ app, t, captureScreen }) => {
  async function captureProblem(status) {
    await app.getControl('heading', t(`voice.problems.${status}.title`)).waitFor();
    await captureScreen(status);
  }

  async function retryWithControls(speechRecognizer) {
    await app.setControls({ speechRecognizer });
    await app.pressButton(t('voice.tryAgain'));
  }

  await openVoiceSheet(app, { transcript: 'Kurso' });
  await captureProblem('noAmount');

  await retryWithControls({ ending: 'failure' });
  await captureProblem('failed');

  await retryWithControls({ model: 'unavailable' });
  await captureProblem('languageUnavailable');

  await retryWithControls({ model: 'downloadable', downloadOutcome: 'failed' });
  await captureProblem('modelMissing');
  await app.pressButton(t('voice.download'));
  await captureProblem('downloadFailed');

  await retryWithControls({ downloadOutcome: 'pending' });
  await app.pressButton(t('voice.download'));
  await captureProblem('modelPending');

  await retryWithControls({ isPermitted: false });
  await captureProblem('denied');
});
