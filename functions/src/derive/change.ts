import { isEqualWith } from 'es-toolkit';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

/** One write to a document, as its trigger saw it. The document may have moved on since. */
export interface Change {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/** Equal once stored: a Date comes back from Firestore as a Timestamp. */
export const isSame = (found: unknown, wanted: unknown): boolean =>
  isEqualWith(found, wanted, (a, b) =>
    a instanceof Timestamp && b instanceof Date
      ? a.isEqual(Timestamp.fromDate(b))
      : undefined,
  );

export const touches = ({ before, after }: Change, ...fields: string[]) =>
  fields.some(field => !isSame(before.get(field), after.get(field)));
