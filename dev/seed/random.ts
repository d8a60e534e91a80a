import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The item at an index that wraps round, either way. */
export const cycle = <T>(items: readonly T[], index: number): T => {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new Error('There is nothing to choose from.');
  }
  return item;
};

/** The same seed gives the same draws. */
export const createRandom = (seed: number) => {
  const generator = mersenne(seed);
  const between = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    between,
    pick: <T>(items: readonly T[]) =>
      cycle(items, between(1, items.length || 1)),
    percent: (chance: number) => between(1, 100) <= chance,
  };
};

export type Random = ReturnType<typeof createRandom>;
