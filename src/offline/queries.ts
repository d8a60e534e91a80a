/** How each thing that the app reads is named and loaded. A key starts with its collection. */
import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
} from '@tanstack/react-query';
import { callServer } from '../api/callables';
import { loadPage, loadRow, type Cursor } from '../api/reads';
import type { Gives } from '../domain/calls';
import type { Failure } from '../domain/failure';
import type { Collection, Rows } from '../domain/rows';
import type { Selection } from '../domain/selection';
import { MINUTE } from '../domain/time';
import { hearServerTime, serverNow } from '../utils/clock';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure;
  }
}

export const STALE_AFTER = 5 * MINUTE;

export interface ListPage<C extends Collection> {
  rows: Rows[C][];
  next: Cursor | null;
  savedAt: number;
}
export type ListPages<C extends Collection> = InfiniteData<ListPage<C>>;

export interface KnownRow<C extends Collection> {
  /** Null if the server has no such document. */
  row: Rows[C] | null;
  savedAt: number;
}

export type Counts = Gives['boardCounts'];

export const listQuery = <C extends Collection>(selection: Selection<C>) =>
  infiniteQueryOptions({
    queryKey: [selection.collection, 'list', selection],
    queryFn: async ({
      pageParam,
    }: {
      pageParam: Cursor | null;
    }): Promise<ListPage<C>> => ({
      ...(await loadPage(selection, pageParam)),
      savedAt: serverNow(),
    }),
    initialPageParam: null,
    getNextPageParam: page => page.next,
  });

export const rowQuery = <C extends Collection>(collection: C, id: string) =>
  queryOptions({
    queryKey: [collection, 'row', id],
    queryFn: async (): Promise<KnownRow<C>> => ({
      row: await loadRow(collection, id),
      savedAt: serverNow(),
    }),
  });

export const loadCounts = async (branchId: string | null): Promise<Counts> => {
  const counts = await callServer('boardCounts', { branchId });
  hearServerTime(counts.countedAt);
  return counts;
};

export const COUNTS_KEY = ['board', 'counts'];

export const countsQuery = (branchId: string | null) =>
  queryOptions({
    queryKey: [...COUNTS_KEY, branchId],
    queryFn: () => loadCounts(branchId),
  });
