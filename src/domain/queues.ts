import {
  lessonsOn,
  openModeration,
  owedFeedback,
  paymentsIn,
  pendingBookings,
  sessionsOn,
  ticketsIn,
} from './lists';
import type { Permission } from './permissions';
import type { AlertKind } from './rows';
import { pinned, type Selection } from './selection';
import { may, type Viewer } from './viewer';

/** In the Board's order. */
export const QUEUE_NAMES = [
  'sessions',
  'bookings',
  'feedback',
  'lessons',
  'moderation',
  'tickets',
  'payments',
] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

interface Queue {
  /** Brings the tile, the count and the list. */
  permission: Permission;
  /** The rows that the tile counts. */
  waiting: (viewer: Viewer, at: number) => Selection;
  /** Worked by several people: it stands on the Queues tab, with its longest wait. */
  shared: boolean;
  icon: string;
  tone: string;
  route: string;
}

export const QUEUES = {
  sessions: {
    permission: 'session.read',
    waiting: (viewer, at) =>
      pinned(sessionsOn(viewer, at), 'derived.cancelled', false),
    shared: false,
    icon: 'calendar-clock',
    tone: 'brand',
    route: 'Sessions',
  },
  bookings: {
    permission: 'booking.read',
    waiting: pendingBookings,
    shared: true,
    icon: 'calendar-check',
    tone: 'good',
    route: 'Bookings',
  },
  feedback: {
    permission: 'feedback.write',
    waiting: owedFeedback,
    shared: false,
    icon: 'star-outline',
    tone: 'warn',
    route: 'FeedbackOwed',
  },
  lessons: {
    permission: 'lesson.read',
    waiting: lessonsOn,
    shared: false,
    icon: 'book-open-variant',
    tone: 'info',
    route: 'Lessons',
  },
  moderation: {
    permission: 'moderation.read',
    waiting: openModeration,
    shared: true,
    icon: 'shield-check-outline',
    tone: 'brand',
    route: 'Moderation',
  },
  tickets: {
    permission: 'ticket.read',
    waiting: viewer => ticketsIn(viewer, 'open'),
    shared: true,
    icon: 'message-text-outline',
    tone: 'info',
    route: 'Tickets',
  },
  payments: {
    permission: 'payment.read',
    waiting: viewer => paymentsIn(viewer, 'pending'),
    shared: true,
    icon: 'cash-check',
    tone: 'good',
    route: 'Payments',
  },
} as const satisfies Record<QueueName, Queue>;

export const queuesOf = (viewer: Viewer): QueueName[] =>
  QUEUE_NAMES.filter(name => may(viewer, QUEUES[name].permission));

export const waitingIn = (
  name: QueueName,
  viewer: Viewer,
  at: number,
): Selection => QUEUES[name].waiting(viewer, at);

/** The queue that each kind of alert is about, and the permissions of which its recipient holds one. */
export const ALERTS: Record<
  AlertKind,
  { queue: QueueName; anyOf: Permission[] }
> = {
  booking: { queue: 'bookings', anyOf: ['booking.verify'] },
  moderation: { queue: 'moderation', anyOf: ['moderation.decide'] },
  ticket: { queue: 'tickets', anyOf: ['ticket.reply', 'ticket.close'] },
  payment: { queue: 'payments', anyOf: ['payment.decide'] },
  feedback: { queue: 'feedback', anyOf: ['feedback.write'] },
  room: { queue: 'sessions', anyOf: ['session.read'] },
};
