/** `MODEL_RUNS` sets the number of histories, and `MODEL_SEED` the seed. */
import fc from 'fast-check';
import { MINUTE, SECOND } from '../../../src/domain/time';
import { history } from './model/arbitraries';
import { runHistory } from './model/runHistory';

const numRuns = Number(process.env.MODEL_RUNS ?? 200);
const seed = Number(process.env.MODEL_SEED ?? 1);
const timeLimitMs = numRuns * SECOND;

test(
  `the invariants hold throughout ${numRuns} random histories`,
  () =>
    fc.assert(fc.asyncProperty(history, runHistory), {
      numRuns,
      seed,
      // Reports a partly shrunk counterexample before Jest's timeout can hide it.
      plugins: [
        fc.interruptAfterTimeLimit(timeLimitMs, { failOnInterrupt: true }),
      ],
    }),
  timeLimitMs + MINUTE,
);
