/** Keeps what the phone knows of a document the same in every list, detail and count. */
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { isEqual, mapValues, maxBy, uniqBy } from 'es-toolkit';
import { waitingIn } from '../domain/queues';
import type { Collection, Rows } from '../domain/rows';
import { orderOf, selects, type Selection } from '../domain/selection';
import { atBranch, type Viewer } from '../domain/viewer';
import { serverNow } from '../utils/clock';
import {
  COUNTS_KEY,
  rowQuery,
  type Counts,
  type KnownRow,
  type ListPages,
} from './queries';

export const rowsOf = <C extends Collection>({
  pages,
}: ListPages<C>): Rows[C][] =>
  uniqBy(
    pages.flatMap(page => page.rows),
    row => row.id,
  );

const listsOf = <C extends Collection>(client: QueryClient, collection: C) =>
  client
    .getQueriesData<ListPages<C>>({ queryKey: [collection, 'list'] })
    .flatMap(([key, list]) =>
      list ? [{ key, list, selection: key[2] as Selection<C> }] : [],
    );

/** The latest copy of a document, whether it was read alone or in a list. */
export const knownRow = <C extends Collection>(
  client: QueryClient,
  collection: C,
  id: string,
): KnownRow<C> | undefined => {
  const alone = client.getQueryData<KnownRow<C>>(
    rowQuery(collection, id).queryKey,
  );
  const listed = listsOf(client, collection)
    .flatMap(({ list }) => list.pages)
    .flatMap(({ rows, savedAt }) =>
      rows.filter(row => row.id === id).map(row => ({ row, savedAt })),
    );
  return maxBy<KnownRow<C>>(
    alone ? [alone, ...listed] : listed,
    ({ savedAt }) => savedAt,
  );
};

/** Changes cached data without passing it off as newly read. */
const amend = (client: QueryClient, key: QueryKey, data: unknown) =>
  client.setQueryData(key, data, {
    updatedAt: client.getQueryState(key)?.dataUpdatedAt,
  });

/** Moves a row into the lists that it now belongs to, and out of the others. */
export const placeRow = <C extends Collection>(
  client: QueryClient,
  collection: C,
  id: string,
  row: Rows[C] | null,
): void => {
  for (const { key, list, selection } of listsOf(client, collection)) {
    const order = orderOf(selection);
    const member = row && selects(selection, row) ? row : null;
    const home =
      member &&
      list.pages.find(
        page =>
          !page.next || page.rows.some(other => order(member, other) <= 0),
      );
    const pages = list.pages.map(page => {
      const rows = page.rows.filter(other => other.id !== id);
      return {
        ...page,
        rows: member && page === home ? [...rows, member].sort(order) : rows,
      };
    });
    if (!isEqual(pages, list.pages)) {
      amend(client, key, { ...list, pages });
    }
  }
};

/** Shows a change that the server has confirmed, at once and everywhere, then recounts. */
export const applyChange = async <C extends Collection>(
  client: QueryClient,
  viewer: Viewer,
  collection: C,
  row: Rows[C],
): Promise<void> => {
  // An answer already on its way may be older than the change.
  const overtaken = client
    .getQueryCache()
    .findAll({ queryKey: [collection], fetchStatus: 'fetching' });
  await Promise.all(
    [[collection], COUNTS_KEY].map(queryKey =>
      client.cancelQueries({ queryKey }),
    ),
  );

  const before = knownRow(client, collection, row.id)?.row;
  for (const [key, board] of client.getQueriesData<Counts>({
    queryKey: COUNTS_KEY,
  })) {
    if (board && before) {
      const counts = mapValues(board.counts, (count = 0, name) => {
        const queue = waitingIn(
          name,
          atBranch(viewer, key[2] as string | null),
          board.countedAt,
        );
        const holds = (one: Rows[C]) =>
          Number(queue.collection === collection && selects(queue, one));
        return Math.max(0, count + holds(row) - holds(before));
      });
      amend(client, key, { ...board, counts });
    }
  }
  client.setQueryData<KnownRow<C>>(rowQuery(collection, row.id).queryKey, {
    row,
    savedAt: serverNow(),
  });
  placeRow(client, collection, row.id, row);

  void client.invalidateQueries({
    predicate: query => overtaken.includes(query),
  });
  void client.invalidateQueries({ queryKey: COUNTS_KEY });
};

/** Reads a collection and the counts again, as someone else has changed them. */
export const rereadAll = (client: QueryClient, collection: Collection) =>
  Promise.all(
    [[collection], COUNTS_KEY].map(queryKey =>
      client.invalidateQueries({ queryKey }),
    ),
  );

export const keepFirstPage = (client: QueryClient, queryHash: string): void => {
  const query = client.getQueryCache().get<ListPages<Collection>>(queryHash);
  const list = query?.state.data;
  if (list && list.pages.length > 1) {
    amend(client, query.queryKey, {
      pages: list.pages.slice(0, 1),
      pageParams: [null],
    });
  }
};
