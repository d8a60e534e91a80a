import { randomInt, randomUUID } from 'node:crypto';
import { maxBy } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import {
  newBooking,
  newPayment,
  newReport,
  newTicket,
  type Arrival,
} from '../seed/newItems';
import { upcomingAt } from '../seed/queues';
import { createRandom } from '../seed/random';
import { readDocs, writeDocs } from '../seed/store';
import { FOLLOW_UPS } from '../seed/texts';
import type { WorkKind } from './contract';

/** Writes as the admin panel would, and says what it did. */
type Adder = (db: Firestore, branchId: string) => Promise<string>;

const SOONEST = 5;
const random = createRandom(randomInt(2 ** 31));

const atBranch = <C extends 'students' | 'sessions' | 'groups'>(
  db: Firestore,
  collection: C,
  branchId: string,
) => readDocs(db, collection, all => all.where('branchId', '==', branchId));

const anyOf = <T>(items: T[], what: string) => {
  if (!items.length) {
    throw new Error(`This branch has no ${what}.`);
  }
  return random.pick(items);
};

const justNow = () => ({ id: randomUUID(), at: Date.now(), random });

const arrivalAt = async (
  db: Firestore,
  branchId: string,
  except: string[] = [],
): Promise<Arrival> => {
  const students = await atBranch(db, 'students', branchId);
  const others = students.filter(({ id }) => !except.includes(id));
  return { ...justNow(), student: anyOf(others, 'students to choose from') };
};

export const NEW_WORK: Record<WorkKind, Adder> = {
  booking: async (db, branchId) => {
    const sessions = upcomingAt(
      branchId,
      await atBranch(db, 'sessions', branchId),
      Date.now(),
    );
    const session = anyOf(sessions.slice(0, SOONEST), 'sessions to book');
    const group = (await atBranch(db, 'groups', branchId)).find(
      ({ id }) => id === session.groupId,
    );
    const arrival = await arrivalAt(db, branchId, group?.studentIds);
    await writeDocs(db, 'bookings', [newBooking(arrival, session.id)]);
    return `${arrival.student.fullName} booked ${group?.name ?? 'a session'}.`;
  },

  ticket: async (db, branchId) => {
    const arrival = await arrivalAt(db, branchId);
    await writeDocs(db, 'tickets', [newTicket(arrival)]);
    return `${arrival.student.fullName} opened a ticket.`;
  },

  // In the thread that moved last, which is likely the one on screen.
  message: async (db, branchId) => {
    const tickets = await readDocs(db, 'tickets', all =>
      all.where('derived.branchId', '==', branchId),
    );
    const ticket = maxBy(tickets, ({ messages, decidedAt }) =>
      Math.max(messages.at(-1)?.at ?? 0, decidedAt ?? 0),
    );
    if (!ticket) {
      throw new Error('This branch has no tickets.');
    }
    const message = {
      authorId: ticket.studentId,
      text: random.pick(FOLLOW_UPS),
      at: new Date(),
    };
    await db
      .collection('tickets')
      .doc(ticket.id)
      .update({ messages: FieldValue.arrayUnion(message) });
    const student = await db.collection('students').doc(ticket.studentId).get();
    return `${student.get('fullName')} wrote in their ticket.`;
  },

  report: async (db, branchId) => {
    await writeDocs(db, 'moderationItems', [
      { ...newReport(justNow()), branchId },
    ]);
    return 'A question was reported.';
  },

  payment: async (db, branchId) => {
    const arrival = await arrivalAt(db, branchId);
    await writeDocs(db, 'paymentItems', [newPayment(arrival)]);
    return `${arrival.student.fullName} made a payment.`;
  },
};
