import { dragAcrossChart, openRowAction, pickPastYear } from './support/costToolActions';
import { expect, test } from './support/fixtures';

const LAST_YEAR = new Date().getFullYear() - 1;

test('a drag on the pair chart shows the rate of a day', async ({ app, page }) => {
  await app.launchApp();
  await openRowAction(app, 'MXN', 'Rate and chart');

  await dragAcrossChart(page, 'USD price in MXN');

  await expect(page.getByRole('img', { name: 'USD price in MXN' })).toContainText(/\d+\.\d\d MXN/);
});

test('a past close that was downloaded converts offline after a restart', async ({ app, page }) => {
  const pastRow = page.getByRole('radio', { name: /MXN, rate of/ });
  await app.launchApp();
  await app.waitForRates();
  await pickPastYear(app, LAST_YEAR);
  const onlineText = await pastRow.textContent();

  await app.restartApp({ controls: { networkMonitor: { isOnline: false } } });
  await pickPastYear(app, LAST_YEAR);

  await expect(pastRow).toHaveText(onlineText);
});
