import { groupBy, keyBy, mapValues, orderBy, pickBy } from 'es-toolkit';
import type { Mark } from '../../src/domain/documents';
import { DAY, MINUTE } from '../../src/domain/time';
import { CLASSMATES } from './cast';
import type { Doc } from './documents';
import type { Random } from './random';
import { COMMENTS } from './texts';

type Session = Doc<'sessions'>;

const ABSENCES_IN_A_ROW = 3;

const dueAt = ({ endsAt }: Session) => endsAt + DAY;

const anyMark = (random: Random): Mark =>
  random.percent(86) ? 'present' : random.pick(['late', 'absent'] as const);

/** What a mentor has left undone: the latest feedback, an overdue one, and the register before that. */
const looseEnds = (latestFirst: Session[], now: number) => {
  const [overdue, untaken] = latestFirst.filter(
    session => dueAt(session) < now,
  );
  return { owed: [latestFirst[0], overdue], untaken };
};

/** Registers, attendance and feedback for the sessions that are over. */
export const generateHistory = (
  groups: Doc<'groups'>[],
  sessions: Session[],
  now: number,
  random: Random,
) => {
  const groupsById = keyBy(groups, ({ id }) => id);
  const rosterOf = ({ groupId }: Session) =>
    groupsById[groupId]?.studentIds ?? [];

  const past = orderBy(
    sessions.filter(({ status }) => status === 'done'),
    ['startsAt'],
    ['desc'],
  );
  const undone = Object.values(groupBy(past, ({ mentorId }) => mentorId)).map(
    own => looseEnds(own, now),
  );
  const owed = new Set(undone.flatMap(ends => ends.owed));
  const untaken = new Set(undone.map(ends => ends.untaken));
  const taken = past.filter(session => !untaken.has(session));

  const truant = CLASSMATES.bekzod.id;
  const missed = taken
    .filter(session => rosterOf(session).includes(truant))
    .slice(0, ABSENCES_IN_A_ROW);
  const markOf = (studentId: string, session: Session): Mark => {
    if (studentId === truant) {
      return missed.includes(session) ? 'absent' : 'present';
    }
    return anyMark(random);
  };

  const records = taken.map(session => {
    const { id, groupId, branchId, mentorId, startsAt } = session;
    const marks = Object.fromEntries(
      rosterOf(session).map(studentId => [
        studentId,
        markOf(studentId, session),
      ]),
    );
    const register: Doc<'registers'> = {
      id,
      groupId,
      branchId,
      startsAt,
      marks,
      markedBy: mentorId,
      markedAt: startsAt + random.between(5, 20) * MINUTE,
    };
    const ratings = mapValues(
      pickBy(marks, mark => mark !== 'absent'),
      () => random.pick([2, 3, 4, 4, 4, 5, 5] as const),
    );
    const item: Doc<'feedback'> = {
      id,
      sessionId: id,
      mentorId,
      dueAt: dueAt(session),
      ...(owed.has(session)
        ? { status: 'owed', ratings: {}, comment: '' }
        : { status: 'done', ratings, comment: random.pick(COMMENTS) }),
    };
    return { register, item };
  });

  const registers = records.map(({ register }) => register);
  return {
    registers,
    feedback: records.map(({ item }) => item),
    attendance: registers.flatMap(
      ({ id: sessionId, marks, markedBy, markedAt }) =>
        Object.entries(marks).map(([studentId, mark]) => ({
          id: `${sessionId}_${studentId}`,
          sessionId,
          studentId,
          mark,
          markedBy,
          markedAt,
        })),
    ),
  };
};
