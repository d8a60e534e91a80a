import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import config from './firebase.json';

export const PROJECT = 'demo-bugun';
const HOST = '127.0.0.1';

export interface Ports {
  auth: number;
  firestore: number;
  functions: number;
}

interface Options {
  /** Free ports are taken if none are given. */
  ports?: Ports;
  only?: (keyof Ports)[];
  /** The functions' settings, as their `.env` file would hold them. */
  settings?: Record<string, string>;
  /** More arguments for `firebase emulators:start`. */
  flags?: string[];
}

const freePort = () => getPort({ host: HOST });
const at = (port: number) => ({ host: HOST, port });

/** Each run gets its own copy of the rules and functions, so several can run at once. */
const prepare = async (
  folder: string,
  ports: Ports,
  settings: Record<string, string>,
) => {
  execSync('npm run build --workspace functions');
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

/** Builds the functions and starts the emulators. Run it from the project's root. */
export const startEmulators = async (options: Options = {}) => {
  const {
    only = ['auth', 'firestore', 'functions'],
    settings = {},
    flags = [],
  } = options;
  const ports = options.ports ?? {
    auth: await freePort(),
    firestore: await freePort(),
    functions: await freePort(),
  };
  const folder = path.resolve('out/emulators', String(ports.firestore));
  await prepare(folder, ports, settings);
  const scratch = await mkdtemp(path.join(tmpdir(), 'bugun-'));
  const log = path.join(folder, 'emulators.log');

  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--project',
      PROJECT,
      '--only',
      only.join(),
      '--non-interactive',
      ...flags,
    ],
    {
      cwd: folder,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        TMPDIR: scratch,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ended = once(cli, 'exit');
  cli.stdout.pipe(createWriteStream(log));
  await new Promise<void>((resolve, reject) => {
    cli.stdout.on(
      'data',
      chunk => String(chunk).includes('All emulators ready') && resolve(),
    );
    void ended.then(() =>
      reject(new Error(`The emulators did not start: see ${log}`)),
    );
  });

  return {
    ports,
    log,
    /** Points the Admin SDK, and the tests, at these emulators. */
    env: {
      GCLOUD_PROJECT: PROJECT,
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
      FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
      FUNCTIONS_EMULATOR_HOST: `${HOST}:${ports.functions}`,
    },
    stop: async () => {
      cli.kill('SIGINT');
      await ended;
      await rm(scratch, { recursive: true, force: true });
    },
  };
};
