import type { DeviceStorage } from '../../../src/offline/shelf';

type RunOperation = <T>(name: string, execute: () => T) => Promise<T>;

const runImmediately: RunOperation = async (_name, execute) => execute();

/** An AsyncStorage over `items`. `runOperation` controls when each call takes effect. */
export const createMemoryStorage = (
  items: Map<string, string>,
  runOperation = runImmediately,
): DeviceStorage => ({
  getAllKeys: () => runOperation('getAllKeys', () => [...items.keys()]),
  getMany: keys =>
    runOperation('getMany', () =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    ),
  setItem: (key, value) =>
    runOperation('setItem', () => {
      items.set(key, value);
    }),
  removeMany: keys =>
    runOperation('removeMany', () => keys.forEach(key => items.delete(key))),
});
