import { range } from 'es-toolkit';
import { QUEUE_NAMES, waitingIn } from '../../src/domain/queues';
import { WHOLE_SCHOOL } from '../../src/domain/rows';
import {
  DAY,
  getCalendarDay,
  HOUR,
  MINUTE,
  nextMidnight,
} from '../../src/domain/time';
import { atBranch } from '../../src/domain/viewer';
import { completed, eventually } from '../support/eventually';
import { addCaller } from '../support/outcomes';
import {
  addBooking,
  addBranch,
  addGroup,
  addPayment,
  addReport,
  addSession,
  addStudent,
  addTicket,
  newId,
  put,
} from '../support/panel';
import { queryRows } from '../support/stored';

const permissions = [
  'session.read',
  'lesson.read',
  'feedback.write',
  'booking.read',
  'moderation.read',
  'ticket.read',
  'payment.read',
];

/** Waits until every tile counts its list's rows, and those are as many as expected. */
const expectTiles = async (user, expected, branchId) => {
  const viewer = atBranch(await user.call('getPermissionMap'), branchId);
  await eventually(async () => {
    const { counts, countedAt } = await user.call('boardCounts', { branchId });
    const own = {};
    for (const [name, count] of Object.entries(counts)) {
      const rows = await queryRows(
        waitingIn(name, viewer, Date.parse(countedAt)),
      );
      expect([name, count]).toEqual([name, rows.length]);
      // Other tests add reports for the whole school.
      own[name] = rows.filter(
        row => row.derived.branchId !== WHOLE_SCHOOL,
      ).length;
    }
    expect(own).toEqual(expected);
  });
};

const everyTile = count =>
  Object.fromEntries(QUEUE_NAMES.map(name => [name, count]));

/** Gives `add(startsAt, settled)`, which adds a row to each of a branch's queues, or one that is not waiting. */
const queuesAt = async (branch, mentor) => {
  const student = await addStudent(branch);
  const group = await addGroup(branch, mentor, [student]);
  return async (at = Date.now(), settled = false) => {
    const when = status => (settled ? { status } : {});
    const session = await addSession(group, {
      startsAt: new Date(at),
      ...when('cancelled'),
    });
    const sessionId = session.id;
    await put('lessons', {
      groupId: group.id,
      sessionId,
      topic: 'Ratios',
      date: getCalendarDay(settled ? at - DAY : at, branch.timeZone),
    });
    await put('feedback', {
      sessionId,
      mentorId: mentor.id,
      dueAt: new Date(at + DAY),
      status: 'owed',
      ratings: {},
      comment: '',
      ...when('done'),
    });
    await addBooking(student, session, when('rejected'));
    await addReport({ branchId: branch.id, ...when('approved') });
    await addTicket(student, when('answered'));
    await completed(
      'paymentItems',
      (await addPayment(student, when('flagged'))).id,
    );
  };
};

test.each([
  ['mentor', { sessions: 0, feedback: 0, lessons: 0 }],
  ['branch_manager', { sessions: 0, bookings: 0, tickets: 0 }],
  ['moderator', { moderation: 0 }],
  ['support', { tickets: 0 }],
  ['finance', { payments: 0 }],
])(
  'a %s in a new branch gets their own tiles, all at zero',
  async (role, tiles) => {
    await expectTiles(await addCaller(role, await addBranch()), tiles);
  },
);

test('two branches count their own days, together and apart', async () => {
  // It is about 06:00 in one and 18:00 in the other.
  const zoneAt = hour => {
    const behind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
    return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
  };
  const branches = [
    await addBranch({ timeZone: zoneAt(6) }),
    await addBranch({ timeZone: zoneAt(18) }),
  ];
  const user = await addCaller('mentor', branches, { permissions });
  for (const branch of branches) {
    const add = await queuesAt(branch, user);
    const midnight = nextMidnight(Date.now(), branch.timeZone);
    await Promise.all(
      [-DAY - MINUTE, -DAY, -MINUTE, 0].map(offset => add(midnight + offset)),
    );
    await add(Date.now(), true);
  }
  await expectTiles(user, { ...everyTile(8), sessions: 4, lessons: 4 });
  await expectTiles(
    user,
    { ...everyTile(4), sessions: 2, lessons: 2 },
    branches[1].id,
  );
});

test("a colleague's classes count only for someone who oversees the branch, among 20 or none", async () => {
  const branch = await addBranch();
  const twenty = [...range(19).map(() => ({ id: newId() })), branch];
  await (
    await queuesAt(branch, { id: newId('mentor') })
  )();
  await expectTiles(
    await addCaller('mentor', twenty, {
      permissions: [...permissions, 'branch.oversee'],
    }),
    { ...everyTile(1), feedback: 0 },
  );
  await expectTiles(await addCaller('mentor', twenty, { permissions }), {
    ...everyTile(1),
    sessions: 0,
    lessons: 0,
    feedback: 0,
  });
  await expectTiles(
    await addCaller('mentor', [], { permissions }),
    everyTile(0),
  );
});

test('the longest wait is that of the oldest item, not of the first row', async () => {
  const branch = await addBranch();
  const manager = await addCaller('branch_manager', branch);
  const student = await addStudent(branch);
  const group = await addGroup(branch, manager, []);
  const bookings = [];
  for (const hours of [1, 2, 3]) {
    const session = await addSession(group, {
      startsAt: new Date(Date.now() + hours * HOUR),
    });
    bookings.push(
      await addBooking(student, session, {
        createdAt: new Date(Date.now() - hours * HOUR),
      }),
    );
    await completed('bookings', bookings.at(-1).id);
  }
  const board = async () => {
    const { counts, oldest } = await manager.call('boardCounts');
    return [counts.bookings, oldest];
  };
  expect(await board()).toEqual([
    3,
    { bookings: bookings[2].createdAt.toISOString() },
  ]);
  await manager.decide('decideBooking', bookings[2], { decision: 'verified' });
  expect(await board()).toEqual([
    2,
    { bookings: bookings[1].createdAt.toISOString() },
  ]);
});
