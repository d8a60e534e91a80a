import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from './emulator/emulators';

const main = async () => {
  const emulators = await startEmulators();
  const env = { ...process.env, ...emulators.env };
  [process.exitCode] = await once(
    spawn('jest', process.argv.slice(2), { env, stdio: 'inherit' }),
    'exit',
  );
  await emulators.stop();
};

void main();
