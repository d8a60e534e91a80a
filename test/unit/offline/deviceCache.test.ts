import { QueryClient } from '@tanstack/react-query';
import { range, sumBy } from 'es-toolkit';
import { DAY, HOUR } from '../../../src/domain/time';
import { openDeviceCache } from '../../../src/offline/deviceCache';
import { openShelf } from '../../../src/offline/shelf';
import { buildPayment, buildTicket, START_TIME } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import { createMemoryStorage } from '../support/memoryStorage';

jest.mock('../../../src/api/firebase', () => ({}));

const MAX_CACHE_CHARACTERS = 900_000;

let storedItems: Map<string, string>;
let client: QueryClient;

const getQueryKey = ticketId => ['tickets', 'row', ticketId];
const getStorageKey = queryKey =>
  `bugun/users/aziza/cache/${JSON.stringify(queryKey)}`;

const reopenCache = async () => {
  client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const shelf = openShelf(createMemoryStorage(storedItems), 'aziza');
  await openDeviceCache(shelf, client);
  await flushPromises();
};

const cacheData = async (queryKey, data, updatedAt = START_TIME) => {
  client.setQueryData(queryKey, data, { updatedAt });
  await flushPromises();
};

const cacheTicket = (id, { textLength = 10, updatedAt = START_TIME } = {}) => {
  const text = 'x'.repeat(textLength);
  const messages = [{ authorId: 'student-1', text, at: START_TIME }];
  const data = { row: buildTicket({ id, messages }), savedAt: updatedAt };
  return cacheData(getQueryKey(id), data, updatedAt);
};

const listCachedIds = () =>
  [...storedItems]
    .filter(([key]) => key.includes('/cache/'))
    .map(([, value]) => JSON.parse(value).data.value.row.id);

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME);
  storedItems = new Map();
  await reopenCache();
});

test('a row is restored with the time at which it was read', async () => {
  const data = { row: buildTicket(), savedAt: START_TIME };
  await cacheData(getQueryKey('ticket-1'), data);
  await reopenCache();

  expect(client.getQueryState(getQueryKey('ticket-1'))).toMatchObject({
    data,
    dataUpdatedAt: START_TIME,
  });
});

test('only the first page of a list is stored', async () => {
  const queryKey = ['tickets', 'list', 'open'];
  const pages = ['first', 'second'].map(id => ({
    rows: [buildTicket({ id })],
    next: [id],
    savedAt: START_TIME,
  }));
  await cacheData(queryKey, { pages, pageParams: [null, ['first']] });
  await reopenCache();

  expect(client.getQueryData(queryKey).pages).toEqual([pages[0]]);
});

test('a payment is not stored', async () => {
  const data = { row: buildPayment(), savedAt: START_TIME };
  await cacheData(['paymentItems', 'row', 'payment-1'], data);

  expect(storedItems.size).toBe(0);
});

describe('eviction', () => {
  const overfillCache = async () => {
    for (const index of range(5)) {
      await cacheTicket(`ticket-${index}`, {
        textLength: MAX_CACHE_CHARACTERS / 4,
        updatedAt: START_TIME + index,
      });
    }
  };

  test('storage stays within the size limit', async () => {
    await overfillCache();
    const characterCount = sumBy([...storedItems].flat(), text => text.length);

    expect(characterCount).toBeLessThanOrEqual(MAX_CACHE_CHARACTERS);
  });

  test('the oldest entries are evicted first', async () => {
    await overfillCache();

    expect(listCachedIds()).toEqual(['ticket-2', 'ticket-3', 'ticket-4']);
  });

  test('entries from an earlier run count towards the limit', async () => {
    const textLength = MAX_CACHE_CHARACTERS / 2;
    await cacheTicket('earlier', { textLength, updatedAt: START_TIME - HOUR });
    await reopenCache();
    await cacheTicket('later', { textLength, updatedAt: START_TIME + 1 });

    expect(listCachedIds()).toEqual(['later']);
  });

  test('an entry larger than the limit evicts no other', async () => {
    await cacheTicket('small');
    await cacheTicket('oversized', {
      textLength: MAX_CACHE_CHARACTERS,
      updatedAt: START_TIME + 1,
    });
    await reopenCache();

    expect(listCachedIds()).toEqual(['small']);
  });

  test('an entry more than eight days old is evicted', async () => {
    await cacheTicket('expired', { updatedAt: START_TIME - 8 * DAY - 1 });
    await cacheTicket('boundary', { updatedAt: START_TIME - 8 * DAY });

    expect(listCachedIds()).toEqual(['boundary']);
    expect(client.getQueryData(getQueryKey('expired'))).toBeUndefined();
  });

  test('an entry written while the clock was ahead evicts no other', async () => {
    await cacheTicket('future', { updatedAt: START_TIME + 30 * DAY });
    await cacheTicket('current');

    expect(listCachedIds()).toEqual(['future', 'current']);
  });

  test('among entries of the same hour, the largest is evicted from storage only', async () => {
    await cacheTicket('small', { textLength: MAX_CACHE_CHARACTERS * 0.3 });
    await cacheTicket('large', {
      textLength: MAX_CACHE_CHARACTERS * 0.8,
      updatedAt: START_TIME + 1,
    });

    expect(listCachedIds()).toEqual(['small']);
    expect(client.getQueryData(getQueryKey('large'))).toBeDefined();
  });

  test('at most 500 entries are stored', async () => {
    for (const index of range(501)) {
      await cacheTicket(`ticket-${index}`);
    }

    expect(storedItems.size).toBe(500);
  });
});

describe('damaged entries', () => {
  const ticketKey = getStorageKey(getQueryKey('damaged'));
  const serializeRow = (row, version = 1) =>
    JSON.stringify({
      version,
      data: { updatedAt: START_TIME, value: { row, savedAt: START_TIME } },
    });

  test.each([
    ['truncated JSON', ticketKey, serializeRow(buildTicket()).slice(0, 40)],
    ['an empty value', ticketKey, ''],
    ['another format version', ticketKey, serializeRow(buildTicket(), 2)],
    ['an invalid row', ticketKey, serializeRow({ id: 'damaged' })],
    [
      'an invalid key',
      'bugun/users/aziza/cache/[',
      serializeRow(buildTicket()),
    ],
    [
      'a payment',
      getStorageKey(['paymentItems', 'row', 'payment-1']),
      serializeRow(buildPayment()),
    ],
  ])('an entry with %s is dropped, and no other', async (_name, key, value) => {
    await cacheTicket('intact');
    storedItems.set('bugun/users/aziza/outbox/register/session-1', 'unsent');
    const expectedItems = [...storedItems];
    storedItems.set(key, value);
    await reopenCache();

    expect(listCachedIds()).toEqual(['intact']);
    expect([...storedItems]).toEqual(expectedItems);
  });
});
