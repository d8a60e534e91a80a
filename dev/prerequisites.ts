import which from 'which';

const onPath = (name: string) => which.sync(name, { nothrow: true });

export const requireEmulatorTools = () => {
  if (!onPath('firebase')) {
    throw new Error(
      'The Firebase CLI is missing: install it with `npm install -g firebase-tools@14`.',
    );
  }
  if (!onPath('java')) {
    throw new Error(
      'Java is missing: the Firestore emulator needs a JDK (21 is best) on PATH.',
    );
  }
};

export const findChromium = () => {
  const { CHROMIUM } = process.env;
  const names = CHROMIUM
    ? [CHROMIUM]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const found = names.map(onPath).find(Boolean);
  if (!found) {
    throw new Error(
      `Chromium is missing (looked for ${names.join(', ')}): install it, or set CHROMIUM to its path.`,
    );
  }
  return found;
};
