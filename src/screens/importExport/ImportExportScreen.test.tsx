import { screen } from '@testing-library/react-native';
import {
  createCsvFile,
  createLargeFile,
  FILE_WITH_ERRORS,
  RUSSIAN_FILE,
} from '../../../dev/fakes/sampleImportFiles';
import { getSharedFiles, openImportExport, pickFile } from '../../../test/importExportSteps';
import { createPortfolioSql, FAIL_PURCHASE_INSERTS_SQL } from '../../../test/portfolioSql';
import { pressButton, pressControl, setControls } from '../../../test/renderApp';
import { MAX_IMPORT_BYTE_COUNT } from '../../domain/importExport/importTypes';

const setupSql = createPortfolioSql([
  { name: 'Savings', purchases: [{ quantity: '1' }, { quantity: '2' }, { assetCode: 'EUR' }] },
  { name: 'Empty' },
]);
const SAVED_ROW = 'Savings,BTC,1,60000,USD,2026-12-01,';

describe('the preview', () => {
  it('counts the rows and gives the number and cause of each rejected one', async () => {
    await pickFile(await openImportExport(), FILE_WITH_ERRORS);

    expect(screen.getByText('7 rows in 2 portfolios')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Rejected: 2' })).toBeOnTheScreen();
    expect(screen.getByText('Row 6 · Quantity')).toBeOnTheScreen();
    expect(screen.getByText('“ten” is not a number.')).toBeOnTheScreen();
  });

  it('names the ignored columns', async () => {
    await pickFile(await openImportExport(), RUSSIAN_FILE);

    expect(screen.getByText('Columns left out: Где')).toBeOnTheScreen();
  });

  it('shows only the count of locked rows until Premium is bought', async () => {
    await pickFile(await openImportExport(), RUSSIAN_FILE);
    expect(screen.getByText(/^1 purchase of a Premium asset/)).toBeOnTheScreen();
    expect(screen.queryByText('800 EUR')).toBeNull();

    await pressButton('Unlock');
    await pressButton(/^Subscribe/);
    await pressButton('Continue');

    expect(screen.getByText('800 EUR')).toBeOnTheScreen();
  });

  it('renders only the first of 5,000 rejected rows', async () => {
    await pickFile(await openImportExport(), createLargeFile(5_000, 'BTX'));

    await pressButton('Show 4997 more');

    expect(screen.getByText('Row 10 · Asset')).toBeOnTheScreen();
    expect(screen.queryByText('Row 100 · Asset')).toBeNull();
  });

  it('offers no append if every row is already saved', async () => {
    await pickFile(await openImportExport({ setupSql }), createCsvFile([SAVED_ROW]));

    expect(screen.getByRole('button', { name: 'Already saved: 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
  });

  it('goes back to the overview', async () => {
    await pickFile(await openImportExport(), FILE_WITH_ERRORS);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it('can be undone', async () => {
    await pickFile(await openImportExport(), FILE_WITH_ERRORS);
    await pressButton('Import 5 purchases');
    expect(screen.getByText('Imported 5 purchases')).toBeOnTheScreen();

    await pressButton('Undo import');
    await pressButton('Undo');
    await pressButton('Back');

    expect(screen.getByText('Create your first portfolio')).toBeOnTheScreen();
  });

  it('counts the purchases that a replace will not restore', async () => {
    await pickFile(await openImportExport({ setupSql }), createCsvFile([SAVED_ROW]));

    await pressControl('radio', 'Replace');
    await pressButton('Import 1 purchase');

    expect(screen.getByText(/“Savings”\. 1 saved purchase .* will be deleted/)).toBeOnTheScreen();
  });

  it('keeps its preview and reports a failed write', async () => {
    const services = await openImportExport({ setupSql: setupSql + FAIL_PURCHASE_INSERTS_SQL });
    await pickFile(services, FILE_WITH_ERRORS);

    await pressButton('Import 5 purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
    expect(screen.getByRole('button', { name: 'Import 5 purchases' })).toBeEnabled();
  });

  it('refuses an oversized file', async () => {
    const text = 'a'.repeat(MAX_IMPORT_BYTE_COUNT + 1);

    await pickFile(await openImportExport(), { name: 'large.csv', text });

    expect(screen.getByText(/^The limit is 20 MB/)).toBeOnTheScreen();
  });

  it('reports a file that cannot be read', async () => {
    await openImportExport({ controls: { fileTransfer: { isFailing: true } } });

    await pressButton('Choose a file');

    expect(screen.getByText("Couldn't open the file")).toBeOnTheScreen();
  });
});

describe('an export', () => {
  it('shares the chosen portfolio', async () => {
    const services = await openImportExport({ setupSql });
    await pressButton('What to export: All portfolios');
    await pressControl('radio', /^Savings/);

    await pressButton('Export JSON');

    expect(getSharedFiles(services)).toMatchObject([{ name: 'kurso-Savings-2027-01-08.json' }]);
  });

  it('offers no CSV of an empty portfolio', async () => {
    await openImportExport({ setupSql: createPortfolioSql([{}]) });

    await pressControl('radio', 'CSV');

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  it('reports a failure to share', async () => {
    const services = await openImportExport({ setupSql });
    await setControls(services, { fileTransfer: { isFailing: true } });

    await pressButton('Export JSON');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't share the file/);
  });
});
