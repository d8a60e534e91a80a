/**
 * Finding a student by name or phone. Each student is stored with a key for
 * everything that should find them, so a search looks up a few keys and scans nothing.
 */
import { combinations, partition, range, sortBy, uniq } from 'es-toolkit';
import { LIMITS } from './limits';
import { familyOf, prefixesOf, soundOf, startsOf, wordsOf } from './names';
import { dialledForms } from './phone';

interface Findable {
  fullName: string;
  phone: string;
}

/** These two bound the number of keys, whatever the panel puts in a name. */
const MAX_WORDS = 6;
const KEY_LETTERS = 10;

const MIN_LETTERS = 2;
const LAST_DIGITS = 4;
/** A number without its operator's code. */
const LOCAL_DIGITS = 7;

const nameWords = (fullName: string) =>
  wordsOf(fullName.slice(0, LIMITS.query)).slice(0, MAX_WORDS);

/** A query is a name, a phone or both. A short number beside a name is part of the name. */
const parse = (query: string) => {
  const all = wordsOf(query);
  const [numbers, names] = partition(all, word => /^\d+$/.test(word));
  const digits = numbers.join('');
  return names.length > 0 && digits.length < LAST_DIGITS
    ? { words: all.slice(0, MAX_WORDS), digits: '' }
    : { words: names.slice(0, MAX_WORDS), digits };
};

/** Whether enough is typed to be worth a request. */
export const isSearchable = (query: string): boolean => {
  const { words, digits } = parse(query.replace(/\+\s*998/, ''));
  return words.join('').length >= MIN_LETTERS || digits.length >= LAST_DIGITS;
};

/** The digits that stand for a whole number, and those that are one partly typed. */
const digitsOf = (phone: string) => {
  const forms = dialledForms(phone);
  const ending = (length: number) => forms.map(form => form.slice(-length));
  return {
    whole: [...forms, ...range(LAST_DIGITS, LOCAL_DIGITS + 1).flatMap(ending)],
    starts: [...forms, ...ending(LOCAL_DIGITS)].flatMap(prefixesOf),
  };
};

const keyOf = (kind: string, parts: string[]) =>
  kind + [...parts].sort().join(' ');
const exactKey = (words: string[]) => keyOf('=', words);
const familyKey = (words: string[]) => keyOf('~', words.map(familyOf));
const clipped = (sound: string) => [...sound].slice(0, KEY_LETTERS).join('');
const startKey = (sounds: string[]) => keyOf('', sounds.map(clipped));
const dialKey = (digits: string) => keyOf('#', [digits]);

export const searchKeysOf = ({ fullName, phone }: Findable): string[] => {
  const words = nameWords(fullName);
  const choices = words.flatMap((_, index) => combinations(words, index + 1));
  const starts = words.map(startsOf);
  const startPairs = combinations(starts, 2).flatMap(([ones = [], twos = []]) =>
    ones.flatMap(one => twos.map(two => [one, two])),
  );
  const digits = digitsOf(phone);
  return uniq([
    ...choices.map(exactKey),
    ...choices.map(familyKey),
    ...starts.flat().map(start => startKey([start])),
    ...startPairs.map(startKey),
    ...digits.whole.map(whole => exactKey([whole])),
    ...digits.starts.map(dialKey),
  ]);
};

/** A key, and how many of the students who have it are worth reading. */
export interface Lookup {
  key: string;
  limit: number;
}

/** One more than is shown tells that there are more. */
const page = (key: string): Lookup => ({
  key,
  limit: LIMITS.searchResults + 1,
});
/** For a key that holds only part of the query, so that some who have it will not match. */
const widePage = (key: string): Lookup => ({ key, limit: 45 });

/** Whoever matches the query has one of these keys. Exact matches have their own, so no crowd hides them. */
export const lookupsFor = (query: string): Lookup[] => {
  const { words, digits } = parse(query);
  if (digits) {
    const read = words.length > 0 ? widePage : page;
    return [read(exactKey([digits])), read(dialKey(digits))];
  }
  if (words.length === 0) {
    return [];
  }
  const sounds = words.map(soundOf).sort((a, b) => b.length - a.length);
  const begun = startKey(sounds.slice(0, 2));
  const isWhole =
    sounds.length <= 2 && sounds.every(sound => sound === clipped(sound));
  return [
    page(exactKey(words)),
    page(familyKey(words)),
    isWhole ? page(begun) : widePage(begun),
  ];
};

/** Whether each typed word is among the forms of a different part of the name. */
const pairsOff = ([word, ...rest]: string[], parts: string[][]): boolean =>
  word === undefined ||
  parts.some(
    forms =>
      forms.includes(word) &&
      pairsOff(
        rest,
        parts.filter(other => other !== forms),
      ),
  );

const asTyped = (word: string) => word;

/** The ways that typed words can fit a name, best first. */
const FITS = [
  { typed: asTyped, forms: (part: string) => [part] },
  { typed: soundOf, forms: (part: string) => [soundOf(part)] },
  { typed: familyOf, forms: (part: string) => [familyOf(part)] },
  { typed: asTyped, forms: prefixesOf },
  { typed: soundOf, forms: startsOf },
];

/** 0 for the best match and more for a worse one; null for none. */
const distanceOf = ({ fullName, phone }: Findable, query: string) => {
  const { words, digits } = parse(query);
  const parts = nameWords(fullName);
  const byName = FITS.findIndex(({ typed, forms }) =>
    pairsOff(words.map(typed), parts.map(forms)),
  );
  if (!digits) {
    return words.length === 0 || byName < 0 ? null : byName;
  }
  const { whole, starts } = digitsOf(phone);
  const byPhone = [whole, starts].findIndex(forms => forms.includes(digits));
  return byName < 0 || byPhone < 0 ? null : byName + byPhone;
};

export const matchesQuery = (student: Findable, query: string): boolean =>
  distanceOf(student, query) !== null;

/** The students who match, exact matches first, then shorter names, then by name. */
export const bestMatches = <Student extends Findable>(
  students: readonly Student[],
  query: string,
): Student[] => {
  const matches = students
    .map(student => ({
      student,
      distance: distanceOf(student, query),
      words: nameWords(student.fullName),
    }))
    .filter(({ distance }) => distance !== null);
  return sortBy(matches, [
    'distance',
    ({ words }) => words.length,
    ({ words }) => words.join(' '),
  ]).map(({ student }) => student);
};
