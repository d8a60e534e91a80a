import { sortBy } from 'es-toolkit';
import { attendanceDoc, registerDoc } from '../../../src/domain/documents';
import { noteOn } from '../derive/notes';
import type { Reconciler } from '../derive/reconciler';
import { problemIn, wellFormed } from '../derive/unusable';

/** Creates a session's missing register from its existing attendance records. */
export const registerReconciler: Reconciler = {
  compareDocument: async (sessionId, sources) => {
    const [target, session, records] = await Promise.all([
      sources.snapshot('registers', sessionId),
      sources.find('sessions', sessionId),
      sources.children('attendance', 'sessionId', sessionId),
    ]);
    const sortedRecords = sortBy(records, ['markedAt']);
    const latestRecord = sortedRecords.at(-1);
    if (target.exists || !session || !latestRecord) {
      return { target, needsWrite: false };
    }
    const expected = registerDoc.encode({
      groupId: session.groupId,
      branchId: session.branchId,
      startsAt: session.startsAt,
      marks: Object.fromEntries(
        sortedRecords.map(({ studentId, mark }) => [studentId, mark]),
      ),
      markedBy: latestRecord.markedBy,
      markedAt: latestRecord.markedAt,
    });
    return { target, expected, needsWrite: true };
  },
  addWrite: (batch, { target: { ref }, expected }) =>
    batch
      .create(ref, expected)
      .set(noteOn(ref.firestore, 'backfilledRegister', ref.id), {}),
};

/** Reports an attendance record that is malformed or has no session. */
export const attendanceValidator: Reconciler = {
  compareDocument: async (id, sources) => {
    const target = await sources.snapshot('attendance', id);
    try {
      const { sessionId } = wellFormed(attendanceDoc, target.data());
      await sources.need('sessions', sessionId);
      return { target, needsWrite: false };
    } catch (error) {
      return { target, needsWrite: false, problem: problemIn(error) };
    }
  },
};
