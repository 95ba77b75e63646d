import fc from 'fast-check';
import { MAX_IMPORT_BYTE_COUNT } from './importTypes';
import { parseImportFile } from './parseImportFile';

const CSV =
  'portfolio,asset,quantity,unit_price,price_currency,date\nMéxico,BTC,1,2,USD,2025-01-06';

function parseBytes(bytes) {
  return parseImportFile(bytes, { assetCodes: new Set(['BTC', 'USD']), currentDate: '2027-01-08' });
}

describe('parseImportFile', () => {
  it.each([
    ['a file over 20 MB', 'tooLarge', new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)],
    ['a PDF', 'pdf', Buffer.from('%PDF-1.7\n')],
    ['an .xlsx file', 'workbook', Buffer.from('504b030414000600', 'hex')],
    ['an .xls file', 'workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['Windows-1252', 'notUtf8', Buffer.from(CSV, 'latin1')],
    ['UTF-16', 'notUtf8', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
    ['a blank file', 'empty', Buffer.from('\ufeff\r\n')],
    ['an empty array', 'empty', Buffer.from('\ufeff[]')],
    ['prose', 'missingColumns', Buffer.from('Buy milk')],
    ['truncated JSON', 'invalidJson', Buffer.from('[{"name": "Main", "purch')],
    ['JSON after a comment', 'invalidJson', Buffer.from('// Backup\n[{"purchases": []}]')],
  ])('refuses %s with the cause %s', (_, cause, bytes) => {
    expect(parseBytes(bytes).fileError).toMatchObject({ cause });
  });

  it('reads a CSV file whose title starts with a bracket', () => {
    const { validRows } = parseBytes(Buffer.from(`[Draft] Purchases\n${CSV}`));

    expect(validRows).toMatchObject([{ portfolioName: 'México' }]);
  });

  it('returns a row or a cause after any one byte changes', () => {
    fc.assert(
      fc.property(fc.nat(CSV.length), fc.nat(255), (index, byte) => {
        const bytes = Buffer.from(CSV);
        bytes[index] = byte;

        const { fileError, validRows, rejectedRows } = parseBytes(bytes);

        expect(fileError ?? validRows[0] ?? rejectedRows[0]).toBeDefined();
      }),
      { numRuns: 1000 },
    );
  });
});
