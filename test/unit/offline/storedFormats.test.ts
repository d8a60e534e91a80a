/**
 * The fixtures are raw AsyncStorage keys and values that installed apps may hold.
 * Never edit one: a format change needs a migration and a new fixture.
 */
import { difference, uniq } from 'es-toolkit';
import { OUTBOX_REFUSALS } from '../../../src/domain/failure';
import { DAY } from '../../../src/domain/time';
import { getWorkState } from '../../../src/domain/work';
import { draftKey, openDrafts, parseDraft } from '../../../src/offline/drafts';
import { openOutbox } from '../../../src/offline/outbox';
import { openShelf } from '../../../src/offline/shelf';
import { START_TIME } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import draftsFixture from './fixtures/drafts-v1.json';
import outboxFixture from './fixtures/outbox-v1.json';

const OUTBOX_PREFIX = 'bugun/users/aziza/outbox/';
const EXPECTED_ENTRIES = Object.fromEntries(
  Object.entries(outboxFixture).map(([key, value]) => [
    key.slice(OUTBOX_PREFIX.length),
    JSON.parse(value).data,
  ]),
);

const openFixture = fixture =>
  openShelf(createMemoryStorage(new Map(Object.entries(fixture))), 'aziza');

const loadEntries = async fixture =>
  (await openOutbox(openFixture(fixture), jest.fn())).entries.getState();

const loadDrafts = async fixture =>
  (await openDrafts(openFixture(fixture))).all.getState();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

describe('outbox, version 1', () => {
  test('every entry opens with all of its fields', async () => {
    expect(await loadEntries(outboxFixture)).toEqual(EXPECTED_ENTRIES);
  });

  test.each(['register', 'feedback'])(
    'the fixture has a %s entry in every state',
    kind => {
      const states = Object.values(EXPECTED_ENTRIES)
        .filter(entry => entry.kind === kind)
        .map(getWorkState);

      expect(uniq(states)).toEqual(['waiting', 'sent', 'partly', 'refused']);
    },
  );

  test('the fixture has every refusal reason', () => {
    const reasons = Object.values(EXPECTED_ENTRIES).map(
      entry => entry.delivery.reason,
    );

    expect(difference(OUTBOX_REFUSALS, reasons)).toEqual([]);
  });

  test('a year later, only fully sent entries have expired', async () => {
    jest.setSystemTime(START_TIME + 365 * DAY);
    const remainingKeys = Object.keys(await loadEntries(outboxFixture));

    expect(difference(Object.keys(EXPECTED_ENTRIES), remainingKeys)).toEqual([
      'register/session-sent',
      'feedback/session-sent',
    ]);
  });

  test('a damaged record does not affect the others', async () => {
    const entries = await loadEntries({
      [`${OUTBOX_PREFIX}register/damaged`]: '{"version":1,"da',
      ...outboxFixture,
    });

    expect(entries).toEqual(EXPECTED_ENTRIES);
  });
});

describe('drafts, version 1', () => {
  test.each([
    [
      'register',
      'session-1',
      {
        marks: {
          'student-1': 'present',
          'student-2': 'late',
          'student-3': 'absent',
        },
      },
    ],
    [
      'feedback',
      'session-1',
      {
        ratings: { 'student-1': 5, 'student-2': 1 },
        comment: 'Yaxshi oʻtdi.\nМолодцы 👍',
      },
    ],
    [
      'reply',
      'ticket-1',
      { text: 'Salom! <b>{{name}}</b>', operationId: 'h3Kq9ZxT0bLm4VwPc7Ra' },
    ],
  ])('a %s draft opens with all of its fields', async (kind, id, expected) => {
    const drafts = await loadDrafts(draftsFixture);

    expect(parseDraft(kind, drafts[draftKey(kind, id)])).toEqual(expected);
  });

  test.each(['{"version":1,"da', '{"version":1,"data":{"text":7}}'])(
    'the damaged record %s is not counted as a draft',
    async value => {
      const drafts = await loadDrafts({
        'bugun/users/aziza/drafts/reply/ticket-2': value,
      });

      expect(Object.keys(drafts)).toEqual([]);
    },
  );
});
