import type { QueryClient } from '@tanstack/react-query';
import { noop, uniq } from 'es-toolkit';
import { loadFirstId } from '../api/reads';
import { writeAlertsRead } from '../api/writes';
import { alertsOf } from '../domain/lists';
import { ALERTS, waitingIn } from '../domain/queues';
import type { StaffAlert } from '../domain/rows';
import type { Viewer } from '../domain/viewer';
import { placeRow, rereadAll, rowsOf } from '../offline/knownRows';
import { listQuery } from '../offline/queries';
import { serverNow } from '../utils/clock';

/**
 * Asks for the newest alert alone, which costs one read. Only if that is new does it
 * reload the inbox and the queues concerned. Resolves to the alerts that are new.
 */
export const checkInbox = async (
  client: QueryClient,
  viewer: Viewer,
): Promise<StaffAlert[]> => {
  const inbox = listQuery(alertsOf(viewer));
  const before = client.getQueryData(inbox.queryKey);
  const known = before ? rowsOf(before).map(({ id }) => id) : null;
  if (known && (await loadFirstId(alertsOf(viewer))) === (known[0] ?? null)) {
    return [];
  }
  const after = await client.infiniteQuery({ ...inbox, staleTime: 0 });
  const news = rowsOf(after).filter(
    ({ id, read }) => known && !read && !known.includes(id),
  );
  for (const queue of uniq(news.map(({ kind }) => ALERTS[kind].queue))) {
    void rereadAll(client, waitingIn(queue, viewer, serverNow()).collection);
  }
  return news;
};

/** Shows at once. If the server does not hear of it, the alerts come back as unread. */
export const markAsRead = (client: QueryClient, alerts: StaffAlert[]): void => {
  if (alerts.length > 0) {
    const show = () =>
      alerts.forEach(alert =>
        placeRow(client, 'alerts', alert.id, { ...alert, read: true }),
      );
    show();
    // A reload that set out before the write would have undone it.
    writeAlertsRead(alerts.map(({ id }) => id)).then(show, noop);
  }
};
