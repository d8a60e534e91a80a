/**
 * Tests that write hundreds of documents. They use a project with no live triggers,
 * because their events would delay those of every other test in the emulator's queue.
 */
import { range, sumBy } from 'es-toolkit';
import { backfill } from '../../functions/src/backfill/backfill';
import { PERMISSIONS } from '../../src/domain/permissions';
import { QUEUE_NAMES, waitingIn } from '../../src/domain/queues';
import '../support/heldTriggers';
import { outcomeOf, retryWhileBusy } from '../support/outcomes';
import {
  addBooking,
  addBranch,
  addGroup,
  addPayment,
  addReport,
  addSession,
  addStaff,
  addStudent,
  addTicket,
  db,
  newId,
  put,
  read,
} from '../support/panel';
import { addFeedback, addLesson, queryRows } from '../support/stored';
import { callFunction } from './callFunction';

test("every tile's count equals its list's 120 rows", async () => {
  const ROW_COUNT = 120;
  const branch = await addBranch();
  const user = await addStaff('mentor', branch, { permissions: PERMISSIONS });
  const student = await addStudent(branch);
  const group = await addGroup(branch, user, [student]);
  for (let index = 0; index < ROW_COUNT; index += 1) {
    const session = await addSession(group);
    await Promise.all([
      addLesson(session),
      addFeedback(session),
      addBooking(student, session),
      addReport({ branchId: branch.id }),
      addTicket(student),
      addPayment(student),
    ]);
  }
  await backfill(db);

  const viewer = await callFunction('getPermissionMap', user);
  const { counts } = await callFunction('boardCounts', user);

  for (const name of QUEUE_NAMES) {
    const rows = await queryRows(waitingIn(name, viewer, Date.now()));
    expect({ name, count: counts[name], rowCount: rows.length }).toEqual({
      name,
      count: ROW_COUNT,
      rowCount: ROW_COUNT,
    });
  }
});

test('a full name finds its student among 500 who share the first name or the surname', async () => {
  const branch = await addBranch();
  const user = await addStaff('finance', branch);
  for (const fullName of ['Aziz Karimovich', 'Azizbek Karimov']) {
    await Promise.all(range(250).map(() => addStudent(branch, { fullName })));
  }
  // This id sorts after all the others in the index.
  const expected = await addStudent(branch, {
    id: 'z',
    fullName: 'Aziz Karimov',
  });
  await backfill(db);

  for (const query of ['Aziz Karimov', 'Каримов Азиз', 'Qarimov Aziz']) {
    const { students, more } = await callFunction('searchStudents', user, {
      query,
    });
    expect(students[0]).toEqual(expected);
    expect(students).toHaveLength(20);
    expect(more).toBe(true);
  }
});

const confirmPayment = (user, { id }, operationId) =>
  outcomeOf(
    retryWhileBusy(() =>
      callFunction('decidePayment', user, {
        id,
        operationId,
        decision: 'confirmed',
      }),
    ),
  );

/** Confirms `payments` in order, repeating every fifth call. Returns the ids that `user` confirmed. */
const confirmPayments = async (user, payments) => {
  const confirmedIds = [];
  for (const [index, payment] of payments.entries()) {
    const operationId = newId();
    const outcome = await confirmPayment(user, payment, operationId);
    expect(['ok', 'failed-precondition: already-handled']).toContain(outcome);
    if (index % 5 === 0) {
      // A retry after a lost response keeps its operationId, unless the app restarted.
      const retryId = index % 2 === 0 ? operationId : newId();
      expect(await confirmPayment(user, payment, retryId)).toBe(outcome);
    }
    if (outcome === 'ok') {
      confirmedIds.push(payment.id);
    }
  }
  return confirmedIds;
};

test('200 payments confirmed by racing, retrying staff add up to the tiyin', async () => {
  const OPENING_BALANCE = -1_000_001;
  const branch = await addBranch();
  const users = await Promise.all(
    range(3).map(() => addStaff('finance', branch)),
  );
  const students = await Promise.all(range(7).map(() => addStudent(branch)));
  for (const { id } of students) {
    await put('balances', { id, amountMinor: OPENING_BALANCE });
  }
  const payments = await Promise.all(
    range(200).map(index =>
      addPayment(students[index % students.length], {
        amountMinor: 120_000_001 + index * 7919,
      }),
    ),
  );

  const confirmedIds = await Promise.all([
    confirmPayments(users[0], payments),
    confirmPayments(users[1], payments),
    confirmPayments(users[2], payments.toReversed()),
  ]);

  expect(confirmedIds.flat().sort()).toEqual(
    payments.map(({ id }) => id).sort(),
  );
  for (const { id } of students) {
    const studentPayments = payments.filter(
      ({ studentId }) => studentId === id,
    );
    const total = sumBy(studentPayments, ({ amountMinor }) => amountMinor);
    const balance = await read('balances', id);
    expect(balance.amountMinor).toBe(OPENING_BALANCE + total);
  }
}, 300_000);
