import { getPortfolioNameError } from './portfolioName';

const OTHER_NAMES = ['Long term', 'Отпуск', 'Año'];

it.each([
  ['a new name', 'Rainy day', null],
  ['40 emoji', '💰'.repeat(40), null],
  ['only spaces', '  ', 'empty'],
  ['41 characters', 'a'.repeat(41), 'tooLong'],
  ['an existing name with other case and outer spaces', ' LONG TERM ', 'duplicate'],
  ['an existing Cyrillic name with other case', 'оТПУСК', 'duplicate'],
  ['an existing name with a combining accent', 'An\u0303o', 'duplicate'],
])('validates %s', (_, name, expected) => {
  expect(getPortfolioNameError(name, OTHER_NAMES)).toBe(expected);
});
