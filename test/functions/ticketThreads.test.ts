import { HOUR } from '../../src/domain/time';
import { deliver, settle, takeEvents } from '../support/heldTriggers';
import {
  addBranch,
  addStaff,
  addStudent,
  addTicket,
  put,
  read,
} from '../support/panel';
import {
  addMessage,
  amend,
  derivedOf,
  everyDoc,
  fromNow,
  messageBy,
  rowOf,
} from '../support/stored';

let agent, student, ticket;
beforeEach(async () => {
  const branch = await addBranch();
  agent = await addStaff('support', branch);
  student = await addStudent(branch);
  ticket = await addTicket(student);
  await settle();
});

const status = async () => {
  await settle();
  return (await rowOf('tickets', ticket)).status;
};

test("a ticket waits since the student's first unanswered message", async () => {
  const messages = [student, agent, student, student].map((author, index) =>
    messageBy(author, fromNow((index - 9) * HOUR)),
  );
  await amend('tickets', ticket, { messages });
  await settle();
  expect(await derivedOf('tickets', ticket)).toMatchObject({
    waitingSince: messages[2].at.getTime(),
    lastMessageAt: messages[3].at.getTime(),
    authors: { [agent.id]: agent.displayName },
  });
});

test.each([
  ['answered', { status: 'answered' }],
  [
    'closed in the app',
    { status: 'closed', closedWith: 2, decidedBy: 'someone' },
  ],
  ['closed by the panel', { status: 'closed' }],
])(
  "a student's message reopens a ticket that was %s, and alerts again",
  async (_how, fields) => {
    await addMessage(ticket, agent, fields);
    expect(await status()).toBe(fields.status);
    await addMessage(ticket, student);
    await deliver(await settle());
    expect(await status()).toBe('open');
    expect(await read('tickets', ticket.id)).not.toHaveProperty('decidedBy');
    expect(await everyDoc('alerts')).toHaveLength(2);
  },
);

test('an overwrite reopens a closed ticket only if it brings a new message from the student', async () => {
  await amend('tickets', ticket, { status: 'closed', closedWith: 1 });
  await settle();
  const overwrite = (...authors) =>
    put('tickets', {
      ...ticket,
      status: 'closed',
      messages: [
        ...ticket.messages,
        ...authors.map(author => messageBy(author)),
      ],
    });
  await overwrite();
  expect(await status()).toBe('closed');
  await overwrite(agent);
  expect(await status()).toBe('closed');
  await overwrite(agent, student);
  expect(await status()).toBe('open');
});

test('a repeated event does not reopen a ticket that the panel has since closed and overwritten', async () => {
  await addMessage(ticket, agent, { status: 'answered' });
  await settle();
  await addMessage(ticket, student);
  const events = await settle();
  const { messages } = await read('tickets', ticket.id);
  await amend('tickets', ticket, { status: 'closed' });
  await settle();
  await put('tickets', { ...ticket, messages, status: 'closed' });
  await settle();
  await deliver(events);
  expect(await status()).toBe('closed');
});

test('a late event does not reopen a ticket whose message has been answered', async () => {
  await addMessage(ticket, agent, { status: 'answered' });
  await settle();
  await addMessage(ticket, student);
  const late = await takeEvents();
  await addMessage(ticket, agent);
  await deliver(late);
  expect(await status()).toBe('answered');
});
