/** The bookings, tickets and moderation items that every generated school starts with. */
import { sortBy } from 'es-toolkit';
import { DAY, HOUR, MINUTE } from '../../src/domain/time';
import { CLASSMATES, VISITORS } from './cast';
import type { Doc } from './documents';
import { LOGINS } from './logins';
import { cycle } from './random';
import { REPORTS, SUBMISSIONS } from './texts';

type Student = Doc<'students'>;
type Ticket = Doc<'tickets'>;
type Item = Doc<'moderationItems'>;

const bookingIdOf = ({ id }: Student) => `booking-${id}`;

/** A branch's sessions that have not begun, soonest first. */
export const upcomingAt = (
  branchId: string,
  sessions: Doc<'sessions'>[],
  now: number,
) =>
  sortBy(
    sessions.filter(
      session =>
        session.branchId === branchId &&
        session.status === 'scheduled' &&
        session.startsAt > now,
    ),
    ['startsAt'],
  );

/** Three are pending at Chilonzor, and one at Yunusobod. */
export const sampleBookings = (
  sessions: Doc<'sessions'>[],
  now: number,
): Doc<'bookings'>[] => {
  const booking = (student: Student, nth: number, ago: number) => ({
    id: bookingIdOf(student),
    studentId: student.id,
    sessionId: cycle(upcomingAt(student.branchId, sessions, now), nth).id,
    createdAt: now - ago,
    status: 'pending' as const,
  });
  const decided = { decidedBy: LOGINS.areaManager.id, decidedAt: now - DAY };
  return [
    booking(VISITORS.malika, 1, 290 * MINUTE),
    booking(VISITORS.sardor, 4, 130 * MINUTE),
    booking(VISITORS.nilufar, 9, 35 * MINUTE),
    booking(VISITORS.otherAziz, 2, 70 * MINUTE),
    {
      ...booking(VISITORS.otherSardor, 0, 27 * HOUR),
      ...decided,
      status: 'verified',
    },
    {
      ...booking(VISITORS.kseniya, 1, 26 * HOUR),
      ...decided,
      status: 'rejected',
      reason: 'Group is full',
    },
  ];
};

export const sampleTickets = (now: number): Ticket[] => {
  /** The student writes first, then they and support take turns. */
  const ticket = (
    { id }: Student,
    status: Ticket['status'],
    lastAgo: number,
    texts: string[],
  ) => ({
    id: `ticket-${id}`,
    studentId: id,
    status,
    messages: texts.map((text, turn) => ({
      authorId: turn % 2 ? LOGINS.support.id : id,
      text,
      at: now - lastAgo - (texts.length - 1 - turn) * 9 * MINUTE,
    })),
  });
  return [
    {
      ...ticket(VISITORS.malika, 'open', 12 * MINUTE, [
        'I booked a class but it still says pending. Should I come?',
        'Yes, please come. I’m asking the branch to confirm it now.',
        'Thank you! Which room?',
      ]),
      bookingId: bookingIdOf(VISITORS.malika),
    },
    {
      ...ticket(VISITORS.kseniya, 'open', 2 * HOUR, [
        'Здравствуйте! Мою запись отклонили. Есть ли места в другой группе на этой неделе?',
      ]),
      bookingId: bookingIdOf(VISITORS.kseniya),
    },
    ticket(CLASSMATES.jasur, 'answered', 20 * HOUR, [
      'Assalomu alaykum. Toʻlov qildim, lekin balansimda koʻrinmayapti.',
      'Vaalaykum assalom! Moliya boʻlimi tekshiryapti. Chekni filialga olib kela olasizmi?',
    ]),
    ticket(CLASSMATES.sevara, 'closed', 3 * DAY, [
      'I think I left my calculator in room 204.',
      'A grey Casio? It is at the front desk.',
      'That’s the one. I’ve picked it up, thank you!',
      'Glad to hear it. Good luck with the mock test.',
    ]),
  ];
};

export const sampleModeration = (now: number): Item[] =>
  (
    [
      ['question_report', REPORTS[0], 190],
      ['submission', SUBMISSIONS[0], 130],
      ['question_report', REPORTS[2], 75],
      ['submission', SUBMISSIONS[1], 40],
      ['question_report', REPORTS[3], 8],
    ] as const
  ).map(([kind, preview, minutes], index) => ({
    id: `moderation-${index + 1}`,
    kind,
    preview,
    status: 'open',
    createdAt: now - minutes * MINUTE,
  }));
