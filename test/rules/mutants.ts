/** Copies of the rules that each differ in one small way that a check should notice. */

const CONDITION = /(?<=\breturn |: if )[^;]+/g;

/** Where an expression's tests stand, once `&&`, `||` and their brackets are taken off. */
const termsOf = expression =>
  [...expression.matchAll(/[^&|\s(][^&|]*/g)].map(({ 0: found, index }) => {
    const text = found.trimEnd();
    const unopened = text.split(')').length - text.split('(').length;
    return { index, text: text.slice(0, text.length - unopened) };
  });

/** Each way to change a term: it always holds, never holds, or its bound moves. */
const variantsOf = term => [
  'true',
  'false',
  ...(term.includes(' > ') ? [term.replace(' > ', ' >= ')] : []),
  ...[...term.matchAll(/\d+/g)].map(
    ({ 0: number, index }) =>
      term.slice(0, index) +
      (Number(number) + 1) +
      term.slice(index + number.length),
  ),
];

export const mutantsOf = rules =>
  [...rules.matchAll(CONDITION)].flatMap(condition =>
    termsOf(condition[0]).flatMap(({ index, text }) => {
      const before = rules.slice(0, condition.index + index);
      const after = rules.slice(before.length + text.length);
      return variantsOf(text).map(variant => ({
        name: `line ${before.split('\n').length}: ${text} → ${variant}`,
        collection: [...before.matchAll(/match \/(\w+)/g)].at(-1)[1],
        rules: before + variant + after,
      }));
    }),
  );
