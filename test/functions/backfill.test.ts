import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sumBy } from 'es-toolkit';
import { backfill } from '../../functions/src/backfill/backfill';
import { PERMISSIONS, ROLE_DEFAULTS } from '../../src/domain/permissions';
import { DAY } from '../../src/domain/time';
import { deliver, projectId, takeEvents } from '../support/heldTriggers';
import {
  addBooking,
  addClass,
  addPayment,
  addReport,
  addSession,
  addStaff,
  addStudent,
  addTicket,
  db,
  put,
  read,
} from '../support/panel';
import {
  addFeedback,
  addLesson,
  amend,
  derivedOf,
  everyDoc,
  fromNow,
  rowOf,
} from '../support/stored';

/** A school that the panel filled before the triggers were there. */
const olderSchool = async () => {
  const school = await addClass(3);
  const { branch, mentor, group, session, students } = school;
  const past = await addSession(group, {
    startsAt: fromNow(-2 * DAY),
    status: 'done',
  });
  const addRecord = (student, mark, sessionId = past.id) =>
    put('attendance', {
      id: `${sessionId}_${student.id}`,
      sessionId,
      studentId: student.id,
      mark,
      markedBy: mentor.id,
      markedAt: past.endsAt,
    });
  await addRecord(students[0], 'late');
  await addRecord(students[1], 'absent');
  await addStaff('support', branch, { permissions: PERMISSIONS });
  await addBooking(students[0], session);
  await addBooking(await addStudent(branch), session, { status: 'verified' });
  await addTicket(students[0]);
  await addTicket(students[1], { status: 'closed' });
  await addPayment(students[0]);
  await addReport();
  await addLesson(session);
  await addFeedback(session);
  const unusable = [
    `attendance/${(await addRecord(students[0], 'late', 'lost')).id}`,
    `bookings/${(await addBooking({ id: 'lost' }, session)).id}`,
    `paymentItems/${(await addPayment(students[0], { amountMinor: '5' })).id}`,
  ];
  await takeEvents();
  return { ...school, past, unusable };
};

const changedIn = ({ totals }) => sumBy(totals, ({ changed }) => changed);

test('it completes every document, page by page, and lists those it cannot use', async () => {
  const { mentor, group, session, past, students, unusable } =
    await olderSchool();
  const onProgress = jest.fn();
  const report = await backfill(db, { pageSize: 2, onProgress });

  expect(report.unusable).toEqual([
    { path: unusable[0], problem: 'sessions/lost is missing or malformed' },
    { path: unusable[1], problem: 'students/lost is missing or malformed' },
    { path: unusable[2], problem: expect.stringContaining('amountMinor') },
  ]);
  expect(
    onProgress.mock.calls
      .flat()
      .filter(({ collection }) => collection === 'students'),
  ).toMatchObject([{ checked: 2 }, { checked: 4 }]);
  expect(await derivedOf('sessions', session)).toMatchObject({
    rosterSize: 4,
    topics: ['Quadratics'],
  });
  expect(await derivedOf('sessions', past)).toMatchObject({
    attendance: { late: 1, absent: 1, markedBy: mentor.id },
  });
  expect((await rowOf('rosters', past)).studentIds).toEqual([
    students[0].id,
    students[1].id,
  ]);
  expect((await derivedOf('groups', group)).students[0].recent).toEqual([
    'late',
  ]);
  expect((await read('permissionMaps', mentor.id)).permissions).toEqual(
    ROLE_DEFAULTS.mentor,
  );
  expect(changedIn(await backfill(db))).toBe(0);
});

test('the triggers that it fires write nothing: no alert, no feedback, no reopened ticket', async () => {
  await olderSchool();
  await backfill(db);
  await deliver(await takeEvents());
  expect(await takeEvents()).toHaveLength(0);
  expect(await everyDoc('alerts')).toEqual([]);
  expect(await everyDoc('feedback')).toHaveLength(1);
});

describe('when the panel writes a document between the read and the commit of a page', () => {
  let editedUser, otherUser;

  beforeEach(async () => {
    editedUser = await addStaff('finance', []);
    otherUser = await addStaff('finance', []);
    const batch = db.batch();
    const commitBatch = batch.commit.bind(batch);
    batch.commit = async () => {
      await put('permissionMaps', {
        id: editedUser.id,
        permissions: [],
        issuedAt: new Date(),
        version: 4,
      });
      return commitBatch();
    };
    jest.spyOn(db, 'batch').mockReturnValueOnce(batch);
    await backfill(db);
  });

  test("the panel's write is kept", async () => {
    const { permissions } = await read('permissionMaps', editedUser.id);
    expect(permissions).toEqual([]);
  });

  test('the rest of the page is written', async () => {
    const { permissions } = await read('permissionMaps', otherUser.id);
    expect(permissions).toEqual(ROLE_DEFAULTS.finance);
  });
});

test("a backfilled user's role changes, delivered in reverse order, end at the last role's defaults", async () => {
  const user = await addStaff('finance', []);
  await backfill(db);
  await takeEvents();
  await amend('staffUsers', user, { role: 'support' });
  const firstEvents = await takeEvents();
  await amend('staffUsers', user, { role: 'moderator' });
  const secondEvents = await takeEvents();

  await deliver([...secondEvents, ...firstEvents]);

  const { permissions } = await read('permissionMaps', user.id);
  expect(permissions).toEqual(ROLE_DEFAULTS.moderator);
});

test("it lists each room of a branch's sessions once", async () => {
  const { branch, group } = await addClass(1);
  for (const room of ['101', '204', '101']) {
    await addSession(group, { room });
  }
  await backfill(db);
  const { derived } = await read('branches', branch.id);
  expect(derived.rooms).toEqual(['101', '204']);
});

test('a dry run writes nothing and foretells the real one', async () => {
  await olderSchool();
  const foretold = await backfill(db, { dryRun: true });
  expect(await takeEvents()).toHaveLength(0);
  expect(await backfill(db)).toEqual(foretold);
});

test('the command shows progress and problems, and insists on a project', async () => {
  const { unusable } = await olderSchool();
  const run = (...flags) =>
    promisify(execFile)('npm', ['run', 'backfill', '--', ...flags]);
  const { stdout } = await run('--project', projectId, '--dry-run');
  expect(stdout).toContain('students: 4 checked, 4 to write');
  expect(stdout).toContain(`Cannot use ${unusable[1]}`);
  await expect(run()).rejects.toThrow('Name the Firebase project');
});
