import { omit } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { marksByStudent, ratingsByStudent } from '../domain/documents';
import type { Shelf } from './shelf';

/** What the phone stores for each kind of draft. A change here needs a migration. */
const schemas = {
  /** Only the marks changed since the register was last saved. */
  register: z.object({ marks: marksByStudent }),
  feedback: z.object({ ratings: ratingsByStudent, comment: z.string() }),
  /** The operation id outlives the app, so that the same text is never posted twice. */
  reply: z.object({ text: z.string(), operationId: z.string() }),
};

export type DraftKind = keyof typeof schemas;
export type DraftOf = { [K in DraftKind]: z.output<(typeof schemas)[K]> };
const SCHEMAS: { [K in DraftKind]: z.ZodType<DraftOf[K]> } = schemas;

export const draftKey = (kind: DraftKind, id: string) => `${kind}/${id}`;

export const parseDraft = <K extends DraftKind>(
  kind: K,
  data: unknown,
): DraftOf[K] | undefined => SCHEMAS[kind].safeParse(data).data;

const isValidRecord = ({ name, data }: { name: string; data: unknown }) =>
  Object.entries(schemas).some(
    ([kind, schema]) =>
      name.startsWith(`${kind}/`) && schema.safeParse(data).success,
  );

/** What the user has entered and not yet saved or sent, per item. */
export const openDrafts = async (shelf: Shelf) => {
  const stored = (await shelf.read('drafts')).filter(isValidRecord);
  const all = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(stored.map(({ name, data }) => [name, data])),
  );

  return {
    all,
    /** Shows at once; rejects if the phone could not store it. Null discards the draft. */
    keep: async <K extends DraftKind>(
      kind: K,
      id: string,
      draft: DraftOf[K] | null,
    ) => {
      const key = draftKey(kind, id);
      all.setState(
        drafts => (draft ? { ...drafts, [key]: draft } : omit(drafts, [key])),
        true,
      );
      await (draft
        ? shelf.write('drafts', key, draft)
        : shelf.remove('drafts', [key]));
    },
  };
};
