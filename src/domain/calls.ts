/** What each callable function takes and gives. The app and the server both parse by it. */
import { z } from 'zod';
import { studentDoc } from './documents';
import { documentId, isoInstant } from './fields';
import { LANGUAGES } from './languages';
import { LIMITS } from './limits';
import { ROLES, type Permission } from './permissions';
import { QUEUE_NAMES } from './queues';

/** Where the functions are deployed, and so where the app calls them. */
export const REGION = 'europe-west3';

/** Trimmed text. The length is tested by hand because zod's own checks count an emoji once. */
const text = (min: number, max: number) =>
  z
    .string()
    .trim()
    .refine(value => value.length >= min, `Needs at least ${min} characters`)
    .refine(value => value.length <= max, `Takes at most ${max} characters`);

const operation = z.object({
  id: documentId,
  operationId: z
    .string()
    .max(LIMITS.operationId)
    .regex(/^[A-Za-z0-9-]+$/, 'Takes letters, digits and dashes only'),
});

const withReason = <const D extends string>(decision: D) =>
  operation.extend({
    decision: z.literal(decision),
    reason: text(LIMITS.reasonMin, LIMITS.reason),
  });

const reasonOptional = <const D extends string>(...decisions: D[]) =>
  operation.extend({
    decision: z.literal(decisions),
    reason: text(0, LIMITS.reason).nullish(),
  });

/** The status that the caller saw; `pending` if left out. */
const paymentFrom = { from: z.enum(['pending', 'flagged']).nullish() };

/** The item's status after a decision, and when the decision was recorded. */
const receipt = z.object({
  id: documentId,
  status: z.string(),
  at: isoInstant,
});

const pushToken = z.object({
  token: z.string().min(1).max(LIMITS.pushToken),
  language: z.enum(LANGUAGES).nullish(),
});

const nothing = z.object({});
const queueName = z.enum(QUEUE_NAMES);

const table = {
  getPermissionMap: {
    permission: null,
    takes: nothing,
    gives: z.object({
      userId: documentId,
      permissions: z.array(z.string()),
      issuedAt: isoInstant,
      version: z.int(),
      profile: z.object({
        displayName: z.string(),
        email: z.string(),
        role: z.enum(ROLES),
      }),
      branches: z.array(
        z.object({
          id: documentId,
          name: z.string(),
          timeZone: z.string(),
          rooms: z.array(z.string()),
        }),
      ),
      /** The server's clock as it answered. */
      readAt: isoInstant,
    }),
  },
  boardCounts: {
    permission: null,
    takes: z.object({ branchId: documentId.nullish() }),
    gives: z.object({
      counts: z.partialRecord(queueName, z.int()),
      /** Since when the oldest item of each shared queue has waited. */
      oldest: z.partialRecord(queueName, isoInstant),
      countedAt: isoInstant,
    }),
  },
  searchStudents: {
    permission: 'balance.read',
    takes: z.object({ query: text(0, LIMITS.query) }),
    gives: z.object({
      students: z.array(studentDoc.extend({ id: documentId })),
      more: z.boolean(),
    }),
  },
  getBalance: {
    permission: 'balance.read',
    takes: z.object({ studentId: documentId }),
    gives: z.object({
      studentId: documentId,
      amountMinor: z.int(),
      currency: z.literal('UZS'),
      readAt: isoInstant,
    }),
  },
  registerPushToken: { permission: null, takes: pushToken, gives: nothing },
  unregisterPushToken: { permission: null, takes: pushToken, gives: nothing },
  decideBooking: {
    permission: 'booking.verify',
    takes: z.discriminatedUnion('decision', [
      reasonOptional('verified'),
      withReason('rejected'),
    ]),
    gives: receipt,
  },
  decideModeration: {
    permission: 'moderation.decide',
    takes: reasonOptional('approved', 'rejected'),
    gives: receipt,
  },
  decidePayment: {
    permission: 'payment.decide',
    takes: z.discriminatedUnion('decision', [
      reasonOptional('confirmed').extend({
        ...paymentFrom,
        /** The amount that the caller saw. If it is given and differs, the call is refused. */
        expectedAmountMinor: z.int().nullish(),
      }),
      withReason('flagged').extend(paymentFrom),
    ]),
    gives: receipt,
  },
  replyToTicket: {
    permission: 'ticket.reply',
    takes: operation.extend({ text: text(1, LIMITS.reply) }),
    gives: receipt,
  },
  closeTicket: {
    permission: 'ticket.close',
    takes: operation.extend({ seenMessages: z.int().nonnegative() }),
    gives: receipt,
  },
  changeRoom: {
    permission: 'room.change',
    takes: operation.extend({ room: text(1, LIMITS.room) }),
    gives: receipt,
  },
} as const;

export type CallName = keyof typeof table;
export type Takes = { [N in CallName]: z.output<(typeof table)[N]['takes']> };
export type Gives = { [N in CallName]: z.output<(typeof table)[N]['gives']> };

export const CALLS: {
  [N in CallName]: {
    /** Null where any staff member may call. */
    permission: Permission | null;
    takes: z.ZodType<Takes[N]>;
    gives: z.ZodType<Gives[N]>;
  };
} = table;

/** The collection that each decision changes. */
export const DECISIONS = {
  decideBooking: 'bookings',
  decideModeration: 'moderationItems',
  decidePayment: 'paymentItems',
  replyToTicket: 'tickets',
  closeTicket: 'tickets',
  changeRoom: 'sessions',
} as const;
export type DecisionName = keyof typeof DECISIONS;

/** The permission map, with its holder's profile and branches. */
export type Access = Gives['getPermissionMap'];
export type Receipt = z.output<typeof receipt>;
