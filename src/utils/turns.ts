import { Mutex } from 'es-toolkit';

/** Gives a function that runs the steps handed to it one after another. */
export const createTurns = () => {
  const mutex = new Mutex();
  return async <T>(step: () => Promise<T>): Promise<T> => {
    await mutex.acquire();
    return step().finally(() => mutex.release());
  };
};
