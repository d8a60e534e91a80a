import {
  hashKey,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Collection } from '../domain/rows';
import { selects, type Selection } from '../domain/selection';
import { SECOND } from '../domain/time';
import type { Viewer } from '../domain/viewer';
import { keepFirstPage, rowsOf } from '../offline/knownRows';
import { listQuery, STALE_AFTER, type ListPage } from '../offline/queries';
import { serverNow } from '../utils/clock';
import { useAccess, useViewer } from './useDesk';
import { useLoadState } from './useLoadState';
import { useNow } from './useNow';

interface Options<C extends Collection> {
  /** A cached superset of `selection`, which supplies the rows until this list has its own. */
  parent?: Selection<C>;
  enabled?: boolean;
  /** For a list that is not its screen's subject: it reloads when stale, not on every mount. */
  isSecondary?: boolean;
}

/** The rows of `parentPage` that match `selection`, or undefined if `ownPage` is the better source. */
const getFallbackPage = <C extends Collection>(
  selection: Selection<C>,
  ownPage: ListPage<C> | undefined,
  parentPage: ListPage<C> | undefined,
) => {
  if (!parentPage) {
    return undefined;
  }
  if (
    ownPage &&
    (ownPage.rows.length > 0 || ownPage.savedAt >= parentPage.savedAt)
  ) {
    return undefined;
  }
  const rows = parentPage.rows.filter(row => selects(selection, row));
  // No match in an incomplete parent does not mean that the list is empty.
  return rows.length > 0 || !parentPage.next
    ? { ...parentPage, rows }
    : undefined;
};

/** Counts from `savedAt`, because every local update of a list restarts its interval. */
const getRefetchDelay = (savedAt: number) =>
  Math.max(SECOND, savedAt + STALE_AFTER - serverNow());

/** A cached, paged list: what the phone knows at once, and the server's answer after it. */
export const useList = <C extends Collection>(
  selection: Selection<C>,
  { parent, enabled = true, isSecondary = false }: Options<C> = {},
) => {
  const client = useQueryClient();
  const options = listQuery(selection);
  const query = useInfiniteQuery({
    ...options,
    enabled,
    // Zero reloads the list on mount and whenever a filter changes `selection`.
    staleTime: isSecondary ? STALE_AFTER : 0,
    refetchInterval: ({ state }) => {
      const firstPage = state.data?.pages[0];
      return firstPage && !state.error
        ? getRefetchDelay(firstPage.savedAt)
        : STALE_AFTER;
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
  const ownRows = useMemo(() => (data ? rowsOf(data) : []), [data]);
  const fallbackPage = getFallbackPage(
    selection,
    data?.pages[0],
    parent && client.getQueryData(listQuery(parent).queryKey)?.pages[0],
  );
  const queryHash = hashKey(options.queryKey);

  // A refetch requests every loaded page in sequence, so the later pages are dropped first.
  useEffect(() => {
    if (!isSecondary) {
      return () => keepFirstPage(client, queryHash);
    }
  }, [client, queryHash, isSecondary]);
  const refetch = () => {
    keepFirstPage(client, queryHash);
    return query.refetch();
  };

  const needsNextPage = ownRows.length === 0 || selection.loadsAllPages;
  const shouldFetchNextPage =
    enabled && needsNextPage && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetchNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [shouldFetchNextPage, fetchNextPage]);

  return {
    rows: fallbackPage?.rows ?? ownRows,
    isComplete: fallbackPage ? !fallbackPage.next : !hasNextPage,
    load: useLoadState(
      { ...query, refetch },
      (fallbackPage ?? data?.pages[0])?.savedAt ?? null,
    ),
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
    parent: select(useAccess(), now),
  });
};
