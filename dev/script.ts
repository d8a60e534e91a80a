/** A command-line script that stops all it started, however it ends. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { once as onlyOnce } from 'es-toolkit';

const cleanups: (() => unknown)[] = [];
const ending = new AbortController();

/** Throws once the script is ending, so that nothing new starts behind its cleanups. */
export const stillRunning = () => ending.signal.throwIfAborted();

const end = onlyOnce(async () => {
  ending.abort();
  while (cleanups.length) {
    await Promise.resolve().then(cleanups.pop()).catch(console.error);
  }
  process.exit();
});

const fail = (error: unknown) => {
  if (!ending.signal.aborted) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  return end();
};

const watchForTheEnd = onlyOnce(() => {
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(name, end);
  }
  // The terminal, or the pipe, was closed.
  process.stdout.on('error', end);
  process.stderr.on('error', end);
  process.on('uncaughtException', fail);
});

/** Runs when the script ends, also by Ctrl-C or an error. The last one given runs first. */
export const defer = (cleanup: () => unknown) => {
  watchForTheEnd();
  cleanups.push(cleanup);
};

/** An empty folder that is removed when the script ends. */
export const scratchFolder = async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'bugun-'));
  defer(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

/** Runs a program on this terminal and tells whether it succeeded. */
export const run = async (program: string, args: string[]) => {
  stillRunning();
  const child = spawn(program, args, { stdio: 'inherit' });
  const ended = once(child, 'exit');
  defer(() => child.kill('SIGINT') && ended);
  const [code] = await ended;
  stillRunning();
  return code === 0;
};

/** A failure is worded in one line: its message. */
export const runScript = (main: () => Promise<unknown>) => {
  void main().then(end, fail);
};
