import { DAY } from '../../src/domain/time';
import { deliver, settle } from '../support/heldTriggers';
import { addClass, addSession } from '../support/panel';
import {
  addFeedback,
  addRegister,
  amend,
  everyDoc,
  fromNow,
  rowOf,
} from '../support/stored';

test('a register opens one item, due a day after the end, which no repeat reopens', async () => {
  const { mentor, session, students } = await addClass(1);
  await settle();
  await addRegister(session, students);
  const events = await settle();
  expect(await rowOf('feedback', session)).toMatchObject({
    mentorId: mentor.id,
    status: 'owed',
    dueAt: session.endsAt.getTime() + DAY,
  });

  await amend('feedback', session, { status: 'done' });
  await amend('sessions', session, { status: 'done' });
  await deliver(events);
  await settle();
  expect(await everyDoc('feedback')).toMatchObject([{ status: 'done' }]);
  expect(await everyDoc('alerts')).toMatchObject([
    { kind: 'feedback', recipientId: mentor.id, itemId: session.id },
  ]);
});

test('a session that becomes done opens one; imported history and a cancelled one do not', async () => {
  const { group, session, students } = await addClass(1);
  await settle();
  await amend('sessions', session, { status: 'done' });
  await addSession(group, { status: 'done', startsAt: fromNow(-30 * DAY) });
  await addRegister(await addSession(group, { status: 'cancelled' }), students);
  await settle();
  expect(await everyDoc('feedback')).toMatchObject([{ id: session.id }]);
});

test.each(['before', 'after'])(
  "the panel's own item, made %s the register, is the only one",
  async when => {
    const { session, students } = await addClass(1);
    const writes = [
      () => addFeedback(session, { id: 'panel' }),
      () => addRegister(session, students),
    ];
    for (const write of when === 'before' ? writes : writes.toReversed()) {
      await write();
      await settle();
    }
    expect(await everyDoc('feedback')).toMatchObject([{ id: 'panel' }]);
    expect(await everyDoc('alerts')).toHaveLength(1);
  },
);
