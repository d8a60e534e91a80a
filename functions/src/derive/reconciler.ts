import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { isSame } from './change';
import { DERIVATIONS, type DerivedCollection } from './derivations';
import type { Sources } from './sources';
import { problemIn } from './unusable';

/** A stored document, compared with the value computed from its sources. */
export interface Comparison {
  target: DocumentSnapshot;
  /** Undefined if nothing should be stored. */
  expected?: DocumentData;
  needsWrite: boolean;
  /** Why `target` is invalid, for the log and the backfill report. */
  problem?: string;
}

/** Keeps the documents of one collection consistent with their sources. */
export interface Reconciler {
  compareDocument: (id: string, sources: Sources) => Promise<Comparison>;
  /**
   * Adds a write whose precondition fails if `comparison.target` has changed
   * since it was read. Omitted by a reconciler that only validates.
   */
  addWrite?: (batch: WriteBatch, comparison: Comparison) => void;
}

export const createReconciler = (collection: DerivedCollection): Reconciler => {
  const { yields, compute, objection } = DERIVATIONS[collection];
  return {
    compareDocument: async (id, sources) => {
      const target = await sources.snapshot(collection, id);
      const actual = yields === 'field' ? target.get('derived') : target.data();
      try {
        const expected = await compute(id, sources);
        return {
          target,
          expected,
          needsWrite: !isSame(actual, expected),
          problem: expected && objection?.(expected),
        };
      } catch (error) {
        return {
          target,
          needsWrite: actual !== undefined,
          problem: problemIn(error),
        };
      }
    },

    addWrite: (batch, { target, expected }) => {
      const precondition = { lastUpdateTime: target.updateTime };
      if (yields === 'field') {
        const derived = expected ?? FieldValue.delete();
        batch.update(target.ref, { derived }, precondition);
      } else if (!expected) {
        batch.delete(target.ref, precondition);
      } else if (target.exists) {
        batch.update(target.ref, expected, precondition);
      } else {
        batch.create(target.ref, expected);
      }
    },
  };
};
