import { z } from 'zod';

/** Each cause for which a callable says no, and the error code that it travels under. */
export const REFUSAL_CODES = {
  'signed-out': 'unauthenticated',
  'not-staff': 'permission-denied',
  'missing-permission': 'permission-denied',
  'other-branch': 'permission-denied',
  'bad-input': 'invalid-argument',
  'not-found': 'not-found',
  'no-balance': 'not-found',
  'already-handled': 'failed-precondition',
  /** The caller themselves decided it earlier, another way. */
  'already-decided': 'failed-precondition',
  'room-taken': 'failed-precondition',
  'unknown-room': 'failed-precondition',
  'session-over': 'failed-precondition',
  'session-cancelled': 'failed-precondition',
  'roster-full': 'failed-precondition',
  'unseen-messages': 'failed-precondition',
  'thread-full': 'failed-precondition',
  'too-many-branches': 'failed-precondition',
  malformed: 'failed-precondition',
  busy: 'failed-precondition',
  'amount-changed': 'failed-precondition',
  unexpected: 'internal',
} as const;
export type RefusalReason = keyof typeof REFUSAL_CODES;

/** A refusal's `details`. */
export const refusalDetails = z.object({
  reason: z.custom<RefusalReason>(
    value => typeof value === 'string' && Object.hasOwn(REFUSAL_CODES, value),
  ),
  /** With `already-handled` and `already-decided`: who did it, by name, and the status that they gave it. */
  by: z.string().nullish(),
  status: z.string().nullish(),
});
export type RefusalDetails = z.output<typeof refusalDetails>;
