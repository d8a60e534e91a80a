import { FieldValue } from 'firebase-admin/firestore';
import { ticketDoc } from '../../../../src/domain/documents';
import { refusal } from '../refusal';
import { docRef } from '../stored';
import { decision } from './decision';
import { earlierVerdict, verdict } from './verdict';

/** A document holds 1 MiB. The rest is left for the student's answer and for closing. */
const THREAD_BYTES = 1_000_000;

const ticket = {
  schema: ticketDoc,
  source: ({ studentId }: { studentId: string }) =>
    docRef('students', studentId),
};

export const replyToTicket = decision('replyToTicket', {
  ...ticket,
  decide: ({ input: { text }, item, snapshot, caller, now }) => {
    const { status, messages } = item;
    const authorId = caller.userId;
    const last = messages.at(-1);
    if (
      status !== 'open' &&
      last?.authorId === authorId &&
      last.text === text
    ) {
      return { status, at: last.at };
    }
    if (status === 'closed') {
      return earlierVerdict(item, 'answered', caller);
    }
    const reply = { authorId, text, at: new Date(now) };
    // JSON takes more bytes than Firestore does for the same thread.
    const bytes = Buffer.byteLength(JSON.stringify([snapshot.data(), reply]));
    if (bytes > THREAD_BYTES) {
      throw refusal('thread-full', 'A thread takes at most 1 MB');
    }
    return {
      status: 'answered',
      changes: { status: 'answered', messages: FieldValue.arrayUnion(reply) },
    };
  },
});

export const closeTicket = decision('closeTicket', {
  ...ticket,
  decide: ({ input, item, caller, now }) => {
    if (item.status === 'closed') {
      return earlierVerdict(item, 'closed', caller);
    }
    const closedWith = item.messages.length;
    if (closedWith > input.seenMessages) {
      throw refusal(
        'unseen-messages',
        'The thread has a message that you have not seen',
      );
    }
    return verdict({ decision: 'closed' }, caller, now, { closedWith });
  },
});
