import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import { DERIVATIONS, DERIVED_COLLECTIONS } from '../derive/derivations';
import { createReconciler, type Reconciler } from '../derive/reconciler';
import { commitChanges, refreshDocument } from '../derive/refresh';
import { sourcesIn, type Sources } from '../derive/sources';
import { pagesOf } from './pages';
import { permissionMapReconciler, roleNoteReconciler } from './permissionMaps';
import { attendanceValidator, registerReconciler } from './registers';

interface Progress {
  collection: string;
  checked: number;
  /** Written, or in a dry run in need of writing. */
  changed: number;
}

export interface BackfillOptions {
  dryRun?: boolean;
  pageSize?: number;
  /** Called after each page, with its collection's running totals. */
  onProgress?: (progress: Progress) => void;
}

export interface BackfillReport {
  totals: Progress[];
  unusable: { path: string; problem: string }[];
}

interface Stage {
  collection: string;
  /** The collection whose document ids are passed to `reconciler`. */
  sourceCollection: string;
  reconciler: Reconciler;
}

const STAGES: Stage[] = [
  {
    collection: 'permissionMaps',
    sourceCollection: 'staffUsers',
    reconciler: permissionMapReconciler,
  },
  {
    collection: 'serverNotes',
    sourceCollection: 'staffUsers',
    reconciler: roleNoteReconciler,
  },
  {
    collection: 'attendance',
    sourceCollection: 'attendance',
    reconciler: attendanceValidator,
  },
  {
    collection: 'registers',
    sourceCollection: 'sessions',
    reconciler: registerReconciler,
  },
  ...DERIVED_COLLECTIONS.map(collection => ({
    collection,
    sourceCollection: DERIVATIONS[collection].from,
    reconciler: createReconciler(collection),
  })),
];

const comparePage = (reconciler: Reconciler, ids: string[], sources: Sources) =>
  Promise.all(ids.map(id => reconciler.compareDocument(id, sources)));

const refreshPage = async (
  db: Firestore,
  reconciler: Reconciler,
  ids: string[],
  sources: Sources,
) => {
  const comparisons = await comparePage(reconciler, ids, sources);
  try {
    await commitChanges(db, reconciler, comparisons);
    return comparisons;
  } catch {
    // One failed precondition or exceeded size limit fails the whole batch, so write
    // each document separately. A persistent error is thrown again by these writes.
    return Promise.all(
      ids.map(id => refreshDocument(db, reconciler, id, sources)),
    );
  }
};

/**
 * Completes a database that was filled while the triggers were not there. It
 * changes none of the panel's fields, so it alerts nobody and opens no feedback.
 */
export const backfill = async (
  db: Firestore,
  { dryRun = false, pageSize = 500, onProgress }: BackfillOptions = {},
): Promise<BackfillReport> => {
  const report: BackfillReport = { totals: [], unusable: [] };
  const unwritten = new Map<string, DocumentData>();

  for (const { collection, sourceCollection, reconciler } of STAGES) {
    const total = { collection, checked: 0, changed: 0 };
    const pages = pagesOf(db.collection(sourceCollection), pageSize);
    for await (const page of pages) {
      const sources = sourcesIn(db, { page, unwritten });
      const ids = page.map(({ id }) => id);
      const comparisons = dryRun
        ? await comparePage(reconciler, ids, sources)
        : await refreshPage(db, reconciler, ids, sources);
      for (const { target, expected, needsWrite, problem } of comparisons) {
        const { path } = target.ref;
        if (problem) {
          report.unusable.push({ path, problem });
        }
        // Later stages read the registers and rosters of earlier ones.
        if (dryRun && expected && !target.exists) {
          unwritten.set(path, expected);
        }
        total.changed += Number(needsWrite);
      }
      total.checked += page.length;
      onProgress?.({ ...total });
    }
    report.totals.push(total);
  }
  return report;
};
