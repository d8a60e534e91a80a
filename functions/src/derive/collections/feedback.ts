import { feedbackDoc } from '../../../../src/domain/documents';
import { derivedRow } from '../derivation';
import { namedSession, createSlot } from './slots';

export const feedback = derivedRow('feedback', {
  schema: feedbackDoc,
  gather: async ({ sessionId }, sources) => {
    const session = await namedSession(sessionId, sources);
    const [roster, register] = await Promise.all([
      sources.need('rosters', sessionId),
      sources.find('registers', sessionId),
    ]);
    return { session, roster, register };
  },
  derive: (_item, { session, roster, register }) => ({
    branchId: session.branchId,
    groupId: session.groupId,
    slot: createSlot(session),
    students: roster.students.map(({ id, fullName }) => ({ id, fullName })),
    marks: register?.marks ?? {},
  }),
});
