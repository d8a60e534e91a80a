import { QueryCache, QueryClient } from '@tanstack/react-query';
import { reachable } from '../api/request';
import { failedFor, questionsAccess } from '../domain/failure';
import { STALE_AFTER } from './queries';

export const createQueryClient = (onRefused: () => void) =>
  new QueryClient({
    queryCache: new QueryCache({
      onError: error => questionsAccess(error) && onRefused(),
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_AFTER,
        refetchInterval: STALE_AFTER,
        // The device cache decides what is let go.
        gcTime: Infinity,
        // Only a request can tell whether the server is there.
        networkMode: 'always',
        retry: (failures, error) =>
          failures < 2 &&
          reachable.getState() &&
          failedFor(error, 'offline', 'busy', 'not-ready'),
      },
    },
  });
