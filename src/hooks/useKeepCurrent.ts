import { useEffect, useRef } from 'react';
import { accessDiffers } from '../access/permissionMap';
import { Failure } from '../domain/failure';
import { getCalendarDay } from '../domain/time';
import { getWorkState } from '../domain/work';
import { wordFailure } from '../i18n/wordFailure';
import { watchConnection } from '../offline/connectivity';
import { fetchAhead } from '../offline/fetchAhead';
import { COUNTS_KEY } from '../offline/queries';
import { say } from '../utils/toasts';
import { useCounts } from './useCounts';
import { useAccess, useDesk } from './useDesk';
import { useReachable } from './useLoadState';
import { useNow } from './useNow';
import { useTranslation } from 'react-i18next';

/** Sends and re-reads when the app starts, comes back or finds the server again. */
const useCatchUp = () => {
  const { client, outbox, recheckAccess } = useDesk();
  useEffect(() => {
    const catchUp = () => {
      void outbox.flush();
      void client.invalidateQueries({
        queryKey: COUNTS_KEY,
        refetchType: 'none',
      });
      void client.refetchQueries(
        {
          type: 'active',
          predicate: query => query.isStale() || query.state.status === 'error',
        },
        { cancelRefetch: false },
      );
    };
    void outbox.flush();
    return watchConnection({
      probe: recheckAccess,
      onReconnect: catchUp,
      onReturn: () => {
        void recheckAccess();
        catchUp();
      },
    });
  }, [client, outbox, recheckAccess]);
};

const useRecountAtMidnight = () => {
  const { client } = useDesk();
  const now = useNow();
  const today = useAccess()
    .branches.map(({ timeZone }) => getCalendarDay(now, timeZone))
    .join();
  useEffect(() => {
    void client.invalidateQueries(
      { queryKey: COUNTS_KEY },
      { cancelRefetch: false },
    );
  }, [client, today]);
};

const useFetchAhead = () => {
  const { client } = useDesk();
  const access = useAccess();
  const online = useReachable();
  const countedAt = useCounts().load.savedAt;
  useEffect(() => {
    const run = new AbortController();
    if (online && countedAt) {
      void fetchAhead(client, access, run.signal);
    }
    return () => run.abort();
  }, [client, access, online, countedAt]);
};

const useAccessNews = () => {
  const { client } = useDesk();
  const access = useAccess();
  const last = useRef(access);
  useEffect(() => {
    if (accessDiffers(last.current, access)) {
      say(wordFailure(new Failure('access-changed')));
      void client.invalidateQueries();
    }
    last.current = access;
  }, [client, access]);
};

/** Tells the user, wherever they are, when something that they saved did not land whole. */
const useOutboxNews = () => {
  const { t } = useTranslation();
  const { outbox } = useDesk();
  useEffect(
    () =>
      outbox.entries.subscribe((entries, before) => {
        for (const [key, entry] of Object.entries(entries)) {
          const state = getWorkState(entry);
          if (
            entry !== before[key] &&
            (state === 'refused' || state === 'partly')
          ) {
            say({ title: t(`outbox.news.${state}`), detail: entry.groupName });
          }
        }
      }),
    [outbox, t],
  );
};

/** All that a signed-in app does unasked. Mounted once. */
export const useKeepCurrent = (): void => {
  useCatchUp();
  useRecountAtMidnight();
  useFetchAhead();
  useAccessNews();
  useOutboxNews();
};
