import fc from 'fast-check';
import Papa from 'papaparse';
import { splitCsvRows } from './splitCsvRows';

const DIALECT = { delimiter: ',', newline: '\n' };

describe('splitCsvRows', () => {
  it('returns the rows and the first error of papaparse for any text', () => {
    const unit = fc.constantFrom('a', ' ', ',', '"', '""', '"b,c"', '\n', '\n', '\r\n');
    const texts = fc.string({ unit, maxLength: 20, size: 'max' }).map((text) => `${text}\n`);

    fc.assert(
      fc.property(texts, (text) => {
        const { data, errors } = Papa.parse(text, DIALECT);

        expect(splitCsvRows(text, DIALECT, 100)).toEqual({
          rows: data,
          isTruncated: false,
          invalidRowIndex: errors[0]?.row,
        });
      }),
      { numRuns: 500 },
    );
  });

  it('keeps a line without quotes inside the quoted cell around it', () => {
    expect(splitCsvRows('a,"b\nc,d\ne"\nf,g', DIALECT, 100).rows).toEqual([
      ['a', 'b\nc,d\ne'],
      ['f', 'g'],
    ]);
  });

  it('truncates a text with more than maxRowCount rows', () => {
    expect(splitCsvRows('a\nb\nc', DIALECT, 2)).toEqual({
      rows: [['a'], ['b']],
      isTruncated: true,
    });
  });
});
