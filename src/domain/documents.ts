/** Documents as the admin panel and their owners write them. */
import { z } from 'zod';
import { calendarDay, documentId, instant } from './fields';
import { LIMITS } from './limits';
import { ROLES } from './permissions';
import { isZone } from './time';

export const MARKS = ['present', 'late', 'absent'] as const;
export type Mark = (typeof MARKS)[number];
export const marksByStudent = z.record(z.string(), z.enum(MARKS));
export type Marks = z.output<typeof marksByStudent>;

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];
export const ratingsByStudent = z.record(z.string(), z.literal(RATINGS));
export type Ratings = z.output<typeof ratingsByStudent>;

export const MODERATION_KINDS = ['question_report', 'submission'] as const;
export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;

const decided = {
  reason: z.string().nullish(),
  decidedBy: z.string().nullish(),
  decidedAt: instant.nullish(),
};

export const staffUserDoc = z.object({
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  branchIds: z.array(documentId).max(LIMITS.branchesPerUser),
});

export const permissionMapDoc = z.object({
  permissions: z.array(z.string()),
  issuedAt: instant,
  version: z.int(),
});

export const branchDoc = z.object({
  name: z.string(),
  timeZone: z.string().refine(isZone, 'Not an IANA time zone').nullish(),
  rooms: z.array(z.string()).nullish(),
});

export const groupDoc = z.object({
  branchId: documentId,
  name: z.string(),
  mentorId: documentId,
  studentIds: z.array(documentId),
});

export const studentDoc = z.object({
  fullName: z.string(),
  phone: z.string(),
  branchId: documentId,
});

export const sessionDoc = z.object({
  groupId: documentId,
  branchId: documentId,
  mentorId: documentId,
  room: z.string(),
  startsAt: instant,
  endsAt: instant,
  status: z.enum(['scheduled', 'in_progress', 'done', 'cancelled']),
});

export const lessonDoc = z.object({
  groupId: documentId,
  sessionId: documentId,
  topic: z.string(),
  date: calendarDay,
});

/** `registers/{sessionId}` */
export const registerDoc = z.object({
  groupId: documentId,
  branchId: documentId,
  startsAt: instant,
  marks: marksByStudent,
  markedBy: documentId,
  markedAt: instant,
});
export type RegisterDoc = z.output<typeof registerDoc>;

/** `attendance/{sessionId}_{studentId}` */
export const attendanceDoc = z.object({
  sessionId: documentId,
  studentId: documentId,
  mark: z.enum(MARKS),
  markedBy: documentId,
  markedAt: instant,
});

export const feedbackDoc = z.object({
  sessionId: documentId,
  mentorId: documentId,
  dueAt: instant,
  status: z.enum(['owed', 'done']),
  ratings: ratingsByStudent.default({}),
  comment: z.string().default(''),
});

export const bookingDoc = z.object({
  studentId: documentId,
  sessionId: documentId,
  createdAt: instant,
  status: z.enum(['pending', 'verified', 'rejected']),
  ...decided,
});

export const moderationDoc = z.object({
  kind: z.enum(MODERATION_KINDS),
  preview: z.string(),
  status: z.enum(['open', 'approved', 'rejected']),
  branchId: documentId.nullish(),
  ...decided,
});

export const ticketDoc = z.object({
  studentId: documentId,
  bookingId: documentId.nullish(),
  status: z.enum(TICKET_STATUSES),
  messages: z.array(
    z.object({ authorId: z.string(), text: z.string(), at: instant }),
  ),
  /** How many messages the thread had when staff last closed it. */
  closedWith: z.int().nullish(),
  ...decided,
});

export const paymentDoc = z.object({
  studentId: documentId,
  amountMinor: z.int(),
  status: z.enum(['pending', 'confirmed', 'flagged']),
  ...decided,
});
