import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { filterAsync, memoize } from 'es-toolkit';
import { Firestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';

export const RULES = readFileSync('firestore.rules', 'utf8');

export const freshId = () => randomUUID().slice(0, 13);

/** Any failure but the rules' own refusal is thrown, so that it cannot pass for one. */
export const outcomeOf = request =>
  request.then(
    () => 'allowed',
    error => {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return 'refused';
    },
  );

/** Makes a request for each name, and gives the names that the rules let through. */
export const allowedOf = async (names, request) =>
  new Set(
    await filterAsync(
      names,
      async name => (await outcomeOf(request(name))) === 'allowed',
    ),
  );

/** A project of its own on the Firestore emulator, in which no trigger fires. */
export const openSandbox = async () => {
  const address = process.env.FIRESTORE_EMULATOR_HOST;
  if (!address) {
    throw new Error('These tests need the emulator: run them with `npm test`.');
  }
  const { hostname, port } = new URL(`http://${address}`);
  const projectId = `demo-rules-${freshId()}`;
  const server = new Firestore({ projectId });
  setLogLevel('silent');

  const enforce = rules =>
    initializeTestEnvironment({ projectId, firestore: { rules } });
  await enforce(RULES);

  /** The SDK that the app uses, signed in as this user or, with none, signed out. */
  const phoneOf = memoize(userId => {
    const db = getFirestore(initializeApp({ projectId }, freshId()));
    connectFirestoreEmulator(db, hostname, Number(port), {
      mockUserToken: userId && { sub: userId },
    });
    return db;
  });

  return {
    projectId,
    server,
    enforce,
    phoneOf,
    /** Writes documents, by path, as the server does; null deletes one. */
    store: documents => {
      const batch = server.batch();
      for (const [path, data] of Object.entries(documents)) {
        if (data) {
          batch.set(server.doc(path), data);
        } else {
          batch.delete(server.doc(path));
        }
      }
      return batch.commit();
    },
    close: () =>
      Promise.all([
        server.terminate(),
        ...[...phoneOf.cache.values()].map(db => deleteApp(db.app)),
      ]),
  };
};
