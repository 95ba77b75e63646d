import {
  findColumnIndexes,
  getColumnName,
  REQUIRED_FIELDS,
} from '../../domain/importExport/columns';
import { Decimal } from '../../domain/money/decimal';
import { createI18n } from '../../locales/createI18n';
import { createDateFormatter } from '../../locales/dateFormatter';
import { describeFileError, describeRejectedRow } from './errorText';

const { t } = createI18n('en');
const formatter = { ...createDateFormatter('en', true), formatQuantity: String };

function describeRow(fields, format = 'csv') {
  return describeRejectedRow({ rowNumber: 7, value: 'x', ...fields }, format, t, formatter);
}

describe('describeFileError', () => {
  it.each([
    [{ cause: 'tooManyRows' }, '50000 rows'],
    [{ cause: 'notUtf8' }, '“CSV UTF-8”'],
    [{ cause: 'missingColumns', columnNames: ['asset', 'date'] }, 'Asset, Date'],
    [{ cause: 'duplicateColumn', columnName: 'Price' }, '“Price”'],
    [{ cause: 'invalidQuote', rowNumber: 12 }, 'row 12'],
    [{ cause: 'invalidPortfolio', portfolioNumber: 3 }, 'Item 3'],
  ])('describes %j with %s', (error, expected) => {
    expect(describeFileError(error, t).message).toContain(expected);
  });

  it.each(['en', 'es', 'ru'])('names missing columns with accepted headers in %s', (language) => {
    const error = { cause: 'missingColumns', columnNames: REQUIRED_FIELDS.map(getColumnName) };

    const [, headerRow] = describeFileError(error, createI18n(language).t).message.split(':');

    expect(Object.keys(findColumnIndexes(headerRow.split(',')))).toEqual(REQUIRED_FIELDS);
  });
});

describe('describeRejectedRow', () => {
  const oversell = { assetCode: 'BTC', date: '2027-01-04', availableQuantity: new Decimal('0.5') };

  it.each([
    [{ cause: 'invalid', field: 'date' }, 'not a date'],
    [{ cause: 'ambiguous', field: 'date' }, 'YYYY-MM-DD'],
    [{ cause: 'ambiguous', field: 'fee' }, 'two ways'],
    [{ cause: 'tooLong', field: 'note' }, '500 characters'],
    [{ cause: 'tooLong', field: 'portfolioName' }, '40 characters'],
    [{ cause: 'tooManyDecimals', field: 'quantity' }, '40 decimals'],
    [{ cause: 'tooEarly', field: 'date' }, 'before 1 Jan 1970'],
    [{ cause: 'oversell', ...oversell }, '0.5 BTC was available to sell on 4 Jan 2027'],
  ])('describes %j with %s', (fields, expected) => {
    expect(describeRow(fields).message).toContain(expected);
  });

  it('numbers purchases instead of rows in a JSON file', () => {
    expect(describeRow({ cause: 'missing', field: 'date' }, 'json').title).toBe(
      'Purchase 7 · Date',
    );
  });

  it('truncates a long value without splitting an emoji', () => {
    const value = `a${'🎉'.repeat(1000)}`;

    expect(describeRow({ cause: 'extraCell', value }).message).toContain(`“a${'🎉'.repeat(19)}…”`);
  });

  it('quotes a value with translation syntax literally', () => {
    const value = '{{value}} $t(common.back) $&';

    expect(describeRow({ cause: 'extraCell', value }).message).toContain(`“${value}”`);
  });
});
