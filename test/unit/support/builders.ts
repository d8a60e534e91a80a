/** Valid domain objects with default values, for tests to override. */
import type { Access } from '../../../src/domain/calls';
import { ROLE_DEFAULTS } from '../../../src/domain/permissions';
import type { PaymentItem, Session, Ticket } from '../../../src/domain/rows';
import { getCalendarDay, DEFAULT_ZONE, HOUR } from '../../../src/domain/time';

/** Friday 8 January 2027, 10:00 in Tashkent. */
export const START_TIME = Date.parse('2027-01-08T05:00Z');
export const BRANCH_ID = 'chilonzor';

export const buildAccess = (overrides: Partial<Access> = {}): Access => ({
  userId: 'aziza',
  permissions: [...ROLE_DEFAULTS.mentor],
  issuedAt: START_TIME,
  version: 1,
  profile: { displayName: 'Mentor', email: 'a@example.com', role: 'mentor' },
  branches: [
    { id: BRANCH_ID, name: 'Chilonzor', timeZone: DEFAULT_ZONE, rooms: [] },
  ],
  readAt: START_TIME,
  ...overrides,
});

export const buildSession = (overrides: Partial<Session> = {}): Session => {
  const { startsAt = START_TIME, status = 'scheduled' } = overrides;
  return {
    id: 'session-1',
    groupId: 'group-1',
    branchId: BRANCH_ID,
    mentorId: 'aziza',
    room: '204',
    startsAt,
    endsAt: startsAt + HOUR,
    status,
    derived: {
      day: getCalendarDay(startsAt, DEFAULT_ZONE),
      untakenDay: null,
      cancelled: status === 'cancelled',
      groupName: 'IELTS B2',
      mentorName: null,
      topics: [],
      rosterSize: 0,
      attendance: null,
    },
    ...overrides,
  };
};

const QUEUE_FIELDS = {
  branchId: BRANCH_ID,
  waitingSince: START_TIME,
  decidedByName: null,
  student: { fullName: 'Otabek Gʻulomov', phone: '+998901234567' },
};

export const buildTicket = (overrides: Partial<Ticket> = {}): Ticket => ({
  id: 'ticket-1',
  studentId: 'student-1',
  status: 'open',
  messages: [{ authorId: 'student-1', text: 'Salom', at: START_TIME }],
  derived: {
    ...QUEUE_FIELDS,
    lastMessageAt: START_TIME,
    authors: {},
    booking: null,
  },
  ...overrides,
});

export const buildPayment = (
  overrides: Partial<PaymentItem> = {},
): PaymentItem => ({
  id: 'payment-1',
  studentId: 'student-1',
  amountMinor: 120_000_000,
  status: 'pending',
  derived: QUEUE_FIELDS,
  ...overrides,
});
