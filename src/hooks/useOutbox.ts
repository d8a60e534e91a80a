import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  getWorkState,
  workKey,
  type EntryOf,
  type Work,
  type WorkKind,
} from '../domain/work';
import { wordFailure } from '../i18n/wordFailure';
import { say } from '../utils/toasts';
import { useDesk } from './useDesk';

/** Finds what this phone saved for a session. */
export const useSavedWork = () => {
  const entries = useStore(useDesk().outbox.entries);
  return <K extends WorkKind>(kind: K, sessionId: string) =>
    entries[workKey({ kind, sessionId })] as EntryOf<K> | undefined;
};

/** Entries that have not landed whole, oldest first. */
export const useUnsent = () =>
  sortBy(
    Object.values(useStore(useDesk().outbox.entries)).filter(
      entry => getWorkState(entry) !== 'sent',
    ),
    ['savedAt'],
  );

/** Saves through the outbox and tells the user. Resolves to whether the phone stored it. */
export const useSave = () => {
  const { t } = useTranslation();
  const { outbox } = useDesk();
  return async (work: Work): Promise<boolean> => {
    try {
      await outbox.save(work);
      say({ title: t(`outbox.saved.${work.kind}`), done: true });
      return true;
    } catch (error) {
      say(wordFailure(error));
      return false;
    }
  };
};
