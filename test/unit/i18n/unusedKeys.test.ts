import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { uniq } from 'es-toolkit';
import { getStrings, stripPluralSuffix } from './translations';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
/** Captures `queue.` from a template literal such as `queue.${name}`. */
const DYNAMIC_KEY_PREFIX = /`((?:[\w-]+\.)+)\$\{/g;
const ARRAY_INDEX_SUFFIX = /\.\d+$/;

const readSourceCode = () =>
  readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');

const findUnusedKeys = (keys: string[], sourceCode: string) => {
  const prefixes = [...sourceCode.matchAll(DYNAMIC_KEY_PREFIX)].map(
    ([, prefix]) => prefix,
  );
  const isUsed = key =>
    sourceCode.includes(`'${key}'`) ||
    sourceCode.includes(`"${key}"`) ||
    prefixes.some(prefix => key.startsWith(prefix));
  return keys.filter(key => !isUsed(key));
};

test('findUnusedKeys accepts only whole literals and dynamic prefixes', () => {
  const keys = [
    'board.empty',
    'board.emptyHint',
    'queue.tickets',
    'queues.oldest',
  ];
  const sourceCode = "t('board.emptyHint'); t(`queue.${name}`);";

  expect(findUnusedKeys(keys, sourceCode)).toEqual([
    'board.empty',
    'queues.oldest',
  ]);
});

test('every English key is used in src/', () => {
  const keys = Object.keys(getStrings('en')).map(key =>
    stripPluralSuffix(key).replace(ARRAY_INDEX_SUFFIX, ''),
  );

  expect(findUnusedKeys(uniq(keys), readSourceCode())).toEqual([]);
});
