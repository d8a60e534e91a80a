import getPort from 'get-port';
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
      'Java is missing: the Firestore emulator needs JDK 17 or later on PATH.',
    );
  }
};

export const findChromium = () => {
  const { CHROMIUM } = process.env;
  const names = CHROMIUM
    ? [CHROMIUM]
    : [
        'chromium-headless-shell',
        'chromium',
        'chromium-browser',
        'google-chrome',
      ];
  const found = names.map(onPath).find(Boolean);
  if (!found) {
    throw new Error(
      `Chromium is missing (looked for ${names.join(', ')}): install it, or set CHROMIUM to its path.`,
    );
  }
  return found;
};

export const requireFreePorts = async (ports: number[]) => {
  for (const port of ports) {
    // With no host named, this tries every address, so that `localhost` cannot lead to another program.
    if ((await getPort({ port })) !== port) {
      throw new Error(
        `Port ${port} is busy: stop the program that is using it, perhaps another \`npm run dev\`.`,
      );
    }
  }
};
