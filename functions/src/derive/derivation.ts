import type { DocumentData } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  ROW_SCHEMAS,
  type Collection,
  type Rows,
} from '../../../src/domain/rows';
import { stored, type Stored } from './sourceDocs';
import type { Sources } from './sources';
import { wellFormed } from './unusable';

/** How the server works out its part of one collection's documents. */
export interface Derivation {
  /** The collection whose documents it starts from. */
  from: string;
  /** Whether it yields the `derived` field, or a whole document of the server's. */
  yields: 'field' | 'document';
  /** What should be stored now, if anything. Throws `Unusable`. */
  compute: (id: string, sources: Sources) => Promise<DocumentData | undefined>;
  /** What to report about a result that is stored all the same. */
  objection?: (result: DocumentData) => string | undefined;
}

interface Recipe<Doc, Gathered, Derived> {
  schema: z.ZodType<Doc>;
  /** Reads the document's sources. `previous` is its `derived` as it stands. */
  gather: (
    doc: Stored<Doc>,
    sources: Sources,
    previous: unknown,
  ) => Promise<Gathered>;
  /** Pure. */
  derive: (doc: Stored<Doc>, gathered: Gathered) => Derived;
}

export const derivedField = <Doc, Gathered>(
  from: string,
  { schema, gather, derive }: Recipe<Doc, Gathered, DocumentData>,
): Derivation => ({
  from,
  yields: 'field',
  compute: async (id, sources) => {
    const snapshot = await sources.snapshot(from, id);
    const data = snapshot.data();
    if (!data) {
      return undefined;
    }
    const doc = stored(wellFormed(schema, data), snapshot);
    return derive(doc, await gather(doc, sources, data.derived));
  },
});

type Listed = Exclude<Collection, 'rosters' | 'registers' | 'alerts'>;

/** What the app reads, and the ids of sources that only the server needs. */
type DerivedOf<C extends Listed> = Rows[C]['derived'] & {
  groupId?: string | null;
  sessionId?: string | null;
  studentId?: string;
  authorIds?: string[];
};

const encodedRow = z.object({ derived: z.looseObject({}) });

/** A `derived` that the app reads: it is stored through the schema that the app parses it by. */
export const derivedRow = <C extends Listed, Doc, Gathered>(
  collection: C,
  recipe: Recipe<Doc, Gathered, DerivedOf<C>>,
): Derivation => {
  const row: z.ZodType = ROW_SCHEMAS[collection];
  return derivedField(collection, {
    ...recipe,
    derive: (doc, gathered) => {
      const derived = recipe.derive(doc, gathered);
      const encoded = encodedRow.parse(row.encode({ ...doc, derived }));
      return { ...derived, ...encoded.derived };
    },
  });
};
