import {
  fillRest,
  flaggedAbsences,
  marksAhead,
  tallyOf,
  whyNoMarks,
} from '../../src/domain/register';
import { buildAccess, buildSession, START_TIME } from './support/builders';

test('tallyOf counts each mark, including unused ones', () => {
  expect(tallyOf({ ali: 'present', vali: 'absent', soli: 'present' })).toEqual({
    present: 2,
    late: 0,
    absent: 1,
  });
});

test('fillRest fills only the students without a value', () => {
  const students = ['ali', 'vali', 'soli'].map(id => ({ id, fullName: id }));

  expect(
    fillRest(students, { ali: 'absent', soli: 'absent' }, 'present'),
  ).toEqual({ ali: 'absent', vali: 'present', soli: 'absent' });
});

describe('whyNoMarks', () => {
  const getReason = ({
    viewer = buildAccess({ userId: 'aziza' }),
    session = buildSession(),
    register = null,
    now = START_TIME,
  }) => whyNoMarks(viewer, session, register, now);

  test.each([
    ['an untaken register', null, {}],
    ["the viewer's own register", null, { register: { markedBy: 'aziza' } }],
    [
      "a colleague's register",
      'register-taken',
      { register: { markedBy: 'bobur' } },
    ],
    [
      'a cancelled session',
      'session-cancelled',
      { session: buildSession({ status: 'cancelled' }) },
    ],
    [
      'a viewer without attendance.mark',
      'denied',
      { viewer: buildAccess({ permissions: ['session.read'] }) },
    ],
  ])('%s gives %s', (_name, expectedReason, overrides) => {
    expect(getReason(overrides)).toBe(expectedReason);
  });

  test("a session opens at midnight in its branch's time zone", () => {
    const midnight = Date.parse('2027-01-08T00:00+05:00');

    expect(getReason({ now: midnight - 1 })).toBe('later-day');
    expect(getReason({ now: midnight })).toBeNull();
  });
});

describe('marksAhead', () => {
  const marks = { ali: 'late' };

  test.each([
    [{ state: 'waiting' }, { markedAt: 200 }],
    [{ state: 'sent', at: 100 }, { markedAt: 99 }],
    [{ state: 'sent', at: 100 }, null],
  ])('an entry that is %j overrides the register %j', (delivery, register) => {
    expect(marksAhead({ marks, delivery }, register)).toBe(marks);
  });

  test.each([
    [{ state: 'sent', at: 100 }, { markedAt: 100 }],
    [{ state: 'refused' }, null],
  ])('an entry that is %j yields to the register %j', (delivery, register) => {
    expect(marksAhead({ marks, delivery }, register)).toBeNull();
  });

  test('is null without an entry', () => {
    expect(marksAhead(undefined, null)).toBeNull();
  });
});

test.each([
  [[], null],
  [['absent', 'absent'], null],
  [['absent', 'absent', 'absent', 'late'], null],
  [['absent', 'present', 'absent', 'absent', 'absent'], 3],
  [['absent', 'absent', 'absent', 'absent'], 4],
])('flaggedAbsences(%j) is %s', (recentMarks, expectedCount) => {
  expect(flaggedAbsences(recentMarks)).toBe(expectedCount);
});
