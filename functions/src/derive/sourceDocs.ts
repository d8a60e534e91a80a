/** The documents that others are derived from, as the server reads them. */
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  attendanceDoc,
  bookingDoc,
  branchDoc,
  groupDoc,
  lessonDoc,
  registerDoc,
  sessionDoc,
  staffUserDoc,
  studentDoc,
} from '../../../src/domain/documents';
import { instant } from '../../../src/domain/fields';
import { ROW_SCHEMAS } from '../../../src/domain/rows';

/** Of a source we ask only what is shown, so one bad field does not take its dependents down. */
const schemas = {
  staffUsers: staffUserDoc.pick({ displayName: true }),
  branches: branchDoc.pick({ timeZone: true }),
  students: studentDoc.extend({ phone: z.string().catch('') }),
  groups: groupDoc,
  sessions: sessionDoc,
  lessons: lessonDoc,
  bookings: bookingDoc,
  registers: registerDoc,
  attendance: attendanceDoc,
  rosters: ROW_SCHEMAS.rosters.and(
    z.object({
      groupId: z.string(),
      groupName: z.string(),
      startsAt: instant,
      /** The group as it stood when the session started. */
      memberIds: z.array(z.string()),
      /** `studentIds`, and those whose own document has yet to arrive. */
      expectedIds: z.array(z.string()),
    }),
  ),
};

export type SourceName = keyof typeof schemas;
type Fields = { [C in SourceName]: z.output<(typeof schemas)[C]> };
export const SOURCE_SCHEMAS: { [C in SourceName]: z.ZodType<Fields[C]> } =
  schemas;
export type RosterDoc = Omit<Fields['rosters'], 'id'>;

/** A document, with its id and when Firestore first and last stored it. */
export type Stored<Doc> = Doc & {
  id: string;
  storedAt: number;
  updatedAt: number;
};
export type Source<C extends SourceName> = Stored<Fields[C]>;

export const stored = <Doc>(
  doc: Doc,
  { id, createTime, updateTime, readTime }: DocumentSnapshot,
): Stored<Doc> => ({
  ...doc,
  id,
  storedAt: instant.parse(createTime ?? readTime),
  updatedAt: instant.parse(updateTime ?? readTime),
});

/** Whether other documents can draw on this one. */
export const isUsableSource = (collection: string, doc: DocumentSnapshot) => {
  const byName: Record<string, z.ZodType> = schemas;
  const data = doc.exists && { ...doc.data(), id: doc.id };
  return byName[collection]?.safeParse(data).success ?? false;
};
