import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { partition } from 'es-toolkit';

const isIn = (file: string, ...suites: string[]) =>
  suites.some(suite => file.startsWith(path.join('test', suite, path.sep)));

/** Reads `[path…] [-t|-g name]`. A path may be any part of a test file's path. */
export const chooseTests = (args: string[]) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      testNamePattern: { type: 'string', short: 't' },
      grep: { type: 'string', short: 'g' },
    },
  });
  const name = values.testNamePattern ?? values.grep;
  const parts = positionals.map(part => path.relative('.', part));

  const all = readdirSync('test', { recursive: true, encoding: 'utf8' })
    .map(file => path.join('test', file))
    .filter(file => /\.(test|spec)\.[jt]sx?$/.test(file));
  const stray = parts.find(part => !all.some(file => file.includes(part)));
  if (stray) {
    throw new Error(`No test file matches ${stray}.`);
  }
  const files = parts.length
    ? all.filter(file => parts.some(part => file.includes(part)))
    : all;
  const [browser, jest] = partition(files, file => isIn(file, 'browser'));

  return {
    name,
    jest,
    browser,
    needsEmulators: files.some(file => !isIn(file, 'unit', 'native')),
    everything: args.length === 0,
  };
};
