import { fetchServerRates, overrideRates } from '../dev/serverRates';
import { expect, test } from './support/fixtures';

const CROSSED_RATE = 18.6;

let sampleRate;

async function fetchPesoRate() {
  return (await fetchServerRates(process.env.KURSO_API_URL)).MXN;
}

/** Overrides the feed, and waits until the API serves `expectedRate` for MXN. */
async function publishRates(overrides, expectedRate = overrides.MXN) {
  const apiUrl = process.env.KURSO_API_URL;
  const fakeServerUrl = process.env.KURSO_FAKE_SERVER_URL;
  await overrideRates({ apiUrl, fakeServerUrl }, overrides);
  await expect.poll(fetchPesoRate).toBe(expectedRate);
}

function readNotifications(page) {
  return page.evaluate(() => globalThis.kursoServices.push.controls.getState().notifications);
}

async function createOnceAlert(app, targetRate) {
  await app.pressButton('Add an alert');
  await app.page.getByLabel('Target rate', { exact: true }).fill(targetRate);
  const reply = app.page.waitForResponse(
    (response) => response.url().endsWith('/alerts') && response.request().method() === 'POST',
  );
  await app.pressButton('Save alert');
  await reply;
}

test.beforeEach(async ({ app }) => {
  sampleRate = await fetchPesoRate();
  await app.launchApp({ isPanelHidden: false });
  await app.waitForRates();
  await app.openTab('Alerts');
  await createOnceAlert(app, '18.5');
});

// The other specs share this server and expect the sample rates.
test.afterEach(() => publishRates({}, sampleRate));

test('acceptance check 10: a once alert notifies once and shows fired', async ({ app, page }) => {
  await publishRates({ MXN: CROSSED_RATE });

  await expect(page.getByText('USD/MXN: Rose to your target of 18.5.')).toBeVisible();
  await expect(page.getByText('Fired', { exact: true })).toBeVisible();

  // The second alert's notification proves that a later snapshot was evaluated and delivered.
  await createOnceAlert(app, '19');
  await publishRates({ MXN: 19.1 });
  await expect
    .poll(async () => (await readNotifications(page)).map(({ body }) => body))
    .toEqual([
      'Rose to your target of 18.5. Now 1 USD = 18.6 MXN.',
      'Rose to your target of 19. Now 1 USD = 19.1 MXN.',
    ]);
});

test('a rate moved in the developer panel fires an alert, which a cold start opens', async ({
  app,
  page,
}) => {
  await app.pressButton('Sample rates · Developer panel');
  await app.pressButton('USD/MXN +3%');
  await app.getControl('button', 'Tap USD/MXN').waitFor();
  const [tappedNotification] = await readNotifications(page);

  await app.restartApp({ controls: { push: { tappedNotification } } });

  await expect(app.getControl('heading', 'Edit alert')).toBeVisible();
  await expect(app.getControl('button', 'Save and turn on')).toBeVisible();
});
