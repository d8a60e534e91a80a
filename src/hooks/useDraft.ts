import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { wordFailure } from '../i18n/wordFailure';
import {
  draftKey,
  parseDraft,
  type DraftKind,
  type DraftOf,
} from '../offline/drafts';
import { say } from '../utils/toasts';
import { useDesk } from './useDesk';

/** An item's draft, and a way to change it that stores each change. Null discards it. */
export const useDraft = <K extends DraftKind>(kind: K, id: string) => {
  const { drafts } = useDesk();
  const key = draftKey(kind, id);
  const stored = useStore(drafts.all, all => all[key]);

  const change = useCallback(
    (next: (draft: DraftOf[K] | undefined) => DraftOf[K] | null) =>
      drafts
        .keep(kind, id, next(parseDraft(kind, drafts.all.getState()[key])))
        .catch(error => say(wordFailure(error))),
    [drafts, kind, id, key],
  );

  return [
    useMemo(() => parseDraft(kind, stored), [kind, stored]),
    change,
  ] as const;
};
