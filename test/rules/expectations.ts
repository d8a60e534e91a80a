/** Who may do what, as the product promises it. Everyone not named is refused. */
import { PERMISSIONS, ROLE_DEFAULTS } from '../../src/domain/permissions';
import { ELSEWHERE } from './school';

/**
 * The documents asked for are in one branch and are `owner`'s, except that
 * someone marked `owns` asks for documents of their own.
 */
export const PEOPLE = {
  signedOut: { signedIn: false, onStaff: false },
  notStaff: { onStaff: false },
  owner: { permissions: ROLE_DEFAULTS.mentor, owns: true },
  colleague: { permissions: ROLE_DEFAULTS.mentor },
  manager: { permissions: ROLE_DEFAULTS.branch_manager },
  moderator: { permissions: ROLE_DEFAULTS.moderator },
  support: { permissions: ROLE_DEFAULTS.support },
  finance: { permissions: ROLE_DEFAULTS.finance },
  allPermissions: { permissions: PERMISSIONS },
  otherBranch: { permissions: PERMISSIONS, branchIds: [ELSEWHERE] },
  movedAway: { permissions: PERMISSIONS, branchIds: [ELSEWHERE], owns: true },
  revoked: { permissions: [], owns: true },
  dismissed: { permissions: PERMISSIONS, onStaff: false, owns: true },
};

const OWNER = ['owner'];
const SELF = ['owner', 'movedAway', 'revoked'];
const CLASS = ['owner', 'manager', 'allPermissions'];
const SERVER_ONLY = {};

const readBy = people => ({ get: people, list: people });
const queueOf = (...people) => readBy([...people, 'allPermissions']);

export const EXPECTATIONS = {
  staffUsers: { get: SELF },
  permissionMaps: { get: SELF },
  branches: SERVER_ONLY,
  students: SERVER_ONLY,
  groups: readBy(CLASS),
  lessons: readBy(CLASS),
  sessions: readBy(CLASS),
  rosters: readBy(CLASS),
  registers: { get: CLASS, create: CLASS, update: OWNER },
  attendance: { create: OWNER, update: OWNER },
  feedback: { ...readBy(OWNER), update: OWNER },
  bookings: queueOf('manager'),
  moderationItems: queueOf('moderator'),
  tickets: queueOf('manager', 'support'),
  paymentItems: queueOf('finance'),
  alerts: { ...readBy(SELF), update: SELF },
  balances: SERVER_ONLY,
  'balances/malika/credits': SERVER_ONLY,
  pushTokens: SERVER_ONLY,
  operations: SERVER_ONLY,
  serverNotes: SERVER_ONLY,
  anyOtherCollection: SERVER_ONLY,
};

const SESSIONS = ['sessions', 'rosters', 'registers'];

/** What each permission, held alone, lets its holder read. */
export const OPENED_BY = {
  'session.read': SESSIONS,
  'attendance.mark': SESSIONS,
  'room.change': SESSIONS,
  'feedback.write': ['feedback'],
  'group.read': ['groups', 'lessons'],
  'lesson.read': ['lessons'],
  'branch.oversee': [],
  'booking.read': ['bookings'],
  'booking.verify': ['bookings'],
  'moderation.read': ['moderationItems'],
  'moderation.decide': ['moderationItems'],
  'ticket.read': ['tickets'],
  'ticket.reply': ['tickets'],
  'ticket.close': ['tickets'],
  'payment.read': ['paymentItems'],
  'payment.decide': ['paymentItems'],
  'balance.read': [],
};
