/** Counts the Firestore document reads and writes that this process makes. */
import { sumBy } from 'es-toolkit';
import {
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import { deliver, settle, takeEvents } from '../support/heldTriggers';

/** Firestore bills one read for a missing document and one for an empty query result. */
const countReads = result => {
  if (result instanceof QuerySnapshot) {
    return Math.max(result.size, 1);
  }
  return Array.isArray(result) ? result.length : 1;
};

/** The reads and writes of `action` alone. */
export const countOperations = async action => {
  // DocumentReference.get calls Firestore.getAll, and every write goes through a WriteBatch.
  const readSpies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  const writeSpies = ['create', 'set', 'update', 'delete'].map(method =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  try {
    await action();
    const results = await Promise.all(
      readSpies.flatMap(spy => spy.mock.results.map(({ value }) => value)),
    );
    return {
      reads: sumBy(results, countReads),
      writes: sumBy(writeSpies, spy => spy.mock.calls.length),
    };
  } finally {
    [...readSpies, ...writeSpies].forEach(spy => spy.mockRestore());
  }
};

/** The reads and writes of `action` and of every trigger that it fires, directly or not. */
export const countOperationsWithTriggers = async action => {
  await settle();
  const counts = [await countOperations(action)];
  // Events are collected after each delivery, so two triggers' writes to one document stay two events.
  const pendingEvents = await takeEvents();
  while (pendingEvents.length > 0) {
    const event = pendingEvents.shift();
    counts.push(await countOperations(() => deliver([event])));
    pendingEvents.push(...(await takeEvents()));
  }
  return {
    reads: sumBy(counts, ({ reads }) => reads),
    writes: sumBy(counts, ({ writes }) => writes),
  };
};
