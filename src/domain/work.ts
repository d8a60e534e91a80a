/** Work done on the phone, as the outbox stores it. A change here needs a migration. */
import { z } from 'zod';
import { marksByStudent, ratingsByStudent } from './documents';
import { OUTBOX_REFUSALS } from './failure';
import type { Pupil } from './rows';

const delivery = z.discriminatedUnion('state', [
  z.object({ state: z.literal('waiting') }),
  z.object({
    state: z.literal('sent'),
    /** The time under which the server holds it. */
    at: z.number(),
    /** The names of those who left the roster, or joined it, while this waited. */
    left: z.array(z.string()),
    joined: z.array(z.string()),
  }),
  z.object({
    state: z.literal('refused'),
    reason: z.enum(OUTBOX_REFUSALS),
    by: z.string().nullable(),
  }),
]);
export type Delivery = z.output<typeof delivery>;

/** An entry carries its own names, so that it stays readable with nothing cached. */
const common = z.object({
  sessionId: z.string(),
  branchId: z.string(),
  groupName: z.string(),
  startsAt: z.number(),
  students: z.array(z.object({ id: z.string(), fullName: z.string() })),
  savedAt: z.number(),
  delivery,
});

export const outboxEntry = z.discriminatedUnion('kind', [
  common.extend({
    kind: z.literal('register'),
    groupId: z.string(),
    marks: marksByStudent,
  }),
  common.extend({
    kind: z.literal('feedback'),
    /** Null if it was written before the server opened the item. */
    itemId: z.string().nullable(),
    ratings: ratingsByStudent,
    comment: z.string(),
  }),
]);

export type OutboxEntry = z.output<typeof outboxEntry>;
export type WorkKind = OutboxEntry['kind'];
export type EntryOf<K extends WorkKind> = Extract<OutboxEntry, { kind: K }>;
export type Work = { [K in WorkKind]: Omit<EntryOf<K>, 'delivery'> }[WorkKind];

export const workKey = ({
  kind,
  sessionId,
}: Pick<Work, 'kind' | 'sessionId'>): string => `${kind}/${sessionId}`;

export type WorkState = Delivery['state'] | 'partly';

export const getWorkState = ({ delivery: result }: OutboxEntry): WorkState =>
  result.state === 'sent' && result.left.length + result.joined.length > 0
    ? 'partly'
    : result.state;

/** The names of those in the first list who are not in the second. */
export const namesMissingFrom = (these: Pupil[], those: Pupil[]): string[] => {
  const ids = new Set(those.map(({ id }) => id));
  return these.filter(({ id }) => !ids.has(id)).map(({ fullName }) => fullName);
};
