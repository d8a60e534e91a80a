/** Every list that the app reads, scoped to what its viewer may see. */

import {
  WHOLE_SCHOOL,
  type Collection,
  type PaymentItem,
  type Ticket,
} from './rows';
import type { Clause, Selection } from './selection';
import { getCalendarDay, shiftDay } from './time';
import { may, type Viewer } from './viewer';

const PAGE = 25;
/** A day is sorted into Now, Later and Earlier, so it should come in one page. */
const DAY_PAGE = 200;
const UNTAKEN_DAYS = 7;

type Branch = Viewer['branches'][number];

const list = <C extends Collection>(
  collection: C,
  anyOf: Clause[][],
  orderBy: string[],
  rest: Partial<
    Pick<Selection, 'direction' | 'pageSize' | 'loadsAllPages'>
  > = {},
): Selection<C> => ({
  collection,
  anyOf,
  orderBy,
  direction: 'asc',
  pageSize: PAGE,
  ...rest,
});

/** The viewer's own classes, or with `branch.oversee` all of their branches'. */
const taught = (
  viewer: Viewer,
  more: (branch: Branch) => Clause[],
  prefix: '' | 'derived.' = '',
): Clause[][] =>
  viewer.branches.map(branch => [
    [`${prefix}branchId`, '==', branch.id],
    ...(may(viewer, 'branch.oversee')
      ? []
      : [[`${prefix}mentorId`, '==', viewer.userId] as const]),
    ...more(branch),
  ]);

const inBranches = (
  branches: readonly { id: string }[],
  ...more: Clause[]
): Clause[][] =>
  branches.map(({ id }) => [['derived.branchId', '==', id], ...more]);

const sameDay =
  (field: string, at: number) =>
  ({ timeZone }: Branch): Clause[] => [
    [field, '==', getCalendarDay(at, timeZone)],
  ];

export const sessionsOn = (viewer: Viewer, at: number) =>
  list('sessions', taught(viewer, sameDay('derived.day', at)), ['startsAt'], {
    pageSize: DAY_PAGE,
    loadsAllPages: true,
  });

export const rostersOn = (viewer: Viewer, at: number) =>
  list('rosters', taught(viewer, sameDay('day', at)), [], {
    pageSize: DAY_PAGE,
  });

export const lessonsOn = (viewer: Viewer, at: number) =>
  list(
    'lessons',
    taught(viewer, sameDay('date', at), 'derived.'),
    ['derived.slot.startsAt'],
    { pageSize: DAY_PAGE },
  );

/** Sessions of the last week with no register, latest first. Today's may be still to come. */
export const untakenSessions = (viewer: Viewer, at: number) =>
  list(
    'sessions',
    taught(viewer, ({ timeZone }) => [
      [
        'derived.untakenDay',
        '>=',
        shiftDay(getCalendarDay(at, timeZone), -UNTAKEN_DAYS),
      ],
      ['derived.untakenDay', '<=', getCalendarDay(at, timeZone)],
    ]),
    ['derived.untakenDay', 'startsAt'],
    { direction: 'desc', pageSize: DAY_PAGE, loadsAllPages: true },
  );

/** A group's first few sessions from the start of today. */
export const groupSessions = (viewer: Viewer, groupId: string, at: number) =>
  list(
    'sessions',
    taught(viewer, ({ timeZone }) => [
      ['groupId', '==', groupId],
      ['derived.day', '>=', getCalendarDay(at, timeZone)],
    ]),
    ['derived.day', 'startsAt'],
    { pageSize: 5 },
  );

export const groupsOf = (viewer: Viewer) =>
  list(
    'groups',
    taught(viewer, () => []),
    ['derived.sortName'],
  );

const ownFeedback = (viewer: Viewer, clause: Clause) =>
  inBranches(viewer.branches, ['mentorId', '==', viewer.userId], clause);

export const owedFeedback = (viewer: Viewer) =>
  list('feedback', ownFeedback(viewer, ['status', '==', 'owed']), ['dueAt']);

/** A session's feedback item, whatever id the panel or the server gave it. */
export const feedbackFor = (viewer: Viewer, sessionId: string) =>
  list('feedback', ownFeedback(viewer, ['sessionId', '==', sessionId]), []);

export const pendingBookings = (viewer: Viewer) =>
  list('bookings', inBranches(viewer.branches, ['status', '==', 'pending']), [
    'derived.slot.startsAt',
  ]);

export const openModeration = (viewer: Viewer) =>
  list(
    'moderationItems',
    inBranches(
      [...viewer.branches, { id: WHOLE_SCHOOL }],
      ['status', '==', 'open'],
    ),
    ['derived.waitingSince'],
  );

export const ticketsIn = (viewer: Viewer, status: Ticket['status']) => {
  const anyOf = inBranches(viewer.branches, ['status', '==', status]);
  return status === 'open'
    ? list('tickets', anyOf, ['derived.waitingSince'])
    : list('tickets', anyOf, ['derived.lastMessageAt'], { direction: 'desc' });
};

export const paymentsIn = (viewer: Viewer, status: PaymentItem['status']) =>
  list('paymentItems', inBranches(viewer.branches, ['status', '==', status]), [
    'derived.waitingSince',
  ]);

export const alertsOf = (viewer: Viewer) =>
  list('alerts', [[['recipientId', '==', viewer.userId]]], ['createdAt'], {
    direction: 'desc',
  });
