import { Failure } from '../domain/failure';
import { marksAhead } from '../domain/register';
import type { LoadState } from '../utils/loadState';
import { together } from './useLoadState';
import { useSavedWork } from './useOutbox';
import { useRow } from './useRow';

/** A session with its roster and its latest marks, from the server or from this phone. */
export const useRegister = (
  sessionId: string,
  options?: { enabled: boolean; reloadOnMount: boolean },
) => {
  const session = useRow('sessions', sessionId, options);
  const roster = useRow('rosters', sessionId, options);
  // The session's summary says whether a register exists, so an untaken one needs no read.
  const summary = session.row?.derived.attendance;
  const register = useRow('registers', sessionId, {
    ...options,
    enabled: !!summary,
  });
  const entry = useSavedWork()('register', sessionId);

  const marks = marksAhead(entry, register.row) ?? register.row?.marks ?? null;

  const unread = !!summary && !marks;

  // The roster's trigger may not have run yet.
  const rosterLoad: LoadState =
    roster.row === null
      ? {
          ...roster.load,
          freshness: 'failed',
          failure: new Failure('not-ready'),
        }
      : roster.load;

  return {
    session: session.row,
    students: unread ? undefined : roster.row?.students,
    taken: register.row ?? summary,
    marks,
    entry,
    load: together(
      session.load,
      rosterLoad,
      ...(unread || register.row ? [register.load] : []),
    ),
  };
};
