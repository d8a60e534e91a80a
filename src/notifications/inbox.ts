import type { QueryClient } from '@tanstack/react-query';
import { noop, uniq } from 'es-toolkit';
import { loadFirstId } from '../api/reads';
import { writeAlertsRead } from '../api/writes';
import { alertsOf } from '../domain/lists';
import { ALERTS, waitingIn } from '../domain/queues';
import type { Collection, StaffAlert } from '../domain/rows';
import type { Viewer } from '../domain/viewer';
import { placeRow, rereadAll, rowsOf } from '../offline/knownRows';
import { listQuery } from '../offline/queries';
import { serverNow } from '../utils/clock';

export interface InboxCheck {
  /** The alerts that this check and earlier ones have processed, newest first. */
  processedIds: string[];
  newAlerts: StaffAlert[];
}

const getCachedAlerts = (client: QueryClient, viewer: Viewer) => {
  const list = client.getQueryData(listQuery(alertsOf(viewer)).queryKey);
  return list && rowsOf(list);
};

const getItemCollection = ({ kind }: StaffAlert, viewer: Viewer) =>
  waitingIn(ALERTS[kind].queue, viewer, serverNow()).collection;

/**
 * Requests only the newest alert, which costs one read. If `previousCheck` has not
 * processed it, reloads the inbox and the queues concerned.
 */
export const checkInbox = async (
  client: QueryClient,
  viewer: Viewer,
  previousCheck: InboxCheck | undefined,
): Promise<InboxCheck> => {
  const processedIds =
    previousCheck?.processedIds ??
    getCachedAlerts(client, viewer)?.map(({ id }) => id);
  if (
    processedIds &&
    (await loadFirstId(alertsOf(viewer))) === (processedIds[0] ?? null)
  ) {
    return { processedIds, newAlerts: [] };
  }
  const { pages } = await client.infiniteQuery({
    ...listQuery(alertsOf(viewer)),
    staleTime: 0,
  });
  const alerts = pages[0]?.rows ?? [];
  const newAlerts = alerts.filter(
    ({ id }) => processedIds && !processedIds.includes(id),
  );
  for (const collection of uniq(
    newAlerts.map(alert => getItemCollection(alert, viewer)),
  )) {
    void rereadAll(client, collection);
  }
  return { processedIds: alerts.map(({ id }) => id), newAlerts };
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

export const markItemAlertsRead = (
  client: QueryClient,
  viewer: Viewer,
  collection: Collection,
  itemId: string,
): void =>
  markAsRead(
    client,
    (getCachedAlerts(client, viewer) ?? []).filter(
      alert =>
        !alert.read &&
        alert.itemId === itemId &&
        getItemCollection(alert, viewer) === collection,
    ),
  );
