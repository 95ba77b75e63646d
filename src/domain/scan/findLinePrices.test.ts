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

it.each([
  ['$1.2M', '1200000'],
  ['$1.275M', '1275000'],
  ['£450k', '450000'],
  ['$2.5B', '2500000000'],
  ['1,2 M€', '1200000'],
  ['50K VND', '50000'],
  ['3 million dollars', '3000000'],
  ['$15 mil', '15000'],
  ['2 millones de pesos', '2000000'],
  ['$3 mil millones', '3000000000'],
  ['50 тыс. руб.', '50000'],
  ['12,5 млн ₽', '12500000'],
])('applies the multiplier in %j', (text, expected) => {
  expect(findLinePrices(text).map(({ amount }) => amount.toFixed())).toEqual([expected]);
});

it.each(['$45 M', '$45M.N.', '$45MXN', '$45m²', '$45kg', '45Kč', '$45 milk', '$45.00B'])(
  'finds no multiplier in %j',
  (text) => {
    expect(findLinePrices(text).map(({ amount }) => amount.toFixed())).toEqual(['45']);
  },
);

it.each(['1080p', 'Full HD 1080P', '1080i', '4K', '3D', '60fps', '48 MP', '3.20 GHz', '2 million'])(
  'finds no price in the specification %j',
  (text) => {
    expect(findLinePrices(text)).toEqual([]);
  },
);

it.each(['450p', '1080 p', '1080p.', '1080р'])('reads %j as rubles', (text) => {
  expect(findLinePrices(text)).toMatchObject([{ mark: { code: 'RUB' } }]);
});

it.each(['12.99K', '12.99B'])('reads the letter in %j as a tax flag', (text) => {
  expect(findLinePrices(text).map(({ amount }) => amount.toFixed())).toEqual(['12.99']);
});

it.each(['hasta el 15.01 12.99', 'до 15.01 12.99', '08.01 - 15.01 12.99'])(
  'reads only the price beside the dates in %j',
  (text) => {
    expect(findLinePrices(text).map(({ amount }) => amount.toFixed())).toEqual(['12.99']);
  },
);
