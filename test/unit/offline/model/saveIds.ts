/**
 * Each save carries a unique id in its content, so that any write can be traced to
 * its save. Feedback has the id in its comment. A register has it as base-3 digits,
 * one in the mark of each of the roster's first students.
 */
import { sumBy } from 'es-toolkit';
import { MARKS, type Marks } from '../../../../src/domain/documents';
import type { Work } from '../../../../src/domain/work';
import type { Write } from '../simulation/fakeServer';

/** Students with a lower index only join or leave a roster together. */
export const ID_DIGIT_COUNT = 5;

const getStudentIndex = (studentId: string) => Number(studentId.at(-1));
const getDigitWeight = (studentId: string) =>
  MARKS.length ** (getStudentIndex(studentId) % ID_DIGIT_COUNT);

export const encodeMarks = (saveId: number, studentIds: string[]): Marks =>
  Object.fromEntries(
    studentIds.map(id => [
      id,
      MARKS[Math.floor(saveId / getDigitWeight(id)) % MARKS.length],
    ]),
  );

const decodeMarks = (marks: Marks) =>
  sumBy(
    Object.keys(marks).filter(id => getStudentIndex(id) < ID_DIGIT_COUNT),
    id => MARKS.indexOf(marks[id]) * getDigitWeight(id),
  );

export const getWorkSaveId = (work: Work) =>
  work.kind === 'register' ? decodeMarks(work.marks) : Number(work.comment);

export const getWriteSaveId = (write: Write) =>
  write.kind === 'register'
    ? decodeMarks(write.register.marks)
    : Number(write.comment);
