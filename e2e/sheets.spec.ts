import { openRowAction } from './support/costToolActions';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a sheet stays in view when the keyboard leaves less than its height', async ({
  app,
  page,
}) => {
  const heading = page.getByRole('heading', { name: app.t('costTools.offer.title') });
  await app.launchApp();
  await app.waitForRates();
  await openRowAction(app, 'MXN', app.t('costTools.offer.open'));
  await heading.hover();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(heading).toBeInViewport();
});
