import { createLargeFile, FILE_WITH_ERRORS } from '../dev/fakes/sampleImportFiles';
import { expect, test } from './support/fixtures';

async function chooseFile(app, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  await (await fileChooser).setFiles(file);
}

function createUpload({ name, text }) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.openTab('Portfolios');
  await app.pressButton('Import from a file');
});

test('a picked file is imported, downloaded unchanged, and undone after a restart', async ({
  app,
  page,
}) => {
  await chooseFile(app, createUpload(FILE_WITH_ERRORS));
  await app.pressButton('Import 5 purchases');

  const download = page.waitForEvent('download');
  await app.getControl('radio', 'CSV').click();
  await app.pressButton('Export CSV');
  await chooseFile(app, await (await download).path());
  await expect(app.getControl('button', 'Already saved: 5')).toBeVisible();

  await app.restartApp();
  await app.openTab('Portfolios');
  await app.pressButton('Import and export');
  await app.pressButton('Undo import');
  await app.pressButton('Undo');
  await app.pressButton('Back');
  await expect(page.getByText('Create your first portfolio')).toBeVisible();
});

test('cancelling a 50,000-row import stores nothing', async ({ app, page }) => {
  await chooseFile(app, createUpload(createLargeFile(50_000)));
  await app.pressButton('Import 50000 purchases');

  await app.pressButton('Cancel');

  await expect(page.getByText('Import cancelled. Nothing was changed.')).toBeVisible();
  await app.restartApp();
  await app.openTab('Portfolios');
  await expect(page.getByText('Create your first portfolio')).toBeVisible();
});

test('a list of 5,000 rejected rows renders more of them as it scrolls', async ({ app, page }) => {
  await chooseFile(app, createUpload(createLargeFile(5_000, 'BTX')));
  await app.pressButton('Rejected: 5000');
  await page.getByText('Row 8 · Asset').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    expect(await page.getByText('Row 200 · Asset').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 60_000 });

  await expect(page.getByText('Row 50 · Asset')).toHaveCount(0);
});
