import { union } from 'es-toolkit';
import { LIMITS } from '../../../../src/domain/limits';
import {
  DEFAULT_ZONE,
  getCalendarDay,
  inZone,
} from '../../../../src/domain/time';
import type { Derivation } from '../derivation';
import type { RosterDoc, Source } from '../sourceDocs';
import { inNameOrder } from './nameOrder';

/** Stands for a marked student who was deleted before any roster named them. */
const NAMELESS = '—';

interface Facts {
  session: Source<'sessions'>;
  branch?: Source<'branches'>;
  group: Pick<Source<'groups'>, 'name' | 'studentIds' | 'updatedAt'>;
  bookings: Source<'bookings'>[];
  register?: Source<'registers'>;
  previous?: Source<'rosters'>;
}

const hasStarted = ({ session, register }: Facts, at: number) =>
  register !== undefined ||
  at >= session.startsAt ||
  ['in_progress', 'done'].includes(session.status);

const membersOf = (facts: Facts): string[] => {
  const { session, group, register, previous } = facts;
  // Judged at the time of the group's change, since its trigger may come late.
  if (!hasStarted(facts, group.updatedAt)) {
    return group.studentIds;
  }
  if (previous?.groupId === session.groupId) {
    return previous.memberIds;
  }
  // A register says who was there better than today's group does.
  return register ? [] : group.studentIds;
};

const attendeesOf = (facts: Facts) => {
  const memberIds = membersOf(facts);
  const markedIds = Object.keys(facts.register?.marks ?? {});
  const bookedIds = facts.bookings
    .filter(({ status }) => status === 'verified')
    .map(({ studentId }) => studentId);
  const expectedIds = union(memberIds, [...markedIds, ...bookedIds]).sort();
  return { memberIds, markedIds, bookedIds, expectedIds };
};

const rosterOf = (
  facts: Facts,
  found: Source<'students'>[],
  now: number,
): RosterDoc => {
  const { session, branch, group, previous } = facts;
  const { memberIds, markedIds, bookedIds, expectedIds } = attendeesOf(facts);
  const names = new Map(found.map(({ id, fullName }) => [id, fullName]));
  const before = new Map(previous?.students.map(entry => [entry.id, entry]));

  const students = inNameOrder(
    expectedIds.flatMap(id => {
      // A deleted student leaves the sessions to come and stays in the rest.
      const fullName =
        names.get(id) ??
        (hasStarted(facts, now) ? before.get(id)?.fullName : undefined) ??
        (markedIds.includes(id) ? NAMELESS : undefined);
      const booked =
        !memberIds.includes(id) &&
        (bookedIds.includes(id) || before.get(id)?.booked === true);
      return fullName === undefined ? [] : [{ id, fullName, booked }];
    }),
  );
  const zone = branch?.timeZone ?? DEFAULT_ZONE;
  return {
    branchId: session.branchId,
    mentorId: session.mentorId,
    groupId: session.groupId,
    groupName: group.name,
    startsAt: session.startsAt,
    day: getCalendarDay(session.startsAt, zone),
    opensAt: inZone(session.startsAt, zone).startOf('day').valueOf(),
    students,
    studentIds: students.map(({ id }) => id),
    memberIds,
    expectedIds,
  };
};

/** A session's group and verified bookings. Whoever has a mark stays. */
export const rosters: Derivation = {
  from: 'sessions',
  yields: 'document',
  compute: async (id, sources) => {
    const now = Date.now();
    const [session, register, previous] = await Promise.all([
      sources.find('sessions', id),
      sources.find('registers', id),
      sources.find('rosters', id),
    ]);
    // Who was in a past session cannot be worked out again, so it is never dropped.
    const past =
      previous && (register || previous.startsAt <= now) ? previous : undefined;
    if (!session) {
      return past && (await sources.snapshot('rosters', id)).data();
    }

    const [branch, liveGroup, bookings] = await Promise.all([
      sources.find('branches', session.branchId),
      sources.find('groups', session.groupId),
      sources.children('bookings', 'sessionId', id, query =>
        query.where('status', '==', 'verified'),
      ),
    ]);
    const group =
      liveGroup ??
      (past?.groupId === session.groupId && {
        name: past.groupName,
        studentIds: past.memberIds,
        updatedAt: now,
      });
    if (!group) {
      return undefined;
    }

    const facts = { session, branch, group, bookings, register, previous };
    const { expectedIds } = attendeesOf(facts);
    const students = await sources.findAll('students', expectedIds);
    const roster = rosterOf(facts, students, now);
    return {
      ...roster,
      startsAt: new Date(roster.startsAt),
      opensAt: new Date(roster.opensAt),
    };
  },
  objection: ({ studentIds }) =>
    studentIds.length > LIMITS.rosterSize
      ? `has ${studentIds.length} students, and a register takes at most ${LIMITS.rosterSize}`
      : undefined,
};
