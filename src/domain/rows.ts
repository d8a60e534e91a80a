/** Documents as the app reads them: with their id and what the server derived. */
import { z } from 'zod';
import {
  bookingDoc,
  feedbackDoc,
  groupDoc,
  lessonDoc,
  MARKS,
  marksByStudent,
  moderationDoc,
  paymentDoc,
  registerDoc,
  sessionDoc,
  ticketDoc,
} from './documents';
import { calendarDay, documentId, instant } from './fields';

/** The branch of a moderation item or alert that belongs to no single branch. */
export const WHOLE_SCHOOL = '*';

const ALERT_KINDS = [
  'booking',
  'moderation',
  'ticket',
  'payment',
  'feedback',
  'room',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const pupil = z.object({ id: documentId, fullName: z.string() });
export type Pupil = z.output<typeof pupil>;

const contact = z.object({ fullName: z.string(), phone: z.string() });

const slot = z.object({
  groupName: z.string(),
  room: z.string(),
  startsAt: instant,
  endsAt: instant,
  cancelled: z.literal(true).optional(),
});
export type Slot = z.output<typeof slot>;

/** A staff member's name; null once they have no staff record. */
const staffName = z.string().nullable();

const queued = {
  branchId: documentId,
  waitingSince: instant,
  decidedByName: staffName,
};

const row = <Own extends z.ZodRawShape, Added extends z.ZodRawShape>(
  own: z.ZodObject<Own>,
  added: Added,
) => z.object({ ...own.shape, id: documentId, derived: z.object(added) });

const schemas = {
  sessions: row(sessionDoc, {
    /** The day it starts on, in its branch's zone. */
    day: calendarDay,
    /** The same day while it is not cancelled, has students and has no register. */
    untakenDay: calendarDay.nullable(),
    cancelled: z.boolean(),
    groupName: z.string(),
    mentorName: staffName,
    topics: z.array(z.string()),
    rosterSize: z.int(),
    attendance: z
      .object({
        present: z.int(),
        late: z.int(),
        absent: z.int(),
        markedBy: documentId,
        markedByName: staffName,
        markedAt: instant,
      })
      .nullable(),
  }),

  /** `rosters/{sessionId}` is the server's from end to end. */
  rosters: z.object({
    id: documentId,
    branchId: documentId,
    mentorId: documentId,
    day: calendarDay,
    /** Midnight at the start of `day`: no marks are taken before it. */
    opensAt: instant,
    studentIds: z.array(documentId),
    /** In name order. `booked` is someone there by a verified booking alone. */
    students: z.array(pupil.extend({ booked: z.boolean() })),
  }),

  registers: registerDoc.extend({ id: documentId }),

  lessons: row(lessonDoc, {
    branchId: documentId,
    /** The group's mentor. */
    mentorId: documentId,
    slot,
  }),

  groups: row(groupDoc, {
    sortName: z.string(),
    mentorName: staffName,
    /** In name order. `recent` is their marks in the last five registers, oldest first. */
    students: z.array(
      pupil.extend({ phone: z.string(), recent: z.array(z.enum(MARKS)) }),
    ),
  }),

  feedback: row(feedbackDoc, {
    branchId: documentId,
    slot,
    students: z.array(pupil),
    marks: marksByStudent,
  }),

  bookings: row(bookingDoc, { ...queued, student: contact, slot }),

  moderationItems: row(moderationDoc, queued),

  tickets: row(ticketDoc, {
    ...queued,
    student: contact,
    lastMessageAt: instant,
    /** The names of the staff who wrote in the thread, by id. */
    authors: z.record(z.string(), z.string()),
    booking: z
      .object({
        status: bookingDoc.shape.status,
        reason: z.string().nullable(),
        slot,
      })
      .nullable(),
  }),

  paymentItems: row(paymentDoc, { ...queued, student: contact }),

  alerts: z.object({
    id: documentId,
    recipientId: documentId,
    kind: z.enum(ALERT_KINDS),
    /** The queue item; for `feedback` and `room`, the session. */
    itemId: documentId,
    branchId: documentId,
    /** The student's name on a booking or a ticket. */
    studentName: z.string().nullable(),
    /** The session of a booking, a feedback item or a room change. */
    slot: slot.nullable(),
    createdAt: instant,
    expiresAt: instant,
    read: z.boolean(),
  }),
};

export type Collection = keyof typeof schemas;
export type Rows = { [C in Collection]: z.output<(typeof schemas)[C]> };
export const ROW_SCHEMAS: { [C in Collection]: z.ZodType<Rows[C]> } = schemas;

export type Session = Rows['sessions'];
export type Roster = Rows['rosters'];
export type Register = Rows['registers'];
export type Group = Rows['groups'];
export type FeedbackItem = Rows['feedback'];
export type Booking = Rows['bookings'];
export type ModerationItem = Rows['moderationItems'];
export type Ticket = Rows['tickets'];
export type PaymentItem = Rows['paymentItems'];
export type StaffAlert = Rows['alerts'];
