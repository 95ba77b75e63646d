import { dragAcrossChart, openRowAction, pickPastYear } from './support/costToolActions';
import { expect, test } from './support/fixtures';

const LAST_YEAR = new Date().getFullYear() - 1;

/** Reads the module table that Metro exposes in development bundles. */
function isVictoryEvaluated(page) {
  return page.evaluate(() =>
    [...globalThis.__r.getModules().values()].some(
      ({ isInitialized, verboseName }) => isInitialized && verboseName?.includes('victory'),
    ),
  );
}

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

for (const layout of ['modern', 'classic']) {
  test(`the ${layout} tablet layout evaluates Victory only for the pair sheet`, async ({
    app,
    page,
  }) => {
    const weeklyTrend = page.getByRole('button', { name: /% this week/ });
    await page.setViewportSize({ width: 1024, height: 768 });
    await app.launchApp({ settings: { layout } });
    await weeklyTrend.waitFor();
    expect(await isVictoryEvaluated(page)).toBe(false);

    await weeklyTrend.click();

    await expect.poll(() => isVictoryEvaluated(page)).toBe(true);
  });
}
