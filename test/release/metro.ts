import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type Platform = 'android' | 'ios';

export interface Bundle {
  filePath: string;
  code: string;
  /** The bundled source files, relative to the project root. */
  sourcePaths: string[];
}

const OUTPUT_DIRECTORY = 'out/release';

/** Builds a minified production bundle of `entryFile`. */
export const buildBundle = (entryFile: string, platform: Platform): Bundle => {
  const fileName = `${path.parse(entryFile).name}.${platform}.js`;
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  const sourceMapPath = `${filePath}.map`;

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync('react-native', [
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    filePath,
    code: readFileSync(filePath, 'utf8'),
    sourcePaths: sourceMap.sources.map(source => path.relative('.', source)),
  };
};
