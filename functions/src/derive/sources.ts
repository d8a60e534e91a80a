import DataLoader from 'dataloader';
import { isNotNil, memoize, uniq } from 'es-toolkit';
import type {
  DocumentData,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { documentId } from '../../../src/domain/fields';
import {
  SOURCE_SCHEMAS,
  stored,
  type Source,
  type SourceName,
} from './sourceDocs';
import { Unusable } from './unusable';

interface Options {
  /** Documents in id order. The children of them all are then read in one query. */
  page?: DocumentSnapshot[];
  /** By path, documents that a dry run would have written by now. */
  unwritten?: ReadonlyMap<string, DocumentData>;
}

/** A read-only view of the database that batches its reads and repeats none. */
export const sourcesIn = (db: Firestore, { page, unwritten }: Options = {}) => {
  const loader = new DataLoader<string, DocumentSnapshot>(
    paths => db.getAll(...paths.map(path => db.doc(path))),
    { maxBatchSize: 500 },
  );
  page?.forEach(doc => loader.prime(doc.ref.path, doc));

  const snapshot = (collection: string, id: string) =>
    loader.load(`${collection}/${id}`);

  const parse = <C extends SourceName>(
    collection: C,
    doc: DocumentSnapshot,
  ): Source<C> | undefined => {
    const data = unwritten?.get(doc.ref.path) ?? doc.data();
    const fields =
      data &&
      SOURCE_SCHEMAS[collection].safeParse({ ...data, id: doc.id }).data;
    return fields && stored(fields, doc);
  };

  /** Undefined if it is missing or malformed. */
  const find = async <C extends SourceName>(
    collection: C,
    id: string | null | undefined,
  ) =>
    documentId.safeParse(id).success && id
      ? parse(collection, await snapshot(collection, id))
      : undefined;

  const childrenOfPage = memoize(
    async ([collection, field]: [string, string]) => {
      const { docs } = await db
        .collection(collection)
        .where(field, '>=', page?.at(0)?.id)
        .where(field, '<=', page?.at(-1)?.id)
        .get();
      const byParent = new Map(page?.map(({ id }) => [id, docs.slice(0, 0)]));
      docs.forEach(doc => byParent.get(doc.get(field))?.push(doc));
      return byParent;
    },
    { getCacheKey: String },
  );

  return {
    snapshot,
    find,

    need: async <C extends SourceName>(collection: C, id: string) => {
      const source = await find(collection, id);
      if (!source) {
        throw new Unusable(`${collection}/${id} is missing or malformed`);
      }
      return source;
    },

    findAll: async <C extends SourceName>(collection: C, ids: string[]) =>
      (await Promise.all(uniq(ids).map(id => find(collection, id)))).filter(
        isNotNil,
      ),

    /**
     * The documents whose `field` holds `id`. `narrow` only saves reads: more
     * may come back than it asks for.
     */
    children: async <C extends SourceName>(
      collection: C,
      field: string,
      id: string,
      narrow = (query: Query) => query,
    ) => {
      const docs = page
        ? ((await childrenOfPage([collection, field])).get(id) ?? [])
        : (await narrow(db.collection(collection).where(field, '==', id)).get())
            .docs;
      return docs.map(doc => parse(collection, doc)).filter(isNotNil);
    },

    /** Skips from room to room along an index: one read a room, however many sessions. */
    roomsUsedIn: async (branchId: string) => {
      const first = db
        .collection('sessions')
        .where('branchId', '==', branchId)
        .select('room')
        .limit(1);
      const roomsAfter = async (last: string): Promise<string[]> => {
        const { docs } = await first.where('room', '>', last).get();
        const room: string | undefined = docs[0]?.get('room');
        return room ? [room, ...(await roomsAfter(room))] : [];
      };
      return roomsAfter('');
    },
  };
};

export type Sources = ReturnType<typeof sourcesIn>;
