import { intersection, pickBy } from 'es-toolkit';
import type { OutboxRefusal } from '../../../../src/domain/failure';
import { DAY } from '../../../../src/domain/time';
import { START_TIME } from '../../support/builders';
import type { FakeServer } from '../simulation/fakeServer';
import type { Save } from './model';
import { getWorkSaveId } from './saveIds';

const evaluateRegisterReasons = (server: FakeServer, save: Save) => {
  const { userId, work } = save;
  const { session, isDeleted, register, studentIds } =
    server.records[work.sessionId];
  const storedSaveId =
    register && getWorkSaveId({ kind: 'register', marks: register.marks });
  return {
    'access-changed': !server.hasPermission(userId, 'attendance.mark'),
    denied:
      !server.hasPermission(userId, 'session.read') ||
      !server.teachesOrOversees(userId, session) ||
      (isDeleted && register !== null),
    'not-found': isDeleted,
    'session-cancelled': session.status === 'cancelled',
    'later-day': session.startsAt >= START_TIME + DAY,
    'register-taken': register !== null && register.markedBy !== userId,
    'newer-save':
      register?.markedBy === userId &&
      ![save.id, ...save.replacedIds].includes(storedSaveId),
    'roster-changed':
      intersection(studentIds, Object.keys(work.marks)).length === 0,
  };
};

const evaluateFeedbackReasons = (server: FakeServer, save: Save) => {
  const { userId, work } = save;
  const { session, isDeleted, register, feedback } =
    server.records[work.sessionId];
  const hasPermission = server.hasPermission(userId, 'feedback.write');
  return {
    'access-changed': !hasPermission,
    denied:
      !hasPermission ||
      session.mentorId !== userId ||
      (isDeleted && register !== null),
    'not-found':
      isDeleted || (feedback !== null && feedback.mentorId !== userId),
    'session-cancelled': session.status === 'cancelled',
    'feedback-done':
      feedback?.status === 'done' && feedback.comment !== work.comment,
  };
};

/** The refusal reasons that are true of `save` in the server's current state. */
export const getValidReasons = (server: FakeServer, save: Save) => {
  const conditions =
    save.work.kind === 'register'
      ? evaluateRegisterReasons(server, save)
      : evaluateFeedbackReasons(server, save);
  return Object.keys(pickBy(conditions, Boolean)) as OutboxRefusal[];
};
