import type { z } from 'zod';

/** A document is malformed, or lacks a source. Trying again will not help. */
export class Unusable extends Error {}

/** Names the fields at fault and never their values, which may be amounts. */
export const faultsOf = ({ issues }: z.ZodError): string =>
  issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');

export const wellFormed = <Doc>(schema: z.ZodType<Doc>, data: unknown): Doc => {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new Unusable(faultsOf(result.error));
  }
  return result.data;
};

/** What made a document unusable. Any other error is thrown on. */
export const problemIn = (error: unknown): string => {
  if (error instanceof Unusable) {
    return error.message;
  }
  throw error;
};
