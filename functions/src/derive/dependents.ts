import type { DerivedCollection } from './derivations';
import {
  everyWhose,
  lackingRoom,
  listing,
  namedBy,
  ofSessionsWhose,
  sameId,
  whose,
  type Finder,
} from './finders';

export type WatchedCollection =
  DerivedCollection | 'staffUsers' | 'permissionMaps' | 'registers';

type Dependent = [fields: string[], reach: DerivedCollection, find: Finder];

const CONTACT = ['fullName', 'phone'];
const SLOT = ['groupId', 'room', 'startsAt', 'endsAt', 'derived.cancelled'];

/** Per collection: a change to these fields reaches those documents. */
export const DEPENDENTS: Record<WatchedCollection, Dependent[]> = {
  staffUsers: [
    [['displayName'], 'groups', whose('mentorId')],
    [['displayName'], 'sessions', whose('mentorId')],
    [['displayName'], 'tickets', listing('derived.authorIds')],
    [['displayName'], 'paymentItems', whose('decidedBy')],
  ],
  branches: [
    [['timeZone'], 'rosters', ofSessionsWhose('branchId')],
    [['timeZone'], 'sessions', whose('branchId')],
  ],
  students: [
    [['fullName'], 'rosters', listing('expectedIds')],
    [CONTACT, 'groups', listing('studentIds')],
    [CONTACT, 'bookings', whose('studentId')],
    [[...CONTACT, 'branchId'], 'tickets', whose('studentId')],
    [[...CONTACT, 'branchId'], 'paymentItems', whose('studentId')],
  ],
  groups: [
    [['name', 'studentIds'], 'rosters', ofSessionsWhose('groupId')],
    [['name'], 'sessions', whose('groupId')],
    [['name', 'mentorId', 'branchId'], 'lessons', whose('groupId')],
    [['name'], 'feedback', whose('derived.groupId')],
    [['name'], 'bookings', whose('derived.groupId')],
    [['name'], 'tickets', whose('derived.groupId')],
  ],
  sessions: [
    [
      ['groupId', 'branchId', 'mentorId', 'startsAt', 'status'],
      'rosters',
      sameId,
    ],
    [['room', 'branchId'], 'branches', lackingRoom],
    [SLOT, 'lessons', whose('sessionId')],
    [[...SLOT, 'branchId'], 'feedback', whose('sessionId')],
    [[...SLOT, 'branchId'], 'bookings', whose('sessionId')],
    [SLOT, 'tickets', whose('derived.sessionId')],
  ],
  rosters: [
    [['studentIds'], 'sessions', sameId],
    [['students'], 'feedback', everyWhose('sessionId')],
    // Completes the bookings of a session that was waiting for its group.
    [['groupName'], 'bookings', whose('sessionId')],
  ],
  registers: [
    [['marks'], 'rosters', sameId],
    [['marks', 'groupId', 'startsAt'], 'groups', namedBy('groupId')],
    [['marks', 'markedBy', 'markedAt'], 'sessions', sameId],
    [['marks'], 'feedback', whose('sessionId')],
  ],
  lessons: [[['topic', 'sessionId'], 'sessions', namedBy('sessionId')]],
  bookings: [
    [
      ['status', 'studentId', 'sessionId'],
      'rosters',
      namedBy('sessionId', 'verified'),
    ],
    [
      ['status', 'reason', 'sessionId', 'derived.groupId'],
      'tickets',
      everyWhose('bookingId'),
    ],
  ],
  permissionMaps: [],
  feedback: [],
  moderationItems: [],
  tickets: [],
  paymentItems: [],
};
