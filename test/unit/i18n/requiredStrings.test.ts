/** The English strings that the product specification fixes word for word. */
import { getTranslator } from './translations';

test.each([
  ['board.empty', 'Nothing waiting'],
  ['room.change', 'Change room'],
  ['money.asOf', 'As of 14:05'],
  ['money.lastKnown', 'Last known figure as of 14:05'],
  ['freshness.refreshing', 'Showing data from 14:05, refreshing…'],
  ['freshness.offline', 'Offline, data from 14:05'],
  ['failure.access-changed', 'Your access changed'],
  ['failure.offline', 'Needs a connection'],
  ['failure.already-handled', 'Already handled by another staff member'],
  ['signIn.offline', 'Sign-in needs a connection'],
  ['queue.sessions', "Today's sessions"],
  ['queue.bookings', 'Bookings to verify'],
  ['queue.feedback', 'Feedback owed'],
  ['queue.lessons', 'Group lessons today'],
  ['queue.moderation', 'Moderation'],
  ['queue.tickets', 'Support tickets'],
  ['queue.payments', 'Payments to confirm'],
  ['tabs.board', 'Board'],
  ['tabs.groups', 'Groups'],
  ['tabs.queues', 'Queues'],
  ['tabs.me', 'Me'],
  ['balance.title', 'Balance lookup'],
])('%s reads "%s"', (key, expected) => {
  expect(getTranslator('en')(key, { time: '14:05' })).toBe(expected);
});
