import type { DecisionName, DECISIONS, Receipt, Takes } from './calls';
import type { Rows } from './rows';

export type DecidedRow<N extends DecisionName> = Rows[(typeof DECISIONS)[N]];

interface Author {
  id: string;
  name: string;
}

const settled = <Row extends { derived: object }, Status>(
  row: Row,
  { decision, reason }: { decision: Status; reason?: string | null },
  { at }: Receipt,
  by: Author,
) => ({
  ...row,
  status: decision,
  reason,
  decidedBy: by.id,
  decidedAt: at,
  derived: { ...row.derived, decidedByName: by.name },
});

/** What each decision makes of its row, so that the app need not read it back. */
export const ROW_AFTER: {
  [N in DecisionName]: (
    row: DecidedRow<N>,
    input: Takes[N],
    receipt: Receipt,
    by: Author,
  ) => DecidedRow<N>;
} = {
  decideBooking: settled,
  decideModeration: settled,
  decidePayment: settled,
  closeTicket: (ticket, _input, receipt, by) =>
    settled(ticket, { decision: 'closed' as const }, receipt, by),
  replyToTicket: (ticket, { text }, { at }, by) =>
    // After a lost answer, the thread may have been read again with the reply in it.
    ticket.messages.some(
      message => message.authorId === by.id && message.at === at,
    )
      ? ticket
      : {
          ...ticket,
          status: 'answered',
          messages: [...ticket.messages, { authorId: by.id, text, at }],
          derived: { ...ticket.derived, lastMessageAt: at },
        },
  changeRoom: (session, { room }) => ({ ...session, room }),
};
