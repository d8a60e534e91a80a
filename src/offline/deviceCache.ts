import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { attempt, noop, orderBy } from 'es-toolkit';
import { z } from 'zod';
import { pageCursor } from '../api/reads';
import { CALLS } from '../domain/calls';
import { ROW_SCHEMAS, type Collection } from '../domain/rows';
import { DAY, HOUR } from '../domain/time';
import type { Shelf } from './shelf';

/** All that may be stored besides the counts. Payments and balances are not here. */
const STORED = [
  'sessions',
  'rosters',
  'registers',
  'lessons',
  'groups',
  'feedback',
  'bookings',
  'moderationItems',
  'tickets',
  'alerts',
] as const satisfies Collection[];

/** In characters: under 2 MB even at two bytes each. */
const MAX_TOTAL_SIZE = 900_000;
/** AsyncStorage binds one SQL variable per key, and SQLite before Android 12 allows 999 per statement. */
const MAX_ENTRY_COUNT = 500;
/** Longer than the app stays usable offline. */
const MAX_ENTRY_AGE = 8 * DAY;

const SCHEMAS = new Map<string, z.ZodType>([
  ['board/counts', z.output(CALLS.boardCounts.gives)],
  ...STORED.flatMap((collection): [string, z.ZodType][] => {
    const row = z.output(ROW_SCHEMAS[collection]);
    const page = z.object({
      rows: z.array(row),
      next: pageCursor.nullable(),
      savedAt: z.number(),
    });
    return [
      [
        `${collection}/row`,
        z.object({ row: row.nullable(), savedAt: z.number() }),
      ],
      [
        `${collection}/list`,
        z.object({ pages: z.tuple([page]), pageParams: z.tuple([z.null()]) }),
      ],
    ];
  }),
]);

const schemaOf = ([collection, kind]: QueryKey) =>
  SCHEMAS.get(`${collection}/${kind}`);

const record = z.object({ updatedAt: z.number(), value: z.unknown() });
const paged = z.object({ pages: z.array(z.unknown()) });

/** Of a list, only the first page is stored. */
const storedPart = (data: unknown) => {
  const list = paged.safeParse(data).data;
  return list ? { pages: list.pages.slice(0, 1), pageParams: [null] } : data;
};

/** Fills the client from the phone's storage, then stores each answer as it comes. */
export const openDeviceCache = async (shelf: Shelf, client: QueryClient) => {
  const held = new Map<string, { size: number; updatedAt: number }>();

  const drop = (names: string[]) => {
    names.forEach(name => held.delete(name));
    return shelf.remove('cache', names).catch(noop);
  };

  /** Keeps the newest entries and, among those of the same hour, the smallest. */
  const evictEntries = () => {
    const now = Date.now();
    const entries = orderBy(
      [...held].map(([name, entry]) => ({ name, ...entry })),
      [
        ({ updatedAt }) => Math.floor(Math.abs(now - updatedAt) / HOUR),
        'size',
        'updatedAt',
      ],
      ['asc', 'asc', 'desc'],
    );
    let totalSize = 0;
    const evicted = entries.filter(({ name, size, updatedAt }, index) => {
      const isKept =
        index < MAX_ENTRY_COUNT &&
        now - updatedAt <= MAX_ENTRY_AGE &&
        totalSize + size + name.length <= MAX_TOTAL_SIZE;
      totalSize += isKept ? size + name.length : 0;
      return !isKept;
    });
    if (evicted.length > 0) {
      void drop(evicted.map(({ name }) => name));
      // A recent entry stays in memory, or the prefetch would request it again at once.
      client.removeQueries({
        type: 'inactive',
        fetchStatus: 'idle',
        predicate: ({ queryKey, queryHash, state }) =>
          !!schemaOf(queryKey) &&
          !held.has(queryHash) &&
          now - state.dataUpdatedAt > HOUR,
      });
    }
  };

  const damaged = (await shelf.read('cache')).filter(({ name, size, data }) => {
    const [error] = attempt(() => {
      const key: QueryKey = JSON.parse(name);
      const { updatedAt, value } = record.parse(data);
      client.setQueryData(key, (schemaOf(key) ?? z.never()).parse(value), {
        updatedAt,
      });
      held.set(name, { size, updatedAt });
    });
    return error;
  });
  void drop(damaged.map(({ name }) => name));

  client.getQueryCache().subscribe(event => {
    const { queryKey, queryHash: name, state } = event.query;
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      schemaOf(queryKey)
    ) {
      const updatedAt = state.dataUpdatedAt;
      shelf
        .write('cache', name, { updatedAt, value: storedPart(state.data) })
        .then(size => held.set(name, { size, updatedAt }))
        .then(evictEntries, noop);
    }
  });

  return {
    /** Forgets everything read, on the phone and in memory. */
    forget: async () => {
      client
        .getQueryCache()
        .getAll()
        .forEach(query => query.reset());
      await shelf.empty('cache');
      held.clear();
    },
  };
};
