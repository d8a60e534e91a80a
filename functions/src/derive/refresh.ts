import type { Firestore } from 'firebase-admin/firestore';
import type { Comparison, Reconciler } from './reconciler';
import { sourcesIn, type Sources } from './sources';
import { isConflict, isInvalidRequest } from './statusCodes';
import { untilUncontested } from './writes';

/** Commits every comparison with `needsWrite` in one atomic batch. */
export const commitChanges = async (
  db: Firestore,
  reconciler: Reconciler,
  comparisons: Comparison[],
) => {
  const changes = comparisons.filter(({ needsWrite }) => needsWrite);
  if (changes.length > 0) {
    const batch = db.batch();
    changes.forEach(comparison => reconciler.addWrite?.(batch, comparison));
    await batch.commit();
  }
};

/**
 * Recomputes document `id` from its sources, and writes it only if it differs.
 * After a write conflict it retries with fresh reads in place of `cachedSources`.
 *
 * Sources are read without locks, so a roster of 400 students blocks no writer.
 * A write computed from stale sources fires the document's own trigger, which
 * calls this function again until there is nothing to write.
 */
export const refreshDocument = async (
  db: Firestore,
  reconciler: Reconciler,
  id: string,
  cachedSources: Sources,
): Promise<Comparison> => {
  const compareAndCommit = async (sources: Sources) => {
    const comparison = await reconciler.compareDocument(id, sources);
    try {
      await commitChanges(db, reconciler, [comparison]);
      return comparison;
    } catch (error) {
      if (isInvalidRequest(error)) {
        return { ...comparison, needsWrite: false, problem: error.message };
      }
      throw error;
    }
  };

  try {
    return await compareAndCommit(cachedSources);
  } catch (error) {
    if (isConflict(error)) {
      return untilUncontested(() => compareAndCommit(sourcesIn(db)));
    }
    throw error;
  }
};
