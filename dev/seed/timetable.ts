import { range } from 'es-toolkit';
import {
  DAY,
  getCalendarDay,
  DEFAULT_ZONE,
  HOUR,
  inZone,
  MINUTE,
} from '../../src/domain/time';
import type { Doc } from './documents';
import { GROUPS_PER_MENTOR, type Class } from './people';
import { cycle } from './random';

const LENGTH = 90 * MINUTE;
const PERIOD = 2 * HOUR;
const DAYS_AHEAD = 7;

/** The hours at which two mentors' groups start. All are whole periods apart. */
const HOURS = [14, 16, 8, 10, 14, 18, 10, 12] as const;
const CANCELLED_TODAY = 6;

const statusAt = (now: number, startsAt: number) => {
  if (now < startsAt) {
    return 'scheduled';
  }
  return now < startsAt + LENGTH ? 'in_progress' : 'done';
};

/**
 * Groups meet every other day. The first is in class at `now`, whatever the hour:
 * the bells are shifted so that a period has just begun, and for today it takes
 * that period, swapping with its mentor's other group if need be.
 */
export const generateTimetable = (
  classes: Class[],
  historyDays: number,
  now: number,
) => {
  const midnight = inZone(now, DEFAULT_ZONE).startOf('day').valueOf();
  const justBegun = now - (now % (30 * MINUTE));
  const shift = (justBegun - midnight) % PERIOD;

  const usualStart = (index: number, day: number) =>
    midnight + day * DAY + cycle(HOURS, index) * HOUR + shift;

  const startOf = (index: number, day: number) => {
    if (index === 0 && day === 0) {
      return justBegun;
    }
    const displaced =
      index < GROUPS_PER_MENTOR && usualStart(index, day) === justBegun;
    return usualStart(displaced ? 0 : index, day);
  };

  const meetings = classes.flatMap(({ group, room, topics }, index) => {
    const meetsToday = (index + 1) % GROUPS_PER_MENTOR !== 0;
    return range(-historyDays, DAYS_AHEAD + 1)
      .filter(day => (day % 2 === 0) === meetsToday)
      .map(day => {
        const startsAt = startOf(index, day);
        const date = getCalendarDay(startsAt, DEFAULT_ZONE);
        const session: Doc<'sessions'> = {
          id: `${group.id}-${date}`,
          groupId: group.id,
          branchId: group.branchId,
          mentorId: group.mentorId,
          room,
          startsAt,
          endsAt: startsAt + LENGTH,
          status:
            index === CANCELLED_TODAY && day === 0
              ? 'cancelled'
              : statusAt(now, startsAt),
        };
        const lesson: Doc<'lessons'> = {
          id: `lesson-${session.id}`,
          groupId: group.id,
          sessionId: session.id,
          topic: cycle(topics, index + Math.floor(day / 2)),
          date,
        };
        return { session, lesson };
      });
  });

  return {
    sessions: meetings.map(({ session }) => session),
    lessons: meetings.map(({ lesson }) => lesson),
  };
};
