import { doc, writeBatch, type WriteBatch } from 'firebase/firestore/lite';
import {
  attendanceDoc,
  registerDoc,
  type Ratings,
  type RegisterDoc,
} from '../domain/documents';
import { SECOND } from '../domain/time';
import { services } from './firebase';
import { request } from './request';

/** Nobody waits on these, and a day's registers are a long upload on a weak signal. */
const DEADLINE = 30 * SECOND;

const ref = (collection: string, id: string) =>
  doc(services().db, collection, id);

const commit = (fill: (batch: WriteBatch) => void) =>
  request(() => {
    const batch = writeBatch(services().db);
    fill(batch);
    return batch.commit();
  }, DEADLINE);

export const writeRegister = (sessionId: string, register: RegisterDoc) =>
  commit(batch => {
    const { marks, markedBy, markedAt } = register;
    batch.set(ref('registers', sessionId), registerDoc.encode(register));
    for (const [studentId, mark] of Object.entries(marks)) {
      batch.set(
        ref('attendance', `${sessionId}_${studentId}`),
        attendanceDoc.encode({
          sessionId,
          studentId,
          mark,
          markedBy,
          markedAt,
        }),
      );
    }
  });

export const writeFeedback = (id: string, ratings: Ratings, comment: string) =>
  commit(batch =>
    batch.update(ref('feedback', id), { ratings, comment, status: 'done' }),
  );

export const writeAlertsRead = (ids: string[]) =>
  commit(batch =>
    ids.forEach(id => batch.update(ref('alerts', id), { read: true })),
  );
