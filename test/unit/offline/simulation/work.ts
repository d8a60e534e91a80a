/** The work that the register and feedback forms would save for a session's current roster. */
import { serverNow } from '../../../../src/utils/clock';
import { buildStudents, type FakeServer } from './fakeServer';

const buildCommonFields = (server: FakeServer, sessionId: string) => {
  const { session, studentIds } = server.records[sessionId];
  return {
    sessionId,
    branchId: session.branchId,
    groupName: session.derived.groupName,
    startsAt: session.startsAt,
    students: buildStudents(studentIds),
    savedAt: serverNow(),
  };
};

export const buildRegisterWork = (
  server: FakeServer,
  sessionId: string,
  mark = 'present',
) => {
  const { session, studentIds } = server.records[sessionId];
  return {
    ...buildCommonFields(server, sessionId),
    kind: 'register',
    groupId: session.groupId,
    marks: Object.fromEntries(studentIds.map(id => [id, mark])),
  };
};

export const buildFeedbackWork = (
  server: FakeServer,
  sessionId: string,
  comment = 'Good session',
) => {
  const { feedback, studentIds } = server.records[sessionId];
  return {
    ...buildCommonFields(server, sessionId),
    kind: 'feedback',
    itemId: feedback?.id ?? null,
    ratings: Object.fromEntries(studentIds.map(id => [id, 4])),
    comment,
  };
};
