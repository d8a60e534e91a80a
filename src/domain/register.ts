import type { Mark, Marks } from './documents';
import type { OutboxRefusal } from './failure';
import type { Pupil, Session } from './rows';
import { getCalendarDay } from './time';
import { may, zoneOf, type Viewer } from './viewer';
import type { EntryOf } from './work';

const ABSENCES_TO_FLAG = 3;

interface Taken {
  markedBy: string;
  markedAt: number;
}

export type Tally = Record<Mark, number>;

export const tallyOf = (marks: Marks): Tally => {
  const tally = { present: 0, late: 0, absent: 0 };
  Object.values(marks).forEach(mark => (tally[mark] += 1));
  return tally;
};

/** Gives `value` to each student who has none, and leaves the others as they are. */
export const fillRest = <T>(
  students: Pupil[],
  given: Record<string, T>,
  value: T,
): Record<string, T> => ({
  ...Object.fromEntries(students.map(({ id }) => [id, value])),
  ...given,
});

/** Why the viewer cannot mark this session now, or null if they can. */
export const whyNoMarks = (
  viewer: Viewer,
  session: Session,
  taken: Taken | null | undefined,
  at: number,
): OutboxRefusal | null => {
  if (session.status === 'cancelled') {
    return 'session-cancelled';
  }
  if (taken && taken.markedBy !== viewer.userId) {
    return 'register-taken';
  }
  if (!may(viewer, 'attendance.mark')) {
    return 'denied';
  }
  return session.derived.day >
    getCalendarDay(at, zoneOf(viewer, session.branchId))
    ? 'later-day'
    : null;
};

/** The marks saved on this phone, while they are newer than what it has read from the server. */
export const marksAhead = (
  entry: EntryOf<'register'> | undefined,
  taken: Taken | null | undefined,
): Marks | null => {
  if (!entry) {
    return null;
  }
  const { delivery } = entry;
  const ahead =
    delivery.state === 'waiting' ||
    (delivery.state === 'sent' && delivery.at > (taken?.markedAt ?? 0));
  return ahead ? entry.marks : null;
};

/** How many of the latest sessions in a row a student missed, once that is worth a flag. */
export const flaggedAbsences = (recent: Mark[]): number | null => {
  const run = recent.reduce(
    (count, mark) => (mark === 'absent' ? count + 1 : 0),
    0,
  );
  return run >= ABSENCES_TO_FLAG ? run : null;
};
