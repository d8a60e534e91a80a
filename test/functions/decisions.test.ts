import { FieldValue } from 'firebase-admin/firestore';
import { DAY } from '../../src/domain/time';
import { completed } from '../support/eventually';
import { addCaller, outcomeOf } from '../support/outcomes';
import {
  addBooking,
  addClass,
  addGroup,
  addBranch,
  addReport,
  addSession,
  addStudent,
  addTicket,
  db,
  newId,
  read,
} from '../support/panel';

const permissions = [
  'booking.verify',
  'moderation.decide',
  'ticket.reply',
  'ticket.close',
];
const VERIFY = { decision: 'verified' };
const REJECT = { decision: 'rejected', reason: 'Group is full' };

let branch, mentor, group, session, student, aziz, nodira;

beforeAll(async () => {
  ({
    branch,
    mentor,
    group,
    session,
    students: [student],
  } = await addClass(1));
  aziz = await addCaller('support', branch, {
    permissions,
    displayName: 'Aziz Rahimov',
  });
  nodira = await addCaller('support', branch, {
    permissions,
    displayName: 'Nodira Aliyeva',
  });
});

const handledBy = (by, status) => ({
  code: 'failed-precondition',
  message: 'Already handled by another staff member',
  details: { reason: 'already-handled', by, status },
});

describe('any decision', () => {
  test('records who decided what, when and why', async () => {
    const booking = await addBooking(student, session);
    const operationId = newId();
    const receipt = await aziz.decide('decideBooking', booking, {
      operationId,
      decision: 'rejected',
      reason: '  <b>Full</b> {{x}} 🙂 ',
    });
    expect(receipt).toEqual({
      id: booking.id,
      status: 'rejected',
      at: expect.any(String),
    });
    const stored = await read('bookings', booking.id);
    expect(stored).toMatchObject({
      status: 'rejected',
      reason: '<b>Full</b> {{x}} 🙂',
      decidedBy: aziz.id,
    });
    expect(stored.decidedAt.toDate().toISOString()).toBe(receipt.at);
    expect(await read('operations', `${aziz.id}_${operationId}`)).toMatchObject(
      {
        userId: aziz.id,
        call: 'decideBooking',
        itemId: booking.id,
        status: 'rejected',
        at: stored.decidedAt,
      },
    );
  });

  test('repeated after a lost answer gets the first answer, whatever has happened since', async () => {
    const booking = await addBooking(student, session);
    const input = { ...VERIFY, operationId: newId() };
    const first = await aziz.decide('decideBooking', booking, input);
    expect(await aziz.decide('decideBooking', booking, input)).toEqual(first);
    await db.doc(`bookings/${booking.id}`).update({ status: 'pending' });
    expect(await aziz.decide('decideBooking', booking, input)).toEqual(first);
    expect((await read('bookings', booking.id)).status).toBe('pending');
  });

  test('repeated under a new operation id succeeds, but cannot be reversed', async () => {
    const booking = await addBooking(student, session);
    const first = await aziz.decide('decideBooking', booking, VERIFY);
    expect(await aziz.decide('decideBooking', booking, VERIFY)).toEqual(first);
    await expect(
      aziz.decide('decideBooking', booking, REJECT),
    ).rejects.toMatchObject({
      details: { reason: 'already-decided', status: 'verified' },
    });
  });

  test('refuses an operation id used for something else, though not for keys in another order', async () => {
    const [booking, other] = [
      await addBooking(student, session),
      await addBooking(student, session),
    ];
    const operationId = newId();
    const send = data => outcomeOf(aziz.call('decideBooking', data));
    await aziz.decide('decideBooking', booking, { operationId, ...REJECT });
    expect(await send({ ...REJECT, operationId, id: booking.id })).toBe('ok');
    expect(await send({ ...VERIFY, operationId, id: booking.id })).toBe(
      'invalid-argument: bad-input',
    );
    expect(await send({ ...REJECT, operationId, id: other.id })).toBe(
      'invalid-argument: bad-input',
    );
    expect((await read('bookings', other.id)).status).toBe('pending');
  });

  test('tells a colleague who handled it, even one with the same operation id', async () => {
    const booking = await addBooking(student, session);
    const input = { ...VERIFY, operationId: newId() };
    await aziz.decide('decideBooking', booking, input);
    await expect(
      nodira.decide('decideBooking', booking, input),
    ).rejects.toMatchObject(handledBy('Aziz Rahimov', 'verified'));
  });

  test('names nobody when the panel decided', async () => {
    const booking = await addBooking(student, session, { status: 'rejected' });
    await expect(
      aziz.decide('decideBooking', booking, VERIFY),
    ).rejects.toMatchObject(handledBy(null, 'rejected'));
  });

  test('says when its item is missing or malformed', async () => {
    expect(
      await outcomeOf(aziz.decide('decideBooking', { id: newId() }, VERIFY)),
    ).toBe('not-found: not-found');
    const booking = await addBooking(student, session, { sessionId: 7 });
    await expect(
      aziz.decide('decideBooking', booking, VERIFY),
    ).rejects.toMatchObject({
      details: { reason: 'malformed' },
      message: expect.stringContaining('sessionId'),
    });
  });

  test('follows a student to their new branch at once', async () => {
    const mover = await addStudent(branch);
    const ticket = await addTicket(mover, { status: 'closed' });
    await completed('tickets', ticket.id);
    await db
      .doc(`students/${mover.id}`)
      .update({ branchId: (await addBranch()).id });
    expect(
      await outcomeOf(aziz.decide('closeTicket', ticket, { seenMessages: 1 })),
    ).toBe('permission-denied: other-branch');
  });

  test('is busy while something else holds its item, and works afterwards', async () => {
    const { id } = await addReport({ branchId: branch.id });
    await completed('moderationItems', id);
    const approve = () =>
      outcomeOf(
        aziz.call('decideModeration', {
          id,
          operationId: id,
          decision: 'approved',
        }),
      );
    const whileHeld = await db.runTransaction(async transaction => {
      await transaction.get(db.doc(`operations/${aziz.id}_${id}`));
      return approve();
    });
    expect(whileHeld).toBe('failed-precondition: busy');
    expect(await approve()).toBe('ok');
  });
});

describe('a booking', () => {
  test('for a cancelled session can only be rejected', async () => {
    const cancelled = await addSession(group, { status: 'cancelled' });
    const booking = await addBooking(student, cancelled);
    const decide = input =>
      outcomeOf(aziz.decide('decideBooking', booking, input));
    expect(await decide(VERIFY)).toBe('failed-precondition: session-cancelled');
    expect(await decide(REJECT)).toBe('ok');
  });

  test('takes the last seat only once, and needs none for a member of the group', async () => {
    const others = Array.from({ length: 398 }, () => ({ id: newId() }));
    const hall = await addSession(
      await addGroup(branch, mentor, [student, ...others]),
      { startsAt: new Date(Date.now() + DAY) },
    );
    const bookings = [
      await addBooking(await addStudent(branch), hall),
      await addBooking(await addStudent(branch), hall),
    ];
    const outcomes = await Promise.all(
      [aziz, nodira].map((manager, index) =>
        outcomeOf(manager.decide('decideBooking', bookings[index], VERIFY)),
      ),
    );
    expect(outcomes.sort()).toEqual(['failed-precondition: roster-full', 'ok']);
    expect(
      await outcomeOf(
        aziz.decide('decideBooking', await addBooking(student, hall), VERIFY),
      ),
    ).toBe('ok');
  });
});

describe('a report', () => {
  test('approved and rejected at the same moment keeps the first decision', async () => {
    const report = await addReport({ branchId: branch.id });
    const results = await Promise.allSettled([
      aziz.decide('decideModeration', report, { decision: 'approved' }),
      nodira.decide('decideModeration', report, { decision: 'rejected' }),
    ]);
    const [winner, status, lost] =
      results[0].status === 'fulfilled'
        ? [aziz, 'approved', results[1]]
        : [nodira, 'rejected', results[0]];
    expect(lost.reason).toMatchObject(handledBy(winner.displayName, status));
    expect(await read('moderationItems', report.id)).toMatchObject({
      status,
      decidedBy: winner.id,
    });
  });

  // Already decided, since an open one would stand on every other test's Board.
  test('with no branch is the business of any moderator', async () => {
    const report = await addReport({
      status: 'approved',
      decidedBy: nodira.id,
    });
    await expect(
      aziz.decide('decideModeration', report, { decision: 'rejected' }),
    ).rejects.toMatchObject(handledBy('Nodira Aliyeva', 'approved'));
  });
});

describe('a ticket', () => {
  const textsOf = async ({ id }) =>
    (await read('tickets', id)).messages.slice(1).map(({ text }) => text);
  const studentWrites = ({ id }, text) =>
    db.doc(`tickets/${id}`).update({
      messages: FieldValue.arrayUnion({
        authorId: student.id,
        text,
        at: new Date(),
      }),
    });

  test('is answered by a reply, once however often it is sent', async () => {
    const ticket = await addTicket(student);
    const input = { text: ' Room 204.\nSee you! ', operationId: newId() };
    const receipt = await aziz.decide('replyToTicket', ticket, input);
    expect(await aziz.decide('replyToTicket', ticket, input)).toEqual(receipt);
    expect(
      await aziz.decide('replyToTicket', ticket, { text: input.text }),
    ).toEqual(receipt);
    const {
      status,
      messages: [, ...replies],
    } = await read('tickets', ticket.id);
    expect([status, receipt.status]).toEqual(['answered', 'answered']);
    expect(
      replies.map(reply => ({ ...reply, at: reply.at.toDate().toISOString() })),
    ).toEqual([
      { authorId: aziz.id, text: 'Room 204.\nSee you!', at: receipt.at },
    ]);
  });

  test('takes the same words again once the student has written', async () => {
    const ticket = await addTicket(student);
    await aziz.decide('replyToTicket', ticket, { text: 'Yes' });
    await studentWrites(ticket, 'Tomorrow too?');
    await aziz.decide('replyToTicket', ticket, { text: 'Yes' });
    expect(await textsOf(ticket)).toEqual(['Yes', 'Tomorrow too?', 'Yes']);
  });

  test('takes a reply that was cut off in the middle of an emoji', async () => {
    const ticket = await addTicket(student);
    await aziz.decide('replyToTicket', ticket, { text: 'Yes \ud83d' });
    await aziz.decide('replyToTicket', ticket, { text: 'Yes \ud83d' });
    expect(await textsOf(ticket)).toEqual(['Yes \ufffd']);
  });

  test('closes only when every message has been seen, and then takes no reply', async () => {
    const ticket = await addTicket(student);
    await studentWrites(ticket, 'Hello?');
    const close = (who, seenMessages) =>
      outcomeOf(who.decide('closeTicket', ticket, { seenMessages }));
    expect(await close(aziz, 1)).toBe('failed-precondition: unseen-messages');
    expect(await close(aziz, 2)).toBe('ok');
    expect(await close(aziz, 2)).toBe('ok');
    expect(await close(nodira, 2)).toBe('failed-precondition: already-handled');
    await expect(
      nodira.decide('replyToTicket', ticket, { text: 'Hello' }),
    ).rejects.toMatchObject(handledBy('Aziz Rahimov', 'closed'));
    expect(await read('tickets', ticket.id)).toMatchObject({
      status: 'closed',
      closedWith: 2,
      decidedBy: aziz.id,
    });
  });

  test('that would outgrow its document takes no reply, but still closes', async () => {
    const ticket = await addTicket(student, {
      messages: [
        { authorId: student.id, text: 'я'.repeat(499_000), at: new Date() },
      ],
    });
    expect(
      await outcomeOf(
        aziz.decide('replyToTicket', ticket, { text: 'я'.repeat(2000) }),
      ),
    ).toBe('failed-precondition: thread-full');
    expect(
      await outcomeOf(aziz.decide('closeTicket', ticket, { seenMessages: 1 })),
    ).toBe('ok');
    await db.doc(`tickets/${ticket.id}`).delete();
  });
});
