import { FieldValue } from 'firebase-admin/firestore';
import { staffUserDoc } from '../../../../src/domain/documents';
import { documentId } from '../../../../src/domain/fields';
import type { Caller } from '../caller';
import { refusal } from '../refusal';
import { docRef } from '../stored';
import type { Outcome } from './decision';

/** Gives an item its new status, signed by the caller. */
export const verdict = (
  { decision: status, reason }: { decision: string; reason?: string | null },
  { userId }: Caller,
  now: number,
  more: Outcome['changes'] = {},
): Outcome => ({
  status,
  changes: {
    status,
    decidedBy: userId,
    decidedAt: new Date(now),
    reason: reason || FieldValue.delete(),
    ...more,
  },
});

interface Decided {
  status: string;
  decidedBy?: string | null;
  decidedAt?: number | null;
}

const nameOf = async (userId: unknown) => {
  const { data: id } = documentId.safeParse(userId);
  const staff = id ? await docRef('staffUsers', id).get() : undefined;
  const name = staffUserDoc.shape.displayName.safeParse(
    staff?.get('displayName'),
  );
  return name.data ?? null;
};

/** For an item already decided: success if that was the caller deciding the same, or else a refusal. */
export const earlierVerdict = async (
  { status, decidedBy, decidedAt }: Decided,
  wanted: string,
  caller: Caller,
): Promise<Outcome> => {
  if (decidedBy !== caller.userId) {
    throw refusal(
      'already-handled',
      'Already handled by another staff member',
      { by: await nameOf(decidedBy), status },
    );
  }
  if (status !== wanted) {
    throw refusal('already-decided', `You have already ${status} this`, {
      by: caller.profile.displayName,
      status,
    });
  }
  return { status, at: decidedAt };
};
