import {
  getFirestore,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  bookingDoc,
  groupDoc,
  sessionDoc,
} from '../../../../src/domain/documents';
import { LIMITS } from '../../../../src/domain/limits';
import { refusal } from '../refusal';
import { docRef, parseFields } from '../stored';
import { decision } from './decision';
import { earlierVerdict, verdict } from './verdict';

const studentIdsIn = (snapshot: DocumentSnapshot) =>
  groupDoc.shape.studentIds.safeParse(snapshot.get('studentIds')).data ?? [];

const demandSeat = async (
  studentId: string,
  session: DocumentSnapshot,
  transaction: Transaction,
  now: number,
) => {
  const { status, groupId, startsAt } = parseFields(session, sessionDoc);
  if (status === 'cancelled') {
    throw refusal('session-cancelled', 'The session is cancelled');
  }
  // The stored roster lags behind a Verify, so the bookings are read as well, under lock.
  const [group, roster, verified] = await Promise.all([
    docRef('groups', groupId).get(),
    docRef('rosters', session.id).get(),
    transaction.get(
      getFirestore()
        .collection('bookings')
        .where('sessionId', '==', session.id)
        .where('status', '==', 'verified')
        .select('studentId'),
    ),
  ]);
  const seated = new Set<unknown>([
    ...studentIdsIn(startsAt <= now && roster.exists ? roster : group),
    ...verified.docs.map(booking => booking.get('studentId')),
  ]);
  if (!seated.has(studentId) && seated.size >= LIMITS.rosterSize) {
    throw refusal(
      'roster-full',
      `A roster takes at most ${LIMITS.rosterSize} students`,
    );
  }
};

export const decideBooking = decision('decideBooking', {
  schema: bookingDoc,
  source: booking => docRef('sessions', booking.sessionId),
  decide: async ({ input, item, source, caller, transaction, now }) => {
    if (item.status !== 'pending') {
      return earlierVerdict(item, input.decision, caller);
    }
    if (input.decision === 'verified') {
      await demandSeat(item.studentId, source, transaction, now);
    }
    return verdict(input, caller, now);
  },
});
