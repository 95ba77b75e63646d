import { screen } from '@testing-library/react-native';
import { getSharedFiles, openImportExport, pickFile } from '../importExportSteps';
import { createPortfolioSql } from '../portfolioSql';
import { pressButton, pressControl } from '../renderApp';

const PURCHASES = [
  { quantity: '1.125', unitPrice: '60000', fee: '1.5', note: '=Премия, "first"' },
  { quantity: '-0.125', unitPrice: '64000', date: '2026-12-20' },
  { assetCode: 'MXN', quantity: '1710', unitPrice: '0.05' },
];
// 1 BTC at 0.0000154 per USD, and 1,710 MXN at 17.1 per USD.
const EXPECTED_TOTAL = '$65035.06';

describe('acceptance check 8: Export and import round trip', () => {
  it('has the same 3 purchases and total after exporting CSV and importing with replace', async () => {
    const services = await openImportExport({
      setupSql: createPortfolioSql([{ purchases: PURCHASES }]),
    });
    const selectPurchases = () =>
      services.database.sqlite.prepare('SELECT * FROM purchases ORDER BY entryOrder').all();
    const expectedRows = selectPurchases().map(({ entryOrder, ...row }) => ({
      ...row,
      id: expect.not.stringMatching(row.id),
    }));
    await pressControl('radio', 'CSV');
    await pressButton('Export CSV');

    await pickFile(services, getSharedFiles(services)[0]);
    await pressControl('radio', 'Replace');
    await pressButton('Import 3 purchases');
    await pressButton('Replace');
    await pressButton('Back');

    expect(selectPurchases()).toMatchObject(expectedRows);
    expect(screen.getByRole('button', { name: /^Savings/ })).toHaveTextContent(EXPECTED_TOTAL, {
      exact: false,
    });
  });
});
