import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { ticketDoc } from '../../../src/domain/documents';
import type { Change } from '../derive/change';
import { unanswered } from '../derive/collections/tickets';
import { untilUncontested } from '../derive/writes';

type Ticket = z.output<typeof ticketDoc>;
/** The fields to change on the ticket as it stands now, if any. */
type Amendment = (current: Ticket) => DocumentData | false;

const reopen: Amendment = current => {
  const { status, messages, closedWith } = current;
  const closedOverIt =
    status === 'closed' && messages.length <= (closedWith ?? 0);
  return (
    status !== 'open' &&
    !closedOverIt &&
    unanswered(current).length > 0 && {
      status: 'open',
      decidedBy: FieldValue.delete(),
      decidedAt: FieldValue.delete(),
    }
  );
};

const noteClosedWith =
  (count: number): Amendment =>
  ({ status, closedWith }) =>
    status === 'closed' && (closedWith ?? 0) < count && { closedWith: count };

const amendmentFor = (was: Ticket, is: Ticket): Amendment | undefined => {
  // The panel knows nothing of `closedWith`: it neither sets it nor keeps it.
  if (is.status === 'closed' && was.status !== 'closed') {
    return noteClosedWith(is.messages.length);
  }
  if (is.status !== 'open' && is.messages.length > was.messages.length) {
    return unanswered(is).length > 0 ? reopen : undefined;
  }
  return was.closedWith && !is.closedWith
    ? noteClosedWith(was.closedWith)
    : undefined;
};

/** A student's new message reopens an answered or closed ticket. */
export const followThread = async ({ before, after }: Change) => {
  const was = ticketDoc.safeParse(before.data()).data;
  const is = ticketDoc.safeParse(after.data()).data;
  const amend = was && is && amendmentFor(was, is);
  if (!amend) {
    return;
  }
  await untilUncontested(async () => {
    const doc = await after.ref.get();
    const current = ticketDoc.safeParse(doc.data()).data;
    const fields = current && amend(current);
    if (fields) {
      await doc.ref.update(fields, { lastUpdateTime: doc.updateTime });
    }
  });
};
