/** The document reads and writes of each action, including its triggers and excluding the rules' lookups. */
import { backfill } from '../../functions/src/backfill/backfill';
import { ROLES } from '../../src/domain/permissions';
import { takeEvents } from '../support/heldTriggers';
import {
  addBooking,
  addClass,
  addPayment,
  addReport,
  addStaff,
  addStudent,
  addTicket,
  db,
  newId,
} from '../support/panel';
import { addRegister, amend } from '../support/stored';
import { callFunction } from './callFunction';
import {
  countOperations,
  countOperationsWithTriggers,
} from './operationCounts';

/** One branch with one staff user per role, and one running session of `studentCount` students. */
const createSchool = async studentCount => {
  const school = await addClass(studentCount);
  await amend('branches', school.branch, { rooms: ['101', '204'] });
  const staff = { mentor: school.mentor };
  for (const role of ROLES) {
    staff[role] ??= await addStaff(role, school.branch);
  }
  // Faster than delivering each document's trigger.
  await backfill(db);
  await takeEvents();
  return { ...school, staff };
};

const saveRegister = async ({ session, students }) => {
  const { marks, markedBy, markedAt } = await addRegister(session, students);
  const batch = db.batch();
  for (const [studentId, mark] of Object.entries(marks)) {
    batch.set(db.doc(`attendance/${session.id}_${studentId}`), {
      sessionId: session.id,
      studentId,
      mark,
      markedBy,
      markedAt,
    });
  }
  await batch.commit();
};

test.each([20, 200])(
  'the cost of saving a register is linear in its %i students',
  async studentCount => {
    const school = await createSchool(studentCount);
    const cost = await countOperationsWithTriggers(() => saveRegister(school));
    expect(cost).toEqual({
      reads: 3 * studentCount + 47,
      writes: studentCount + 6,
    });
  },
);

test('a search that matches 120 students reads at most 100 documents', async () => {
  const { staff } = await createSchool(120);
  const { reads } = await countOperations(() =>
    callFunction('searchStudents', staff.finance, { query: 'Student' }),
  );
  expect(reads).toBeGreaterThan(20);
  expect(reads).toBeLessThanOrEqual(100);
});

describe('with a class of 20 students', () => {
  let session, staff, student;

  beforeEach(async () => {
    const school = await createSchool(20);
    ({ session, staff } = school);
    // Not in the group, so verifying their booking changes the roster.
    student = await addStudent(school.branch);
  });

  const itemFactories = {
    booking: () => addBooking(student, session),
    report: () => addReport(),
    ticket: () => addTicket(student),
    payment: () => addPayment(student),
    session: () => session,
  };

  test.each([
    { kind: 'booking', reads: 29, writes: 3 },
    { kind: 'report', reads: 9, writes: 3 },
    { kind: 'ticket', reads: 23, writes: 3 },
    { kind: 'payment', reads: 23, writes: 3 },
  ])(
    'a new $kind costs $reads reads and $writes writes',
    async ({ kind, reads, writes }) => {
      const cost = await countOperationsWithTriggers(itemFactories[kind]);
      expect(cost).toEqual({ reads, writes });
    },
  );

  const reason = 'Not valid';
  const CALL_CONTEXTS = {
    decideBooking: { role: 'branch_manager', kind: 'booking' },
    decideModeration: { role: 'moderator', kind: 'report' },
    decidePayment: { role: 'finance', kind: 'payment' },
    replyToTicket: { role: 'support', kind: 'ticket' },
    closeTicket: { role: 'support', kind: 'ticket' },
    changeRoom: { role: 'branch_manager', kind: 'session' },
  };

  test.each([
    ['decideBooking', { decision: 'verified' }, 88, 5],
    ['decideBooking', { decision: 'rejected', reason }, 16, 3],
    ['decideModeration', { decision: 'approved' }, 8, 3],
    ['decidePayment', { decision: 'confirmed' }, 13, 5],
    ['decidePayment', { decision: 'flagged', reason }, 11, 3],
    ['replyToTicket', { text: 'Room 204' }, 11, 3],
    ['closeTicket', { seenMessages: 1 }, 12, 3],
    ['changeRoom', { room: '101' }, 29, 4],
  ])(
    '%s %j costs %i reads and %i writes',
    async (name, input, reads, writes) => {
      const { role, kind } = CALL_CONTEXTS[name];
      const { id } = await itemFactories[kind]();
      const cost = await countOperationsWithTriggers(() =>
        callFunction(name, staff[role], { id, operationId: newId(), ...input }),
      );
      expect(cost).toEqual({ reads, writes });
    },
  );
});
