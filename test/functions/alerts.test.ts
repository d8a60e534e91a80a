import { sortBy, without } from 'es-toolkit';
import { PERMISSIONS } from '../../src/domain/permissions';
import { ROW_SCHEMAS } from '../../src/domain/rows';
import { DAY, HOUR } from '../../src/domain/time';
import { deliver, settle } from '../support/heldTriggers';
import {
  addBooking,
  addBranch,
  addClass,
  addPayment,
  addReport,
  addSession,
  addStaff,
  addStudent,
  addTicket,
  newId,
} from '../support/panel';
import { amend, erase, everyDoc, fromNow, rowOf } from '../support/stored';

const inbox = async ({ id }) =>
  (await everyDoc('alerts')).filter(({ recipientId }) => recipientId === id);
const kindsFor = async staff =>
  (await inbox(staff)).map(({ kind }) => kind).sort();

const addOneOfEach = async ({ session, students: [student] }) => {
  await addBooking(student, session);
  await addTicket(student);
  await addPayment(student);
  await addReport();
};

test('each new item alerts exactly those who may act on it, once', async () => {
  const school = await addClass(1);
  const { branch, mentor } = school;
  const elsewhere = await addBranch();
  const expected = [
    [mentor, []],
    [await addStaff('branch_manager', branch), ['booking']],
    [await addStaff('branch_manager', [elsewhere, branch]), ['booking']],
    [await addStaff('support', branch), ['ticket']],
    [await addStaff('finance', branch), ['payment']],
    [await addStaff('moderator', branch), ['moderation', 'moderation']],
    [
      await addStaff('mentor', branch, {
        permissions: ['booking.verify', 'payment.read'],
      }),
      ['booking'],
    ],
    [
      await addStaff('support', elsewhere, { permissions: PERMISSIONS }),
      ['moderation'],
    ],
  ];
  await settle();
  await addOneOfEach(school);
  await addReport({ branchId: branch.id });
  await addReport({ status: 'approved' });
  await deliver((await settle()).toReversed());
  for (const [staff, kinds] of expected) {
    expect(await kindsFor(staff)).toEqual(kinds);
  }
  const payment = (await everyDoc('alerts')).find(
    ({ kind }) => kind === 'payment',
  );
  expect(ROW_SCHEMAS.alerts.strict().parse(payment)).toMatchObject({
    studentName: null,
    slot: null,
  });
});

test('an alert names its item, lasts 30 days, and stays read through a repeat', async () => {
  const {
    branch,
    session,
    students: [student],
  } = await addClass(1);
  const manager = await addStaff('branch_manager', branch);
  const booking = await addBooking(student, session);
  const events = await settle();
  const [stored] = await inbox(manager);
  const alert = await rowOf('alerts', stored);
  expect(alert).toMatchObject({
    itemId: booking.id,
    branchId: branch.id,
    studentName: student.fullName,
    slot: { room: '204', startsAt: session.startsAt.getTime() },
    expiresAt: alert.createdAt + 30 * DAY,
    read: false,
  });
  await amend('alerts', alert, { read: true });
  await deliver(events);
  expect(await inbox(manager)).toMatchObject([{ read: true }]);
});

test('an item completed late alerts then, once; one decided meanwhile never does', async () => {
  const branch = await addBranch();
  const clerk = await addStaff('finance', branch);
  const student = { id: newId() };
  const payment = await addPayment(student, { amountMinor: 'a lot' });
  const decided = await addPayment(student);
  const events = await settle();
  await amend('paymentItems', payment, { amountMinor: 100 });
  await amend('paymentItems', decided, { status: 'confirmed' });
  await settle();
  expect(await inbox(clerk)).toEqual([]);

  await addStudent(branch, student);
  events.push(...(await settle()));
  expect(await inbox(clerk)).toMatchObject([{ itemId: payment.id }]);
  await deliver(events);
  expect(await inbox(clerk)).toHaveLength(1);
});

test('each change of room alerts the mentor alone, unless the session is over', async () => {
  const { branch, mentor, group, session } = await addClass(1);
  await addStaff('branch_manager', branch);
  const over = await addSession(group, { startsAt: fromNow(-3 * HOUR) });
  await settle();
  await amend('sessions', over, { room: '101' });
  for (const room of ['101', '204']) {
    await amend('sessions', session, { room });
    await deliver(await settle());
  }
  const about = room => ({
    kind: 'room',
    recipientId: mentor.id,
    itemId: session.id,
    slot: { room },
  });
  expect(sortBy(await everyDoc('alerts'), ['createdAt'])).toMatchObject([
    about('101'),
    about('204'),
  ]);
});

test('alerts go with the permission, the branch or the job that brought them', async () => {
  const school = await addClass(1);
  const staff = await addStaff('support', school.branch, {
    permissions: PERMISSIONS,
  });
  const colleague = await addStaff('support', school.branch);
  await addOneOfEach(school);
  const events = await settle();

  await amend('permissionMaps', staff, {
    permissions: without(PERMISSIONS, 'booking.verify'),
  });
  await settle();
  await deliver(events);
  expect(await kindsFor(staff)).toEqual(['moderation', 'payment', 'ticket']);
  await amend('staffUsers', staff, { branchIds: [] });
  await settle();
  expect(await kindsFor(staff)).toEqual(['moderation']);
  await erase('staffUsers', staff);
  await settle();
  expect(await kindsFor(staff)).toEqual([]);

  expect(await kindsFor(colleague)).toEqual(['ticket']);
  await amend('staffUsers', colleague, { role: 'mentor' });
  await settle();
  expect(await kindsFor(colleague)).toEqual([]);
});
