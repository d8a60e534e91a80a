import { groupBy, range, sortBy, windowed } from 'es-toolkit';
import { SCHEMAS, SEEDED } from '../../dev/seed/documents';
import { generateSchool } from '../../dev/seed/school';
import { ROLES } from '../../src/domain/permissions';
import {
  DAY,
  getCalendarDay,
  DEFAULT_ZONE,
  MINUTE,
} from '../../src/domain/time';

const MIDNIGHT = Date.parse('2027-01-07T00:00+05:00');
const where = (docs, fields) =>
  docs.filter(doc =>
    Object.entries(fields).every(([name, value]) => doc[name] === value),
  );

describe('at every hour of the day', () => {
  const schools = [0, ...range(29, 24 * 60, 30)].map(minutes => {
    const now = MIDNIGHT + minutes * MINUTE;
    return { now, ...generateSchool({ now }) };
  });
  const always = (name, check) => test(`${name}`, () => schools.forEach(check));

  always(
    'Dilnoza is in class with 20 students and no register',
    ({ now, sessions, groups, registers }) => {
      const running = where(sessions, { mentorId: 'dilnoza' }).filter(
        ({ startsAt, endsAt }) => startsAt <= now && now < endsAt,
      );
      expect(running).toHaveLength(1);
      const [{ id, groupId, startsAt, endsAt }] = running;
      const [group] = where(groups, { id: groupId });
      expect([group.name, group.studentIds.length]).toEqual([
        'SAT Maths B',
        20,
      ]);
      expect(getCalendarDay(startsAt, DEFAULT_ZONE)).toBe('2027-01-07');
      expect(endsAt - now).toBeGreaterThanOrEqual(60 * MINUTE);
      expect(where(registers, { id })).toEqual([]);
    },
  );

  always(
    'she owes two feedback items, one overdue, and one register',
    ({ now, sessions, feedback, registers }) => {
      const owed = where(feedback, { mentorId: 'dilnoza', status: 'owed' });
      expect(owed.map(({ dueAt }) => dueAt < now)).toEqual([false, true]);
      const untaken = where(sessions, {
        mentorId: 'dilnoza',
        status: 'done',
      }).filter(({ id }) => !where(registers, { id }).length);
      expect(untaken).toHaveLength(1);
      expect(untaken[0].startsAt).toBeGreaterThan(now - 7 * DAY);
    },
  );

  always('no mentor or room has two sessions at once', ({ sessions }) => {
    const diaries = [
      ...Object.values(groupBy(sessions, ({ mentorId }) => mentorId)),
      ...Object.values(
        groupBy(sessions, ({ branchId, room }) => branchId + room),
      ),
    ];
    const clashes = diaries
      .flatMap(diary => windowed(sortBy(diary, ['startsAt']), 2))
      .filter(([first, next]) => next.startsAt < first.endsAt);
    expect(clashes).toEqual([]);
  });

  always(
    'three bookings are pending at Chilonzor, for sessions to come',
    ({ now, sessions, bookings }) => {
      const booked = where(bookings, { status: 'pending' }).flatMap(
        ({ sessionId }) =>
          where(sessions, { id: sessionId, branchId: 'chilonzor' }),
      );
      expect(booked.map(({ startsAt }) => startsAt > now)).toEqual([
        true,
        true,
        true,
      ]);
    },
  );

  always('Bekzod has missed three in a row', ({ registers }) => {
    const marks = sortBy(registers, ['startsAt']).flatMap(
      register => register.marks.bekzod ?? [],
    );
    expect(marks.slice(-4)).toEqual(['present', 'absent', 'absent', 'absent']);
  });
});

test('the school has every role and three branches, one of them empty', () => {
  const { staffUsers, branches, students, sessions } = generateSchool();
  expect(new Set(staffUsers.map(({ role }) => role))).toEqual(new Set(ROLES));
  expect(branches.map(({ name }) => name)).toEqual([
    'Chilonzor',
    'Yunusobod',
    'Sergeli',
  ]);
  expect(where([...students, ...sessions], { branchId: 'sergeli' })).toEqual(
    [],
  );
});

test('a seed always gives the same school, and another seed another', () => {
  const school = seed => generateSchool({ seed, now: MIDNIGHT });
  expect(school(7)).toEqual(school(7));
  expect(school(7).students).not.toEqual(school(8).students);
});

test('a larger school has the size asked for, in well-formed documents with distinct ids', () => {
  const school = generateSchool({
    students: 1500,
    runningClass: 200,
    historyDays: 4,
    backlog: 300,
  });
  expect(school.students).toHaveLength(1500);
  expect(school.groups[0].studentIds).toHaveLength(200);
  expect(where(school.paymentItems, { status: 'pending' })).toHaveLength(303);
  for (const name of SEEDED) {
    const sound = school[name].filter(
      doc => SCHEMAS[name].safeEncode(doc).success,
    );
    expect(new Set(sound.map(({ id }) => id)).size).toBe(school[name].length);
  }
});

test('a size that cannot hold the named students is refused', () => {
  expect(() => generateSchool({ students: 10 })).toThrow('too small');
});
