import { findLinePrices } from './findLinePrices';

it.each([
  ['Tacos $45', 'currency'],
  ['Tacos 45.00', 'format'],
  ['Ahora 45', 'label'],
  ['45', 'isolation'],
])('gives the price in %j the evidence %s', (text, evidence) => {
  expect(findLinePrices(text)).toMatchObject([{ evidence }]);
});

it('includes both currency marks in the range', () => {
  expect(findLinePrices('Solo $45 MXN hoy')).toMatchObject([{ startIndex: 5, endIndex: 12 }]);
});

it('does not give a quantity the symbol of the next number', () => {
  expect(findLinePrices('2 $5.00').map(({ amount }) => amount.toFixed())).toEqual(['5']);
});

it('applies a currency written once to every price in the line', () => {
  expect(findLinePrices('12,90 15,90 €').map(({ mark }) => mark.code)).toEqual(['EUR', 'EUR']);
});
