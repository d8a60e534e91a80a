import type { RefusalReason } from './refusals';

/** Why the server would not take a register or feedback that waited in the outbox. */
export const OUTBOX_REFUSALS = [
  'access-changed',
  'denied',
  'not-found',
  'session-cancelled',
  'later-day',
  'register-taken',
  'newer-save',
  'roster-changed',
  'feedback-done',
] as const;
export type OutboxRefusal = (typeof OUTBOX_REFUSALS)[number];

export type FailureReason =
  | RefusalReason
  | OutboxRefusal
  | 'offline'
  | 'not-ready'
  | 'storage'
  | 'wrong-login'
  | 'bad-email'
  | 'no-password'
  | 'too-many-tries'
  | 'disabled';

/** The one kind of error that screens see. */
export class Failure extends Error {
  readonly reason: FailureReason;
  /** Who got there first, and the status that they gave the item. */
  readonly by: string | null;
  readonly status: string | null;

  constructor(
    reason: FailureReason,
    { by, status }: { by?: string | null; status?: string | null } = {},
  ) {
    super(reason);
    this.reason = reason;
    this.by = by ?? null;
    this.status = status ?? null;
  }
}

export const asFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure('unexpected');

export const failedFor = (
  error: unknown,
  ...reasons: FailureReason[]
): boolean => reasons.includes(asFailure(error).reason);

/** A refusal after which the permission map is worth reading again. */
export const questionsAccess = (error: unknown): boolean =>
  failedFor(error, 'denied', 'missing-permission', 'other-branch', 'not-staff');
