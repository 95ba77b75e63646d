import { Decimal } from '../money/decimal';
import { calculateFormTotal, createPurchaseSchema } from './purchaseSchema';

const schema = createPurchaseSchema('2025-03-01');
const VALUES = {
  side: 'buy',
  assetCode: 'BTC',
  quantity: '2',
  unitPrice: '100',
  priceCurrency: 'USD',
  fee: '',
  date: '2025-03-01',
  note: '',
};

describe('createPurchaseSchema', () => {
  it.each([
    [{ quantity: '0,25' }, { quantity: new Decimal(0.25) }],
    [{ quantity: '1.125' }, { quantity: new Decimal(1.125) }],
    [{ side: 'sell' }, { quantity: new Decimal(-2) }],
    [{ quantity: '-2' }, { quantity: new Decimal(-2) }],
    [{ side: 'sell', quantity: '-2' }, { quantity: new Decimal(-2) }],
    [{ unitPrice: '0' }, { unitPrice: new Decimal(0) }],
    [
      { fee: ' ', note: ' ' },
      { fee: undefined, note: undefined },
    ],
  ])('reads %j as %j', (overrides, expected) => {
    expect(schema.parse({ ...VALUES, ...overrides })).toMatchObject(expected);
  });

  it.each([
    ['quantity', 'missingQuantity', ' '],
    ['quantity', 'notNumber', '1.2.3'],
    ['quantity', 'zero', '0.00'],
    ['unitPrice', 'missingPrice', ''],
    ['unitPrice', 'negative', '-0.01'],
    ['fee', 'negative', '-1'],
    ['fee', 'notNumber', 'ten'],
    ['date', 'future', '2025-03-02'],
    ['note', 'tooLong', 'x'.repeat(501)],
  ])('rejects %s as %s', (field, message, text) => {
    const { error } = schema.safeParse({ ...VALUES, [field]: text });

    expect(error.issues).toMatchObject([{ path: [field], message }]);
  });

  it('reports every invalid field at once', () => {
    const { error } = schema.safeParse({ ...VALUES, quantity: '0', unitPrice: '-1', fee: 'x' });

    expect(error.issues.map(({ path }) => path[0])).toEqual(['quantity', 'unitPrice', 'fee']);
  });
});

describe('calculateFormTotal', () => {
  it.each([
    [{ fee: '5' }, new Decimal(205)],
    [{ fee: '5', side: 'sell' }, new Decimal(195)],
    [{ quantity: '' }, null],
    [{ unitPrice: '-1' }, null],
  ])('for %j is %s', (overrides, expected) => {
    expect(calculateFormTotal({ ...VALUES, ...overrides })).toEqual(expected);
  });
});
