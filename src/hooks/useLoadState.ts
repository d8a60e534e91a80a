import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { maxBy, minBy } from 'es-toolkit';
import { useState } from 'react';
import { useStore } from 'zustand';
import { reachable } from '../api/request';
import { STALE_AFTER } from '../offline/queries';
import { serverNow } from '../utils/clock';
import { FRESHNESS, type Freshness, type LoadState } from '../utils/loadState';
import { useFormats } from './useFormats';

type Query = Pick<
  QueryObserverBaseResult,
  'error' | 'isFetching' | 'isFetchedAfterMount'
> & {
  refetch: () => Promise<unknown>;
};

export const useReachable = (): boolean => useStore(reachable);

export const useLoadState = (
  query: Query,
  savedAt: number | null,
): LoadState => {
  const online = useReachable();
  const formats = useFormats();
  const [asked, setAsked] = useState(false);
  const { error, isFetching, isFetchedAfterMount } = query;
  const stale = savedAt === null || serverNow() - savedAt >= STALE_AFTER;

  const freshness = (): Freshness => {
    if (!online || (error?.reason === 'offline' && !isFetching)) {
      return 'offline';
    }
    if (error) {
      return isFetching ? 'refreshing' : 'failed';
    }
    // A routine re-read of what is still fresh is not worth a word.
    return stale || asked || (isFetching && !isFetchedAfterMount)
      ? 'refreshing'
      : 'fresh';
  };

  return {
    freshness: freshness(),
    savedAt,
    stale,
    time: savedAt === null ? '' : formats.at().stamp(savedAt),
    failure: error,
    refresh: () => {
      setAsked(true);
      return query.refetch().finally(() => setAsked(false));
    },
  };
};

/** A screen made of several reads is as old as the oldest, and as doubtful as the worst. */
export const together = (
  first: LoadState,
  ...others: LoadState[]
): LoadState => {
  const all = [first, ...others];
  const { savedAt, time, stale } =
    minBy(all, load => load.savedAt ?? 0) ?? first;
  const { freshness, failure } =
    maxBy(all, load => FRESHNESS.indexOf(load.freshness)) ?? first;
  return {
    savedAt,
    time,
    stale,
    freshness,
    failure,
    refresh: () => Promise.all(all.map(load => load.refresh())),
  };
};
