import { z } from 'zod';
import * as docs from '../../src/domain/documents';
import { documentId, instant } from '../../src/domain/fields';

/** What the seed writes: the admin panel's documents, and the registers of past sessions. */
const schemas = {
  branches: docs.branchDoc,
  staffUsers: docs.staffUserDoc,
  students: docs.studentDoc,
  groups: docs.groupDoc,
  sessions: docs.sessionDoc,
  lessons: docs.lessonDoc,
  registers: docs.registerDoc,
  attendance: docs.attendanceDoc,
  feedback: docs.feedbackDoc,
  bookings: docs.bookingDoc,
  moderationItems: docs.moderationDoc.extend({ createdAt: instant }),
  tickets: docs.ticketDoc,
  paymentItems: docs.paymentDoc.extend({ createdAt: instant }),
  balances: z.object({
    studentId: documentId,
    amountMinor: z.int(),
    currency: z.literal('UZS'),
    readAt: instant,
  }),
};

export type Seeded = keyof typeof schemas;
type Fields = { [C in Seeded]: z.output<(typeof schemas)[C]> };
export type Doc<C extends Seeded> = Fields[C] & { id: string };
export type School = { [C in Seeded]: Doc<C>[] };

export const SCHEMAS: { [C in Seeded]: z.ZodType<Fields[C], object> } = schemas;
export const SEEDED = z.object(schemas).keyof().options;
