import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { uniq } from 'es-toolkit';
import { PROJECT } from '../../dev/addresses';
import { LOGINS } from '../../dev/seed/logins';
import { compileBytecode } from './hermes';
import { buildBundle, type Bundle, type Platform } from './metro';

const BUNDLE_SIZE_LIMIT_BYTES = 5_000_000;
const FORBIDDEN_PATH = /^(dev|test|bench|functions)\//;
const FORBIDDEN_STRINGS = uniq([
  PROJECT,
  ...Object.values(LOGINS).flatMap(login => [login.email, login.password]),
]);

const formatSize = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

/** Returns the source paths and strings in `bundle` that a release must not contain. */
const findForbiddenContent = (bundle: Bundle) => [
  ...bundle.sourcePaths.filter(sourcePath => FORBIDDEN_PATH.test(sourcePath)),
  ...FORBIDDEN_STRINGS.filter(text => bundle.code.includes(text)),
];

export const checkReleaseBundle = (platform: Platform) => {
  const bundle = buildBundle('index.js', platform);

  const forbiddenContent = findForbiddenContent(bundle);
  assert(
    forbiddenContent.length === 0,
    `The ${platform} release bundle contains ${forbiddenContent.join(', ')}`,
  );

  const bundleSize = statSync(bundle.filePath).size;
  assert(
    bundleSize < BUNDLE_SIZE_LIMIT_BYTES,
    `The ${platform} release bundle is ${bundleSize} bytes; expected less than ${BUNDLE_SIZE_LIMIT_BYTES}`,
  );

  const bytecodeSize = statSync(compileBytecode(bundle.filePath)).size;
  console.log(
    `${platform}: ${formatSize(bundleSize)} of JavaScript, ${formatSize(bytecodeSize)} of Hermes bytecode`,
  );
};

/** The debug entry must bundle. It is also the positive control for `findForbiddenContent`. */
export const checkDebugBundle = () => {
  const entryFile = 'dev/phone.js';
  const detected = findForbiddenContent(buildBundle(entryFile, 'android'));
  for (const expected of [entryFile, PROJECT]) {
    assert(
      detected.includes(expected),
      `findForbiddenContent did not detect ${expected} in the debug bundle`,
    );
  }
  console.log(`debug: ${entryFile} bundles`);
};
