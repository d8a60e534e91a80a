import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { once as onlyOnce } from 'es-toolkit';
import getPort from 'get-port';
import { LOOPBACK, PROJECT, type Ports } from '../../dev/addresses';
import { requireEmulatorTools } from '../../dev/prerequisites';
import { defer, run, scratchFolder, stillRunning } from '../../dev/script';
import { environmentFor } from './environment';
import config from './firebase.json';

export interface EmulatorOptions {
  /** Free ports are taken if none are given. */
  ports?: Ports;
  only?: (keyof Ports)[];
  /** The functions' settings, as their `.env` file would hold them. */
  settings?: Record<string, string>;
  /** More arguments for `firebase emulators:start`. */
  flags?: string[];
}

const freePort = () => getPort({ host: LOOPBACK });
const at = (port: number) => ({ host: LOOPBACK, port });

/** Each run gets its own copy of the rules and functions, so several can run at once. */
const prepare = async (
  folder: string,
  ports: Ports,
  settings: Record<string, string>,
) => {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  for (const file of [
    'firestore.rules',
    'functions/.env',
    'functions/package.json',
    'functions/lib',
  ]) {
    await cp(file, path.join(folder, file), { recursive: true });
  }
  await writeFile(
    path.join(folder, 'functions/.env.local'),
    Object.entries(settings)
      .map(([name, value]) => `${name}=${value}\n`)
      .join(''),
  );
  const emulators = {
    ...config.emulators,
    auth: at(ports.auth),
    firestore: { ...at(ports.firestore), websocketPort: await freePort() },
    functions: at(ports.functions),
    hub: at(await freePort()),
    logging: at(await freePort()),
    eventarc: at(await freePort()),
    tasks: at(await freePort()),
  };
  await writeFile(
    path.join(folder, 'firebase.json'),
    JSON.stringify({ ...config, emulators }),
  );
};

/**
 * Builds the functions, starts the emulators for as long as the script runs, and
 * points this process and its children at them. Run it from the project's root.
 */
export const startEmulators = async (options: EmulatorOptions = {}) => {
  const {
    only = ['auth', 'firestore', 'functions'],
    settings = {},
    flags = [],
  } = options;
  requireEmulatorTools();
  if (!(await run('npm', ['run', 'build', '-s', '-w', 'functions']))) {
    throw new Error('The functions did not build.');
  }
  const ports = options.ports ?? {
    auth: await freePort(),
    firestore: await freePort(),
    functions: await freePort(),
  };
  const folder = path.resolve('out/emulators', String(ports.firestore));
  await prepare(folder, ports, settings);
  const log = path.join(folder, 'emulators.log');
  const scratch = await scratchFolder();

  stillRunning();
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      `--project=${PROJECT}`,
      `--only=${only.join()}`,
      '--non-interactive',
      ...flags,
    ],
    {
      cwd: folder,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        // The CLI gives the functions ten seconds to load, too few on a busy machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        TMPDIR: scratch,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
      // Out of reach of Ctrl-C: a second interrupt would cut its clean shutdown short.
      detached: true,
    },
  );
  const ended = once(cli, 'exit');
  const stop = onlyOnce(async () => {
    cli.kill('SIGINT');
    await ended;
  });
  defer(stop);

  cli.stdout.pipe(createWriteStream(log));
  await new Promise<void>((resolve, reject) => {
    const fail = () =>
      reject(new Error(`The emulators did not start: see ${log}`));
    createInterface(cli.stdout).on('line', line => {
      if (line.includes('Failed to load function definition')) {
        fail();
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
    ended.then(fail, fail);
  });

  const env = environmentFor(ports);
  Object.assign(process.env, env);
  return { ports, env, log, ended, stop };
};
