/** `npm run emulators`: one set of emulators for many test runs. */
import { runScript } from '../../dev/script';
import { startEmulators } from './emulators';

runScript(async () => {
  const { env, log, ended } = await startEmulators();
  const variables = Object.entries(env);
  console.log(`# Paste this where you run \`npm test\`. Restart after a change to the rules or functions.
export ${variables.map(variable => variable.join('=')).join(' ')}
# The log is ${log}. Ctrl-C stops the emulators.`);
  await ended;
});
