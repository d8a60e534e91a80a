import { sortBy } from 'es-toolkit';
import type { Session } from './rows';

const PHASES = ['now', 'later', 'earlier', 'cancelled'] as const;
type Phase = (typeof PHASES)[number];

export const phaseOf = (
  { status, startsAt, endsAt }: Session,
  at: number,
): Phase => {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (status === 'done' || endsAt <= at) {
    return 'earlier';
  }
  return status === 'in_progress' || startsAt <= at ? 'now' : 'later';
};

export const inPhaseOrder = (sessions: Session[], at: number): Session[] =>
  sortBy(sessions, [
    session => PHASES.indexOf(phaseOf(session, at)),
    'startsAt',
  ]);

/** The session that is running, or else the next to start. */
export const upNext = (sessions: Session[], at: number): Session | undefined =>
  inPhaseOrder(sessions, at).find(session =>
    ['now', 'later'].includes(phaseOf(session, at)),
  );
