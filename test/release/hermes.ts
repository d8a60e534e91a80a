import { execFileSync } from 'node:child_process';

const HOST_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HOST_DIRECTORY}/hermesc`;

const runHermesc = (args: string[]) => {
  // The only Linux build of hermesc is a static x86-64 executable, so Arm runs it under QEMU.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    execFileSync('qemu-x86_64', [HERMESC_PATH, ...args]);
  } else {
    execFileSync(HERMESC_PATH, args);
  }
};

/** Compiles the bundle at `bundlePath` with a release build's flags. Returns the bytecode's path. */
export const compileBytecode = (bundlePath: string): string => {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runHermesc(['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
};
