/** Quietly loads what the user may open next, so that it shows at once and with no signal. */
import type { QueryClient } from '@tanstack/react-query';
import { chunk, compact, uniq } from 'es-toolkit';
import { reachable, requestsInFlight } from '../api/request';
import {
  groupSessions,
  groupsOf,
  lessonsOn,
  paymentsIn,
  rostersOn,
  sessionsOn,
  ticketsIn,
  untakenSessions,
} from '../domain/lists';
import { QUEUES, queuesOf, waitingIn, type QueueName } from '../domain/queues';
import type { Collection } from '../domain/rows';
import type { Selection } from '../domain/selection';
import { HOUR, MINUTE, nextMidnight } from '../domain/time';
import { atBranch, may, type Viewer } from '../domain/viewer';
import { serverNow } from '../utils/clock';
import { knownRow } from './knownRows';
import {
  countsQuery,
  listQuery,
  rowQuery,
  STALE_AFTER,
  type ListPages,
} from './queries';

/** Few enough that a request of the user's own never queues behind them. */
const AT_ONCE = 3;
/** For every list but the shared queues, which colleagues change. Any list reloads when opened. */
const LONG_STALE_TIME = 30 * MINUTE;
const PER_ROW = 6 * HOUR;
const MOST_ROWS = 40;

type Load = () => Promise<unknown>;

const quiet = () =>
  new Promise<void>(resolve => {
    const check = () => {
      if (requestsInFlight.getState() === 0) {
        stop();
        resolve();
      }
    };
    const stop = requestsInFlight.subscribe(check);
    check();
  });

const getTileSelection = (
  name: QueueName,
  viewer: Viewer,
  at: number,
): Selection =>
  name === 'sessions' ? sessionsOn(viewer, at) : waitingIn(name, viewer, at);

const ofDay = (viewer: Viewer, at: number): Selection[] =>
  compact([
    may(viewer, 'session.read') && sessionsOn(viewer, at),
    may(viewer, 'session.read') && rostersOn(viewer, at),
    may(viewer, 'attendance.mark') && untakenSessions(viewer, at),
    (may(viewer, 'lesson.read') || may(viewer, 'group.read')) &&
      lessonsOn(viewer, at),
  ]);

const furtherIn = (viewer: Viewer, at: number): Selection[] =>
  compact([
    ...ofDay(viewer, at),
    may(viewer, 'group.read') && groupsOf(viewer),
    may(viewer, 'ticket.read') && ticketsIn(viewer, 'answered'),
    may(viewer, 'ticket.read') && ticketsIn(viewer, 'closed'),
    may(viewer, 'payment.read') && paymentsIn(viewer, 'flagged'),
    // "Today" changes at each branch's own midnight.
    ...uniq(
      viewer.branches.map(({ timeZone }) => nextMidnight(at, timeZone)),
    ).flatMap(midnight => ofDay(viewer, midnight)),
  ]);

export const fetchAhead = async (
  client: QueryClient,
  viewer: Viewer,
  signal: AbortSignal,
): Promise<void> => {
  const at = serverNow();

  const list =
    (staleTime: number) =>
    (selection: Selection): Load =>
    () =>
      client.infiniteQuery({ ...listQuery(selection), staleTime });
  const row =
    (collection: Collection) =>
    ({ id }: { id: string }): Load =>
    () =>
      client.query({ ...rowQuery(collection, id), staleTime: 0 });
  const loaded = <C extends Collection>(selection: Selection<C>) =>
    client
      .getQueryData<ListPages<C>>(listQuery(selection).queryKey)
      ?.pages[0]?.rows.slice(0, MOST_ROWS) ?? [];

  const run = async (loads: Load[]) => {
    for (const some of chunk(loads, AT_ONCE)) {
      await quiet();
      if (signal.aborted || !reachable.getState()) {
        return;
      }
      await Promise.allSettled(some.map(load => load()));
    }
  };

  await run([
    ...queuesOf(viewer).map(name =>
      list(QUEUES[name].shared ? STALE_AFTER : LONG_STALE_TIME)(
        getTileSelection(name, viewer, at),
      ),
    ),
    ...furtherIn(viewer, at).map(list(LONG_STALE_TIME)),
  ]);
  await run([
    ...loaded(sessionsOn(viewer, at))
      .filter(
        ({ id, derived }) =>
          (derived.attendance?.markedAt ?? 0) >
          (knownRow(client, 'registers', id)?.row?.markedAt ?? 0),
      )
      .map(row('registers')),
    ...loaded(untakenSessions(viewer, at))
      .filter(({ id }) => !knownRow(client, 'rosters', id))
      .map(row('rosters')),
    ...(viewer.branches.length > 1 ? viewer.branches : []).map(
      ({ id }) =>
        () =>
          client.query({ ...countsQuery(id), staleTime: LONG_STALE_TIME }),
    ),
    ...(may(viewer, 'session.read') ? loaded(groupsOf(viewer)) : [])
      .map(group =>
        groupSessions(atBranch(viewer, group.branchId), group.id, at),
      )
      .map(list(PER_ROW)),
  ]);
};
