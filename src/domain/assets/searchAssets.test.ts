import bundledAssets from '../../api/generated/assets.json';
import { createAssetSearch } from './searchAssets';

function searchCodes(query, language) {
  return createAssetSearch(bundledAssets, language)(query).map(({ code }) => code);
}

it.each([
  ['mxn', 'en', 'MXN'],
  [' YEN ', 'en', 'JPY'],
  ['germany', 'en', 'EUR'],
  ['ecuador', 'en', 'USD'],
  ['japon', 'es', 'JPY'],
  ['DÓLAR', 'es', 'USD'],
  ['турция', 'ru', 'TRY'],
  ['bitcoin', 'ru', 'BTC'],
  ['sol', 'es', 'SOL'],
])('ranks %j in %s with %s first', (query, language, expectedCode) => {
  expect(searchCodes(query, language)[0]).toBe(expectedCode);
});

it('lists every asset for an empty query', () => {
  expect(searchCodes('', 'en')).toHaveLength(bundledAssets.length);
});

it('finds nothing for an unknown word', () => {
  expect(searchCodes('zzzz', 'en')).toEqual([]);
});
