import { HOUR, nextMidnight } from '../../src/domain/time';
import { eventually } from '../support/eventually';
import { addCaller, outcomeOf } from '../support/outcomes';
import { addBranch, addGroup, addSession, read } from '../support/panel';

const TAKEN = 'failed-precondition: room-taken';

const addSchool = async (
  fields = { rooms: ['101', '102', '204', 'Lab 2'] },
) => {
  const branch = await addBranch(fields);
  const manager = await addCaller('branch_manager', branch);
  const group = await addGroup(branch, { id: 'some-mentor' }, []);
  const midnight = nextMidnight(Date.now(), branch.timeZone);
  const at = hour => new Date(midnight + hour * HOUR);
  return {
    branch,
    /** A session tomorrow, between two hours of the branch's clock. */
    book: (room, from, to, more) =>
      addSession(group, { room, startsAt: at(from), endsAt: at(to), ...more }),
    move: (session, room, who = manager) =>
      outcomeOf(who.decide('changeRoom', session, { room })),
  };
};

const roomOf = async ({ id }) => (await read('sessions', id)).room;

test('a room taken 14:00–15:30 is refused at 15:00 and given at 15:30', async () => {
  const { book, move } = await addSchool();
  await book('204', 14, 15.5);
  const [early, late] = [
    await book('101', 15, 16),
    await book('102', 15.5, 17),
  ];
  expect([await move(early, '204'), await move(late, '204')]).toEqual([
    TAKEN,
    'ok',
  ]);
  expect([await roomOf(early), await roomOf(late)]).toEqual(['101', '204']);
  expect(await move(late, '204')).toBe('ok');
});

test('a session holds its room across midnight, and for days', async () => {
  const { book, move } = await addSchool();
  const [evening, night] = [
    await book('204', 23, 25),
    await book('101', 24.5, 26),
  ];
  await book('102', -48, 72);
  expect([
    await move(night, '204'),
    await move(evening, '101'),
    await move(night, '102'),
  ]).toEqual([TAKEN, TAKEN, TAKEN]);
});

test('neither a cancelled session nor another branch holds a room', async () => {
  const { book, move } = await addSchool();
  await book('204', 14, 16, { status: 'cancelled' });
  await book('204', 14, 16, { branchId: (await addBranch()).id });
  expect(await move(await book('101', 14, 16), '204')).toBe('ok');
});

test('two managers cannot take one room', async () => {
  const { branch, book, move } = await addSchool();
  const colleague = await addCaller('branch_manager', branch);
  const sessions = [await book('101', 14, 16), await book('102', 15, 17)];
  const outcomes = await Promise.all([
    move(sessions[0], '204'),
    move(sessions[1], '204', colleague),
  ]);
  expect(outcomes.toSorted()).toEqual([TAKEN, 'ok']);
  expect(await Promise.all(sessions.map(roomOf))).toEqual(
    outcomes[0] === 'ok' ? ['204', '102'] : ['101', '204'],
  );
});

test("only the branch's rooms are given, under the branch's own spelling", async () => {
  const { book, move } = await addSchool();
  const session = await book('101', 14, 16);
  expect(await move(session, '999')).toBe('failed-precondition: unknown-room');
  expect(await move(session, ' lab2 ')).toBe('ok');
  expect(await roomOf(session)).toBe('Lab 2');
});

test('a branch that lists no rooms has those that its sessions use', async () => {
  const { book, move } = await addSchool({});
  await book('305', 9, 10);
  const session = await book('101', 14, 16);
  await eventually(async () => expect(await move(session, '305')).toBe('ok'));
  expect(await move(session, '204')).toBe('failed-precondition: unknown-room');
});

test('a cancelled, done or past session stays where it was', async () => {
  const { book, move } = await addSchool();
  const outcomes = [
    await move(await book('101', 9, 10, { status: 'cancelled' }), '204'),
    await move(await book('101', 11, 12, { status: 'done' }), '204'),
    await move(await book('101', -30, -29), '204'),
  ];
  expect(outcomes).toEqual(
    ['session-cancelled', 'session-over', 'session-over'].map(
      reason => `failed-precondition: ${reason}`,
    ),
  );
});

test('without branch.oversee, only their own sessions can be moved', async () => {
  const { branch, book, move } = await addSchool();
  const mentor = await addCaller('mentor', branch, {
    permissions: ['room.change'],
  });
  expect(await move(await book('101', 9, 10), '204', mentor)).toBe(
    'permission-denied: missing-permission',
  );
  expect(
    await move(
      await book('102', 9, 10, { mentorId: mentor.id }),
      '204',
      mentor,
    ),
  ).toBe('ok');
});
