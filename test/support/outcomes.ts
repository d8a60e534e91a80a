import { randomUUID } from 'node:crypto';
import { retry } from 'es-toolkit';
import { callerFor } from './callers';
import { addStaff } from './panel';

/** `ok`, or a refusal's code and reason, as in `not-found: no-balance`. */
export const outcomeOf = call =>
  call.then(
    () => 'ok',
    ({ code, details, message }) => `${code}: ${details?.reason ?? message}`,
  );

/** Runs `call` again after each `busy` refusal, up to 5 attempts in total. */
export const retryWhileBusy = call =>
  retry(call, {
    retries: 4,
    shouldRetry: error => error.details?.reason === 'busy',
  });

/** A new staff member, signed in. `decide` makes up an operation id unless given one. */
export const addCaller = async (...staff) => {
  const user = await addStaff(...staff);
  const call = await callerFor(user);
  const decide = (name, { id }, input) => {
    const request = { id, operationId: randomUUID(), ...input };
    return retryWhileBusy(() => call(name, request));
  };
  return { ...user, call, decide };
};
