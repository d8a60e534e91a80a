import { lessonDoc } from '../../../../src/domain/documents';
import { derivedRow } from '../derivation';
import { createSlot } from './slots';

export const lessons = derivedRow('lessons', {
  schema: lessonDoc,
  gather: ({ groupId, sessionId }, sources) =>
    Promise.all([
      sources.need('groups', groupId),
      sources.need('sessions', sessionId),
    ]),
  derive: (_lesson, [group, session]) => ({
    branchId: group.branchId,
    mentorId: group.mentorId,
    slot: createSlot({ ...session, groupName: group.name }),
  }),
});
