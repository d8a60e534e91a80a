import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { isSame } from './change';
import type { Derivation } from './derivation';
import { DERIVATIONS, type DerivedCollection } from './derivations';
import { sourcesIn, type Sources } from './sources';
import { isConflict, isRejected } from './statusCodes';
import { problemIn } from './unusable';
import { untilUncontested } from './writes';

export interface Review {
  target: DocumentSnapshot;
  wanted?: DocumentData;
  differs: boolean;
  /** Why the document cannot be used. */
  problem?: string;
}

/** Compares what is stored for a document with what its sources now give. */
export const review = async (
  collection: DerivedCollection,
  id: string,
  sources: Sources,
): Promise<Review> => {
  const { yields, compute, objection } = DERIVATIONS[collection];
  const target = await sources.snapshot(collection, id);
  const found = yields === 'field' ? target.get('derived') : target.data();
  try {
    const wanted = await compute(id, sources);
    const problem = wanted && objection?.(wanted);
    return { target, wanted, differs: !isSame(found, wanted), problem };
  } catch (error) {
    return { target, differs: found !== undefined, problem: problemIn(error) };
  }
};

/** Fails if the document is no longer as it was reviewed. */
const store = ({ yields }: Derivation, { target, wanted }: Review) => {
  const { ref, updateTime: lastUpdateTime } = target;
  if (yields === 'field') {
    const derived = wanted ?? FieldValue.delete();
    return ref.update({ derived }, { lastUpdateTime });
  }
  if (!wanted) {
    return ref.delete({ lastUpdateTime });
  }
  return target.exists
    ? ref.update(wanted, { lastUpdateTime })
    : ref.create(wanted);
};

const attempt = async (
  collection: DerivedCollection,
  id: string,
  sources: Sources,
): Promise<Review> => {
  const result = await review(collection, id, sources);
  try {
    if (result.differs) {
      await store(DERIVATIONS[collection], result);
    }
    return result;
  } catch (error) {
    if (isRejected(error)) {
      return { ...result, differs: false, problem: error.message };
    }
    throw error;
  }
};

/**
 * Brings a document in line with its current sources, writing only if it differs.
 *
 * No source is locked, so a roster of 400 holds nobody up. A source that changes
 * under us is caught all the same: our write fires the document's own trigger,
 * which comes back here, until a pass finds nothing to write.
 */
export const refresh = (
  db: Firestore,
  collection: DerivedCollection,
  id: string,
  sources: Sources,
): Promise<Review> =>
  attempt(collection, id, sources).catch(error => {
    if (isConflict(error)) {
      return untilUncontested(() => attempt(collection, id, sourcesIn(db)));
    }
    throw error;
  });
