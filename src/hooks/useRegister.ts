import { marksAhead } from '../domain/register';
import { together } from './useLoadState';
import { useSavedWork } from './useOutbox';
import { useRow } from './useRow';

/** A session with its roster and its latest marks, from the server or from this phone. */
export const useRegister = (sessionId: string, enabled = true) => {
  const session = useRow('sessions', sessionId, { enabled });
  const roster = useRow('rosters', sessionId, { enabled });
  const register = useRow('registers', sessionId, { enabled });
  const entry = useSavedWork()('register', sessionId);

  const summary = session.row?.derived.attendance;
  const marks = marksAhead(entry, register.row) ?? register.row?.marks ?? null;
  // The session says whether there is a register, so an untaken one needs no read.
  const unread = !!summary && !marks;

  return {
    session: session.row,
    students: unread ? undefined : roster.row?.students,
    taken: register.row ?? summary,
    marks,
    entry,
    load: together(
      session.load,
      roster.load,
      ...(unread || register.row ? [register.load] : []),
    ),
  };
};
