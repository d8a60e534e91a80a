import { mapValues, omit, range } from 'es-toolkit';
import { LIMITS } from '../../../src/domain/limits';
import { DAY, MINUTE } from '../../../src/domain/time';
import {
  ELSEWHERE,
  fromNow,
  HERE,
  MARKED,
  STUDENTS,
  TAKEN_AT,
} from '../school';
import { checksOf } from './check';
import {
  eachFieldMissing,
  LATER,
  only,
  recordOf,
  registerOf,
  save,
} from './saves';

const COVERING = ['attendance.mark', 'branch.oversee'];
const EARLIER = new Date(TAKEN_AT.getTime() - 1);
const CROWD = range(LIMITS.rosterSize).map(number => `student-${number}`);
const CROWDED = {
  studentIds: CROWD,
  students: CROWD.map(id => ({ id, fullName: id, booked: false })),
};
const crowdMarked = mark => Object.fromEntries(CROWD.map(id => [id, mark]));

const saveAhead = lead => ids =>
  save({ register: { markedAt: fromNow(lead) } })(ids);

const correct = ({ register, ...rest } = {}) =>
  save({
    earlier: {},
    register: {
      marks: { ...MARKED, malika: 'late' },
      markedAt: LATER,
      ...register,
    },
    ...rest,
  });

export const registerChecks = checksOf('registers', {
  allowed: {
    "the mentor's register": save(),
    'covering for the mentor': save({
      permissions: COVERING,
      mentorId: 'colleague',
    }),
    'a session that is done': save({ session: { status: 'done' } }),
    'marks for part of the roster': save({
      register: { marks: { bobur: 'late' } },
    }),
    'a clock that is just under two minutes ahead': saveAhead(1.99 * MINUTE),
    'the largest roster': save({
      roster: CROWDED,
      register: { marks: crowdMarked('present') },
    }),
    'a correction': correct(),
    'a correction of the largest roster': correct({
      roster: CROWDED,
      earlier: { marks: crowdMarked('present') },
      register: { marks: crowdMarked('late') },
    }),
    'a correction that adds a newcomer': correct({
      roster: { studentIds: [...STUDENTS, 'zarina'] },
      register: { marks: { ...MARKED, zarina: 'late' } },
    }),
    'a correction that keeps someone who has left the roster': correct({
      roster: { studentIds: ['aziz', 'malika'] },
    }),
    'a replay': save({ earlier: {} }),
    'a replay after the session was moved and cancelled': save({
      earlier: {},
      session: { startsAt: fromNow(DAY), status: 'cancelled' },
    }),
  },
  refused: {
    'no attendance.mark': save({ permissions: ['session.read'] }),
    'a replay with no attendance.mark': save({
      permissions: ['session.read'],
      earlier: {},
      alter: only(registerOf),
    }),
    "a colleague's session": save({ mentorId: 'colleague' }),
    'their own session in a branch that they left': save({
      branchIds: [ELSEWHERE],
    }),
    'covering in another branch': save({
      permissions: COVERING,
      branchIds: [ELSEWHERE],
      mentorId: 'colleague',
    }),
    'a cancelled session': save({ session: { status: 'cancelled' } }),
    'a later day': save({ roster: { opensAt: fromNow(DAY) } }),
    'a deleted session': save({
      meanwhile: id => ({ [`sessions/${id}`]: null }),
    }),
    'a session with no roster': save({
      meanwhile: id => ({ [`rosters/${id}`]: null }),
    }),
    'a clock that is three minutes ahead': saveAhead(3 * MINUTE),
    ...mapValues(
      {
        "a colleague's name": { markedBy: 'colleague' },
        'another group': { groupId: 'english' },
        'another start': { startsAt: LATER },
        'no marks': { marks: {} },
        'marks as a list': { marks: ['present'] },
        'an unknown mark': { marks: { ...MARKED, malika: 'excused' } },
        'someone off the roster': { marks: { ...MARKED, zarina: 'late' } },
        'a time as a number': { markedAt: TAKEN_AT.getTime() },
        'an unknown field': { note: 'Fire drill' },
        'derived fields': { derived: { branchId: HERE } },
      },
      register => save({ register }),
    ),
    'another of their branches': save({
      branchIds: [HERE, ELSEWHERE],
      register: { branchId: ELSEWHERE },
    }),
    ...eachFieldMissing('a register', registerOf),
    'a register without its records': save({ alter: only(registerOf) }),
    'a correction without its records': correct({ alter: only(registerOf) }),
    'an older save': correct({ register: { markedAt: EARLIER } }),
    'other marks with the same time': correct({
      register: { markedAt: TAKEN_AT },
    }),
    'a correction that drops a mark': correct({
      register: { marks: omit(MARKED, ['malika']) },
    }),
    'a correction that adds someone off the roster': correct({
      register: { marks: { ...MARKED, zarina: 'late' } },
    }),
    'a correction after cancelling': correct({
      session: { status: 'cancelled' },
    }),
    'taking over a register': correct({ earlier: { markedBy: 'manager' } }),
    'taking over a register whose records are gone': correct({
      earlier: { markedBy: 'manager', marks: { malika: 'absent' } },
      meanwhile: id => ({ [recordOf(id)]: null }),
    }),
    'handing a register over': correct({ register: { markedBy: 'manager' } }),
    'handing over a register whose records are already newer': correct({
      register: { markedBy: 'manager' },
      meanwhile: id => ({ [`attendance/${id}_aziz`]: { markedAt: LATER } }),
      alter: only(registerOf),
    }),
  },
});
