import { countBy, identity } from 'es-toolkit';
import { sessionDoc } from '../../../../src/domain/documents';
import { DEFAULT_ZONE, getCalendarDay } from '../../../../src/domain/time';
import { derivedRow } from '../derivation';
import { groupNameOf } from './slots';

export const sessions = derivedRow('sessions', {
  schema: sessionDoc,
  gather: async (session, sources) => {
    const [groupName, branch, mentor, register, lessons] = await Promise.all([
      groupNameOf(session, sources),
      sources.find('branches', session.branchId),
      sources.find('staffUsers', session.mentorId),
      sources.find('registers', session.id),
      sources.children('lessons', 'sessionId', session.id),
    ]);
    const [roster, taker] = await Promise.all([
      sources.need('rosters', session.id),
      sources.find('staffUsers', register?.markedBy),
    ]);
    return { groupName, branch, mentor, register, lessons, roster, taker };
  },
  derive: (
    session,
    { groupName, branch, mentor, register, lessons, roster, taker },
  ) => {
    const day = getCalendarDay(
      session.startsAt,
      branch?.timeZone ?? DEFAULT_ZONE,
    );
    const cancelled = session.status === 'cancelled';
    const rosterSize = roster.studentIds.length;
    const {
      present = 0,
      late = 0,
      absent = 0,
    } = countBy(Object.values(register?.marks ?? {}), identity);
    return {
      day,
      untakenDay: cancelled || register || rosterSize === 0 ? null : day,
      cancelled,
      groupName,
      mentorName: mentor?.displayName ?? null,
      topics: lessons.map(({ topic }) => topic),
      rosterSize,
      attendance: register
        ? {
            present,
            late,
            absent,
            markedBy: register.markedBy,
            markedByName: taker?.displayName ?? null,
            markedAt: register.markedAt,
          }
        : null,
    };
  },
});
