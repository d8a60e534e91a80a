import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { alertsOf } from '../domain/lists';
import type { AlertKind } from '../domain/rows';
import { SECOND } from '../domain/time';
import {
  checkInbox,
  markAsRead,
  type InboxCheck,
} from '../notifications/inbox';
import type { PushMessage } from '../notifications/PushChannel';
import { rowsOf } from '../offline/knownRows';
import { listQuery } from '../offline/queries';
import { serverNow } from '../utils/clock';
import { useAccess, useAccount, useDesk } from './useDesk';

/** Leaves three seconds for the follow-up requests, so new work shows within 30. */
const POLL_INTERVAL = 27 * SECOND;

/** The unread alerts that the phone knows of. It asks the server nothing. */
export const useUnread = () => {
  const { data } = useInfiniteQuery({
    ...listQuery(alertsOf(useAccess())),
    enabled: false,
  });
  return useMemo(
    () => (data ? rowsOf(data).filter(({ read }) => !read) : []),
    [data],
  );
};

/** Marks an item's alerts read while its screen is open. */
export const useSeen = (kind: AlertKind, itemId: string): void => {
  const { client } = useDesk();
  const unread = useUnread();
  // A later room change stays unread, because on this screen it changes only the subtitle.
  const [cutoff] = useState(() => (kind === 'room' ? serverNow() : Infinity));
  useEffect(
    () =>
      markAsRead(
        client,
        unread.filter(
          alert =>
            alert.kind === kind &&
            alert.itemId === itemId &&
            alert.createdAt <= cutoff,
        ),
      ),
    [client, unread, kind, itemId, cutoff],
  );
};

/** Watches the inbox while the app is in front, and at each push. Gives the latest arrivals. */
export const useArrivals = (onPushTapped: (message: PushMessage) => void) => {
  const { client, access } = useDesk();
  const { push } = useAccount();
  const { data, refetch } = useQuery({
    queryKey: ['inbox', 'check'],
    queryFn: ({ queryKey }) =>
      checkInbox(
        client,
        access.getState(),
        client.getQueryData<InboxCheck>(queryKey),
      ),
    refetchInterval: POLL_INTERVAL,
    staleTime: 0,
    retry: false,
  });

  const onPush = useEffectEvent((message: PushMessage) => {
    if (message.recipientId === access.getState().userId) {
      void refetch();
      if (message.opened) {
        onPushTapped(message);
      }
    }
  });
  useEffect(() => push?.onMessage(message => onPush(message)), [push]);

  return data?.newAlerts;
};
