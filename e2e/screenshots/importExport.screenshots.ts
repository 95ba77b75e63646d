import {
  createCsvFile,
  createLargeFile,
  FILE_WITH_ERRORS,
  RUSSIAN_FILE,
} from '../../dev/fakes/sampleImportFiles';
import { createPortfolioSql, FAIL_PURCHASE_INSERTS_SQL } from '../../test/portfolioSql';
import { test } from '../support/fixtures';

const setupSql = createPortfolioSql([
  {
    name: 'Long term',
    purchases: [
      { quantity: '0.25', unitPrice: '40000', date: '2026-06-02' },
      { date: '2026-02-01' },
    ],
  },
  { name: 'Rainy day' },
]);
const MANY_PURCHASES_SQL = `
  WITH RECURSIVE numbers (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers LIMIT 50000)
  INSERT INTO purchases (id, portfolioId, assetCode, quantity, unitPrice, priceCurrency, date)
  SELECT number, 'portfolio-2', 'USD', '1', '1', 'USD', '2026-06-02' FROM numbers;`;

async function openImportExport(app, options) {
  await app.launchApp(options);
  await app.openTab('Portfolios');
  await app.pressButton(app.t(options ? 'portfolios.importExport' : 'portfolios.importFile'));
}

async function pickFile(app, pickedFile, buttonKey = 'chooseFile') {
  await app.setControls({ fileTransfer: { pickedFile } });
  await app.pressButton(app.t(`importExport.import.${buttonKey}`));
}

/** Drops the messages to the SQLite worker after `messageCount`, so that a busy state stays. */
function suspendDatabase(page, messageCount) {
  return page.evaluate((remainingCount) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...parameters) {
      remainingCount -= 1;
      if (remainingCount >= 0) postMessage.apply(this, parameters);
    };
  }, messageCount);
}

test('import, replace and undo', async ({ app, page, t, captureScreen }) => {
  await openImportExport(app, { setupSql });
  await captureScreen('01-overview');
  await pickFile(app, FILE_WITH_ERRORS);
  await app.getControl('radio', t('importExport.mode.replace')).waitFor();
  await captureScreen('02-preview');
  await app.getControl('radio', t('importExport.mode.replace')).click();
  await app.pressButton(t('importExport.write.start.purchases', { count: 5 }));
  await captureScreen('03-replace-confirmation');
  await app.pressButton(t('importExport.mode.replace'));
  await app.getControl('button', t('importExport.undo.action')).waitFor();
  await captureScreen('04-imported');
  await app.pressButton(t('importExport.undo.action'));
  await captureScreen('05-undo-confirmation');
  await app.pressButton(t('common.close'));
  await pickFile(app, FILE_WITH_ERRORS);
  await page.getByText(t('importExport.write.nothingNew')).waitFor();
  await captureScreen('17-nothing-new');
});

test('notices and failures', async ({ app, page, t, captureScreen }) => {
  await openImportExport(app, { setupSql: setupSql + FAIL_PURCHASE_INSERTS_SQL });
  await pickFile(app, RUSSIAN_FILE);
  await app.pressButton(t('importExport.write.start.purchases', { count: 3 }));
  await page.getByText(t('importExport.write.failed')).waitFor();
  await captureScreen('06-locked-and-write-failed');
  await app.pressButton(t('common.back'));
  await app.setControls({ fileTransfer: { isFailing: true } });
  await app.pressButton(t('importExport.export.action', { format: 'JSON' }));
  await page.getByText(t('importExport.export.failed')).scrollIntoViewIfNeeded();
  await captureScreen('07-export-failed');
  await page.getByRole('button', { name: t('importExport.export.scope') }).click();
  await captureScreen('08-export-scope');
  await app.pressButton(t('common.close'));
  await pickFile(app, null);
  await captureScreen('09-read-failed');
});

test('invalid and large files', async ({ app, page, t, captureScreen }) => {
  await openImportExport(app);
  await captureScreen('10-no-portfolios');
  await pickFile(app, createCsvFile(['BTC,1'], 'holdings.csv', 'asset,quantity'));
  await captureScreen('11-missing-columns');
  await pickFile(app, createLargeFile(5_000, 'BTX'), 'chooseAnotherFile');
  const showMoreButton = app.getControl(
    'button',
    t('importExport.preview.showMore', { count: 4_997 }),
  );
  await showMoreButton.waitFor();
  await captureScreen('12-all-rejected');
  await showMoreButton.click();
  await captureScreen('13-rejected-rows');
  await app.pressButton(t('common.close'));
  await pickFile(app, createLargeFile(50_000), 'chooseAnotherFile');
  const importButton = app.getControl(
    'button',
    t('importExport.write.start.purchases', { count: 50_000 }),
  );
  await importButton.waitFor();
  await suspendDatabase(page, 150);
  await importButton.click();
  await captureScreen('14-progress');
});

test('parsing', async ({ app, page, t, captureScreen }) => {
  await openImportExport(app);
  await page.getByText(t('importExport.export.noPortfolios')).waitFor();
  await suspendDatabase(page, 0);
  await pickFile(app, FILE_WITH_ERRORS);
  await captureScreen('15-parsing');
});

test('export in parts', async ({ app, page, t, captureScreen }) => {
  await openImportExport(app, { setupSql: setupSql + MANY_PURCHASES_SQL });
  await app.pressButton(t('importExport.export.action', { format: 'JSON' }));
  await app.pressButton(t('importExport.parts.name', { number: 1, total: 2 }));
  await page.getByText(t('importExport.parts.opened')).waitFor();
  await captureScreen('16-export-parts');
});
