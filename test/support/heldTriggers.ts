/**
 * Gives a test file a database of its own on the emulator, whose triggers run only
 * when the test says: on time, late, twice or backwards. Import it before `panel`.
 */
import { randomUUID } from 'node:crypto';
import { union } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as triggers from '../../functions/src/triggers';
import { missingIndexes } from '../emulator/indexes';

jest.mock('firebase-functions/logger', () => ({
  warn: jest.fn(),
  error: jest.fn(),
}));

export const projectId = `demo-${randomUUID().slice(0, 8)}`;
const db = getFirestore(initializeApp({ projectId }));

const triggerFor = new Map(
  Object.values(triggers).map(trigger => [
    trigger.__endpoint.eventTrigger.eventFilterPathPatterns.document.split(
      '/',
    )[0],
    trigger,
  ]),
);

let seen = new Map();

/** The writes since the last look. They are the test's to deliver, or to lose. */
export const takeEvents = async () => {
  const found = await Promise.all(
    [...triggerFor.keys()].map(name => db.collection(name).get()),
  );
  const earlier = seen;
  seen = new Map(
    found.flatMap(({ docs }) => docs.map(doc => [doc.ref.path, doc])),
  );
  return union([...earlier.keys()], [...seen.keys()]).flatMap(path => {
    const ref = db.doc(path);
    const absent = { ref, id: ref.id, exists: false, data() {}, get() {} };
    const [before = absent, after = absent] = [
      earlier.get(path),
      seen.get(path),
    ];
    const same = after.exists && before.updateTime?.isEqual(after.updateTime);
    return same ? [] : [{ before, after }];
  });
};

export const deliver = async events => {
  for (const change of events) {
    const { parent, path: document } = change.after.ref;
    const trigger = triggerFor.get(parent.id);
    if (trigger.__endpoint.eventTrigger.eventType.endsWith('written')) {
      await trigger.run({ document, data: change });
    } else if (!change.before.exists) {
      await trigger.run({ document, data: change.after });
    }
  }
};

/** Delivers events, and those that they cause, until there are none. Gives them all. */
export const settle = async (arrange = events => events) => {
  const events = await takeEvents();
  await deliver(arrange(events));
  return events.length > 0 ? [...events, ...(await settle(arrange))] : [];
};

export const logged = () =>
  [...logger.warn.mock.calls, ...logger.error.mock.calls].join('\n');

afterEach(async () => {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  const undeclaredIndexes = await missingIndexes(host, projectId);
  await fetch(
    `http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
  seen = new Map();
  jest.clearAllMocks();
  expect(undeclaredIndexes).toEqual([]);
});
