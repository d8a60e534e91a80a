import { z } from 'zod';
import { Failure } from './failure';

const address = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));

export const cleanEmail = (typed: string): string => {
  const { data } = address.safeParse(typed);
  if (!data) {
    throw new Failure('bad-email');
  }
  return data;
};
