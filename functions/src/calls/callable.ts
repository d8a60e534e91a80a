import { toUSVString } from 'node:util';
import { isPlainObject, mapValues } from 'es-toolkit';
import {
  HttpsError,
  onCall,
  type CallableRequest,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { defineInt } from 'firebase-functions/params';
import { z } from 'zod';
import {
  CALLS,
  type CallName,
  type Gives,
  type Takes,
} from '../../../src/domain/calls';
import { faultsOf } from '../derive/unusable';
import { demandPermission, readCaller, type Caller } from './caller';
import { refusal } from './refusal';

/** The CLI asks for any parameter that no `.env` file names, so `functions/.env` names this one. */
const warmInstances = defineInt('WARM_INSTANCES', { default: 0 });

/** Replaces lone surrogates in the string values of `data` with U+FFFD: Firestore stores only valid UTF-8. */
const replaceLoneSurrogates = (data: unknown) =>
  isPlainObject(data)
    ? mapValues(data, (value: unknown) =>
        typeof value === 'string' ? toUSVString(value) : value,
      )
    : data;

/** Without `details.reason`, the client SDK reports a server error and a network failure alike. */
const rethrowWithReason = (error: unknown): never => {
  if (error instanceof HttpsError) {
    throw error;
  }
  logger.error('Unhandled error in a callable', error);
  throw refusal('unexpected', 'Internal server error');
};

/** A function that answers only staff who hold its permission and send what it takes. */
export const callable = <Name extends CallName>(
  name: Name,
  answer: (input: Takes[Name], caller: Caller) => Promise<Gives[Name]>,
) => {
  const handleRequest = async ({ auth, data }: CallableRequest<unknown>) => {
    const { permission, takes, gives } = CALLS[name];
    if (!auth) {
      throw refusal('signed-out', 'Sign in first');
    }
    const caller = await readCaller(auth.uid);
    if (permission) {
      demandPermission(caller, permission);
    }
    const input = takes.safeParse(replaceLoneSurrogates(data ?? {}));
    if (!input.success) {
      throw refusal('bad-input', faultsOf(input.error));
    }
    return z.encode(gives, await answer(input.data, caller));
  };
  return onCall<unknown>({ minInstances: warmInstances }, request =>
    handleRequest(request).catch(rethrowWithReason),
  );
};
