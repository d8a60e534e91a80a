import { pick } from 'es-toolkit';
import { loadPage } from '../../api/reads';
import { writeFeedback } from '../../api/writes';
import { Failure } from '../../domain/failure';
import { feedbackFor } from '../../domain/lists';
import type { FeedbackItem } from '../../domain/rows';
import type { EntryOf } from '../../domain/work';
import { markRefused, markSent } from './results';
import {
  checkPermission,
  requestAsAuthor,
  tryLoadRow,
  tryRequest,
  type Sender,
} from './sender';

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

export const deliverFeedback = async (
  entry: EntryOf<'feedback'>,
  sender: Sender,
) => {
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
