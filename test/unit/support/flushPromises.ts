import { setImmediate } from 'node:timers';

/** Resolves once the microtask queue is empty, with real or fake timers. */
export const flushPromises = () =>
  new Promise<void>(resolve => setImmediate(resolve));
