import { chunk } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { SCHEMAS, type Doc, type Seeded } from './documents';

const BATCH = 500;

/** Writes through the collection's schema, so nothing but its fields gets in. */
export const writeDocs = async <C extends Seeded>(
  db: Firestore,
  collection: C,
  docs: Doc<C>[],
) => {
  for (const part of chunk(docs, BATCH)) {
    const batch = db.batch();
    for (const doc of part) {
      batch.set(
        db.collection(collection).doc(doc.id),
        SCHEMAS[collection].encode(doc),
      );
    }
    await batch.commit();
  }
};

/** Malformed documents are left out. */
export const readDocs = async <C extends Seeded>(
  db: Firestore,
  collection: C,
  narrow: (all: Query) => Query,
): Promise<Doc<C>[]> => {
  const { docs } = await narrow(db.collection(collection)).get();
  return docs.flatMap(doc => {
    const { data } = SCHEMAS[collection].safeParse(doc.data());
    return data ? [{ ...data, id: doc.id }] : [];
  });
};
