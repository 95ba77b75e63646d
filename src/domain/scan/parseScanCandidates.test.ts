import fc from 'fast-check';
import { Decimal } from '../money/decimal';
import { applySeparators } from '../money/numberFormat';
import { parseScanCandidates } from './parseScanCandidates';

/** Stacks `[text, height]` pairs from top to bottom. */
function createTag(...entries) {
  return entries.map(([text, height = 60], index) => ({
    text,
    x: 0,
    y: index * 150,
    width: 300,
    height,
  }));
}

function parseText(text, options) {
  return parseScanCandidates(createTag([text]), options);
}

function getAmounts(lines) {
  return parseScanCandidates(lines).map(({ amount }) => amount.toFixed());
}

describe('a single price', () => {
  it.each([
    ['$12.99', '12.99', 'USD'],
    ['1 450,50 ₽', '1450.5', 'RUB'],
    ['₿0.00125', '0.00125', 'BTC'],
    ['$249 MXN', '249', 'MXN'],
    ['$249.00 M.N.', '249', 'MXN'],
    ['85 pesos', '85', 'MXN'],
    ['640 рублей', '640', 'RUB'],
    ['640 py6.', '640', 'RUB'],
    ['640 P', '640', 'RUB'],
    ['CA $17', '17', 'CAD'],
    ['kr 1 349', '1349', null],
    ['1,299', '1299', null],
    ['1.299', '1299', null],
    ['0,299', '0.299', null],
    ['1.299 BTC', '1.299', 'BTC'],
    ['KWD 1.299', '1.299', 'KWD'],
    ['Precio: 340', '340', null],
    ['2 for $7', '7', 'USD'],
    ['150 - 200 руб', '150', 'RUB'],
    ['PEN $2.50', '2.5', 'USD'],
  ])('reads %s as %s in %s', (text, expectedAmount, expectedCode) => {
    const [{ amount, currencyCode }] = parseText(text);

    expect([amount.toFixed(), currencyCode]).toEqual([expectedAmount, expectedCode]);
  });

  it('applies dollarCode to a bare $', () => {
    expect(parseText('$45', { dollarCode: 'MXN' })).toMatchObject([
      { currencyCode: 'MXN', isBareDollar: true },
    ]);
  });

  it('does not apply dollarCode to US$', () => {
    expect(parseText('US$45', { dollarCode: 'MXN' })).toMatchObject([
      { currencyCode: 'USD', isBareDollar: false },
    ]);
  });

  it('returns the part of the line that holds the price as box', () => {
    expect(parseText('Milk $3.49')).toMatchObject([
      { rawText: 'Milk $3.49', box: { x: 150, y: 0, width: 150, height: 60 } },
    ]);
  });
});

describe('text with no price', () => {
  it.each([
    [
      'dates',
      ['08/01/2027', '08.01.2027', '2027-01-08', 'Jan 5, 2027', '8 января', 'с 01.02 по 15.02'],
    ],
    ['times', ['14:32', '9.30 am', '10.00-22.00', 'Open 24 hours']],
    [
      'weights and volumes',
      ['500 g', '0,5 л', '1.75L', 'PESO 500 g', 'Peso neto 1.25 kg', 'SOL 355 ml'],
    ],
    ['percentages', ['3,2%', '-20%', '16.00 %']],
    [
      'phone numbers',
      ['+7 495 123-45-67', '8 800 555 35 35', '(555) 010-4567', '55 5550 0142', '912 345 678'],
    ],
    ['barcodes', ['4601234567890', '4 601234 567890', '0 12345 67890 5', '96385074']],
    [
      'identifiers',
      ['Aisle 12', 'SKU 123.456', 'ГОСТ Р 52054', '#12', '©2027', 'A4', '7P-2RT', 'USD4-X'],
    ],
    ['conditions of an offer', ['on orders over $35', 'при заказе от 1000 ₽']],
    ['zeros and words', ['$0.00', 'EXIT', '']],
  ])('gives no candidate for %s', (_, texts) => {
    expect(texts.flatMap((text) => parseText(text))).toEqual([]);
  });

  it('gives no candidate for an identifier with its label in another line', () => {
    expect(getAmounts(createTag(['GATE'], ['12']))).toEqual([]);
  });

  it('gives no candidate for an image with no text', () => {
    expect(parseScanCandidates([])).toEqual([]);
  });
});

describe('a price tag', () => {
  it('ranks prices by the size of their print', () => {
    expect(getAmounts(createTag(['$30.00', 20], ['$8.50', 90], ['$12.00', 40]))).toEqual([
      '8.5',
      '12',
      '30',
    ]);
  });

  it('prefers the price with a currency among equal sizes', () => {
    expect(getAmounts(createTag(['4.25'], ['$8.50']))[0]).toBe('8.5');
  });

  it.each([
    'Was $30',
    'Antes $30',
    'Старая цена 30 ₽',
    'CTAPAR UEHA 30 P',
    'Save $30',
    '$30 off',
    '$30/kg',
    '30 ₽ за 100 г',
  ])('ranks %s after a plain price of equal size', (text) => {
    expect(getAmounts(createTag([text], ['$20']))).toEqual(['20', '30']);
  });

  it('does not apply a label to the second price of a line', () => {
    expect(getAmounts(createTag(['Was $30 $20']))).toEqual(['20', '30']);
  });

  it('does not read the price under a discount banner as a saving', () => {
    expect(getAmounts(createTag(['СКИДКА'], ['79,90', 70], ['99,90', 50]))[0]).toBe('79.9');
  });

  it('does not read a product named Total as a receipt', () => {
    expect(getAmounts(createTag(['Pasta dental Total 12', 25], ['$54', 90]))[0]).toBe('54');
  });

  it('reads a Russian tag with raised cents and a separate sign', () => {
    const lines = [
      { text: 'MonoKo 3,2% 930 Mn', x: 20, y: 10, width: 400, height: 30 },
      { text: '109', x: 200, y: 100, width: 200, height: 90 },
      { text: '99', x: 405, y: 102, width: 50, height: 32 },
      { text: 'py6.', x: 405, y: 160, width: 50, height: 24 },
      { text: '4601234567890', x: 20, y: 230, width: 200, height: 18 },
    ];

    expect(parseScanCandidates(lines)).toMatchObject([
      { amount: new Decimal('109.99'), currencyCode: 'RUB' },
    ]);
  });
});

describe('properties', () => {
  it('reads back any amount in any separator style', () => {
    const styles = fc.constantFrom(['.', ','], [',', '.'], [',', '\u00a0'], ['.', "'"], ['.', '']);
    const templates = fc.constantFrom('€#', '# ₽', 'MXN #', 'TOTAL #');

    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 999_999_999 }),
        styles,
        templates,
        (cents, [decimalSeparator, groupSeparator], template) => {
          const amount = new Decimal(cents).shiftedBy(-2);
          const digits = applySeparators(amount.toFixed(2), { decimalSeparator, groupSeparator });

          expect(getAmounts(createTag([template.replace('#', digits)]))).toEqual([
            amount.toFixed(),
          ]);
        },
      ),
    );
  });

  it('returns only positive amounts with a confidence from 0 to 1 for arbitrary lines', () => {
    const fragments = fc.constantFrom(...'0159., -/$€₽¢%⁹O', 'TOTAL ', 'CASH ', 'CHANGE ', 'py6');
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments }));
    const line = fc.record({
      text,
      x: fc.nat(300),
      y: fc.nat(300),
      width: fc.nat(300),
      height: fc.nat(90),
    });

    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const invalidCandidates = parseScanCandidates(lines).filter(
          ({ amount, confidence }) => !(amount.gt(0) && confidence >= 0 && confidence <= 1),
        );

        expect(invalidCandidates).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});
