import { inPhaseOrder, phaseOf, upNext } from '../../src/domain/agenda';
import { HOUR } from '../../src/domain/time';
import { buildSession, START_TIME } from './support/builders';

const ended = buildSession({ id: 'ended', startsAt: START_TIME - 2 * HOUR });
const running = buildSession({ id: 'running' });
const next = buildSession({ id: 'next', startsAt: START_TIME + HOUR });
const last = buildSession({ id: 'last', startsAt: START_TIME + 3 * HOUR });
const cancelled = buildSession({ id: 'cancelled', status: 'cancelled' });

test.each([
  ['scheduled', -1, 'later'],
  ['scheduled', 0, 'now'],
  ['scheduled', HOUR - 1, 'now'],
  ['scheduled', HOUR, 'earlier'],
  ['in_progress', -1, 'now'],
  ['in_progress', HOUR, 'earlier'],
  ['done', 0, 'earlier'],
  ['cancelled', 0, 'cancelled'],
])(
  'a one-hour %s session, %i ms after its start, is in phase %s',
  (status, offsetMs, expectedPhase) => {
    const session = buildSession({ status });

    expect(phaseOf(session, START_TIME + offsetMs)).toBe(expectedPhase);
  },
);

test('sessions are sorted by phase, then by start time', () => {
  expect(
    inPhaseOrder([cancelled, last, ended, next, running], START_TIME),
  ).toEqual([running, next, last, ended, cancelled]);
});

describe('upNext', () => {
  test('prefers the running session', () => {
    expect(upNext([next, running], START_TIME)).toBe(running);
  });

  test('falls back to the next session to start', () => {
    expect(upNext([ended, last, next], START_TIME)).toBe(next);
  });

  test('ignores ended and cancelled sessions', () => {
    expect(upNext([ended, cancelled], START_TIME)).toBeUndefined();
  });
});
