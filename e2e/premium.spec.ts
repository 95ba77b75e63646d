import { LAPSE_CONTROLS } from '../test/factories';
import { expect, test } from './support/fixtures';

test('acceptance check 9: EUR is selected after a purchase that the server verifies', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.pressButton('Change RUB');

  await page.getByRole('radio', { name: /^EUR\b/ }).click();
  await app.pressButton('Subscribe for $19.99 a year');
  await app.pressButton('Continue');

  await expect(app.getControl('radio', '0.88 EUR')).toBeVisible();
});

test('a family-shared subscription ends when the server reports it expired', async ({
  app,
  page,
}) => {
  await app.launchApp({ controls: { billing: { subscription: 'familyShared' } } });
  await app.openTab('Settings');
  await page.getByText('Shared by your family').waitFor();

  await app.setControls(LAPSE_CONTROLS);

  await expect(page.getByText('Premium has ended')).toBeVisible();
});
