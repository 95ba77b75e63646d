import { createPortfolioSql } from '../test/portfolioSql';
import { expect, test } from './support/fixtures';

test("a past purchase takes the server's close, and its chart survives an offline restart", async ({
  app,
  page,
}) => {
  const chart = page.getByRole('img', { name: /^Portfolio value: from/ });
  await app.launchApp();
  await app.waitForRates();
  await app.openTab('Portfolios');
  await app.pressButton('New portfolio');
  await app.getControl('textbox', 'Name').fill('Savings');
  await app.pressButton('Create');

  await app.pressButton('Add purchase');
  await app.getControl('textbox', 'Quantity').fill('2');
  await page.getByRole('button', { name: /^Date: / }).click();
  await page.getByLabel('Year', { exact: true }).fill(String(new Date().getFullYear() - 1));
  await app.pressButton('Done');
  const [, closePrice] = (await page.getByText(/^Close on/).textContent()).split(': ');
  await app.pressButton('Save');
  await expect(chart).toBeVisible();

  await app.restartApp({ controls: { networkMonitor: { isOnline: false } } });
  await app.openTab('Portfolios');
  await page.getByRole('button', { name: /^Savings/ }).click();

  await expect(page.getByText(`2 BTC at ${closePrice}`)).toBeVisible();
  await expect(chart).toBeVisible();
});

test('a moved portfolio is drawn above the one that it passed', async ({ app }) => {
  const getCardTop = async (name) =>
    (await app.getControl('button', `Options for ${name}`).boundingBox()).y;
  await app.launchApp({ setupSql: createPortfolioSql([{ name: 'Savings' }, { name: 'Trip' }]) });
  await app.openTab('Portfolios');

  await app.pressButton('Options for Trip');
  await app.pressButton('Move up');

  await expect
    .poll(async () => (await getCardTop('Trip')) - (await getCardTop('Savings')))
    .toBeLessThan(0);
});
