/** `npm test [-- path… [-t name]]`: starts only what the chosen tests need. */
import path from 'node:path';
import { sumBy } from 'es-toolkit';
import { findChromium } from '../dev/prerequisites';
import { defer, runScript, scratchFolder } from '../dev/script';
import { buildWeb } from '../dev/webBuild';
import { startEmulators } from './emulator/emulators';
import { runningEmulators } from './emulator/environment';
import { chooseTests } from './runner/choice';
import {
  checkIndexes,
  ONE_FAILURE,
  runJest,
  runPlaywright,
  type Tally,
} from './runner/suites';

const runTests = async (count: (tally: Tally) => void) => {
  const { jest, browser, name, needsEmulators, everything } = chooseTests(
    process.argv.slice(2),
  );
  if (browser.length) {
    findChromium();
  }
  const scratch = await scratchFolder();

  await Promise.all([
    needsEmulators && !runningEmulators() && startEmulators(),
    browser.length && buildWeb(path.join(scratch, 'web')),
  ]);

  if (jest.length) {
    const report = path.join(scratch, 'jest.json');
    count(await runJest({ files: jest, name, report }));
  }
  if (browser.length) {
    const report = path.join(scratch, 'playwright.json');
    count(await runPlaywright({ files: browser, name, report }));
  }
  if (everything) {
    count(await checkIndexes());
  }
};

runScript(async () => {
  const tallies: Tally[] = [];
  let finished = false;
  defer(() => {
    const all = finished ? tallies : [...tallies, ONE_FAILURE];
    const passed = sumBy(all, tally => tally.passed);
    const failed = sumBy(all, tally => tally.failed);
    console.log(`${passed} passed, ${failed} failed`);
    // A name that matches no test is a mistake too.
    process.exitCode = failed || !passed ? 1 : 0;
  });
  await runTests(tally => tallies.push(tally));
  finished = true;
});
