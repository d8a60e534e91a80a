import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import { DERIVATIONS, DERIVED_COLLECTIONS } from '../derive/derivations';
import { refresh, review, type Review } from '../derive/refresh';
import { sourcesIn, type Sources } from '../derive/sources';
import { pagesOf } from './pages';
import { issueMap, reviewMap } from './permissionMaps';
import { restoreRegister, reviewRecord, reviewRegister } from './registers';

export interface Progress {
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
  /** The collection to walk. */
  from: string;
  visit: (id: string, sources: Sources) => Promise<Review>;
}

const stagesOf = (db: Firestore, dryRun: boolean): Stage[] => [
  {
    collection: 'permissionMaps',
    from: 'staffUsers',
    visit: dryRun ? reviewMap : issueMap,
  },
  { collection: 'attendance', from: 'attendance', visit: reviewRecord },
  {
    collection: 'registers',
    from: 'sessions',
    visit: (id, sources) =>
      dryRun ? reviewRegister(id, sources) : restoreRegister(db, id, sources),
  },
  ...DERIVED_COLLECTIONS.map((collection): Stage => ({
    collection,
    from: DERIVATIONS[collection].from,
    visit: (id, sources) =>
      dryRun
        ? review(collection, id, sources)
        : refresh(db, collection, id, sources),
  })),
];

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

  for (const { collection, from, visit } of stagesOf(db, dryRun)) {
    const total = { collection, checked: 0, changed: 0 };
    for await (const page of pagesOf(db.collection(from), pageSize)) {
      const sources = sourcesIn(db, { page, unwritten });
      const reviews = await Promise.all(
        page.map(({ id }) => visit(id, sources)),
      );
      for (const { target, wanted, differs, problem } of reviews) {
        const { path } = target.ref;
        if (problem) {
          report.unusable.push({ path, problem });
        }
        // Later stages read the registers and rosters of earlier ones.
        if (dryRun && wanted && !target.exists) {
          unwritten.set(path, wanted);
        }
        total.changed += Number(differs);
      }
      total.checked += page.length;
      onProgress?.({ ...total });
    }
    report.totals.push(total);
  }
  return report;
};
