import { z } from 'zod';
import {
  bookingDoc,
  moderationDoc,
  paymentDoc,
} from '../../../../src/domain/documents';
import { instant } from '../../../../src/domain/fields';
import { WHOLE_SCHOOL } from '../../../../src/domain/rows';
import { derivedRow } from '../derivation';
import { namedSession, createSlot } from './slots';

/** The panel may say when an item was made. If not, it has waited since it was stored. */
const dated = { createdAt: instant.optional().catch(undefined) };

export const bookings = derivedRow('bookings', {
  schema: bookingDoc,
  gather: ({ studentId, sessionId, decidedBy }, sources) =>
    Promise.all([
      sources.need('students', studentId),
      namedSession(sessionId, sources),
      sources.find('staffUsers', decidedBy),
    ]),
  derive: (booking, [{ fullName, phone }, session, decider]) => ({
    branchId: session.branchId,
    groupId: session.groupId,
    waitingSince: booking.createdAt,
    decidedByName: decider?.displayName ?? null,
    student: { fullName, phone },
    slot: createSlot(session),
  }),
});

export const moderationItems = derivedRow('moderationItems', {
  schema: moderationDoc.extend(dated),
  gather: ({ decidedBy }, sources) => sources.find('staffUsers', decidedBy),
  derive: (item, decider) => ({
    branchId: item.branchId ?? WHOLE_SCHOOL,
    waitingSince: item.createdAt ?? item.storedAt,
    decidedByName: decider?.displayName ?? null,
  }),
});

/** Money must not drop out of sight with its payer: their name stays, their phone goes. */
const formerPayer = (studentId: string) =>
  z
    .object({
      studentId: z.literal(studentId),
      branchId: z.string(),
      student: z.object({ fullName: z.string() }),
    })
    .transform(({ branchId, student }) => ({
      ...student,
      branchId,
      phone: '',
    }));

export const paymentItems = derivedRow('paymentItems', {
  schema: paymentDoc.extend(dated),
  gather: async ({ studentId, decidedBy }, sources, previous) => {
    const [student, decider] = await Promise.all([
      sources.find('students', studentId),
      sources.find('staffUsers', decidedBy),
    ]);
    const payer =
      student ??
      formerPayer(studentId).safeParse(previous).data ??
      (await sources.need('students', studentId));
    return { payer, decider };
  },
  derive: (payment, { payer: { branchId, fullName, phone }, decider }) => ({
    branchId,
    studentId: payment.studentId,
    waitingSince: payment.createdAt ?? payment.storedAt,
    decidedByName: decider?.displayName ?? null,
    student: { fullName, phone },
  }),
});
