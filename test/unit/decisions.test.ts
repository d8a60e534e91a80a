import { ROW_AFTER } from '../../src/domain/decisions';
import { MINUTE } from '../../src/domain/time';
import { buildSession, buildTicket, START_TIME } from './support/builders';

const author = { id: 'bobur', name: 'Bobur Karimov' };
const receipt = { at: START_TIME + MINUTE };

const applyDecision = (name, row, input) =>
  ROW_AFTER[name](row, input, receipt, author);

test.each([
  ['decideBooking', { decision: 'rejected', reason: 'No answer' }, 'rejected'],
  ['decideModeration', { decision: 'approved' }, 'approved'],
  ['decidePayment', { decision: 'flagged', reason: 'Duplicate' }, 'flagged'],
  ['closeTicket', { seenMessages: 1 }, 'closed'],
])('%s records the status, author and time', (name, input, expectedStatus) => {
  const row = { id: 'item-1', derived: { branchId: 'chilonzor' } };

  expect(applyDecision(name, row, input)).toEqual({
    id: 'item-1',
    status: expectedStatus,
    reason: input.reason,
    decidedBy: author.id,
    decidedAt: receipt.at,
    derived: { branchId: 'chilonzor', decidedByName: author.name },
  });
});

test('a reply is appended and makes the ticket answered', () => {
  const ticket = buildTicket();
  const reply = { authorId: author.id, text: 'Rahmat', at: receipt.at };

  expect(
    applyDecision('replyToTicket', ticket, { text: 'Rahmat' }),
  ).toMatchObject({
    status: 'answered',
    messages: [...ticket.messages, reply],
    derived: { lastMessageAt: receipt.at },
  });
});

test('a reply that is already in the thread is not appended again', () => {
  const input = { text: 'Rahmat' };
  const ticket = applyDecision('replyToTicket', buildTicket(), input);

  expect(applyDecision('replyToTicket', ticket, input)).toEqual(ticket);
});

test('changeRoom changes only the room', () => {
  expect(applyDecision('changeRoom', buildSession(), { room: '305' })).toEqual(
    buildSession({ room: '305' }),
  );
});
