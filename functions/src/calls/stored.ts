import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentId } from '../../../src/domain/fields';
import { faultsOf } from '../derive/unusable';
import { refusal } from './refusal';

export const docRef = (collection: string, id: string) =>
  getFirestore().collection(collection).doc(id);

/** A document's fields. The call is refused if it is missing or malformed. */
export const parseFields = <Fields>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Fields>,
): Fields => {
  const { path } = snapshot.ref;
  if (!snapshot.exists) {
    throw refusal('not-found', `${path} does not exist`);
  }
  const result = schema.safeParse(snapshot.data());
  if (!result.success) {
    throw refusal(
      'malformed',
      `${path} is malformed: ${faultsOf(result.error)}`,
    );
  }
  return result.data;
};

const inBranch = z.object({ branchId: documentId });

export const branchIdOf = (snapshot: DocumentSnapshot): string =>
  parseFields(snapshot, inBranch).branchId;

/** A query's documents with their ids, less any that are malformed. */
export const usableRows = <Fields extends object>(
  snapshots: DocumentSnapshot[],
  schema: z.ZodType<Fields>,
) =>
  snapshots.flatMap(snapshot => {
    const { data } = schema.safeParse(snapshot.data());
    return data ? [{ id: snapshot.id, ...data }] : [];
  });
