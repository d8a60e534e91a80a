import { pick } from 'es-toolkit';
import { writeRegister } from '../../api/writes';
import { Failure } from '../../domain/failure';
import { whyNoMarks } from '../../domain/register';
import type { Register } from '../../domain/rows';
import { MINUTE } from '../../domain/time';
import type { EntryOf } from '../../domain/work';
import { markRefused, markSent } from './results';
import {
  checkPermission,
  requestAsAuthor,
  tryLoadRow,
  tryRequest,
  type Sender,
} from './sender';

/** The rules accept a `markedAt` up to two minutes ahead; this leaves a margin. */
const MAX_ACCEPTED_SKEW = MINUTE;
/** A `savedAt` further ahead of the server than this is reset instead of waited for. */
const MAX_AWAITED_SKEW = 10 * MINUTE;

/** Compares the marks too, since a save on another phone can have the same timestamp. */
const isSaveOf = (register: Register, entry: EntryOf<'register'>) =>
  register.markedAt === entry.savedAt &&
  Object.entries(entry.marks).every(
    ([studentId, mark]) =>
      !(studentId in register.marks) || register.marks[studentId] === mark,
  );

const resendRegister = async (entry: EntryOf<'register'>, sender: Sender) => {
  if (!(await checkPermission(sender, 'attendance.mark', entry.branchId))) {
    return markRefused(entry, 'access-changed');
  }
  const { sessionId, savedAt: markedAt } = entry;
  // One snapshot: a concurrent access check can replace the map during the reads below.
  const viewer = sender.getViewer();
  // `readAt` was just refreshed, and no change of the phone's clock can affect it.
  const { userId: markedBy, readAt: serverTime } = viewer;
  const [session, roster, register] = await Promise.all([
    tryLoadRow(sender, 'sessions', sessionId),
    tryLoadRow(sender, 'rosters', sessionId),
    tryLoadRow(sender, 'registers', sessionId),
  ]);
  if (!session) {
    return markRefused(entry, 'not-found');
  }
  if (session === 'denied' || roster === 'denied' || register === 'denied') {
    return markRefused(entry, 'denied');
  }
  if (!roster) {
    throw new Failure('not-ready');
  }
  if (register?.markedBy === markedBy && isSaveOf(register, entry)) {
    return markSent(entry, register.marks, roster.students);
  }
  const reason = whyNoMarks(viewer, session, register, serverTime);
  if (reason) {
    return markRefused(entry, reason, session.derived.attendance?.markedByName);
  }

  // The phone's clock was ahead at the save. The outbox stores a reset `savedAt` before
  // it resends, so retries are replays. A small skew is waited out: an older save with
  // a similar timestamp may still be in flight, and would overwrite a reset one.
  const resetSavedAt = Math.max(serverTime, (register?.markedAt ?? 0) + 1);
  if (markedAt > resetSavedAt + MAX_AWAITED_SKEW) {
    return { ...entry, savedAt: resetSavedAt };
  }
  if (markedAt > serverTime + MAX_ACCEPTED_SKEW) {
    throw new Failure('not-ready');
  }
  if (register && register.markedAt >= markedAt) {
    return markRefused(entry, 'newer-save');
  }

  // The rules keep an existing mark even if its student has left the roster.
  const applicableMarks = pick(entry.marks, [
    ...roster.studentIds,
    ...Object.keys(register?.marks ?? {}),
  ]);
  if (Object.keys(applicableMarks).length === 0) {
    return markRefused(entry, 'roster-changed');
  }
  const marks = { ...register?.marks, ...applicableMarks };
  await requestAsAuthor(sender, () =>
    writeRegister(sessionId, { ...session, marks, markedBy, markedAt }),
  );
  return markSent(entry, marks, roster.students);
};

export const deliverRegister = async (
  entry: EntryOf<'register'>,
  sender: Sender,
) => {
  const { sessionId, savedAt: markedAt } = entry;
  const markedBy = sender.getViewer().userId;
  const writeResult = await tryRequest(sender, () =>
    writeRegister(sessionId, { ...entry, markedBy, markedAt }),
  );
  if (writeResult === 'denied') {
    return resendRegister(entry, sender);
  }
  const roster = await tryLoadRow(sender, 'rosters', sessionId);
  const { students } = roster && roster !== 'denied' ? roster : entry;
  return markSent(entry, entry.marks, students);
};
