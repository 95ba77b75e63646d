import { normalizeFieldEdit } from './fieldText';
import { getLocaleNumberFormat } from './numberFormat';

const FORMAT = getLocaleNumberFormat('en-US');

it.each([
  ['1,25', '1,250'],
  ['1250', '1,250'],
  ['1,2500', '1,250'],
  ['1', '1.'],
])('keeps the typed edit from %j to %j', (previousText, text) => {
  expect(normalizeFieldEdit(previousText, text, FORMAT)).toBe(text);
});

it.each([
  ['', '1,250', '1250'],
  ['99999999999', '$2,500.75', '2500.75'],
  ['', 'ten', 'ten'],
])('turns a paste over %j of %j into %j', (previousText, text, expected) => {
  expect(normalizeFieldEdit(previousText, text, FORMAT)).toBe(expected);
});
