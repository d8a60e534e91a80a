import fc from 'fast-check';
import { prefixesOf, soundOf, startsOf, wordsOf } from '../../src/domain/names';
import { assertProperty } from './support/assertProperty';

const LETTERS =
  'abcdefghijklmnopqrstuvwxyzşçöüé' +
  'абвгдеёжзийклмнопрстуфхцчшщъыьэюяўқғҳәөүұңіһҷӣӯ';

/** Cyrillic е is frequent because its folding depends on the preceding character. */
const letter = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...LETTERS) },
  { weight: 1, arbitrary: fc.constant('е') },
);
const word = fc.string({ unit: letter, minLength: 1 });
const name = fc.array(word, { maxLength: 3 }).map(words => words.join(' '));

test('a folded name has only lower-case ASCII letters', () => {
  assertProperty(name, text => {
    expect(wordsOf(text).join('')).toMatch(/^[a-z]*$/);
  });
});

test('folding is idempotent', () => {
  assertProperty(name, text => {
    expect(wordsOf(wordsOf(text).join(' '))).toEqual(wordsOf(text));
  });
});

test('folding ignores case', () => {
  assertProperty(name, text => {
    expect(wordsOf(text.toUpperCase())).toEqual(wordsOf(text));
  });
});

test('folding ignores the Unicode normalization form', () => {
  assertProperty(name, text => {
    expect(wordsOf(text.normalize('NFD'))).toEqual(wordsOf(text));
  });
});

test.each([
  ['apostrophes', "'`´‘’ʻʼ"],
  ['invisible characters', '\u00ad\u200b\u200e\u202a\ufeff'],
])('folding ignores %s at any index', (_description, characters) => {
  const character = fc.constantFrom(...characters);
  assertProperty(name, character, name, (before, inserted, after) => {
    expect(wordsOf(before + inserted + after)).toEqual(wordsOf(before + after));
  });
});

test('a word folds the same after any separator', () => {
  const separators = fc.constantFrom(...' \u00a0\t-–.,(«"/');
  assertProperty(word, separators, word, (first, separator, second) => {
    expect(wordsOf(first + separator + second)).toEqual([
      ...wordsOf(first),
      ...wordsOf(second),
    ]);
  });
});

test('startsOf includes the sound of every prefix', () => {
  assertProperty(fc.stringMatching(/^[a-z]{1,12}$/), text => {
    expect(startsOf(text)).toEqual(
      expect.arrayContaining(prefixesOf(text).map(soundOf)),
    );
  });
});

test.each([
  ['А.Ершов', ['a', 'yershov']],
  ['Ким (Елена)', ['kim', 'yelena']],
  ['\u200eЕлена', ['yelena']],
  ['Алексеев', ['alekseyev']],
])('%j folds to %j', (text, expectedWords) => {
  expect(wordsOf(text)).toEqual(expectedWords);
});
