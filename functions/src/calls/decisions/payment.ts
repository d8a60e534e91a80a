import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { paymentDoc } from '../../../../src/domain/documents';
import { amountDoc, CURRENCY } from '../balance';
import { refusal } from '../refusal';
import { docRef, parseFields } from '../stored';
import { decision } from './decision';
import { earlierVerdict, verdict } from './verdict';

/**
 * What a payment has credited is kept beside the balance, not in the payment:
 * a panel that overwrites it back to pending cannot have it credited again.
 */
const credit = async (
  paymentId: string,
  { studentId, amountMinor }: { studentId: string; amountMinor: number },
  transaction: Transaction,
  at: Date,
) => {
  const balanceRef = docRef('balances', studentId);
  // The balance is only checked: an increment needs no lock, but would replace what is not a number.
  const [balance, entry] = await Promise.all([
    balanceRef.get(),
    transaction.get(balanceRef.collection('credits').doc(paymentId)),
  ]);
  if (balance.exists) {
    parseFields(balance, amountDoc);
  }
  const credited = entry.exists ? parseFields(entry, amountDoc).amountMinor : 0;
  transaction.set(entry.ref, { amountMinor, at }).set(
    balanceRef,
    {
      studentId,
      amountMinor: FieldValue.increment(amountMinor - credited),
      currency: CURRENCY,
      readAt: at,
    },
    { merge: true },
  );
};

export const decidePayment = decision('decidePayment', {
  schema: paymentDoc,
  source: payment => docRef('students', payment.studentId),
  decide: async ({ input, item, source, caller, transaction, now }) => {
    const confirming = input.decision === 'confirmed';
    // Only someone who has seen the flag may confirm over it.
    const resolvingFlag =
      confirming && item.status === 'flagged' && input.from === 'flagged';
    if (item.status !== 'pending' && !resolvingFlag) {
      return earlierVerdict(item, input.decision, caller);
    }
    if (confirming) {
      if (!source.exists) {
        throw refusal('not-found', 'The student to credit no longer exists');
      }
      if (
        (input.expectedAmountMinor ?? item.amountMinor) !== item.amountMinor
      ) {
        throw refusal(
          'amount-changed',
          'amountMinor differs from expectedAmountMinor',
        );
      }
      await credit(input.id, item, transaction, new Date(now));
    }
    return verdict(input, caller, now);
  },
});
