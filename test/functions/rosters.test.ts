import { range } from 'es-toolkit';
import { LIMITS } from '../../src/domain/limits';
import { DAY } from '../../src/domain/time';
import { logged, settle, takeEvents } from '../support/heldTriggers';
import {
  addBooking,
  addBranch,
  addClass,
  addGroup,
  addSession,
  addStudent,
  db,
  put,
  read,
} from '../support/panel';
import {
  addRegister,
  amend,
  derivedOf,
  erase,
  fromNow,
  rowOf,
} from '../support/stored';

const idsOn = async session => (await rowOf('rosters', session)).studentIds;
const idsOf = students => students.map(({ id }) => id);

const twoMondays = async () => {
  const school = await addClass(2);
  const last = await addSession(school.group, { startsAt: fromNow(-3 * DAY) });
  const next = await addSession(school.group, { startsAt: fromNow(4 * DAY) });
  await settle();
  return { ...school, last, next };
};

test('a roster is the group plus verified bookings, in name order', async () => {
  const { branch, session, students } = await addClass(1);
  const guest = await addStudent(branch, { fullName: 'anvar Toshev' });
  const booking = await addBooking(guest, session);
  await addBooking(students[0], session, { status: 'verified' });
  await settle();
  expect(await idsOn(session)).toEqual(idsOf(students));

  await amend('bookings', booking, { status: 'verified' });
  await settle();
  expect((await rowOf('rosters', session)).students).toEqual([
    { id: guest.id, fullName: 'anvar Toshev', booked: true },
    { id: students[0].id, fullName: 'Student 001', booked: false },
  ]);
  expect((await derivedOf('sessions', session)).rosterSize).toBe(2);

  await erase('bookings', booking);
  await settle();
  expect(await idsOn(session)).toEqual(idsOf(students));
});

test('a student who moves on stays in sessions that have started, even if the panel overwrites them', async () => {
  const { group, session, last, next, students } = await twoMondays();
  await amend('groups', group, { studentIds: [students[1].id] });
  await settle();
  await put('sessions', { ...last, status: 'done' });
  await settle();
  expect(await idsOn(last)).toEqual(idsOf(students));
  expect(await idsOn(session)).toEqual(idsOf(students));
  expect(await idsOn(next)).toEqual([students[1].id]);
});

test('a change made before the start counts, though its trigger comes after it', async () => {
  const { group, next, students } = await twoMondays();
  const { writeTime } = await amend('groups', group, {
    studentIds: [students[1].id],
  });
  await amend('sessions', next, {
    startsAt: new Date(writeTime.toMillis() + 1),
  });
  await settle();
  expect(await idsOn(next)).toEqual([students[1].id]);
});

test('a register taken early fixes the roster, and a marked guest outlasts their booking', async () => {
  const { branch, group, next, students } = await twoMondays();
  const guest = await addStudent(branch, { fullName: 'Zafar Umarov' });
  const booking = await addBooking(guest, next, { status: 'verified' });
  await addRegister(next, [...students, guest]);
  await settle();
  await amend('groups', group, { studentIds: [(await addStudent(branch)).id] });
  await amend('bookings', booking, { status: 'rejected' });
  await settle();
  expect(await idsOn(next)).toEqual(idsOf([...students, guest]));
});

test('a deleted student keeps their name on past rosters and leaves those to come', async () => {
  const { last, next, students } = await twoMondays();
  await erase('students', students[0]);
  await settle();
  expect((await rowOf('rosters', last)).students[0].fullName).toBe(
    'Student 001',
  );
  expect(await idsOn(next)).toEqual([students[1].id]);
});

test('a past roster survives its session being deleted and written again', async () => {
  const { group, last, next, students } = await twoMondays();
  await amend('groups', group, { studentIds: [] });
  await Promise.all([erase('sessions', last), erase('sessions', next)]);
  await settle();
  await put('sessions', last);
  await settle();
  expect(await idsOn(last)).toEqual(idsOf(students));
  expect(await read('rosters', next.id)).toBeUndefined();
});

test('when a group is deleted, feedback on its past sessions is still owed and the rest leaves the lists', async () => {
  const { group, last, next, students } = await twoMondays();
  const booking = await addBooking(students[0], next);
  await settle();
  await erase('groups', group);
  await settle();
  await addRegister(last, students);
  await settle();
  expect((await derivedOf('feedback', last)).slot.groupName).toBe(group.name);
  expect((await derivedOf('sessions', last)).attendance.present).toBe(2);
  expect(await read('sessions', next.id)).not.toHaveProperty('derived');
  expect(await read('bookings', booking.id)).not.toHaveProperty('derived');
});

test("a session's new mentor gets its roster", async () => {
  const { session } = await twoMondays();
  await amend('sessions', session, { mentorId: 'substitute' });
  await settle();
  expect((await rowOf('rosters', session)).mentorId).toBe('substitute');
});

test('a roster past the limit is reported, and loses nobody', async () => {
  const branch = await addBranch();
  const studentRefs = range(LIMITS.rosterSize + 1).map(() =>
    db.collection('students').doc(),
  );
  const batch = db.batch();
  studentRefs.forEach(ref =>
    batch.set(ref, { fullName: 'Malika', phone: '', branchId: branch.id }),
  );
  await batch.commit();
  const group = await addGroup(branch, { id: 'mentor' }, studentRefs);
  await takeEvents();
  const session = await addSession(group);
  await settle();
  expect(await idsOn(session)).toHaveLength(401);
  expect(logged()).toContain(
    `rosters/${session.id}: has 401 students, and a register takes at most 400`,
  );
});
