import {
  and,
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore/lite';
import { z } from 'zod';
import { Failure } from '../domain/failure';
import { ROW_SCHEMAS, type Collection, type Rows } from '../domain/rows';
import type { Selection } from '../domain/selection';
import { services } from './firebase';
import { request } from './request';

/** The last row's sort values and id, as JSON, with times to the nanosecond. */
export const pageCursor = z.array(
  z.union([
    z.string(),
    z.object({ seconds: z.number(), nanoseconds: z.number() }),
  ]),
);
export type Cursor = z.output<typeof pageCursor>;

const parse = <C extends Collection>(name: C, snapshot: DocumentSnapshot) =>
  ROW_SCHEMAS[name].safeParse({ ...snapshot.data(), id: snapshot.id }).data;

const run = async (
  selection: Selection,
  most: number,
  after: Cursor | null,
) => {
  if (selection.anyOf.length === 0) {
    return [];
  }
  const position = after?.map(value =>
    typeof value === 'string'
      ? value
      : new Timestamp(value.seconds, value.nanoseconds),
  );
  const { docs } = await request(() =>
    getDocs(
      query(
        collection(services().db, selection.collection),
        or(
          ...selection.anyOf.map(clauses =>
            and(
              ...clauses.map(([field, is, value]) => where(field, is, value)),
            ),
          ),
        ),
        ...[...selection.orderBy, documentId()].map(field =>
          orderBy(field, selection.direction),
        ),
        ...(position ? [startAfter(...position)] : []),
        limit(most),
      ),
    ),
  );
  return docs;
};

/** One page in one query. A malformed document is left out, and never breaks the list. */
export const loadPage = async <C extends Collection>(
  selection: Selection<C>,
  after: Cursor | null = null,
): Promise<{ rows: Rows[C][]; next: Cursor | null }> => {
  const found = await run(selection, selection.pageSize + 1, after);
  const page = found.slice(0, selection.pageSize);
  const last = found.length > page.length && page.at(-1);
  return {
    rows: page.flatMap(snapshot => parse(selection.collection, snapshot) ?? []),
    next: last
      ? pageCursor.parse([
          ...selection.orderBy.map(field => last.get(field)),
          last.id,
        ])
      : null,
  };
};

export const loadFirstId = async (
  selection: Selection,
): Promise<string | null> => (await run(selection, 1, null))[0]?.id ?? null;

/** Null if there is no such document. */
export const loadRow = async <C extends Collection>(
  name: C,
  id: string,
): Promise<Rows[C] | null> => {
  const snapshot = await request(() => getDoc(doc(services().db, name, id)));
  const row = snapshot.exists() ? parse(name, snapshot) : null;
  if (row === undefined) {
    throw new Failure('not-ready');
  }
  return row;
};
