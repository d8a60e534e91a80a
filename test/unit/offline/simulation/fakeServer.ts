/** An in-memory backend for one branch. Its access conditions mirror firestore.rules. */
import { cloneDeep, difference, isEqual, isSubset, union } from 'es-toolkit';
import type { Ratings, RegisterDoc } from '../../../../src/domain/documents';
import { Failure } from '../../../../src/domain/failure';
import { ROLE_DEFAULTS } from '../../../../src/domain/permissions';
import type { FeedbackItem, Session } from '../../../../src/domain/rows';
import { selects, type Selection } from '../../../../src/domain/selection';
import { DEFAULT_ZONE, inZone, MINUTE } from '../../../../src/domain/time';
import {
  BRANCH_ID,
  buildAccess,
  buildPayment,
  buildSession,
  buildTicket,
  START_TIME,
} from '../../support/builders';
import type { Clock } from './clock';

export const USER_IDS = ['aziza', 'bobur'];
/** The amount of every payment and balance, so that storage can be searched for it. */
export const AMOUNT_MINOR = 987_654_321;
const ROSTER_SIZE = 7;

/** Tags data that only `userId` may see. */
export const getPrivateMarker = (userId: string) => `private-to-${userId}`;
/** Each user starts as the mentor of one session. */
export const getSessionId = (userId: string) => `session-of-${userId}`;
export const buildStudentIds = (prefix: string) =>
  Array.from({ length: ROSTER_SIZE }, (_, index) => `${prefix}-${index}`);
/** A student's name equals their id. */
export const buildStudents = (studentIds: string[]) =>
  studentIds.map(id => ({ id, fullName: id }));

type CallerId = string | null;

interface UserRecord {
  isStaff: boolean;
  worksAtBranch: boolean;
  permissions: string[];
}

interface SessionRecord {
  session: Session;
  isDeleted: boolean;
  studentIds: string[];
  register: RegisterDoc | null;
  feedback: FeedbackItem | null;
}

export type Write = { callerId: CallerId; sessionId: string } & (
  | { kind: 'register'; register: RegisterDoc }
  | { kind: 'feedback'; ratings: Ratings; comment: string }
);

const denyUnless = (condition: unknown) => {
  if (!condition) {
    throw new Failure('denied');
  }
};

const getOpeningTime = ({ startsAt }: Session) =>
  inZone(startsAt, DEFAULT_ZONE).startOf('day').valueOf();

const buildUser = (...extraPermissions: string[]): UserRecord => ({
  isStaff: true,
  worksAtBranch: true,
  permissions: [
    ...ROLE_DEFAULTS.mentor,
    ...ROLE_DEFAULTS.finance,
    'ticket.read',
    ...extraPermissions,
  ],
});

export class FakeServer {
  readonly users: Record<string, UserRecord> = {
    aziza: buildUser(),
    bobur: buildUser('branch.oversee'),
  };
  readonly records: Record<string, SessionRecord> = {};
  /** The writes that changed a document, in order. Replays are not included. */
  readonly appliedWrites: Write[] = [];

  constructor(private clock: Clock) {
    for (const mentorId of USER_IDS) {
      const id = getSessionId(mentorId);
      this.records[id] = {
        session: buildSession({ id, mentorId }),
        isDeleted: false,
        studentIds: buildStudentIds('student'),
        register: null,
        feedback: null,
      };
    }
  }

  hasPermission(callerId: CallerId, permission: string) {
    const user = callerId ? this.users[callerId] : undefined;
    return Boolean(
      user?.isStaff &&
      user.worksAtBranch &&
      user.permissions.includes(permission),
    );
  }

  teachesOrOversees(callerId: CallerId, { mentorId }: Session) {
    return (
      mentorId === callerId || this.hasPermission(callerId, 'branch.oversee')
    );
  }

  callFunction(callerId: CallerId, name: string) {
    if (!callerId) {
      // src/api/request.ts maps an unauthenticated callable to `offline`.
      throw new Failure('offline');
    }
    const { isStaff, worksAtBranch, permissions } = this.users[callerId];
    if (!isStaff) {
      throw new Failure('not-staff');
    }
    const readAt = this.clock.getServerTime();
    switch (name) {
      case 'getPermissionMap':
        return buildAccess({
          userId: callerId,
          permissions: [...permissions],
          readAt,
          ...(worksAtBranch ? {} : { branches: [] }),
        });
      case 'boardCounts':
        return { counts: { payments: 1 }, oldest: {}, countedAt: readAt };
      case 'getBalance':
        return {
          studentId: 'student-1',
          amountMinor: AMOUNT_MINOR,
          currency: 'UZS',
          readAt,
        };
      default:
        return {};
    }
  }

  readRow(callerId: CallerId, collection: string, id: string) {
    if (['sessions', 'rosters', 'registers'].includes(collection)) {
      return cloneDeep(this.readSessionRows(callerId, id)[collection]);
    }
    const rows = this.readCollection(callerId, collection);
    const row = rows.find(candidate => candidate.id === id) ?? null;
    denyUnless(!row || collection !== 'feedback' || row.mentorId === callerId);
    return row;
  }

  readPage(callerId: CallerId, selection: Selection) {
    const rows = this.readCollection(callerId, selection.collection);
    return { rows: rows.filter(row => selects(selection, row)), next: null };
  }

  applyWrite(write: Write) {
    if (write.kind === 'register') {
      this.applyRegister(write);
    } else {
      this.applyFeedback(write);
    }
  }

  /** Brings rosters and feedback items up to date, as the Firestore triggers do. */
  runTriggers() {
    for (const record of Object.values(this.records)) {
      const { session, register } = record;
      const markedIds = Object.keys(register?.marks ?? {});
      record.studentIds = union(record.studentIds, markedIds);
      if (register && !record.isDeleted && session.status !== 'cancelled') {
        this.openFeedback(session.id);
      }
      if (record.feedback) {
        record.feedback.derived.students = buildStudents(record.studentIds);
      }
    }
  }

  /** Creates the session's feedback item, with the session's id, unless it exists. */
  openFeedback(sessionId: string) {
    const record = this.records[sessionId];
    const { mentorId, room, startsAt, endsAt, derived } = record.session;
    record.feedback ??= {
      id: sessionId,
      sessionId,
      mentorId,
      dueAt: endsAt,
      status: 'owed',
      ratings: {},
      comment: '',
      derived: {
        branchId: BRANCH_ID,
        slot: { groupName: derived.groupName, room, startsAt, endsAt },
        students: buildStudents(record.studentIds),
        marks: {},
      },
    };
  }

  private readSessionRows(callerId: CallerId, id: string) {
    const { session, isDeleted, studentIds, register } = this.records[id];
    denyUnless(this.hasPermission(callerId, 'session.read'));
    if (isDeleted) {
      // The rule for an existing register looks up its session.
      denyUnless(!register);
      return { sessions: null, rosters: null, registers: null };
    }
    denyUnless(this.teachesOrOversees(callerId, session));
    return {
      sessions: session,
      registers: register && { ...register, id },
      rosters: {
        id,
        branchId: BRANCH_ID,
        mentorId: session.mentorId,
        day: session.derived.day,
        opensAt: getOpeningTime(session),
        studentIds,
        students: buildStudents(studentIds).map(student => ({
          ...student,
          booked: false,
        })),
      },
    };
  }

  private readCollection(callerId: CallerId, collection: string) {
    switch (collection) {
      case 'feedback':
        denyUnless(this.hasPermission(callerId, 'feedback.write'));
        return Object.values(this.records).flatMap(
          ({ feedback }) => cloneDeep(feedback) ?? [],
        );
      case 'paymentItems':
        denyUnless(this.hasPermission(callerId, 'payment.read'));
        return [buildPayment({ amountMinor: AMOUNT_MINOR })];
      case 'tickets': {
        denyUnless(this.hasPermission(callerId, 'ticket.read'));
        const text = getPrivateMarker(callerId);
        const message = { authorId: 'student-1', text, at: START_TIME };
        return [buildTicket({ messages: [message] })];
      }
      default:
        throw new Error(`Unsupported collection: ${collection}`);
    }
  }

  private applyRegister(write: Extract<Write, { kind: 'register' }>) {
    const { callerId, register } = write;
    const record = this.records[write.sessionId];
    const { session, register: previous } = record;
    denyUnless(this.hasPermission(callerId, 'attendance.mark'));
    denyUnless(!record.isDeleted && this.teachesOrOversees(callerId, session));
    denyUnless(register.markedBy === callerId);
    if (isEqual(register, previous)) {
      return;
    }

    const now = this.clock.getServerTime();
    const markedIds = Object.keys(register.marks);
    const previousIds = Object.keys(previous?.marks ?? {});
    denyUnless(register.markedAt <= now + 2 * MINUTE);
    denyUnless(register.groupId === session.groupId);
    denyUnless(register.branchId === session.branchId);
    denyUnless(register.startsAt === session.startsAt);
    denyUnless(session.status !== 'cancelled');
    denyUnless(now >= getOpeningTime(session));
    denyUnless(markedIds.length > 0);
    denyUnless(isSubset(record.studentIds, difference(markedIds, previousIds)));
    if (previous) {
      denyUnless(previous.markedBy === callerId);
      denyUnless(register.markedAt > previous.markedAt);
      denyUnless(isSubset(markedIds, previousIds));
    }
    record.register = register;
    this.appliedWrites.push(write);
  }

  private applyFeedback(write: Extract<Write, { kind: 'feedback' }>) {
    const { callerId, ratings, comment } = write;
    const record = this.records[write.sessionId];
    const previous = record.feedback;
    denyUnless(this.hasPermission(callerId, 'feedback.write'));
    denyUnless(previous?.mentorId === callerId);
    const feedback = { ...previous, ratings, comment, status: 'done' as const };
    if (isEqual(feedback, previous)) {
      return;
    }

    denyUnless(previous.status === 'owed');
    denyUnless(isSubset(record.studentIds, Object.keys(ratings)));
    denyUnless(comment.length <= 1000);
    record.feedback = feedback;
    this.appliedWrites.push(write);
  }
}
