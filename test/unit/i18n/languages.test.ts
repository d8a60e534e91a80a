import { mapValues, pickBy, uniq } from 'es-toolkit';
import { LANGUAGES } from '../../../src/domain/languages';
import {
  getStrings,
  getTranslator,
  isPluralKey,
  stripPluralSuffix,
} from './translations';

const englishStrings = getStrings('en');

const listBaseKeys = keys => uniq(keys.map(stripPluralSuffix)).sort();
const listPluralKeys = strings => Object.keys(strings).filter(isPluralKey);
const listPlaceholders = text => (text.match(/{{.*?}}/g) ?? []).sort();
const getEnglishString = key =>
  englishStrings[isPluralKey(key) ? `${stripPluralSuffix(key)}_other` : key];

test.each(['uz', 'ru'])('%s has the same keys as English', language => {
  expect(listBaseKeys(Object.keys(getStrings(language)))).toEqual(
    listBaseKeys(Object.keys(englishStrings)),
  );
});

describe.each(LANGUAGES)('%s', language => {
  const strings = getStrings(language);

  test('has exactly the plural categories that the language needs', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = listBaseKeys(listPluralKeys(englishStrings)).flatMap(
      key => pluralCategories.map(category => `${key}_${category}`),
    );

    expect(listPluralKeys(strings).sort()).toEqual(expectedKeys.sort());
  });

  test('has the same placeholders as English', () => {
    expect(mapValues(strings, listPlaceholders)).toEqual(
      mapValues(strings, (_text, key) =>
        listPlaceholders(getEnglishString(key)),
      ),
    );
  });

  test('has no empty string', () => {
    expect(pickBy(strings, text => text.trim() === '')).toEqual({});
  });
});

test('Uzbek has no Cyrillic letter', () => {
  expect(
    pickBy(getStrings('uz'), text => /\p{Script=Cyrillic}/u.test(text)),
  ).toEqual({});
});

test('Uzbek writes oʻ and gʻ with U+02BB, and other apostrophes with U+02BC', () => {
  const wrongApostrophe = /['`‘’]|[og]ʼ|[^og]ʻ/i;

  expect(pickBy(getStrings('uz'), text => wrongApostrophe.test(text))).toEqual(
    {},
  );
});

test.each([
  [1, '1 ученик'],
  [2, '2 ученика'],
  [11, '11 учеников'],
  [21, '21 ученик'],
])('Russian pluralizes a count of %i as "%s"', (count, expected) => {
  expect(getTranslator('ru')('groups.students', { count })).toBe(expected);
});
