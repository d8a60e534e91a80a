import { HOUR, MINUTE, DAY } from '../../src/domain/time';
import { CLASSMATES, VISITORS } from './cast';
import type { Doc } from './documents';
import { LOGINS } from './logins';
import type { Random } from './random';

const inTiyin = (soum: number) => soum * 100;

export const FEES = [450_000, 850_000, 1_200_000, 2_400_000].map(inTiyin);

/** Otabek owes the school, and Nilufar has no balance on record. */
export const generateBalances = (
  students: Doc<'students'>[],
  now: number,
  random: Random,
) =>
  students
    .filter(({ id }) => id !== VISITORS.nilufar.id)
    .map(({ id }): Doc<'balances'> => ({
      id,
      studentId: id,
      amountMinor: inTiyin(
        id === CLASSMATES.otabek.id
          ? -450_000
          : random.between(-4, 30) * 50_000,
      ),
      currency: 'UZS',
      readAt: now,
    }));

export const samplePayments = (now: number): Doc<'paymentItems'>[] => {
  const payment = ({ id }: Doc<'students'>, soum: number, ago: number) => ({
    id: `payment-${id}`,
    studentId: id,
    amountMinor: inTiyin(soum),
    status: 'pending' as const,
    createdAt: now - ago,
  });
  const decided = { decidedBy: LOGINS.finance.id, decidedAt: now - DAY };
  return [
    payment(VISITORS.sardor, 1_200_000, 162 * MINUTE),
    payment(CLASSMATES.gulnora, 850_000, 95 * MINUTE),
    payment(CLASSMATES.aziz, 2_400_000, 24 * MINUTE),
    {
      ...payment(CLASSMATES.jasur, 1_200_000, 28 * HOUR),
      ...decided,
      status: 'flagged',
      reason: 'The receipt shows a different amount',
    },
    {
      ...payment(CLASSMATES.kamola, 850_000, 30 * HOUR),
      ...decided,
      status: 'confirmed',
    },
  ];
};
