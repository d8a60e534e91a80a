/** A small school with something on every screen. */
import { range } from 'es-toolkit';
import { getCalendarDay, HOUR, MINUTE } from '../../../src/domain/time';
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
  put,
} from '../../support/panel';
import { waitForDerived, expectDocument } from '../support/school';

const STUDENTS = [
  'Aziz Rahimov',
  'Bekzod Toʻrayev',
  'Gulnora Saidova',
  'Jasur Qodirov',
  'Kamola Ergasheva',
  'Madina Xolmatova',
  'Otabek Gʻulomov',
  'Sevara Nazarova',
  'Malika Yusupova',
  'Sardor Aliyev',
  'Nilufar Hamidova',
];
const STAFF = {
  mentor: 'Dilnoza Karimova',
  branch_manager: 'Rustam Valiyev',
  moderator: 'Anna Kim',
  support: 'Shahnoza Umarova',
  finance: 'Farrux Ismoilov',
};
const ESSAY =
  'Some people believe that cities should close their centres to cars. In my view the gains for health outweigh the cost to shops, because people who walk stay longer and spend more. Samarkand has shown this on its main street, where trade rose after the traffic left. Buses must improve first, however, or the poorest will pay for the change.';

const stretched = name =>
  `${name}-Abdurahmonbekova Muhammadyusufxon Shamsiddinxoʻja qizi`.slice(0, 60);

const addEveryRole = async (branch, named = name => name) =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(STAFF).map(async ([role, name]) => [
        role,
        await addStaff(role, branch, { displayName: named(name) }),
      ]),
    ),
  );

export const createEmptySchool = async () => ({
  staff: await addEveryRole(await addBranch({ name: 'Sergeli' })),
});

export const createShowcaseSchool = async ({ longNames = false } = {}) => {
  const named = longNames ? stretched : name => name;
  const branch = await addBranch({
    name: named('Chilonzor'),
    rooms: ['101', '102', '204', '305'],
  });
  const staff = await addEveryRole(branch, named);
  const students = await Promise.all(
    STUDENTS.map((name, index) =>
      waitForDerived(
        'students',
        addStudent(branch, {
          fullName: named(name),
          phone: `+9989012345${60 + index}`,
        }),
      ),
    ),
  );
  const members = students.slice(0, 8);
  const [malika, sardor, nilufar] = students.slice(8);
  const maths = await addGroup(branch, staff.mentor, members, {
    name: named('SAT Maths B'),
  });
  const ielts = await addGroup(branch, staff.mentor, members.slice(0, 3), {
    name: named('IELTS 7.0'),
  });

  const ago = minutes => new Date(Date.now() - minutes * MINUTE);
  const session = (group, hours) =>
    addSession(group, {
      startsAt: new Date((Math.floor(Date.now() / HOUR) + hours) * HOUR),
    });
  const taught = async (group, hours, markOf) => {
    const { id, startsAt } = await session(group, hours);
    const marks = Object.fromEntries(
      group.studentIds.map((studentId, index) => [
        studentId,
        markOf(index) ?? 'present',
      ]),
    );
    await put('registers', {
      id,
      groupId: group.id,
      branchId: branch.id,
      startsAt,
      marks,
      markedBy: staff.mentor.id,
      markedAt: startsAt,
    });
    await waitForDerived('feedback', { id });
  };
  const [running, later, tomorrow, untaken] = await Promise.all([
    session(maths, 0),
    session(ielts, 3),
    session(maths, 24),
    session(ielts, -46),
  ]);
  for (const day of range(1, 5)) {
    await taught(
      maths,
      -24 * day,
      index => ({ 1: day < 4 ? 'absent' : null, [day + 1]: 'late' })[index],
    );
  }
  await taught(ielts, -3, index => [null, 'late', 'absent'][index]);

  const lesson = ({ id, groupId }, topic) =>
    waitForDerived(
      'lessons',
      put('lessons', {
        groupId,
        sessionId: id,
        topic,
        date: getCalendarDay(Date.now(), branch.timeZone),
      }),
    );
  const booking = await waitForDerived(
    'bookings',
    addBooking(malika, later, { createdAt: ago(300) }),
  );
  await Promise.all([
    lesson(running, 'Quadratic functions'),
    lesson(later, 'Writing Task 2'),
    waitForDerived('sessions', untaken),
    ...[sardor, nilufar].map(student =>
      waitForDerived('bookings', addBooking(student, tomorrow)),
    ),
    waitForDerived(
      'moderationItems',
      addReport({
        branchId: branch.id,
        createdAt: ago(190),
        preview:
          'Mock test 4, question 17: both B and D come to 12, but only B is accepted.',
      }),
    ),
    waitForDerived(
      'moderationItems',
      addReport({
        branchId: branch.id,
        createdAt: ago(130),
        kind: 'submission',
        preview: ESSAY,
      }),
    ),
    waitForDerived(
      'tickets',
      addTicket(malika, {
        bookingId: booking.id,
        messages: [
          {
            authorId: malika.id,
            text: 'I booked today’s class but it still says pending. Should I come?',
            at: ago(31),
          },
          {
            authorId: staff.support.id,
            text: 'Yes, please come. I’m asking the branch to confirm it now.',
            at: ago(22),
          },
          { authorId: malika.id, text: 'Thank you! Which room?', at: ago(12) },
        ],
      }),
    ),
    waitForDerived('tickets', addTicket(nilufar)),
    ...[sardor, members[2], members[0]].map((student, index) =>
      waitForDerived(
        'paymentItems',
        addPayment(student, {
          amountMinor: [120_000_000, 85_000_050, 240_000_000][index],
          createdAt: ago(90 - index),
        }),
      ),
    ),
    put('balances', {
      id: members[6].id,
      studentId: members[6].id,
      amountMinor: -45_000_000,
      currency: 'UZS',
    }),
  ]);
  await expectDocument('sessions', running.id, {
    derived: { topics: ['Quadratic functions'] },
  });
  return { staff };
};
