/** What happens to a user: events of the OS, the network, the admin panel and other devices. */
import { attempt, xor } from 'es-toolkit';
import { buildSession } from '../../support/builders';
import { buildStudentIds } from '../simulation/fakeServer';
import { buildFeedbackWork, buildRegisterWork } from '../simulation/work';
import { encodeMarks } from './saveIds';
import { recordSave, type Context } from './userActions';

export const killApp = ({ simulation, model }: Context) => {
  model.signingInUserId = null;
  model.isSigningOut = false;
  simulation.restartApp();
};

export const advanceTime = ({ simulation }: Context, { durationMs }) => {
  simulation.server.runTriggers();
  jest.advanceTimersByTime(durationMs);
};

/** At most once per history: after two changes, no timestamp can order the saves. */
export const shiftDeviceTime = ({ simulation }: Context, { shiftMs }) => {
  if (simulation.clock.deviceSkewMs === 0) {
    simulation.clock.shiftDeviceTime(shiftMs);
  }
};

export const resumeRequest = ({ simulation }: Context, { index }) =>
  simulation.scheduler.resumeHungOperation(index);

/** Auth signs the user out, as it does after a password change. */
export const revokeToken = ({ simulation }: Context) =>
  simulation.auth.signOut();

export const toggleUserFlag = ({ simulation }: Context, { userId, flag }) => {
  const user = simulation.server.users[userId];
  user[flag] = !user[flag];
};

export const togglePermission = (
  { simulation }: Context,
  { userId, permission },
) => {
  const user = simulation.server.users[userId];
  user.permissions = xor(user.permissions, [permission]);
};

export const revokeTicketAccess = ({ simulation }: Context, { userId }) => {
  const user = simulation.server.users[userId];
  user.permissions = user.permissions.filter(name => name !== 'ticket.read');
};

export const toggleStudent = (
  { simulation }: Context,
  { sessionId, studentIndex },
) => {
  const record = simulation.server.records[sessionId];
  const [prefix] = record.studentIds[0].split('-');
  record.studentIds = xor(record.studentIds, [`${prefix}-${studentIndex}`]);
};

/** A group's changes reach only a session that has not started. */
export const replaceRoster = ({ simulation }: Context, { sessionId }) => {
  const record = simulation.server.records[sessionId];
  if (!record.register && !record.feedback) {
    record.studentIds = buildStudentIds('newcomer');
  }
};

export const editSession = ({ simulation }: Context, { sessionId, fields }) => {
  const record = simulation.server.records[sessionId];
  const { id, mentorId } = record.session;
  record.session = buildSession({
    id,
    mentorId,
    ...fields,
  });
};

export const deleteSession = ({ simulation }: Context, { sessionId }) => {
  simulation.server.records[sessionId].isDeleted = true;
};

export const openFeedback = ({ simulation }: Context, { sessionId }) =>
  simulation.server.openFeedback(sessionId);

export const saveRegisterOnOtherDevice = (
  context: Context,
  { userId, sessionId },
) => {
  const { server, clock } = context.simulation;
  const work = buildRegisterWork(server, sessionId);
  const { id } = recordSave(context, userId, work);
  const register = {
    groupId: work.groupId,
    branchId: work.branchId,
    startsAt: work.startsAt,
    marks: encodeMarks(id, Object.keys(work.marks)),
    markedBy: userId,
    markedAt: clock.getServerTime(),
  };
  const write = { kind: 'register', callerId: userId, sessionId, register };
  attempt(() => server.applyWrite(write));
};

export const saveFeedbackOnOtherDevice = (
  context: Context,
  { userId, sessionId },
) => {
  const { server } = context.simulation;
  const comment = String(context.model.saves.length);
  const work = buildFeedbackWork(server, sessionId, comment);
  recordSave(context, userId, work);
  attempt(() => server.applyWrite({ ...work, callerId: userId }));
};
