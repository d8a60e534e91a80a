/** Writes documents as the admin panel does: the contract's fields and nothing more. */
import { randomUUID } from 'node:crypto';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HOUR, MINUTE } from '../../src/domain/time';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('These tests need the emulators: run them with `npm test`.');
}

const app =
  getApps()[0] ?? initializeApp({ projectId: process.env.GCLOUD_PROJECT });
export const db = getFirestore(app);
export const auth = getAuth(app);

export const newId = (kind = 'id') => `${kind}-${randomUUID().slice(0, 8)}`;

/** A zone in which it is about noon now, so that a few hours either way stay within today. */
export const middayZone = () => {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
};

export const put = async (
  collection,
  { id = newId(collection), ...fields },
) => {
  await db.collection(collection).doc(id).set(fields);
  return { id, ...fields };
};

export const addBranch = (fields = {}) =>
  put('branches', { name: 'Chilonzor', timeZone: middayZone(), ...fields });

/** `permissions`, if given, stand in place of the role's defaults. */
export const addStaff = async (
  role,
  branches,
  { permissions, ...fields } = {},
) => {
  const id = newId(role);
  const login = { email: `${id}@school.example`, password: randomUUID() };
  await auth.createUser({ uid: id, ...login });
  if (permissions) {
    await put('permissionMaps', {
      id,
      userId: id,
      permissions,
      issuedAt: new Date(),
      version: 1,
    });
  }
  const staff = await put('staffUsers', {
    id,
    displayName: 'Dilnoza Karimova',
    email: login.email,
    role,
    branchIds: [branches].flat().map(branch => branch.id),
    ...fields,
  });
  return { ...staff, ...login };
};

export const addStudent = (branch, fields = {}) =>
  put('students', {
    fullName: 'Malika Yusupova',
    phone: '+998901234567',
    branchId: branch.id,
    ...fields,
  });

export const addGroup = (branch, mentor, students, fields = {}) =>
  put('groups', {
    name: 'SAT Maths B',
    branchId: branch.id,
    mentorId: mentor.id,
    studentIds: students.map(student => student.id),
    ...fields,
  });

/** Running now, unless `startsAt` says otherwise. It lasts 90 minutes. */
export const addSession = (
  group,
  { startsAt = new Date(Date.now() - 10 * MINUTE), ...fields } = {},
) =>
  put('sessions', {
    groupId: group.id,
    branchId: group.branchId,
    mentorId: group.mentorId,
    room: '204',
    startsAt,
    endsAt: new Date(startsAt.getTime() + 1.5 * HOUR),
    status: 'scheduled',
    ...fields,
  });

export const addBooking = (student, session, fields = {}) =>
  put('bookings', {
    studentId: student.id,
    sessionId: session.id,
    createdAt: new Date(),
    status: 'pending',
    ...fields,
  });

export const addReport = (fields = {}) =>
  put('moderationItems', {
    kind: 'question_report',
    preview: 'Question 17 has two right answers.',
    status: 'open',
    ...fields,
  });

export const addTicket = (student, fields = {}) =>
  put('tickets', {
    studentId: student.id,
    status: 'open',
    messages: [
      {
        authorId: student.id,
        text: 'Which room is my class in?',
        at: new Date(),
      },
    ],
    ...fields,
  });

export const addPayment = (student, fields = {}) =>
  put('paymentItems', {
    studentId: student.id,
    amountMinor: 120_000_000,
    status: 'pending',
    ...fields,
  });

/** A new branch with one mentor, one group and its running session. */
export const addClass = async (size = 3) => {
  const branch = await addBranch();
  const mentor = await addStaff('mentor', branch);
  const students = await Promise.all(
    Array.from({ length: size }, (_, index) =>
      addStudent(branch, {
        fullName: `Student ${String(index + 1).padStart(3, '0')}`,
      }),
    ),
  );
  const group = await addGroup(branch, mentor, students);
  return { branch, mentor, students, group, session: await addSession(group) };
};

export const read = async (collection, id) =>
  (await db.collection(collection).doc(id).get()).data();
