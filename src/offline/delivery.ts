/**
 * Takes one outbox entry to the server. The rules refuse without saying why, so
 * after a refusal this reads what they read, and sends what still applies.
 */
import { isEqual, pick } from 'es-toolkit';
import { loadPage, loadRow } from '../api/reads';
import { writeFeedback, writeRegister } from '../api/writes';
import {
  asFailure,
  failedFor,
  Failure,
  OUTBOX_REFUSALS,
} from '../domain/failure';
import { feedbackFor } from '../domain/lists';
import type { Permission } from '../domain/permissions';
import { whyNoMarks } from '../domain/register';
import type { FeedbackItem, Pupil } from '../domain/rows';
import { MINUTE } from '../domain/time';
import { atBranch, may, type Viewer } from '../domain/viewer';
import {
  namesMissingFrom,
  type Delivery,
  type EntryOf,
  type OutboxEntry,
} from '../domain/work';
import { serverNow } from '../utils/clock';

interface Sender {
  viewer: () => Viewer;
  /** Reads the permission map again, and with it the server's time. */
  checkAccess: () => Promise<unknown>;
  onFeedbackDone: (item: FeedbackItem) => Promise<void>;
}

const idsOf = (students: Pupil[]) => students.map(({ id }) => id);

const passes = (write: Promise<void>) =>
  write.then(
    () => true,
    error =>
      failedFor(error, 'denied', 'not-found') ? false : Promise.reject(error),
  );

const confirmAccess = async (
  sender: Sender,
  permission: Permission,
  branchId: string,
) => {
  await sender.checkAccess();
  const viewer = atBranch(sender.viewer(), branchId);
  if (!may(viewer, permission) || viewer.branches.length === 0) {
    throw new Failure('access-changed');
  }
};

const sent = (entry: OutboxEntry, at: number, roster: Pupil[]): Delivery => ({
  state: 'sent',
  at,
  left: namesMissingFrom(entry.students, roster),
  joined: namesMissingFrom(roster, entry.students),
});

/** A save cannot lie in the future: if it does, the phone's clock was moved. */
const markedAtOf = ({ savedAt }: OutboxEntry) =>
  savedAt > serverNow() + MINUTE ? serverNow() : savedAt;

const deliverRegister = async (entry: EntryOf<'register'>, sender: Sender) => {
  const { sessionId } = entry;
  const markedBy = sender.viewer().userId;
  let markedAt = markedAtOf(entry);
  if (
    await passes(writeRegister(sessionId, { ...entry, markedBy, markedAt }))
  ) {
    return sent(
      entry,
      markedAt,
      (await loadRow('rosters', sessionId))?.students ?? entry.students,
    );
  }

  await confirmAccess(sender, 'attendance.mark', entry.branchId);
  markedAt = markedAtOf(entry);
  const [session, roster, taken] = await Promise.all([
    loadRow('sessions', sessionId),
    loadRow('rosters', sessionId),
    loadRow('registers', sessionId),
  ]);
  if (!session || !roster) {
    throw new Failure(session ? 'not-ready' : 'not-found');
  }
  if (taken?.markedBy === markedBy && taken.markedAt === markedAt) {
    return sent(entry, markedAt, roster.students);
  }
  const obstacle = whyNoMarks(sender.viewer(), session, taken, serverNow());
  if (obstacle) {
    throw new Failure(obstacle, {
      by: session.derived.attendance?.markedByName,
    });
  }
  if (taken && taken.markedAt > markedAt) {
    throw new Failure('newer-save');
  }
  const marks = pick({ ...taken?.marks, ...entry.marks }, roster.studentIds);
  if (Object.keys(marks).length === 0) {
    throw new Failure('roster-changed');
  }
  await writeRegister(sessionId, { ...session, marks, markedBy, markedAt });
  return sent(entry, markedAt, roster.students);
};

const findItem = async ({ sessionId }: OutboxEntry, viewer: Viewer) => {
  const { rows } = await loadPage(feedbackFor(viewer, sessionId));
  return rows.find(({ status }) => status === 'owed') ?? rows[0];
};

/** An item that is not there may be about to open, unless its session rules that out. */
const whyNoItem = async (entry: EntryOf<'feedback'>, { userId }: Viewer) => {
  const session = entry.itemId
    ? null
    : await loadRow('sessions', entry.sessionId);
  if (!session) {
    return 'not-found';
  }
  if (session.status === 'cancelled') {
    return 'session-cancelled';
  }
  return session.mentorId === userId ? 'not-ready' : 'denied';
};

const resendFeedback = async (
  entry: EntryOf<'feedback'>,
  sender: Sender,
): Promise<FeedbackItem> => {
  await confirmAccess(sender, 'feedback.write', entry.branchId);
  const item = await findItem(entry, sender.viewer());
  if (!item) {
    throw new Failure(await whyNoItem(entry, sender.viewer()));
  }
  const { comment } = entry;
  const ratings = pick(entry.ratings, idsOf(item.derived.students));
  if (item.status === 'owed') {
    await writeFeedback(item.id, ratings, comment);
  } else if (!isEqual([item.ratings, item.comment], [ratings, comment])) {
    throw new Failure('feedback-done');
  }
  return { ...item, ratings, comment, status: 'done' };
};

const deliverFeedback = async (entry: EntryOf<'feedback'>, sender: Sender) => {
  const { itemId, ratings, comment } = entry;
  const landed =
    itemId && (await passes(writeFeedback(itemId, ratings, comment)));
  const item =
    (landed && (await loadRow('feedback', itemId))) ||
    (await resendFeedback(entry, sender));
  await sender.onFeedbackDone(item);
  return sent(entry, entry.savedAt, item.derived.students);
};

export const deliver = async (
  entry: OutboxEntry,
  sender: Sender,
): Promise<Delivery> => {
  try {
    return await (entry.kind === 'register'
      ? deliverRegister(entry, sender)
      : deliverFeedback(entry, sender));
  } catch (error) {
    const reason = OUTBOX_REFUSALS.find(refusal => failedFor(error, refusal));
    if (!reason) {
      throw error;
    }
    return { state: 'refused', reason, by: asFailure(error).by };
  }
};
