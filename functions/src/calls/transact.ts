import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { isContention } from '../derive/statusCodes';
import { refusal } from './refusal';

/** Fewer than the SDK's default of 5, because the user is waiting for the response. */
const MAX_ATTEMPTS = 3;

/** Runs `work` in a transaction. Throws the `busy` refusal if every attempt fails from contention. */
export const transact = async <Result>(
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> => {
  try {
    return await getFirestore().runTransaction(work, {
      maxAttempts: MAX_ATTEMPTS,
    });
  } catch (error) {
    throw isContention(error)
      ? refusal('busy', 'Others are changing this at the moment: try again')
      : error;
  }
};
