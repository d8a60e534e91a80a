import { TimeoutError, withTimeout } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import { createStore } from 'zustand/vanilla';
import { asFailure, Failure, type FailureReason } from '../domain/failure';
import { refusalDetails } from '../domain/refusals';
import { SECOND } from '../domain/time';

const DEADLINE = 8 * SECOND;

/** Whether our own server answers, whatever the radio says. */
export const reachable = createStore(() => true);

export const requestsInFlight = createStore(() => 0);

let answersHeard = 0;

/**
 * The SDK's codes that mean a real answer. It has many for the lack of one
 * (`unknown`, `functions/internal`, a Wi-Fi login page's), so the rest are "offline".
 */
const REASONS: Record<string, FailureReason> = {
  'permission-denied': 'denied',
  'not-found': 'not-found',
  aborted: 'busy',
  'resource-exhausted': 'busy',
  'functions/resource-exhausted': 'busy',
  'failed-precondition': 'unexpected',
  'invalid-argument': 'unexpected',
  'auth/invalid-credential': 'wrong-login',
  'auth/wrong-password': 'wrong-login',
  'auth/user-not-found': 'wrong-login',
  'auth/invalid-email': 'bad-email',
  'auth/too-many-requests': 'too-many-tries',
  'auth/user-disabled': 'disabled',
  'auth/user-token-expired': 'signed-out',
  'auth/operation-not-allowed': 'unexpected',
};

const explain = (error: unknown): Failure => {
  if (error instanceof FirebaseError) {
    const refusal = refusalDetails.safeParse(
      'details' in error && error.details,
    ).data;
    // When it cannot refresh the token, the SDK sends a callable without one.
    return refusal && refusal.reason !== 'signed-out'
      ? new Failure(refusal.reason, refusal)
      : new Failure(REASONS[error.code] ?? 'offline');
  }
  return error instanceof TimeoutError
    ? new Failure('offline')
    : asFailure(error);
};

/** Every call to the server goes through here: it ends in time, and fails only with a Failure. */
export const request = async <T>(
  run: () => Promise<T>,
  deadline = DEADLINE,
): Promise<T> => {
  const heardBefore = answersHeard;
  let answered = true;
  requestsInFlight.setState(count => count + 1);
  try {
    return await withTimeout(run, deadline);
  } catch (error) {
    const failure = explain(error);
    answered = failure.reason !== 'offline';
    throw failure;
  } finally {
    answersHeard += Number(answered);
    // One request that hung while later ones were answered says nothing of the signal now.
    if (answered || answersHeard === heardBefore) {
      reachable.setState(answered);
    }
    requestsInFlight.setState(count => count - 1);
  }
};
