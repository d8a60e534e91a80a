/**
 * Takes one outbox entry to the server. The rules refuse without saying why, so
 * after a refusal this reads what they read, and sends what still applies.
 */
import { pick } from 'es-toolkit';
import { currentUserId } from '../api/identity';
import { loadPage, loadRow } from '../api/reads';
import { writeFeedback, writeRegister } from '../api/writes';
import type { Access } from '../domain/calls';
import type { Marks, Ratings } from '../domain/documents';
import { failedFor, Failure, type OutboxRefusal } from '../domain/failure';
import { feedbackFor } from '../domain/lists';
import type { Permission } from '../domain/permissions';
import { whyNoMarks } from '../domain/register';
import type { Collection, FeedbackItem, Pupil, Register } from '../domain/rows';
import { MINUTE } from '../domain/time';
import { atBranch, may } from '../domain/viewer';
import {
  namesMissingFrom,
  type EntryOf,
  type OutboxEntry,
} from '../domain/work';

/** The rules accept a `markedAt` up to two minutes ahead; this leaves a margin. */
const MAX_ACCEPTED_SKEW = MINUTE;
/** A `savedAt` further ahead of the server than this is reset instead of waited for. */
const MAX_AWAITED_SKEW = 10 * MINUTE;

interface Sender {
  getViewer: () => Access;
  isCancelled: () => boolean;
  /** Reads the permission map again, and with it the server's time. */
  checkAccess: () => Promise<unknown>;
  onFeedbackDone: (item: FeedbackItem) => Promise<void>;
}

/** A request carries Auth's current user, who can change between two steps of a delivery. */
const requestAsAuthor = async <T>(
  sender: Sender,
  sendRequest: () => Promise<T>,
): Promise<T> => {
  if (sender.isCancelled()) {
    throw new Error('Delivery was cancelled');
  }
  if (currentUserId() !== sender.getViewer().userId) {
    throw new Failure('signed-out');
  }
  return sendRequest();
};

/** Resolves to `'denied'` if the rules refuse the request. Any other failure rejects. */
const tryRequest = <T>(sender: Sender, sendRequest: () => Promise<T>) =>
  requestAsAuthor(sender, sendRequest).catch(error => {
    if (failedFor(error, 'denied', 'not-found')) {
      return 'denied' as const;
    }
    throw error;
  });

const tryLoadRow = <C extends Collection>(
  sender: Sender,
  collection: C,
  id: string,
) => tryRequest(sender, () => loadRow(collection, id));

const checkPermission = async (
  sender: Sender,
  permission: Permission,
  branchId: string,
) => {
  await requestAsAuthor(sender, sender.checkAccess);
  const viewer = atBranch(sender.getViewer(), branchId);
  return may(viewer, permission) && viewer.branches.length > 0;
};

/** `storedValues` are the marks or ratings that the server holds for the entry. */
const markSent = (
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

const markRefused = (
  entry: OutboxEntry,
  reason: OutboxRefusal,
  by: string | null = null,
): OutboxEntry => ({ ...entry, delivery: { state: 'refused', reason, by } });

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

const deliverRegister = async (entry: EntryOf<'register'>, sender: Sender) => {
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

/** A missing item may be about to open, unless its session rules that out. */
const handleMissingItem = async (
  entry: EntryOf<'feedback'>,
  sender: Sender,
) => {
  const session = entry.itemId
    ? null
    : await tryLoadRow(sender, 'sessions', entry.sessionId);
  if (!session) {
    return markRefused(entry, 'not-found');
  }
  if (session === 'denied' || session.mentorId !== sender.getViewer().userId) {
    return markRefused(entry, 'denied');
  }
  if (session.status === 'cancelled') {
    return markRefused(entry, 'session-cancelled');
  }
  throw new Failure('not-ready');
};

/** An earlier attempt may have stored the entry without the ratings of students who left. */
const isSubmissionOf = (item: FeedbackItem, entry: EntryOf<'feedback'>) =>
  item.comment === entry.comment &&
  Object.entries(item.ratings).every(
    ([studentId, rating]) => entry.ratings[studentId] === rating,
  );

const completeFeedback = async (
  entry: EntryOf<'feedback'>,
  sender: Sender,
  doneItem: FeedbackItem,
) => {
  await sender.onFeedbackDone(doneItem);
  return markSent(entry, doneItem.ratings, doneItem.derived.students);
};

const resendFeedback = async (entry: EntryOf<'feedback'>, sender: Sender) => {
  if (!(await checkPermission(sender, 'feedback.write', entry.branchId))) {
    return markRefused(entry, 'access-changed');
  }
  const page = await tryRequest(sender, () =>
    loadPage(feedbackFor(sender.getViewer(), entry.sessionId)),
  );
  if (page === 'denied') {
    return markRefused(entry, 'denied');
  }
  const item =
    page.rows.find(({ status }) => status === 'owed') ?? page.rows[0];
  if (!item) {
    return handleMissingItem(entry, sender);
  }
  if (item.status === 'done') {
    return isSubmissionOf(item, entry)
      ? completeFeedback(entry, sender, item)
      : markRefused(entry, 'feedback-done');
  }
  const { comment } = entry;
  const studentIds = item.derived.students.map(({ id }) => id);
  const ratings = pick(entry.ratings, studentIds);
  await requestAsAuthor(sender, () => writeFeedback(item.id, ratings, comment));
  const doneItem: FeedbackItem = { ...item, ratings, comment, status: 'done' };
  return completeFeedback(entry, sender, doneItem);
};

const deliverFeedback = async (entry: EntryOf<'feedback'>, sender: Sender) => {
  const { itemId, ratings, comment } = entry;
  if (!itemId) {
    return resendFeedback(entry, sender);
  }
  const writeResult = await tryRequest(sender, () =>
    writeFeedback(itemId, ratings, comment),
  );
  if (writeResult === 'denied') {
    return resendFeedback(entry, sender);
  }
  const item = await tryLoadRow(sender, 'feedback', itemId);
  return item && item !== 'denied'
    ? completeFeedback(entry, sender, item)
    : markSent(entry, ratings, entry.students);
};

/**
 * Resolves with `entry` as sent, as refused, or still waiting with a reset `savedAt`.
 * Rejects if the attempt should be retried; a `denied` rejection had no visible cause.
 */
export const deliver = (
  entry: OutboxEntry,
  sender: Sender,
): Promise<OutboxEntry> =>
  entry.kind === 'register'
    ? deliverRegister(entry, sender)
    : deliverFeedback(entry, sender);
