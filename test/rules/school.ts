/** Documents by path, with the fields that the rules look at. */
import { doc, writeBatch } from 'firebase/firestore/lite';
import { HOUR } from '../../src/domain/time';

export const HERE = 'chilonzor';
export const ELSEWHERE = 'yunusobod';
export const STUDENTS = ['aziz', 'bobur', 'malika'];
export const MARKED = { aziz: 'present', bobur: 'late', malika: 'absent' };

export const fromNow = milliseconds => new Date(Date.now() + milliseconds);
const STARTS_AT = fromNow(-2 * HOUR);
export const TAKEN_AT = fromNow(-HOUR);

export const staff = (id, permissions, branchIds = [HERE]) => ({
  [`staffUsers/${id}`]: { displayName: 'Dilnoza Karimova', branchIds },
  [`permissionMaps/${id}`]: { userId: id, permissions },
});

export const sessionWithRoster = (id, mentorId, { session, roster } = {}) => ({
  [`sessions/${id}`]: {
    groupId: 'maths',
    branchId: HERE,
    mentorId,
    startsAt: STARTS_AT,
    status: 'scheduled',
    ...session,
  },
  [`rosters/${id}`]: {
    branchId: HERE,
    mentorId,
    opensAt: STARTS_AT,
    studentIds: STUDENTS,
    ...roster,
  },
});

/** What one Save writes: the register, and a record for each of its marks. */
export const registerWithRecords = (sessionId, markedBy, fields = {}) => {
  const register = {
    groupId: 'maths',
    branchId: HERE,
    startsAt: STARTS_AT,
    marks: MARKED,
    markedBy,
    markedAt: TAKEN_AT,
    ...fields,
  };
  const { marks, markedAt } = register;
  return {
    [`registers/${sessionId}`]: register,
    ...Object.fromEntries(
      Object.entries(marks).map(([studentId, mark]) => [
        `attendance/${sessionId}_${studentId}`,
        { sessionId, studentId, mark, markedBy, markedAt },
      ]),
    ),
  };
};

export const feedbackItem = (id, mentorId, fields = {}) => ({
  ...sessionWithRoster(`for-${id}`, mentorId),
  [`feedback/${id}`]: {
    sessionId: `for-${id}`,
    mentorId,
    dueAt: STARTS_AT,
    status: 'owed',
    derived: { branchId: HERE },
    ...fields,
  },
});

export const SUBMITTED = {
  ratings: { aziz: 5, bobur: 3, malika: 1 },
  comment: 'Fractions need another lesson.',
  status: 'done',
};

export const alertFor = (id, recipientId, fields = {}) => ({
  [`alerts/${id}`]: { recipientId, kind: 'booking', read: false, ...fields },
});

/** Sets documents, by path, in one batch from a phone. */
export const send = (db, documents) => {
  const batch = writeBatch(db);
  for (const [path, data] of Object.entries(documents)) {
    batch.set(doc(db, path), data);
  }
  return batch.commit();
};
