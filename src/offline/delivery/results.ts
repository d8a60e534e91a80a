import type { Marks, Ratings } from '../../domain/documents';
import type { OutboxRefusal } from '../../domain/failure';
import type { Pupil } from '../../domain/rows';
import { namesMissingFrom, type OutboxEntry } from '../../domain/work';

/** `storedValues` are the marks or ratings that the server holds for the entry. */
export const markSent = (
  entry: OutboxEntry,
  storedValues: Marks | Ratings,
  roster: Pupil[],
): OutboxEntry => {
  const enteredValues = entry.kind === 'register' ? entry.marks : entry.ratings;
  const omittedStudents = entry.students.filter(
    ({ id }) => enteredValues[id] && !storedValues[id],
  );
  return {
    ...entry,
    delivery: {
      state: 'sent',
      at: entry.savedAt,
      left: omittedStudents.map(({ fullName }) => fullName),
      joined: namesMissingFrom(roster, entry.students),
    },
  };
};

export const markRefused = (
  entry: OutboxEntry,
  reason: OutboxRefusal,
  by: string | null = null,
): OutboxEntry => ({ ...entry, delivery: { state: 'refused', reason, by } });
