import { isPlainObject } from 'es-toolkit';
import type { Collection, Rows } from './rows';

export type Clause =
  | readonly [field: string, is: '==', value: string | boolean]
  | readonly [field: string, is: '>=' | '<=', value: string];

/**
 * A query as plain data. The app lists it, the server counts it and the cache
 * tests rows against it, so the three cannot disagree.
 */
export interface Selection<C extends Collection = Collection> {
  collection: C;
  /** A row belongs if it meets every clause of any one entry: one entry a branch. */
  anyOf: readonly (readonly Clause[])[];
  /** Ties fall to the document id, in the same direction. */
  orderBy: readonly string[];
  direction: 'asc' | 'desc';
  pageSize: number;
  /** For a list that the app re-sorts or filters, and so cannot show correctly from its first page alone. */
  loadsAllPages?: boolean;
}

const fieldOf = (row: object, field: string): unknown =>
  field
    .split('.')
    .reduce<unknown>(
      (value, key) => (isPlainObject(value) ? value[key] : undefined),
      row,
    );

const meets = (row: object, [field, is, wanted]: Clause): boolean => {
  const value = fieldOf(row, field);
  if (is === '==') {
    return value === wanted;
  }
  return (
    typeof value === 'string' &&
    (is === '>=' ? value >= wanted : value <= wanted)
  );
};

export const selects = <C extends Collection>(
  { anyOf }: Selection<C>,
  row: Rows[C],
): boolean =>
  anyOf.some(clauses => clauses.every(clause => meets(row, clause)));

const compare = (a: unknown, b: unknown): number =>
  typeof a === 'number' && typeof b === 'number'
    ? a - b
    : Number(String(a) > String(b)) - Number(String(a) < String(b));

/** Compares two rows as the server orders them. */
export const orderOf =
  <C extends Collection>({ orderBy, direction }: Selection<C>) =>
  (a: Rows[C], b: Rows[C]): number => {
    const difference =
      [...orderBy, 'id']
        .map(field => compare(fieldOf(a, field), fieldOf(b, field)))
        .find(result => result !== 0) ?? 0;
    return direction === 'asc' ? difference : -difference;
  };

/** The same selection with one field pinned, in place of any clause it had on it. */
export const pinned = <C extends Collection>(
  selection: Selection<C>,
  field: string,
  value: string | boolean,
): Selection<C> => ({
  ...selection,
  anyOf: selection.anyOf.map(clauses => [
    ...clauses.filter(([other]) => other !== field),
    [field, '==', value],
  ]),
});
