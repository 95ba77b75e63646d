import { createI18n } from './createI18n';
import { en } from './en';
import { es } from './es';
import { ru } from './ru';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  return new Set(text.match(/{{(?!count)\w+}}/g));
}

const englishMessages = new Map(flattenMessages(en));

describe.each([
  ['es', es, ['one', 'other']],
  ['ru', ru, ['one', 'few', 'many', 'other']],
])('%s', (_language, messages, pluralCategories) => {
  it('has every English key, in each of its plural categories', () => {
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(
      flattenMessages(messages)
        .map(([key]) => key)
        .sort(),
    ).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the placeholders of the English text', () => {
    for (const [key, text] of flattenMessages(messages)) {
      const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));

      expect([key, getPlaceholders(text)]).toEqual([key, getPlaceholders(englishText)]);
    }
  });
});

it.each([
  [1, '1 день назад'],
  [2, '2 дня назад'],
  [5, '5 дней назад'],
  [21, '21 день назад'],
])('chooses the Russian plural for %i without a native Intl.PluralRules', (count, expected) => {
  expect(createI18n('ru').t('common.age.days', { count })).toBe(expected);
});
