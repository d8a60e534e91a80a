import { uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { touches, type Change } from './change';
import { DEPENDENTS, type WatchedCollection } from './dependents';
import { DERIVED_COLLECTIONS } from './derivations';
import { createReconciler } from './reconciler';
import { refreshDocument } from './refresh';
import { isUsableSource } from './sourceDocs';
import { sourcesIn } from './sources';

const affectedBy = (source: WatchedCollection, change: Change) => {
  const was = isUsableSource(source, change.before);
  const is = isUsableSource(source, change.after);
  // An arrival completes whatever waited for it, decided or not, and a deleted
  // student's phone number must leave every copy. Other changes spare history.
  const erased = source === 'students' && !change.after.exists;
  const reach = (is && !was) || erased ? 'all' : 'open';
  return Promise.all(
    DEPENDENTS[source]
      .filter(([fields]) => was !== is || touches(change, ...fields))
      .map(async ([, collection, find]) => ({
        collection,
        ids: await find(getFirestore().collection(collection), change, reach),
      })),
  );
};

/** Refreshes a changed document and every other that shows what changed. */
export const propagate = async (source: WatchedCollection, change: Change) => {
  const db = getFirestore();
  const affected = [
    { collection: source, ids: [change.after.id] },
    ...(await affectedBy(source, change)),
  ];
  for (const collection of DERIVED_COLLECTIONS) {
    const reconciler = createReconciler(collection);
    const sources = sourcesIn(db);
    const ids = affected
      .filter(entry => entry.collection === collection)
      .flatMap(entry => entry.ids);
    await Promise.all(
      uniq(ids).map(async id => {
        const { problem } = await refreshDocument(db, reconciler, id, sources);
        if (problem) {
          warn(`Cannot use ${collection}/${id}: ${problem}`);
        }
      }),
    );
  }
};
