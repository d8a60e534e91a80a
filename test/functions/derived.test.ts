import { backfill } from '../../functions/src/backfill/backfill';
import { DEPENDENTS } from '../../functions/src/derive/dependents';
import { DERIVED_COLLECTIONS } from '../../functions/src/derive/derivations';
import { createReconciler } from '../../functions/src/derive/reconciler';
import { refreshDocument } from '../../functions/src/derive/refresh';
import { sourcesIn } from '../../functions/src/derive/sources';
import { PERMISSIONS } from '../../src/domain/permissions';
import { WHOLE_SCHOOL } from '../../src/domain/rows';
import { DAY, MINUTE } from '../../src/domain/time';
import { deliver, logged, settle, takeEvents } from '../support/heldTriggers';
import {
  addBooking,
  addClass,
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
import {
  addFeedback,
  addLesson,
  addRegister,
  amend,
  derivedOf,
  erase,
  everyDoc,
  fromNow,
  rowOf,
} from '../support/stored';

/** A class with one item of every kind about its first student. */
const busyClass = async () => {
  const school = await addClass(2);
  const {
    session,
    students: [student],
  } = school;
  const booking = await addBooking(student, session);
  const items = {
    bookings: booking,
    tickets: await addTicket(student, { bookingId: booking.id }),
    paymentItems: await addPayment(student),
    lessons: await addLesson(session),
    feedback: await addFeedback(session),
    moderationItems: await addReport(),
  };
  await settle();
  return { ...school, student, items };
};

test("a session's day is its branch's, and follows a change of zone", async () => {
  const branch = await put('branches', { name: 'Yunusobod' });
  const group = await addGroup(branch, { id: 'gone' }, []);
  const year = new Date().getUTCFullYear() + 1;
  const session = await addSession(group, {
    startsAt: new Date(`${year}-01-07T19:30Z`),
  });
  await settle();
  expect(await derivedOf('sessions', session)).toMatchObject({
    day: `${year}-01-08`,
    untakenDay: null,
    mentorName: null,
  });
  expect((await rowOf('rosters', session)).opensAt).toBe(
    Date.parse(`${year}-01-07T19:00Z`),
  );

  await amend('branches', branch, { timeZone: 'Europe/London' });
  await settle();
  expect((await derivedOf('sessions', session)).day).toBe(`${year}-01-07`);
  expect((await rowOf('rosters', session)).day).toBe(`${year}-01-07`);
});

test('a changed phone, name, mentor or time reaches every open item, and spares history', async () => {
  const { branch, mentor, group, session, student, items } = await busyClass();
  const past = await addSession(group, { startsAt: fromNow(-3 * DAY) });
  const decided = await addBooking(student, past, { status: 'rejected' });
  const successor = await addStaff('mentor', branch);
  await settle();

  const contact = { fullName: 'Aziza Rahimova', phone: '+998935550011' };
  const startsAt = fromNow(-MINUTE);
  await amend('students', student, contact);
  await settle();
  await amend('staffUsers', mentor, { displayName: 'Dilnoza Aliyeva' });
  await settle();
  expect((await derivedOf('sessions', session)).mentorName).toBe(
    'Dilnoza Aliyeva',
  );
  expect((await derivedOf('groups', group)).students[0]).toMatchObject(contact);
  expect(
    (await derivedOf('feedback', items.feedback)).students[0].fullName,
  ).toBe(contact.fullName);
  for (const name of ['bookings', 'tickets', 'paymentItems']) {
    expect((await derivedOf(name, items[name])).student).toEqual(contact);
  }

  const expectSlots = async slot => {
    await settle();
    for (const name of ['bookings', 'lessons', 'feedback']) {
      expect(await derivedOf(name, items[name])).toMatchObject({ slot });
    }
    expect((await derivedOf('tickets', items.tickets)).booking).toMatchObject({
      slot,
    });
  };
  await amend('groups', group, { name: 'SAT Maths A', mentorId: successor.id });
  await expectSlots({ groupName: 'SAT Maths A' });
  await amend('sessions', session, { startsAt, room: '101' });
  await expectSlots({ startsAt: startsAt.getTime(), room: '101' });
  expect((await derivedOf('lessons', items.lessons)).mentorId).toBe(
    successor.id,
  );

  expect((await derivedOf('bookings', decided)).student.phone).toBe(
    student.phone,
  );
  expect((await derivedOf('sessions', past)).groupName).toBe(group.name);
});

test('an overwrite of a whole document rebuilds the same derived fields and causes nothing else', async () => {
  const { branch, group, session, student, items } = await busyClass();
  const docs = Object.entries({
    ...items,
    branches: branch,
    groups: group,
    sessions: session,
    students: student,
  });
  const state = () =>
    Promise.all([
      ...docs.map(([name]) => everyDoc(name)),
      everyDoc('rosters'),
      everyDoc('alerts'),
    ]);
  await addStaff('support', branch, { permissions: PERMISSIONS });
  await settle();
  const before = await state();
  await Promise.all(docs.map(([name, doc]) => put(name, doc)));
  await settle();
  expect(await state()).toEqual(before);
});

test('derived fields that the panel wrote back stale are corrected', async () => {
  const { items } = await busyClass();
  await amend('bookings', items.bookings, { 'derived.slot.room': 'old' });
  await settle();
  expect((await derivedOf('bookings', items.bookings)).slot.room).toBe('204');
});

test.each([
  [['students', 'sessions', 'groups']],
  [['groups', 'students', 'sessions']],
  [['sessions', 'groups', 'students']],
])(
  'open and decided items are completed when their sources arrive as %j',
  async order => {
    const {
      group,
      students: [student],
    } = await addClass(1);
    const session = await addSession(group, { startsAt: fromNow(-30 * DAY) });
    const sources = { students: student, sessions: session, groups: group };
    await Promise.all(order.map(name => erase(name, sources[name])));
    const booking = await addBooking(student, session, { status: 'verified' });
    const ticket = await addTicket(student, {
      status: 'closed',
      bookingId: booking.id,
    });
    const lesson = await addLesson(session);
    const feedback = await addFeedback(session, { status: 'done' });
    for (const name of order) {
      await settle();
      expect(await read('bookings', booking.id)).not.toHaveProperty('derived');
      await put(name, sources[name]);
    }
    await settle();
    expect((await derivedOf('bookings', booking)).branchId).toBe(
      group.branchId,
    );
    expect((await derivedOf('tickets', ticket)).booking.status).toBe(
      'verified',
    );
    expect((await derivedOf('lessons', lesson)).slot.groupName).toBe(
      group.name,
    );
    expect((await derivedOf('feedback', feedback)).students).toHaveLength(1);
    expect(await derivedOf('sessions', session)).toMatchObject({
      rosterSize: 1,
      topics: ['Quadratics'],
    });
  },
);

test('a malformed document loses its derived fields until it is mended, and its amount is not logged', async () => {
  const {
    items: { paymentItems: payment },
  } = await busyClass();
  await amend('paymentItems', payment, { amountMinor: 7654321.5 });
  await settle();
  expect(await read('paymentItems', payment.id)).not.toHaveProperty('derived');
  expect(logged()).toContain(`paymentItems/${payment.id}: amountMinor`);
  expect(logged()).not.toContain('7654321');

  await amend('paymentItems', payment, { amountMinor: 100 });
  await settle();
  expect(await read('paymentItems', payment.id)).toHaveProperty('derived');
});

test('nonsense in any collection makes no trigger fail', async () => {
  const nonsense = {
    id: 'odd',
    status: 'verified',
    sessionId: 'a/b',
    groupId: 7,
    branchId: '',
    room: {},
    marks: [],
    messages: 'hi',
    role: 'owner',
    derived: 'stale',
  };
  await Promise.all(Object.keys(DEPENDENTS).map(name => put(name, nonsense)));
  await settle();
  for (const name of DERIVED_COLLECTIONS) {
    expect((await read(name, 'odd'))?.derived).toBeUndefined();
  }
});

test('a student with no phone is still on the roster and in the queues', async () => {
  const { session, student, items } = await busyClass();
  await amend('students', student, { phone: null });
  await settle();
  expect((await rowOf('rosters', session)).studentIds).toContain(student.id);
  expect((await derivedOf('tickets', items.tickets)).student.phone).toBe('');
});

test("a deleted student's bookings and tickets leave the lists; a payment stays, without the phone", async () => {
  const { group, student, items } = await busyClass();
  const closed = await addTicket(student, { status: 'closed' });
  await settle();
  await erase('students', student);
  await settle();
  expect(await read('bookings', items.bookings.id)).not.toHaveProperty(
    'derived',
  );
  expect(await read('tickets', items.tickets.id)).not.toHaveProperty('derived');
  expect(await read('tickets', closed.id)).not.toHaveProperty('derived');
  expect((await derivedOf('groups', group)).students).toHaveLength(1);
  expect((await derivedOf('paymentItems', items.paymentItems)).student).toEqual(
    { fullName: student.fullName, phone: '' },
  );
});

test('a payment moved to an unknown student does not keep the earlier name', async () => {
  const {
    items: { paymentItems: payment },
  } = await busyClass();
  await amend('paymentItems', payment, { studentId: 'unknown' });
  await settle();
  expect(await read('paymentItems', payment.id)).not.toHaveProperty('derived');
});

test('an item waits since its createdAt, or else since it was stored', async () => {
  const createdAt = fromNow(-2 * DAY);
  const dated = await addReport({ createdAt, branchId: 'north' });
  const undated = await addReport();
  await settle();
  const { createTime } = await db.doc(`moderationItems/${undated.id}`).get();
  expect(await derivedOf('moderationItems', dated)).toMatchObject({
    branchId: 'north',
    waitingSince: createdAt.getTime(),
  });
  expect(await derivedOf('moderationItems', undated)).toMatchObject({
    branchId: WHOLE_SCHOOL,
    waitingSince: createTime.toMillis(),
  });
});

test("a branch learns its sessions' rooms, forgets none, and is not written for a known one", async () => {
  const { branch, group, session } = await addClass(0);
  const rooms = async () => (await read('branches', branch.id)).derived.rooms;
  await addSession(group, { room: '31' });
  await settle();
  await amend('sessions', session, { room: 'Lab' });
  await settle();
  expect(await rooms()).toEqual(['31', '204', 'Lab']);

  await addSession(group, { room: 'Lab' });
  const written = (await settle()).map(({ after }) => after.ref.parent.id);
  expect(written).not.toContain('branches');
});

test('a register reaches its session, its feedback and the last five marks of its group', async () => {
  const { mentor, group, session, students } = await addClass(2);
  for (const [index, mark] of [
    'absent',
    'late',
    'present',
    'absent',
    'absent',
  ].entries()) {
    await addRegister(
      { ...session, id: newId(), startsAt: fromNow((index - 9) * DAY) },
      [students[0]],
      [mark],
    );
  }
  await settle();
  expect((await derivedOf('sessions', session)).untakenDay).not.toBeNull();
  const { marks } = await addRegister(session, students, ['absent', 'late']);
  await settle();
  expect(await derivedOf('sessions', session)).toMatchObject({
    untakenDay: null,
    attendance: {
      present: 0,
      late: 1,
      absent: 1,
      markedByName: mentor.displayName,
    },
  });
  expect((await derivedOf('feedback', session)).marks).toEqual(marks);
  expect(
    (await derivedOf('groups', group)).students.map(({ recent }) => recent),
  ).toEqual([['late', 'present', 'absent', 'absent', 'absent'], ['late']]);
});

test('a write made from sources that have since changed is put right', async () => {
  const { student, items } = await busyClass();
  await amend('students', student, { fullName: 'A slip' });
  const outdated = sourcesIn(db);
  await outdated.find('students', student.id);
  await amend('students', student, { fullName: student.fullName });
  await settle();
  const name = async () =>
    (await derivedOf('bookings', items.bookings)).student.fullName;

  await refreshDocument(
    db,
    createReconciler('bookings'),
    items.bookings.id,
    outdated,
  );
  expect(await name()).toBe('A slip');
  await settle();
  expect(await name()).toBe(student.fullName);
});

test('events delivered backwards, twice and at once leave nothing for the backfill to do', async () => {
  const { branch, group, session, student, students, items } =
    await busyClass();
  const guest = await addStudent(branch);
  const events = [];
  for (const write of [
    () => amend('students', student, { fullName: 'First Name' }),
    () => addBooking(guest, session, { status: 'verified' }),
    () => amend('groups', group, { name: 'Renamed' }),
    () => addRegister(session, students),
    () => put('sessions', { ...session, room: '7', status: 'done' }),
    () => amend('students', student, { fullName: 'Final Name' }),
  ]) {
    await write();
    events.push(...(await takeEvents()));
  }
  await Promise.all([
    deliver(events.toReversed()),
    deliver(events.toReversed()),
  ]);
  await settle(later => [...later.toReversed(), ...later]);

  expect(await derivedOf('bookings', items.bookings)).toMatchObject({
    student: { fullName: 'Final Name' },
    slot: { groupName: 'Renamed', room: '7' },
  });
  const { totals } = await backfill(db, { dryRun: true });
  expect(totals.filter(({ changed }) => changed > 0)).toEqual([]);
});
