/** `npm run test:mutate-rules`: changes each condition in turn, and lists the changes that no check notices. */
import { AssertionError } from 'node:assert';
import { sortBy } from 'es-toolkit';
import { runScript } from '../../dev/script';
import { startEmulators } from '../emulator/emulators';
import { CHECKS } from './checks';
import { mutantsOf } from './mutants';
import { openSandbox, RULES } from './sandbox';

/** Runs every check on the true rules, where all must pass. */
const timed = async sandbox => {
  const checks = [];
  for (const check of CHECKS) {
    const start = performance.now();
    await check.run(sandbox);
    checks.push({ ...check, cost: performance.now() - start, caught: 0 });
  }
  return checks;
};

/** Tries the likeliest and the quickest first. */
const firstToFail = async (sandbox, checks, { collection }) => {
  const inOrder = sortBy(checks, [
    ({ about }) => Number(about !== collection),
    ({ caught }) => -caught,
    'cost',
  ]);
  for (const check of inOrder) {
    try {
      await check.run(sandbox);
    } catch (error) {
      if (error instanceof AssertionError) {
        return check;
      }
      throw error;
    }
  }
};

const hunt = async sandbox => {
  const checks = await timed(sandbox);
  const mutants = mutantsOf(RULES);
  const survivors = [];
  for (const mutant of mutants) {
    await sandbox.enforce(mutant.rules);
    const check = await firstToFail(sandbox, checks, mutant);
    if (check) {
      check.caught += 1;
      console.log(`${mutant.name}\n  caught by ${check.about}, ${check.name}`);
    } else {
      survivors.push(mutant);
    }
  }
  survivors.forEach(({ name }) => console.log(`SURVIVED ${name}`));
  console.log(`${mutants.length} changes, ${survivors.length} survived`);
  return survivors;
};

runScript(async () => {
  await startEmulators({ only: ['firestore'] });
  const survivors = await hunt(await openSandbox());
  process.exitCode = survivors.length > 0 ? 1 : 0;
});
