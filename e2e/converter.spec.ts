import { openRowAction } from './support/costToolActions';
import { expect, test } from './support/fixtures';

test('a fresh install converts at the rates that the real refresh job stored', async ({
  app,
  page,
}) => {
  await app.launchApp({ settings: { isOnboardingComplete: false } });
  await app.pressButton('Continue');
  await app.pressButton("Don't allow");
  await app.pressButton('I understand');

  await app.pressKeys('100+50');

  await expect(app.getControl('radio', '2700.81 MXN')).toBeVisible();
  await expect(page.getByText('Rates from just now')).toBeVisible();
});

test('the result survives a restart while the server fails', async ({ app, page }) => {
  await app.launchApp();
  await app.pressKeys('100+50');
  await app.waitForRates();
  // The chart's query runs after the keystrokes' writes, on the same database connection.
  await openRowAction(app, 'MXN', 'Rate and chart');
  await page.getByRole('img', { name: /USD.*MXN/ }).waitFor();

  await app.restartApp({
    controls: { serverConnection: { mode: 'fail' }, clock: { offsetHours: 25 } },
  });

  await expect(app.getControl('radio', '2700.81 MXN')).toBeVisible();
  await expect(page.getByText("Couldn't update. Rates from 1 day ago")).toBeVisible();
});

test('the developer panel takes the app offline', async ({ app, page }) => {
  await app.launchApp({ isPanelHidden: false });
  await app.waitForRates();

  await app.pressButton('Sample rates · Developer panel');
  await app.pressButton('Offline');
  await app.pressButton('Back to the app');

  await expect(page.getByText("You're offline.")).toBeVisible();
});

test('the server accepts consented analytics events', async ({ app, page }) => {
  const response = page.waitForResponse('**/analytics/events');

  await app.launchApp({ settings: { analyticsConsent: 'granted' } });

  expect((await response).status()).toBe(204);
});

test('the server deletes the installation on request', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Settings');

  await app.pressButton('Delete my data from the server');
  await app.pressButton('Delete');

  await expect(page.getByText('Your data was deleted from the server')).toBeVisible();
});
