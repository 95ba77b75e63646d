import { expect, test } from './support/fixtures';

test('a tap beside a price on a receipt selects it for the converter', async ({ app, page }) => {
  await app.launchApp({ controls: { camera: { sample: 'mexicanReceipt' } } });
  await app.openTab('Scan');
  await app.pressButton('Turn on the camera');
  await app.pressButton('Capture');
  await expect(app.getControl('textbox', 'Amount')).toHaveValue('301.60');
  await app.pressButton('Change USD');
  await page.getByRole('radio', { name: /Mexican peso/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const { x, y, height } = await page.getByText('$85.00').boundingBox();
  await page.mouse.click(x - 15, y + height / 2);
  await app.pressButton('Use in converter');

  await expect(app.getControl('radio', '85.00 MXN')).toBeChecked();
});

test.describe('in Mexico City', () => {
  test.use({ timezoneId: 'America/Mexico_City' });

  test('the allowance resets at local midnight, not at UTC midnight', async ({ app, page }) => {
    await page.clock.setSystemTime('2027-01-08T23:30:00-06:00');
    const usage = { localDate: '2027-01-08', successCount: 5 };
    await app.launchApp({ documents: { scan: { usage } } });
    await app.waitForRates();
    await app.openTab('Scan');
    await expect(page.getByText('0 of 5 scans left today')).toBeVisible();

    await app.setControls({ clock: { offsetHours: 1 } });
    await app.enterForeground();

    await expect(page.getByText('5 of 5 scans left today')).toBeVisible();
  });
});
