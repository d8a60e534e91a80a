/** One name is written many ways here: in two scripts, and in Uzbek, Russian and passport spelling. */
import { uniq } from 'es-toolkit';

type Rule = readonly [pattern: RegExp, replacement: string];

const rewrite = (word: string, rules: readonly Rule[]) =>
  rules.reduce((text, [pattern, by]) => text.replace(pattern, by), word);

/** Uzbek and Russian letters, then the neighbours', as Uzbek Latin without its apostrophes. */
// prettier-ignore
const LATIN: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'j', з: 'z',
  и: 'i', й: 'y', к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r',
  с: 's', т: 't', у: 'u', ф: 'f', х: 'x', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'sh',
  ъ: '', ы: 'i', ь: '', э: 'e', ю: 'yu', я: 'ya', ў: 'o', қ: 'q', ғ: 'g', ҳ: 'h',
  ә: 'a', ө: 'o', ү: 'u', ұ: 'u', ң: 'n', і: 'i', һ: 'h', ҷ: 'j', ӣ: 'i', ӯ: 'o',
  ı: 'i', ş: 'sh', ç: 'ch',
};

/** U+02B9 to U+02BF are letters to Unicode, so they have to be named. */
const APOSTROPHES = /['`´‘’‛′＇\u02b9-\u02bf]/g;

/** Cyrillic е is `ye` at the start of a word, and after a vowel, ъ or ь. */
const IOTATED_E = /(^|[^\p{L}\p{M}\d]|[аеёиоуўэюяъь])е/gu;

/** The words of a text in lower-case Latin, with no apostrophes, accents or invisible marks. */
export const wordsOf = (text: string): string[] =>
  text
    .replace(APOSTROPHES, '')
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(IOTATED_E, '$1ye')
    .replace(/[^ -~]/g, letter => LATIN[letter] ?? letter)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[\p{L}\d]+/gu) ?? [];

const DOUBLED: Rule = [/([a-z])\1+/g, '$1'];

const SAME_SOUND: Rule[] = [
  [/dzh|dj|zh/g, 'j'],
  [/kh|x/g, 'h'],
  [/gh/g, 'g'],
  [/shch/g, 'sh'],
  [/q|c(?=[^h])/g, 'k'],
  [/w/g, 'v'],
  // At the start of a word, yo may be yoʻ, which is also written yu.
  [/ye|\Byo/g, 'e'],
  [/y/g, 'i'],
  [/u/g, 'o'],
  DOUBLED,
];

/** The same for each usual spelling of a word: Shoxrux, Shohruh, Shokhrukh. */
export const soundOf = (word: string): string => rewrite(word, SAME_SOUND);

const AKIN: Rule[] = [
  [/a/g, 'o'],
  [/i[oe]/g, 'e'],
  [/ks/g, 'h'],
  [/ts/g, 's'],
  [/ph|f/g, 'p'],
  DOUBLED,
];

/**
 * The same for a name's Uzbek and Russian forms: Qodirov, Kadyrov. Only for
 * whole words, or Aziza would be the start of Azizov.
 */
export const familyOf = (word: string): string => rewrite(soundOf(word), AKIN);

/** Spellings that, half typed, do not yet sound like the word: Shok on the way to Shokhrukh. */
const RESPELLINGS: Rule[] = [
  [/(^|[^cgksz])h|x/g, '$1kh'],
  [/d?(zh|j)/g, 'zh'],
  [/d?(zh|j)/g, 'dzh'],
  [/(^|[aou])e/g, '$1ye'],
  [/ks/g, 'x'],
  // Ё is often typed Е. Yol- is left out because it is Йўл-.
  [/^yo(?!l)/, 'e'],
];

export const prefixesOf = (text: string): string[] =>
  [...text].map((_, last, letters) => letters.slice(0, last + 1).join(''));

/** The sound of everything that someone typing this word may have typed so far. */
export const startsOf = (word: string): string[] =>
  uniq(
    uniq([word, ...RESPELLINGS.map(rule => rewrite(word, [rule]))])
      .flatMap(prefixesOf)
      .map(soundOf),
  );
