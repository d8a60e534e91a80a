import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const ROOT = path.join(import.meta.dirname, '..');
const CACHE = path.join(ROOT, 'node_modules/.cache/worklets');
const versions = createHash('sha1').update(
  await readFile(
    path.join(ROOT, 'node_modules/react-native-worklets/package.json'),
  ),
);

const compile = async (code: string, id: string) => {
  const result = await transformAsync(code, {
    filename: id,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: {
      plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
    },
    plugins: ['react-native-worklets/plugin'],
  });
  return JSON.stringify({ code: result?.code, map: result?.map });
};

const cached = async (code: string, id: string) => {
  const hash = versions.copy().update(`${process.env.NODE_ENV}${id}${code}`);
  const file = path.join(CACHE, hash.digest('hex'));
  return readFile(file, 'utf8').catch(async () => {
    const compiled = await compile(code, id);
    // Another build may be reading, so the file appears whole or not at all.
    const draft = `${file}.${crypto.randomUUID()}`;
    await mkdir(CACHE, { recursive: true });
    await writeFile(draft, compiled);
    await rename(draft, file);
    return compiled;
  });
};

/** Reanimated needs its Babel plugin on the web too. That is most of a build's time, so its output is kept. */
export const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      // What Vite has bundled ahead has been through here already.
      id: { include: /\.[jt]sx?$/, exclude: /\.vite/ },
      code: /\bworklet|reanimated/,
    },
    handler: async (code, id) => JSON.parse(await cached(code, id)),
  },
};
