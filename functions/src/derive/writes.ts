import { retry } from 'es-toolkit';
import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';
import { isConflict, isDuplicate } from './statusCodes';

/** Repeats a read and the conditional write that follows it, while others get there first. */
export const untilUncontested = <Result>(
  attempt: () => Promise<Result>,
): Promise<Result> =>
  retry(attempt, {
    retries: 8,
    delay: attempts => Math.random() * 20 * attempts,
    shouldRetry: isConflict,
  });

/** Creates a document with a fixed id, and leaves it alone if it is there. */
export const createOnce = (ref: DocumentReference, data: DocumentData) =>
  ref.create(data).catch(error => {
    if (!isDuplicate(error)) {
      throw error;
    }
  });
