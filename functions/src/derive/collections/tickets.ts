import { takeRightWhile, uniq } from 'es-toolkit';
import type { z } from 'zod';
import { ticketDoc } from '../../../../src/domain/documents';
import { derivedRow } from '../derivation';
import type { Sources } from '../sources';
import { Unusable } from '../unusable';
import { namedSession, createSlot } from './slots';

/** The student's messages since staff last wrote. */
export const unanswered = ({
  studentId,
  messages,
}: z.output<typeof ticketDoc>) =>
  takeRightWhile(messages, ({ authorId }) => authorId === studentId);

/** A ticket is worth answering even if its booking's session is gone. */
const sessionIfAny = (id: string, sources: Sources) =>
  namedSession(id, sources).catch(error => {
    if (error instanceof Unusable) {
      return undefined;
    }
    throw error;
  });

export const tickets = derivedRow('tickets', {
  schema: ticketDoc,
  gather: async ({ studentId, bookingId, decidedBy, messages }, sources) => {
    const authorIds = uniq(messages.map(({ authorId }) => authorId)).filter(
      id => id !== studentId,
    );
    const [student, authors, decider, booking] = await Promise.all([
      sources.need('students', studentId),
      sources.findAll('staffUsers', authorIds),
      sources.find('staffUsers', decidedBy),
      sources.find('bookings', bookingId),
    ]);
    const session = booking && (await sessionIfAny(booking.sessionId, sources));
    return { student, authorIds, authors, decider, booking, session };
  },
  derive: (
    ticket,
    { student, authorIds, authors, decider, booking, session },
  ) => {
    const lastMessageAt = ticket.messages.at(-1)?.at ?? ticket.storedAt;
    return {
      branchId: student.branchId,
      waitingSince: unanswered(ticket)[0]?.at ?? lastMessageAt,
      lastMessageAt,
      decidedByName: decider?.displayName ?? null,
      student: { fullName: student.fullName, phone: student.phone },
      authors: Object.fromEntries(
        authors.map(({ id, displayName }) => [id, displayName]),
      ),
      booking:
        booking && session
          ? {
              status: booking.status,
              reason: booking.reason ?? null,
              slot: createSlot(session),
            }
          : null,
      authorIds,
      sessionId: booking?.sessionId ?? null,
      groupId: session?.groupId ?? null,
    };
  },
});
