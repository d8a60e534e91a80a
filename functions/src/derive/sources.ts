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

const READ_BATCH_SIZE = 500;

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
    { maxBatchSize: READ_BATCH_SIZE },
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

    /**
     * The distinct rooms of a branch's sessions, by an index skip scan: one read
     * per room, regardless of session count. With `page` set (the backfill), each
     * query reads a full batch, to make fewer requests.
     */
    listRooms: async (branchId: string) => {
      const query = db
        .collection('sessions')
        .where('branchId', '==', branchId)
        .select('room')
        .limit(page ? READ_BATCH_SIZE : 1);
      const rooms: string[] = [];
      while (true) {
        const lastRoom = rooms.at(-1) ?? '';
        const { docs } = await query.where('room', '>', lastRoom).get();
        if (docs.length === 0) {
          return uniq(rooms);
        }
        rooms.push(...docs.map(doc => doc.get('room')));
      }
    },
  };
};

export type Sources = ReturnType<typeof sourcesIn>;
