import { useQuery } from '@tanstack/react-query';
import { loadRow } from '../api/reads';
import { failedFor } from '../domain/failure';
import type { Collection } from '../domain/rows';
import { knownRow, placeRow } from '../offline/knownRows';
import { rowQuery, STALE_AFTER } from '../offline/queries';
import { serverNow } from '../utils/clock';
import { useDesk } from './useDesk';
import { useLoadState } from './useLoadState';

/**
 * One document: at once if any list held it, then as the server has it. `row` is
 * undefined until it is known, and null if it is gone or no longer the user's to see.
 */
export const useRow = <C extends Collection>(
  collection: C,
  id: string,
  { enabled = true, refetchInterval = STALE_AFTER, reloadOnMount = true } = {},
) => {
  const { client, recheckAccess } = useDesk();
  const query = useQuery({
    ...rowQuery(collection, id),
    queryFn: async ({ signal }) => {
      const row = await loadRow(collection, id).catch(async error => {
        if (!failedFor(error, 'denied')) {
          throw error;
        }
        void recheckAccess();
        return null;
      });
      if (!signal.aborted) {
        placeRow(client, collection, id, row);
      }
      return { row, savedAt: serverNow() };
    },
    enabled,
    staleTime: reloadOnMount ? 0 : STALE_AFTER,
    refetchInterval,
    // The row is read from the whole cache, not from this query's result.
    notifyOnChangeProps: 'all',
  });
  const known = knownRow(client, collection, id);
  return { row: known?.row, load: useLoadState(query, known?.savedAt ?? null) };
};
