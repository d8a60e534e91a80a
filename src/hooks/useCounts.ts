import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useStore } from 'zustand';
import { waitingIn, type QueueName } from '../domain/queues';
import { countsQuery } from '../offline/queries';
import { useDesk, useViewer } from './useDesk';
import { useLoadState } from './useLoadState';
import { useNow } from './useNow';

/** The server's count of each queue, for the branches in view. */
export const useCounts = () => {
  const viewer = useViewer();
  const now = useNow();
  const query = useQuery(countsQuery(useStore(useDesk().branchFilter)));
  const { data } = query;
  return {
    load: useLoadState(query, data?.countedAt ?? null),
    oldest: data?.oldest ?? {},
    /** Unknown if it was counted for another day: yesterday's sessions are not today's. */
    countOf: (name: QueueName) =>
      data &&
      isEqual(
        waitingIn(name, viewer, data.countedAt),
        waitingIn(name, viewer, Math.max(now, data.countedAt)),
      )
        ? data.counts[name]
        : undefined,
  };
};

/** How many wait in a queue: its rows if all are loaded, or else the server's count. */
export const useTotal = (
  name: QueueName,
  { rows, isComplete }: { rows: unknown[]; isComplete: boolean },
): number => {
  const serverCount = useCounts().countOf(name) ?? 0;
  return isComplete ? rows.length : Math.max(serverCount, rows.length);
};
