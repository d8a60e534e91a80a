import { FieldValue } from 'firebase-admin/firestore';
import { HOUR } from '../../../src/domain/time';
import {
  addBooking,
  addClass,
  addSession,
  addStaff,
  addStudent,
  db,
  read,
} from '../../support/panel';
import { expect } from './fixtures';

const POLL_OPTIONS = { intervals: [100], timeout: 60_000 };

export const getDateInHours = hours => new Date(Date.now() + hours * HOUR);

/** Polls until the Firestore document contains `expectedFields`. */
export const expectDocument = (collection, id, expectedFields) =>
  expect
    .poll(async () => ({ ...(await read(collection, id)) }), POLL_OPTIONS)
    .toMatchObject(expectedFields);

/** Resolves to the written document after its trigger has added `derived`. */
export const waitForDerived = async (collection, pendingWrite) => {
  const document = await pendingWrite;
  await expectDocument(collection, document.id, { derived: {} });
  return document;
};

export const updateDocument = (collection, { id }, fields) =>
  db.collection(collection).doc(id).update(fields);

export const grantPermission = (staff, permission) =>
  updateDocument('permissionMaps', staff, {
    permissions: FieldValue.arrayUnion(permission),
  });

export const revokePermissions = (staff, ...permissions) =>
  updateDocument('permissionMaps', staff, {
    permissions: FieldValue.arrayRemove(...permissions),
  });

/** Creates a branch with a mentor, a group and a running session, and waits for their triggers. */
export const createRunningClass = async (studentCount = 3) => {
  const school = await addClass(studentCount);
  const { session, branch, group } = school;
  await expectDocument('sessions', session.id, {
    derived: { rosterSize: studentCount },
  });
  await expectDocument('rosters', session.id, { branchId: branch.id });
  await waitForDerived('groups', group);
  return school;
};

/** Creates a class, a manager, a later session and one pending booking for each of `studentNames`. */
export const createBookings = async (...studentNames) => {
  const school = await createRunningClass();
  const laterSession = await addSession(school.group, {
    startsAt: getDateInHours(2.5),
  });
  const bookings = await Promise.all(
    studentNames.map(async fullName => {
      const student = await addStudent(school.branch, { fullName });
      return waitForDerived('bookings', addBooking(student, laterSession));
    }),
  );
  const manager = await addStaff('branch_manager', school.branch, {
    displayName: 'Rustam Valiyev',
  });
  return { ...school, laterSession, bookings, manager };
};
