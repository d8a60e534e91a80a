/** `npm run screenshots [-- set…]`: every screen in every state, under out/screenshots. */
import path from 'node:path';
import { runScript } from '../../../dev/script';
import { buildWeb } from '../../../dev/webBuild';
import { startEmulators } from '../../emulator/emulators';
import { runningEmulators } from '../../emulator/environment';

runScript(async () => {
  await Promise.all([
    runningEmulators() ?? startEmulators(),
    buildWeb(path.resolve('out/screenshots/.web')),
  ]);
  // The panel connects as it loads, so the emulators come first.
  const { captureSet, SETS } = await import('./capture');
  const asked = process.argv.slice(2);
  for (const set of asked.length > 0 ? asked : Object.keys(SETS)) {
    if (!SETS[set]) {
      throw new Error(
        `No set is called ${set}. Choose from: ${Object.keys(SETS).join(', ')}.`,
      );
    }
    await captureSet(set, `out/screenshots/${set}`);
    console.log(`out/screenshots/${set}`);
  }
});
