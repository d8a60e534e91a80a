/** Conditions that hold after every action and every I/O step. */
import assert from 'node:assert';
import { difference, groupBy, isEqual } from 'es-toolkit';
import { CALLABLE_TIMEOUT_MS } from '../simulation/fakeApi';
import {
  AMOUNT_MINOR,
  getPrivateMarker,
  USER_IDS,
} from '../simulation/fakeServer';
import type { Simulation } from '../simulation/simulation';
import type { Change } from './model';
import { getWorkSaveId, getWriteSaveId } from './saveIds';
import type { Context } from './userActions';

const getKeyPrefix = (userId: string) => `bugun/users/${userId}/`;

const readStoredData = ({ storedItems }: Simulation, userId, path) =>
  JSON.parse(storedItems.get(getKeyPrefix(userId) + path) ?? '{}').data;

const listStoredItems = ({ storedItems }: Simulation, userId, path = '') =>
  [...storedItems].filter(([key]) =>
    key.startsWith(getKeyPrefix(userId) + path),
  );

export const listVisibleEntries = ({ desk }: Simulation) =>
  Object.values(desk?.outbox.entries.getState() ?? {});

/** Per user and key: the last acknowledged change, unless deleted, then all later attempts. */
const listRequiredChanges = <T extends Change>(changes: T[]) =>
  Object.values(groupBy(changes, ({ userId, key }) => `${userId}/${key}`))
    .filter(group => group.some(change => change.isAcknowledged))
    .map(group =>
      group.slice(group.findLastIndex(change => change.isAcknowledged)),
    )
    .filter(([acknowledged]) => acknowledged.deletionCount === 0);

const assertSavesAreKept = ({ simulation, model }: Context) => {
  for (const candidates of listRequiredChanges(model.saves)) {
    const [{ id, userId, key }] = candidates;
    const isCandidate = entry =>
      entry && candidates.some(save => save.id === getWorkSaveId(entry));
    assert(
      isCandidate(readStoredData(simulation, userId, `outbox/${key}`)),
      `Acknowledged save ${id} is missing from storage`,
    );
    assert(
      simulation.userId !== userId ||
        isCandidate(simulation.desk.outbox.entries.getState()[key]),
      `Acknowledged save ${id} is missing from the visible outbox`,
    );
  }
};

const assertDraftsAreKept = ({ simulation, model }: Context) => {
  for (const candidates of listRequiredChanges(model.draftEdits)) {
    const [{ userId, key }] = candidates;
    const isCandidate = draft =>
      candidates.some(edit => isEqual(edit.draft, draft));
    assert(
      isCandidate(readStoredData(simulation, userId, `drafts/${key}`)),
      `Draft ${key} is missing or outdated in storage`,
    );
    assert(
      simulation.userId !== userId ||
        isCandidate(simulation.desk.drafts.all.getState()[key]),
      `Draft ${key} is missing or outdated in memory`,
    );
  }
};

const assertSentEntriesWereApplied = ({ simulation }: Context) => {
  for (const entry of listVisibleEntries(simulation)) {
    if (entry.delivery.state !== 'sent') {
      continue;
    }
    const id = getWorkSaveId(entry);
    const write = simulation.server.appliedWrites.find(
      candidate => getWriteSaveId(candidate) === id,
    );
    assert(write, `Save ${id} is shown as sent but was not applied`);
    const enteredValues = entry.marks ?? entry.ratings;
    const appliedValues = write.register?.marks ?? write.ratings;
    const omittedIds = Object.keys(enteredValues).filter(
      studentId => appliedValues[studentId] !== enteredValues[studentId],
    );
    assert(
      isEqual(entry.delivery.left, omittedIds),
      `Save ${id} omitted [${omittedIds}] but reports [${entry.delivery.left}]`,
    );
  }
};

const assertRefusalReasonsAreValid = ({ simulation, model }: Context) => {
  for (const entry of listVisibleEntries(simulation)) {
    const { id, validReasons } = model.saves[getWorkSaveId(entry)];
    const { state, reason } = entry.delivery;
    assert(
      state !== 'refused' || validReasons.has(reason),
      `Save ${id} (${entry.kind}) is refused as ${reason}, which was never true`,
    );
  }
};

const assertSavesAreAppliedOnce = ({ simulation }: Context) => {
  const ids = simulation.server.appliedWrites.map(getWriteSaveId);
  const repeatedId = ids.find((id, index) => ids.indexOf(id) !== index);
  assert(repeatedId === undefined, `Save ${repeatedId} was applied twice`);
};

/**
 * Saves of one outbox are always ordered. Other saves are ordered by timestamp, which
 * needs an unchanged clock and is only as precise as the slowest callable response.
 */
const assertNewerSavesWin = ({ simulation, model }: Context) => {
  const appliedSaves = simulation.server.appliedWrites.map(
    write => model.saves[getWriteSaveId(write)],
  );
  for (const saves of Object.values(groupBy(appliedSaves, ({ key }) => key))) {
    saves.slice(1).forEach((save, index) => {
      const overwritten = saves[index];
      const isOlderByTimestamp =
        simulation.clock.deviceSkewMs === 0 &&
        save.createdAt < overwritten.createdAt - CALLABLE_TIMEOUT_MS;
      assert(
        !overwritten.replacedIds.includes(save.id) && !isOlderByTimestamp,
        `Older save ${save.id} overwrote newer save ${overwritten.id}`,
      );
    });
  }
};

const assertWritesUseAuthorIdentity = ({ simulation, model }: Context) => {
  for (const write of simulation.sentWrites) {
    const { id, userId } = model.saves[getWriteSaveId(write)];
    assert(
      write.callerId === null || write.callerId === userId,
      `Save ${id} of ${userId} was sent as ${write.callerId}`,
    );
  }
};

const assertDeletedSavesAreNotSent = ({ simulation, model }: Context) =>
  simulation.sentWrites.forEach((write, index) => {
    const { id, writeCountAtDeletion = Infinity } =
      model.saves[getWriteSaveId(write)];
    assert(index < writeCountAtDeletion, `Save ${id} was sent after deletion`);
  });

const assertMemoryIsIsolated = ({ simulation, model }: Context) => {
  const { desk, userId } = simulation;
  if (!desk) {
    return;
  }
  assert(
    userId === model.authenticatedUserId,
    `Account of ${userId} is open after ${model.authenticatedUserId} signed in`,
  );
  const memory = JSON.stringify([
    desk.outbox.entries.getState(),
    desk.drafts.all.getState(),
    desk.client.getQueriesData({}),
  ]);
  for (const otherId of difference(USER_IDS, [userId])) {
    assert(
      !memory.includes(getPrivateMarker(otherId)),
      `Memory of ${userId} contains data of ${otherId}`,
    );
  }
};

const assertStorageIsIsolated = ({ simulation }: Context) => {
  for (const userId of USER_IDS) {
    for (const [key, value] of simulation.storedItems) {
      assert(
        key.startsWith(getKeyPrefix(userId)) ||
          !value.includes(getPrivateMarker(userId)),
        `Data of ${userId} is stored under ${key}`,
      );
    }
  }
};

/** A forced sign-out leaves only the outbox and drafts; a chosen one leaves nothing. */
const assertSignOutClearsStorage = ({ simulation, model }: Context) => {
  for (const userId of difference(USER_IDS, [simulation.userId])) {
    for (const [key] of listStoredItems(simulation, userId)) {
      assert(
        !model.signedOutUserIds.has(userId),
        `Sign-out left ${key} in storage`,
      );
      assert(
        !simulation.desk || /\/(outbox|drafts)\//.test(key),
        `Sign-in of ${simulation.userId} left ${key} in storage`,
      );
    }
  }
};

const assertRevokedRowsAreDeleted = ({ simulation }: Context) => {
  for (const userId of USER_IDS) {
    const hasTickets = listStoredItems(simulation, userId, 'cache/').some(
      ([, value]) => value.includes('ticket-1'),
    );
    const access =
      hasTickets && readStoredData(simulation, userId, 'access/map');
    assert(
      !access || access.map.permissions.includes('ticket.read'),
      `Tickets are cached for ${userId}, whose stored map lacks ticket.read`,
    );
  }
};

const assertMoneyIsNotStored = ({ simulation }: Context) => {
  for (const [key, value] of simulation.storedItems) {
    assert(
      !value.includes(`${AMOUNT_MINOR}`),
      `An amount is stored under ${key}`,
    );
  }
};

export const INVARIANTS = [
  assertSavesAreKept,
  assertDraftsAreKept,
  assertSentEntriesWereApplied,
  assertRefusalReasonsAreValid,
  assertSavesAreAppliedOnce,
  assertNewerSavesWin,
  assertWritesUseAuthorIdentity,
  assertDeletedSavesAreNotSent,
  assertMemoryIsIsolated,
  assertStorageIsIsolated,
  assertSignOutClearsStorage,
  assertRevokedRowsAreDeleted,
  assertMoneyIsNotStored,
];
