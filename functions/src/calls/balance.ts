import { z } from 'zod';
import { callable } from './callable';
import { demandBranch } from './caller';
import { refusal } from './refusal';
import { branchIdOf, docRef, parseFields } from './stored';

export const CURRENCY = 'UZS';
export const amountDoc = z.object({ amountMinor: z.int() });

export const getBalance = callable(
  'getBalance',
  async ({ studentId }, caller) => {
    const [student, balance] = await Promise.all([
      docRef('students', studentId).get(),
      docRef('balances', studentId).get(),
    ]);
    demandBranch(caller, branchIdOf(student));
    if (!balance.exists) {
      throw refusal('no-balance', 'No balance on record');
    }
    return {
      studentId,
      amountMinor: parseFields(balance, amountDoc).amountMinor,
      currency: CURRENCY,
      readAt: Date.now(),
    };
  },
);
