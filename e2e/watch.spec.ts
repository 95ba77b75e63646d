import { expect, test } from './support/fixtures';

test("pairing in the developer panel sends the server's rates", async ({ app, page }) => {
  await app.launchApp({ isPanelHidden: false });
  await app.waitForRates();
  await page.getByRole('button', { name: 'Developer panel' }).click();

  await app.pressButton('Paired');

  await expect(app.getControl('group', 'Last payload')).toContainText(
    /"code": "MXN",[^}]+"unitsPerUsd": "\d/,
  );
  await app.pressButton('Back to the app');
  await app.openTab('Settings');
  await expect(page.getByRole('button', { name: 'Apple Watch' })).toContainText('Synced');
});
