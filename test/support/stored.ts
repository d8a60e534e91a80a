/** Changes and reads stored documents, past the rules. */
import { FieldValue } from 'firebase-admin/firestore';
import { ROW_SCHEMAS } from '../../src/domain/rows';
import { getCalendarDay } from '../../src/domain/time';
import { db, middayZone, put, read } from './panel';

export const fromNow = milliseconds => new Date(Date.now() + milliseconds);

export const amend = (collection, { id }, fields) =>
  db.collection(collection).doc(id).update(fields);

export const erase = (collection, { id }) =>
  db.collection(collection).doc(id).delete();

/** The document as the app would parse it. */
export const rowOf = async (collection, { id }) =>
  ROW_SCHEMAS[collection].parse({ ...(await read(collection, id)), id });

export const derivedOf = async (collection, doc) =>
  (await rowOf(collection, doc)).derived;

export const everyDoc = async collection =>
  (await db.collection(collection).get()).docs.map(doc => ({
    ...doc.data(),
    id: doc.id,
  }));

/** The rows that `selection` matches, read by queries that share no code with `boardCounts`. */
export const queryRows = async selection => {
  const rows = [];
  for (const clauses of selection.anyOf) {
    let query = db.collection(selection.collection);
    for (const clause of clauses) {
      query = query.where(...clause);
    }
    for (const field of selection.orderBy) {
      query = query.orderBy(field, selection.direction);
    }
    const { docs } = await query.get();
    rows.push(...docs.map(doc => ({ ...doc.data(), id: doc.id })));
  }
  return rows.map(row => ROW_SCHEMAS[selection.collection].parse(row));
};

/** `marks` are in the order of `students`; the rest are present. */
export const addRegister = (session, students, marks = []) =>
  put('registers', {
    id: session.id,
    groupId: session.groupId,
    branchId: session.branchId,
    startsAt: session.startsAt,
    marks: Object.fromEntries(
      students.map(({ id }, index) => [id, marks[index] ?? 'present']),
    ),
    markedBy: session.mentorId,
    markedAt: new Date(),
  });

export const addLesson = (session, fields = {}) =>
  put('lessons', {
    groupId: session.groupId,
    sessionId: session.id,
    topic: 'Quadratics',
    date: getCalendarDay(session.startsAt.getTime(), middayZone()),
    ...fields,
  });

export const addFeedback = (session, fields = {}) =>
  put('feedback', {
    sessionId: session.id,
    mentorId: session.mentorId,
    dueAt: session.endsAt,
    status: 'owed',
    ratings: {},
    comment: '',
    ...fields,
  });

export const messageBy = (author, at = new Date()) => ({
  authorId: author.id,
  text: 'Salom',
  at,
});

export const addMessage = (ticket, author, fields = {}) =>
  amend('tickets', ticket, {
    messages: FieldValue.arrayUnion(messageBy(author)),
    ...fields,
  });
