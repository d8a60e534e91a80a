import {
  ROW_SCHEMAS,
  type AlertKind,
  type Collection,
  type Rows,
  type Slot,
} from '../../../src/domain/rows';
import { touches, type Change } from '../derive/change';
import { createSlot } from '../derive/collections/slots';

export interface Subject {
  itemId: string;
  branchId: string;
  studentName?: string;
  slot?: Slot;
  /** The one person to tell. If left out, everyone who may act is told. */
  mentorId?: string;
}

interface Topic {
  isNews: (change: Change) => boolean;
  /** False if the document no longer calls for an alert, undefined if it is not complete. */
  subjectOf: (data: unknown) => Subject | false | undefined;
}

const topic = <C extends Collection>(
  collection: C,
  isNews: Topic['isNews'],
  about: (row: Rows[C]) => Subject | false,
): Topic => ({
  isNews,
  subjectOf: data => {
    const row = ROW_SCHEMAS[collection].safeParse(data).data;
    return row && about(row);
  },
});

type Queued =
  'bookings' | 'moderationItems' | 'tickets' | 'paymentItems' | 'feedback';

/** An item is news when it starts to wait, be it new, back again or handed to another mentor. */
const waiting = <C extends Queued>(
  collection: C,
  status: Rows[C]['status'],
  details?: (row: Rows[C]) => Partial<Subject>,
) =>
  topic(
    collection,
    change =>
      change.after.get('status') === status &&
      touches(change, 'status', 'mentorId'),
    row =>
      row.status === status && {
        itemId: row.id,
        branchId: row.derived.branchId,
        ...details?.(row),
      },
  );

export const TOPICS: Record<AlertKind, Topic> = {
  booking: waiting('bookings', 'pending', ({ derived }) => ({
    studentName: derived.student.fullName,
    slot: derived.slot,
  })),
  moderation: waiting('moderationItems', 'open'),
  ticket: waiting('tickets', 'open', ({ derived }) => ({
    studentName: derived.student.fullName,
  })),
  payment: waiting('paymentItems', 'pending'),
  feedback: waiting('feedback', 'owed', ({ sessionId, mentorId, derived }) => ({
    itemId: sessionId,
    mentorId,
    slot: derived.slot,
  })),
  room: topic(
    'sessions',
    change => change.before.exists && touches(change, 'room'),
    ({ derived, ...session }) =>
      !derived.cancelled &&
      session.endsAt > Date.now() && {
        itemId: session.id,
        branchId: session.branchId,
        mentorId: session.mentorId,
        slot: createSlot({ ...session, groupName: derived.groupName }),
      },
  ),
};
