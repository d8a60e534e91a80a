/** A made-up item for each queue, as the admin panel would add it. */
import type { Doc } from './documents';
import { FEES } from './money';
import type { Random } from './random';
import { QUESTIONS, REPORTS } from './texts';

export interface Arrival {
  id: string;
  student: Doc<'students'>;
  at: number;
  random: Random;
}

export const newBooking = (
  { id, student, at }: Arrival,
  sessionId: string,
): Doc<'bookings'> => ({
  id,
  studentId: student.id,
  sessionId,
  createdAt: at,
  status: 'pending',
});

export const newTicket = ({
  id,
  student,
  at,
  random,
}: Arrival): Doc<'tickets'> => ({
  id,
  studentId: student.id,
  status: 'open',
  messages: [{ authorId: student.id, text: random.pick(QUESTIONS), at }],
});

export const newReport = ({
  id,
  at,
  random,
}: Omit<Arrival, 'student'>): Doc<'moderationItems'> => ({
  id,
  kind: 'question_report',
  preview: random.pick(REPORTS),
  status: 'open',
  createdAt: at,
});

export const newPayment = ({
  id,
  student,
  at,
  random,
}: Arrival): Doc<'paymentItems'> => ({
  id,
  studentId: student.id,
  amountMinor: random.pick(FEES),
  status: 'pending',
  createdAt: at,
});
