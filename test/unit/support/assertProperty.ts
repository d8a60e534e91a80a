import fc from 'fast-check';

/** Takes the arguments of `fc.property`, and checks it with a fixed seed. */
export const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 500 });
