import { omit } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore/lite';
import {
  alertFor,
  feedbackItem,
  HERE,
  registerWithRecords,
  send,
  sessionWithRoster,
  SUBMITTED,
} from './school';

const taughtBy = (mentorId, prefix = '') => ({
  [`${prefix}branchId`]: HERE,
  [`${prefix}mentorId`]: mentorId,
});

const queueItem = (status, decided) => () => ({
  data: { status, derived: { branchId: HERE } },
  scope: { 'derived.branchId': HERE },
  change: { status: decided },
});

const ofClass = change => (id, owner) => ({
  stored: sessionWithRoster(id, owner),
  scope: taughtBy(owner),
  change,
});

const takenRegister = (id, owner) => ({
  ...sessionWithRoster(id, owner),
  ...registerWithRecords(id, owner),
});

/** These are stored with the person whom they describe. */
const ofAccount = (collection, change) => (_id, owner) => ({
  path: `${collection}/${owner}`,
  stored: {},
  scope: { userId: owner },
  change,
  create: (db, me) => send(db, { [`${collection}/${me}`]: change }),
});

const SAMPLES = {
  staffUsers: ofAccount('staffUsers', { role: 'finance' }),
  permissionMaps: ofAccount('permissionMaps', {
    permissions: ['balance.read'],
  }),
  groups: (_id, owner) => ({
    data: taughtBy(owner),
    scope: taughtBy(owner),
    change: { name: 'SAT Maths B' },
  }),
  lessons: (_id, owner) => ({
    data: { derived: taughtBy(owner) },
    scope: taughtBy(owner, 'derived.'),
    change: { topic: 'Fractions' },
  }),
  sessions: ofClass({ room: '204' }),
  rosters: ofClass({ studentIds: ['zarina'] }),
  registers: (id, owner) => ({
    stored: takenRegister(id, owner),
    scope: { branchId: HERE, markedBy: owner },
    beforeCreate: sessionWithRoster(id, owner),
    create: (db, me) => send(db, registerWithRecords(id, me)),
    update: (db, me) =>
      send(db, registerWithRecords(id, me, { markedAt: new Date() })),
  }),
  attendance: (id, owner) => ({
    path: `attendance/${id}_malika`,
    stored: takenRegister(id, owner),
    scope: { sessionId: id, markedBy: owner },
    // Alone, a record can only repeat its register.
    change: { mark: 'absent' },
  }),
  feedback: (id, owner) => ({
    stored: feedbackItem(id, owner),
    scope: { 'derived.branchId': HERE, mentorId: owner },
    change: SUBMITTED,
  }),
  bookings: queueItem('pending', 'verified'),
  moderationItems: queueItem('open', 'approved'),
  tickets: queueItem('open', 'closed'),
  paymentItems: queueItem('pending', 'confirmed'),
  alerts: (id, owner) => ({
    stored: alertFor(id, owner),
    scope: { recipientId: owner },
    change: { read: true },
  }),
};

/**
 * A document of `owner`'s in a collection: its `path`, all that is `stored` for
 * it, the narrowest `scope` that lists it, and the writes likeliest to pass.
 */
export const createSample = (collection, id, owner) => {
  const marksOfOwner = { ...taughtBy(owner), userId: owner };
  const {
    path = `${collection}/${id}`,
    data = marksOfOwner,
    stored = { [path]: data },
    change = { note: 'Changed' },
    ...particular
  } = SAMPLES[collection]?.(id, owner) ?? {};
  return {
    path,
    stored,
    scope: marksOfOwner,
    beforeCreate: omit(stored, [path]),
    create: db => send(db, { [path]: stored[path] }),
    update: db => updateDoc(doc(db, path), change),
    ...particular,
  };
};
