import { sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { attendanceDoc, registerDoc } from '../../../src/domain/documents';
import { noteOn } from '../derive/notes';
import type { Review } from '../derive/refresh';
import type { Sources } from '../derive/sources';
import { problemIn, wellFormed } from '../derive/unusable';
import { ignoreDuplicate } from '../derive/writes';

/** The register that a session's older attendance records add up to, if it has none. */
export const reviewRegister = async (
  id: string,
  sources: Sources,
): Promise<Review> => {
  const [target, session, records] = await Promise.all([
    sources.snapshot('registers', id),
    sources.find('sessions', id),
    sources.children('attendance', 'sessionId', id),
  ]);
  const inOrder = sortBy(records, ['markedAt']);
  const latest = inOrder.at(-1);
  if (target.exists || !session || !latest) {
    return { target, differs: false };
  }
  const wanted = registerDoc.encode({
    groupId: session.groupId,
    branchId: session.branchId,
    startsAt: session.startsAt,
    marks: Object.fromEntries(
      inOrder.map(({ studentId, mark }) => [studentId, mark]),
    ),
    markedBy: latest.markedBy,
    markedAt: latest.markedAt,
  });
  return { target, wanted, differs: true };
};

export const restoreRegister = async (
  db: Firestore,
  id: string,
  sources: Sources,
): Promise<Review> => {
  const result = await reviewRegister(id, sources);
  if (result.wanted) {
    await db
      .batch()
      .create(result.target.ref, result.wanted)
      .set(noteOn(db, 'backfilledRegister', id), {})
      .commit()
      .catch(ignoreDuplicate);
  }
  return result;
};

/** Finds the attendance records that no register could take in. */
export const reviewRecord = async (
  id: string,
  sources: Sources,
): Promise<Review> => {
  const target = await sources.snapshot('attendance', id);
  try {
    const { sessionId } = wellFormed(attendanceDoc, target.data());
    await sources.need('sessions', sessionId);
    return { target, differs: false };
  } catch (error) {
    return { target, differs: false, problem: problemIn(error) };
  }
};
