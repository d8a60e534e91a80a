import {
  getFirestore,
  GrpcStatus,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { refusal } from './refusal';

/** How Firestore ends a transaction that lost its locks or waited too long for them. */
const contention = z.union([
  z.object({
    code: z.literal([
      GrpcStatus.ABORTED,
      GrpcStatus.DEADLINE_EXCEEDED,
      GrpcStatus.RESOURCE_EXHAUSTED,
    ]),
  }),
  z.object({
    code: z.literal(GrpcStatus.INVALID_ARGUMENT),
    message: z.string().regex(/transaction/i),
  }),
]);

/** Runs a transaction. One that still loses after the SDK's retries is refused as `busy`. */
export const transact = async <Result>(
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> => {
  try {
    return await getFirestore().runTransaction(work);
  } catch (error) {
    throw contention.safeParse(error).success
      ? refusal('busy', 'Others are changing this at the moment: try again')
      : error;
  }
};
