import { phaseOf } from '../../domain/agenda';
import { untakenSessions } from '../../domain/lists';
import { marksAhead } from '../../domain/register';
import { useBranchList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import { useSavedWork } from '../../hooks/useOutbox';

/** The last week's finished sessions that have no register, here or on the server. */
export const useUntaken = () => {
  const now = useNow();
  const saved = useSavedWork();
  const list = useBranchList(untakenSessions);
  const rows = list.rows.filter(
    session =>
      phaseOf(session, now) === 'earlier' &&
      !marksAhead(saved('register', session.id), null),
  );
  return { ...list, rows };
};
