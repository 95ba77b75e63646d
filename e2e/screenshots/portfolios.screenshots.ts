import { addCalendarDays, getUtcDate } from '../../src/domain/time/calendarDate';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../../test/factories';
import { createPortfolioSql, FAIL_PURCHASE_INSERTS_SQL } from '../../test/portfolioSql';
import { expect, test } from '../support/fixtures';

function createPurchase(daysAgo, assetCode, quantity, unitPrice, fields) {
  const date = addCalendarDays(getUtcDate(new Date()), -daysAgo);
  return { assetCode, quantity, unitPrice, date, ...fields };
}

const LONG_TERM = {
  name: 'Long term',
  purchases: [
    createPurchase(300, 'BTC', 0.25, 60000, { note: 'Bonus from work' }),
    createPurchase(200, 'USD', 10000, 1),
    createPurchase(150, 'BTC', 0.3, 1250000, { priceCurrency: 'MXN', fee: 350 }),
    createPurchase(70, 'BTC', -0.1, 78000),
    createPurchase(40, 'MXN', 90000, 0.05387),
    createPurchase(12, 'BTC', 0.05, 80000),
  ],
};
const TRIP = {
  name: 'Trip to Europe',
  displayCurrency: 'EUR',
  purchases: [createPurchase(60, 'EUR', 1500, 1.12), createPurchase(45, 'MXN', 8000, 0.055)],
};
const LONG_CONTENT = {
  name: 'Everything that the whole family owns 26',
  purchases: [
    createPurchase(90, 'BTC', '123456.12345678', 61234.56),
    ...['EUR', 'GBP', 'CHF', 'BAM', 'JPY', 'IDR', 'RUB'].map((code) =>
      createPurchase(50, code, 987654321.12, 0.5),
    ),
    createPurchase(80, 'ETH', 2, 2000),
    createPurchase(20, 'ETH', -2, 2600),
  ],
};

async function openPortfolios(app, portfolios, { setupSql = '', ...options } = {}) {
  await app.launchApp({ setupSql: createPortfolioSql(portfolios) + setupSql, ...options });
  await app.waitForRates();
  await app.openTab('Portfolios');
}

async function pressRow(page, namePattern) {
  await page.getByRole('button', { name: namePattern }).last().click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Each variant changes the height of a list, so the scrolling repeats during the capture. */
async function captureListEnd(page, captureScreen, name) {
  const intervalId = await page.evaluate(() =>
    setInterval(() => {
      for (const element of document.querySelectorAll('div')) {
        if (getComputedStyle(element).overflowY === 'auto')
          element.scrollTop = element.scrollHeight;
      }
    }, 100),
  );
  await captureScreen(name);
  await page.evaluate((id) => clearInterval(id), intervalId);
}

test('first portfolio', async ({ app, page, t, captureScreen }) => {
  await openPortfolios(app, []);
  await app.getControl('button', t('portfolios.newPortfolio')).waitFor();
  await captureScreen('list-empty');
  await app.pressButton(t('portfolios.newPortfolio'));
  await app.pressButton(t('portfolios.name.create'));
  await captureScreen('sheet-name');
  await app.getControl('textbox', t('portfolios.name.label')).fill('Savings');
  await app.pressButton(t('portfolios.name.create'));
  await page.getByText(t('portfolios.detail.empty.title')).waitFor();
  await captureScreen('detail-empty');
  await app.pressButton(t('portfolios.addPurchase'));
  await app.getControl('textbox', t('portfolios.editor.fee')).fill('-5');
  await app.pressButton(t('common.save'));
  await captureScreen('editor-invalid');
  await app.getControl('textbox', t('portfolios.editor.fee')).clear();
  await app.getControl('textbox', t('portfolios.editor.quantity')).fill('0.25');
  await captureScreen('editor-new');
  await app.pressButton(t('common.save'));
  await page.getByText(t('charts.empty.ready.title')).waitFor();
  await captureScreen('detail-not-enough-data');
});

test('portfolios with history, then a lapse', async ({ app, page, t, captureScreen }) => {
  await openPortfolios(app, [LONG_TERM, TRIP, { name: 'Rainy day' }], {
    controls: PREMIUM_CONTROLS,
  });
  await page.getByRole('button', { name: /^Trip.*%/ }).waitFor();
  await pressRow(page, /^Long term/);
  await page.getByText(t('portfolios.detail.netInvested')).waitFor();
  await captureScreen('detail');
  await captureListEnd(page, captureScreen, 'detail-holdings');
  await pressRow(page, /BTC/);
  await captureScreen('asset');
  await captureListEnd(page, captureScreen, 'asset-purchases');
  await pressRow(page, /^0.1\sBTC/);
  await app.getControl('textbox', t('portfolios.editor.quantity')).fill('3');
  await app.pressButton(t('common.save'));
  await captureScreen('editor-oversell');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.discard.confirm'));
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));

  // After the detail, so that the tablet's pane finds its closes in the cache.
  await captureScreen('list');
  await app.pressButton(t('portfolios.optionsFor', TRIP));
  await captureScreen('sheet-menu');
  await app.pressButton(t('portfolios.menu.delete'));
  await captureScreen('sheet-delete');
  await app.pressButton(t('common.cancel'));

  await pressRow(page, /^Trip/);
  await pressRow(page, /500\sEUR/);
  await app.setControls(LAPSE_CONTROLS);
  await page.getByText(t('portfolios.asset.locked.message')).waitFor();
  await captureScreen('asset-locked');
  await app.pressButton(t('common.back'));
  await captureScreen('detail-locked');
  await captureListEnd(page, captureScreen, 'detail-locked-holdings');
});

test('only Premium assets on the Free tier', async ({ app, page, captureScreen }) => {
  await openPortfolios(app, [{ name: 'Imported', purchases: [createPurchase(9, 'ETH', 2, 2000)] }]);
  await pressRow(page, /^Imported/);
  await captureScreen('detail-all-locked');
});

test('long content', async ({ app, page, captureScreen }) => {
  await openPortfolios(app, [LONG_CONTENT], { controls: PREMIUM_CONTROLS });
  await page.getByRole('button', { name: /^Everything.*%/ }).waitFor();
  await captureScreen('long-list');
  await pressRow(page, /^Everything/);
  await captureScreen('long-detail');
  await captureListEnd(page, captureScreen, 'long-holdings');
});

test('offline, loading and failures', async ({ app, page, t, captureScreen }) => {
  await openPortfolios(app, [{ ...LONG_TERM, displayCurrency: 'RUB' }], {
    setupSql: FAIL_PURCHASE_INSERTS_SQL,
  });
  await page.getByRole('button', { name: /^Long term.*%/ }).waitFor();
  await app.setControls({ networkMonitor: { isOnline: false } });
  await captureScreen('list-offline');
  await pressRow(page, /^Long term/);
  await captureScreen('detail-offline');
  await app.setControls({ serverConnection: { mode: 'fail' }, networkMonitor: { isOnline: true } });
  await page.getByText(t('portfolios.notices.missingCost.failed')).waitFor();
  await captureScreen('detail-failed');
  await app.setControls({ serverConnection: { mode: 'delay' } });
  await app.getControl('button', t('common.retry')).last().click();
  await captureScreen('detail-loading');

  await app.pressButton(t('portfolios.addPurchase'));
  await app.getControl('textbox', t('portfolios.editor.quantity')).fill('-0.1');
  await app.pressButton(t('common.save'));
  await captureScreen('editor-failed');
});

test('unreadable portfolios', async ({ app, page, t, captureScreen }) => {
  await openPortfolios(app, [LONG_TERM], { setupSql: 'DROP TABLE purchases;' });
  await page.getByText(t('portfolios.loadFailed.title')).waitFor();
  await captureScreen('list-failed');
});
