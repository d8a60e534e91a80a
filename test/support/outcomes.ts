import { randomUUID } from 'node:crypto';
import { callerFor } from './callers';
import { addStaff } from './panel';

/** `ok`, or a refusal's code and reason, as in `not-found: no-balance`. */
export const outcomeOf = call =>
  call.then(
    () => 'ok',
    ({ code, details, message }) => `${code}: ${details?.reason ?? message}`,
  );

/** Tries again while the server says that it is busy, as a person would. */
const insisting = async (call, tries = 5) => {
  try {
    return await call();
  } catch (error) {
    if (error.details?.reason !== 'busy' || tries === 1) {
      throw error;
    }
    return insisting(call, tries - 1);
  }
};

/** A new staff member, signed in. `decide` makes up an operation id unless given one. */
export const addCaller = async (...staff) => {
  const user = await addStaff(...staff);
  const call = await callerFor(user);
  const decide = (name, { id }, input) => {
    const request = { id, operationId: randomUUID(), ...input };
    return insisting(() => call(name, request));
  };
  return { ...user, call, decide };
};
