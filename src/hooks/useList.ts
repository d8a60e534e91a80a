import {
  hashKey,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Collection } from '../domain/rows';
import { selects, type Selection } from '../domain/selection';
import type { Viewer } from '../domain/viewer';
import { keepFirstPage, rowsOf } from '../offline/knownRows';
import { listQuery, STALE_AFTER } from '../offline/queries';
import { useAccess, useViewer } from './useDesk';
import { useLoadState } from './useLoadState';
import { useNow } from './useNow';

interface Options<C extends Collection> {
  /** A list that holds these rows among others. Until this one loads, they come from there. */
  within?: Selection<C>;
  enabled?: boolean;
  /** For a list that only supports a screen: it is read again when stale, not at each opening. */
  aside?: boolean;
}

/** A cached, paged list: what the phone knows at once, and the server's answer after it. */
export const useList = <C extends Collection>(
  selection: Selection<C>,
  { within, enabled = true, aside }: Options<C> = {},
) => {
  const client = useQueryClient();
  const options = listQuery(selection);
  const query = useInfiniteQuery({
    ...options,
    enabled,
    // Zero reloads the list on mount and whenever a filter changes `selection`.
    staleTime: aside ? STALE_AFTER : 0,
    placeholderData: () => {
      const page =
        within && client.getQueryData(listQuery(within).queryKey)?.pages[0];
      const rows = page?.rows.filter(row => selects(selection, row)) ?? [];
      return page && (rows.length > 0 || !page.next)
        ? { pages: [{ ...page, rows, next: null }], pageParams: [null] }
        : undefined;
    },
  });
  const {
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isError,
    fetchNextPage,
  } = query;
  const data = enabled ? query.data : undefined;
  const rows = useMemo(() => (data ? rowsOf(data) : []), [data]);
  const hash = hashKey(options.queryKey);

  // A refresh reads each loaded page in turn, so it starts from one.
  useEffect(() => () => keepFirstPage(client, hash), [client, hash]);
  const refetch = () => {
    keepFirstPage(client, hash);
    return query.refetch();
  };

  const drained = rows.length === 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (drained) {
      void fetchNextPage();
    }
  }, [drained, fetchNextPage]);

  return {
    rows,
    load: useLoadState({ ...query, refetch }, data?.pages[0]?.savedAt ?? null),
    more: hasNextPage ? () => fetchNextPage({ cancelRefetch: false }) : null,
    loadingMore: isFetchingNextPage,
  };
};

/** A list that follows the branch filter and the day. `narrow` applies a screen's own chips. */
export const useBranchList = <C extends Collection>(
  select: (viewer: Viewer, at: number) => Selection<C>,
  narrow = (selection: Selection<C>) => selection,
) => {
  const now = useNow();
  return useList(narrow(select(useViewer(), now)), {
    within: select(useAccess(), now),
  });
};
