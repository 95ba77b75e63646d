import { foldText } from './foldText';

it.each([
  ['México', 'mexico'],
  ['DÓLAR', 'dolar'],
  ['Объединённые', 'объединенные'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
